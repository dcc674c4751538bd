import { formatDaysOfWeek } from '../daysOfWeek';
import type { DayType, Route, Trip } from '../model';
import { getRoutesAtStop, getStopName, type Network } from '../network';
import { compareByName } from '../text';
import { findStopIndexes } from '../timeIndex';
import { findLastStopIndex, isArrivalIndex, listAllTrips } from '../trips';

export interface PosterTime {
  dayType: DayType;
  minutes: number;
  /** How the trip differs from the others: "Wed only", "Ends at Depot". */
  notes: readonly string[];
}

export interface PosterStop {
  name: string;
  /** The median travel time from the poster's stop, if any trip serves both. */
  minuteCount?: number;
}

/** The times of one visit of a route to the poster's stop. */
export interface StopService {
  route: Route;
  stopIndex: number;
  isArrival: boolean;
  /** Sorted by `minutes`. */
  times: readonly PosterTime[];
  /** The line from this stop on or, for arrivals, up to it. */
  lineStops: readonly PosterStop[];
}

function getMedian(values: number[]): number | undefined {
  return values.sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

function findTravelMinutes(trips: Trip[], fromIndex: number, toIndex: number): number | undefined {
  return getMedian(
    trips.flatMap(({ stopMinutes }) => {
      const [from, to] = [stopMinutes[fromIndex], stopMinutes[toIndex]];
      return typeof from === 'number' && typeof to === 'number' ? to - from : [];
    }),
  );
}

function buildService(
  network: Network,
  route: Route,
  stopIndex: number,
  isArrival: boolean,
): StopService {
  const getName = (index: number): string => getStopName(network.stops, route.stopIds[index]);
  const isListed = (trip: Trip): boolean =>
    trip.stopMinutes[stopIndex] !== null && isArrivalIndex(trip, stopIndex) === isArrival;
  const trips = listAllTrips(route).filter(isListed);
  const lastIndex = Math.max(stopIndex, ...trips.map(findLastStopIndex));

  const times = route.schedules.flatMap(({ dayType, trips: scheduleTrips }) =>
    scheduleTrips.filter(isListed).map(trip => {
      const endIndex = findLastStopIndex(trip);
      const notes = [
        formatDaysOfWeek(trip.daysOfWeek, dayType),
        endIndex > stopIndex && endIndex < lastIndex ? `Ends at ${getName(endIndex)}` : undefined,
      ];
      const minutes = trip.stopMinutes[stopIndex] ?? 0;
      return { dayType, minutes, notes: notes.filter(note => note !== undefined) };
    }),
  );
  const firstIndex = isArrival ? 0 : stopIndex;
  return {
    route,
    stopIndex,
    isArrival,
    times: times.sort((first, second) => first.minutes - second.minutes),
    lineStops: route.stopIds.slice(firstIndex, lastIndex + 1).map((_, offset) => ({
      name: getName(firstIndex + offset),
      minuteCount:
        isArrival || offset === 0
          ? undefined
          : findTravelMinutes(trips, stopIndex, stopIndex + offset),
    })),
  };
}

/** Lists the departures of each route from `stopId`, or the arrivals if there are no departures. */
export function listStopServices(network: Network, stopId: string): StopService[] {
  const routes = getRoutesAtStop(network, stopId).sort(compareByName);
  const listServices = (isArrival: boolean): StopService[] =>
    routes
      .flatMap(route =>
        findStopIndexes(route, stopId).map(stopIndex =>
          buildService(network, route, stopIndex, isArrival),
        ),
      )
      .filter(service => service.times.length > 0);
  const departures = listServices(false);
  return departures.length > 0 ? departures : listServices(true);
}
