import type { Clock, RecordStorage } from '../services/types';

export type ReminderStore = object;

export function openReminderStore(_storage: RecordStorage, _clock: Clock): ReminderStore {
  return {};
}
