import fc from 'fast-check';
import { createNetworkArbitrary, SEEDED } from '../../test/arbitraries';
import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { findNextDepartures } from './departures';
import { setTrips } from './scheduleEdits';
import { insertStop, moveStop, removeStop } from './stopEdits';
import { createVisitReference, resolveDeparture, resolveVisit } from './tripTracking';

const LINE = buildRoute({ stops: [STOP_A, STOP_B, STOP_C], weekday: ['07:00 07:10 07:20'] });
const LOOP = buildRoute({ stops: [STOP_A, STOP_B, STOP_A], weekday: ['10:00 10:10 10:25'] });

function createReference(route, stopIndex) {
  const [trip] = route.schedules[0].trips;
  const minutes = trip.stopMinutes[stopIndex];
  return createVisitReference({ route, trip, stopIndex, minutes, isArrival: false });
}

function resolveOnRoute(route, reference) {
  const visit = resolveVisit(buildNetwork({ routes: [route] }), reference);
  return visit && { stopIndex: visit.stopIndex, minutes: visit.minutes };
}

function replaceTimes(route, stopMinutes) {
  return setTrips(route, 'weekday', [{ ...route.schedules[0].trips[0], stopMinutes }]);
}

test('a reference to a repeated stop has a stopIndex', () => {
  expect(createReference(LOOP, 2).stopIndex).toBe(2);
});

test('a reference to a stop with one visit has no stopIndex', () => {
  expect(createReference(LOOP, 1)).not.toHaveProperty('stopIndex');
});

test.each([
  ['a changed time', replaceTimes(LINE, [420, 435, 440]), { stopIndex: 1, minutes: 435 }],
  ['reordering', moveStop(LINE, 2, 0), { stopIndex: 2, minutes: 440 }],
  ['an inserted stop', insertStop(LINE, 0, STOP_C.id), { stopIndex: 2, minutes: 430 }],
  ['an inserted visit of it', insertStop(LINE, 0, STOP_B.id), { stopIndex: 2, minutes: 430 }],
  ['removal of another stop', removeStop(LINE, 0), { stopIndex: 0, minutes: 430 }],
  ['its removal', removeStop(LINE, 1), undefined],
  ['a cleared time', replaceTimes(LINE, [420, null, 440]), undefined],
  ['deletion of the trip', setTrips(LINE, 'weekday', []), undefined],
])('resolveVisit resolves a single visit after %s', (_, route, expected) => {
  expect(resolveOnRoute(route, createReference(LINE, 1))).toEqual(expected);
});

test.each([
  ['a changed time', replaceTimes(LOOP, [600, 610, 630]), { stopIndex: 2, minutes: 630 }],
  [
    'insertions that move the first visit to its index',
    insertStop(insertStop(LOOP, 0, STOP_C.id), 0, STOP_B.id),
    { stopIndex: 4, minutes: 625 },
  ],
  [
    'a shift that gives its time to the first visit',
    replaceTimes(LOOP, [625, 635, 650]),
    { stopIndex: 2, minutes: 650 },
  ],
  [
    'insertions and a changed time in one edit',
    insertStop(insertStop(replaceTimes(LOOP, [605, 615, 630]), 0, STOP_C.id), 0, STOP_B.id),
    { stopIndex: 4, minutes: 630 },
  ],
  ['removal of the first visit', removeStop(LOOP, 0), { stopIndex: 1, minutes: 625 }],
  ['its removal', removeStop(LOOP, 2), undefined],
  ['a cleared time', replaceTimes(LOOP, [600, 610, null]), undefined],
])('resolveVisit resolves the second visit of a loop after %s', (_, route, expected) => {
  expect(resolveOnRoute(route, createReference(LOOP, 2))).toEqual(expected);
});

test('resolveVisit does not resolve a removed visit to another visit of its stop', () => {
  const doubleLoop = buildRoute({
    stops: [STOP_A, STOP_B, STOP_A, STOP_C, STOP_A],
    weekday: ['10:00 10:10 10:25 10:40 10:55'],
  });

  expect(resolveOnRoute(removeStop(doubleLoop, 2), createReference(doubleLoop, 2))).toBeUndefined();
});

test('resolveDeparture returns undefined on a date of another day type', () => {
  const network = buildNetwork({ routes: [LINE] });

  expect(resolveDeparture(network, createReference(LINE, 0), '2027-01-16')).toBeUndefined();
});

test('resolveDeparture returns the departure that a reference was created from', () => {
  const now = new Date('2027-01-12T08:06');
  fc.assert(
    fc.property(createNetworkArbitrary(), network => {
      for (const departure of findNextDepartures(network, STOP_A.id, { now, limit: 10 })) {
        const reference = createVisitReference(departure);
        expect(resolveDeparture(network, reference, departure.serviceDate)).toEqual(departure);
      }
    }),
    SEEDED,
  );
});
