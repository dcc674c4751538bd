import fc from 'fast-check';
import { SEEDED } from '../../../test/arbitraries';
import { buildRoute } from '../../../test/builders';
import { createExportFileName } from './fileName';

const NOW = new Date(2027, 0, 12, 8, 6);

test.each([
  ['North Campus', 'North Campus 2027-01-12.json'],
  ['通学バス 🚌', '通学バス 🚌 2027-01-12.json'],
  ['../A/B: "Express"?', 'A B Express 2027-01-12.json'],
  ['***', 'Timepoint route 2027-01-12.json'],
])('the export of the route %s is named %s', (name, expected) => {
  expect(createExportFileName([buildRoute({ name })], NOW, 0, 1)).toBe(expected);
});

test('each file of a split export is numbered', () => {
  expect(createExportFileName([buildRoute(), buildRoute()], NOW, 0, 3)).toBe(
    'Timepoint 2 routes 2027-01-12 (1 of 3).json',
  );
});

test('any route name gives a visible file name of at most 255 bytes', () => {
  const nameArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 60, size: 'max' });
  const property = fc.property(nameArbitrary, name => {
    const fileName = createExportFileName([buildRoute({ name })], NOW, 0, 1);

    expect(fileName).toMatch(/^[^. /\\][^/\\\n]*\.json$/);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, SEEDED);
});
