import { addDays } from 'date-fns/addDays';
import { getDepartureKey, type Departure } from '../departures';
import type { Network } from '../network';
import { getFireInstant } from './leadTime';
import { iterateReminderDepartures, type Reminder } from './reminder';
import { describeNotification } from './reminderText';

const PLAN_DAY_COUNT = 14;

const ID_PATTERN = /^reminder_([^_]+)_/;

export interface PlannedNotification {
  id: string;
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
}

export interface NotificationPlan {
  /** Nearest first. */
  notifications: PlannedNotification[];
  /** Set when `maxCount` cut the plan short: the `fireAt` of its last notification. */
  coveredUntil?: number;
}

export interface PlanOptions {
  now: Date;
  use24h: boolean;
  maxCount: number;
}

interface Occurrence {
  reminder: Reminder;
  departure: Departure;
  fireAt: number;
}

function createNotificationId({ reminder, departure }: Occurrence): string {
  return `reminder_${reminder.stopId}_${reminder.id}_${departure.serviceDate}`;
}

/** Returns the stop that a tap opens. It is in the id, so it outlives the reminder. */
export function getNotificationStopId(notificationId: string): string | undefined {
  return ID_PATTERN.exec(notificationId)?.[1];
}

/** Returns the occurrences of the next `PLAN_DAY_COUNT` days or, with none, the first after them. */
function listOccurrences(network: Network, reminder: Reminder, now: Date): Occurrence[] {
  const horizon = addDays(now, PLAN_DAY_COUNT).getTime();
  const occurrences: Occurrence[] = [];
  for (const departure of iterateReminderDepartures(network, reminder, now)) {
    const occurrence = { reminder, departure, fireAt: getFireInstant(departure, reminder.leadMin) };
    if (occurrence.fireAt > horizon) {
      return occurrences.length > 0 ? occurrences : [occurrence];
    }
    if (occurrence.fireAt > now.getTime()) {
      occurrences.push(occurrence);
    }
  }
  return occurrences;
}

/** Keeps one occurrence per departure and lead time: two reminders can move to the same trip. */
function removeDuplicates(occurrences: readonly Occurrence[]): Occurrence[] {
  const getKey = ({ departure, fireAt }: Occurrence): string =>
    `${getDepartureKey(departure)}/${fireAt}`;
  return [...new Map(occurrences.map(occurrence => [getKey(occurrence), occurrence])).values()];
}

/** Returns the notifications that should be pending. The order of `reminders` does not matter. */
export function planNotifications(
  network: Network,
  reminders: readonly Reminder[],
  { now, use24h, maxCount }: PlanOptions,
): NotificationPlan {
  const occurrences = removeDuplicates(
    reminders
      .flatMap(reminder => listOccurrences(network, reminder, now))
      .sort((a, b) => a.fireAt - b.fireAt || (a.reminder.id < b.reminder.id ? -1 : 1)),
  );
  const notifications = occurrences.slice(0, maxCount).map(occurrence => ({
    id: createNotificationId(occurrence),
    fireAt: occurrence.fireAt,
    ...describeNotification(network, occurrence.departure, occurrence.reminder.leadMin, use24h),
  }));
  const isTruncated = occurrences.length > maxCount;
  return {
    notifications,
    coveredUntil: isTruncated ? notifications[maxCount - 1]?.fireAt : undefined,
  };
}
