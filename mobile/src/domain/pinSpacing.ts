import { measureDistance, type Region } from './geometry';
import type { Stop } from './model';

/** How many pins fit side by side across a phone's map. */
const PINS_PER_REGION_WIDTH = 18;

/** Returns the stops whose pins do not overlap in `region`. The route's ends take precedence. */
export function selectSpacedStops(routeStops: readonly Stop[], region: Region): Stop[] {
  const minGapMeters = measureDistance(region, {
    lat: region.lat,
    lng: region.lng + region.lngDelta / PINS_PER_REGION_WIDTH,
  });
  const spacedStops: Stop[] = [];
  for (const stop of [...routeStops.slice(-1), ...routeStops.slice(0, -1)]) {
    if (spacedStops.every(other => measureDistance(other, stop) > minGapMeters)) {
      spacedStops.push(stop);
    }
  }
  return spacedStops;
}
