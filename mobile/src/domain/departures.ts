import { MAX_SERVICE_MINUTES } from './limits';
import type { IsoDate, Route } from './model';
import type { Network } from './network';
import {
  isTripRunning,
  listSearchDays,
  SEARCH_DAY_COUNT,
  toInstant,
  type ServiceDay,
} from './serviceDays';
import {
  getStartTimeIndex,
  getStopTimeIndex,
  type ScheduledTime,
  type TimeIndex,
} from './timeIndex';

export const MILLISECONDS_PER_MINUTE = 60_000;

/** A scheduled time on a service date. */
export interface Departure extends ScheduledTime {
  serviceDate: IsoDate;
  /** Epoch milliseconds. */
  departsAt: number;
}

export interface DepartureQuery {
  now: Date;
  limit: number;
  /** How many days after today to search; 7 by default. */
  dayCount?: number;
  /** Keeps only the times for which it returns true. */
  filter?: (time: ScheduledTime) => boolean;
}

export function floorToMinute(instant: Date): number {
  return Math.floor(instant.getTime() / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE;
}

/** Returns the index of the first of the sorted `times` that is at or after `minutes`. */
function findLowerBound(times: readonly ScheduledTime[], minutes: number): number {
  let low = 0;
  let high = times.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((times[middle]?.minutes ?? Infinity) < minutes) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns a superset of the first `limit` departures of `day` at or after the instant `from`. */
function findDayDepartures(
  times: readonly ScheduledTime[],
  day: ServiceDay,
  from: number,
  { limit, filter }: DepartureQuery,
): Departure[] {
  const midnight = toInstant(day, 0);
  // Across a clock change, `minutes` is neither elapsed time nor in the order of the instants.
  const hasClockChange =
    toInstant(day, MAX_SERVICE_MINUTES) - midnight !==
    MAX_SERVICE_MINUTES * MILLISECONDS_PER_MINUTE;
  const startIndex = hasClockChange
    ? 0
    : findLowerBound(times, (from - midnight) / MILLISECONDS_PER_MINUTE);
  const maxCount = hasClockChange ? Infinity : limit;

  const departures: Departure[] = [];
  for (let index = startIndex; index < times.length && departures.length < maxCount; index += 1) {
    const time = times[index] as ScheduledTime;
    const { route, trip, stopIndex, minutes, isArrival } = time;
    const departsAt = hasClockChange
      ? toInstant(day, minutes)
      : midnight + minutes * MILLISECONDS_PER_MINUTE;
    if (departsAt >= from && isTripRunning(route, trip, day) && (filter?.(time) ?? true)) {
      const serviceDate = day.date;
      departures.push({ route, trip, stopIndex, minutes, isArrival, serviceDate, departsAt });
    }
  }
  return departures;
}

function searchDepartures(network: Network, index: TimeIndex, query: DepartureQuery): Departure[] {
  const { now, limit, dayCount = SEARCH_DAY_COUNT } = query;
  const from = floorToMinute(now);
  let departures: Departure[] = [];
  for (const day of listSearchDays(now, network.holidays, dayCount)) {
    const times = index[day.dayType];
    // Service days overlap, so a full result is final only once a day starts after its last row.
    const lastDeparture = departures[limit - 1];
    if (lastDeparture && lastDeparture.departsAt <= toInstant(day, 0)) {
      break;
    }
    const dayDepartures = times.length > 0 ? findDayDepartures(times, day, from, query) : [];
    if (dayDepartures.length > 0) {
      departures = departures.concat(dayDepartures).sort((a, b) => a.departsAt - b.departsAt);
    }
  }
  return departures.slice(0, limit);
}

/** Returns the upcoming times at a stop, arrivals included, from the current minute on. */
export function findNextDepartures(
  network: Network,
  stopId: string,
  query: DepartureQuery,
): Departure[] {
  return searchDepartures(network, getStopTimeIndex(network, stopId), query);
}

/** Like `findNextDepartures`, but skips arrivals unless the stop has nothing else. */
export function findBoardingDepartures(
  network: Network,
  stopId: string,
  query: Omit<DepartureQuery, 'filter'>,
): Departure[] {
  const departures = findNextDepartures(network, stopId, {
    ...query,
    filter: time => !time.isArrival,
  });
  return departures.length > 0 ? departures : findNextDepartures(network, stopId, query);
}

/** Returns the next start of a trip of `route`. */
export function findNextRouteDeparture(
  network: Network,
  route: Route,
  now: Date,
): Departure | undefined {
  return searchDepartures(network, getStartTimeIndex(route), { now, limit: 1 })[0];
}

export function getDepartureStopId({ route, stopIndex }: ScheduledTime): string {
  return route.stopIds[stopIndex] ?? '';
}

/** Returns a string that identifies `departure` among all others. */
export function getDepartureKey({ route, trip, stopIndex, serviceDate }: Departure): string {
  return `${route.id}/${trip.id}/${stopIndex}/${serviceDate}`;
}
