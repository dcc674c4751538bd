import { format } from 'date-fns/format';
import { countDaysBetween, toIsoDate, toLocalDate } from './dates';
import { floorToMinute, MILLISECONDS_PER_MINUTE } from './departures';
import { MINUTES_PER_DAY } from './limits';
import { findLoopViaStop } from './loops';
import type { Coordinate, DayType, IsoDate, Route, Trip } from './model';
import { getStopName, type Network } from './network';
import { findFirstStopIndex, findLastStopIndex } from './trips';

const COUNTDOWN_LIMIT_MINUTES = 60;
/** The Hebrew and Arabic blocks, and those between them. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

export const DAY_TYPE_LABELS: Record<DayType, string> = {
  weekday: 'Weekday',
  weekend: 'Weekend',
  holiday: 'Holiday',
};

/** Formats a service time as a clock time: 1470 is "00:30" or "12:30 AM". See `isNextDay`. */
export function formatMinutes(minutes: number, use24h: boolean): string {
  const hour = Math.floor(minutes / 60) % 24;
  const minuteText = String(minutes % 60).padStart(2, '0');
  return use24h
    ? `${String(hour).padStart(2, '0')}:${minuteText}`
    : `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function isNextDay(minutes: number): boolean {
  return minutes >= MINUTES_PER_DAY;
}

/** Like `formatMinutes`, with a mark on a time after midnight: "00:30 +1". */
export function formatServiceTime(minutes: number, use24h: boolean): string {
  return formatMinutes(minutes, use24h) + (isNextDay(minutes) ? ' +1' : '');
}

/** Formats the local clock time of `instant` (epoch milliseconds). */
export function formatClockTime(instant: number, use24h: boolean): string {
  const date = new Date(instant);
  return formatMinutes(date.getHours() * 60 + date.getMinutes(), use24h);
}

/** "Mon 6 Sep" */
export function formatDate(date: IsoDate): string {
  return format(toLocalDate(date), 'EEE d MMM');
}

/** "today", "tomorrow" or "Mon 6 Sep" */
export function formatRelativeDate(date: IsoDate, now: Date): string {
  return ['today', 'tomorrow'][countDaysBetween(toIsoDate(now), date)] ?? formatDate(date);
}

export type Countdown =
  | { kind: 'now' }
  | { kind: 'minutes'; minuteCount: number }
  /** `dayLabel` is set for a day other than today. */
  | { kind: 'clock'; clockTime: string; dayLabel?: string };

export function getCountdown(departsAt: number, now: Date, use24h: boolean): Countdown {
  const minuteCount = Math.round((departsAt - floorToMinute(now)) / MILLISECONDS_PER_MINUTE);
  if (minuteCount <= 0) {
    return { kind: 'now' };
  }
  if (minuteCount < COUNTDOWN_LIMIT_MINUTES) {
    return { kind: 'minutes', minuteCount };
  }
  const date = toIsoDate(new Date(departsAt));
  return {
    kind: 'clock',
    clockTime: formatClockTime(departsAt, use24h),
    dayLabel: date === toIsoDate(now) ? undefined : formatRelativeDate(date, now),
  };
}

/** For screen readers: "now, 08:06", "in 6 minutes, 08:12" or "tomorrow at 07:12". */
export function formatSpokenTime(departsAt: number, now: Date, use24h: boolean): string {
  const countdown = getCountdown(departsAt, now, use24h);
  const clockTime = formatClockTime(departsAt, use24h);
  switch (countdown.kind) {
    case 'now':
      return `now, ${clockTime}`;
    case 'minutes':
      return `in ${formatCount(countdown.minuteCount, 'minute')}, ${clockTime}`;
    case 'clock':
      return countdown.dayLabel ? `${countdown.dayLabel} at ${clockTime}` : `at ${clockTime}`;
  }
}

/**
 * Returns the route's direction label as typed, or else "to" the last stop of `trip` or `route`.
 * A ride that ends where it starts is "loop via" its farthest stop. The ride starts at `stopIndex`
 * if the bus departs from there, or else at the first stop.
 */
export function formatDirection(
  stops: Network['stops'],
  route: Route,
  trip?: Trip,
  stopIndex?: number,
): string {
  if (route.direction) {
    return route.direction;
  }
  const lastStopIndex = trip ? findLastStopIndex(trip) : route.stopIds.length - 1;
  const startIndex = stopIndex === lastStopIndex ? 0 : stopIndex;
  const viaStop = findLoopViaStop(stops, route, trip, startIndex);
  return viaStop
    ? `loop via ${viaStop.name}`
    : `to ${getStopName(stops, route.stopIds[lastStopIndex])}`;
}

/** Returns "from" the first stop of `trip`, or from its farthest stop if it is a loop. */
export function formatOrigin(stops: Network['stops'], route: Route, trip: Trip): string {
  const viaStop = findLoopViaStop(stops, route, trip);
  return `from ${getStopName(stops, viaStop?.id ?? route.stopIds[findFirstStopIndex(trip)])}`;
}

/** Joins the parts that are set: "6 stops · next 08:09". */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  // Without the mark, a right-to-left name would pull the number after it to its own left side.
  const separator = parts.some(part => part && RIGHT_TO_LEFT_LETTER.test(part))
    ? `${LEFT_TO_RIGHT_MARK} · `
    : ' · ';
  return parts.filter(Boolean).join(separator);
}

/** "50,000" */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 stop", "1,264 stops" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "A", "A and B", "A, B, C and 4 more" */
export function formatNameList(names: readonly string[], maxNameCount = 3): string {
  const items =
    names.length > maxNameCount + 1
      ? [...names.slice(0, maxNameCount), `${formatInteger(names.length - maxNameCount)} more`]
      : names;
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
}

/** "18 min", "1 h 5 min" */
export function formatDuration(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount === 0) {
    return `${minuteCount} min`;
  }
  return minuteCount % 60 === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount % 60} min`;
}

/** "850 m", "4.2 km" */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  return roundedMeters < 1000 ? `${roundedMeters} m` : `${(meters / 1000).toFixed(1)} km`;
}

/** "48.858400, 2.294500" */
export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

/** Returns a leading route number ("L1", "35", "A"), or else up to two initials. */
export function getBadgeText(routeName: string): string {
  const words = routeName.split(/[\s\-–—:.,/()"“”&]+/).filter(Boolean);
  const [firstWord = ''] = words;
  if (/^([A-Za-z]{0,2}\d{1,3}[A-Za-z]?|[A-Z]{1,3})$/.test(firstWord) && firstWord.length <= 4) {
    return firstWord.toUpperCase();
  }
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
