import type { DayType, Trip } from './model';

export type DaysOfWeek = Trip['daysOfWeek'];

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const MIN_SPAN_DAY_COUNT = 3;

/** The ISO weekdays on which each day type can fall. */
export const ALLOWED_DAYS_OF_WEEK: Record<DayType, readonly number[]> = {
  weekday: [1, 2, 3, 4, 5],
  weekend: [6, 7],
  holiday: [1, 2, 3, 4, 5, 6, 7],
};

/** "Wednesday" for the ISO weekday 3. */
export function getDayName(dayOfWeek: number): string {
  return DAY_NAMES[dayOfWeek - 1] ?? '';
}

/** "Wed" for the ISO weekday 3. */
export function getShortDayName(dayOfWeek: number): string {
  return getDayName(dayOfWeek).slice(0, 3);
}

/** Returns the `days` that `dayType` allows, sorted; `undefined` if that is all or none of them. */
export function normalizeDaysOfWeek(days: DaysOfWeek, dayType: DayType): DaysOfWeek {
  const allowedDays = ALLOWED_DAYS_OF_WEEK[dayType];
  const keptDays = allowedDays.filter(day => days?.includes(day));
  return keptDays.length === 0 || keptDays.length === allowedDays.length ? undefined : keptDays;
}

/** Adds or removes `day`. The last remaining day cannot be removed. */
export function toggleDayOfWeek(days: DaysOfWeek, day: number, dayType: DayType): DaysOfWeek {
  const currentDays = normalizeDaysOfWeek(days, dayType) ?? ALLOWED_DAYS_OF_WEEK[dayType];
  const nextDays = currentDays.includes(day)
    ? currentDays.filter(item => item !== day)
    : [...currentDays, day];
  return nextDays.length === 0 ? days : normalizeDaysOfWeek(nextDays, dayType);
}

/** "Wed only", "Not Wed", "Mon–Wed", "Mon, Fri"; `undefined` for every day of `dayType`. */
export function formatDaysOfWeek(days: DaysOfWeek, dayType: DayType): string | undefined {
  const allowedDays = ALLOWED_DAYS_OF_WEEK[dayType];
  const missingDays = allowedDays.filter(day => !days?.includes(day));
  if (!days || missingDays.length === 0) {
    return undefined;
  }
  const runningDays = allowedDays.filter(day => days.includes(day));
  const [firstDay] = runningDays;
  if (firstDay === undefined) {
    // An imported trip can list only days that its day type never falls on.
    return 'Never runs';
  }
  if (runningDays.length === 1) {
    return `${getShortDayName(firstDay)} only`;
  }
  const lastDay = Math.max(...runningDays);
  if (runningDays.length >= MIN_SPAN_DAY_COUNT && lastDay - firstDay + 1 === runningDays.length) {
    return `${getShortDayName(firstDay)}–${getShortDayName(lastDay)}`;
  }
  return missingDays.length === 1
    ? `Not ${missingDays.map(getShortDayName).join()}`
    : runningDays.map(getShortDayName).join(', ');
}
