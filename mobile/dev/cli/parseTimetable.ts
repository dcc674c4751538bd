import { InputError } from '../../src/domain/InputError';
import { runSteps } from '../../src/domain/steps';
import { parseTimetable } from '../../src/domain/timetableCsv/parse';
import { formatProblem } from '../../src/domain/timetableCsv/timetable';
import { readTimetableFile } from '../../src/store/readTimetableFile';
import { runFileCommand } from './runCommand';

void runFileCommand('npm run -s parse-timetable -- FILE', async file => {
  const { stopNames, trips, problems } = runSteps(parseTimetable(await readTimetableFile(file)));
  if (problems.length > 0) {
    throw new InputError(problems.map(formatProblem).join('\n'));
  }
  console.log(JSON.stringify({ stopNames, tripMinutes: trips.map(trip => trip.stopMinutes) }));
});
