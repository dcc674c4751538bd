import fc from 'fast-check';
import { createRouteArbitrary, SEEDED } from '../../test/arbitraries';
import { buildRoute, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { findTripError, setTrips } from './scheduleEdits';
import { countTimesLostByRemoval, insertStop, moveStop, removeStop } from './stopEdits';
import { countStopTimes, getTrips, listAllTrips } from './trips';

const ABC = [STOP_A, STOP_B, STOP_C];

function listStopMinutes(route) {
  return listAllTrips(route).map(trip => trip.stopMinutes);
}

function buildRouteWithRule(offsets) {
  const route = buildRoute({ stops: ABC, weekday: ['07:00 07:10 07:25'] });
  const rule = { first: 420, last: 540, intervalMin: 15, offsets };
  return setTrips(route, 'weekday', getTrips(route, 'weekday'), rule);
}

describe('moveStop', () => {
  test('gives the ascending times to the new order', () => {
    const route = moveStop(buildRoute({ stops: ABC, weekday: ['07:00 07:10 07:20'] }), 2, 0);

    expect(route.stopIds).toEqual([STOP_C.id, STOP_A.id, STOP_B.id]);
    expect(listStopMinutes(route)).toEqual([[420, 430, 440]]);
  });

  test('keeps a skipped stop skipped', () => {
    const route = moveStop(buildRoute({ stops: ABC, weekday: ['07:00 - 07:20'] }), 2, 0);

    expect(listStopMinutes(route)).toEqual([[420, 440, null]]);
  });

  test('treats generator offsets like times', () => {
    const route = moveStop(buildRouteWithRule([0, null, 25]), 2, 0);

    expect(route.schedules[0].generatorRule.offsets).toEqual([0, 25, null]);
  });

  test('never loses a time or makes a trip invalid', () => {
    const property = fc.property(createRouteArbitrary(), fc.nat(), fc.nat(), (route, from, to) => {
      const { length } = route.stopIds;

      const moved = moveStop(route, from % length, to % length);

      expect(countStopTimes(moved)).toBe(countStopTimes(route));
      expect(listAllTrips(moved).filter(findTripError)).toEqual([]);
    });
    fc.assert(property, SEEDED);
  });
});

describe('insertStop', () => {
  test('leaves the new stop blank and the other times alone', () => {
    const route = buildRoute({ stops: [STOP_A, STOP_C], weekday: ['08:00 08:20'] });

    expect(listStopMinutes(insertStop(route, 1, STOP_B.id))).toEqual([[480, null, 500]]);
  });

  test('is undone by removeStop', () => {
    const property = fc.property(createRouteArbitrary(), fc.nat(2), (route, stopIndex) => {
      expect(removeStop(insertStop(route, stopIndex, STOP_B.id), stopIndex)).toEqual(route);
    });
    fc.assert(property, SEEDED);
  });
});

describe('removeStop', () => {
  test('removes only that visit of a loop', () => {
    const loop = buildRoute({ stops: [STOP_A, STOP_B, STOP_A], weekday: ['07:00 07:10 07:27'] });

    expect(listStopMinutes(removeStop(loop, 2))).toEqual([[420, 430]]);
  });

  test('deletes the schedules below 2 stops', () => {
    expect(removeStop(buildRoute({ weekday: ['07:00 07:10'] }), 0).schedules).toEqual([]);
  });

  test('drops a trip that has no time left', () => {
    const route = buildRoute({ stops: ABC, weekday: ['07:00 - -', '08:00 08:10 08:20'] });

    expect(listStopMinutes(removeStop(route, 0))).toEqual([[490, 500]]);
  });

  test('measures the generator rule from the new first stop', () => {
    expect(removeStop(buildRouteWithRule([0, 10, 25]), 0).schedules[0].generatorRule).toEqual({
      first: 430,
      last: 550,
      intervalMin: 15,
      offsets: [0, 15],
    });
  });
});

test.each([
  ['the times at that stop', ABC, ['07:00 07:10 07:20', '08:00 - 08:20'], 1],
  ['every time when the schedules go too', [STOP_A, STOP_B], ['07:00 07:10', '08:00 08:10'], 4],
])('countTimesLostByRemoval counts %s', (_, stops, weekday, expectedCount) => {
  expect(countTimesLostByRemoval(buildRoute({ stops, weekday }), 1)).toBe(expectedCount);
});
