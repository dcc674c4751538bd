import { getRowPosition, type RowPosition } from '../../components/ListRow/rowPosition';
import { formatDirection } from '../../domain/format';
import type { Route } from '../../domain/model';
import type { Network } from '../../domain/network';

export interface RouteItem {
  kind: 'route';
  key: string;
  route: Route;
  position: RowPosition;
}

export type RouteListItem = RouteItem | { kind: 'label'; key: string };

/** Returns, by route id, the direction of each of `routes` that shares its name with another. */
export function getDistinguishingDirections(
  routes: readonly Route[],
  stops: Network['stops'],
): ReadonlyMap<string, string> {
  const countByName = new Map<string, number>();
  routes.forEach(({ name }) => countByName.set(name, (countByName.get(name) ?? 0) + 1));
  return new Map(
    routes
      .filter(route => countByName.get(route.name) !== 1 && route.stopIds.length > 0)
      .map(route => [route.id, formatDirection(stops, route)]),
  );
}

/** Splits `routes`, which are sorted by name, into the favourites and the others. */
export function listRouteItems(
  routes: readonly Route[],
  favorites: Network['favorites'],
): RouteListItem[] {
  const listSectionItems = (label: string, isFavorite: boolean): RouteListItem[] => {
    const items = routes
      .filter(route => favorites.has(route.id) === isFavorite)
      .map((route, index, sectionRoutes): RouteItem => ({
        kind: 'route',
        key: route.id,
        route,
        position: getRowPosition(index, sectionRoutes.length),
      }));
    return items.length > 0 ? [{ kind: 'label', key: label }, ...items] : [];
  };
  const favoriteItems = listSectionItems('Favourites', true);
  const otherLabel = favoriteItems.length > 0 ? 'Other routes' : 'All routes';
  return [...favoriteItems, ...listSectionItems(otherLabel, false)];
}
