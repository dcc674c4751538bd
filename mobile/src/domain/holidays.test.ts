import fc from 'fast-check';
import { SEEDED } from '../../test/arbitraries';
import { shiftDate } from './dates';
import { formatDateRange } from './dateText';
import {
  countOverwrittenHolidays,
  findHolidayRangeError,
  groupHolidays,
  listHolidays,
} from './holidays';

test('groupHolidays joins consecutive dates only while the label is the same', () => {
  const ranges = groupHolidays([
    { date: '2027-01-02' },
    { date: '2026-12-31', label: 'New Year' },
    { date: '2027-01-01', label: 'New Year' },
    { date: '2027-01-04' },
  ]);

  expect(ranges).toEqual([
    { startDate: '2026-12-31', endDate: '2027-01-01', label: 'New Year' },
    { startDate: '2027-01-02', endDate: '2027-01-02' },
    { startDate: '2027-01-04', endDate: '2027-01-04' },
  ]);
});

test('groupHolidays splits a range after 366 days', () => {
  const holidays = listHolidays({ startDate: '2027-01-01', endDate: '2028-01-02' });

  expect(groupHolidays(holidays).map(range => range.endDate)).toEqual(['2028-01-01', '2028-01-02']);
});

test('listing the grouped ranges returns every holiday once', () => {
  const labelsArbitrary = fc.array(fc.constantFrom(null, undefined, 'A', 'B'), { maxLength: 20 });
  fc.assert(
    fc.property(labelsArbitrary, labels => {
      const holidays = labels.flatMap((label, index) =>
        label === null ? [] : { date: shiftDate('2027-03-20', index), label },
      );

      expect(groupHolidays(holidays).flatMap(listHolidays)).toEqual(holidays);
    }),
    SEEDED,
  );
});

test.each([
  ['2028-01-01', undefined],
  ['2028-01-02', 'A holiday can last up to 366 days.'],
  ['2026-12-31', 'The last day can’t be before the first.'],
])('findHolidayRangeError checks the range from 2027-01-01 to %s', (endDate, expected) => {
  expect(findHolidayRangeError({ startDate: '2027-01-01', endDate })).toBe(expected);
});

test('countOverwrittenHolidays ignores the range that is being edited', () => {
  const range = { startDate: '2027-02-15', endDate: '2027-02-19' };

  expect(
    countOverwrittenHolidays(listHolidays(range), range, { ...range, endDate: '2027-02-17' }),
  ).toBe(2);
});

test('formatDateRange names a year other than the current one', () => {
  expect(formatDateRange({ startDate: '2027-12-31', endDate: '2028-01-01' }, '2027-01-12')).toBe(
    'Fri 31 Dec – Sat 1 Jan 2028',
  );
});
