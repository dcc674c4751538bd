import fc from 'fast-check';
import { buildNetwork, buildRoute, buildStop } from '../../test/builders';
import { createViewport, type Bounds } from './mapViewport';
import type { Coordinate } from './model';
import { findShapesInBounds, getRouteShape, type RouteShape } from './routeShapes';

const UNIT_BOUNDS = { west: 0, south: 0, east: 1, north: 1 };

function buildShape(coordinates: Coordinate[]): RouteShape {
  const stops = coordinates.map(buildStop);
  return getRouteShape(buildNetwork({ stops }).stops, buildRoute({ stops }));
}

function isInBounds(points: [lng: number, lat: number][], bounds: Bounds): boolean {
  const shape = buildShape(points.map(([lng, lat]) => ({ lat, lng })));
  return findShapesInBounds([shape], bounds).length === 1;
}

describe('findShapesInBounds', () => {
  test('includes a segment that crosses the bounds between two stops outside them', () => {
    expect(
      isInBounds(
        [
          [-1, 0.5],
          [2, 0.5],
        ],
        UNIT_BOUNDS,
      ),
    ).toBe(true);
  });

  test('excludes a diagonal whose bounding box alone overlaps the bounds', () => {
    expect(
      isInBounds(
        [
          [-2, 0.5],
          [0.5, 3],
        ],
        UNIT_BOUNDS,
      ),
    ).toBe(false);
  });

  test('includes a route with one stop', () => {
    expect(isInBounds([[0.5, 0.5]], UNIT_BOUNDS)).toBe(true);
  });

  test('excludes a route without stops', () => {
    expect(isInBounds([], UNIT_BOUNDS)).toBe(false);
  });

  test.each([
    { west: 179.2, isExpected: true },
    { west: -179.8, isExpected: true },
    { west: 0, isExpected: false },
  ])('takes the short way across the 180th meridian (west $west)', ({ west, isExpected }) => {
    const bounds = { ...UNIT_BOUNDS, west, east: west + 0.5 };

    expect(
      isInBounds(
        [
          [179, 0.5],
          [-179, 0.5],
        ],
        bounds,
      ),
    ).toBe(isExpected);
  });

  test('includes a route in any viewport centered on one of its stops', () => {
    const coordinate = fc.record({
      lat: fc.double({ min: -80, max: 80, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    const path = fc.array(coordinate, { minLength: 1, maxLength: 8 });
    const delta = fc.double({ min: 0.001, max: 10, noNaN: true });

    fc.assert(
      fc.property(path, fc.nat(), delta, (coordinates, index, lngDelta) => {
        const center = coordinates[index % coordinates.length];
        const { bounds } = createViewport({ ...center, latDelta: lngDelta, lngDelta }, 390);

        expect(findShapesInBounds([buildShape(coordinates)], bounds)).toHaveLength(1);
      }),
      { seed: 1 },
    );
  });
});
