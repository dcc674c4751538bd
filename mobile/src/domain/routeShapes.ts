import { toMercatorY, wrapLongitude } from './geometry';
import type { Bounds } from './mapViewport';
import type { Route, Stop } from './model';
import { getRouteStops, type Network } from './network';

/** A route's line in Web Mercator degrees. Longitudes are continuous across the 180th meridian. */
export interface RouteShape extends Bounds {
  route: Route;
  stops: readonly Stop[];
  points: readonly Point[];
}

interface Point {
  x: number;
  y: number;
}

const shapeCaches = new WeakMap<Network['stops'], WeakMap<Route, RouteShape>>();

function buildRouteShape(route: Route, stops: readonly Stop[]): RouteShape {
  let x = stops[0]?.lng ?? 0;
  const points = stops.map(stop => {
    x += wrapLongitude(stop.lng - x);
    return { x, y: toMercatorY(stop.lat) };
  });
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  return {
    route,
    stops,
    points,
    west: Math.min(...xValues),
    south: Math.min(...yValues),
    east: Math.max(...xValues),
    north: Math.max(...yValues),
  };
}

/** Returns the same object until `route` or `stops` changes. */
export function getRouteShape(stops: Network['stops'], route: Route): RouteShape {
  const cache = shapeCaches.get(stops) ?? new WeakMap<Route, RouteShape>();
  const shape = cache.get(route) ?? buildRouteShape(route, getRouteStops(stops, route));
  shapeCaches.set(stops, cache.set(route, shape));
  return shape;
}

/** The separating axis test along the segment's normal. The two bounding boxes must overlap. */
function isLineThroughBounds(from: Point, to: Point, bounds: Bounds): boolean {
  const { west, south, east, north } = bounds;
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const centerOffset = deltaX * (south + north - 2 * from.y) - deltaY * (west + east - 2 * from.x);
  const extent = Math.abs(deltaX) * (north - south) + Math.abs(deltaY) * (east - west);
  return Math.abs(centerOffset) <= extent;
}

function isPathInBounds(points: readonly Point[], bounds: Bounds): boolean {
  const { west, south, east, north } = bounds;
  return points.some((to, index) => {
    const from = points[index - 1] ?? to;
    const isOutside =
      (to.x < west && from.x < west) ||
      (to.x > east && from.x > east) ||
      (to.y < south && from.y < south) ||
      (to.y > north && from.y > north);
    return !isOutside && isLineThroughBounds(from, to, bounds);
  });
}

/** Returns the shapes that have a stop or a segment inside `bounds`, in their original order. */
export function findShapesInBounds(shapes: readonly RouteShape[], bounds: Bounds): RouteShape[] {
  const { west, south, east, north } = bounds;
  return shapes.filter(shape => {
    if (shape.north < south || shape.south > north) {
      return false;
    }
    // The map repeats every 360 degrees: test each copy of `bounds` that overlaps the shape.
    const firstShift = 360 * Math.ceil((shape.west - east) / 360);
    for (let shift = firstShift; west + shift <= shape.east; shift += 360) {
      if (isPathInBounds(shape.points, { west: west + shift, south, east: east + shift, north })) {
        return true;
      }
    }
    return false;
  });
}
