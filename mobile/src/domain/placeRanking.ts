import { measureDistance } from './geometry';
import type { Coordinate, Place } from './model';
import { moveItem } from './stopEdits';
import { normalizeText } from './text';

/** Beyond this distance, the server's order says more about relevance than the distance does. */
const NEARBY_RADIUS_METERS = 200_000;
const MAX_EXACT_MATCH_INDEX = 1;

export interface RankedPlace extends Place {
  /** The distance to the nearest origin. Set only for a nearby place. */
  distanceMeters?: number;
}

function addDistance(place: Place, origins: readonly Coordinate[]): RankedPlace {
  const distanceMeters = origins.reduce(
    (minimum, origin) => Math.min(minimum, measureDistance(origin, place)),
    Infinity,
  );
  return distanceMeters <= NEARBY_RADIUS_METERS ? { ...place, distanceMeters } : place;
}

/**
 * Puts the places near `origins` first, nearest first, and keeps the server's order for the rest.
 * The server's first result is its most prominent: if its name equals `query`, it stays in the
 * first two.
 */
export function rankPlaces(
  places: readonly Place[],
  query: string,
  origins: readonly Coordinate[],
): RankedPlace[] {
  const measuredPlaces = places.map(place => addDistance(place, origins));
  const getSortKey = (place: RankedPlace): number => place.distanceMeters ?? Number.MAX_VALUE;
  const rankedPlaces = [...measuredPlaces].sort((a, b) => getSortKey(a) - getSortKey(b));

  const [prominentPlace] = measuredPlaces;
  if (!prominentPlace || normalizeText(prominentPlace.name) !== normalizeText(query)) {
    return rankedPlaces;
  }
  const index = rankedPlaces.indexOf(prominentPlace);
  return moveItem(rankedPlaces, index, Math.min(index, MAX_EXACT_MATCH_INDEX));
}
