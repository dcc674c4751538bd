import { buildRoute, buildTrip, STOP_A } from '../../test/builders';
import { findRouteLimitError } from './routeLimits';

function buildSizedRoute(stopCount, tripCount) {
  const trip = buildTrip(Array(stopCount).fill(420));
  return buildRoute({ stops: Array(stopCount).fill(STOP_A), weekday: Array(tripCount).fill(trip) });
}

test.each([
  [300, 1, undefined],
  [25, 2000, undefined],
  [301, 1, 'A route can have up to 300 stops.'],
  [2, 2001, 'A schedule can have up to 2,000 trips.'],
  [26, 2000, 'A route can have up to 50,000 stop times.'],
  [1, 1, 'A route needs at least 2 stops before it can have a schedule.'],
])('findRouteLimitError with %i stops and %i trips is %s', (stopCount, tripCount, expected) => {
  expect(findRouteLimitError(buildSizedRoute(stopCount, tripCount))).toBe(expected);
});
