import type { Route, Stop } from '../../domain/model';

/** What the drawer and the search results can do with a record. */
export interface MapActions {
  selectRoute(route: Route): void;
  selectStop(stop: Stop): void;
  clearSelection(): void;
  openRoute(routeId: string): void;
  openStop(stopId: string): void;
}
