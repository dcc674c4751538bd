import { truncateText } from '../fields';
import { createId } from '../ids';
import { MAX_ROUTE_NAME_LENGTH } from '../limits';
import type { Holiday, Route, Stop } from '../model';
import type { Network, NetworkChange } from '../network';
import { planFavorite, planRouteSave } from '../networkEdits';
import { listAllTrips } from '../trips';
import type { ImportContent } from './read';
import { compareRoutes } from './routeChanges';

export type ClashResolution = 'keepBoth' | 'replace';

export interface ImportOptions {
  /** Applies only when the file clashes with the network. */
  clashResolution: ClashResolution;
  includesHolidays: boolean;
}

export function isSameStop(first: Stop, second: Stop): boolean {
  return (
    first.name === second.name &&
    first.lat === second.lat &&
    first.lng === second.lng &&
    first.note === second.note
  );
}

/** Returns the file's routes whose id the network has. */
function findClashingRoutes(network: Network, content: ImportContent): Route[] {
  return content.routes.filter(route => network.routes.has(route.id));
}

/** Returns the file's stops that the network has with other content. */
export function findClashingStops(network: Network, content: ImportContent): Stop[] {
  return [...content.stops.values()].filter(stop => {
    const localStop = network.stops.get(stop.id);
    return localStop !== undefined && !isSameStop(localStop, stop);
  });
}

export function hasClash(network: Network, content: ImportContent): boolean {
  return (
    findClashingRoutes(network, content).length > 0 ||
    findClashingStops(network, content).length > 0
  );
}

function isSameRoute(local: Route | undefined, incoming: Route): boolean {
  return local !== undefined && compareRoutes({ local, incoming }).length === 0;
}

/** Returns the network's version of each clashing route that `changes` alter, or alter a stop of. */
export function findReplacedRoutes(
  network: Network,
  content: ImportContent,
  changes: readonly NetworkChange[],
): Route[] {
  const changedIds = new Set(changes.map(change => change.id));
  return content.routes
    .flatMap(({ id }) => network.routes.get(id) ?? [])
    .filter(route => changedIds.has(route.id) || route.stopIds.some(id => changedIds.has(id)));
}

export function findNewHolidays(network: Network, content: ImportContent): Holiday[] {
  return content.holidays.filter(holiday => !network.holidays.has(holiday.date));
}

/** Returns the file's favourites that an import adds, unless it keeps both sides of a clash. */
export function findNewFavoriteIds(network: Network, content: ImportContent): string[] {
  // A backup restores its favourites; an update must not add the sender's to the user's own.
  const isUpdate = findClashingRoutes(network, content).length > 0;
  return isUpdate ? [] : [...content.favoriteIds].filter(id => !network.stops.has(id));
}

/** Returns `name` if it is free, or else "name (2)", "name (3)" and so on, within the limit. */
export function createUniqueRouteName(name: string, usedNames: ReadonlySet<string>): string {
  let candidate = name;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    candidate = truncateText(name, MAX_ROUTE_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

/** Returns `route` with fresh ids for itself, its schedules and its trips. */
export function copyRoute(route: Route): Route {
  return {
    ...route,
    id: createId(),
    schedules: route.schedules.map(schedule => ({
      ...schedule,
      id: createId(),
      trips: schedule.trips.map(trip => ({ ...trip, id: createId() })),
    })),
  };
}

function listScheduleAndTripIds(route: Route): string[] {
  return [...route.schedules, ...listAllTrips(route)].map(({ id }) => id);
}

/**
 * Returns the file's routes, with fresh schedule and trip ids for each one that shares such an id
 * with a route outside the file. An export of both would otherwise have a duplicate id.
 */
function remapSharedIds(network: Network, { routes }: ImportContent): Route[] {
  const incomingIds = new Set(routes.map(route => route.id));
  const otherRoutes = [...network.routes.values()].filter(route => !incomingIds.has(route.id));
  const usedIds = new Set(otherRoutes.flatMap(listScheduleAndTripIds));
  return routes.map(route =>
    listScheduleAndTripIds(route).some(id => usedIds.has(id))
      ? { ...copyRoute(route), id: route.id }
      : route,
  );
}

function planCopies(network: Network, content: ImportContent): NetworkChange[] {
  const usedNames = new Set(Array.from(network.routes.values(), route => route.name));
  const stopCopies = new Map(
    Array.from(content.stops.values(), stop => [stop.id, { ...stop, id: createId() }]),
  );
  const routes = content.routes.map(route => ({
    ...copyRoute(route),
    name: createUniqueRouteName(route.name, usedNames),
    stopIds: route.stopIds.map(stopId => stopCopies.get(stopId)?.id ?? stopId),
  }));
  return planRouteSave(network, routes, [...stopCopies.values()]);
}

function planUpserts(network: Network, content: ImportContent): NetworkChange[] {
  const newStops = [...content.stops.values()].filter(stop => !network.stops.has(stop.id));
  const stops = [...newStops, ...findClashingStops(network, content)];
  const identicalRouteIds = new Set(
    content.routes
      .filter(route => isSameRoute(network.routes.get(route.id), route))
      .map(route => route.id),
  );
  return [
    ...planRouteSave(network, remapSharedIds(network, content), stops).filter(
      ({ id }) => !identicalRouteIds.has(id),
    ),
    ...findNewFavoriteIds(network, content).flatMap(id => planFavorite(network, id, true)),
  ];
}

export function planImport(
  network: Network,
  content: ImportContent,
  { clashResolution, includesHolidays }: ImportOptions,
): NetworkChange[] {
  const keepsBoth = clashResolution === 'keepBoth' && hasClash(network, content);
  const holidays = includesHolidays ? findNewHolidays(network, content) : [];
  return [
    ...(keepsBoth ? planCopies(network, content) : planUpserts(network, content)),
    ...holidays.map((value): NetworkChange => ({ kind: 'holiday', id: value.date, value })),
  ];
}
