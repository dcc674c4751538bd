import type { Route } from './model';
import { findDetailErrors, getRouteDetails, type RouteDetails } from './routeDraft';

export function areRouteDetailsValid(details: RouteDetails): boolean {
  return Object.values(findDetailErrors(details)).every(error => error === undefined);
}

/** Returns whether any field of `details` differs from that of `route`. */
export function hasDetailChanges(route: Route, details: RouteDetails): boolean {
  return JSON.stringify(details) !== JSON.stringify(getRouteDetails(route));
}
