import fc from 'fast-check';
import { selectWidgetContent } from '../../../dev/standIns/widgetContent';
import { createNetworkArbitrary, SEEDED } from '../../../test/arbitraries';
import {
  buildNetwork,
  buildRoute,
  buildTrip,
  STOP_A,
  STOP_B,
  STOP_C,
} from '../../../test/builders';
import { findNextDepartures } from '../../domain/departures';
import { buildStopSnapshot } from './buildStopSnapshot';

const TUESDAY_07_00 = new Date('2027-01-12T07:00');

function buildSnapshot(routeOptions, { stop = STOP_A, now = TUESDAY_07_00 } = {}) {
  const network = buildNetwork({ routes: [buildRoute(routeOptions)] });
  return buildStopSnapshot(network, stop, { now, use24h: true });
}

function buildDayTrips(intervalMinutes) {
  return Array.from({ length: 1440 / intervalMinutes }, (_, index) =>
    buildTrip([index * intervalMinutes, index * intervalMinutes + 10]),
  );
}

function getWidgetContent(snapshot, localTime) {
  const stopList = { version: 1, stops: [STOP_A] };
  const snapshots = { [STOP_A.id]: snapshot };
  return selectWidgetContent({ stopList, snapshots }, new Date(localTime));
}

test('every 15 minutes, built at 07:00: at 12:05 the widget shows 12:15', () => {
  const snapshot = buildSnapshot({ weekday: buildDayTrips(15) });

  expect(getWidgetContent(snapshot, '2027-01-12T12:05').departures[0].clockTime).toBe('12:15');
});

test.each([
  [STOP_A, 'loop via B'],
  [STOP_B, 'to A'],
])('a loop has the direction from its own stop: %#', (stop, expectedDirection) => {
  const loop = { stops: [STOP_A, STOP_B, STOP_A], weekday: ['08:10 08:20 08:30'] };

  const { routes } = buildSnapshot(loop, { stop });

  expect(routes.map(route => route.direction)).toEqual([expectedDirection]);
});

test('a snapshot covers today and 8 whole days', () => {
  const snapshot = buildSnapshot({ weekday: ['08:10 08:25'], weekend: ['09:00 09:15'] });

  expect(snapshot.rows).toHaveLength(9);
  expect(snapshot.validUntil).toBe(Date.parse('2027-01-20T23:59:59.999'));
});

test('beyond 2,000 rows, validUntil is the end of the minute of the last row', () => {
  const snapshot = buildSnapshot({ weekday: buildDayTrips(2) });

  expect(snapshot.rows).toHaveLength(2000);
  expect(snapshot.validUntil).toBe(Date.parse('2027-01-15T01:38:59.999'));
});

test('the row limit never splits simultaneous departures', () => {
  const routes = [1, 2, 3].map(() => buildRoute({ weekday: buildDayTrips(2) }));

  const snapshot = buildStopSnapshot(buildNetwork({ routes }), STOP_A, {
    now: TUESDAY_07_00,
    use24h: true,
  });

  expect(snapshot.rows).toHaveLength(1998);
});

test('a loop that leaves 10:00, returns 10:25 and leaves 10:30 shows 10:30 at 10:05', () => {
  const snapshot = buildSnapshot({
    stops: [STOP_A, STOP_B, STOP_A],
    weekday: ['10:00 10:10 10:25', '10:30 10:40 10:55'],
  });

  expect(getWidgetContent(snapshot, '2027-01-12T10:05').departures[0].clockTime).toBe('10:30');
});

test('a stop with only arrivals lists them', () => {
  const { rows } = buildSnapshot({ weekday: ['08:10 08:25'] }, { stop: STOP_B });

  expect(rows[0]).toEqual({
    departsAt: Date.parse('2027-01-12T08:25'),
    routeIndex: 0,
    isArrival: true,
  });
});

test('a route is listed once per destination', () => {
  const { routes, rows } = buildSnapshot({
    stops: [STOP_A, STOP_B, STOP_C],
    weekday: ['08:00 08:10 08:20', '09:00 09:10 -', '10:00 10:10 10:20'],
  });

  const route = { badge: 'NC', color: '#1f5fd6', textColor: '#ffffff', name: 'North Campus' };
  expect(routes).toEqual([
    { ...route, direction: 'to C' },
    { ...route, direction: 'to B' },
  ]);
  expect(rows.slice(0, 3).map(row => row.routeIndex)).toEqual([0, 1, 0]);
});

test('rows keep their wall-clock time across a clock change', () => {
  const { rows } = buildSnapshot(
    { weekend: ['07:00 07:10'] },
    { now: new Date('2027-03-27T06:00') },
  );

  expect(rows.slice(0, 2).map(row => new Date(row.departsAt).toISOString())).toEqual([
    '2027-03-27T06:00:00.000Z',
    '2027-03-28T05:00:00.000Z',
  ]);
});

test.each([
  ['No timetable yet', {}],
  [
    'Next service Mon 6 Sep',
    {
      weekday: ['08:10 08:25'],
      serviceRanges: [
        { startDate: '2027-01-04', endDate: '2027-01-13' },
        { startDate: '2027-09-06', endDate: '2027-12-17' },
      ],
    },
  ],
  [
    'No upcoming service',
    {
      weekday: ['08:10 08:25'],
      serviceRanges: [{ startDate: '2027-01-04', endDate: '2027-01-13' }],
    },
  ],
  ['Next service Wed 20 Jan', { weekday: [buildTrip('25:30 25:40', { daysOfWeek: [3] })] }],
])('after the last row, the widget reads "%s"', (message, routeOptions) => {
  expect(getWidgetContent(buildSnapshot(routeOptions), '2027-01-15T12:00').message).toBe(message);
});

test('the rows are exactly the departures up to validUntil', () => {
  const now = TUESDAY_07_00;
  fc.assert(
    fc.property(createNetworkArbitrary(), network => {
      const { rows, validUntil } = buildStopSnapshot(network, STOP_A, { now, use24h: true });

      const isArrival = rows[0]?.isArrival ?? false;
      const expected = findNextDepartures(network, STOP_A.id, { now, limit: 9999, dayCount: 12 })
        .filter(row => row.departsAt <= validUntil && row.isArrival === isArrival)
        .map(row => row.departsAt);
      expect(rows.map(row => row.departsAt)).toEqual(expected);
    }),
    SEEDED,
  );
});
