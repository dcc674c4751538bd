import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { RouteMap } from '../../components/RouteMap/RouteMap';
import { fitRegion, type Region } from '../../domain/geometry';
import type { Route } from '../../domain/model';
import { getRouteStops, type Network } from '../../domain/network';
import { selectSpacedStops } from '../../domain/pinSpacing';
import type { MapPadding } from '../../services/mapView';

/** Above this count, pins would hide the line, so overlapping ones appear only on zooming in. */
const MAX_UNSPACED_STOP_COUNT = 12;

export interface RouteDetailMapProps {
  route: Route;
  stops: Network['stops'];
  padding: MapPadding;
}

export const RouteDetailMap = memo(function RouteDetailMapView({
  route,
  stops,
  padding,
}: RouteDetailMapProps): ReactElement {
  const navigation = useNavigation();
  const [visibleRegion, setVisibleRegion] = useState<Region | null>(null);
  const { id, color } = route;
  const routeStops = useMemo(() => getRouteStops(stops, route), [stops, route]);
  const region = useMemo(() => fitRegion(routeStops), [routeStops]);
  const paths = useMemo(() => [{ id, color, coordinates: routeStops }], [id, color, routeStops]);
  const pins = useMemo(() => {
    const pinnedStops =
      routeStops.length > MAX_UNSPACED_STOP_COUNT
        ? selectSpacedStops(routeStops, visibleRegion ?? region)
        : [...new Set(routeStops)];
    return pinnedStops.map(stop => ({ id: stop.id, coordinate: stop, label: stop.name, color }));
  }, [routeStops, visibleRegion, region, color]);

  return (
    <RouteMap
      paths={paths}
      pins={pins}
      region={region}
      padding={padding}
      onRegionChange={setVisibleRegion}
      onMarkerPress={stopId => navigation.navigate('StopDetail', { stopId })}
    />
  );
});
