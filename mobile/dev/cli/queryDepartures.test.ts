import { buildNetwork, buildRoute, STOP_B } from '../../test/builders';
import { exportNetwork } from '../../test/exportFiles';
import { runCli } from '../../test/runCli';

test('prints the upcoming rows of a query in local time', () => {
  const route = buildRoute({ weekday: ['08:00 08:12'] });
  const query = { stopId: STOP_B.id, now: '2027-01-12T08:06', limit: 1 };

  const { stdout } = runCli(
    'queryDepartures.ts',
    exportNetwork(buildNetwork({ routes: [route] }))[0],
    JSON.stringify(query),
  );

  expect(JSON.parse(stdout)).toEqual([
    {
      routeId: route.id,
      tripId: route.schedules[0].trips[0].id,
      stopIndex: 1,
      serviceDate: '2027-01-12',
      minutes: 492,
      departsAt: '2027-01-12T06:12:00.000Z',
      isArrival: true,
    },
  ]);
});

test('a refused file prints the cause and exits with status 1', () => {
  expect(runCli('queryDepartures.ts', '')).toMatchObject({
    status: 1,
    stderr: 'This file is empty.\n',
  });
});
