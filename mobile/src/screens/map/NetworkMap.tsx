import { useEffect, useMemo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { MapPin } from '../../components/RouteMap/mapFeatures';
import { RouteMap } from '../../components/RouteMap/RouteMap';
import { formatCount } from '../../domain/format';
import type { Coordinate, Route, Stop } from '../../domain/model';
import type { Network } from '../../domain/network';
import { getClusterAction, type StopCluster } from '../../domain/stopClusters';
import type { MapMarker, MapPadding } from '../../services/mapView';
import { useServices } from '../../services/ServicesContext';
import { sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ClusterPin } from './ClusterPin';
import { toPaths, toPins } from './mapOverlays';
import type { MapCamera } from './useMapCamera';
import { UserPin } from './UserPin';
import type { VisibleFeatures } from './useVisibleFeatures';

export interface NetworkMapProps {
  network: Network;
  features: VisibleFeatures;
  camera: MapCamera;
  padding: MapPadding;
  highlightedRoute?: Route;
  selectedStop?: Stop;
  userCoordinate?: Coordinate;
  /** Called once, a frame after the map has mounted. */
  onFirstFrame(): void;
  onPress(): void;
  onOpenStop(stopId: string): void;
  /** Called for a cluster whose stops are too close for any zoom level to separate. */
  onListStops(stops: readonly Stop[]): void;
}

export function NetworkMap({
  network,
  features: { shapes, markers, clusterIndex },
  camera,
  padding,
  highlightedRoute,
  selectedStop,
  userCoordinate,
  onFirstFrame,
  onPress,
  onOpenStop,
  onListStops,
}: NetworkMapProps): ReactElement {
  const { isDark } = useTheme();
  const hasMap = useServices().MapView !== null;
  const color = highlightedRoute?.color;
  // The filter chip is a second row under the search field.
  const mapPadding = useMemo(
    () => ({ ...padding, top: padding.top + sizes.touchTarget }),
    [padding],
  );
  const paths = useMemo(() => toPaths(shapes, highlightedRoute), [shapes, highlightedRoute]);
  const pins = useMemo((): MapPin[] => {
    const otherStops = markers.stops.filter(stop => stop !== selectedStop);
    const selectedPins = toPins(network, selectedStop ? [selectedStop] : []);
    return [
      ...toPins(network, otherStops, highlightedRoute),
      ...selectedPins.map(pin => ({ ...pin, variant: 'selected' as const })),
    ];
  }, [network, markers, highlightedRoute, selectedStop]);
  const extraMarkers = useMemo(
    () => [
      ...markers.clusters.map(cluster => toClusterMarker(cluster, color, isDark)),
      ...(userCoordinate ? [toUserMarker(userCoordinate, isDark)] : []),
    ],
    [markers, color, isDark, userCoordinate],
  );

  const reportFirstFrame = useLatestCallback(onFirstFrame);
  useEffect(() => {
    const requestId = requestAnimationFrame(() => reportFirstFrame());
    return () => cancelAnimationFrame(requestId);
  }, [reportFirstFrame]);

  function handleMarkerPress(markerId: string): void {
    const cluster = markers.clusters.find(item => getClusterMarkerId(item) === markerId);
    if (cluster) {
      const { region, viewport } = camera;
      const action = getClusterAction(clusterIndex, cluster.clusterId, region, viewport.zoom);
      if (action.kind === 'zoom') {
        camera.showRegion(action.region);
      } else {
        onListStops(action.stops);
      }
    } else if (network.stops.has(markerId)) {
      onOpenStop(markerId);
    }
  }

  return (
    <RouteMap
      ref={camera.mapRef}
      paths={paths}
      pins={pins}
      extraMarkers={extraMarkers}
      // The drawing that replaces a missing map cannot pan, so it fits everything.
      region={hasMap ? camera.region : undefined}
      fitMode="once"
      hasLargePinTargets
      padding={mapPadding}
      onPress={onPress}
      onMarkerPress={handleMarkerPress}
      onRegionChange={camera.onRegionChange}
    />
  );
}

function getClusterMarkerId({ clusterId }: StopCluster): string {
  return `cluster:${clusterId}`;
}

function toClusterMarker(
  cluster: StopCluster,
  color: string | undefined,
  isDark: boolean,
): MapMarker {
  return {
    id: getClusterMarkerId(cluster),
    coordinate: cluster.coordinate,
    accessibilityLabel: `Group of ${formatCount(cluster.stopCount, 'stop')}`,
    content: <ClusterPin stopCount={cluster.stopCount} color={color} />,
    appearanceKey: [cluster.stopCount, color, isDark].join(),
  };
}

function toUserMarker(coordinate: Coordinate, isDark: boolean): MapMarker {
  return {
    id: 'user',
    coordinate,
    accessibilityLabel: 'Your location',
    content: <UserPin />,
    appearanceKey: String(isDark),
  };
}
