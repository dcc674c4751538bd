import { MILLISECONDS_PER_MINUTE, type Departure } from './departures';
import { DAY_TYPES, type Stop } from './model';
import type { Network } from './network';
import { resolveServiceDay, toInstant } from './serviceDays';
import { compareByName } from './text';
import { getStopTimeIndex, type ScheduledTime } from './timeIndex';

interface OnwardTime {
  stopId: string;
  minutes: number;
}

/** A stop that a rider reaches without changing buses. */
export interface Destination extends Pick<Stop, 'id' | 'name'> {
  /** The scheduled duration of the fastest trip. */
  minDurationMinutes: number;
  routeNames: string[];
}

export interface Ride {
  /** Epoch milliseconds. */
  arrivesAt: number;
  /** Elapsed time, which differs from the scheduled difference across a clock change. */
  durationMinutes: number;
}

/**
 * Returns the stops that the trip serves after `time`, until it serves the stop of `time` again:
 * for the stops after that, the rider boards at the later visit.
 */
function listOnwardTimes({ route, trip, stopIndex }: ScheduledTime): OnwardTime[] {
  const times: OnwardTime[] = [];
  for (let index = stopIndex + 1; index < route.stopIds.length; index += 1) {
    const stopId = route.stopIds[index] ?? '';
    const minutes = trip.stopMinutes[index] ?? null;
    if (minutes !== null) {
      if (stopId === route.stopIds[stopIndex]) {
        break;
      }
      times.push({ stopId, minutes });
    }
  }
  return times;
}

/** Returns the first time at `destinationId` for a rider who boards at `time`. */
export function findAlightingTime(
  time: ScheduledTime,
  destinationId: string,
): OnwardTime | undefined {
  return time.route.stopIds.includes(destinationId, time.stopIndex + 1)
    ? listOnwardTimes(time).find(({ stopId }) => stopId === destinationId)
    : undefined;
}

/** Returns when `departure` reaches `destinationId`, or `undefined` if it does not. */
export function findRide(
  holidays: Network['holidays'],
  departure: Departure,
  destinationId: string,
): Ride | undefined {
  const alightingTime = findAlightingTime(departure, destinationId);
  if (!alightingTime) {
    return undefined;
  }
  const day = resolveServiceDay(departure.serviceDate, holidays);
  // A departure that a clock change moves forward can pass the scheduled arrival.
  const arrivesAt = Math.max(toInstant(day, alightingTime.minutes), departure.departsAt);
  return {
    arrivesAt,
    durationMinutes: (arrivesAt - departure.departsAt) / MILLISECONDS_PER_MINUTE,
  };
}

/** Returns the names of the routes that lead from `stopId` to `destinationId`, or to any stop. */
export function listBoardingRouteNames(
  network: Network,
  stopId: string,
  destinationId?: string,
): Set<string> {
  const index = getStopTimeIndex(network, stopId);
  const names = new Set<string>();
  for (const time of DAY_TYPES.flatMap(dayType => index[dayType])) {
    if (
      !time.isArrival &&
      !names.has(time.route.name) &&
      (destinationId === undefined || findAlightingTime(time, destinationId))
    ) {
      names.add(time.route.name);
    }
  }
  return names;
}

/** Returns the stops that any trip reaches from `stopId`, the nearest first. */
export function listDestinations(network: Network, stopId: string): Destination[] {
  const index = getStopTimeIndex(network, stopId);
  const destinations = new Map<string, Destination>();
  for (const time of DAY_TYPES.flatMap(dayType => index[dayType])) {
    for (const onwardTime of listOnwardTimes(time)) {
      const stop = network.stops.get(onwardTime.stopId);
      if (stop) {
        const destination = destinations.get(stop.id) ?? {
          id: stop.id,
          name: stop.name,
          minDurationMinutes: Infinity,
          routeNames: [],
        };
        const durationMinutes = onwardTime.minutes - time.minutes;
        destination.minDurationMinutes = Math.min(destination.minDurationMinutes, durationMinutes);
        if (!destination.routeNames.includes(time.route.name)) {
          destination.routeNames.push(time.route.name);
        }
        destinations.set(stop.id, destination);
      }
    }
  }
  return [...destinations.values()].sort(
    (a, b) => a.minDurationMinutes - b.minDurationMinutes || compareByName(a, b),
  );
}
