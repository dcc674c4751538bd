import { getRowPosition, type RowPosition } from '../../components/ListRow/rowPosition';
import type { MapSearchResult } from '../../domain/mapContent';
import type { Route, Stop } from '../../domain/model';

export type SearchItem = { key: string } & (
  | { kind: 'label' }
  | { kind: 'route'; route: Route; position: RowPosition }
  | { kind: 'stop'; stop: Stop; position: RowPosition }
);

function addLabel(label: string, items: SearchItem[]): SearchItem[] {
  return items.length > 0 ? [{ kind: 'label', key: label }, ...items] : [];
}

/** Flattens the search results into the rows of a virtualised list. */
export function listSearchItems({ routes, stops, areStopsCloser }: MapSearchResult): SearchItem[] {
  const routeItems = routes.map((route, index): SearchItem => ({
    kind: 'route',
    key: route.id,
    route,
    position: getRowPosition(index, routes.length),
  }));
  const stopItems = stops.map((stop, index): SearchItem => ({
    kind: 'stop',
    key: stop.id,
    stop,
    position: getRowPosition(index, stops.length),
  }));
  const routeSection = addLabel('Routes', routeItems);
  const stopSection = addLabel('Stops', stopItems);
  return areStopsCloser ? [...stopSection, ...routeSection] : [...routeSection, ...stopSection];
}
