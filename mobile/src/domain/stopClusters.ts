import Supercluster from 'supercluster';
import { fitRegion, toLatitude, type Region } from './geometry';
import { WORLD_WIDTH_POINTS, type MapViewport } from './mapViewport';
import type { Coordinate, Stop } from './model';

/** The map mounts at most 150 markers. Two are for the selected stop and the user's position. */
export const MAX_STOP_MARKER_COUNT = 148;

/** In points. Most markers of a large network are clusters, which are wider than pins. */
const SMALL_NETWORK_RADIUS = 32;
const LARGE_NETWORK_RADIUS = 52;
const MAX_SMALL_NETWORK_STOP_COUNT = 100;
/** Changes level before each whole zoom, so the radius on screen is 0.8–1.7 times the above. */
const LEVEL_OFFSET = 0.25;
/** The mean area per marker, in square points, below which markers hide the lines. */
const MIN_AREA_PER_MARKER = 80 * 80;
/** Stops that are still clustered at this level are at most about 30 m apart, and stay clustered. */
const MAX_CLUSTER_ZOOM = 18;
const STREET_ZOOM = 15;

export type ClusterIndex = Supercluster<{ stop: Stop }, Record<never, never>>;

export interface StopCluster {
  clusterId: number;
  coordinate: Coordinate;
  stopCount: number;
}

export interface StopMarkers {
  stops: Stop[];
  clusters: StopCluster[];
  /** Counts the single stops and the stops in clusters. */
  stopCount: number;
}

export type ClusterAction = { kind: 'zoom'; region: Region } | { kind: 'list'; stops: Stop[] };

export function buildClusterIndex(stops: readonly Stop[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius:
      stops.length > MAX_SMALL_NETWORK_STOP_COUNT ? LARGE_NETWORK_RADIUS : SMALL_NETWORK_RADIUS,
    extent: WORLD_WIDTH_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM,
    // Smaller leaves than the default of 64 make the build faster without a JIT.
    nodeSize: 8,
  });
  return index.load(
    stops.map(stop => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [stop.lng, stop.lat] },
      properties: { stop },
    })),
  );
}

/** Returns a `buildClusterIndex` that reuses its last index while the stops are identical. */
export function createClusterIndexCache(): (stops: readonly Stop[]) => ClusterIndex {
  let indexedStops: readonly Stop[] = [];
  let clusterIndex = buildClusterIndex(indexedStops);
  return stops => {
    if (
      stops.length !== indexedStops.length ||
      stops.some((stop, index) => stop !== indexedStops[index])
    ) {
      indexedStops = stops;
      clusterIndex = buildClusterIndex(stops);
    }
    return clusterIndex;
  };
}

/**
 * Returns the markers in `viewport`. While there are too many, it uses the next lower level, which
 * doubles the radius. Level 0 has room for fewer markers than the maximum.
 */
export function findStopMarkers(index: ClusterIndex, viewport: MapViewport): StopMarkers {
  const { west, south, east, north } = viewport.bounds;
  const maxCount = Math.min(MAX_STOP_MARKER_COUNT, viewport.area / MIN_AREA_PER_MARKER);
  const findFeatures = (level: number): ReturnType<ClusterIndex['getClusters']> =>
    index.getClusters([west, toLatitude(south), east, toLatitude(north)], level);

  let level = Math.min(MAX_CLUSTER_ZOOM, Math.floor(viewport.zoom + LEVEL_OFFSET));
  let features = findFeatures(level);
  while (features.length > maxCount && level > 0) {
    level -= 1;
    features = findFeatures(level);
  }

  const markers: StopMarkers = { stops: [], clusters: [], stopCount: 0 };
  for (const { properties, geometry } of features) {
    if ('stop' in properties) {
      markers.stops.push(properties.stop);
      markers.stopCount += 1;
    } else {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const { cluster_id: clusterId, point_count: stopCount } = properties;
      markers.clusters.push({ clusterId, coordinate: { lat, lng }, stopCount });
      markers.stopCount += stopCount;
    }
  }
  return markers;
}

/**
 * Returns the result of a tap on a cluster: a region at most half the size of `region`, or, at
 * street level, the cluster's stops if no zoom level separates them.
 */
export function getClusterAction(
  index: ClusterIndex,
  clusterId: number,
  region: Region,
  zoom: number,
): ClusterAction {
  const stops = index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties.stop);
  const isInseparable = index.getClusterExpansionZoom(clusterId) > MAX_CLUSTER_ZOOM;
  if (zoom >= MAX_CLUSTER_ZOOM || (isInseparable && zoom >= STREET_ZOOM)) {
    return { kind: 'list', stops };
  }
  const fittedRegion = fitRegion(stops);
  return {
    kind: 'zoom',
    region: {
      ...fittedRegion,
      latDelta: Math.min(fittedRegion.latDelta, region.latDelta / 2),
      lngDelta: Math.min(fittedRegion.lngDelta, region.lngDelta / 2),
    },
  };
}
