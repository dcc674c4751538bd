import { createId } from './ids';
import { MAX_SERVICE_MINUTES, MINUTES_PER_DAY } from './limits';
import { DAY_TYPES, type DayType, type GeneratorRule, type Route, type Trip } from './model';
import { findDecreasingIndex, getSchedule, getStartMinutes, listTimes, sortTrips } from './trips';

/**
 * Returns `route` with `trips` as its schedule for `dayType`; no trips removes the schedule.
 * Without `generatorRule`, the schedule keeps the rule that it has.
 */
export function setTrips(
  route: Route,
  dayType: DayType,
  trips: readonly Trip[],
  generatorRule?: GeneratorRule,
): Route {
  const previous = getSchedule(route, dayType);
  const schedule = {
    id: previous?.id ?? createId(),
    dayType,
    trips: sortTrips(trips),
    generatorRule: generatorRule ?? previous?.generatorRule,
  };
  const schedules = DAY_TYPES.flatMap(type =>
    type === dayType ? schedule : (getSchedule(route, type) ?? []),
  );
  return { ...route, schedules: schedules.filter(item => item.trips.length > 0) };
}

/** Returns a key that is equal for trips with the same times on the same days. */
export function getTripKey(trip: Trip): string {
  return `${trip.stopMinutes.join()} ${trip.daysOfWeek?.join() ?? ''}`;
}

/** Adds the `newTrips` that `trips` does not already have. */
export function appendTrips(trips: readonly Trip[], newTrips: readonly Trip[]): Trip[] {
  const existingKeys = new Set(trips.map(getTripKey));
  return sortTrips([...trips, ...newTrips.filter(trip => !existingKeys.has(getTripKey(trip)))]);
}

/** Returns `newTrips`. One that starts when an old trip did takes its id, which reminders hold. */
export function replaceTrips(trips: readonly Trip[], newTrips: readonly Trip[]): Trip[] {
  const idsByStart = new Map<number, string[]>();
  for (const trip of trips) {
    const start = getStartMinutes(trip);
    idsByStart.set(start, [...(idsByStart.get(start) ?? []), trip.id]);
  }
  return sortTrips(newTrips).map(trip => ({
    ...trip,
    id: idsByStart.get(getStartMinutes(trip))?.shift() ?? trip.id,
  }));
}

/**
 * Reads `minutes` as the next day when it is earlier than `previousMinutes` and that reading fits
 * the service day: 00:05 after 23:59 is 1445. A step back of under 12 hours stays an earlier time.
 */
export function continuePastMidnight(minutes: number, previousMinutes: number | undefined): number {
  const nextDayMinutes = minutes + MINUTES_PER_DAY;
  const hasCrossedMidnight =
    previousMinutes !== undefined &&
    previousMinutes - minutes > MINUTES_PER_DAY / 2 &&
    nextDayMinutes <= MAX_SERVICE_MINUTES;
  return hasCrossedMidnight ? nextDayMinutes : minutes;
}

/** Sets or clears one time. The result may be invalid: check it with `findTripError`. */
export function setTripTime(trip: Trip, stopIndex: number, minutes: number | null): Trip {
  const startMinutes = getStartMinutes(trip);
  // The first time has no predecessor, but a trip that started after midnight stays there.
  const previousMinutes =
    listTimes(trip.stopMinutes.slice(0, stopIndex)).at(-1) ??
    (startMinutes >= MINUTES_PER_DAY ? startMinutes : undefined);
  const value = minutes === null ? null : continuePastMidnight(minutes, previousMinutes);
  return {
    ...trip,
    stopMinutes: trip.stopMinutes.map((time, index) => (index === stopIndex ? value : time)),
  };
}

export interface TripError {
  stopIndex: number;
  message: string;
}

export function findTripError({ stopMinutes }: Trip): TripError | undefined {
  if (listTimes(stopMinutes).length === 0) {
    return { stopIndex: 0, message: 'A trip needs at least one time.' };
  }
  const outOfRangeIndex = stopMinutes.findIndex(
    minutes => minutes !== null && (minutes < 0 || minutes > MAX_SERVICE_MINUTES),
  );
  if (outOfRangeIndex !== -1) {
    const message = 'A time must be between 00:00 and 03:59 the next day.';
    return { stopIndex: outOfRangeIndex, message };
  }
  const stopIndex = findDecreasingIndex(stopMinutes);
  return stopIndex === -1
    ? undefined
    : { stopIndex, message: 'This time is earlier than the stop before it.' };
}
