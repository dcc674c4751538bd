import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { fitRegion, type Region } from '../../domain/geometry';
import type { Coordinate } from '../../domain/model';
import { getRouteStops } from '../../domain/network';
import type { RouteDraft } from '../../domain/routeDraft';
import { useNetwork } from '../../hooks/useNetwork';
import type { MapHandle } from '../../services/mapView';

export interface DraftCamera {
  mapRef: RefObject<MapHandle | null>;
  /** The draft's stops or, while it has none, those of the other routes. */
  origins: readonly Coordinate[];
  /** The area around `origins`; the world when there are none. */
  region: Region;
  /** Returns the area that the map shows now, after the user's panning. */
  getVisibleRegion(): Region;
  setVisibleRegion(region: Region): void;
  /** Shows `region` after the next render, so it includes an edit from the same event. */
  requestFit(): void;
}

/** The camera of the embedded map. It moves only on request, never under a tap. */
export function useDraftCamera({ route, stops }: RouteDraft): DraftCamera {
  const network = useNetwork();
  const mapRef = useRef<MapHandle>(null);
  const visibleRegionRef = useRef<Region>(undefined);
  const [isFitRequested, setIsFitRequested] = useState(false);

  const origins = useMemo(() => {
    const routeStops = getRouteStops(stops, route);
    return routeStops.length > 0 ? routeStops : [...network.stops.values()];
  }, [network.stops, route, stops]);
  const region = useMemo(() => fitRegion(origins), [origins]);

  useEffect(() => {
    if (isFitRequested) {
      mapRef.current?.showRegion(region);
      setIsFitRequested(false);
    }
  }, [isFitRequested, region]);

  const setVisibleRegion = useCallback((visibleRegion: Region) => {
    visibleRegionRef.current = visibleRegion;
  }, []);

  return {
    mapRef,
    origins,
    region,
    getVisibleRegion: () => visibleRegionRef.current ?? region,
    setVisibleRegion,
    requestFit: () => setIsFitRequested(true),
  };
}
