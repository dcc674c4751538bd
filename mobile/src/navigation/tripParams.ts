import type { Departure } from '../domain/departures';
import type { StackParamList } from './types';

/** Returns the parameters that open Route Detail on the trip of `departure`. */
export function getTripParams({
  route,
  trip,
  serviceDate,
  stopIndex,
}: Departure): StackParamList['RouteDetail'] {
  return { routeId: route.id, tripId: trip.id, serviceDate, stopIndex };
}
