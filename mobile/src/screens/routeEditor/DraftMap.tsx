import { memo, useMemo, type ReactElement } from 'react';
import type { MapPin, RoutePath } from '../../components/RouteMap/mapFeatures';
import { RouteMap, type RouteMapProps } from '../../components/RouteMap/RouteMap';
import { getRouteStops } from '../../domain/network';
import type { RouteDraft } from '../../domain/routeDraft';

export interface DraftMapProps extends Omit<RouteMapProps, 'paths' | 'pins' | 'fitMode'> {
  draft: RouteDraft;
  color: string;
}

export function toDraftPath({ route, stops }: RouteDraft, color: string): RoutePath {
  const coordinates = getRouteStops(stops, route).map(({ lat, lng }) => ({ lat, lng }));
  return { id: route.id, color, coordinates };
}

/** Returns one pin per stop, with the stop's id and the number of its first visit. */
function toDraftPins({ route, stops }: RouteDraft, color: string): MapPin[] {
  return [...new Set(getRouteStops(stops, route))].map(stop => ({
    id: stop.id,
    coordinate: stop,
    label: stop.name,
    variant: 'numbered',
    number: route.stopIds.indexOf(stop.id) + 1,
    color,
  }));
}

/** The draft's line and numbered pins. Memoised, so that typing does not render 300 markers. */
export const DraftMap = memo(function DraftMapView({
  draft,
  color,
  ...mapProps
}: DraftMapProps): ReactElement {
  const paths = useMemo(() => [toDraftPath(draft, color)], [draft, color]);
  const pins = useMemo(() => toDraftPins(draft, color), [draft, color]);
  return <RouteMap {...mapProps} paths={paths} pins={pins} fitMode="once" />;
});
