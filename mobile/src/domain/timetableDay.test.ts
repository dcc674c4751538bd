import { buildNetwork, buildRoute, buildTrip } from '../../test/builders';
import { buildTimetableDay, getCurrentServiceDate } from './timetableDay';
import { getStartMinutes } from './trips';

const NOW = new Date('2027-01-12T08:00:30');
const route = buildRoute({
  weekday: [buildTrip('07:20 07:40', { daysOfWeek: [3] }), '08:00 08:20', '25:30 25:50'],
  serviceRanges: [
    { startDate: '2027-01-04', endDate: '2027-02-12' },
    { startDate: '2027-02-22', endDate: '2027-03-26' },
  ],
});
const network = buildNetwork({ routes: [route] });

test.each([
  ['2027-01-13', [440, 480, 1530]],
  ['2027-01-14', [480, 1530]],
])('the timetable of %s holds the trips that run on it', (date, expectedStarts) => {
  const { trips } = buildTimetableDay(network, route, date, NOW);

  expect(trips.map(getStartMinutes)).toEqual(expectedStarts);
});

test('a trip that starts in the current minute is the next trip', () => {
  const { nextTrip } = buildTimetableDay(network, route, '2027-01-12', NOW);

  expect(getStartMinutes(nextTrip)).toBe(480);
});

test('a date after today has no next trip', () => {
  expect(buildTimetableDay(network, route, '2027-01-13', NOW).nextTrip).toBeUndefined();
});

test.each([
  ['2027-02-16', 'Next service Mon 22 Feb'],
  ['2027-03-29', 'No later service'],
])('%s is outside the service dates: "%s"', (date, expectedText) => {
  expect(buildTimetableDay(network, route, date, NOW).noService.nextService).toBe(expectedText);
});

test.each([
  ['2027-01-16T01:00', '2027-01-15'],
  ['2027-01-16T02:00', '2027-01-16'],
])('at %s the current service date is %s', (localTime, expectedDate) => {
  expect(getCurrentServiceDate(network, route, new Date(localTime))).toBe(expectedDate);
});
