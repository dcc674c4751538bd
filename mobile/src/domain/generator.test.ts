import fc from 'fast-check';
import { SEEDED } from '../../test/arbitraries';
import { findGeneratorError, generateTrips } from './generator';
import { findTripError } from './scheduleEdits';

const RULE = { first: 420, last: 540, intervalMin: 15, offsets: [0, 10] };

test('07:00 to 09:00 every 15 minutes makes 9 trips, the last ending at 09:10', () => {
  const trips = generateTrips(RULE);

  expect(trips).toHaveLength(9);
  expect(trips[8].stopMinutes).toEqual([540, 550]);
});

test('06:00 to 01:30 the next day every 30 minutes makes 40 trips', () => {
  expect(generateTrips({ ...RULE, first: 360, last: 1530, intervalMin: 30 })).toHaveLength(40);
});

test('a null offset skips the stop', () => {
  expect(generateTrips({ ...RULE, offsets: [0, null, 10] })[0].stopMinutes).toEqual([
    420,
    null,
    430,
  ]);
});

test('300 trips are allowed', () => {
  expect(findGeneratorError({ ...RULE, last: 719, intervalMin: 1 })).toBeUndefined();
});

test.each([
  ['a last departure before the first', { last: 419 }, 'last'],
  ['an interval of 0', { intervalMin: 0 }, 'intervalMin'],
  ['an interval of 241', { intervalMin: 241 }, 'intervalMin'],
  ['an interval that is not a number', { intervalMin: NaN }, 'intervalMin'],
  ['301 trips', { last: 720, intervalMin: 1 }, 'intervalMin'],
  ['a negative offset', { offsets: [-1, 10] }, 'offsets'],
  ['decreasing offsets', { offsets: [0, 10, null, 9] }, 'offsets'],
  ['a time beyond 1679', { first: 1670, last: 1670 }, 'last'],
])('rejects %s', (_, overrides, expectedField) => {
  expect(findGeneratorError({ ...RULE, ...overrides }).field).toBe(expectedField);
});

test('every accepted rule generates valid trips', () => {
  const ruleArbitrary = fc
    .record({
      first: fc.nat(1439),
      last: fc.nat(1679),
      intervalMin: fc.nat(250),
      offsets: fc.array(fc.option(fc.integer({ min: -5, max: 300 })), {
        minLength: 2,
        maxLength: 3,
      }),
    })
    .filter(rule => !findGeneratorError(rule));

  const property = fc.property(ruleArbitrary, rule => {
    expect(generateTrips(rule).filter(findTripError)).toEqual([]);
  });
  fc.assert(property, SEEDED);
});
