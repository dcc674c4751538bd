import type { Holiday, Route, Stop } from '../model';
import { getRoutesAtStop, type Network } from '../network';
import { findOrphanedStops } from '../networkEdits';
import type { Reminder } from '../reminders/reminder';
import type { Steps } from '../steps';
import { compareByName } from '../text';
import { listAllTrips } from '../trips';
import {
  findClashingStops,
  findNewFavoriteIds,
  findNewHolidays,
  hasClash,
  isSameStop,
} from './importPlan';
import type { ImportContent } from './read';
import { compareReminders } from './reminderChanges';
import { compareRoutes, compareStops, type RouteChange, type Versions } from './routeChanges';

export interface RoutePreview {
  /** The file's version. */
  route: Route;
  isNew: boolean;
  /** What Replace would change. A new route can change the stops that it shares. */
  changes: RouteChange[];
  /** Whether Replace would overwrite an edit that is later than the file's version. */
  isOlder: boolean;
}

export interface ImportPreview {
  /** Routes with changes first, then new routes, then identical ones; each group by name. */
  routes: RoutePreview[];
  tripCount: number;
  hasClash: boolean;
  /** Whether Replace would overwrite any route or stop with different content. */
  hasChanges: boolean;
  /** The routes that the file lacks, but that use a stop that Replace would change. */
  affectedRoutes: Route[];
  /** The favourite stops that no route would use after Replace. */
  lostFavoriteStops: Stop[];
  /** The file's routes and stops that become favourites. Keep both adds none. */
  newFavoriteIds: string[];
  newHolidays: Holiday[];
  /** The network's stops and the file's, for naming the stops in `changes`. */
  stops: ReadonlyMap<string, Stop>;
}

function isIncomingOlder({ local, incoming }: Versions<{ updatedAt: string }>): boolean {
  return Date.parse(incoming.updatedAt) < Date.parse(local.updatedAt);
}

function findChangedStops(
  network: Network,
  content: ImportContent,
  route: Route,
): Versions<Stop>[] {
  return [...new Set(route.stopIds)].flatMap(stopId => {
    const local = network.stops.get(stopId);
    const incoming = content.stops.get(stopId);
    return local && incoming && !isSameStop(local, incoming) ? { local, incoming } : [];
  });
}

function previewRoute(
  network: Network,
  content: ImportContent,
  incoming: Route,
  reminders: readonly Reminder[],
): RoutePreview {
  const local = network.routes.get(incoming.id);
  const routeChanges = local ? compareRoutes({ local, incoming }) : [];
  const changedStops = findChangedStops(network, content, incoming);
  const reminderChanges =
    routeChanges.length > 0 ? compareReminders(network, incoming, reminders) : [];
  const changedRecords =
    local && routeChanges.length > 0 ? [{ local, incoming }, ...changedStops] : changedStops;
  return {
    route: incoming,
    isNew: !local,
    changes: [...routeChanges, ...compareStops(changedStops), ...reminderChanges],
    isOlder: changedRecords.some(isIncomingOlder),
  };
}

function getSortRank({ changes, isNew }: RoutePreview): number {
  if (changes.length > 0) {
    return 0;
  }
  return isNew ? 1 : 2;
}

/** Computes what importing `content` would do to `network` and `reminders`, one route per step. */
export function* buildImportPreview(
  network: Network,
  content: ImportContent,
  reminders: readonly Reminder[] = [],
): Steps<ImportPreview> {
  const routes: RoutePreview[] = [];
  for (const route of content.routes) {
    yield routes.length / content.routes.length;
    routes.push(previewRoute(network, content, route, reminders));
  }
  yield 1;
  routes.sort((a, b) => getSortRank(a) - getSortRank(b) || compareByName(a.route, b.route));

  yield 1;
  const stopIdsByRouteId = new Map(content.routes.map(route => [route.id, route.stopIds]));
  const routesAtChangedStops = new Set(
    findClashingStops(network, content).flatMap(stop => getRoutesAtStop(network, stop.id)),
  );
  return {
    routes,
    tripCount: content.routes.reduce((sum, route) => sum + listAllTrips(route).length, 0),
    hasClash: hasClash(network, content),
    hasChanges: routes.some(preview => preview.changes.length > 0),
    affectedRoutes: [...routesAtChangedStops]
      .filter(route => !stopIdsByRouteId.has(route.id))
      .sort(compareByName),
    lostFavoriteStops: findOrphanedStops(network, stopIdsByRouteId).filter(stop =>
      network.favorites.has(stop.id),
    ),
    newFavoriteIds: findNewFavoriteIds(network, content),
    newHolidays: findNewHolidays(network, content),
    stops: new Map([...network.stops, ...content.stops]),
  };
}
