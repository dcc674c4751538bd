import { toLatitude, toMercatorY, wrapLongitude, type Region } from '../../../src/domain/geometry';
import type { Coordinate } from '../../../src/domain/model';

export interface Point {
  x: number;
  y: number;
}

/** The area inside the map's padding, in pixels from the map's top left corner. */
export interface Viewport {
  center: Point;
  width: number;
  height: number;
}

/** A Web Mercator camera. `center` appears at the centre of the viewport. */
export interface Camera {
  center: Coordinate;
  pixelsPerDegree: number;
}

const MIN_PIXELS_PER_DEGREE = 0.7;
const MAX_PIXELS_PER_DEGREE = 750_000;

function clampScale(pixelsPerDegree: number): number {
  return Math.min(MAX_PIXELS_PER_DEGREE, Math.max(MIN_PIXELS_PER_DEGREE, pixelsPerDegree));
}

/** Returns the pixel position of the copy of `coordinate` that is nearest to the camera. */
export function projectCoordinate(
  coordinate: Coordinate,
  { center, pixelsPerDegree }: Camera,
  viewport: Viewport,
): Point {
  return {
    x: viewport.center.x + wrapLongitude(coordinate.lng - center.lng) * pixelsPerDegree,
    y:
      viewport.center.y + (toMercatorY(center.lat) - toMercatorY(coordinate.lat)) * pixelsPerDegree,
  };
}

/** Projects `path` so that each segment takes the shorter way around the world. */
export function projectPath(
  path: readonly Coordinate[],
  camera: Camera,
  viewport: Viewport,
): Point[] {
  const worldWidth = 360 * camera.pixelsPerDegree;
  const points: Point[] = [];
  for (const coordinate of path) {
    const { x, y } = projectCoordinate(coordinate, camera, viewport);
    const previousX = points.at(-1)?.x ?? x;
    points.push({ x: x + Math.round((previousX - x) / worldWidth) * worldWidth, y });
  }
  return points;
}

export function unprojectPoint(
  point: Point,
  { center, pixelsPerDegree }: Camera,
  viewport: Viewport,
): Coordinate {
  return {
    lat: toLatitude(toMercatorY(center.lat) + (viewport.center.y - point.y) / pixelsPerDegree),
    lng: wrapLongitude(center.lng + (point.x - viewport.center.x) / pixelsPerDegree),
  };
}

export function fitCamera(region: Region, viewport: Viewport): Camera {
  const north = toMercatorY(region.lat + region.latDelta / 2);
  const south = toMercatorY(region.lat - region.latDelta / 2);
  return {
    center: { lat: toLatitude((north + south) / 2), lng: wrapLongitude(region.lng) },
    pixelsPerDegree: clampScale(
      Math.min(viewport.width / region.lngDelta, viewport.height / (north - south)),
    ),
  };
}

export function getVisibleRegion({ center, pixelsPerDegree }: Camera, viewport: Viewport): Region {
  const halfHeight = viewport.height / 2 / pixelsPerDegree;
  const north = toLatitude(toMercatorY(center.lat) + halfHeight);
  const south = toLatitude(toMercatorY(center.lat) - halfHeight);
  return {
    lat: (north + south) / 2,
    lng: center.lng,
    latDelta: north - south,
    lngDelta: Math.min(360, viewport.width / pixelsPerDegree),
  };
}

/** One step of a gesture: the coordinate under `from` moves to `to`, and the map scales. */
export interface CameraMove {
  from: Point;
  to: Point;
  scaleFactor: number;
}

export function moveCamera(camera: Camera, move: CameraMove, viewport: Viewport): Camera {
  const anchor = unprojectPoint(move.from, camera, viewport);
  const pixelsPerDegree = clampScale(camera.pixelsPerDegree * move.scaleFactor);
  const center = unprojectPoint(
    viewport.center,
    { center: anchor, pixelsPerDegree },
    { ...viewport, center: move.to },
  );
  return { center, pixelsPerDegree };
}

/** Returns the pixel position of latitude 0, longitude 0, without wrapping. */
export function projectWorldOrigin({ center, pixelsPerDegree }: Camera, viewport: Viewport): Point {
  return {
    x: viewport.center.x - center.lng * pixelsPerDegree,
    y: viewport.center.y + toMercatorY(center.lat) * pixelsPerDegree,
  };
}
