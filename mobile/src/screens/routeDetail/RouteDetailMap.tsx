import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { RouteMap } from '../../components/RouteMap/RouteMap';
import type { Route } from '../../domain/model';
import { getRouteStops, type Network } from '../../domain/network';
import type { MapPadding } from '../../services/mapView';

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
  const features = useMemo(() => {
    const { id, color } = route;
    const routeStops = getRouteStops(stops, route);
    return {
      paths: [{ id, color, coordinates: routeStops }],
      pins: [...new Set(routeStops)].map(stop => ({
        id: stop.id,
        coordinate: stop,
        label: stop.name,
        color,
      })),
    };
  }, [route, stops]);
  return (
    <RouteMap
      {...features}
      padding={padding}
      onMarkerPress={stopId => navigation.navigate('StopDetail', { stopId })}
    />
  );
});
