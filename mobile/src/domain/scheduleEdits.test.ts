import { buildRoute, buildTrip } from '../../test/builders';
import {
  appendTrips,
  copyTrips,
  duplicateTrip,
  findShiftError,
  findTimeError,
  findTripConflict,
  findTripError,
  mergeTrips,
  moveTripTime,
  replaceTrips,
  setTrips,
  setTripTime,
  shiftTrip,
  suggestTrip,
} from './scheduleEdits';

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

test('replaceTrips gives an id to the trip with the same days, among those with one start', () => {
  const old = [buildTrip('07:00 07:10', { daysOfWeek: [3] })];
  const replacements = [
    buildTrip('07:00 07:12', { daysOfWeek: [1, 2, 4, 5] }),
    buildTrip('07:00 07:15', { daysOfWeek: [3] }),
  ];

  const ids = replaceTrips(old, replacements).map(trip => trip.id);

  expect(ids).toEqual([replacements[0].id, old[0].id]);
});

test('replaceTrips reuses an id only once', () => {
  const old = [buildTrip('07:00 07:10')];
  const replacements = [buildTrip('07:00 07:12'), buildTrip('07:00 07:20')];

  expect(replaceTrips(old, replacements).map(trip => trip.id)).toEqual([
    old[0].id,
    replacements[1].id,
  ]);
});

test.each([
  ['append', 1],
  ['replace', 0],
])('mergeTrips in the %s mode counts %i duplicates', (mergeMode, expectedCount) => {
  const newTrips = [buildTrip('07:00 07:10'), buildTrip('08:00 08:10')];

  const { duplicateCount } = mergeTrips([buildTrip('07:00 07:10')], newTrips, mergeMode);

  expect(duplicateCount).toBe(expectedCount);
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

test('setTripTime moves a first time forward across midnight', () => {
  expect(setTripTime(buildTrip('23:58 24:10'), 0, 3).stopMinutes).toEqual([1443, 1450]);
});

test('moveTripTime moves only the later times', () => {
  expect(moveTripTime(buildTrip('07:00 07:10 - 07:30'), 1, 435).stopMinutes).toEqual([
    420,
    435,
    null,
    455,
  ]);
});

test('shiftTrip keeps the id and the skipped stops', () => {
  const trip = buildTrip('07:00 - 07:30');

  expect(shiftTrip(trip, -5)).toEqual({ id: trip.id, stopMinutes: [415, null, 445] });
});

test.each([
  [1, 'This time is later than the stop after it.'],
  [2, 'This time is earlier than the stop before it.'],
])('findTimeError words the error for the edited stop index %i', (stopIndex, expected) => {
  expect(findTimeError(buildTrip('07:00 07:40 07:30'), stopIndex)).toBe(expected);
});

test.each([
  [-10, undefined],
  [-11, 'A trip can’t start on the day before.'],
  [9, undefined],
  [10, 'A trip must end before 4 am the next day.'],
  [NaN, 'Enter a whole number of minutes.'],
])('findShiftError checks a shift of %d minutes', (minuteCount, expected) => {
  const trips = [buildTrip('00:10 00:20'), buildTrip('27:40 27:50')];

  expect(findShiftError(trips, minuteCount)).toBe(expected);
});

test('findTripConflict refuses the same times on the same days', () => {
  const trips = [buildTrip('07:00 07:10')];

  expect(findTripConflict(trips, buildTrip('07:00 07:10'))).toBe(
    'The schedule already has this trip.',
  );
});

test('findTripConflict allows the same times on other days', () => {
  const trips = [buildTrip('07:00 07:10')];

  expect(findTripConflict(trips, buildTrip('07:00 07:10', { daysOfWeek: [3] }))).toBeUndefined();
});

test('copyTrips keeps the days that the day type allows, under a new id', () => {
  const trip = buildTrip('07:00 07:10', { daysOfWeek: [3] });

  const [copy] = copyTrips([trip], 'holiday');

  expect(copy.daysOfWeek).toEqual([3]);
  expect(copy.id).not.toBe(trip.id);
});

test('copyTrips merges trips that differ only in days that the day type lacks', () => {
  const trips = [[1], [3]].map(daysOfWeek => buildTrip('07:00 07:10', { daysOfWeek }));

  expect(copyTrips(trips, 'weekend')).toMatchObject([
    { stopMinutes: [420, 430], daysOfWeek: undefined },
  ]);
});

test.each([
  [[], 420],
  [['08:00 08:10'], 510],
  [['08:00 08:10', '08:20 08:30'], 520],
])('suggestTrip continues %j', (times, expectedStart) => {
  const trips = times.map(time => buildTrip(time));

  expect(suggestTrip(trips, [0, 10]).stopMinutes[0]).toBe(expectedStart);
});

test('suggestTrip ends within the service day', () => {
  const trips = [buildTrip('26:00 26:10'), buildTrip('27:00 27:10')];

  expect(suggestTrip(trips, [0, 10]).stopMinutes).toEqual([1669, 1679]);
});

test('suggestTrip does not repeat a trip that ends with the service day', () => {
  expect(suggestTrip([buildTrip('27:49 27:59')], [0, 10]).stopMinutes).toEqual([1668, 1678]);
});

test('duplicateTrip of the last trip ends within the service day', () => {
  const trips = [buildTrip('26:00 26:10'), buildTrip('27:00 27:10')];

  expect(duplicateTrip(trips, trips[1]).stopMinutes).toEqual([1669, 1679]);
});

test('duplicateTrip starts halfway to the next trip', () => {
  const trips = [buildTrip('08:00 08:10'), buildTrip('09:00 09:10')];

  expect(duplicateTrip(trips, trips[0]).stopMinutes).toEqual([510, 520]);
});
