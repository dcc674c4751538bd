import { wrapLongitude, type Region } from '../../domain/geometry';
import type { Coordinate } from '../../domain/model';
import type { MapPadding } from '../../services/mapView';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Keeps the scale finite at the poles. */
const MIN_LONGITUDE_FACTOR = 0.01;

/** Returns an equirectangular projection that centres `region` in `size`, inside `padding`. */
export function createProjection(
  region: Region,
  size: Size,
  padding: MapPadding,
): (coordinate: Coordinate) => Point {
  const width = Math.max(1, size.width - padding.left - padding.right);
  const height = Math.max(1, size.height - padding.top - padding.bottom);
  const longitudeFactor = Math.max(MIN_LONGITUDE_FACTOR, Math.cos((region.lat * Math.PI) / 180));
  const scale = Math.min(width / (region.lngDelta * longitudeFactor), height / region.latDelta);
  return ({ lat, lng }) => ({
    x: padding.left + width / 2 + wrapLongitude(lng - region.lng) * longitudeFactor * scale,
    y: padding.top + height / 2 - (lat - region.lat) * scale,
  });
}
