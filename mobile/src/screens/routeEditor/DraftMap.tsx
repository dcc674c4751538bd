import { memo, useMemo, useState, type ReactElement } from 'react';
import type { MapPin, RoutePath } from '../../components/RouteMap/mapFeatures';
import { RouteMap, type RouteMapProps } from '../../components/RouteMap/RouteMap';
import type { Region } from '../../domain/geometry';
import { getRouteStops } from '../../domain/network';
import { selectSpacedStops } from '../../domain/pinSpacing';
import type { RouteDraft } from '../../domain/routeDraft';

/** Above this count, overlapping pins appear only on zooming in. */
const MAX_UNSPACED_STOP_COUNT = 25;
/** A numbered pin is this much wider than the plain pin that `selectSpacedStops` assumes. */
const PIN_WIDTH_FACTOR = 1.6;

export interface DraftMapProps extends Omit<RouteMapProps, 'paths' | 'pins' | 'fitMode'> {
  draft: RouteDraft;
  color: string;
  /** The area to show first. */
  region: Region;
}

export function toDraftPath({ route, stops }: RouteDraft, color: string): RoutePath {
  const coordinates = getRouteStops(stops, route).map(({ lat, lng }) => ({ lat, lng }));
  return { id: route.id, color, coordinates };
}

/** Returns one pin per stop, with the stop's id and the number of its first visit. */
function toDraftPins({ route, stops }: RouteDraft, color: string, region: Region): MapPin[] {
  const routeStops = [...new Set(getRouteStops(stops, route))];
  const pinnedStops =
    routeStops.length > MAX_UNSPACED_STOP_COUNT
      ? selectSpacedStops(routeStops, { ...region, lngDelta: region.lngDelta * PIN_WIDTH_FACTOR })
      : routeStops;
  return pinnedStops.map(stop => ({
    id: stop.id,
    coordinate: stop,
    label: stop.name,
    variant: 'numbered',
    number: route.stopIds.indexOf(stop.id) + 1,
    color,
  }));
}

/** The draft's line and numbered pins. Memoised, so that typing does not render the markers. */
export const DraftMap = memo(function DraftMapView({
  draft,
  color,
  region,
  onRegionChange,
  ...mapProps
}: DraftMapProps): ReactElement {
  const [visibleRegion, setVisibleRegion] = useState(region);
  const paths = useMemo(() => [toDraftPath(draft, color)], [draft, color]);
  const pins = useMemo(
    () => toDraftPins(draft, color, visibleRegion),
    [draft, color, visibleRegion],
  );

  function reportRegion(nextRegion: Region): void {
    setVisibleRegion(nextRegion);
    onRegionChange?.(nextRegion);
  }

  return (
    <RouteMap
      {...mapProps}
      paths={paths}
      pins={pins}
      region={region}
      fitMode="once"
      onRegionChange={reportRegion}
    />
  );
});
