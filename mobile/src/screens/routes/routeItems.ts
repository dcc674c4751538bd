import { getRowPosition, type RowPosition } from '../../components/ListRow/rowPosition';
import type { Route } from '../../domain/model';
import type { Network } from '../../domain/network';

export interface RouteItem {
  kind: 'route';
  key: string;
  route: Route;
  position: RowPosition;
  /** Whether another listed route has the same name, so that the row needs its direction. */
  hasDuplicateName: boolean;
}

export type RouteListItem = RouteItem | { kind: 'label'; key: string };

/** Splits `routes`, which are sorted by name, into the favourites and the others. */
export function listRouteItems(
  routes: readonly Route[],
  favorites: Network['favorites'],
): RouteListItem[] {
  const duplicateNames = new Set(
    routes.map(route => route.name).filter((name, index, names) => name === names[index + 1]),
  );
  const listSectionItems = (label: string, isFavorite: boolean): RouteListItem[] => {
    const items = routes
      .filter(route => favorites.has(route.id) === isFavorite)
      .map((route, index, sectionRoutes): RouteItem => ({
        kind: 'route',
        key: route.id,
        route,
        position: getRowPosition(index, sectionRoutes.length),
        hasDuplicateName: duplicateNames.has(route.name),
      }));
    return items.length > 0 ? [{ kind: 'label', key: label }, ...items] : [];
  };
  const favoriteItems = listSectionItems('Favourites', true);
  const otherLabel = favoriteItems.length > 0 ? 'Other routes' : 'All routes';
  return [...favoriteItems, ...listSectionItems(otherLabel, false)];
}
