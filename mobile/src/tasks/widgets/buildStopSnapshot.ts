import { endOfDay } from 'date-fns/endOfDay';
import { shiftDate, toIsoDate, toLocalDate } from '../../domain/dates';
import {
  findBoardingDepartures,
  MILLISECONDS_PER_MINUTE,
  type Departure,
} from '../../domain/departures';
import { formatDirection } from '../../domain/format';
import type { IsoDate, Stop } from '../../domain/model';
import type { Network } from '../../domain/network';
import { describeNoService } from '../../domain/serviceStatus';
import { getStopTimeIndex } from '../../domain/timeIndex';
import {
  WIDGET_SNAPSHOT_VERSION,
  type WidgetRoute,
  type WidgetStopSnapshot,
} from '../../domain/widgetSnapshot';
import { buildWidgetRoute } from './buildWidgetRoute';

/** How many whole days after today a snapshot covers. */
const SNAPSHOT_DAY_COUNT = 8;
const MAX_SNAPSHOT_ROW_COUNT = 2000;

export interface SnapshotOptions {
  now: Date;
  use24h: boolean;
}

/** Returns `periodEnd`, or the end of the last minute whose rows all fit within the row limit. */
function findValidUntil(departures: readonly Departure[], periodEnd: number): number {
  const excessInstant = departures[MAX_SNAPSHOT_ROW_COUNT]?.departsAt ?? Infinity;
  if (excessInstant > periodEnd) {
    return periodEnd;
  }
  const lastFitting = departures.filter(({ departsAt }) => departsAt < excessInstant).pop();
  return (lastFitting ? lastFitting.departsAt + MILLISECONDS_PER_MINUTE : excessInstant) - 1;
}

/** Names the first service date after `date`, or says that there is none. */
function describeServiceAfter(network: Network, stopId: string, date: IsoDate): string {
  const index = getStopTimeIndex(network, stopId);
  const { title, nextService } = describeNoService(network, [index], toLocalDate(date));
  return nextService ?? title;
}

/** Lists each combination of route and direction once. */
function buildRows(
  stops: Network['stops'],
  departures: readonly Departure[],
): Pick<WidgetStopSnapshot, 'routes' | 'rows'> {
  const routes: WidgetRoute[] = [];
  const indexByDirection = new Map<string, number>();
  // A trip recurs on each service date, and a loop's direction is slow to find.
  const indexByVisit = new Map<string, number>();

  function addRoute(departure: Departure): number {
    const { route, trip, stopIndex } = departure;
    const key = `${route.id}/${formatDirection(stops, route, trip, stopIndex)}`;
    const routeIndex =
      indexByDirection.get(key) ?? routes.push(buildWidgetRoute(stops, departure)) - 1;
    indexByDirection.set(key, routeIndex);
    return routeIndex;
  }

  const rows = departures.map(departure => {
    const visitKey = `${departure.trip.id}/${departure.stopIndex}`;
    const routeIndex = indexByVisit.get(visitKey) ?? addRoute(departure);
    indexByVisit.set(visitKey, routeIndex);
    return { departsAt: departure.departsAt, routeIndex, isArrival: departure.isArrival };
  });
  return { routes, rows };
}

export function buildStopSnapshot(
  network: Network,
  stop: Stop,
  { now, use24h }: SnapshotOptions,
): WidgetStopSnapshot {
  const lastDate = shiftDate(toIsoDate(now), SNAPSHOT_DAY_COUNT);
  const periodEnd = endOfDay(toLocalDate(lastDate)).getTime();
  const departures = findBoardingDepartures(network, stop.id, {
    now,
    limit: MAX_SNAPSHOT_ROW_COUNT + 1,
    dayCount: SNAPSHOT_DAY_COUNT,
  });
  const validUntil = findValidUntil(departures, periodEnd);
  const coveredDepartures = departures.filter(({ departsAt }) => departsAt <= validUntil);
  // A trip of `lastDate` that calls after midnight is not among the rows, so that date is next.
  const hasOvernightTrip = validUntil === periodEnd && coveredDepartures.length < departures.length;
  const lastCompleteDate = hasOvernightTrip ? shiftDate(lastDate, -1) : lastDate;

  return {
    version: WIDGET_SNAPSHOT_VERSION,
    stopId: stop.id,
    stopName: stop.name,
    use24h,
    validUntil,
    emptyMessage: describeServiceAfter(network, stop.id, lastCompleteDate),
    ...buildRows(network.stops, coveredDepartures),
  };
}
