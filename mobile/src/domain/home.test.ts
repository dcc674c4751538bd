import { buildNetwork, buildRoute, STOP_A, STOP_B } from '../../test/builders';
import { buildHomeSummary, getGreeting } from './home';

const NOW = new Date('2027-01-12T08:06');
const route = buildRoute({
  weekday: ['08:00 08:08', '08:10 08:18', '08:20 08:28', '08:30 08:38', '08:40 08:48'],
});

test('a favourite stop lists its next 3 departures', () => {
  const summary = buildHomeSummary(
    buildNetwork({ routes: [route], favoriteIds: [STOP_A.id] }),
    NOW,
  );

  expect(summary.favoriteStops[0].departures.map(item => item.minutes)).toEqual([490, 500, 510]);
});

test('the next departure is not an earlier arrival at another favourite stop', () => {
  const network = buildNetwork({ routes: [route], favoriteIds: [STOP_A.id, STOP_B.id] });

  expect(buildHomeSummary(network, NOW).nextDeparture.minutes).toBe(490);
});

test('at 10:05, a hotel loop that returns at 10:25 and leaves at 10:30 shows 10:30', () => {
  const loop = buildRoute({
    stops: [STOP_A, STOP_B, STOP_A],
    weekday: ['10:00 10:10 10:25', '10:30 10:40 10:55'],
  });
  const network = buildNetwork({ routes: [loop], favoriteIds: [STOP_A.id] });

  const { favoriteStops } = buildHomeSummary(network, new Date('2027-01-12T10:05'));

  expect(favoriteStops[0].departures[0].minutes).toBe(630);
});

test('without favourite stops, favourite routes come first and the rest by time', () => {
  const late = buildRoute({ name: 'Late', weekday: ['20:00 20:10'] });
  const noon = buildRoute({ name: 'Noon', weekday: ['12:00 12:10'] });
  const idle = buildRoute({ name: 'Idle' });
  const network = buildNetwork({ routes: [idle, noon, route, late], favoriteIds: [late.id] });

  const names = buildHomeSummary(network, NOW).routes.map(item => item.route.name);

  expect(names).toEqual(['Late', 'North Campus', 'Noon', 'Idle']);
});

test.each([
  ['03:59', 'Good evening'],
  ['04:00', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['18:00', 'Good evening'],
])('the greeting at %s is "%s"', (time, expected) => {
  expect(getGreeting(new Date(`2027-01-12T${time}`))).toBe(expected);
});
