import type { Holiday, IsoDate, Route, Stop } from './model';

/** All live records. Immutable: an edit replaces only the collections that it changes. */
export interface Network {
  routes: ReadonlyMap<string, Route>;
  stops: ReadonlyMap<string, Stop>;
  holidays: ReadonlyMap<IsoDate, Holiday>;
  /** Keyed by route id or stop id. */
  favorites: ReadonlyMap<string, Favorite>;
  /** Derived from `routes`. */
  routeIdsByStopId: ReadonlyMap<string, readonly string[]>;
}

/** A favourite has no fields: the record's existence is its value. */
export type Favorite = Record<string, never>;

export interface ValueByKind {
  route: Route;
  stop: Stop;
  holiday: Holiday;
  favorite: Favorite;
}

export type RecordKind = keyof ValueByKind;

/** Sets one record to `value`, or deletes it when `value` is `null`. */
export type NetworkChange = {
  [Kind in RecordKind]: { kind: Kind; id: string; value: ValueByKind[Kind] | null };
}[RecordKind];

export const EMPTY_NETWORK: Network = {
  routes: new Map(),
  stops: new Map(),
  holidays: new Map(),
  favorites: new Map(),
  routeIdsByStopId: new Map(),
};

export const UNKNOWN_STOP_NAME = 'Unknown stop';

const COLLECTION_BY_KIND = {
  route: 'routes',
  stop: 'stops',
  holiday: 'holidays',
  favorite: 'favorites',
} as const;

function updateCollection<Value>(
  collection: ReadonlyMap<string, Value>,
  changes: readonly { id: string; value: Value | null }[],
): ReadonlyMap<string, Value> {
  if (changes.length === 0) {
    return collection;
  }
  const updated = new Map(collection);
  for (const { id, value } of changes) {
    if (value) {
      updated.set(id, value);
    } else {
      updated.delete(id);
    }
  }
  return updated;
}

function updateStopIndex(
  network: Network,
  routes: Network['routes'],
  changedRouteIds: ReadonlySet<string>,
): Network['routeIdsByStopId'] {
  const updates = new Map<string, readonly string[]>();
  const getRouteIds = (stopId: string): readonly string[] =>
    updates.get(stopId) ?? network.routeIdsByStopId.get(stopId) ?? [];

  for (const routeId of changedRouteIds) {
    const previousStopIds = new Set(network.routes.get(routeId)?.stopIds);
    const stopIds = new Set(routes.get(routeId)?.stopIds);
    for (const stopId of previousStopIds) {
      if (!stopIds.has(stopId)) {
        updates.set(
          stopId,
          getRouteIds(stopId).filter(id => id !== routeId),
        );
      }
    }
    for (const stopId of stopIds) {
      if (!previousStopIds.has(stopId)) {
        updates.set(stopId, [...getRouteIds(stopId), routeId]);
      }
    }
  }
  return updateCollection(
    network.routeIdsByStopId,
    Array.from(updates, ([id, routeIds]) => ({ id, value: routeIds.length > 0 ? routeIds : null })),
  );
}

export function applyChanges(network: Network, changes: readonly NetworkChange[]): Network {
  const routeChanges = changes.filter(change => change.kind === 'route');
  const stopChanges = changes.filter(change => change.kind === 'stop');
  const holidayChanges = changes.filter(change => change.kind === 'holiday');
  const favoriteChanges = changes.filter(change => change.kind === 'favorite');
  const routes = updateCollection(network.routes, routeChanges);
  return {
    routes,
    stops: updateCollection(network.stops, stopChanges),
    holidays: updateCollection(network.holidays, holidayChanges),
    favorites: updateCollection(network.favorites, favoriteChanges),
    routeIdsByStopId: updateStopIndex(network, routes, new Set(routeChanges.map(({ id }) => id))),
  };
}

/** Returns the changes that undo `changes`, given the `network` from before them. */
export function invertChanges(
  network: Network,
  changes: readonly NetworkChange[],
): NetworkChange[] {
  return changes.map(({ kind, id }) => {
    const value = network[COLLECTION_BY_KIND[kind]].get(id) ?? null;
    return { kind, id, value } as NetworkChange;
  });
}

export function getRoutesAtStop(network: Network, stopId: string): Route[] {
  return (network.routeIdsByStopId.get(stopId) ?? []).flatMap(id => network.routes.get(id) ?? []);
}

/** Returns the route's stops in order, without those whose record is missing. */
export function getRouteStops(stops: Network['stops'], route: Route): Stop[] {
  return route.stopIds.flatMap(id => stops.get(id) ?? []);
}

export function getStopName(stops: Network['stops'], stopId: string | undefined): string {
  return stops.get(stopId ?? '')?.name ?? UNKNOWN_STOP_NAME;
}
