import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { fitRegion, type Region } from '../../domain/geometry';
import { createViewport, type MapViewport } from '../../domain/mapViewport';
import type { Coordinate } from '../../domain/model';
import type { Network } from '../../domain/network';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { MapHandle } from '../../services/mapView';
import { sizes } from '../../theme/tokens';

/** About 1.5 km from north to south. */
const NEIGHBORHOOD_DEGREES = 0.014;

export interface MapCamera {
  mapRef: RefObject<MapHandle | null>;
  /** The region that the map last reported. */
  region: Region;
  viewport: MapViewport;
  onRegionChange(region: Region): void;
  showRegion(region: Region): void;
  /** Does nothing when `points` is empty. */
  showPoints(points: readonly Coordinate[]): void;
  showNeighborhood(center: Coordinate): void;
  /** Shows the world when there are no stops. */
  showAllStops(): void;
}

/** Starts on all `stops`, and fits them again when the first ones arrive. */
export function useMapCamera(stops: Network['stops']): MapCamera {
  const mapRef = useRef<MapHandle>(null);
  const fitAllStops = (): Region => fitRegion([...stops.values()]);
  const [region, setRegion] = useState(fitAllStops);
  const { width: windowWidth } = useWindowDimensions();
  const { isTablet } = useWindowLayout();
  const mapWidth = isTablet ? windowWidth - sizes.mapPanel : windowWidth;
  const viewport = useMemo(() => createViewport(region, mapWidth), [region, mapWidth]);

  const showRegion = (nextRegion: Region): void => mapRef.current?.showRegion(nextRegion);
  const showAllStops = (): void => showRegion(fitAllStops());
  const showPoints = useCallback((points: readonly Coordinate[]) => {
    if (points.length > 0) {
      mapRef.current?.showRegion(fitRegion(points));
    }
  }, []);

  const hasStops = stops.size > 0;
  const handleStopsPresenceChange = useLatestCallback(showAllStops);
  useEffect(() => handleStopsPresenceChange(), [hasStops, handleStopsPresenceChange]);

  return {
    mapRef,
    region,
    viewport,
    onRegionChange: setRegion,
    showRegion,
    showAllStops,
    showPoints,
    showNeighborhood: ({ lat, lng }) =>
      showRegion({ lat, lng, latDelta: NEIGHBORHOOD_DEGREES, lngDelta: NEIGHBORHOOD_DEGREES }),
  };
}
