import { formatMinutes } from '../format';
import { MAX_SERVICE_MINUTES, MINUTES_PER_DAY } from '../limits';
import { continuePastMidnight, unwrapMidnight } from '../scheduleEdits';
import { LATEST_TIME_MESSAGE } from '../trips';
import { MINUTES_PER_HALF_DAY, type TimeValue } from './cellValue';
import type { Cell } from './sheet';
import { quoteText } from './timetable';

/** What the rest of the sheet says about the half of the day in which a trip starts. */
export interface TripContext {
  /** `12h` if any cell or label has am or pm; `24h` if any time needs that clock. */
  sheetClock: '12h' | '24h' | 'unknown';
  labelMeridiem?: 'am' | 'pm';
  previousStart?: number;
  /** The start of the next trip whose half of the day is certain. */
  nextStart?: number;
}

export interface TripTimes {
  stopMinutes: (number | null)[];
  errors: { stopIndex: number; message: string }[];
}

/** A cell's text, and the service minutes that it was read as. */
interface CellTime {
  text: string;
  minutes: number;
}

/** Trips that are out of order by up to this much are unsorted, not afternoon trips without "pm". */
const MAX_UNSORTED_MINUTES = 90;
/** The reading nearest to this is from 11:00 on: an afternoon trip can start shortly before noon. */
const AFTERNOON_REFERENCE_MINUTES = 17 * 60;
const MINUTES_PER_QUARTER_DAY = MINUTES_PER_HALF_DAY / 2;

function isCertain({ clock }: TimeValue): boolean {
  return clock === 'meridiem' || clock === '24h';
}

/** Returns the morning, afternoon or next-day reading of `minutes` that is nearest to `reference`. */
function selectNearestReading(minutes: number, reference: number): number {
  const morningMinutes = minutes % MINUTES_PER_HALF_DAY;
  const halfDayCount = Math.round((reference - morningMinutes) / MINUTES_PER_HALF_DAY);
  return morningMinutes + Math.max(0, halfDayCount) * MINUTES_PER_HALF_DAY;
}

function listTimeValues(cells: readonly Cell[]): TimeValue[] {
  return cells.map(cell => cell.value).filter(value => value.kind === 'time');
}

/** Returns the start of a trip if its own cells or label fix the half of the day. */
export function findCertainStart(
  cells: readonly Cell[],
  labelMeridiem: TripContext['labelMeridiem'],
): number | undefined {
  const times = listTimeValues(cells);
  const [first] = times;
  if (!first || isCertain(first)) {
    return first?.minutes;
  }
  const markedTime = times.find(time => time.clock === 'meridiem');
  if (markedTime) {
    return selectNearestReading(first.minutes, markedTime.minutes);
  }
  if (labelMeridiem === 'pm' && !times.some(isCertain)) {
    return selectNearestReading(first.minutes, AFTERNOON_REFERENCE_MINUTES);
  }
  return labelMeridiem || times.some(isCertain) ? first.minutes : undefined;
}

/** Returns the start of a trip without am or pm, or `undefined` if it is ambiguous. */
function inferStart(first: TimeValue, context: TripContext): number | undefined {
  const { sheetClock, previousStart = 0, nextStart = MINUTES_PER_DAY } = context;
  if (sheetClock === '24h' || (sheetClock === 'unknown' && first.clock === 'padded')) {
    return first.minutes;
  }
  if (sheetClock === 'unknown') {
    return previousStart - first.minutes > MAX_UNSORTED_MINUTES ? undefined : first.minutes;
  }
  const morningMinutes = first.minutes % MINUTES_PER_HALF_DAY;
  const readings = [morningMinutes, morningMinutes + MINUTES_PER_HALF_DAY].filter(
    minutes => minutes >= previousStart && minutes <= nextStart,
  );
  if (readings.length === 1) {
    return readings[0];
  }
  return first.clock === 'padded' ? first.minutes : undefined;
}

function describeInvalidTime(text: string): string {
  if (/^0[.,]\d{3,}$/.test(text)) {
    return `${quoteText(text)} is a spreadsheet number. Format the cells as times, then copy them again.`;
  }
  const [, hour, digit] = /^(\d{1,2})[.,:]([1-5])$/.exec(text) ?? [];
  return hour
    ? `${quoteText(text)} could be ${hour}:0${digit} or ${hour}:${digit}0. Write both digits of the minutes.`
    : `${quoteText(text)} isn’t a time. Write it like 7:05, or use - for a skipped stop.`;
}

function findTimeError(
  { text, minutes }: CellTime,
  previous: CellTime | undefined,
): string | undefined {
  if (minutes > MAX_SERVICE_MINUTES) {
    return `${quoteText(text)} is too late. ${LATEST_TIME_MESSAGE}`;
  }
  if (!previous || minutes >= previous.minutes) {
    return undefined;
  }
  const isMissingPm = minutes >= 60 && previous.minutes - minutes > MINUTES_PER_QUARTER_DAY;
  const hint = isMissingPm ? ' Add “pm” if it is in the afternoon.' : '';
  return `${quoteText(text)} is earlier than the stop before it (${quoteText(previous.text)}).${hint}`;
}

/** Converts one trip's cells to service minutes. A cell with an error becomes `null`. */
export function readTripTimes(cells: readonly Cell[], context: TripContext): TripTimes {
  const errors: TripTimes['errors'] = [];
  const certainStart = findCertainStart(cells, context.labelMeridiem);
  let previous: CellTime | undefined;
  let usesTwelveHourClock = false;

  function readStart(value: TimeValue): number | undefined {
    const start = certainStart ?? inferStart(value, context);
    usesTwelveHourClock = context.sheetClock === '12h' && value.clock !== '24h';
    return start === undefined ? start : continuePastMidnight(start, context.previousStart ?? 0);
  }

  function readLaterTime(value: TimeValue, previousMinutes: number): number {
    const isLiteral =
      value.minutes >= previousMinutes && value.minutes - previousMinutes < MINUTES_PER_QUARTER_DAY;
    return usesTwelveHourClock && !isCertain(value) && !isLiteral
      ? selectNearestReading(value.minutes, previousMinutes)
      : unwrapMidnight(value.minutes, previousMinutes);
  }

  const stopMinutes = cells.map(({ text, value }, stopIndex) => {
    if (value.kind !== 'time') {
      if (value.kind !== 'empty' && value.kind !== 'skip') {
        errors.push({ stopIndex, message: describeInvalidTime(text) });
      }
      return null;
    }
    const minutes = previous ? readLaterTime(value, previous.minutes) : readStart(value);
    if (minutes === undefined) {
      const clockText = formatMinutes(value.minutes, false).slice(0, -3);
      const message = `${quoteText(text)} could be morning or afternoon. Write ${clockText} am or ${clockText} pm.`;
      errors.push({ stopIndex, message });
      previous = { text, minutes: value.minutes };
      return null;
    }
    const message = findTimeError({ text, minutes }, previous);
    if (message) {
      errors.push({ stopIndex, message });
      return null;
    }
    previous = { text, minutes };
    return minutes;
  });
  return { stopMinutes, errors };
}
