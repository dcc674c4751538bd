import type { Steps } from '../steps';
import { findDaysInLabel, parseDaysText } from './daysText';
import { getLabelMeridiem, isTripLabel } from './labels';
import type { Layout } from './layout';
import { createSecondTableProblem } from './layoutProblems';
import { EMPTY_CELL, type Cell } from './sheet';
import { quoteText, type TimetableProblem, type TimetableTrip } from './timetable';
import { findCertainStart, readTripTimes, type TripContext } from './tripTimes';

interface TripLine {
  lineIndex: number;
  /** One per stop. */
  cells: readonly Cell[];
  labelMeridiem: TripContext['labelMeridiem'];
}

type TripDays = Pick<TimetableTrip, 'daysOfWeek' | 'daysCell'>;

function readTripLine(layout: Layout, lineIndex: number): TripLine {
  const line = layout.tripAxis.lines[lineIndex] ?? [];
  const labels = layout.labelCellIndexes.map(index => {
    const text = line[index]?.text ?? '';
    // A note such as "The office closes at 5 pm" does not describe the trip in its line.
    return layout.infoCellIndexes.includes(index) && !isTripLabel(text) ? '' : text;
  });
  return {
    lineIndex,
    cells: layout.stopCellIndexes.map(index => line[index] ?? EMPTY_CELL),
    labelMeridiem: getLabelMeridiem(labels.join(' ')),
  };
}

/** A result with `daysCell` and without `daysOfWeek` is an unreadable cell under "Days". */
function readTripDays(layout: Layout, lineIndex: number): TripDays {
  const { tripAxis, labelCellIndexes, daysCellIndex } = layout;
  const daysCell =
    daysCellIndex === undefined ? undefined : tripAxis.lines[lineIndex]?.[daysCellIndex];
  if (daysCellIndex !== undefined && daysCell?.text && daysCell.value.kind !== 'skip') {
    return {
      daysOfWeek: parseDaysText(daysCell.text),
      daysCell: tripAxis.describeCell(lineIndex, daysCellIndex),
    };
  }
  const labels = labelCellIndexes.map(index => tripAxis.describeCell(lineIndex, index));
  const label = labels.reverse().find(({ text }) => findDaysInLabel(text));
  return label ? { daysOfWeek: findDaysInLabel(label.text), daysCell: label } : {};
}

function getSheetClock(lines: readonly TripLine[]): TripContext['sheetClock'] {
  const hasClock = (clock: string): boolean =>
    lines.some(({ cells }) =>
      cells.some(({ value }) => value.kind === 'time' && value.clock === clock),
    );
  if (hasClock('meridiem')) {
    return '12h';
  }
  if (hasClock('24h')) {
    return '24h';
  }
  return lines.some(line => line.labelMeridiem === 'pm') ? '12h' : 'unknown';
}

/** Returns, for each line, the start of the next line whose half of the day is certain. */
function listNextStarts(lines: readonly TripLine[]): (number | undefined)[] {
  let nextStart: number | undefined;
  return [...lines]
    .reverse()
    .map(({ cells, labelMeridiem }) => {
      const result = nextStart;
      nextStart = findCertainStart(cells, labelMeridiem) ?? nextStart;
      return result;
    })
    .reverse();
}

export function* readTrips(
  layout: Layout,
): Steps<{ trips: TimetableTrip[]; problems: TimetableProblem[] }> {
  const lines = layout.tripLineIndexes.map(index => readTripLine(layout, index));
  const sheetClock = getSheetClock(lines);
  const nextStarts = sheetClock === '12h' ? listNextStarts(lines) : [];
  const trips: TimetableTrip[] = [];
  const problems: TimetableProblem[] = [];
  let previousStart: number | undefined;

  for (const [index, { lineIndex, cells, labelMeridiem }] of lines.entries()) {
    const context = { sheetClock, labelMeridiem, previousStart, nextStart: nextStarts[index] };
    const { stopMinutes, errors } = readTripTimes(cells, context);
    const days = readTripDays(layout, lineIndex);
    const start = stopMinutes.find(minutes => minutes !== null);
    const tripIndex = trips.length;
    const getCell: TimetableTrip['getCell'] = stopIndex =>
      layout.tripAxis.describeCell(lineIndex, layout.stopCellIndexes[stopIndex] ?? 0);
    if (start !== undefined || errors.length > 0) {
      trips.push({ stopMinutes, ...days, getCell });
    } else if (days.daysCell && cells.every(cell => cell.text === '')) {
      problems.push(createSecondTableProblem(days.daysCell));
    }
    if (days.daysCell && !days.daysOfWeek) {
      const message = `${quoteText(days.daysCell.text)} isn’t a list of days. Write it like Wed, Mon–Thu or Not Fri.`;
      problems.push({ cell: days.daysCell, message });
    }
    for (const { stopIndex, message } of errors) {
      problems.push({ cell: getCell(stopIndex), message, stopIndex, tripIndex });
    }
    previousStart = start ?? previousStart;
    yield index / lines.length;
  }
  return { trips, problems };
}
