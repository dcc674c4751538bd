import { formatCount } from '../../domain/format';
import type { Route } from '../../domain/model';
import { listAllTrips } from '../../domain/trips';

/** "12 stops · 8 trips" */
export function formatRouteSize(route: Route): string {
  const tripCount = listAllTrips(route).length;
  return `${formatCount(route.stopIds.length, 'stop')} · ${formatCount(tripCount, 'trip')}`;
}
