import { countDaysBetween, countRangeDays, listDates, REVERSED_RANGE_MESSAGE } from './dates';
import { toOptionalText } from './fields';
import { MAX_HOLIDAY_RANGE_DAYS } from './limits';
import type { DateRange, Holiday } from './model';

/** Consecutive holidays with the same label. */
export interface HolidayRange extends DateRange {
  label?: string;
}

export function sortHolidays(holidays: Iterable<Holiday>): Holiday[] {
  return [...holidays].sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** Returns ranges in date order. None exceeds `MAX_HOLIDAY_RANGE_DAYS`, so each can be edited. */
export function groupHolidays(holidays: Iterable<Holiday>): HolidayRange[] {
  const ranges: HolidayRange[] = [];
  for (const { date, label } of sortHolidays(holidays)) {
    const range = ranges.at(-1);
    if (
      range &&
      range.label === label &&
      countDaysBetween(range.endDate, date) === 1 &&
      countRangeDays(range) < MAX_HOLIDAY_RANGE_DAYS
    ) {
      range.endDate = date;
    } else {
      ranges.push({ startDate: date, endDate: date, label });
    }
  }
  return ranges;
}

export function findHolidayRangeError(range: DateRange): string | undefined {
  if (range.endDate < range.startDate) {
    return REVERSED_RANGE_MESSAGE;
  }
  return countRangeDays(range) > MAX_HOLIDAY_RANGE_DAYS
    ? `A holiday can last up to ${MAX_HOLIDAY_RANGE_DAYS} days.`
    : undefined;
}

/** `range` must pass `findHolidayRangeError`. */
export function listHolidays(range: HolidayRange): Holiday[] {
  return listDates(range).map(date => ({ date, label: toOptionalText(range.label) }));
}

/** Counts the `holidays` that saving `range` overwrites, apart from those of `editedRange`. */
export function countOverwrittenHolidays(
  holidays: Iterable<Holiday>,
  range: DateRange,
  editedRange?: DateRange,
): number {
  const isInRange = ({ date }: Holiday, bounds?: DateRange): boolean =>
    bounds !== undefined && bounds.startDate <= date && date <= bounds.endDate;
  return [...holidays].filter(item => isInRange(item, range) && !isInRange(item, editedRange))
    .length;
}
