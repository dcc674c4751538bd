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
  /** Every index of `stopId` in `Route.stopIds`. Set together with `stopIndex`. */
  visitIndexes?: readonly number[];
  /** The visit's last known time. It identifies the visit after its stop gains or loses one. */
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
  const visitIndexes = findStopIndexes(route, stopId);
  return visitIndexes.length > 1 ? { ...reference, stopIndex, visitIndexes } : reference;
}

export function isVisitReference(value: unknown): value is VisitReference {
  const { routeId, stopId, tripId, stopIndex, visitIndexes, minutes } = (value ??
    {}) as Partial<VisitReference>;
  return (
    [routeId, stopId, tripId].every(id => typeof id === 'string') &&
    [stopIndex ?? 0, minutes].every(Number.isInteger) &&
    Array.isArray(visitIndexes ?? [])
  );
}

export function isSameVisit(first: VisitReference, second: VisitReference): boolean {
  return (
    first.tripId === second.tripId &&
    first.routeId === second.routeId &&
    first.stopId === second.stopId &&
    first.stopIndex === second.stopIndex
  );
}

/** Whether both references hold the same values, so that storing `second` would change nothing. */
export function isSameReference(first: VisitReference, second: VisitReference): boolean {
  return (
    isSameVisit(first, second) &&
    first.minutes === second.minutes &&
    first.visitIndexes?.join() === second.visitIndexes?.join()
  );
}

/** Returns the current index of the referenced visit in `route.stopIds`, if it still exists. */
function resolveStopIndex(route: Route, trip: Trip, reference: VisitReference): number | undefined {
  const { stopId, stopIndex, minutes } = reference;
  const visitIndexes = findStopIndexes(route, stopId);
  // Indexes and times can both change, but a stop's second visit of two remains the second.
  if (stopIndex !== undefined && reference.visitIndexes?.length === visitIndexes.length) {
    return visitIndexes[reference.visitIndexes.indexOf(stopIndex)];
  }
  const sameTimeIndex = visitIndexes.find(index => trip.stopMinutes[index] === minutes);
  return stopIndex === undefined
    ? (sameTimeIndex ?? visitIndexes.find(index => trip.stopMinutes[index] !== null))
    : sameTimeIndex;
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
