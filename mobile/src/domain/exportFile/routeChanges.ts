import { measureDistance } from '../geometry';
import { DAY_TYPES } from '../model';
import type { DateRange, DayType, GeneratorRule, Route, Stop, Trip } from '../model';
import { hasSameServiceDates } from '../serviceRanges';
import { getSchedule, getTripKey, getTrips } from '../trips';

/** One difference that replacing a route with the file's version would make. */
export type RouteChange =
  | { kind: 'name'; previousName: string }
  | { kind: 'color' | 'direction' | 'description' | 'stopOrder' | 'generatorRule' }
  | { kind: 'stopsAdded' | 'stopsRemoved' | 'stopNotes'; stopIds: string[] }
  | { kind: 'stopsRenamed'; renames: { previousName: string; name: string }[] }
  | { kind: 'stopsMoved'; moves: { name: string; meters: number }[] }
  | { kind: 'tripsChanged' | 'tripsAdded' | 'tripsRemoved'; dayType: DayType; tripCount: number }
  | { kind: 'serviceRanges'; serviceRanges?: readonly DateRange[] }
  | { kind: 'reminderMoved'; previousMinutes: number; minutes: number }
  | { kind: 'reminderRemoved' | 'reminderUnmatched'; minutes: number };

/** The device's version of a record, and the file's. */
export interface Versions<Value> {
  local: Value;
  incoming: Value;
}

const TEXT_FIELDS = ['color', 'direction', 'description'] as const;

/** Identifies each visit by its stop and by how often the route has visited that stop before. */
function listVisitKeys({ stopIds }: Route): string[] {
  const visitCounts = new Map<string, number>();
  return stopIds.map(stopId => {
    const visitCount = visitCounts.get(stopId) ?? 0;
    visitCounts.set(stopId, visitCount + 1);
    return `${stopId}/${visitCount}`;
  });
}

/** Returns the indexes of the visits that both versions make, in the order of `local`. */
function matchVisits({ local, incoming }: Versions<Route>): Versions<number[]> {
  const incomingIndexByKey = new Map(listVisitKeys(incoming).map((key, index) => [key, index]));
  const indexes: Versions<number[]> = { local: [], incoming: [] };
  listVisitKeys(local).forEach((key, localIndex) => {
    const incomingIndex = incomingIndexByKey.get(key);
    if (incomingIndex !== undefined) {
      indexes.local.push(localIndex);
      indexes.incoming.push(incomingIndex);
    }
  });
  return indexes;
}

function listUnmatchedStopIds(route: Route, matchedIndexes: readonly number[]): string[] {
  const matched = new Set(matchedIndexes);
  return route.stopIds.filter((_, index) => !matched.has(index));
}

function compareVisits(routes: Versions<Route>, visits: Versions<number[]>): RouteChange[] {
  const stopChanges = [
    { kind: 'stopsAdded', stopIds: listUnmatchedStopIds(routes.incoming, visits.incoming) },
    { kind: 'stopsRemoved', stopIds: listUnmatchedStopIds(routes.local, visits.local) },
  ] satisfies RouteChange[];
  const isReordered = visits.incoming.some(
    (stopIndex, index) => stopIndex < (visits.incoming[index - 1] ?? 0),
  );
  return [
    ...stopChanges.filter(change => change.stopIds.length > 0),
    ...(isReordered ? [{ kind: 'stopOrder' } as const] : []),
  ];
}

function getTripKeyAtVisits(trip: Trip, stopIndexes: readonly number[]): string {
  const stopMinutes = stopIndexes.map(index => trip.stopMinutes[index] ?? null);
  return getTripKey({ stopMinutes, daysOfWeek: trip.daysOfWeek });
}

/** Pairs the trips that have equal days and equal times at `visits`, and returns the others. */
function findUnmatchedTrips(
  trips: Versions<readonly Trip[]>,
  visits: Versions<number[]>,
): Versions<Trip[]> {
  const localTripsByKey = new Map<string, Trip[]>();
  for (const trip of trips.local) {
    const key = getTripKeyAtVisits(trip, visits.local);
    localTripsByKey.set(key, [...(localTripsByKey.get(key) ?? []), trip]);
  }
  const incoming: Trip[] = [];
  for (const trip of trips.incoming) {
    const localTrip = localTripsByKey.get(getTripKeyAtVisits(trip, visits.incoming))?.shift();
    if (!localTrip) {
      incoming.push(trip);
    }
  }
  return { local: [...localTripsByKey.values()].flat(), incoming };
}

function compareTrips(
  routes: Versions<Route>,
  visits: Versions<number[]>,
  dayType: DayType,
): RouteChange[] {
  const { local, incoming } = findUnmatchedTrips(
    { local: getTrips(routes.local, dayType), incoming: getTrips(routes.incoming, dayType) },
    visits,
  );
  const localIds = new Set(local.map(trip => trip.id));
  const changedCount = incoming.filter(trip => localIds.has(trip.id)).length;
  const changes = [
    { kind: 'tripsChanged', dayType, tripCount: changedCount },
    { kind: 'tripsAdded', dayType, tripCount: incoming.length - changedCount },
    { kind: 'tripsRemoved', dayType, tripCount: local.length - changedCount },
  ] satisfies RouteChange[];
  return changes.filter(change => change.tripCount > 0);
}

function getRuleKey(rule: GeneratorRule | undefined): string {
  return rule ? [rule.first, rule.last, rule.intervalMin, ...rule.offsets].join() : '';
}

function getRulesKey(route: Route): string {
  return DAY_TYPES.map(dayType => getRuleKey(getSchedule(route, dayType)?.generatorRule)).join('/');
}

/**
 * Lists the differences between two versions of a route record. Timestamps and the ids of
 * schedules and trips are not differences. Trips are compared at the stops that both versions visit.
 */
export function compareRoutes(routes: Versions<Route>): RouteChange[] {
  const { local, incoming } = routes;
  const visits = matchVisits(routes);
  const changes: RouteChange[] = [];
  if (local.name !== incoming.name) {
    changes.push({ kind: 'name', previousName: local.name });
  }
  changes.push(
    ...TEXT_FIELDS.filter(field => local[field] !== incoming[field]).map(kind => ({ kind })),
    ...compareVisits(routes, visits),
    ...DAY_TYPES.flatMap(dayType => compareTrips(routes, visits, dayType)),
  );
  if (!hasSameServiceDates(local, incoming)) {
    changes.push({ kind: 'serviceRanges', serviceRanges: incoming.serviceRanges });
  }
  // A generator rule does not affect departures, so it is listed only as the sole difference.
  if (changes.length === 0 && getRulesKey(local) !== getRulesKey(incoming)) {
    changes.push({ kind: 'generatorRule' });
  }
  return changes;
}

/** Lists the differences between the two versions of each of `stops`. */
export function compareStops(stops: readonly Versions<Stop>[]): RouteChange[] {
  const renames = stops
    .filter(({ local, incoming }) => local.name !== incoming.name)
    .map(({ local, incoming }) => ({ previousName: local.name, name: incoming.name }));
  const moves = stops
    .filter(({ local, incoming }) => local.lat !== incoming.lat || local.lng !== incoming.lng)
    .map(({ local, incoming }) => ({
      name: incoming.name,
      meters: measureDistance(local, incoming),
    }));
  const stopIds = stops
    .filter(({ local, incoming }) => local.note !== incoming.note)
    .map(({ incoming }) => incoming.id);

  const changes: RouteChange[] = [];
  if (renames.length > 0) {
    changes.push({ kind: 'stopsRenamed', renames });
  }
  if (moves.length > 0) {
    changes.push({ kind: 'stopsMoved', moves });
  }
  if (stopIds.length > 0) {
    changes.push({ kind: 'stopNotes', stopIds });
  }
  return changes;
}
