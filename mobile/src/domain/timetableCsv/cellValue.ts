import { MINUTES_PER_DAY } from '../limits';

export const MINUTES_PER_HALF_DAY = MINUTES_PER_DAY / 2;

export interface TimeValue {
  kind: 'time';
  minutes: number;
  /**
   * `meridiem`: it has am or pm. `24h`: only the 24-hour clock has it (00:15, 19:05).
   * `padded` (07:05) and `unpadded` (7:05) exist on both clocks.
   */
  clock: 'meridiem' | '24h' | 'padded' | 'unpadded';
  /** Whether it could be a trip number too, like 705 and 1005. */
  isInteger: boolean;
}

/** `invalidTime` has the shape of a time, like 7:65. `skip` marks a skipped stop. */
export type CellValue = TimeValue | { kind: 'empty' | 'skip' | 'invalidTime' | 'text' };

const SKIP_PATTERN = /^(?:[-‐‑–—−|│¦./…↓]+|x|n\/?a|#n\/a)$/;
/** Excel writes a time from 24:00 on with this date, unless the cell is formatted as a duration. */
const EXCEL_NEXT_DAY_PREFIX = /^(?:0?1[/.-]0?1[/.-]1900|1900-01-01)[ t]/;
const NEXT_DAY_SUFFIX = / ?\(?\+ ?1\)?$/;
const MERIDIEM_SUFFIX = / ?([ap])\.? ?(?:m\.?)?$/;
const UNIT_SUFFIX = / ?(?:h|hrs?|uhr)$/;
const SEPARATED_TIME = /^(\d{1,2}) ?[:.,h] ?(\d\d)(?::[0-5]\d(?:\.\d+)?)?$/;
const COMPACT_TIME = /^(\d{1,2})(\d\d)$/;
const HOUR_ONLY = /^(\d{1,2})$/;
const TIME_SHAPE = /^\d{1,2}(?::\d{1,3}|[.,]\d+$)\S{0,3}$/;
const NOON = /^(?:12(?:[:.]00)? ?)?(?:noon|midday)$/;
const MIDNIGHT = /^(?:12(?:[:.]00)? ?)?midnight$/;

function parseTime(text: string): TimeValue | undefined {
  const clockText = text.replace(EXCEL_NEXT_DAY_PREFIX, '').replace(NEXT_DAY_SUFFIX, '');
  const meridiem = MERIDIEM_SUFFIX.exec(clockText)?.[1];
  const digits = clockText.replace(meridiem ? MERIDIEM_SUFFIX : UNIT_SUFFIX, '');
  // "1a" is a trip's name, so an hour alone needs "am", "pm" or "h".
  const allowsHourOnly = /(?:m\.?|h)$/.test(clockText);
  const [, hourText, minuteText = '0'] =
    SEPARATED_TIME.exec(digits) ??
    COMPACT_TIME.exec(digits) ??
    (allowsHourOnly ? HOUR_ONLY.exec(digits) : null) ??
    [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hourText === undefined || minute > 59 || (meridiem && hour > (meridiem === 'a' ? 12 : 23))) {
    return undefined;
  }
  const isNextDay = clockText !== text;
  const dayHour = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  let clock: TimeValue['clock'] = hourText.startsWith('0') ? 'padded' : 'unpadded';
  if (meridiem) {
    clock = 'meridiem';
  } else if (hour === 0 || hour > 12 || isNextDay) {
    clock = '24h';
  }
  return {
    kind: 'time',
    minutes: dayHour * 60 + minute + (isNextDay ? MINUTES_PER_DAY : 0),
    clock,
    isInteger: /^[1-9]\d+[ap]?$/.test(text),
  };
}

/** `cellText` must be trimmed. A time can be beyond the service day. Seconds are dropped. */
export function parseCellValue(cellText: string): CellValue {
  const text = cellText.normalize('NFKC').toLowerCase();
  if (text === '') {
    return { kind: 'empty' };
  }
  if (SKIP_PATTERN.test(text)) {
    return { kind: 'skip' };
  }
  const time = parseTime(text.replace(NOON, '12 pm').replace(MIDNIGHT, '12 am'));
  return time ?? { kind: TIME_SHAPE.test(text) ? 'invalidTime' : 'text' };
}
