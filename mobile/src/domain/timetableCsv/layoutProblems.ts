import { isTripLabel } from './labels';
import type { Layout } from './layout';
import { quoteText, type NamedCell, type TimetableProblem } from './timetable';

export function createSecondTableProblem(cell: NamedCell): TimetableProblem {
  const message = `${quoteText(cell.text)} seems to start another timetable. Paste one at a time.`;
  return { cell, message };
}

/** Finds a second table among the stops: a heading without times, or the same stops after a gap. */
function findSecondTable(layout: Layout): TimetableProblem | undefined {
  const { tripAxis, tripLineIndexes, nameLineIndex, stopCellIndexes, stopLineNumbers } = layout;
  if (nameLineIndex === undefined) {
    return undefined;
  }
  const cells = stopCellIndexes.map(index => tripAxis.describeCell(nameLineIndex, index));
  const isEmpty = (stopIndex: number): boolean =>
    tripLineIndexes.every(index => !tripAxis.lines[index]?.[stopCellIndexes[stopIndex] ?? 0]?.text);
  const followsGap = (stopIndex: number): boolean =>
    (stopLineNumbers[stopIndex] ?? 0) - (stopLineNumbers[stopIndex - 1] ?? Infinity) > 1;
  const repeatsFirstStops = (stopIndex: number): boolean =>
    [0, 1].every(offset => cells[stopIndex + offset]?.text === cells[offset]?.text);
  const firstCell = cells.find(
    ({ text }, stopIndex) =>
      (isTripLabel(text) && isEmpty(stopIndex)) ||
      (followsGap(stopIndex) && repeatsFirstStops(stopIndex)),
  );
  return firstCell && createSecondTableProblem(firstCell);
}

/** Finds the arrivals and departures of one trip in two lines, which would read as two trips. */
function findArrivalLine(layout: Layout): TimetableProblem | undefined {
  const labels = layout.tripLineIndexes.flatMap(lineIndex =>
    layout.labelCellIndexes.map(index => layout.tripAxis.describeCell(lineIndex, index)),
  );
  const findLabel = (pattern: RegExp): NamedCell | undefined =>
    labels.find(({ text }) => pattern.test(text) && isTripLabel(text));
  const cell = findLabel(/^dep/i) && findLabel(/^arr/i);
  const message =
    'A trip has one time for each stop. Remove the arrivals, and keep the departures.';
  return cell && { cell, message };
}

/** Lists the structures whose cells are all valid, but which are not one timetable. */
export function listLayoutProblems(layout: Layout): TimetableProblem[] {
  return [findSecondTable(layout), findArrivalLine(layout)].filter(
    problem => problem !== undefined,
  );
}
