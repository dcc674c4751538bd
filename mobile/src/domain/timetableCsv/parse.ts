import { countUtf8Bytes } from '../exportFile/write';
import { findFieldError } from '../fields';
import { MAX_STOPS_PER_ROUTE, MAX_TIMETABLE_BYTES, MAX_TRIPS_PER_SCHEDULE } from '../limits';
import { STOP_LIMIT_MESSAGE, TRIP_LIMIT_MESSAGE } from '../routeLimits';
import type { Steps } from '../steps';
import { unescapeStopName } from './labels';
import { findLayout, type Layout } from './layout';
import { listLayoutProblems } from './layoutProblems';
import { listNoteProblems, removeNoteRows } from './noteRows';
import { selectOrientation } from './orientation';
import { readTrips } from './readTrips';
import { readSheet, type CellEdits } from './sheet';
import { findTimeBlock } from './timeBlock';
import {
  TimetableError,
  type Orientation,
  type Timetable,
  type TimetableProblem,
} from './timetable';

export interface ParseOptions {
  /** The stops of the route that the times are for. They help to decide the orientation. */
  routeStopNames?: readonly string[];
  /** Overrides the orientation that the parser would select. */
  orientation?: Orientation;
  cellEdits?: CellEdits;
}

export const SIZE_MESSAGE =
  'This timetable is larger than 1 MB. Keep one route and one day type in each sheet.';
export const ENCODING_MESSAGE =
  'This isn’t UTF-8 text, so names would be garbled. In your spreadsheet, choose Save As, then “CSV UTF-8”, and try that file.';

/** Returns why `text` cannot be a timetable, whatever its cells are. */
export function findTextError(text: string): string | undefined {
  if (text.length > MAX_TIMETABLE_BYTES) {
    return SIZE_MESSAGE;
  }
  // U+FFFD replaces invalid bytes, UTF-16 and workbooks have NULs, and the last are lone surrogates.
  if (/[\ufffd\0\ud800-\udfff]/u.test(text)) {
    return ENCODING_MESSAGE;
  }
  return countUtf8Bytes(text) > MAX_TIMETABLE_BYTES ? SIZE_MESSAGE : undefined;
}

function readStopNames(layout: Layout): { stopNames: string[]; problems: TimetableProblem[] } {
  const { tripAxis, nameLineIndex, stopCellIndexes } = layout;
  if (nameLineIndex === undefined) {
    return { stopNames: [], problems: [] };
  }
  const cells = stopCellIndexes.map(index => tripAxis.describeCell(nameLineIndex, index));
  const stopNames = cells.map(cell => unescapeStopName(cell.text).normalize());
  const problems = stopNames.flatMap((name, stopIndex) => {
    const message =
      name === ''
        ? 'These times have no stop name. Add it, or check for a missing cell before this one.'
        : findFieldError('stopName', name);
    return message ? { cell: cells[stopIndex], message, stopIndex } : [];
  });
  return { stopNames, problems };
}

function* readTimetable(text: string, options: ParseOptions): Steps<Timetable> {
  const textError = findTextError(text);
  if (textError) {
    throw new TimetableError(textError);
  }
  const { routeStopNames = [], cellEdits = new Map() } = options;
  const { sheet, noteRowNumbers } = removeNoteRows(yield* readSheet(text, cellEdits));
  const block = findTimeBlock(sheet);
  const orientation = options.orientation ?? selectOrientation(block, routeStopNames);
  const layout = findLayout(sheet, block, orientation);
  const stopCount = layout.stopCellIndexes.length;
  if (stopCount > MAX_STOPS_PER_ROUTE) {
    throw new TimetableError(STOP_LIMIT_MESSAGE);
  }
  const { stopNames, problems: nameProblems } = readStopNames(layout);
  const { trips, problems } = yield* readTrips(layout);
  if (trips.length > MAX_TRIPS_PER_SCHEDULE) {
    throw new TimetableError(TRIP_LIMIT_MESSAGE);
  }
  if (trips.length === 0) {
    throw new TimetableError('No trips found. Each trip needs at least one time, such as 7:05.');
  }
  const stopRowNumbers = orientation === 'stopsInRows' ? layout.stopLineNumbers : [];
  const noteProblems = listNoteProblems(sheet, stopRowNumbers, routeStopNames);
  return {
    orientation,
    stopCount,
    stopNames,
    trips,
    ignoredRowNumbers: [...noteRowNumbers, ...layout.ignoredRowNumbers].sort((a, b) => a - b),
    problems: noteProblems.concat(listLayoutProblems(layout), nameProblems, problems),
  };
}

/** Parses a CSV or TSV timetable. Bad input never throws: it is listed in `problems`. */
export function* parseTimetable(text: string, options: ParseOptions = {}): Steps<Timetable> {
  try {
    return yield* readTimetable(text, options);
  } catch (error) {
    if (!(error instanceof TimetableError)) {
      throw error;
    }
    const problems = [{ message: error.message, cell: error.cell }];
    return { stopCount: 0, stopNames: [], trips: [], ignoredRowNumbers: [], problems };
  }
}
