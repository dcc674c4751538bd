import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { DateRange, IsoDate } from './model';

export const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
export const REVERSED_RANGE_MESSAGE = 'The last day can’t be before the first.';

/** Returns the calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local noon on `date`, a time that no clock change moves to another date. */
export function toLocalDate(date: IsoDate): Date {
  return parseISO(`${date}T12:00`);
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalDate(date), dayCount));
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

export function listDates(range: DateRange): IsoDate[] {
  const length = countRangeDays(range);
  return Array.from({ length }, (_, index) => shiftDate(range.startDate, index));
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return Math.max(0, countDaysBetween(startDate, endDate) + 1);
}
