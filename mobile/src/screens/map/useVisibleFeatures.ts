import { useMemo, useState } from 'react';
import type { MapContent } from '../../domain/mapContent';
import type { MapViewport } from '../../domain/mapViewport';
import type { Route, Stop } from '../../domain/model';
import { getRouteStops, type Network } from '../../domain/network';
import { findShapesInBounds, getRouteShape, type RouteShape } from '../../domain/routeShapes';
import {
  createClusterIndexCache,
  findStopMarkers,
  type ClusterIndex,
  type StopMarkers,
} from '../../domain/stopClusters';

const NO_STOPS: readonly Stop[] = [];

export interface VisibleFeatures {
  shapes: readonly RouteShape[];
  markers: StopMarkers;
  /** The index that the ids of `markers.clusters` refer to. */
  clusterIndex: ClusterIndex;
}

/**
 * Returns the lines and markers in `viewport`; with a `highlightedRoute`, only its stops get
 * markers. Without a `viewport`, it returns everything, unclustered.
 *
 * There are no markers until `isMapMounted`, so that building the cluster index overlaps the native
 * map's loading and does not delay the tab's first frame.
 */
export function useVisibleFeatures(
  network: Network,
  content: MapContent,
  highlightedRoute: Route | undefined,
  viewport: MapViewport | undefined,
  isMapMounted: boolean,
): VisibleFeatures {
  // A filter has its own cache, so that removing it does not rebuild the index of all stops.
  const [getFullIndex] = useState(createClusterIndexCache);
  const [getFilteredIndex] = useState(createClusterIndexCache);

  const stops = useMemo(
    () =>
      highlightedRoute
        ? [...new Set(getRouteStops(network.stops, highlightedRoute))]
        : content.stops,
    [network.stops, content.stops, highlightedRoute],
  );
  const indexedStops = viewport && isMapMounted ? stops : NO_STOPS;
  const getIndex = indexedStops.length === network.stops.size ? getFullIndex : getFilteredIndex;
  const clusterIndex = useMemo(() => getIndex(indexedStops), [getIndex, indexedStops]);
  const markers = useMemo(
    () =>
      viewport
        ? findStopMarkers(clusterIndex, viewport)
        : { stops, clusters: [], stopCount: stops.length },
    [stops, clusterIndex, viewport],
  );
  const shapes = useMemo(() => {
    const allShapes = content.routes.map(route => getRouteShape(network.stops, route));
    return viewport ? findShapesInBounds(allShapes, viewport.bounds) : allShapes;
  }, [network.stops, content.routes, viewport]);

  return { shapes, markers, clusterIndex };
}
