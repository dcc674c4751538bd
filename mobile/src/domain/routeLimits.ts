import { formatInteger } from './format';
import {
  MAX_STOP_TIMES_PER_ROUTE,
  MAX_STOPS_PER_ROUTE,
  MAX_TRIPS_PER_SCHEDULE,
  MIN_SCHEDULED_STOP_COUNT,
} from './limits';
import type { Route } from './model';
import { countStopTimes } from './trips';

export const STOP_LIMIT_MESSAGE = `A route can have up to ${MAX_STOPS_PER_ROUTE} stops.`;
export const TRIP_LIMIT_MESSAGE = `A schedule can have up to ${formatInteger(MAX_TRIPS_PER_SCHEDULE)} trips.`;

/** Returns the message for the first size limit that `route` breaks, or `undefined`. */
export function findRouteLimitError(route: Route): string | undefined {
  if (route.stopIds.length > MAX_STOPS_PER_ROUTE) {
    return STOP_LIMIT_MESSAGE;
  }
  if (route.schedules.length > 0 && route.stopIds.length < MIN_SCHEDULED_STOP_COUNT) {
    return `A route needs at least ${MIN_SCHEDULED_STOP_COUNT} stops before it can have a schedule.`;
  }
  if (route.schedules.some(schedule => schedule.trips.length > MAX_TRIPS_PER_SCHEDULE)) {
    return TRIP_LIMIT_MESSAGE;
  }
  if (countStopTimes(route) > MAX_STOP_TIMES_PER_ROUTE) {
    return `A route can have up to ${formatInteger(MAX_STOP_TIMES_PER_ROUTE)} stop times.`;
  }
  return undefined;
}
