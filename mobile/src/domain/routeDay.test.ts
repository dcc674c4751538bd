import { buildRoute, buildTrip } from '../../test/builders';
import { buildRouteDay } from './routeDay';
import { getStartMinutes } from './trips';

const TRIPS = ['07:54 08:12', '08:09 08:27', '08:24 08:42'];

function buildDay(routeOptions, dayType, localTime) {
  return buildRouteDay(new Map(), buildRoute(routeOptions), dayType, new Date(localTime));
}

test.each([
  ['the next trip to start', '08:06', 1],
  ['a trip that starts in the current minute', '08:09', 1],
  ['the last trip while it is under way', '08:30', 2],
  ['the first trip once all have ended', '08:43', 0],
])('the default is %s', (_, time, expectedIndex) => {
  const day = buildDay({ weekday: TRIPS }, 'weekday', `2027-01-12T${time}`);

  expect(day.defaultIndex).toBe(expectedIndex);
});

test('the default skips a trip that does not run today', () => {
  const weekday = [buildTrip('08:10 08:20', { daysOfWeek: [3] }), '08:30 08:40'];

  expect(buildDay({ weekday }, 'weekday', '2027-01-12T08:06').defaultIndex).toBe(1);
});

test('last night’s unfinished trips come before today’s', () => {
  const routeOptions = { weekday: ['23:00 23:20', '25:30 25:50'], weekend: ['09:00 09:20'] };

  const day = buildDay(routeOptions, 'weekend', '2027-01-16T01:00');

  expect(day.options.map(option => getStartMinutes(option.trip))).toEqual([1530, 540]);
});

test('a day without service still lists last night’s trip', () => {
  const day = buildDay({ weekday: ['25:30 25:50'] }, 'weekend', '2027-01-16T01:00');

  expect(day).toMatchObject({ isOutOfService: true, options: [{ isFromLastNight: true }] });
});

test('a trip that occurs for last night and for today has two keys', () => {
  const day = buildDay({ weekday: ['25:30 25:50'] }, 'weekday', '2027-01-12T01:00');

  expect(new Set(day.options.map(option => option.key)).size).toBe(2);
});

test('another day type starts on its first trip and is not out of service', () => {
  const day = buildDay({ weekend: TRIPS }, 'weekend', '2027-01-12T08:06');

  expect(day).toMatchObject({ defaultIndex: 0, isOutOfService: false });
});
