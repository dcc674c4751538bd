import { formatCount } from '../../domain/format';
import type { Route } from '../../domain/model';
import { listAllTrips } from '../../domain/trips';

/** "12 stops · 8 trips · to Science Park" */
export function formatRouteSummary(route: Route): string {
  const tripCount = listAllTrips(route).length;
  return [
    formatCount(route.stopIds.length, 'stop'),
    formatCount(tripCount, 'trip'),
    route.direction,
  ]
    .filter(Boolean)
    .join(' · ');
}
