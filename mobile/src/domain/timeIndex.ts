import type { DayType, Route, Trip } from './model';
import { getRoutesAtStop, type Network } from './network';
import { findFirstStopIndex, isArrivalIndex } from './trips';

/** One trip's time at one visit of a stop, on no particular date. */
export interface ScheduledTime {
  route: Route;
  trip: Trip;
  stopIndex: number;
  minutes: number;
  /** Whether this is the last time of a trip that has two or more. */
  isArrival: boolean;
}

/** Scheduled times, sorted by `minutes`. */
export type TimeIndex = Readonly<Record<DayType, readonly ScheduledTime[]>>;

function buildTimeIndex(
  routes: readonly Route[],
  selectStopIndexes: (route: Route, trip: Trip) => readonly number[],
): TimeIndex {
  const index: Record<DayType, ScheduledTime[]> = { weekday: [], weekend: [], holiday: [] };
  for (const route of routes) {
    for (const { dayType, trips } of route.schedules) {
      for (const trip of trips) {
        for (const stopIndex of selectStopIndexes(route, trip)) {
          const minutes = trip.stopMinutes[stopIndex];
          if (typeof minutes === 'number') {
            const isArrival = isArrivalIndex(trip, stopIndex);
            index[dayType].push({ route, trip, stopIndex, minutes, isArrival });
          }
        }
      }
    }
  }
  for (const times of Object.values(index)) {
    times.sort((first, second) => first.minutes - second.minutes);
  }
  return index;
}

export function findStopIndexes(route: Route, stopId: string): number[] {
  const stopIndexes: number[] = [];
  let stopIndex = route.stopIds.indexOf(stopId);
  while (stopIndex !== -1) {
    stopIndexes.push(stopIndex);
    stopIndex = route.stopIds.indexOf(stopId, stopIndex + 1);
  }
  return stopIndexes;
}

const EMPTY_INDEX: TimeIndex = { weekday: [], weekend: [], holiday: [] };

/** Keyed by a stop's route id array, which `applyChanges` replaces when the set changes. */
const stopIndexCache = new WeakMap<readonly string[], { routes: Route[]; index: TimeIndex }>();

/** Returns all times at a stop. The index is built on demand, and again when a route changes. */
export function getStopTimeIndex(network: Network, stopId: string): TimeIndex {
  const routeIds = network.routeIdsByStopId.get(stopId);
  if (!routeIds) {
    return EMPTY_INDEX;
  }
  const cached = stopIndexCache.get(routeIds);
  if (cached?.routes.every(route => network.routes.get(route.id) === route)) {
    return cached.index;
  }
  // Sorting by id makes the order of simultaneous times independent of the edit history.
  const routes = getRoutesAtStop(network, stopId).sort((a, b) => (a.id < b.id ? -1 : 1));
  const visits = new Map(routes.map(route => [route, findStopIndexes(route, stopId)]));
  const index = buildTimeIndex(routes, route => visits.get(route) ?? []);
  stopIndexCache.set(routeIds, { routes, index });
  return index;
}

const startIndexCache = new WeakMap<Route, TimeIndex>();

/** Returns the first time of each trip of `route`. */
export function getStartTimeIndex(route: Route): TimeIndex {
  const index =
    startIndexCache.get(route) ?? buildTimeIndex([route], (_, trip) => [findFirstStopIndex(trip)]);
  startIndexCache.set(route, index);
  return index;
}
