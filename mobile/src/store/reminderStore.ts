import { isReminder, upsertReminder, type Reminder } from '../domain/reminders/reminder';
import type { RecordStorage } from '../services/types';
import { createIsolatedStore, type ReadonlyStore } from './createIsolatedStore';
import { commitWrites } from './journal';
import type { ValueLoader } from './valueLoader';

const KEY_PREFIX = 'reminder/';

export interface ReminderState {
  reminders: readonly Reminder[];
}

/** This device's reminders. Each edit is one atomic commit: if it throws, nothing has changed. */
export interface ReminderStore extends ReadonlyStore<ReminderState> {
  saveReminder(reminder: Reminder): void;
  deleteReminder(reminderId: string): void;
  /** Writes the reminders that are new objects. With no difference, subscribers are not called. */
  replaceReminders(reminders: readonly Reminder[]): void;
}

function isStoredReminder(value: unknown, key: string): value is Reminder {
  return isReminder(value) && KEY_PREFIX + value.id === key;
}

export function openReminderStore(storage: RecordStorage, loader: ValueLoader): ReminderStore {
  const stored = loader.loadValues(KEY_PREFIX, isStoredReminder);
  const { getState, getInitialState, setState, subscribe } = createIsolatedStore<ReminderState>({
    reminders: [...stored.values()],
  });

  function replaceReminders(reminders: readonly Reminder[]): void {
    const previous = new Set(getState().reminders);
    const writes = new Map<string, string | null>();
    previous.forEach(({ id }) => writes.set(KEY_PREFIX + id, null));
    for (const reminder of reminders) {
      if (previous.has(reminder)) {
        writes.delete(KEY_PREFIX + reminder.id);
      } else {
        writes.set(KEY_PREFIX + reminder.id, JSON.stringify(reminder));
      }
    }
    if (writes.size > 0) {
      commitWrites(storage, writes);
      setState({ reminders });
    }
  }

  return {
    getState,
    getInitialState,
    subscribe,
    replaceReminders,
    saveReminder: reminder => replaceReminders(upsertReminder(getState().reminders, reminder)),
    deleteReminder: reminderId =>
      replaceReminders(getState().reminders.filter(({ id }) => id !== reminderId)),
  };
}
