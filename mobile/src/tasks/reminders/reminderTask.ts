import { shallow } from 'zustand/vanilla/shallow';
import { followTrips } from '../../domain/reminders/followTrips';
import { planNotifications, type NotificationPlan } from '../../domain/reminders/notificationPlan';
import {
  MAX_PENDING_NOTIFICATIONS,
  type NotificationPermission,
  type Notifier,
} from '../../services/notifier';
import type { Services } from '../../services/types';
import { openAppStores, type AppStores } from '../../store/appStores';
import { createIsolatedStore, type ReadonlyStore } from '../../store/createIsolatedStore';
import { createCoalescedRunner } from '../createCoalescedRunner';
import { createSerialQueue, type Enqueue } from '../createSerialQueue';
import { subscribeToDepartureInputs } from '../subscribeToDepartureInputs';
import type { Task } from '../Task';
import { applyNotifications } from './applyNotifications';
import { subscribeToRouteEdits, tryReplaceReminders } from './subscribeToRouteEdits';

export interface ReminderStatus {
  /** `undefined` until a run has read it. */
  permission?: NotificationPermission;
  /** Whether the last run failed to schedule or cancel a notification. */
  hasFailure: boolean;
  /** See `NotificationPlan`. */
  coveredUntil?: number;
}

/** No method rejects. */
export interface ReminderTask extends Task {
  statusStore: ReadonlyStore<ReminderStatus>;
  /** Shows the system's prompt if the user has not answered it. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** Schedules every planned notification again. */
  recreateNotifications(): Promise<void>;
}

/** The stores of the app that is running with a notifier, if any. */
const runningStores = new WeakMap<Notifier, AppStores>();
const queues = new WeakMap<Notifier, Enqueue>();

/** Keeps the task and a background top-up from changing notifications at the same time. */
function runExclusively(notifier: Notifier, job: () => Promise<void>): Promise<void> {
  const enqueue = queues.get(notifier) ?? createSerialQueue();
  queues.set(notifier, enqueue);
  return enqueue(job);
}

function planFromStores(stores: AppStores, now: Date): NotificationPlan {
  const { network } = stores.networkStore.getState();
  const reminders = followTrips(network, stores.reminderStore.getState().reminders, now);
  const { use24h } = stores.settingsStore.getState();
  return planNotifications(network, reminders, {
    now,
    use24h,
    maxCount: MAX_PENDING_NOTIFICATIONS,
  });
}

/**
 * Schedules the notifications that have come into range, after a delivery in the background. It
 * uses the running app's stores, or else opens them, and edits no reminder.
 */
export function topUpReminders(services: Services): Promise<void> {
  const { clock, notifier } = services;
  return runExclusively(notifier, async () => {
    const stores = runningStores.get(notifier) ?? (await openAppStores(services));
    await applyNotifications(services, planFromStores(stores, clock.getNow()).notifications, false);
  });
}

/** Keeps the reminders consistent with the timetable, and the pending notifications with both. */
export function createReminderTask(services: Services, stores: AppStores): ReminderTask {
  const { clock, notifier } = services;
  const { networkStore, reminderStore } = stores;
  const statusStore = createIsolatedStore<ReminderStatus>({
    permission: undefined,
    hasFailure: false,
    coveredUntil: undefined,
  });
  let needsRecreation = true;
  /** The last plan that was applied in full, as JSON. */
  let appliedPlanJson: string | undefined;

  /** Notifies subscribers only of a difference, since every edit causes a run. */
  function updateStatus(changes: Partial<ReminderStatus>): void {
    const status = statusStore.getState();
    if (!shallow(status, { ...status, ...changes })) {
      statusStore.setState(changes);
    }
  }

  async function updateNotifications(): Promise<void> {
    const now = clock.getNow();
    const { network } = networkStore.getState();
    tryReplaceReminders(stores, followTrips(network, reminderStore.getState().reminders, now));

    const { notifications, coveredUntil } = planFromStores(stores, now);
    const planJson = JSON.stringify(notifications);
    updateStatus({ coveredUntil });
    if (planJson === appliedPlanJson && !needsRecreation) {
      return;
    }

    const recreatesAll = needsRecreation;
    needsRecreation = false;
    updateStatus({ permission: await notifier.getPermission().catch(() => undefined) });
    const { hasFailure, isComplete } = await applyNotifications(
      services,
      notifications,
      recreatesAll,
    );
    appliedPlanJson = isComplete && !hasFailure ? planJson : undefined;
    updateStatus({ hasFailure });
  }

  const runner = createCoalescedRunner(
    () => runExclusively(notifier, updateNotifications),
    () => updateStatus({ hasFailure: true }),
  );

  function recreateNotifications(): Promise<void> {
    needsRecreation = true;
    return runner.requestRun();
  }

  async function readOrRequestPermission(): Promise<NotificationPermission> {
    const permission = await notifier.getPermission();
    return permission === 'undetermined' ? notifier.requestPermission() : permission;
  }

  return {
    statusStore,
    recreateNotifications,
    openPermissionSettings: () => notifier.openPermissionSettings().catch(() => {}),

    async requestPermission() {
      const permission = await readOrRequestPermission().catch(() => 'denied' as const);
      if (permission !== statusStore.getState().permission) {
        updateStatus({ permission });
        void recreateNotifications();
      }
      return permission === 'granted';
    },

    start() {
      const unsubscribeFunctions = [
        subscribeToRouteEdits(stores, clock),
        reminderStore.subscribe(() => runner.requestRun()),
        subscribeToDepartureInputs(services, stores, {
          onDataChange: runner.requestRun,
          onTimeChange: recreateNotifications,
        }),
      ];
      runningStores.set(notifier, stores);
      void recreateNotifications();
      return () => {
        unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
        runningStores.delete(notifier);
        runner.cancelRun();
      };
    },
  };
}
