import { toIsoDate } from './dates';
import { findNextDepartures, getDepartureStopId, type Departure } from './departures';
import type { IsoDate } from './model';
import type { Network } from './network';
import { isTripRunning, resolveServiceDay } from './serviceDays';
import { describeNoService, type NoServiceText } from './serviceStatus';
import { getStopTimeIndex, type ScheduledTime } from './timeIndex';

export interface DepartureDay {
  /** The calendar date, which for a time past midnight is after the service date. */
  date: IsoDate;
  departures: Departure[];
}

export interface StopBoard {
  days: DepartureDay[];
  /** Whether `limit` cut the departures off. */
  hasMore: boolean;
  /** Set when nothing is left today. */
  noService?: NoServiceText;
}

export interface StopBoardQuery {
  now: Date;
  limit: number;
  /** Keeps the routes with this name. The variants of one line share a name. */
  routeName?: string;
}

function groupByDate(departures: readonly Departure[]): DepartureDay[] {
  const days: DepartureDay[] = [];
  for (const departure of departures) {
    const date = toIsoDate(new Date(departure.departsAt));
    const lastDay = days[days.length - 1];
    if (lastDay?.date === date) {
      lastDay.departures.push(departure);
    } else {
      days.push({ date, departures: [departure] });
    }
  }
  return days;
}

/** Returns a stop's upcoming departures and arrivals, grouped by day. */
export function buildStopBoard(
  network: Network,
  stopId: string,
  { now, limit, routeName }: StopBoardQuery,
): StopBoard {
  const filter = ({ route }: ScheduledTime): boolean =>
    routeName === undefined || route.name === routeName;
  const departures = findNextDepartures(network, stopId, { now, limit: limit + 1, filter });
  const board = {
    days: groupByDate(departures.slice(0, limit)),
    hasMore: departures.length > limit,
  };

  const today = toIsoDate(now);
  if (board.days[0]?.date === today || departures[0]?.serviceDate === today) {
    return board;
  }
  const { weekday, weekend, holiday } = getStopTimeIndex(network, stopId);
  const index = {
    weekday: weekday.filter(filter),
    weekend: weekend.filter(filter),
    holiday: holiday.filter(filter),
  };
  return { ...board, noService: describeNoService(network, [index], now) };
}

/**
 * Returns "first bus", "last bus today" or the like when `departure` begins or ends its service
 * date at its stop. Routes with the same name and direction count as one line.
 */
export function getDepartureHint(
  network: Network,
  departure: Departure,
  now: Date,
): string | undefined {
  if (departure.isArrival) {
    return undefined;
  }
  const day = resolveServiceDay(departure.serviceDate, network.holidays);
  const lineTimes = getStopTimeIndex(network, getDepartureStopId(departure))[day.dayType].filter(
    ({ route, trip, isArrival }) =>
      !isArrival &&
      route.name === departure.route.name &&
      route.direction === departure.route.direction &&
      isTripRunning(route, trip, day),
  );
  const isFirst = lineTimes[0]?.minutes === departure.minutes;
  const isLast = lineTimes[lineTimes.length - 1]?.minutes === departure.minutes;
  if (!isLast) {
    return isFirst ? 'first bus' : undefined;
  }
  const hint = isFirst ? 'only bus' : 'last bus';
  const today = toIsoDate(now);
  const isToday = day.date === today && toIsoDate(new Date(departure.departsAt)) === today;
  return isToday ? `${hint} today` : hint;
}
