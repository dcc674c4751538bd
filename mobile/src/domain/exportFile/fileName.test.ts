import fc from 'fast-check';
import { SEEDED } from '../../../test/arbitraries';
import { createExportFileName } from './fileName';

const NOW = new Date(2027, 0, 12, 8, 6);

test.each([
  ['North Campus', 'North Campus 2027-01-12.json'],
  ['通学バス 🚌', '通学バス 🚌 2027-01-12.json'],
  ['../A/B: "Express"?', 'A B Express 2027-01-12.json'],
  ['***', 'Timepoint 2027-01-12.json'],
])('the title %s gives the file name %s', (title, expected) => {
  expect(createExportFileName({ title, date: NOW, extension: 'json' })).toBe(expected);
});

test('the suffix follows the date', () => {
  expect(
    createExportFileName({ title: 'Loop', date: NOW, suffix: 'weekday', extension: 'csv' }),
  ).toBe('Loop 2027-01-12 weekday.csv');
});

test('any title gives a visible file name of at most 255 bytes', () => {
  const titleArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 60, size: 'max' });
  const property = fc.property(titleArbitrary, title => {
    const fileName = createExportFileName({ title, date: NOW, extension: 'json' });

    expect(fileName).toMatch(/^[^. /\\][^/\\\n]*\.json$/);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, SEEDED);
});
