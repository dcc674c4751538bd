import { floorToMinute } from '../../domain/departures';
import {
  WIDGET_SNAPSHOT_VERSION,
  type WidgetRoute,
  type WidgetStopSnapshot,
} from '../../domain/widgetSnapshot';

/** The key of the `WidgetSummary` in the settings storage. */
export const WIDGET_SUMMARY_KEY = 'widgetSnapshot';
const SUMMARY_ROW_COUNT = 5;

/** The next 5 departures of each favourite stop, as of `generatedAt`. */
export interface WidgetSummary {
  version: number;
  generatedAt: string;
  stops: {
    stopId: string;
    stopName: string;
    departures: { departsAt: number; isArrival: boolean; route: WidgetRoute }[];
  }[];
}

export function buildSummary(snapshots: readonly WidgetStopSnapshot[], now: Date): WidgetSummary {
  const from = floorToMinute(now);
  return {
    version: WIDGET_SNAPSHOT_VERSION,
    generatedAt: now.toISOString(),
    stops: snapshots.map(({ stopId, stopName, routes, rows }) => ({
      stopId,
      stopName,
      departures: rows
        .filter(row => row.departsAt >= from)
        .slice(0, SUMMARY_ROW_COUNT)
        .map(({ routeIndex, ...row }) => ({ ...row, route: routes[routeIndex] as WidgetRoute })),
    })),
  };
}
