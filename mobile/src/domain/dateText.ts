import { formatDate } from './format';
import type { DateRange, IsoDate } from './model';

/** "Mon 6 Sep", or "Wed 6 Sep 2028" in a year other than that of `today`. */
export function formatDateWithYear(date: IsoDate, today: IsoDate): string {
  const year = date.slice(0, 4);
  return today.startsWith(year) ? formatDate(date) : `${formatDate(date)} ${year}`;
}

/** "Mon 15 Feb – Fri 19 Feb", or one date for a range of one day. */
export function formatDateRange({ startDate, endDate }: DateRange, today: IsoDate): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map(date => formatDateWithYear(date, today)).join(' – ');
}
