import { toIsoDate } from '../../src/domain/dates';
import { floorToMinute } from '../../src/domain/departures';
import { formatClockTime, formatRelativeDate } from '../../src/domain/format';
import { WIDGET_SNAPSHOT_VERSION, type WidgetRoute } from '../../src/domain/widgetSnapshot';
import type { WidgetFiles } from './widgetPublisher';

const MAX_ROW_COUNT = 5;

export interface WidgetDeparture {
  route: WidgetRoute;
  clockTime: string;
  /** "tomorrow" or "Mon 6 Sep"; absent for today. */
  dayLabel?: string;
  isArrival: boolean;
}

/** What a widget shows: `departures`, or else `message`. */
export interface WidgetContent {
  state: 'departures' | 'noService' | 'expired' | 'empty';
  stopId?: string;
  title: string;
  departures: WidgetDeparture[];
  message?: string;
}

/** Selects the rows as the native widgets do. An unlisted `stopId` means the first favourite. */
export function selectWidgetContent(files: WidgetFiles, now: Date, stopId?: string): WidgetContent {
  const stops = files.stopList?.version === WIDGET_SNAPSHOT_VERSION ? files.stopList.stops : [];
  const stop = stops.find(({ id }) => id === stopId) ?? stops[0];
  const snapshot = stop && files.snapshots[stop.id];
  if (snapshot?.version !== WIDGET_SNAPSHOT_VERSION) {
    const message = 'Open the app and mark a stop as a favourite.';
    return { state: 'empty', title: 'Timepoint', departures: [], message };
  }

  const heading = { stopId: snapshot.stopId, title: snapshot.stopName };
  if (now.getTime() >= snapshot.validUntil) {
    const message = 'Open the app to update departures.';
    return { state: 'expired', ...heading, departures: [], message };
  }

  const departures = snapshot.rows
    .filter(row => row.departsAt >= floorToMinute(now))
    .slice(0, MAX_ROW_COUNT)
    .map(({ departsAt, routeIndex, isArrival }) => {
      const date = toIsoDate(new Date(departsAt));
      return {
        route: snapshot.routes[routeIndex]!,
        clockTime: formatClockTime(departsAt, snapshot.use24h),
        dayLabel: date === toIsoDate(now) ? undefined : formatRelativeDate(date, now),
        isArrival,
      };
    });
  return departures.length > 0
    ? { state: 'departures', ...heading, departures }
    : { state: 'noService', ...heading, departures, message: snapshot.emptyMessage };
}
