import { useStore } from 'zustand';
import type { Reminder } from '../domain/reminders/reminder';
import type { ReminderStatus } from '../tasks/reminders/reminderTask';
import { useAppStores } from './useAppStores';
import { useAppTasks } from './useAppTasks';

export function useReminders(): readonly Reminder[] {
  return useStore(useAppStores().reminderStore, state => state.reminders);
}

export function useReminderStatus(): ReminderStatus {
  return useStore(useAppTasks().reminderTask.statusStore);
}
