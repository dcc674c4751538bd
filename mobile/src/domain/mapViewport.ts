import { toMercatorY, type Region } from './geometry';

/** The width of the world in points at zoom level 0. */
export const WORLD_WIDTH_POINTS = 256;

/**
 * How far the visible map extends past its region, in points: behind the search controls, behind a
 * tablet's tab bar, and by half a marker at the sides.
 */
const MARGINS = { top: 180, bottom: 90, side: 24 };

/** A rectangle in Web Mercator degrees. `west` and `east` may be outside [-180, 180]. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapViewport {
  bounds: Bounds;
  /** The fractional Web Mercator zoom level. */
  zoom: number;
  /** The area of `bounds` in square points. */
  area: number;
}

/** Returns the viewport of a map that is `widthPoints` wide and reports `region`. */
export function createViewport(region: Region, widthPoints: number): MapViewport {
  const degreesPerPoint = region.lngDelta / widthPoints;
  const halfWidth = region.lngDelta / 2 + MARGINS.side * degreesPerPoint;
  const south = toMercatorY(region.lat - region.latDelta / 2) - MARGINS.bottom * degreesPerPoint;
  const north = toMercatorY(region.lat + region.latDelta / 2) + MARGINS.top * degreesPerPoint;
  return {
    bounds: { west: region.lng - halfWidth, south, east: region.lng + halfWidth, north },
    zoom: Math.log2(360 / (degreesPerPoint * WORLD_WIDTH_POINTS)),
    area: (2 * halfWidth * (north - south)) / degreesPerPoint ** 2,
  };
}
