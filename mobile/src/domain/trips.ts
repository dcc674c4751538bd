import { MAX_SERVICE_MINUTES } from './limits';
import type { DayType, Route, Schedule, StopMinutes, Trip } from './model';

/** States `MAX_SERVICE_MINUTES` in words that suit both the 12-hour and the 24-hour format. */
export const LATEST_TIME_MESSAGE = 'A trip must end before 4 am the next day.';

export function clampMinutes(minutes: number): number {
  return Math.min(Math.max(minutes, 0), MAX_SERVICE_MINUTES);
}

/** Returns the values that are set, in stop order. */
export function listTimes(stopMinutes: StopMinutes): number[] {
  return stopMinutes.filter(minutes => minutes !== null);
}

export function findFirstStopIndex(trip: Trip): number {
  return trip.stopMinutes.findIndex(minutes => minutes !== null);
}

export function findLastStopIndex(trip: Trip): number {
  let stopIndex = trip.stopMinutes.length - 1;
  while (trip.stopMinutes[stopIndex] === null) {
    stopIndex -= 1;
  }
  return stopIndex;
}

/** Whether the time at `stopIndex` is the last of a trip that has two or more. */
export function isArrivalIndex(trip: Trip, stopIndex: number): boolean {
  return stopIndex === findLastStopIndex(trip) && stopIndex !== findFirstStopIndex(trip);
}

export function getStartMinutes(trip: Trip): number {
  return trip.stopMinutes[findFirstStopIndex(trip)] ?? 0;
}

export function getDurationMinutes(trip: Trip): number {
  return (trip.stopMinutes[findLastStopIndex(trip)] ?? 0) - getStartMinutes(trip);
}

/** Returns a key that is equal for trips with the same times on the same days. */
export function getTripKey({ stopMinutes, daysOfWeek }: Omit<Trip, 'id'>): string {
  return `${stopMinutes.join()} ${daysOfWeek?.join() ?? ''}`;
}

export function sortTrips(trips: readonly Trip[]): Trip[] {
  return [...trips].sort((first, second) => getStartMinutes(first) - getStartMinutes(second));
}

/** Returns the index of the first value that is less than an earlier one, or -1. */
export function findDecreasingIndex(stopMinutes: StopMinutes): number {
  let previous = -Infinity;
  return stopMinutes.findIndex(minutes => {
    const isDecreasing = minutes !== null && minutes < previous;
    previous = minutes ?? previous;
    return isDecreasing;
  });
}

export function getSchedule(route: Route, dayType: DayType): Schedule | undefined {
  return route.schedules.find(schedule => schedule.dayType === dayType);
}

export function getTrips(route: Route, dayType: DayType): readonly Trip[] {
  return getSchedule(route, dayType)?.trips ?? [];
}

export function listAllTrips(route: Route): Trip[] {
  return route.schedules.flatMap(schedule => schedule.trips);
}

export function countStopTimes(route: Route): number {
  return listAllTrips(route).reduce((sum, trip) => sum + listTimes(trip.stopMinutes).length, 0);
}
