import { buildNetwork, buildRoute, buildTrip, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import {
  formatCount,
  formatDirection,
  formatDistance,
  formatDuration,
  formatNameList,
  formatOrigin,
  formatServiceTime,
  formatSpokenTime,
  getBadgeText,
  getCountdown,
  joinDetails,
} from './format';

test.each([
  [425, true, '07:05'],
  [0, false, '12:00 AM'],
  [720, false, '12:00 PM'],
  [1470, false, '12:30 AM +1'],
  [1470, true, '00:30 +1'],
])('formatServiceTime(%i, use24h %s) is %s', (minutes, use24h, expected) => {
  expect(formatServiceTime(minutes, use24h)).toBe(expected);
});

test.each([
  ['2027-01-12T08:06', { kind: 'now' }],
  ['2027-01-12T08:07', { kind: 'minutes', minuteCount: 1 }],
  ['2027-01-12T09:05', { kind: 'minutes', minuteCount: 59 }],
  ['2027-01-12T09:06', { kind: 'clock', clockTime: '09:06' }],
  ['2027-01-13T07:00', { kind: 'clock', clockTime: '07:00', dayLabel: 'tomorrow' }],
  ['2027-01-18T07:00', { kind: 'clock', clockTime: '07:00', dayLabel: 'Mon 18 Jan' }],
])('getCountdown at 08:06:45 for %s', (time, expected) => {
  const now = new Date('2027-01-12T08:06:45');

  expect(getCountdown(new Date(time).getTime(), now, true)).toEqual(expected);
});

test.each([
  ['L1 Aranda (Circular)', 'L1'],
  ['35 Keskusta', '35'],
  ['A Green Campus Loop', 'A'],
  ['North Campus Express', 'NC'],
  ['School 2', 'S2'],
  ['écoles', 'É'],
  ['🚌 Shuttle', '🚌S'],
])('getBadgeText(%s) is %s', (name, expected) => {
  expect(getBadgeText(name)).toBe(expected);
});

test.each([
  [['A'], 'A'],
  [['A', 'B', 'C'], 'A, B and C'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C and 2 more'],
])('formatNameList(%j) is %s', (names, expected) => {
  expect(formatNameList(names)).toBe(expected);
});

test.each([
  [1, '1 stop'],
  [1264, '1,264 stops'],
])('formatCount(%i) is %s', (count, expected) => {
  expect(formatCount(count, 'stop')).toBe(expected);
});

test.each([
  [18, '18 min'],
  [60, '1 h'],
  [65, '1 h 5 min'],
])('formatDuration(%i) is %s', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});

test.each([
  [848, '850 m'],
  [998, '1.0 km'],
])('formatDistance(%i) is %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test.each([
  ['2027-01-12T08:06', 'now, 08:06'],
  ['2027-01-12T08:07', 'in 1 minute, 08:07'],
  ['2027-01-12T09:06', 'at 09:06'],
  ['2027-01-13T07:12', 'tomorrow at 07:12'],
])('formatSpokenTime reads %s as "%s"', (time, expected) => {
  const now = new Date('2027-01-12T08:06');

  expect(formatSpokenTime(new Date(time).getTime(), now, true)).toBe(expected);
});

describe('formatDirection', () => {
  const route = buildRoute({ stops: [STOP_A, STOP_B, STOP_C] });
  const { stops } = buildNetwork({ routes: [route] });

  test('keeps a label as typed', () => {
    expect(formatDirection(stops, { ...route, direction: 'Clockwise' })).toBe('Clockwise');
  });

  test('names the last stop that the trip serves when there is no label', () => {
    expect(formatDirection(stops, route, buildTrip('07:00 07:10 -'))).toBe('to B');
  });
});

describe('on a loop without a label', () => {
  const route = buildRoute({ stops: [STOP_A, STOP_C, STOP_B, STOP_A] });
  const { stops } = buildNetwork({ routes: [route] });
  const trip = buildTrip('07:00 07:10 07:20 07:30');

  test('formatDirection names the farthest stop', () => {
    expect(formatDirection(stops, route)).toBe('loop via C');
  });

  test('formatDirection ignores a stop that the trip skips', () => {
    expect(formatDirection(stops, route, buildTrip('07:00 - 07:20 07:30'))).toBe('loop via B');
  });

  test('formatDirection names the last stop of a trip that starts midway', () => {
    expect(formatDirection(stops, route, buildTrip('- 07:10 07:20 07:30'))).toBe('to A');
  });

  test.each([
    [0, 'loop via C'],
    [1, 'to A'],
    [3, 'loop via C'],
  ])('formatDirection at stop index %i is "%s"', (stopIndex, expected) => {
    expect(formatDirection(stops, route, trip, stopIndex)).toBe(expected);
  });

  test('formatOrigin names the farthest stop', () => {
    expect(formatOrigin(stops, route, trip)).toBe('from C');
  });
});

test('joinDetails keeps a number after a right-to-left name in its own part', () => {
  expect(joinDetails('to محطة', undefined, '4.2 km')).toBe('to محطة\u200e · 4.2 km');
});
