import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildNetwork, buildRoute, STOP_B } from '../../test/builders';
import { exportNetwork } from '../../test/exportFiles';

const directory = mkdtempSync(join(tmpdir(), 'query-departures-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runCommand(fileText, input) {
  const path = join(directory, 'network.json');
  writeFileSync(path, fileText);
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'queryDepartures.ts'), path],
    {
      input,
      encoding: 'utf8',
      env: { ...process.env, TZ: 'Europe/Helsinki' },
    },
  );
}

test('prints the upcoming rows of a query in local time', () => {
  const route = buildRoute({ weekday: ['08:00 08:12'] });
  const query = { stopId: STOP_B.id, now: '2027-01-12T08:06', limit: 1 };

  const { stdout } = runCommand(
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
  expect(runCommand('', '')).toMatchObject({ status: 1, stderr: 'This file is empty.\n' });
});
