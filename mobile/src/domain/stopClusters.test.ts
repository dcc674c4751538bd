import fc from 'fast-check';
import { buildStop, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { fitRegion, wrapLongitude, type Region } from './geometry';
import { createViewport } from './mapViewport';
import type { Coordinate, Stop } from './model';
import {
  buildClusterIndex,
  createClusterIndexCache,
  findStopMarkers,
  getClusterAction,
  MAX_STOP_MARKER_COUNT,
  type ClusterAction,
  type StopMarkers,
} from './stopClusters';

const PHONE_WIDTH = 390;

function buildRegion({ lat, lng }: Coordinate, delta: number): Region {
  return { lat, lng, latDelta: Math.min(delta, 170), lngDelta: delta };
}

function findMarkers(stops: Stop[], region: Region, width = PHONE_WIDTH): StopMarkers {
  return findStopMarkers(buildClusterIndex(stops), createViewport(region, width));
}

function pressFirstCluster(stops: Stop[], region: Region): ClusterAction {
  const index = buildClusterIndex(stops);
  const viewport = createViewport(region, PHONE_WIDTH);
  const [{ clusterId }] = findStopMarkers(index, viewport).clusters;
  return getClusterAction(index, clusterId, region, viewport.zoom);
}

/** Returns 30 × 30 stops that span `span` degrees around `center`. */
function buildGrid(center: Coordinate, span: number): Stop[] {
  const getOffset = (step: number): number => (step / 29 - 0.5) * span;
  return Array.from({ length: 900 }, (_, index) =>
    buildStop({
      lat: Math.max(-90, Math.min(90, center.lat + getOffset(index % 30))),
      lng: wrapLongitude(center.lng + getOffset(Math.floor(index / 30))),
    }),
  );
}

describe('findStopMarkers', () => {
  const stops = [STOP_A, STOP_B, STOP_C];

  test('returns single stops when they are far apart on screen', () => {
    expect(findMarkers(stops, fitRegion(stops))).toEqual({ stops, clusters: [], stopCount: 3 });
  });

  test('clusters stops that are close on screen', () => {
    expect(findMarkers(stops, buildRegion(STOP_B, 2))).toMatchObject({
      stops: [],
      clusters: [{ stopCount: 3 }],
    });
  });

  test('omits stops outside the viewport', () => {
    expect(findMarkers(stops, buildRegion(STOP_A, 0.004)).stops).toEqual([STOP_A]);
  });

  test('finds stops on both sides of the 180th meridian', () => {
    const fijiStops = [179.98, -179.98].map(lng => buildStop({ lat: -16.8, lng }));

    expect(findMarkers(fijiStops, fitRegion(fijiStops)).stops).toEqual(fijiStops);
  });

  test('returns between one and the maximum number of markers at any zoom and map size', () => {
    const scenario = fc.record({
      lat: fc.integer({ min: -80, max: 80 }),
      lng: fc.constantFrom(-180, -60, 0, 179.99),
      zoomStep: fc.integer({ min: 0, max: 20 }),
      spanFactor: fc.constantFrom(0, 0.5, 1, 2),
      width: fc.constantFrom(320, 966, 2400),
    });

    fc.assert(
      fc.property(scenario, ({ zoomStep, spanFactor, width, ...center }) => {
        const delta = 360 / 2 ** zoomStep;
        const grid = buildGrid(center, delta * spanFactor);

        const markers = findMarkers(grid, buildRegion(center, delta), width);

        const markerCount = markers.stops.length + markers.clusters.length;
        expect(markerCount).toBeGreaterThan(0);
        expect(markerCount).toBeLessThanOrEqual(MAX_STOP_MARKER_COUNT);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('getClusterAction', () => {
  const coincidentStops = [STOP_A, buildStop({ lat: STOP_A.lat, lng: STOP_A.lng })];

  test('zooms to the stops of the cluster', () => {
    expect(pressFirstCluster([STOP_A, STOP_B], buildRegion(STOP_A, 2))).toEqual({
      kind: 'zoom',
      region: fitRegion([STOP_A, STOP_B]),
    });
  });

  test('halves the region when fitting the stops would not zoom in', () => {
    const stops = [STOP_A, buildStop({ lat: STOP_A.lat, lng: 0.0003 })];

    expect(pressFirstCluster(stops, buildRegion(STOP_A, 0.005))).toMatchObject({
      region: { latDelta: 0.0025, lngDelta: 0.0025 },
    });
  });

  test('zooms to coincident stops from a low zoom level', () => {
    expect(pressFirstCluster(coincidentStops, buildRegion(STOP_A, 2)).kind).toBe('zoom');
  });

  test('lists coincident stops at street level', () => {
    expect(pressFirstCluster(coincidentStops, buildRegion(STOP_A, 0.004))).toEqual({
      kind: 'list',
      stops: coincidentStops,
    });
  });
});

describe('createClusterIndexCache', () => {
  test('reuses the index for a new array of the same stops', () => {
    const getIndex = createClusterIndexCache();

    expect(getIndex([STOP_A, STOP_B])).toBe(getIndex([STOP_A, STOP_B]));
  });

  test('rebuilds the index when a stop changes', () => {
    const getIndex = createClusterIndexCache();

    expect(getIndex([STOP_A, STOP_B])).not.toBe(getIndex([STOP_A, { ...STOP_B, lat: 53 }]));
  });
});
