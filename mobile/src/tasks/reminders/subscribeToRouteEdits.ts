import type { Route } from '../../domain/model';
import type { Network } from '../../domain/network';
import { followTrips, isStopRemoved } from '../../domain/reminders/followTrips';
import type { Reminder } from '../../domain/reminders/reminder';
import type { Clock, Unsubscribe } from '../../services/types';
import type { DataStores } from '../../store/appStores';
import { getRecordKey } from '../../store/records';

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
 * Updates the stored reminders within each commit of routes or holidays, so that no screen renders
 * a reminder against the wrong timetable. Undo commits the same `Route` object that an edit
 * replaced, which restores the reminders that the edit removed; an import of the route does not.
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

  function isEditedLocally(routeId: string): boolean {
    const key = getRecordKey({ kind: 'route', id: routeId });
    return stores.networkStore.records.get(key)?.isDirty ?? false;
  }

  return stores.networkStore.subscribe(({ network }, { network: previousNetwork }) => {
    if (
      network.routes === previousNetwork.routes &&
      network.holidays === previousNetwork.holidays
    ) {
      return;
    }
    const { reminders } = stores.reminderStore.getState();
    const storedIds = new Set(reminders.map(({ id }) => id));
    const restored = takeRemovedReminders(network).filter(({ id }) => !storedIds.has(id));
    // A local edit warns before it removes a stop. After a pull, the reminder needs attention.
    const kept = reminders.filter(
      reminder =>
        !(isEditedLocally(reminder.routeId) && isStopRemoved(previousNetwork, network, reminder)),
    );
    const followed = followTrips(network, [...kept, ...restored], clock.getNow());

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
