import { toIsoDate, toLocalDate } from './dates';
import { formatDateWithYear } from './dateText';
import { formatDate } from './format';
import { DAY_TYPES, type IsoDate } from './model';
import type { Network } from './network';
import { findNextServiceDay, isTripRunning, resolveToday } from './serviceDays';
import type { ScheduledTime, TimeIndex } from './timeIndex';

/** Why a route or a stop has no departure left today. */
export type NoServiceReason = 'noTimetable' | 'noServiceToday' | 'finishedToday';

export const NO_SERVICE_LABELS: Record<NoServiceReason, string> = {
  noTimetable: 'No timetable yet',
  noServiceToday: 'No service today',
  finishedToday: 'No more buses today',
};

export interface NoServiceText {
  title: string;
  /** "Next service Mon 6 Sep". Absent when there is no timetable. */
  nextService?: string;
}

/** `indexes` are those of routes or stops that have no departure left today. */
export function getNoServiceReason(
  network: Network,
  indexes: readonly TimeIndex[],
  now: Date,
): NoServiceReason {
  if (indexes.every(index => DAY_TYPES.every(dayType => index[dayType].length === 0))) {
    return 'noTimetable';
  }
  const today = resolveToday(now, network.holidays);
  const hasRunToday = indexes.some(index =>
    index[today.dayType].some(({ route, trip }) => isTripRunning(route, trip, today)),
  );
  return hasRunToday ? 'finishedToday' : 'noServiceToday';
}

/** Keeps one time per route and set of weekdays, of the routes that have dates after `date`. */
function selectDistinctCalendars(times: readonly ScheduledTime[], date: IsoDate): ScheduledTime[] {
  const timeByCalendar = new Map<string, ScheduledTime>();
  for (const time of times) {
    timeByCalendar.set(`${time.route.id} ${time.trip.daysOfWeek?.join()}`, time);
  }
  return [...timeByCalendar.values()].filter(
    ({ route }) => route.serviceRanges?.some(range => range.endDate > date) ?? true,
  );
}

/** Returns the first date after today, within a year, on which a trip of `indexes` runs. */
export function findNextServiceDate(
  network: Network,
  indexes: readonly TimeIndex[],
  now: Date,
): IsoDate | undefined {
  const today = toIsoDate(now);
  const timesByDayType = new Map(
    DAY_TYPES.map(dayType => {
      const times = indexes.flatMap(index => index[dayType]);
      return [dayType, selectDistinctCalendars(times, today)];
    }),
  );
  if ([...timesByDayType.values()].every(times => times.length === 0)) {
    return undefined;
  }
  return findNextServiceDay(today, network.holidays, day =>
    (timesByDayType.get(day.dayType) ?? []).some(({ route, trip }) =>
      isTripRunning(route, trip, day),
    ),
  )?.date;
}

/** Says why `indexes` have no departure left today, and when the service resumes. */
export function describeNoService(
  network: Network,
  indexes: readonly TimeIndex[],
  now: Date,
): NoServiceText {
  const reason = getNoServiceReason(network, indexes, now);
  const title = NO_SERVICE_LABELS[reason];
  if (reason === 'noTimetable') {
    return { title };
  }
  const date = findNextServiceDate(network, indexes, now);
  return { title, nextService: date ? `Next service ${formatDate(date)}` : 'No upcoming service' };
}

export interface NoServiceOnDate extends Required<NoServiceText> {
  nextDate?: IsoDate;
}

/** Says that no trip of `indexes` runs on `date`, and when the service resumes after it. */
export function describeNoServiceOnDate(
  network: Network,
  indexes: readonly TimeIndex[],
  date: IsoDate,
  today: IsoDate,
): NoServiceOnDate {
  const nextDate = findNextServiceDate(network, indexes, toLocalDate(date));
  return {
    title:
      date === today
        ? NO_SERVICE_LABELS.noServiceToday
        : `No service on ${formatDateWithYear(date, today)}`,
    nextService: nextDate
      ? `Next service ${formatDateWithYear(nextDate, today)}`
      : 'No later service',
    nextDate,
  };
}
