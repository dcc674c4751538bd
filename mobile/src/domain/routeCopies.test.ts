import fc from 'fast-check';
import { createRouteArbitrary, SEEDED } from '../../test/arbitraries';
import { buildNetwork, buildRoute, buildStop, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { findFieldError } from './fields';
import { createReturnRoute, duplicateRoute, suggestReturnOffsets } from './routeCopies';
import { findDecreasingIndex, listAllTrips, listTimes } from './trips';

const NOW = new Date('2027-01-12T08:06:00.000Z');
const route = buildRoute({
  name: 'School 2',
  stops: [STOP_A, STOP_B, STOP_C],
  serviceRanges: [{ startDate: '2027-01-04', endDate: '2027-02-12' }],
  weekday: ['07:20 - 07:35', '08:00 08:05 08:20'],
  weekend: ['09:00 - 09:12'],
});
const network = buildNetwork({ routes: [route] });

test('duplicateRoute keeps the stops, dates and times under an unused name', () => {
  expect(duplicateRoute(network, route, NOW)).toMatchObject({
    name: 'School 2 (2)',
    stopIds: route.stopIds,
    serviceRanges: route.serviceRanges,
    createdAt: '2027-01-12T08:06:00.000Z',
    schedules: [
      { trips: [{ stopMinutes: [440, null, 455] }, { stopMinutes: [480, 485, 500] }] },
      { trips: [{ stopMinutes: [540, null, 552] }] },
    ],
  });
});

test('duplicateRoute reuses no route, schedule or trip id', () => {
  const ids = [route, duplicateRoute(network, route, NOW)]
    .flatMap(item => [item, ...item.schedules, ...listAllTrips(item)])
    .map(({ id }) => id);

  expect(new Set(ids).size).toBe(12);
});

test('createReturnRoute reverses the stops, keeps the dates and has no trips', () => {
  const returnRoute = createReturnRoute(network, route, NOW);

  expect(returnRoute).toMatchObject({
    direction: 'to A',
    stopIds: [STOP_C.id, STOP_B.id, STOP_A.id],
    serviceRanges: route.serviceRanges,
    schedules: [],
  });
  expect(returnRoute.id).not.toBe(route.id);
});

test.each([
  ['School 2', 'School 2 return'],
  ['Harbour – Airport', 'Airport – Harbour'],
  ['L1 Harbour - Centre - Airport', 'L1 Airport - Centre - Harbour'],
  ['Hotel – Hotel', 'Hotel – Hotel return'],
  ['Shuttle to town', 'Shuttle to town return'],
  ['Park-and-Ride', 'Park-and-Ride return'],
])('the return route of "%s" is named "%s"', (name, expectedName) => {
  expect(createReturnRoute(network, { ...route, name }, NOW).name).toBe(expectedName);
});

test('the longest names give a valid name and direction', () => {
  const stop = buildStop({ name: '🚌'.repeat(100) });
  const longRoute = buildRoute({ name: '🚌'.repeat(60), stops: [stop, STOP_B] });
  const longNetwork = buildNetwork({ routes: [longRoute], stops: [stop, STOP_B] });

  const { name, direction } = createReturnRoute(longNetwork, longRoute, NOW);

  expect(name).toBe(`${'🚌'.repeat(53)} return`);
  expect(findFieldError('direction', direction)).toBeUndefined();
});

test.each([
  ['weekday', [0, 15, 20]],
  ['weekend', [0, null, 12]],
])('suggestReturnOffsets mirrors the fullest %s trip', (dayType, expectedOffsets) => {
  expect(suggestReturnOffsets(network.stops, route, dayType)).toEqual(expectedOffsets);
});

test('suggestReturnOffsets is undefined for a route without trips', () => {
  expect(suggestReturnOffsets(network.stops, buildRoute(), 'weekday')).toBeUndefined();
});

test('return offsets start at 0 and never decrease', () => {
  const routeArbitrary = createRouteArbitrary().filter(({ schedules }) => schedules.length > 0);
  const property = fc.property(routeArbitrary, outwardRoute => {
    const offsets = suggestReturnOffsets(network.stops, outwardRoute, 'weekday');

    expect(offsets).toHaveLength(outwardRoute.stopIds.length);
    expect(listTimes(offsets)[0]).toBe(0);
    expect(findDecreasingIndex(offsets)).toBe(-1);
  });
  fc.assert(property, SEEDED);
});
