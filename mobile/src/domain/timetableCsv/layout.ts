import { getHeadingKind, isTripLabel } from './labels';
import { findNameLine } from './orientation';
import { isTimeLike, type Cell, type Sheet } from './sheet';
import { getInnerCells, getLineLabel, type Axis, type TimeBlock } from './timeBlock';
import type { Orientation } from './timetable';

/** Where a sheet has its stops, trips and labels. */
export interface Layout {
  /** Each of its lines is one trip, and has one cell per line of the other axis. */
  tripAxis: Axis;
  /** Indexes into `tripAxis.lines`. */
  tripLineIndexes: readonly number[];
  nameLineIndex?: number;
  /** Indexes into one line of `tripAxis`. */
  stopCellIndexes: readonly number[];
  /** The one-based row or column of each stop in the text. */
  stopLineNumbers: readonly number[];
  labelCellIndexes: readonly number[];
  /** Those of `labelCellIndexes` with a heading such as "Days" or "Notes". */
  infoCellIndexes: readonly number[];
  /** The one of `labelCellIndexes` whose heading is "Days". */
  daysCellIndex?: number;
  ignoredRowNumbers: readonly number[];
}

/** How many lines before the times can describe a trip. */
const MAX_LABEL_COUNT = 3;
const NOTE_PATTERN = /^(?:[*†(#]|notes?\b|n\.?b\b)/i;

function listRange(firstIndex: number, lastIndex: number): number[] {
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

function listFilledCells(cells: readonly Cell[]): Cell[] {
  return cells.filter(cell => cell.text !== '');
}

/**
 * Whether the line `index`, which lies outside the times, still belongs to the table: it has only
 * skip marks, or text where times are expected, which must be reported rather than dropped.
 */
function isTableLine(axis: Axis, index: number, crossAxis: Axis, isNamed: boolean): boolean {
  const label = getLineLabel(axis, index, crossAxis);
  const cells = getInnerCells(axis, index, crossAxis);
  const filledCells = listFilledCells(cells);
  const firstText = label || (filledCells[0]?.text ?? '');
  if (filledCells.length === 0 || getHeadingKind(label)) {
    return false;
  }
  if (filledCells.every(cell => cell.value.kind === 'skip')) {
    return label !== '' || !isNamed;
  }
  const hasOnlyLabels = filledCells.every(cell => isTripLabel(cell.text));
  const isSentence = label === '' && filledCells.length === 1 && firstText.includes(' ');
  const isFilled = 2 * filledCells.length > cells.length;
  const isBefore = index < axis.firstIndex;
  return (
    isFilled &&
    !(isBefore && (hasOnlyLabels || !isNamed)) &&
    !isSentence &&
    !NOTE_PATTERN.test(firstText) &&
    (label !== '' || !isNamed)
  );
}

/** Returns the indexes of `axis`, extended in both directions while `isIncluded` holds. */
function extendRange(axis: Axis, isIncluded: (index: number) => boolean): number[] {
  let { firstIndex, lastIndex } = axis;
  while (firstIndex > 0 && isIncluded(firstIndex - 1)) {
    firstIndex -= 1;
  }
  while (lastIndex < axis.lines.length - 1 && isIncluded(lastIndex + 1)) {
    lastIndex += 1;
  }
  return listRange(firstIndex, lastIndex);
}

export function findLayout(sheet: Sheet, block: TimeBlock, orientation: Orientation): Layout {
  const areStopsInRows = orientation === 'stopsInRows';
  const stopAxis = areStopsInRows ? block.rows : block.columns;
  const tripAxis = areStopsInRows ? block.columns : block.rows;
  const nameLineIndex = findNameLine(tripAxis, stopAxis);
  const nameLine = nameLineIndex === undefined ? undefined : tripAxis.lines[nameLineIndex];
  const getStopLabel = (index: number): string =>
    nameLine?.[index]?.text ?? getLineLabel(stopAxis, index, tripAxis);

  /** An empty row ends the table, unless the row beyond it has skip marks. */
  function isDetachedRow(axis: Axis, index: number): boolean {
    const innerIndex = index < axis.firstIndex ? index + 1 : index - 1;
    const distance = (sheet.rowNumbers[index] ?? 0) - (sheet.rowNumbers[innerIndex] ?? 0);
    const hasSkipMark = axis.lines[index]?.some(cell => cell.value.kind === 'skip');
    return axis === block.rows && Math.abs(distance) > 1 && !hasSkipMark;
  }

  function isStopLine(index: number): boolean {
    const label = getStopLabel(index);
    const cells = listFilledCells(getInnerCells(stopAxis, index, tripAxis));
    const hasOnlyLabels = cells.length > 0 && cells.every(cell => isTripLabel(cell.text));
    // A row with a name and no times can be a title or a note, but such a column is a stop.
    const isNamedColumn =
      !areStopsInRows && nameLine !== undefined && label !== '' && !hasOnlyLabels;
    return (
      !getHeadingKind(label) &&
      !isDetachedRow(stopAxis, index) &&
      (isNamedColumn || isTableLine(stopAxis, index, tripAxis, nameLine !== undefined))
    );
  }

  function isRepeatedHeader(index: number): boolean {
    return stopCellIndexes.every(
      cellIndex => tripAxis.lines[index]?.[cellIndex]?.text === nameLine?.[cellIndex]?.text,
    );
  }

  const isInfoLine = (index: number): boolean =>
    ['days', 'other'].includes(getHeadingKind(getStopLabel(index)) ?? '');
  const stopCellIndexes = extendRange(stopAxis, isStopLine).filter(
    index =>
      !isInfoLine(index) &&
      (getStopLabel(index) !== '' ||
        listFilledCells(getInnerCells(stopAxis, index, tripAxis)).length > 0),
  );

  // Text between the stop names and the first times is a trip with errors, unless it is a label.
  const isLeadingTrip = (index: number): boolean =>
    index > (nameLineIndex ?? Infinity) &&
    getInnerCells(tripAxis, index, stopAxis).some(
      ({ text, value }) => value.kind === 'text' && !isTripLabel(text),
    ) &&
    !getHeadingKind(getLineLabel(tripAxis, index, stopAxis));
  const isOtherColumn = (index: number): boolean =>
    areStopsInRows && getHeadingKind(getLineLabel(tripAxis, index, stopAxis)) === 'other';
  const tripLineIndexes = extendRange(tripAxis, index =>
    index < tripAxis.firstIndex
      ? isLeadingTrip(index)
      : !isDetachedRow(tripAxis, index) && isTableLine(tripAxis, index, stopAxis, false),
  ).filter(index => !isRepeatedHeader(index) && !isOtherColumn(index));

  const firstStopIndex = stopCellIndexes[0] ?? 0;
  const infoIndexes = listRange(0, stopAxis.lines.length - 1).filter(isInfoLine);
  const leadingIndexes = listRange(
    Math.max(0, firstStopIndex - MAX_LABEL_COUNT),
    firstStopIndex - 1,
  ).filter(index => listFilledCells(getInnerCells(stopAxis, index, tripAxis)).length > 0);
  const labelCellIndexes = [...new Set([...leadingIndexes, ...infoIndexes])];
  const hasUnreadTimes = (index: number): boolean =>
    index > firstStopIndex && getInnerCells(stopAxis, index, tripAxis).some(isTimeLike);
  const usedRowIndexes = new Set(
    areStopsInRows
      ? [...stopCellIndexes, ...labelCellIndexes.filter(index => !hasUnreadTimes(index))]
      : [...tripLineIndexes, nameLineIndex],
  );
  return {
    tripAxis,
    tripLineIndexes,
    nameLineIndex,
    stopCellIndexes,
    stopLineNumbers: stopCellIndexes.map(
      index => (areStopsInRows ? sheet.rowNumbers : sheet.columnNumbers)[index] ?? 0,
    ),
    labelCellIndexes,
    infoCellIndexes: infoIndexes,
    daysCellIndex: infoIndexes.find(index => getHeadingKind(getStopLabel(index)) === 'days'),
    ignoredRowNumbers: sheet.rowNumbers.filter((_, index) => !usedRowIndexes.has(index)),
  };
}
