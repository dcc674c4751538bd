import { shiftDate, toIsoDate } from './dates';
import { floorToMinute, type Departure } from './departures';
import type { DayType, IsoDate, Route, Trip } from './model';
import type { Network } from './network';
import { isTripRunning, resolveServiceDay, toInstant, type ServiceDay } from './serviceDays';
import type { ScheduledTime } from './timeIndex';
import { isArrivalIndex } from './trips';

type Holidays = Network['holidays'];

/** Yesterday, today and the year after it. */
const CALENDAR_DAY_COUNT = 368;

const calendars = new WeakMap<Holidays, { today: IsoDate; days: ServiceDay[] }>();

/** Returns a function that resolves the day `dayIndex` days after yesterday, each at most once. */
function getDayResolver(holidays: Holidays, now: Date): (dayIndex: number) => ServiceDay {
  const today = toIsoDate(now);
  const cached = calendars.get(holidays);
  const days = cached?.today === today ? cached.days : [];
  calendars.set(holidays, { today, days });
  return dayIndex =>
    (days[dayIndex] ??= resolveServiceDay(shiftDate(today, dayIndex - 1), holidays));
}

/** Returns the times of `trip` in stop order, without the stops that it skips. */
function listTripTimes(route: Route, trip: Trip): ScheduledTime[] {
  return trip.stopMinutes.flatMap((minutes, stopIndex) => {
    const isArrival = isArrivalIndex(trip, stopIndex);
    return minutes === null ? [] : { route, trip, stopIndex, minutes, isArrival };
  });
}

/** Returns the day type of the schedule that holds the trip of `time`. */
export function getTripDayType({ route, trip }: ScheduledTime): DayType {
  const schedule = route.schedules.find(({ trips }) => trips.includes(trip));
  if (!schedule) {
    throw new Error(`Trip ${trip.id} is in no schedule of route ${route.id}.`);
  }
  return schedule.dayType;
}

function toDeparture(time: ScheduledTime, day: ServiceDay): Departure {
  const { route, trip, stopIndex, minutes, isArrival } = time;
  const departsAt = toInstant(day, minutes);
  return { route, trip, stopIndex, minutes, isArrival, serviceDate: day.date, departsAt };
}

/** Yields `time` on each date that its trip runs, from the current minute to a year ahead. */
export function* iterateRuns(
  holidays: Holidays,
  time: ScheduledTime,
  now: Date,
): Generator<Departure> {
  const { route, trip } = time;
  const dayType = getTripDayType(time);
  const resolveDay = getDayResolver(holidays, now);
  const currentMinute = floorToMinute(now);
  for (let dayIndex = 0; dayIndex < CALENDAR_DAY_COUNT; dayIndex += 1) {
    const day = resolveDay(dayIndex);
    if (day.dayType === dayType && isTripRunning(route, trip, day)) {
      const departure = toDeparture(time, day);
      if (departure.departsAt >= currentMinute) {
        yield departure;
      }
    }
  }
}

/** Returns the first upcoming run of `time` that `isAccepted`. */
export function findNextRun(
  holidays: Holidays,
  time: ScheduledTime,
  now: Date,
  isAccepted: (departure: Departure) => boolean = () => true,
): Departure | undefined {
  for (const departure of iterateRuns(holidays, time, now)) {
    if (isAccepted(departure)) {
      return departure;
    }
  }
  return undefined;
}

/**
 * Returns the times still ahead on the next run of `trip` that a rider can board, no earlier than
 * the service date `fromDate`. The result is empty when the trip does not run within a year.
 */
export function listRemainingDepartures(
  holidays: Holidays,
  { route, trip }: Pick<ScheduledTime, 'route' | 'trip'>,
  now: Date,
  fromDate: IsoDate = '',
): Departure[] {
  const times = listTripTimes(route, trip);
  const lastBoardingTime = times.filter(time => !time.isArrival).pop();
  const run =
    lastBoardingTime &&
    findNextRun(holidays, lastBoardingTime, now, ({ serviceDate }) => serviceDate >= fromDate);
  if (!run) {
    return [];
  }
  const day = resolveServiceDay(run.serviceDate, holidays);
  return times
    .map(time => toDeparture(time, day))
    .filter(({ departsAt }) => departsAt >= floorToMinute(now));
}

/** Returns where the rider most likely boards: the first favourite stop, or else the first stop. */
export function suggestBoardingDeparture(
  favorites: Network['favorites'],
  departures: readonly Departure[],
): Departure | undefined {
  const atFavoriteStop = departures.find(
    ({ route, stopIndex, isArrival }) =>
      !isArrival && favorites.has(route.stopIds[stopIndex] ?? ''),
  );
  return atFavoriteStop ?? departures[0];
}
