import type { MapPin, RoutePath } from '../../components/RouteMap/mapFeatures';
import type { Route, Stop } from '../../domain/model';
import type { Network } from '../../domain/network';
import type { RouteShape } from '../../domain/routeShapes';

/** With a `highlightedRoute`, the other paths are dimmed. */
export function toPaths(shapes: readonly RouteShape[], highlightedRoute?: Route): RoutePath[] {
  return shapes.map(({ route, stops }) => ({
    id: route.id,
    color: route.color,
    coordinates: stops,
    isDimmed: highlightedRoute !== undefined && route !== highlightedRoute,
  }));
}

/** A pin has the colour of `highlightedRoute` or of its only route. A shared stop has the accent. */
export function toPins(
  network: Network,
  stops: readonly Stop[],
  highlightedRoute?: Route,
): MapPin[] {
  return stops.map(stop => {
    const [routeId = '', secondRouteId] = network.routeIdsByStopId.get(stop.id) ?? [];
    const route = highlightedRoute ?? (secondRouteId ? undefined : network.routes.get(routeId));
    return { id: stop.id, coordinate: stop, label: stop.name, color: route?.color };
  });
}
