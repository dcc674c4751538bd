import { toIsoDate } from './dates';
import { findNextRouteDeparture, floorToMinute } from './departures';
import type { IsoDate, Route, Trip } from './model';
import type { Network } from './network';
import { listRunningTrips, resolveServiceDay, toInstant, type ServiceDay } from './serviceDays';
import { describeNoServiceOnDate, type NoServiceOnDate } from './serviceStatus';
import { getStartTimeIndex } from './timeIndex';
import { getStartMinutes } from './trips';

/** The trips of a route that run on one service date. */
export interface TimetableDay {
  day: ServiceDay;
  trips: Trip[];
  /** The first of `trips` that has not started. Absent on a date after today. */
  nextTrip?: Trip;
  /** Set when `trips` is empty. */
  noService?: NoServiceOnDate;
}

/** Returns today's date, or yesterday's while the route's next trip belongs to last night. */
export function getCurrentServiceDate(network: Network, route: Route, now: Date): IsoDate {
  const today = toIsoDate(now);
  const serviceDate = findNextRouteDeparture(network, route, now)?.serviceDate ?? today;
  return serviceDate < today ? serviceDate : today;
}

export function buildTimetableDay(
  network: Network,
  route: Route,
  date: IsoDate,
  now: Date,
): TimetableDay {
  const today = toIsoDate(now);
  const day = resolveServiceDay(date, network.holidays);
  const trips = listRunningTrips(route, day);
  if (trips.length === 0) {
    const noService = describeNoServiceOnDate(network, [getStartTimeIndex(route)], date, today);
    return { day, trips, noService };
  }
  const isUpcoming = (trip: Trip): boolean =>
    toInstant(day, getStartMinutes(trip)) >= floorToMinute(now);
  return { day, trips, nextTrip: date <= today ? trips.find(isUpcoming) : undefined };
}
