import type { Route } from '../../domain/model';
import type { Network } from '../../domain/network';
import { followTrips } from '../../domain/reminders/followTrips';
import type { Reminder } from '../../domain/reminders/reminder';
import type { Clock, Unsubscribe } from '../../services/types';
import type { DataStores } from '../../store/appStores';

export type ReminderStores = Pick<DataStores, 'networkStore' | 'reminderStore'>;

/** Stores `reminders`. After a failed write, the task derives them again on its next run. */
export function tryReplaceReminders(
  { reminderStore }: ReminderStores,
  reminders: readonly Reminder[],
): void {
  try {
    reminderStore.replaceReminders(reminders);
  } catch {
    // The timetable edit is already committed, and must not appear to have failed.
  }
}

/**
 * Updates the stored reminders within each network commit, so that no screen renders a reminder
 * against the wrong timetable. Undo commits the very `Route` object that an edit replaced, which
 * brings back the reminders that the edit removed; an import of the same route does not.
 */
export function subscribeToRouteEdits(stores: ReminderStores, clock: Clock): Unsubscribe {
  const removedByRoute = new WeakMap<Route, Reminder[]>();

  function takeRemovedReminders({ routes }: Network): Reminder[] {
    return [...routes.values()].flatMap(route => {
      const removed = removedByRoute.get(route) ?? [];
      removedByRoute.delete(route);
      return removed;
    });
  }

  return stores.networkStore.subscribe(({ network }, { network: previousNetwork }) => {
    const { reminders } = stores.reminderStore.getState();
    const storedIds = new Set(reminders.map(({ id }) => id));
    const restored = takeRemovedReminders(network).filter(({ id }) => !storedIds.has(id));
    const followed = followTrips(network, [...reminders, ...restored], clock.getNow());

    const followedIds = new Set(followed.map(({ id }) => id));
    for (const removed of reminders.filter(({ id }) => !followedIds.has(id))) {
      const route = previousNetwork.routes.get(removed.routeId);
      if (route) {
        removedByRoute.set(route, [...(removedByRoute.get(route) ?? []), removed]);
      }
    }
    tryReplaceReminders(stores, followed);
  });
}
