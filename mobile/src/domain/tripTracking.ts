import { getDepartureStopId, type Departure } from './departures';
import type { DayType, IsoDate, Route, Trip } from './model';
import type { Network } from './network';
import { isTripRunning, resolveServiceDay, toInstant } from './serviceDays';
import { findStopIndexes, getStopTimeIndex, type ScheduledTime } from './timeIndex';

/** A saved reference to one trip's visit of a stop. Recreate it after resolving it. */
export interface VisitReference {
  routeId: string;
  stopId: string;
  tripId: string;
  /** The visit's index in `Route.stopIds`. Set only for a stop that the route repeats. */
  stopIndex?: number;
  /** The visit's last known time. It identifies the visit after an edit has shifted the indexes. */
  minutes: number;
}

export interface ResolvedVisit extends ScheduledTime {
  /** The day type of the schedule that holds the trip. */
  dayType: DayType;
}

export function createVisitReference(time: ScheduledTime): VisitReference {
  const { route, trip, stopIndex, minutes } = time;
  const stopId = getDepartureStopId(time);
  const reference = { routeId: route.id, stopId, tripId: trip.id, minutes };
  return findStopIndexes(route, stopId).length > 1 ? { ...reference, stopIndex } : reference;
}

export function isVisitReference(value: unknown): value is VisitReference {
  const { routeId, stopId, tripId, stopIndex, minutes } = (value ?? {}) as Partial<VisitReference>;
  return (
    [routeId, stopId, tripId].every(id => typeof id === 'string') &&
    [stopIndex ?? 0, minutes].every(Number.isInteger)
  );
}

/** Returns the current index of the referenced visit in `route.stopIds`, if it still exists. */
export function resolveStopIndex(
  route: Route,
  trip: Trip,
  { stopId, stopIndex, minutes }: VisitReference,
): number | undefined {
  const visitIndexes = findStopIndexes(route, stopId);
  const hasSameTime = (index: number): boolean => trip.stopMinutes[index] === minutes;
  if (stopIndex === undefined) {
    return (
      visitIndexes.find(hasSameTime) ?? visitIndexes.find(index => trip.stopMinutes[index] !== null)
    );
  }
  const nearestIndexes = visitIndexes.sort(
    (first, second) => Math.abs(first - stopIndex) - Math.abs(second - stopIndex),
  );
  // A stop that no longer repeats has lost the referenced visit, unless its time or index matches.
  const isRepeated = nearestIndexes.length > 1;
  return (
    nearestIndexes.find(hasSameTime) ??
    nearestIndexes.find(index => isRepeated || index === stopIndex)
  );
}

/** Returns `undefined` when the route, the trip, the visit or the trip's time there is gone. */
export function resolveVisit(
  network: Network,
  reference: VisitReference,
): ResolvedVisit | undefined {
  const route = network.routes.get(reference.routeId);
  if (!route) {
    return undefined;
  }
  for (const { dayType, trips } of route.schedules) {
    const trip = trips.find(({ id }) => id === reference.tripId);
    if (trip) {
      const stopIndex = resolveStopIndex(route, trip, reference);
      const time = getStopTimeIndex(network, reference.stopId)[dayType].find(
        other => other.route === route && other.trip === trip && other.stopIndex === stopIndex,
      );
      return time && { ...time, dayType };
    }
  }
  return undefined;
}

/** Like `resolveVisit`, but also returns `undefined` when the trip does not run on `serviceDate`. */
export function resolveDeparture(
  network: Network,
  reference: VisitReference,
  serviceDate: IsoDate,
): Departure | undefined {
  const visit = resolveVisit(network, reference);
  if (!visit) {
    return undefined;
  }
  const { dayType, ...time } = visit;
  const day = resolveServiceDay(serviceDate, network.holidays);
  return dayType === day.dayType && isTripRunning(time.route, time.trip, day)
    ? { ...time, serviceDate, departsAt: toInstant(day, time.minutes) }
    : undefined;
}
