import { buildNetwork } from '../../test/builders';
import { findNextHolidayDate } from './nextHoliday';

const { holidays } = buildNetwork({ holidays: [{ date: '2027-05-03' }, { date: '2027-02-15' }] });

test.each([
  ['2027-01-12', '2027-02-15'],
  ['2027-02-15', '2027-02-15'],
  ['2027-02-16', '2027-05-03'],
  ['2027-05-04', undefined],
])('findNextHolidayDate from %s returns %s', (fromDate, expectedDate) => {
  expect(findNextHolidayDate(holidays, fromDate)).toBe(expectedDate);
});
