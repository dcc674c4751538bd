import { copyRoute, createUniqueRouteName } from './exportFile/importPlan';
import { truncateText } from './fields';
import { createId } from './ids';
import { MAX_LABEL_LENGTH, MAX_ROUTE_NAME_LENGTH } from './limits';
import type { DayType, Route, StopMinutes } from './model';
import { getRouteStops, type Network } from './network';
import { suggestOffsets } from './timeEstimates';
import { listTimes } from './trips';

const RETURN_SUFFIX = ' return';
/** Captures the number, first terminus, separator and remainder of "L1 Harbour – Airport". */
const TERMINUS_PAIR_PATTERN = /^([A-Za-z]{0,2}\d{1,3}[A-Za-z]?:? )?(.+?)( [-–—→] )(.+)$/;

function createUnusedName(network: Network, name: string): string {
  const usedNames = new Set(Array.from(network.routes.values(), route => route.name));
  return createUniqueRouteName(name, usedNames);
}

/** Returns a copy of `route` with new ids and an unused name. It shares the stops. */
export function duplicateRoute(network: Network, route: Route, now: Date): Route {
  const timestamp = now.toISOString();
  return {
    ...copyRoute(route),
    name: createUnusedName(network, route.name),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** "Harbour – Airport" becomes "Airport – Harbour", and "School 2" becomes "School 2 return". */
function createReturnName(name: string): string {
  const [, prefix = '', first, separator = '', second] = TERMINUS_PAIR_PATTERN.exec(name) ?? [];
  if (first && second && first !== second) {
    return prefix + [first, ...second.split(separator)].reverse().join(separator);
  }
  return truncateText(name, MAX_ROUTE_NAME_LENGTH - RETURN_SUFFIX.length) + RETURN_SUFFIX;
}

/**
 * Returns a route over the same stops in reverse order, with the same service dates. It has no
 * schedules, because the outward times do not determine the return times.
 */
export function createReturnRoute(network: Network, route: Route, now: Date): Route {
  const timestamp = now.toISOString();
  const terminus = network.stops.get(route.stopIds[0] ?? '');
  return {
    ...route,
    id: createId(),
    name: createUnusedName(network, createReturnName(route.name)),
    direction: terminus && truncateText(`to ${terminus.name}`, MAX_LABEL_LENGTH),
    stopIds: [...route.stopIds].reverse(),
    schedules: [],
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/**
 * Returns the minutes to each stop of the return route, with the travel times of `route` on
 * `dayType`. It is `undefined` when `route` has no trips.
 */
export function suggestReturnOffsets(
  stops: Network['stops'],
  route: Route,
  dayType: DayType,
): StopMinutes | undefined {
  if (route.schedules.length === 0) {
    return undefined;
  }
  const offsets = suggestOffsets(route, dayType, getRouteStops(stops, route));
  const endMinutes = listTimes(offsets).at(-1) ?? 0;
  return offsets.map(minutes => (minutes === null ? null : endMinutes - minutes)).reverse();
}
