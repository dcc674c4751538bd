import { runSteps } from '../steps';
import { fitTimetableToRoute } from './fitToRoute';
import { parseTimetable, type ParseOptions } from './parse';
import { formatProblem, type Timetable } from './timetable';

const STOP_ROWS = 'Stop,1,2\nGate,7:05,8:05\nDepot,7:15,8:15';
const TABLES = [
  STOP_ROWS,
  'Gate,7:05,8:05\nDepot,7:15,8:15',
  'Gate,Depot\n7:05,7:15\n8:05,8:15',
  'Trip,Gate,Depot\n1,7:05,7:15\n2,8:05,8:15',
];

function parseText(text: string, options?: ParseOptions): Timetable {
  return runSteps(parseTimetable(text, options));
}

/** Returns each of `TABLES` with `note` above it, and with `note` below it. */
function addNote(note: string, separator: string): string[] {
  return TABLES.flatMap(table => [note + separator + table, table + separator + note]);
}

test.each([
  ...addNote('Updated,14:30', '\n'),
  ...addNote('Updated,2:30 pm', '\n'),
  ...addNote('Last updated:,14:30', '\n\n'),
  ...addNote('Printed,12/01/2027,14:30\nSchool year,2027', '\n'),
])('%j gives the clean result', text => {
  expect(parseText(text)).toMatchObject({
    stopNames: ['Gate', 'Depot'],
    trips: [{ stopMinutes: [425, 435] }, { stopMinutes: [485, 495] }],
    problems: [],
  });
});

test('a note row is reported by number', () => {
  expect(parseText(`Title\n${STOP_ROWS}\nUpdated,14:30`).ignoredRowNumbers).toEqual([1, 5]);
});

test.each([
  ...addNote('Gates open,6:30', '\n\n'),
  ...addNote('Gates open:,6:30', '\n'),
  `Gates open,6:30\n${STOP_ROWS}`,
  `${STOP_ROWS}\n\nGates open,9:30\nGates close,17:00`,
])('%j is refused with the note as the cause', text => {
  expect(formatProblem(parseText(text).problems[0])).toMatch(
    /^[A-C]\d: “Gates open:?” seems to be a note/,
  );
});

test.each([
  ['directly below the others', `${STOP_ROWS}\nPool,7:30`],
  ['with a skip mark', `${STOP_ROWS}\n\nPool,7:30,-`],
  ['in a double-spaced table', 'Gate,7:05,8:05\n\nDepot,7:15,8:15\n\nPool,7:30'],
  ['in a table of one trip', 'Gate,7:05\nDepot,7:15\n\nPool,7:30'],
  ['among names with colons', 'Gate:,7:05,8:05\nDepot:,7:15,8:15\nPool:,7:30'],
])('a row with one time %s is a stop', (_, text) => {
  expect(parseText(text)).toMatchObject({ stopCount: 3, problems: [] });
});

test('a row that names a stop of the route is not a note', () => {
  const routeStopNames = ['Gate', 'Depot', 'Pool'];

  expect(parseText(`${STOP_ROWS}\n\nPool,7:30`, { routeStopNames }).problems).toEqual([]);
});

test('clearing the reported cell leaves the row out', () => {
  const text = `${STOP_ROWS}\n\nGates close,17:00`;
  const cellEdits = new Map([[parseText(text).problems[0].cell.name, '']]);

  expect(parseText(text, { cellEdits })).toMatchObject({ ignoredRowNumbers: [5], problems: [] });
});

test('ignoring the name of a suspected note removes the problem', () => {
  const fit = fitTimetableToRoute(parseText(`${STOP_ROWS}\n\nGates close,17:00`), {
    stopNames: ['Gate', 'Depot'],
    dayType: 'weekday',
    offsets: [],
    choices: new Map([[2, 'ignored']]),
  });

  expect(fit.problems).toEqual([]);
});
