/** Native code shows its empty state for a file with any other version. */
export const WIDGET_SNAPSHOT_VERSION = 1;

/** The favourite stops that a widget can be set to, in display order. */
export interface WidgetStopList {
  version: number;
  stops: { id: string; name: string }[];
}

/** How a row names its route. Colours are `#rrggbb`. */
export interface WidgetRoute {
  badge: string;
  color: string;
  textColor: string;
  name: string;
  /** "to Science Park" */
  direction: string;
}

export interface WidgetRow {
  /** Epoch milliseconds. */
  departsAt: number;
  /** An index into `WidgetStopSnapshot.routes`. */
  routeIndex: number;
  isArrival: boolean;
}

/** One favourite stop's upcoming rows. Native code only selects the next ones. */
export interface WidgetStopSnapshot {
  version: number;
  stopId: string;
  stopName: string;
  use24h: boolean;
  /** Epoch milliseconds up to which `rows` is complete. After it, a widget asks to open the app. */
  validUntil: number;
  /** Shown when no row is left before `validUntil`: "Next service Mon 6 Sep". */
  emptyMessage: string;
  routes: WidgetRoute[];
  /** Sorted by `departsAt`. */
  rows: WidgetRow[];
}
