import { ISO_DATE_PATTERN } from '../dates';
import type { DaysOfWeek } from '../daysOfWeek';
import { floorToMinute, type Departure } from '../departures';
import { createId } from '../ids';
import { MAX_LEAD_MINUTES } from '../limits';
import { DAY_TYPES, type DayType, type IsoDate } from '../model';
import type { Network } from '../network';
import { resolveServiceDay, toInstant } from '../serviceDays';
import type { ScheduledTime } from '../timeIndex';
import { getTripDayType, iterateRuns } from '../tripRuns';
import {
  createVisitReference,
  isSameVisit,
  isVisitReference,
  resolveDeparture,
  resolveVisit,
  type VisitReference,
} from '../tripTracking';
import type { ReminderOptions } from './leadTime';

/** A visit, with what is needed to find a similar one once its trip is gone. */
export interface ReminderTarget extends VisitReference {
  dayType: DayType;
  daysOfWeek?: DaysOfWeek;
  isArrival: boolean;
}

export type Reminder = ReminderTarget & {
  id: string;
  leadMin: number;
  /** The visit before the timetable changed its time. Set until the user dismisses the notice. */
  movedFrom?: VisitReference;
} & ({ repeat: true } | { repeat: false; serviceDate: IsoDate });

export function createReminderTarget(time: ScheduledTime): ReminderTarget {
  return {
    // Spread over an earlier target, these clear the fields that the reference omits.
    stopIndex: undefined,
    visitIndexes: undefined,
    ...createVisitReference(time),
    dayType: getTripDayType(time),
    daysOfWeek: time.trip.daysOfWeek,
    isArrival: time.isArrival,
  };
}

export function createReminder(
  departure: Departure,
  { leadMin, repeat }: ReminderOptions,
  id: string = createId(),
): Reminder {
  const fields = { ...createReminderTarget(departure), id, leadMin };
  return repeat ? { ...fields, repeat } : { ...fields, repeat, serviceDate: departure.serviceDate };
}

export function isReminder(value: unknown): value is Reminder {
  if (!isVisitReference(value)) {
    return false;
  }
  const reminder = value as Reminder;
  const { id, leadMin, dayType, daysOfWeek, movedFrom } = reminder;
  return (
    typeof id === 'string' &&
    Number.isInteger(leadMin) &&
    leadMin >= 1 &&
    leadMin <= MAX_LEAD_MINUTES &&
    DAY_TYPES.includes(dayType) &&
    Array.isArray(daysOfWeek ?? []) &&
    (movedFrom === undefined || isVisitReference(movedFrom)) &&
    (reminder.repeat === true || ISO_DATE_PATTERN.test(reminder.serviceDate))
  );
}

/** Returns the reminder that covers `departure`: a repeating one, or a one-off for its date. */
export function findReminder(
  reminders: readonly Reminder[],
  departure: Departure,
): Reminder | undefined {
  const visit = createVisitReference(departure);
  return reminders.find(
    reminder =>
      isSameVisit(reminder, visit) &&
      (reminder.repeat || reminder.serviceDate === departure.serviceDate),
  );
}

/** Adds `saved` and removes its earlier version and the reminders that it would duplicate. */
export function upsertReminder(reminders: readonly Reminder[], saved: Reminder): Reminder[] {
  const isDuplicate = (other: Reminder): boolean =>
    isSameVisit(other, saved) &&
    (saved.repeat || (!other.repeat && other.serviceDate === saved.serviceDate));
  return [...reminders.filter(other => other.id !== saved.id && !isDuplicate(other)), saved];
}

/** Whether `reminder` is a one-off whose bus has left. */
export function isExpired({ holidays }: Network, reminder: Reminder, now: Date): boolean {
  return (
    !reminder.repeat &&
    toInstant(resolveServiceDay(reminder.serviceDate, holidays), reminder.minutes) <
      floorToMinute(now)
  );
}

/** Resolves `visit` for `reminder`. For a one-off, the trip must also run on its date. */
export function resolveReminderTime(
  network: Network,
  reminder: Reminder,
  visit: VisitReference = reminder,
): ScheduledTime | undefined {
  return reminder.repeat
    ? resolveVisit(network, visit)
    : resolveDeparture(network, visit, reminder.serviceDate);
}

/** Yields the upcoming departures that `reminder` is for; none when it needs attention. */
export function* iterateReminderDepartures(
  network: Network,
  reminder: Reminder,
  now: Date,
): Generator<Departure> {
  if (reminder.repeat) {
    const visit = resolveVisit(network, reminder);
    yield* visit ? iterateRuns(network.holidays, visit, now) : [];
    return;
  }
  const departure = resolveDeparture(network, reminder, reminder.serviceDate);
  if (departure && departure.departsAt >= floorToMinute(now)) {
    yield departure;
  }
}
