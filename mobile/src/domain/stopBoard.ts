import { toIsoDate } from './dates';
import { findNextDepartures, getDepartureStopId, type Departure } from './departures';
import { findAlightingTime } from './directTrips';
import type { IsoDate } from './model';
import type { Network } from './network';
import { isTripRunning, resolveServiceDay, toInstant } from './serviceDays';
import {
  describeNoService,
  describeNoServiceOnDate,
  findNextServiceDate,
  type NoServiceText,
} from './serviceStatus';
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
  /** Set when nothing is left today, or nothing runs on the query's date. */
  noService?: NoServiceText;
  /** The next date with service, when `days` is empty. */
  nextDate?: IsoDate;
}

export interface StopBoardQuery {
  now: Date;
  limit: number;
  /** Keeps the routes with this name. The variants of one line share a name. */
  routeName?: string;
  /** Keeps the trips that continue to this stop. */
  destinationId?: string;
  /** A date after today. The board then holds that date, through to the end of its service day. */
  date?: IsoDate;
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
  { now, limit, routeName, destinationId, date }: StopBoardQuery,
): StopBoard {
  const filter = (time: ScheduledTime): boolean =>
    (routeName === undefined || time.route.name === routeName) &&
    (destinationId === undefined || findAlightingTime(time, destinationId) !== undefined);
  const searchWindow = date
    ? { now: new Date(toInstant(resolveServiceDay(date, network.holidays), 0)), dayCount: 0 }
    : { now };
  const departures = findNextDepartures(network, stopId, {
    ...searchWindow,
    limit: limit + 1,
    filter,
  });
  const board = {
    days: groupByDate(departures.slice(0, limit)),
    hasMore: departures.length > limit,
  };

  const today = toIsoDate(now);
  const firstDate = date ?? today;
  if (board.days[0]?.date === firstDate || departures[0]?.serviceDate === firstDate) {
    return board;
  }
  const { weekday, weekend, holiday } = getStopTimeIndex(network, stopId);
  const index = {
    weekday: weekday.filter(filter),
    weekend: weekend.filter(filter),
    holiday: holiday.filter(filter),
  };
  if (date) {
    const { nextDate, ...noService } = describeNoServiceOnDate(network, [index], date, today);
    return { ...board, noService, nextDate };
  }
  return {
    ...board,
    noService: describeNoService(network, [index], now),
    nextDate: departures.length === 0 ? findNextServiceDate(network, [index], now) : undefined,
  };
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
