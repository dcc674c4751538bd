import { ALLOWED_DAYS_OF_WEEK } from '../daysOfWeek';
import type { Route } from '../model';
import { applyChanges, type Network } from '../network';
import { isTripRunning, resolveServiceDay } from '../serviceDays';
import { removeStop } from '../stopEdits';
import { getStopTimeIndex, type ScheduledTime } from '../timeIndex';
import { isSameReference } from '../tripTracking';
import { createReminderTarget, isExpired, resolveReminderTime, type Reminder } from './reminder';

const MAX_MOVE_MINUTES = 15;

/** Returns the times of the reminder's route at its stop that could replace it, nearest first. */
export function listSimilarTimes(network: Network, reminder: Reminder): ScheduledTime[] {
  const day = reminder.repeat
    ? undefined
    : resolveServiceDay(reminder.serviceDate, network.holidays);
  const daysOfWeek = reminder.daysOfWeek ?? ALLOWED_DAYS_OF_WEEK[reminder.dayType];
  const isRunning = ({ route, trip }: ScheduledTime): boolean =>
    day
      ? isTripRunning(route, trip, day)
      : daysOfWeek.every(dayOfWeek => trip.daysOfWeek?.includes(dayOfWeek) ?? true);
  return getStopTimeIndex(network, reminder.stopId)
    [day?.dayType ?? reminder.dayType].filter(
      time =>
        time.route.id === reminder.routeId &&
        time.isArrival === reminder.isArrival &&
        isRunning(time),
    )
    .sort((a, b) => measureMove(reminder, a) - measureMove(reminder, b));
}

function measureMove(reminder: Reminder, time: ScheduledTime | undefined): number {
  return time ? Math.abs(time.minutes - reminder.minutes) : Infinity;
}

/** Returns `undefined` when no time is within `MAX_MOVE_MINUTES`, or when two are equally near. */
function findNearestTime(network: Network, reminder: Reminder): ScheduledTime | undefined {
  const [nearest, secondNearest] = listSimilarTimes(network, reminder);
  const distance = measureMove(reminder, nearest);
  return distance <= MAX_MOVE_MINUTES && distance < measureMove(reminder, secondNearest)
    ? nearest
    : undefined;
}

function findCurrentTime(network: Network, reminder: Reminder): ScheduledTime | undefined {
  const { movedFrom, tripId } = reminder;
  const returnedTime =
    movedFrom && movedFrom.tripId !== tripId
      ? resolveReminderTime(network, reminder, movedFrom)
      : undefined;
  return (
    returnedTime ?? resolveReminderTime(network, reminder) ?? findNearestTime(network, reminder)
  );
}

/**
 * Returns `reminder` at its current time in `network`. It is the same object when nothing changes,
 * or when no trip matches ("Needs attention").
 */
export function followTrip(network: Network, reminder: Reminder): Reminder {
  const time = findCurrentTime(network, reminder);
  if (!time) {
    return reminder;
  }
  const { routeId, stopId, tripId, stopIndex, visitIndexes, minutes } = reminder;
  const origin = reminder.movedFrom ?? {
    routeId,
    stopId,
    tripId,
    stopIndex,
    visitIndexes,
    minutes,
  };
  const target = createReminderTarget(time);
  const isUnchanged =
    isSameReference(target, reminder) &&
    target.dayType === reminder.dayType &&
    target.isArrival === reminder.isArrival &&
    target.daysOfWeek?.join() === reminder.daysOfWeek?.join();
  return isUnchanged
    ? reminder
    : { ...reminder, ...target, movedFrom: origin.minutes === time.minutes ? undefined : origin };
}

/** Applies `followTrip` to each of `reminders`, and drops those of deleted routes and the expired. */
export function followTrips(
  network: Network,
  reminders: readonly Reminder[],
  now: Date,
): Reminder[] {
  return reminders
    .filter(reminder => network.routes.has(reminder.routeId))
    .map(reminder => followTrip(network, reminder))
    .filter(reminder => !isExpired(network, reminder, now));
}

/** Whether the stop of `reminder` is on its route in `before`, but not in `after`. */
export function isStopRemoved(before: Network, after: Network, reminder: Reminder): boolean {
  const hasStop = ({ routes }: Network): boolean =>
    routes.get(reminder.routeId)?.stopIds.includes(reminder.stopId) ?? false;
  return hasStop(before) && !hasStop(after);
}

export function acknowledgeMove(reminder: Reminder): Reminder {
  return reminder.movedFrom ? { ...reminder, movedFrom: undefined } : reminder;
}

/**
 * Counts the reminders that removing the visit at `stopIndex` deletes or leaves without a trip.
 * `route` is a draft, which can differ from its version in `network`.
 */
export function countRemindersLostByRemoval(
  reminders: readonly Reminder[],
  route: Route,
  stopIndex: number,
  network: Network,
): number {
  const applyRoute = (value: Route): Network =>
    applyChanges(network, [{ kind: 'route', id: route.id, value }]);
  const before = applyRoute(route);
  const after = applyRoute(removeStop(route, stopIndex));
  return reminders.filter(
    reminder =>
      isStopRemoved(before, after, reminder) ||
      (findCurrentTime(before, reminder) && !findCurrentTime(after, reminder)),
  ).length;
}
