import type { Services } from '../services/types';
import type { AppStores } from '../store/appStores';
import { createEntitlementTask, type EntitlementTask } from './entitlement/entitlementTask';
import { createLiveActivityTask, type LiveActivityTask } from './liveActivity/liveActivityTask';
import { createReminderTask, type ReminderTask } from './reminders/reminderTask';
import { createSyncTask, type SyncTask } from './sync/syncTask';
import type { Task } from './Task';
import { createWidgetTask, type WidgetTask } from './widgets/widgetTask';

export interface AppTasks {
  entitlementTask: EntitlementTask;
  liveActivityTask: LiveActivityTask;
  reminderTask: ReminderTask;
  syncTask: SyncTask;
  widgetTask: WidgetTask;
}

/** Has no side effects: nothing runs before `startAppTasks`. */
export function createAppTasks(services: Services, stores: AppStores): AppTasks {
  return {
    entitlementTask: createEntitlementTask(services, stores),
    liveActivityTask: createLiveActivityTask(services, stores),
    reminderTask: createReminderTask(services, stores),
    syncTask: createSyncTask(services, stores),
    widgetTask: createWidgetTask(services, stores),
  };
}

/** Returns a function that stops all tasks. */
export function startAppTasks(tasks: AppTasks): () => void {
  const stopFunctions = Object.values(tasks).map((task: Task) => task.start());
  return () => stopFunctions.forEach(stop => stop());
}
