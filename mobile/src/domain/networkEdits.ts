import { toStoredText } from './fields';
import { createId } from './ids';
import type { Route, Stop } from './model';
import type { Network, NetworkChange } from './network';
import { suggestRouteColor } from './routeColors';

export function createRoute(network: Network, now: Date): Route {
  return {
    id: createId(),
    name: '',
    color: suggestRouteColor(Array.from(network.routes.values(), route => route.color)),
    stopIds: [],
    schedules: [],
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

export function planFavorite(network: Network, id: string, isFavorite: boolean): NetworkChange[] {
  return network.favorites.has(id) === isFavorite
    ? []
    : [{ kind: 'favorite', id, value: isFavorite ? {} : null }];
}

/**
 * Returns the stops that no route would use after the routes in `stopIdsByRouteId` took those stop
 * lists. A deleted route has an empty list.
 */
export function findOrphanedStops(
  network: Network,
  stopIdsByRouteId: ReadonlyMap<string, readonly string[]>,
): Stop[] {
  const keptStopIds = new Set([...stopIdsByRouteId.values()].flat());
  const previousStopIds = new Set(
    [...stopIdsByRouteId.keys()].flatMap(id => network.routes.get(id)?.stopIds ?? []),
  );
  return [...previousStopIds]
    .filter(
      stopId =>
        !keptStopIds.has(stopId) &&
        network.routeIdsByStopId.get(stopId)?.every(routeId => stopIdsByRouteId.has(routeId)),
    )
    .flatMap(stopId => network.stops.get(stopId) ?? []);
}

function planDeletion(network: Network, kind: 'route' | 'stop', id: string): NetworkChange[] {
  return [{ kind, id, value: null }, ...planFavorite(network, id, false)];
}

export function planStopSave(stop: Stop): NetworkChange {
  return { kind: 'stop', id: stop.id, value: { ...stop, name: toStoredText(stop.name) } };
}

/** Saves `routes` and those of `stops` that they use, and deletes the stops left unused. */
export function planRouteSave(
  network: Network,
  routes: readonly Route[],
  stops: readonly Stop[],
): NetworkChange[] {
  const stopIdsByRouteId = new Map(routes.map(route => [route.id, route.stopIds]));
  const usedStopIds = new Set(routes.flatMap(route => route.stopIds));
  return [
    ...stops.filter(stop => usedStopIds.has(stop.id)).map(planStopSave),
    ...routes.map((route): NetworkChange => ({ kind: 'route', id: route.id, value: route })),
    ...findOrphanedStops(network, stopIdsByRouteId).flatMap(stop =>
      planDeletion(network, 'stop', stop.id),
    ),
  ];
}

/** Deletes a route, each stop that no other route uses, and the favourites of both. */
export function planRouteDeletion(network: Network, routeId: string): NetworkChange[] {
  return [
    ...planDeletion(network, 'route', routeId),
    ...findOrphanedStops(network, new Map([[routeId, []]])).flatMap(stop =>
      planDeletion(network, 'stop', stop.id),
    ),
  ];
}
