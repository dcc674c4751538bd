import { measureDistance } from './geometry';
import type { Route, Stop, Trip } from './model';
import type { Network } from './network';

/**
 * Considers the stops that `trip`, or else `route`, serves from `startIndex` on. If the first is
 * also the last, returns the other stop that is farthest from it; otherwise `undefined`.
 */
export function findLoopViaStop(
  stops: Network['stops'],
  route: Route,
  trip?: Trip,
  startIndex = 0,
): Stop | undefined {
  const stopIds = route.stopIds.filter(
    (_, index) => index >= startIndex && trip?.stopMinutes[index] !== null,
  );
  const terminus = stops.get(stopIds[0] ?? '');
  if (!terminus || terminus.id !== stopIds.at(-1)) {
    return undefined;
  }
  const candidates = stopIds
    .filter(id => id !== terminus.id)
    .flatMap(id => stops.get(id) ?? [])
    .map(stop => ({ stop, distance: measureDistance(terminus, stop) }));
  return candidates.sort((a, b) => b.distance - a.distance)[0]?.stop;
}
