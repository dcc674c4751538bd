import { floorToMinute } from '../../domain/departures';
import type { WidgetStopSnapshot } from '../../domain/widgetSnapshot';

/** A row with its route by value, since route indexes differ between builds. */
interface ComparableRow {
  departsAt: number;
  isArrival: boolean;
  routeText: string | undefined;
}

function selectRows(snapshot: WidgetStopSnapshot, from: number, until: number): ComparableRow[] {
  const routeTexts = snapshot.routes.map(route => JSON.stringify(route));
  return snapshot.rows
    .filter(({ departsAt }) => from <= departsAt && departsAt <= until)
    .map(({ departsAt, isArrival, routeIndex }) => ({
      departsAt,
      isArrival,
      routeText: routeTexts[routeIndex],
    }));
}

function hasSameRows(previous: WidgetStopSnapshot, fresh: WidgetStopSnapshot, now: Date): boolean {
  const previousRows = selectRows(previous, floorToMinute(now), previous.validUntil);
  const freshRows = selectRows(fresh, floorToMinute(now), previous.validUntil);
  return (
    previousRows.length === freshRows.length &&
    previousRows.every(
      (row, index) =>
        row.departsAt === freshRows[index]?.departsAt &&
        row.isArrival === freshRows[index]?.isArrival &&
        row.routeText === freshRows[index]?.routeText,
    )
  );
}

/**
 * Whether `previous` still shows what `fresh`, built at `now`, would show, and for at least half
 * as long. Rows that have merely passed make no difference.
 */
export function isSnapshotCurrent(
  previous: WidgetStopSnapshot,
  fresh: WidgetStopSnapshot,
  now: Date,
): boolean {
  return (
    previous.stopName === fresh.stopName &&
    previous.use24h === fresh.use24h &&
    previous.emptyMessage === fresh.emptyMessage &&
    previous.validUntil <= fresh.validUntil &&
    previous.validUntil >= (now.getTime() + fresh.validUntil) / 2 &&
    hasSameRows(previous, fresh, now)
  );
}
