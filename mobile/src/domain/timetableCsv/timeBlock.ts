import { formatMinutes } from '../format';
import { getHeadingKind } from './labels';
import { EMPTY_CELL, getCellName, isTimeLike, type Cell, type Sheet } from './sheet';
import { quoteText, TimetableError, type NamedCell } from './timetable';

/** The sheet's rows or its columns, so that one rule serves both orientations. */
export interface Axis {
  lines: readonly (readonly Cell[])[];
  /** The first and last of `lines` that hold times. */
  firstIndex: number;
  lastIndex: number;
  /** Returns the name and text of `lines[lineIndex][cellIndex]`. */
  describeCell(lineIndex: number, cellIndex: number): NamedCell;
}

/** The smallest rectangle around the times, without numeric labels. */
export interface TimeBlock {
  rows: Axis;
  columns: Axis;
}

/** How many rows or columns of numeric labels can lie on each side of the times. */
const MAX_LABEL_LINE_COUNT = 4;

function isInteger({ value }: Cell): boolean {
  return value.kind === 'time' && value.isInteger;
}

/** Some tools write the trip number 3 as "3.0". */
function isLabelNumber(cell: Cell): boolean {
  return isInteger(cell) || /^\d+[.,]0$/.test(cell.text);
}

/** Returns the cells of line `lineIndex` that lie within the range of `crossAxis`. */
export function getInnerCells(axis: Axis, lineIndex: number, crossAxis: Axis): readonly Cell[] {
  return axis.lines[lineIndex]?.slice(crossAxis.firstIndex, crossAxis.lastIndex + 1) ?? [];
}

/** Returns the last text in line `lineIndex` before the range of `crossAxis`, or "". */
export function getLineLabel(axis: Axis, lineIndex: number, crossAxis: Axis): string {
  const labelCells = axis.lines[lineIndex]?.slice(0, crossAxis.firstIndex) ?? [];
  return labelCells.filter(cell => cell.text !== '').at(-1)?.text ?? '';
}

/** Moves both ends of `axis` inwards to the nearest lines with times. */
function trimAxis(axis: Axis, crossAxis: Axis): void {
  const hasTimes = (index: number): boolean =>
    getInnerCells(axis, index, crossAxis).some(isTimeLike);
  while (axis.firstIndex <= axis.lastIndex && !hasTimes(axis.firstIndex)) {
    axis.firstIndex += 1;
  }
  while (axis.lastIndex > axis.firstIndex && !hasTimes(axis.lastIndex)) {
    axis.lastIndex -= 1;
  }
}

/** Whether the outer line `index` holds labels that only look like times, such as trip numbers. */
function isLabelLine(axis: Axis, index: number, innerIndex: number, crossAxis: Axis): boolean {
  const cells = getInnerCells(axis, index, crossAxis);
  const label = getLineLabel(axis, index, crossAxis);
  const innerLabel = getLineLabel(axis, innerIndex, crossAxis);
  // A title row, such as a year, can widen the block over the column of labels.
  const headingKind = getHeadingKind(label || (cells[0]?.text ?? ''));
  const innerCells = getInnerCells(axis, innerIndex, crossAxis);
  if (headingKind === 'stop' || headingKind === 'trip') {
    // Trips can be named after their start, but a stop can also be called "Bus".
    const repeatsInnerTimes = innerCells.every(
      (cell, cellIndex) => !isTimeLike(cell) || cell.text === cells[cellIndex]?.text,
    );
    return (
      cells.filter(isTimeLike).every(isLabelNumber) || (repeatsInnerTimes && index < innerIndex)
    );
  }
  if (headingKind) {
    return true;
  }
  const areAllIntegers = cells.filter(isTimeLike).every(isInteger);
  const hasInnerText = innerLabel !== '' || innerCells[0]?.value.kind === 'text';
  const isTitle = crossAxis.lines.some(
    line => line[index]?.text === label && line.filter(cell => cell.text !== '').length === 1,
  );
  return areAllIntegers && (label === '' || isTitle) && hasInnerText && index < innerIndex;
}

/** Drops one line of labels from either end of `axis`. Returns whether there was one. */
function dropLabelLine(axis: Axis, crossAxis: Axis): boolean {
  const { firstIndex, lastIndex } = axis;
  if (firstIndex >= lastIndex) {
    return false;
  }
  if (isLabelLine(axis, firstIndex, firstIndex + 1, crossAxis)) {
    axis.firstIndex += 1;
  } else if (isLabelLine(axis, lastIndex, lastIndex - 1, crossAxis)) {
    axis.lastIndex -= 1;
  } else {
    return false;
  }
  trimAxis(axis, crossAxis);
  trimAxis(crossAxis, axis);
  return true;
}

/** Throws when an outer line has only integers, while its neighbour has times with separators. */
function assertNoAmbiguousLine(axis: Axis, crossAxis: Axis): void {
  const outerPairs = [
    [axis.firstIndex, axis.firstIndex + 1],
    [axis.lastIndex, axis.lastIndex - 1],
  ] as const;
  for (const [index, innerIndex] of axis.firstIndex < axis.lastIndex ? outerPairs : []) {
    const cells = getInnerCells(axis, index, crossAxis);
    const cellIndex = cells.findIndex(isInteger);
    const { text, value } = cells[cellIndex] ?? EMPTY_CELL;
    const hasSeparators = getInnerCells(axis, innerIndex, crossAxis).some(
      cell => isTimeLike(cell) && /\D/.test(cell.text),
    );
    if (value.kind === 'time' && hasSeparators && cells.filter(isTimeLike).every(isInteger)) {
      throw new TimetableError(
        `${quoteText(text)} could be a time or a trip number. Write it as ${formatMinutes(value.minutes, true)} or as “Trip ${text}”.`,
        axis.describeCell(index, crossAxis.firstIndex + cellIndex),
      );
    }
  }
}

/** Locates the times among the titles, labels and notes. Throws a `TimetableError`. */
export function findTimeBlock(sheet: Sheet): TimeBlock {
  const describeCell: Axis['describeCell'] = (rowIndex, columnIndex) => ({
    name: getCellName(sheet, rowIndex, columnIndex),
    text: sheet.rows[rowIndex]?.[columnIndex]?.text ?? '',
  });
  const rows: Axis = {
    lines: sheet.rows,
    firstIndex: 0,
    lastIndex: sheet.rows.length - 1,
    describeCell,
  };
  const columns: Axis = {
    lines: sheet.columnNumbers.map((_, index) => sheet.rows.map(row => row[index] ?? EMPTY_CELL)),
    firstIndex: 0,
    lastIndex: sheet.columnNumbers.length - 1,
    describeCell: (columnIndex, rowIndex) => describeCell(rowIndex, columnIndex),
  };
  trimAxis(rows, columns);
  if (rows.firstIndex > rows.lastIndex) {
    throw new TimetableError(
      'No times found. Put each time, such as 7:05, in its own cell, with tabs, commas or semicolons between cells.',
    );
  }
  trimAxis(columns, rows);
  for (let count = 0; count < 4 * MAX_LABEL_LINE_COUNT; count += 1) {
    if (!dropLabelLine(rows, columns) && !dropLabelLine(columns, rows)) {
      break;
    }
  }
  assertNoAmbiguousLine(rows, columns);
  assertNoAmbiguousLine(columns, rows);
  return { rows, columns };
}
