import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { describeNextTrip, describeRouteDeletion } from './routeSummary';

test.each([
  [{ weekday: ['08:09 08:20'] }, '2027-01-12T08:06', 'next 08:09'],
  [{ weekday: ['25:30 25:40'] }, '2027-01-16T01:00', 'next 01:30'],
  [{ weekday: ['07:00 07:20'] }, '2027-01-12T08:06', 'no more buses today'],
  [{ weekend: ['09:00 09:20'] }, '2027-01-12T08:06', 'no service today'],
  [{}, '2027-01-12T08:06', 'no timetable yet'],
])('describeNextTrip of %j at %s is "%s"', (routeOptions, time, expected) => {
  const route = buildRoute(routeOptions);
  const network = buildNetwork({ routes: [route] });

  expect(describeNextTrip(network, route, new Date(time), true)).toBe(expected);
});

test('describeRouteDeletion names only the favourite stops that no other route uses', () => {
  const route = buildRoute({ weekday: ['08:00 08:10', '09:00 09:10'] });
  const network = buildNetwork({
    routes: [route, buildRoute({ stops: [STOP_B, STOP_C] })],
    favoriteIds: [STOP_A.id, STOP_B.id],
  });

  expect(describeRouteDeletion(network, route)).toBe(
    'This also deletes its 2 trips and 1 stop that no other route uses. ' +
      'You will lose your favourite stop A. The route stays in Recently deleted for 30 days.',
  );
});
