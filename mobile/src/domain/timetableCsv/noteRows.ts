import { getHeadingKind, isTripLabel } from './labels';
import { getStopNameKey } from './matchStops';
import { getCellName, isTimeLike, type Cell, type Sheet } from './sheet';
import { quoteText, type TimetableProblem } from './timetable';

/** A row of the sheet that has at least one time. */
interface TimeRow {
  index: number;
  rowNumber: number;
  cells: readonly Cell[];
  /** The text of the first filled cell, or "" if that cell is a time. */
  label: string;
  timeCount: number;
}

function listTimeRows({ rows, rowNumbers }: Sheet): TimeRow[] {
  return rows.flatMap((cells, index) => {
    const firstCell = cells.find(cell => cell.text !== '');
    const label = firstCell?.value.kind === 'text' ? firstCell.text : '';
    const timeCount = cells.filter(isTimeLike).length;
    return timeCount > 0
      ? { index, rowNumber: rowNumbers[index] ?? 0, cells, label, timeCount }
      : [];
  });
}

function takeWhile(rows: readonly TimeRow[], isTaken: (row: TimeRow) => boolean): TimeRow[] {
  const endIndex = rows.findIndex(row => !isTaken(row));
  return endIndex === -1 ? [...rows] : rows.slice(0, endIndex);
}

/** Removes the rows above and below the table that have a known heading and one time. */
export function removeNoteRows(sheet: Sheet): { sheet: Sheet; noteRowNumbers: number[] } {
  const timeRows = listTimeRows(sheet);
  const isNote = (row: TimeRow): boolean =>
    row.timeCount === 1 && getHeadingKind(row.label) === 'other';
  const noteIndexes = new Set(
    [timeRows, [...timeRows].reverse()]
      .flatMap(rows => takeWhile(rows, isNote))
      .map(row => row.index),
  );
  if (noteIndexes.size === 0) {
    return { sheet, noteRowNumbers: [] };
  }
  const rows = sheet.rows.filter((_, index) => !noteIndexes.has(index));
  const isColumnUsed = sheet.columnNumbers.map((_, index) => rows.some(row => row[index]?.text));
  return {
    sheet: {
      rows: rows.map(row => row.filter((_, index) => isColumnUsed[index])),
      rowNumbers: sheet.rowNumbers.filter((_, index) => !noteIndexes.has(index)),
      columnNumbers: sheet.columnNumbers.filter((_, index) => isColumnUsed[index]),
    },
    noteRowNumbers: sheet.rowNumbers.filter((_, index) => noteIndexes.has(index)),
  };
}

function areAdjacent(first: TimeRow, second: TimeRow | undefined): boolean {
  return second !== undefined && Math.abs(first.rowNumber - second.rowNumber) === 1;
}

/**
 * Returns the rows at the start of `rows` that have a name and one time, and that a gap or a colon
 * after the name separates from the rest.
 */
function findSuspectedNotes(rows: readonly TimeRow[]): TimeRow[] {
  const outerRows = takeWhile(
    rows,
    ({ label, timeCount, cells }) =>
      timeCount === 1 &&
      label !== '' &&
      !getHeadingKind(label) &&
      !isTripLabel(label) &&
      !cells.some(cell => cell.value.kind === 'skip'),
  );
  const tableRows = rows.slice(outerRows.length);
  const [tableRow] = tableRows;
  if (!tableRow || tableRows.every(row => row.timeCount === 1)) {
    return [];
  }
  const isDoubleSpaced =
    tableRows.length > 1 && !tableRows.some((row, index) => areAdjacent(row, tableRows[index + 1]));
  const gapIndex = outerRows.findIndex((row, index) => !areAdjacent(row, rows[index + 1]));
  return gapIndex !== -1 && !isDoubleSpaced
    ? outerRows.slice(0, gapIndex + 1)
    : outerRows.filter(row => row.label.endsWith(':') && !tableRow.label.endsWith(':'));
}

/**
 * Reports each row that could be a note or a stop that one trip serves. `stopRowNumbers` holds the
 * row of each stop of the timetable, and is empty when the stops are columns.
 */
export function listNoteProblems(
  sheet: Sheet,
  stopRowNumbers: readonly number[],
  routeStopNames: readonly string[],
): TimetableProblem[] {
  const timeRows = listTimeRows(sheet);
  const routeKeys = new Set(routeStopNames.map(getStopNameKey));
  return [...findSuspectedNotes(timeRows), ...findSuspectedNotes([...timeRows].reverse()).reverse()]
    .filter(row => !routeKeys.has(getStopNameKey(row.label)))
    .map(({ index, rowNumber, cells, label }) => {
      const columnIndex = cells.findIndex(isTimeLike);
      const stopIndex = stopRowNumbers.indexOf(rowNumber);
      return {
        cell: {
          name: getCellName(sheet, index, columnIndex),
          text: cells[columnIndex]?.text ?? '',
        },
        message: `${quoteText(label)} seems to be a note. Clear this time to leave the row out. If it belongs to the timetable, put - in its empty cells.`,
        stopIndex: stopIndex === -1 ? undefined : stopIndex,
      };
    });
}
