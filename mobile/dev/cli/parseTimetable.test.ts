import { runCli } from '../../test/runCli';

test('prints the stop names and the minutes of each trip', () => {
  const { stdout } = runCli('parseTimetable.ts', 'Gate\tMill\tDepot\r\n7:05\t-\t7:20\r\n');

  expect(JSON.parse(stdout)).toEqual({
    stopNames: ['Gate', 'Mill', 'Depot'],
    tripMinutes: [[425, null, 440]],
  });
});

test('an invalid cell prints its name and exits with status 1', () => {
  expect(runCli('parseTimetable.ts', 'Gate,Depot\n7:05,abc')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('B2: “abc” isn’t a time.'),
  });
});
