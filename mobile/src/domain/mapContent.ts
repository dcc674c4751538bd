import type { Route, Stop } from './model';
import type { Network } from './network';
import { compareByName, filterByName, normalizeText } from './text';

const MAX_ROUTE_RESULT_COUNT = 8;
const MAX_STOP_RESULT_COUNT = 20;

export interface MapContent {
  routes: Route[];
  stops: Stop[];
}

export interface MapSearchResult extends MapContent {
  /** The number of matches that `routes` and `stops` omit. */
  omittedCount: number;
  /** True when a stop's name starts with the query, and no route's does. */
  areStopsCloser: boolean;
}

/**
 * Returns what the map draws, with routes sorted by name. `isFavoritesOnly` keeps the favourite
 * routes, their stops, and the favourite stops.
 */
export function selectMapContent(network: Network, isFavoritesOnly: boolean): MapContent {
  const routes = [...network.routes.values()].sort(compareByName);
  const stops = [...network.stops.values()];
  if (!isFavoritesOnly) {
    return { routes, stops };
  }
  const favoriteRoutes = routes.filter(route => network.favorites.has(route.id));
  const servedStopIds = new Set(favoriteRoutes.flatMap(route => route.stopIds));
  return {
    routes: favoriteRoutes,
    stops: stops.filter(stop => servedStopIds.has(stop.id) || network.favorites.has(stop.id)),
  };
}

/** Searches all routes and stops by name. Shorter names are closer matches, and come first. */
export function searchNetwork(network: Network, query: string): MapSearchResult {
  const findMatches = <Item extends Route | Stop>(items: ReadonlyMap<string, Item>): Item[] =>
    filterByName([...items.values()], query).sort((a, b) => a.name.length - b.name.length);
  const matchingRoutes = findMatches(network.routes);
  const matchingStops = findMatches(network.stops);
  const routes = matchingRoutes.slice(0, MAX_ROUTE_RESULT_COUNT);
  const stops = matchingStops.slice(0, MAX_STOP_RESULT_COUNT);
  const omittedCount = matchingRoutes.length + matchingStops.length - routes.length - stops.length;
  const prefix = normalizeText(query);
  const hasPrefix = ({ name }: Route | Stop): boolean => normalizeText(name).startsWith(prefix);
  const areStopsCloser = stops.some(hasPrefix) && !routes.some(hasPrefix);
  return { routes, stops, omittedCount, areStopsCloser };
}
