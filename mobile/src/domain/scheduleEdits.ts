import { normalizeDaysOfWeek } from './daysOfWeek';
import { createTrip } from './generator';
import { createId } from './ids';
import { MAX_SERVICE_MINUTES, MINUTES_PER_DAY } from './limits';
import {
  DAY_TYPES,
  type DayType,
  type GeneratorRule,
  type Route,
  type StopMinutes,
  type Trip,
} from './model';
import {
  findDecreasingIndex,
  getDurationMinutes,
  getSchedule,
  getStartMinutes,
  getTripKey,
  LATEST_TIME_MESSAGE,
  listTimes,
  sortTrips,
} from './trips';

export const DEFAULT_START_MINUTES = 7 * 60;
const DEFAULT_GAP_MINUTES = 30;

export type MergeMode = 'replace' | 'append';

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

/** Adds the `newTrips` that `trips` does not already have. */
export function appendTrips(trips: readonly Trip[], newTrips: readonly Trip[]): Trip[] {
  const existingKeys = new Set(trips.map(getTripKey));
  return sortTrips([...trips, ...newTrips.filter(trip => !existingKeys.has(getTripKey(trip)))]);
}

/**
 * Returns `newTrips`. One that starts when an old trip did takes its id, which reminders hold.
 * Among trips with the same start, those with the same days match first.
 */
export function replaceTrips(trips: readonly Trip[], newTrips: readonly Trip[]): Trip[] {
  const getStartKey = (trip: Trip): string => String(getStartMinutes(trip));
  const getStartAndDaysKey = (trip: Trip): string => `${getStartKey(trip)} ${trip.daysOfWeek}`;
  const unmatchedTrips = new Set(trips);
  const idByNewTrip = new Map<Trip, string>();

  for (const getKey of [getStartAndDaysKey, getStartKey]) {
    const tripsByKey = new Map<string, Trip[]>();
    for (const trip of unmatchedTrips) {
      tripsByKey.set(getKey(trip), [...(tripsByKey.get(getKey(trip)) ?? []), trip]);
    }
    for (const newTrip of newTrips.filter(trip => !idByNewTrip.has(trip))) {
      const trip = tripsByKey.get(getKey(newTrip))?.shift();
      if (trip) {
        unmatchedTrips.delete(trip);
        idByNewTrip.set(newTrip, trip.id);
      }
    }
  }
  return sortTrips(newTrips).map(trip => ({ ...trip, id: idByNewTrip.get(trip) ?? trip.id }));
}

/** `duplicateCount` is the number of `newTrips` that an append leaves out. */
export function mergeTrips(
  trips: readonly Trip[],
  newTrips: readonly Trip[],
  mergeMode: MergeMode,
): { trips: Trip[]; duplicateCount: number } {
  if (mergeMode === 'replace') {
    return { trips: replaceTrips(trips, newTrips), duplicateCount: 0 };
  }
  const mergedTrips = appendTrips(trips, newTrips);
  return {
    trips: mergedTrips,
    duplicateCount: trips.length + newTrips.length - mergedTrips.length,
  };
}

/**
 * Reads `minutes` as the next day when it is over 12 hours before `previousMinutes`: 00:05 after
 * 23:59 is 1445. The result can exceed `MAX_SERVICE_MINUTES`.
 */
export function unwrapMidnight(minutes: number, previousMinutes: number): number {
  return previousMinutes - minutes > MINUTES_PER_DAY / 2 ? minutes + MINUTES_PER_DAY : minutes;
}

/** Like `unwrapMidnight`, but returns `minutes` if the next-day reading is past the service day. */
export function continuePastMidnight(minutes: number, previousMinutes: number): number {
  const unwrappedMinutes = unwrapMidnight(minutes, previousMinutes);
  return unwrappedMinutes <= MAX_SERVICE_MINUTES ? unwrappedMinutes : minutes;
}

/** Sets or clears one time. The result may be invalid: check it with `findTripError`. */
export function setTripTime(trip: Trip, stopIndex: number, minutes: number | null): Trip {
  // The first time has no predecessor, so it continues from the trip's current start.
  const previousMinutes =
    listTimes(trip.stopMinutes.slice(0, stopIndex)).at(-1) ?? getStartMinutes(trip);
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

/** Returns the message for a time outside the service day, or `undefined`. */
function findRangeError(minutes: number): string | undefined {
  if (minutes < 0) {
    return 'A trip can’t start on the day before.';
  }
  return minutes > MAX_SERVICE_MINUTES ? LATEST_TIME_MESSAGE : undefined;
}

export function findTripError({ stopMinutes }: Trip): TripError | undefined {
  if (listTimes(stopMinutes).length === 0) {
    return { stopIndex: 0, message: 'A trip needs at least one time.' };
  }
  for (const [stopIndex, minutes] of stopMinutes.entries()) {
    const message = minutes === null ? undefined : findRangeError(minutes);
    if (message) {
      return { stopIndex, message };
    }
  }
  const stopIndex = findDecreasingIndex(stopMinutes);
  return stopIndex === -1
    ? undefined
    : { stopIndex, message: 'This time is earlier than the stop before it.' };
}

/** Moves the times from `firstStopIndex` on. Check the result with `findTripError`. */
export function shiftTrip(trip: Trip, minuteCount: number, firstStopIndex = 0): Trip {
  return {
    ...trip,
    stopMinutes: trip.stopMinutes.map((minutes, index) =>
      minutes === null || index < firstStopIndex ? minutes : minutes + minuteCount,
    ),
  };
}

/** Like `setTripTime`, and moves the later times by as much as this one changes. */
export function moveTripTime(trip: Trip, stopIndex: number, minutes: number): Trip {
  const editedTrip = setTripTime(trip, stopIndex, minutes);
  const newMinutes = editedTrip.stopMinutes[stopIndex] ?? minutes;
  const oldMinutes = trip.stopMinutes[stopIndex] ?? newMinutes;
  return shiftTrip(editedTrip, newMinutes - oldMinutes, stopIndex + 1);
}

/** Returns the error of `trip` in words that fit a form for the time at `stopIndex`. */
export function findTimeError(trip: Trip, stopIndex: number): string | undefined {
  const error = findTripError(trip);
  const isAfterNextStop =
    error &&
    error.stopIndex > stopIndex &&
    error.stopIndex === findDecreasingIndex(trip.stopMinutes);
  return isAfterNextStop ? 'This time is later than the stop after it.' : error?.message;
}

/** Returns why `trip` cannot join `trips`, or replace the one with its id. */
export function findTripConflict(trips: readonly Trip[], trip: Trip): string | undefined {
  const key = getTripKey(trip);
  return trips.some(other => other.id !== trip.id && getTripKey(other) === key)
    ? 'The schedule already has this trip.'
    : undefined;
}

/** Adds `trip`, or replaces the one with its id. */
export function upsertTrip(trips: readonly Trip[], trip: Trip): Trip[] {
  return sortTrips([...trips.filter(({ id }) => id !== trip.id), trip]);
}

/**
 * Returns copies of `trips` for `dayType`, with new ids and without duplicates. A trip limited to
 * days that `dayType` lacks runs on all of its days.
 */
export function copyTrips(trips: readonly Trip[], dayType: DayType): Trip[] {
  const copies = trips.map(trip => ({
    ...trip,
    id: createId(),
    daysOfWeek: normalizeDaysOfWeek(trip.daysOfWeek, dayType),
  }));
  return [...new Map(copies.map(trip => [getTripKey(trip), trip])).values()];
}

/**
 * Returns the last start of `trips` plus their last gap. If a trip of `durationMinutes` would then
 * end after the service day, returns the latest unused start that fits.
 */
function suggestStartMinutes(trips: readonly Trip[], durationMinutes: number): number {
  const starts = trips.map(getStartMinutes);
  const [lastStart, previousStart] = starts.slice(-2).reverse();
  const nextStart =
    lastStart === undefined
      ? DEFAULT_START_MINUTES
      : lastStart + (lastStart - (previousStart ?? lastStart) || DEFAULT_GAP_MINUTES);
  let start = Math.min(nextStart, MAX_SERVICE_MINUTES - durationMinutes);
  while (starts.includes(start)) {
    start -= 1;
  }
  return Math.max(start, 0);
}

/** Returns a new trip that continues the pattern of `trips`. `offsets` must pass `findOffsetsError`. */
export function suggestTrip(trips: readonly Trip[], offsets: StopMinutes): Trip {
  return createTrip(suggestStartMinutes(trips, Math.max(...listTimes(offsets))), offsets);
}

/** Returns why `trips` cannot all move by `minuteCount`, which is negative for earlier. */
export function findShiftError(trips: readonly Trip[], minuteCount: number): string | undefined {
  if (!Number.isInteger(minuteCount) || minuteCount === 0) {
    return 'Enter a whole number of minutes.';
  }
  return trips
    .map(trip => {
      const start = getStartMinutes(trip) + minuteCount;
      return findRangeError(start) ?? findRangeError(start + getDurationMinutes(trip));
    })
    .find(message => message !== undefined);
}

/** Returns a copy of `trip`, with a new id, halfway to the next of `trips` or after the last. */
export function duplicateTrip(trips: readonly Trip[], trip: Trip): Trip {
  const start = getStartMinutes(trip);
  const nextStart = trips.map(getStartMinutes).find(minutes => minutes > start);
  const gap =
    nextStart === undefined
      ? suggestStartMinutes(trips, getDurationMinutes(trip)) - start
      : (nextStart - start) / 2;
  return { ...shiftTrip(trip, Math.floor(gap)), id: createId() };
}
