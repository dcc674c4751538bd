import { shiftDate } from './dates';
import { floorToMinute } from './departures';
import type { DayType, Route, Trip } from './model';
import type { Network } from './network';
import {
  isTripRunning,
  listRunningTrips,
  resolveServiceDay,
  resolveToday,
  toInstant,
  type ServiceDay,
} from './serviceDays';
import { getDurationMinutes, getStartMinutes, getTrips } from './trips';

export interface TripOption {
  /** Unique in its list, where a trip can occur for both last night and today. */
  key: string;
  trip: Trip;
  isFromLastNight: boolean;
  /** Set when the trip runs today or ran last night. */
  serviceDay?: ServiceDay;
}

/** The trips that a rider can choose from for one day type. */
export interface RouteDay {
  options: TripOption[];
  /** The next trip to start; without one, the last that is under way, or else the first. */
  defaultIndex: number;
  /** Whether the day type is today's, and none of today's own trips is under way or to come. */
  isOutOfService: boolean;
}

function createOption(trip: Trip, serviceDay?: ServiceDay, isFromLastNight = false): TripOption {
  return { key: `${trip.id}/${isFromLastNight}`, trip, isFromLastNight, serviceDay };
}

/** Lists the schedule of `dayType`. For today's type, last night's unfinished trips come first. */
export function buildRouteDay(
  holidays: Network['holidays'],
  route: Route,
  dayType: DayType,
  now: Date,
): RouteDay {
  const today = resolveToday(now, holidays);
  const trips = getTrips(route, dayType);
  if (dayType !== today.dayType) {
    const options = trips.map(trip => createOption(trip));
    return { options, defaultIndex: 0, isOutOfService: false };
  }

  const currentMinute = floorToMinute(now);
  const isUpcoming = ({ serviceDay }: TripOption, minutes: number): boolean =>
    serviceDay !== undefined && toInstant(serviceDay, minutes) >= currentMinute;
  const isUnfinished = (option: TripOption): boolean =>
    isUpcoming(option, getStartMinutes(option.trip) + getDurationMinutes(option.trip));

  const yesterday = resolveServiceDay(shiftDate(today.date, -1), holidays);
  const lastNightOptions = listRunningTrips(route, yesterday)
    .map(trip => createOption(trip, yesterday, true))
    .filter(isUnfinished);
  const todayOptions = trips.map(trip =>
    createOption(trip, isTripRunning(route, trip, today) ? today : undefined),
  );
  const options = [...lastNightOptions, ...todayOptions];
  const nextIndex = options.findIndex(option => isUpcoming(option, getStartMinutes(option.trip)));
  return {
    options,
    defaultIndex:
      nextIndex === -1 ? Math.max(0, options.map(isUnfinished).lastIndexOf(true)) : nextIndex,
    isOutOfService: !todayOptions.some(isUnfinished),
  };
}
