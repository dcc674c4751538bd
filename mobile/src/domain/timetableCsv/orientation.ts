import { getHeadingKind, isTripLabel, unescapeStopName } from './labels';
import { getStopNameKey } from './matchStops';
import { getInnerCells, getLineLabel, type Axis, type TimeBlock } from './timeBlock';
import { TimetableError, type Orientation } from './timetable';

/** How far from the times the stop names can be, in rows or columns. */
const MAX_NAME_DISTANCE = 5;

function listTexts(axis: Axis, lineIndex: number, crossAxis: Axis): string[] {
  return getInnerCells(axis, lineIndex, crossAxis)
    .map(cell => cell.text)
    .filter(text => text !== '');
}

/** Returns the lines before the times that label at least half of them, nearest first. */
function listLabelLines(axis: Axis, crossAxis: Axis): number[] {
  const cellCount = crossAxis.lastIndex - crossAxis.firstIndex + 1;
  const count = Math.min(MAX_NAME_DISTANCE, axis.firstIndex);
  return Array.from({ length: count }, (_, offset) => axis.firstIndex - 1 - offset).filter(
    index => 2 * listTexts(axis, index, crossAxis).length >= cellCount,
  );
}

/** Whether line `index` reads as stop names, rather than as trip labels or a merged title. */
function isNameLine(axis: Axis, index: number, crossAxis: Axis): boolean {
  const cells = getInnerCells(axis, index, crossAxis);
  const names = cells
    .filter(({ text, value }) => value.kind === 'text' && !isTripLabel(text))
    .map(cell => cell.text);
  const isMergedTitle = cells.length > 1 && new Set(names).size === 1;
  return 2 * names.length >= cells.length && !isMergedTitle;
}

/** Returns the index in `tripAxis` of the line with the stop names, if there is one. */
export function findNameLine(tripAxis: Axis, stopAxis: Axis): number | undefined {
  const indexes = listLabelLines(tripAxis, stopAxis);
  const getKind = (index: number): string | undefined =>
    getHeadingKind(getLineLabel(tripAxis, index, stopAxis));
  const nameIndexes = indexes.filter(index => isNameLine(tripAxis, index, stopAxis));
  return (
    nameIndexes.find(index => getKind(index) === 'stop') ??
    nameIndexes.find(index => getKind(index) !== 'other') ??
    nameIndexes[0] ??
    // Under a "Stop" heading, the names can be numbers, or follow the times.
    [...indexes, tripAxis.lastIndex + 1].find(index => hasStopHeading(tripAxis, index, stopAxis))
  );
}

function hasStopHeading(axis: Axis, index: number, crossAxis: Axis): boolean {
  const labelCells = axis.lines[index]?.slice(0, crossAxis.firstIndex) ?? [];
  return labelCells.some(cell => getHeadingKind(cell.text) === 'stop');
}

function countLines({ firstIndex, lastIndex }: Axis): number {
  return lastIndex - firstIndex + 1;
}

/** Returns the orientation with the higher score, or `undefined` for a tie. */
function compareScores(rowScore: number, columnScore: number): Orientation | undefined {
  if (rowScore === columnScore) {
    return undefined;
  }
  return rowScore > columnScore ? 'stopsInRows' : 'stopsInColumns';
}

/** For a sheet without stop names: the trip labels decide, and then the route's stop count. */
function selectByShape({ rows, columns }: TimeBlock, routeStopCount: number): Orientation {
  const [rowCount, columnCount] = [countLines(rows), countLines(columns)];
  if (columnCount === 1 || rowCount === 1) {
    const isRowOfStartTimes =
      columnCount > 1 && routeStopCount > 0 && columnCount !== routeStopCount;
    return isRowOfStartTimes ? 'stopsInRows' : 'stopsInColumns';
  }
  return (
    compareScores(Number(rowCount === routeStopCount), Number(columnCount === routeStopCount)) ??
    compareScores(listLabelLines(rows, columns).length, listLabelLines(columns, rows).length) ??
    'stopsInColumns'
  );
}

/** Decides whether stops are rows or columns. Throws a `TimetableError` when both are plausible. */
export function selectOrientation(
  block: TimeBlock,
  routeStopNames: readonly string[],
): Orientation {
  const { rows, columns } = block;
  const nameColumn = findNameLine(columns, rows);
  const nameRow = findNameLine(rows, columns);
  if (nameColumn === undefined || nameRow === undefined) {
    return (
      compareScores(Number(nameColumn !== undefined), Number(nameRow !== undefined)) ??
      selectByShape(block, routeStopNames.length)
    );
  }

  const routeKeys = new Set(routeStopNames.map(getStopNameKey));
  const countRouteStops = (texts: string[]): number =>
    texts.filter(text => routeKeys.has(getStopNameKey(unescapeStopName(text)))).length;
  const corner = rows.describeCell(nameRow, nameColumn);
  const cornerKind = getHeadingKind(corner.text);
  const orientation =
    compareScores(
      countRouteStops(listTexts(columns, nameColumn, rows)),
      countRouteStops(listTexts(rows, nameRow, columns)),
    ) ??
    compareScores(
      Number(isNameLine(columns, nameColumn, rows) && countLines(rows) > 1),
      Number(isNameLine(rows, nameRow, columns) && countLines(columns) > 1),
    ) ??
    compareScores(
      Number(hasStopHeading(columns, nameColumn, rows)),
      Number(hasStopHeading(rows, nameRow, columns)),
    ) ??
    compareScores(Number(cornerKind === 'stop'), Number(cornerKind === 'trip'));
  if (!orientation) {
    throw new TimetableError(
      'Both the rows and the columns have names. Write “Stop” in this cell if the names below it are stops, or “Trip” if they are trips.',
      corner,
    );
  }
  return orientation;
}
