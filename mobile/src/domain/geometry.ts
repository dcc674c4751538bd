import type { Coordinate } from './model';

/** A map area: its centre, and its height and width in degrees. */
export interface Region extends Coordinate {
  latDelta: number;
  lngDelta: number;
}

export const WORLD_REGION: Region = { lat: 25, lng: 10, latDelta: 110, lngDelta: 160 };

const EARTH_RADIUS_METERS = 6_371_000;
const MAX_MERCATOR_LATITUDE = 85;
const MIN_REGION_DELTA = 0.004;
const REGION_MARGIN_FACTOR = 1.35;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Maps any longitude, or difference of longitudes, to the range [-180, 180). */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

function clampLatitude(lat: number): number {
  return Math.min(MAX_MERCATOR_LATITUDE, Math.max(-MAX_MERCATOR_LATITUDE, lat));
}

/** Returns the Web Mercator distance north of the equator, in degrees of longitude. */
export function toMercatorY(lat: number): number {
  return toDegrees(Math.asinh(Math.tan(toRadians(clampLatitude(lat)))));
}

/** The inverse of `toMercatorY`. */
export function toLatitude(mercatorY: number): number {
  return clampLatitude(toDegrees(Math.atan(Math.sinh(toRadians(mercatorY)))));
}

/** Returns the great-circle distance in meters. */
export function measureDistance(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns, for each point of `path`, the distance in meters from its first point. */
export function measureCumulativeDistances(path: readonly Coordinate[]): number[] {
  let total = 0;
  return path.map((point, index) => {
    total += measureDistance(path[index - 1] ?? point, point);
    return total;
  });
}

/**
 * Returns a region that shows all `points` with a margin, or the world for no points.
 * Longitudes are measured from the first point, so the region may cross the 180th meridian.
 */
export function fitRegion(points: readonly Coordinate[]): Region {
  const [origin] = points;
  if (!origin) {
    return WORLD_REGION;
  }
  let south = origin.lat;
  let north = origin.lat;
  let westOffset = 0;
  let eastOffset = 0;
  for (const { lat, lng } of points) {
    const offset = wrapLongitude(lng - origin.lng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    westOffset = Math.min(westOffset, offset);
    eastOffset = Math.max(eastOffset, offset);
  }
  const addMargin = (delta: number, maximum: number): number =>
    Math.min(maximum, Math.max(MIN_REGION_DELTA, delta * REGION_MARGIN_FACTOR));
  const lat = (south + north) / 2;
  return {
    lat,
    lng: wrapLongitude(origin.lng + (westOffset + eastOffset) / 2),
    latDelta: addMargin(north - south, 2 * (90 - Math.abs(lat))),
    lngDelta: addMargin(eastOffset - westOffset, 359),
  };
}
