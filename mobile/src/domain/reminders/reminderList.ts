import type { Departure } from '../departures';
import type { Route } from '../model';
import type { Network } from '../network';
import { findNextRun } from '../tripRuns';
import { listSimilarTimes } from './followTrips';
import { isExpired, iterateReminderDepartures, type Reminder } from './reminder';

const REPLACEMENT_COUNT = 3;

export interface ReminderEntry {
  reminder: Reminder;
  route: Route;
  /** The next bus. Without one, the reminder needs attention. */
  departure: Departure | undefined;
}

/** Lists the reminders that have not expired: those that need attention, then by their next bus. */
export function listReminderEntries(
  network: Network,
  reminders: readonly Reminder[],
  now: Date,
): ReminderEntry[] {
  const getSortKey = ({ reminder, departure }: ReminderEntry): number =>
    departure?.departsAt ?? reminder.minutes;
  return reminders
    .flatMap(reminder => {
      const route = network.routes.get(reminder.routeId);
      const [departure] = iterateReminderDepartures(network, reminder, now);
      return route && !isExpired(network, reminder, now) ? { reminder, route, departure } : [];
    })
    .sort((a, b) => getSortKey(a) - getSortKey(b));
}

/** Returns the nearest buses that `reminder` could move to, in order of their clock times. */
export function listReplacements(network: Network, reminder: Reminder, now: Date): Departure[] {
  const isAccepted = ({ serviceDate }: Departure): boolean =>
    reminder.repeat || serviceDate >= reminder.serviceDate;
  return listSimilarTimes(network, reminder)
    .slice(0, REPLACEMENT_COUNT)
    .flatMap(time => findNextRun(network.holidays, time, now, isAccepted) ?? [])
    .sort((a, b) => a.minutes - b.minutes);
}
