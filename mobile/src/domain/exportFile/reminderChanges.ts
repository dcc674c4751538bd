import type { Route } from '../model';
import { applyChanges, type Network } from '../network';
import { followTrip, isStopRemoved } from '../reminders/followTrips';
import { resolveReminderTime, type Reminder } from '../reminders/reminder';
import type { RouteChange } from './routeChanges';

/** Lists what replacing the network's route with `incoming` would do to that route's reminders. */
export function compareReminders(
  network: Network,
  incoming: Route,
  reminders: readonly Reminder[],
): RouteChange[] {
  const routeReminders = reminders.filter(({ routeId }) => routeId === incoming.id);
  if (routeReminders.length === 0) {
    return [];
  }
  const replaced = applyChanges(network, [{ kind: 'route', id: incoming.id, value: incoming }]);
  return routeReminders
    .sort((a, b) => a.minutes - b.minutes)
    .flatMap((reminder): RouteChange[] => {
      const { minutes } = reminder;
      if (isStopRemoved(network, replaced, reminder)) {
        return [{ kind: 'reminderRemoved', minutes }];
      }
      const followed = followTrip(replaced, reminder);
      if (!resolveReminderTime(replaced, followed)) {
        return [{ kind: 'reminderUnmatched', minutes }];
      }
      return followed.minutes === minutes
        ? []
        : [{ kind: 'reminderMoved', previousMinutes: minutes, minutes: followed.minutes }];
    });
}
