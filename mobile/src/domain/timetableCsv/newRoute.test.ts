import { buildRoute } from '../../../test/builders';
import { runSteps } from '../steps';
import { fillRoute, listNamedStops, listNewRouteProblems } from './newRoute';
import { parseTimetable } from './parse';

const EMPTY_ROUTE = buildRoute({ stops: [] });
const LOOP = runSteps(parseTimetable('Hotel,Airport,Hotel\n7:00,7:20,7:45'));

test('the columns Hotel, Airport, Hotel are two stops', () => {
  expect(listNamedStops(LOOP.stopNames)).toMatchObject([
    { name: 'Hotel', visitIndexes: [0, 2] },
    { name: 'Airport', visitIndexes: [1] },
  ]);
});

test('the columns Hotel, Airport, Hotel are three visits', () => {
  const route = fillRoute(EMPTY_ROUTE, LOOP, 'weekday', key => key);

  expect(route.stopIds).toEqual(['hotel', 'airport', 'hotel']);
});

test('times without stop names cannot fill a new route', () => {
  const timetable = runSteps(parseTimetable('7:00,7:20'));

  expect(listNewRouteProblems(EMPTY_ROUTE, timetable, 'weekday')).toEqual([
    { message: expect.stringContaining('the names of at least 2 stops') },
  ]);
});
