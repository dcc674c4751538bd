import fc from 'fast-check';
import { createNetworkArbitrary, SEEDED } from '../../test/arbitraries';
import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { shiftDate, toIsoDate } from './dates';
import { findRide, listBoardingRouteNames, listDestinations } from './directTrips';
import { formatClockTime } from './format';
import { listRunningTrips, resolveServiceDay } from './serviceDays';
import { buildStopBoard } from './stopBoard';
import { listAllTrips } from './trips';

const STOPS = [STOP_A, STOP_B, STOP_C];

function listRides(network, origin, destination, now) {
  const query = { now, limit: 10_000, destinationId: destination.id };
  return buildStopBoard(network, origin.id, query)
    .days.flatMap(day => day.departures)
    .map(departure => ({ ...departure, ...findRide(network.holidays, departure, destination.id) }));
}

function describeFirstRide(route, origin, destination, localTime = '2027-01-12T06:00') {
  const network = buildNetwork({ routes: [route] });
  const [ride] = listRides(network, origin, destination, new Date(localTime));
  const times = ride && [ride.departsAt, ride.arrivesAt].map(time => formatClockTime(time, true));
  return ride && `${times.join(' ')} ${ride.durationMinutes}`;
}

test('a trip that skips the destination is not direct', () => {
  const route = buildRoute({ stops: STOPS, weekday: ['07:00 - 07:15', '08:00 08:10 08:20'] });

  expect(describeFirstRide(route, STOP_A, STOP_B)).toBe('08:00 08:10 10');
});

test('a stop before the origin is not reachable', () => {
  expect(
    describeFirstRide(buildRoute({ weekday: ['07:00 07:15'] }), STOP_B, STOP_A),
  ).toBeUndefined();
});

test('a loop reaches its first stop at the end', () => {
  const route = buildRoute({ stops: [STOP_A, STOP_B, STOP_A], weekday: ['07:00 07:10 07:25'] });

  expect(describeFirstRide(route, STOP_B, STOP_A)).toBe('07:10 07:25 15');
});

test('the rider boards at the last visit of the origin before the destination', () => {
  const stops = [STOP_A, STOP_B, STOP_A, STOP_C];
  const route = buildRoute({ stops, weekday: ['07:00 07:10 07:20 07:30'] });

  expect(describeFirstRide(route, STOP_A, STOP_C)).toBe('07:20 07:30 10');
});

test('a trip of the previous service date is found after midnight', () => {
  const route = buildRoute({ stops: STOPS, weekday: ['23:50 24:10 24:30'] });

  expect(describeFirstRide(route, STOP_B, STOP_C, '2027-01-16T00:05')).toBe('00:10 00:30 20');
});

test('the duration is elapsed time across a clock change', () => {
  setTimeZone('Europe/Berlin');
  const route = buildRoute({ weekend: ['01:50 03:10'] });

  expect(describeFirstRide(route, STOP_A, STOP_B, '2027-03-28T01:00')).toBe('01:50 03:10 20');
});

describe('with two routes from a stop', () => {
  const network = buildNetwork({
    routes: [
      buildRoute({ name: 'Local', stops: STOPS, weekday: ['07:00 07:10 07:20'] }),
      buildRoute({ name: 'Express', stops: [STOP_A, STOP_C], weekday: ['08:00 08:08'] }),
    ],
  });

  test('listDestinations puts the nearest stop first, with its routes', () => {
    expect(listDestinations(network, STOP_A.id)).toEqual([
      { id: STOP_C.id, name: 'C', minDurationMinutes: 8, routeNames: ['Local', 'Express'] },
      { id: STOP_B.id, name: 'B', minDurationMinutes: 10, routeNames: ['Local'] },
    ]);
  });

  test('listBoardingRouteNames keeps the routes that reach the destination', () => {
    expect([...listBoardingRouteNames(network, STOP_A.id, STOP_B.id)]).toEqual(['Local']);
  });

  test('listBoardingRouteNames is empty at a terminus', () => {
    expect(listBoardingRouteNames(network, STOP_C.id).size).toBe(0);
  });
});

/** Tries every pair of served visits, and keeps those with neither stop served between them. */
function listVisitPairs(route, trip, origin, destination) {
  const servedIds = route.stopIds.map((id, index) => (trip.stopMinutes[index] === null ? '' : id));
  const indexes = [...servedIds.keys()];
  return indexes
    .flatMap(from => indexes.slice(from + 1).map(to => [from, to]))
    .filter(([from, to]) => servedIds[from] === origin.id && servedIds[to] === destination.id)
    .filter(([from, to]) =>
      servedIds.slice(from + 1, to).every(id => id !== origin.id && id !== destination.id),
    );
}

function listExpectedRides(network, origin, destination, now) {
  return [-1, 0, 1, 2, 3, 4, 5, 6, 7].flatMap(dayOffset => {
    const day = resolveServiceDay(shiftDate(toIsoDate(now), dayOffset), network.holidays);
    const toTime = minutes => Date.parse(`${day.date}T00:00`) + minutes * 60_000;
    return [...network.routes.values()].flatMap(route =>
      listRunningTrips(route, day).flatMap(trip =>
        listVisitPairs(route, trip, origin, destination)
          .map(pair => pair.map(index => toTime(trip.stopMinutes[index])))
          .filter(([departsAt]) => departsAt >= now.getTime())
          .map(times => `${times.join()} ${trip.id}`),
      ),
    );
  });
}

const stopPairArbitrary = fc.shuffledSubarray(STOPS, { minLength: 2, maxLength: 2 });

test('the direct trips match a brute-force search', () => {
  const property = fc.property(
    createNetworkArbitrary(),
    stopPairArbitrary,
    fc.nat(5 * 1440),
    (network, [origin, destination], minutes) => {
      const now = new Date(2027, 0, 10, 0, minutes);

      const rides = listRides(network, origin, destination, now);

      expect(
        rides.map(ride => `${ride.departsAt},${ride.arrivesAt} ${ride.trip.id}`).sort(),
      ).toEqual(listExpectedRides(network, origin, destination, now).sort());
    },
  );
  fc.assert(property, SEEDED);
});

test('the destinations and their durations match a brute-force search', () => {
  const property = fc.property(
    createNetworkArbitrary(),
    stopPairArbitrary,
    (network, [origin, destination]) => {
      const durations = [...network.routes.values()].flatMap(route =>
        listAllTrips(route).flatMap(trip =>
          listVisitPairs(route, trip, origin, destination).map(
            ([from, to]) => trip.stopMinutes[to] - trip.stopMinutes[from],
          ),
        ),
      );

      const match = listDestinations(network, origin.id).find(({ id }) => id === destination.id);

      expect(match?.minDurationMinutes ?? Infinity).toBe(Math.min(...durations));
    },
  );
  fc.assert(property, SEEDED);
});
