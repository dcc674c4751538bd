import { getISODay } from 'date-fns/getISODay';
import { listDates, shiftDate, toIsoDate, toLocalDate } from './dates';
import type { DayType, IsoDate, Route, Trip } from './model';
import type { Network } from './network';
import { getTrips } from './trips';

export const SEARCH_DAY_COUNT = 7;
const NEXT_SERVICE_DAY_COUNT = 366;
const SATURDAY = 6;

/** A service date with the facts that decide which trips run on it. */
export interface ServiceDay {
  date: IsoDate;
  dayType: DayType;
  /** ISO weekday: 1 is Monday. */
  dayOfWeek: number;
  year: number;
  monthIndex: number;
  dayOfMonth: number;
}

export function resolveServiceDay(date: IsoDate, holidays: Network['holidays']): ServiceDay {
  const localDate = toLocalDate(date);
  const dayOfWeek = getISODay(localDate);
  const regularDayType = dayOfWeek >= SATURDAY ? 'weekend' : 'weekday';
  return {
    date,
    dayType: holidays.has(date) ? 'holiday' : regularDayType,
    dayOfWeek,
    year: localDate.getFullYear(),
    monthIndex: localDate.getMonth(),
    dayOfMonth: localDate.getDate(),
  };
}

export function resolveToday(now: Date, holidays: Network['holidays']): ServiceDay {
  return resolveServiceDay(toIsoDate(now), holidays);
}

/**
 * Returns the epoch milliseconds at which the local clock shows `minutes` on `day`. As `Date`
 * specifies, a skipped time moves forward and a repeated time uses its first occurrence.
 */
export function toInstant(day: ServiceDay, minutes: number): number {
  return new Date(day.year, day.monthIndex, day.dayOfMonth, 0, minutes).getTime();
}

interface SearchWindow {
  key: string;
  days: readonly ServiceDay[];
}

const lastSearchWindows = new WeakMap<Network['holidays'], SearchWindow>();

/** Returns the service days from yesterday, whose trips may still run, to `dayCount` days ahead. */
export function listSearchDays(
  now: Date,
  holidays: Network['holidays'],
  dayCount: number,
): readonly ServiceDay[] {
  const key = `${now.getFullYear()} ${now.getMonth()} ${now.getDate()} ${dayCount}`;
  const lastWindow = lastSearchWindows.get(holidays);
  if (lastWindow?.key === key) {
    return lastWindow.days;
  }
  const today = toIsoDate(now);
  const dates = listDates({ startDate: shiftDate(today, -1), endDate: shiftDate(today, dayCount) });
  const days = dates.map(date => resolveServiceDay(date, holidays));
  lastSearchWindows.set(holidays, { key, days });
  return days;
}

/** Whether `trip`, which must belong to the schedule of `day.dayType`, runs on `day`. */
export function isTripRunning(route: Route, trip: Trip, day: ServiceDay): boolean {
  return (
    (trip.daysOfWeek?.includes(day.dayOfWeek) ?? true) &&
    (route.serviceRanges?.some(range => range.startDate <= day.date && day.date <= range.endDate) ??
      true)
  );
}

export function listRunningTrips(route: Route, day: ServiceDay): Trip[] {
  return getTrips(route, day.dayType).filter(trip => isTripRunning(route, trip, day));
}

/** Returns the first day within a year after `date` that satisfies `hasService`. */
export function findNextServiceDay(
  date: IsoDate,
  holidays: Network['holidays'],
  hasService: (day: ServiceDay) => boolean,
): ServiceDay | undefined {
  for (let dayOffset = 1; dayOffset <= NEXT_SERVICE_DAY_COUNT; dayOffset += 1) {
    const day = resolveServiceDay(shiftDate(date, dayOffset), holidays);
    if (hasService(day)) {
      return day;
    }
  }
  return undefined;
}
