import fc from 'fast-check';
import { createRouteArbitrary, SEEDED } from '../../test/arbitraries';
import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { getRouteStops } from './network';
import { findTripError } from './scheduleEdits';
import { estimateStopTimes, findUntimedStopIndexes, suggestOffsets } from './timeEstimates';
import { listAllTrips } from './trips';

const ABC = [STOP_A, STOP_B, STOP_C];

test.each([
  ['between its neighbours', '08:00 - 08:20', 1, [480, 490, 500]],
  ['after the last stop at the average speed', '08:00 08:10 -', 2, [480, 490, 500]],
  ['before the first stop at the average speed', '- 08:10 08:20', 0, [480, 490, 500]],
  ['nothing past a stop that the trip skips', '08:00 - -', 2, [480, null, null]],
])('estimateStopTimes fills %s', (_, times, stopIndex, expectedMinutes) => {
  const route = estimateStopTimes(buildRoute({ stops: ABC, weekday: [times] }), [stopIndex], ABC);

  expect(listAllTrips(route)[0].stopMinutes).toEqual(expectedMinutes);
});

test('estimateStopTimes keeps every trip valid', () => {
  const property = fc.property(
    createRouteArbitrary(),
    fc.subarray([0, 1, 2, 3, 4]),
    (route, indexes) => {
      const path = getRouteStops(buildNetwork({ routes: [route] }).stops, route);

      expect(listAllTrips(estimateStopTimes(route, indexes, path)).filter(findTripError)).toEqual(
        [],
      );
    },
  );
  fc.assert(property, SEEDED);
});

test('findUntimedStopIndexes returns the stops that no trip serves', () => {
  const route = buildRoute({ stops: ABC, weekday: ['08:00 - 08:20'], weekend: ['09:00 - -'] });

  expect(findUntimedStopIndexes(route)).toEqual([1]);
});

test('suggestOffsets copies the trip that serves the most stops', () => {
  const route = buildRoute({ stops: ABC, weekday: ['07:00 - 07:15', '08:00 08:04 08:20'] });

  expect(suggestOffsets(route, 'weekend', ABC)).toEqual([0, 4, 20]);
});

test('suggestOffsets estimates from distance on a route without trips', () => {
  expect(suggestOffsets(buildRoute({ stops: ABC }), 'weekday', ABC)).toEqual([0, 3, 6]);
});
