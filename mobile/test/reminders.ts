import type { Departure } from '../src/domain/departures';
import type { Route } from '../src/domain/model';
import { createReminder, type Reminder } from '../src/domain/reminders/reminder';
import { resolveServiceDay, toInstant } from '../src/domain/serviceDays';
import { findFirstStopIndex, isArrivalIndex, listAllTrips } from '../src/domain/trips';

interface DepartureOptions {
  /** Among the trips of all schedules. */
  tripIndex?: number;
  stopIndex?: number;
  serviceDate?: string;
}

/** By default, the first time of the first trip on Tuesday 2027-01-12. */
export function buildDeparture(route: Route, options: DepartureOptions = {}): Departure {
  const trip = listAllTrips(route)[options.tripIndex ?? 0];
  const { stopIndex = findFirstStopIndex(trip), serviceDate = '2027-01-12' } = options;
  const minutes = trip.stopMinutes[stopIndex];
  const isArrival = isArrivalIndex(trip, stopIndex);
  const departsAt = toInstant(resolveServiceDay(serviceDate, new Map()), minutes);
  return { route, trip, stopIndex, minutes, isArrival, serviceDate, departsAt };
}

/** By default, a repeating reminder with a lead time of 10 minutes. */
export function buildReminder(
  route: Route,
  options: DepartureOptions & { leadMin?: number; repeat?: boolean } = {},
): Reminder {
  const { leadMin = 10, repeat = true } = options;
  return createReminder(buildDeparture(route, options), { leadMin, repeat });
}

/** Returns a version of `route` with the stops and schedules of `source`. */
export function replaceTimetable(route: Route, source: Route): Route {
  return { ...route, stopIds: source.stopIds, schedules: source.schedules };
}
