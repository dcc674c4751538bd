import { buildRoute, buildTrip } from '../../test/builders';
import { appendTrips, findTripError, replaceTrips, setTrips, setTripTime } from './scheduleEdits';

test('setTrips keeps one schedule, with the same id, per day type', () => {
  const route = buildRoute({ weekday: ['07:00 07:10'] });
  const trip = buildTrip('08:00 08:10');

  expect(setTrips(route, 'weekday', [trip]).schedules).toEqual([
    { id: route.schedules[0].id, dayType: 'weekday', trips: [trip] },
  ]);
});

test('setTrips removes a schedule that has no trips', () => {
  expect(setTrips(buildRoute({ weekday: ['07:00 07:10'] }), 'weekday', []).schedules).toEqual([]);
});

test('appendTrips skips a trip that already exists', () => {
  const existing = buildTrip('07:00 07:10');
  const added = buildTrip('06:30 06:40');

  expect(appendTrips([existing], [buildTrip('07:00 07:10'), added])).toEqual([added, existing]);
});

test('replaceTrips keeps the id of a trip whose start is unchanged', () => {
  const old = [buildTrip('07:00 07:10'), buildTrip('08:00 08:10')];
  const replacements = [buildTrip('07:00 07:12'), buildTrip('07:30 07:42')];

  const ids = replaceTrips(old, replacements).map(trip => trip.id);

  expect(ids).toEqual([old[0].id, replacements[1].id]);
});

test('replaceTrips reuses an id only once', () => {
  const old = [buildTrip('07:00 07:10')];
  const replacements = [buildTrip('07:00 07:12'), buildTrip('07:00 07:20')];

  expect(replaceTrips(old, replacements).map(trip => trip.id)).toEqual([
    old[0].id,
    replacements[1].id,
  ]);
});

describe('setTripTime', () => {
  test('continues the trip across midnight', () => {
    expect(setTripTime(buildTrip('23:59 -'), 1, 5).stopMinutes).toEqual([1439, 1445]);
  });

  test('keeps a trip that starts after midnight on its service date', () => {
    expect(setTripTime(buildTrip('24:10 24:30'), 0, 15).stopMinutes).toEqual([1455, 1470]);
  });

  test('does not read a slightly earlier time as the next day', () => {
    expect(setTripTime(buildTrip('01:00 01:10'), 1, 55).stopMinutes).toEqual([60, 55]);
  });

  test('clears a time', () => {
    expect(setTripTime(buildTrip('07:00 07:10'), 1, null).stopMinutes).toEqual([420, null]);
  });
});

test.each([
  ['07:10 - 07:05', 2],
  ['- -', 0],
  ['27:50 28:00', 1],
])('findTripError reports %s at index %i', (times, expectedIndex) => {
  expect(findTripError(buildTrip(times)).stopIndex).toBe(expectedIndex);
});
