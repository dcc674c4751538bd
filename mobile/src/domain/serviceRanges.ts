import { format } from 'date-fns/format';
import { countDaysBetween, REVERSED_RANGE_MESSAGE, shiftDate, toLocalDate } from './dates';
import { routeSchema } from './exportFile/schema';
import { formatNameList } from './format';
import type { DateRange, IsoDate, Route } from './model';
import type { Network, NetworkChange } from './network';

const SUGGESTED_RANGE_DAY_COUNT = 28;
const SUGGESTED_GAP_DAY_COUNT = 7;

export const ALL_YEAR_LABEL = 'Runs all year';

/** Sorts `ranges`, and joins those that overlap or have no date between them. */
export function mergeRanges(ranges: readonly DateRange[]): DateRange[] {
  const mergedRanges: DateRange[] = [];
  for (const range of [...ranges].sort((a, b) => (a.startDate < b.startDate ? -1 : 1))) {
    const previous = mergedRanges.at(-1);
    if (!previous || countDaysBetween(previous.endDate, range.startDate) > 1) {
      mergedRanges.push({ ...range });
    } else if (range.endDate > previous.endDate) {
      previous.endDate = range.endDate;
    }
  }
  return mergedRanges;
}

/** Returns the route's ranges in date order. An imported route's may be unsorted or overlap. */
export function listServiceRanges(route: Route): DateRange[] {
  return mergeRanges(route.serviceRanges ?? []);
}

export function isSameRange(first: DateRange, second: DateRange | undefined): boolean {
  return first.startDate === second?.startDate && first.endDate === second.endDate;
}

/** Without `ranges`, the route runs on every date. */
export function setServiceRanges(route: Route, ranges: readonly DateRange[]): Route {
  return { ...route, serviceRanges: ranges.length > 0 ? mergeRanges(ranges) : undefined };
}

/** Returns the message for why `range` cannot be added to `otherRanges`, or `undefined`. */
export function findServiceRangeError(
  range: DateRange,
  otherRanges: readonly DateRange[],
): string | undefined {
  if (range.endDate < range.startDate) {
    return REVERSED_RANGE_MESSAGE;
  }
  return routeSchema.shape.serviceRanges.safeParse(mergeRanges([...otherRanges, range])).success
    ? undefined
    : 'This route has too many periods. Delete a past one first.';
}

/** Returns the larger range that `range` becomes part of, if it touches any of `otherRanges`. */
export function findJoinedRange(
  range: DateRange,
  otherRanges: readonly DateRange[],
): DateRange | undefined {
  const ranges = mergeRanges([...otherRanges, range]);
  return ranges.length > otherRanges.length
    ? undefined
    : ranges.find(item => item.startDate <= range.startDate && range.endDate <= item.endDate);
}

/** Returns the form's initial range: from `today`, or a week after the last of `ranges`. */
export function suggestServiceRange(ranges: readonly DateRange[], today: IsoDate): DateRange {
  const lastDate = ranges.at(-1)?.endDate;
  const startDate =
    lastDate && lastDate >= today ? shiftDate(lastDate, SUGGESTED_GAP_DAY_COUNT + 1) : today;
  return { startDate, endDate: shiftDate(startDate, SUGGESTED_RANGE_DAY_COUNT - 1) };
}

/** A `startDate` after the end of `range` moves the whole range, which keeps its length. */
export function setRangeStart(range: DateRange, startDate: IsoDate): DateRange {
  const dayCount = startDate > range.endDate ? countDaysBetween(range.startDate, startDate) : 0;
  return { startDate, endDate: shiftDate(range.endDate, dayCount) };
}

export function hasSameServiceDates(first: Route, second: Route): boolean {
  const getKey = (route: Route): string =>
    listServiceRanges(route)
      .map(range => `${range.startDate}/${range.endDate}`)
      .join();
  return getKey(first) === getKey(second);
}

/** Whether copying the dates of `source` would replace different dates of `target`. */
export function hasOtherServiceRanges(target: Route, source: Route): boolean {
  return target.serviceRanges !== undefined && !hasSameServiceDates(target, source);
}

/** Gives `ranges` to each route of `routeIds` that still exists. */
export function planServiceRanges(
  network: Network,
  routeIds: readonly string[],
  ranges: readonly DateRange[],
): NetworkChange[] {
  return routeIds
    .flatMap(id => network.routes.get(id) ?? [])
    .map(route => ({ kind: 'route', id: route.id, value: setServiceRanges(route, ranges) }));
}

/** "6 Sep", or "6 Sep 2028" if any of `referenceDates` is in another year. It never wraps. */
function formatShortDate(date: IsoDate, ...referenceDates: IsoDate[]): string {
  const isSameYear = referenceDates.every(other => other.slice(0, 4) === date.slice(0, 4));
  return format(toLocalDate(date), isSameYear ? 'd MMM' : 'd MMM yyyy').replace(/ /g, '\u00a0');
}

/** "6 Sep – 22 Oct", "2 Nov – 18 Dec 2026", "2 Nov 2026 – 8 Jan 2027", or one date for one day. */
export function formatShortRange({ startDate, endDate }: DateRange, today: IsoDate): string {
  const endText = formatShortDate(endDate, today, startDate);
  return startDate === endDate ? endText : `${formatShortDate(startDate, endDate)} – ${endText}`;
}

/** "Runs 6 Sep – 22 Oct and 2 more", "Ended 17 Dec"; `undefined` for a route without dates. */
export function describeServiceRanges(route: Route, today: IsoDate): string | undefined {
  const ranges = listServiceRanges(route);
  const lastRange = ranges.at(-1);
  if (!lastRange) {
    return undefined;
  }
  const texts = ranges
    .filter(range => range.endDate >= today)
    .map(range => formatShortRange(range, today));
  return texts.length > 0
    ? `Runs ${formatNameList(texts, 1)}`
    : `Ended ${formatShortDate(lastRange.endDate, today)}`;
}
