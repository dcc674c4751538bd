import { formatDaysOfWeek } from '../../domain/daysOfWeek';
import { formatCount, joinDetails } from '../../domain/format';
import type { IsoDate, Route } from '../../domain/model';
import { describeServiceRanges } from '../../domain/serviceRanges';
import { listAllTrips } from '../../domain/trips';

/** "12 stops · 8 trips · to Science Park". It does not repeat the row's `shownDirection`. */
export function formatRouteSummary(route: Route, shownDirection: string | undefined): string {
  const tripCount = listAllTrips(route).length;
  return joinDetails(
    formatCount(route.stopIds.length, 'stop'),
    formatCount(tripCount, 'trip'),
    route.direction !== shownDirection && route.direction,
  );
}

/** "Runs 6 Sep – 22 Oct · 1 trip: Wed only". It is empty when nothing limits the route's dates. */
export function describeCalendar(route: Route, today: IsoDate): string {
  const dayLabels = route.schedules.flatMap(({ dayType, trips }) =>
    trips.flatMap(trip => formatDaysOfWeek(trip.daysOfWeek, dayType) ?? []),
  );
  const daysText = new Set(dayLabels).size === 1 ? dayLabels[0] : 'certain days only';
  return joinDetails(
    describeServiceRanges(route, today),
    dayLabels.length > 0 && `${formatCount(dayLabels.length, 'trip')}: ${daysText}`,
  );
}
