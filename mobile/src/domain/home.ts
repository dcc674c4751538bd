import { findBoardingDepartures, findNextRouteDeparture, type Departure } from './departures';
import type { Route, Stop } from './model';
import type { Network } from './network';
import { describeNoService, type NoServiceText } from './serviceStatus';
import { compareByName } from './text';
import { getStartTimeIndex, getStopTimeIndex } from './timeIndex';

const DEPARTURES_PER_FAVORITE_STOP = 3;

export interface StopDepartures {
  stop: Stop;
  departures: Departure[];
}

export interface RouteDeparture {
  route: Route;
  departure: Departure | undefined;
}

/** Exactly one of the lists has items, unless there are no routes. */
export interface HomeSummary {
  nextDeparture: Departure | undefined;
  favoriteStops: StopDepartures[];
  routes: RouteDeparture[];
}

export function getGreeting(now: Date): string {
  const hour = now.getHours();
  if (hour < 4 || hour >= 18) {
    return 'Good evening';
  }
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function listFavoriteStops(network: Network): Stop[] {
  return [...network.favorites.keys()]
    .flatMap(id => network.stops.get(id) ?? [])
    .sort(compareByName);
}

/** Returns the earliest of `candidates` that can be boarded, or else the earliest arrival. */
function selectNextDeparture(candidates: readonly Departure[]): Departure | undefined {
  return [...candidates].sort(
    (a, b) => Number(a.isArrival) - Number(b.isArrival) || a.departsAt - b.departsAt,
  )[0];
}

function listRouteDepartures(network: Network, now: Date): RouteDeparture[] {
  const getRank = ({ route }: RouteDeparture): number => (network.favorites.has(route.id) ? 0 : 1);
  const getInstant = ({ departure }: RouteDeparture): number =>
    departure?.departsAt ?? Number.MAX_SAFE_INTEGER;
  return [...network.routes.values()]
    .map(route => ({ route, departure: findNextRouteDeparture(network, route, now) }))
    .sort(
      (a, b) =>
        getRank(a) - getRank(b) || getInstant(a) - getInstant(b) || compareByName(a.route, b.route),
    );
}

/**
 * Returns the favourite stops with their next departures or, without favourite stops, each
 * route's next departure: favourite routes first, then by time.
 */
export function buildHomeSummary(network: Network, now: Date): HomeSummary {
  const favoriteStops = listFavoriteStops(network).map(stop => ({
    stop,
    departures: findBoardingDepartures(network, stop.id, {
      now,
      limit: DEPARTURES_PER_FAVORITE_STOP,
    }),
  }));
  if (favoriteStops.length > 0) {
    const nextDeparture = selectNextDeparture(favoriteStops.flatMap(item => item.departures));
    return { nextDeparture, favoriteStops, routes: [] };
  }
  const routes = listRouteDepartures(network, now);
  return { nextDeparture: routes.find(item => item.departure)?.departure, favoriteStops, routes };
}

/** Describes a `summary` that has no `nextDeparture`. */
export function describeHomeNoService(
  network: Network,
  { favoriteStops, routes }: HomeSummary,
  now: Date,
): NoServiceText {
  const indexes = [
    ...favoriteStops.map(({ stop }) => getStopTimeIndex(network, stop.id)),
    ...routes.map(({ route }) => getStartTimeIndex(route)),
  ];
  return describeNoService(network, indexes, now);
}
