import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { MAX_PENDING_NOTIFICATIONS, type Notifier } from '../../src/services/notifier';
import { createPressQueue } from '../../src/services/pressQueue';
import { getSwitches, setSwitches } from '../switches';
import { subscribeToTicks } from '../useClockTime';
import { clock } from './clock';
import { device } from './device';

export interface StoredNotification {
  id: string;
  fireAtMs: number;
  title: string;
  body: string;
}

export interface NotificationLists {
  /** In order of scheduling. */
  pending: StoredNotification[];
  /** In order of delivery. */
  delivered: StoredNotification[];
}

const EMPTY_LISTS: NotificationLists = { pending: [], delivered: [] };
const presses = createPressQueue();

export const useNotifications = create<NotificationLists>()(
  persist(() => EMPTY_LISTS, { name: 'timepoint-preview-notifications' }),
);

function omitNotification(notifications: StoredNotification[], id: string): StoredNotification[] {
  return notifications.filter(notification => notification.id !== id);
}

export function sortByFireTime(notifications: StoredNotification[]): StoredNotification[] {
  return [...notifications].sort((a, b) => a.fireAtMs - b.fireAtMs);
}

function deliverDueNotifications(): void {
  const { pending, delivered } = useNotifications.getState();
  const due = pending.filter(({ fireAtMs }) => fireAtMs <= clock.getNow().getTime());
  if (due.length > 0) {
    const isAllowed = getSwitches().notificationPermission === 'granted';
    const earlier = delivered.filter(({ id }) => !due.some(notification => notification.id === id));
    useNotifications.setState({
      pending: pending.filter(notification => !due.includes(notification)),
      delivered: isAllowed ? [...earlier, ...sortByFireTime(due)] : delivered,
    });
  }
}

/** Delivers notifications as the clock passes them, for as long as the page is open. */
export function startNotificationDelivery(): void {
  deliverDueNotifications();
  subscribeToTicks(deliverDueNotifications);
}

export function pressNotification(id: string): void {
  useNotifications.setState(({ delivered }) => ({ delivered: omitNotification(delivered, id) }));
  presses.report(id);
}

export function clearNotifications(): void {
  useNotifications.setState(EMPTY_LISTS);
}

export const notifier: Notifier = {
  async schedule(id, fireAt, title, body) {
    if (getSwitches().failsNotificationScheduling) {
      throw new Error(`Cannot schedule "${id}": the failsNotificationScheduling switch is on.`);
    }
    if (fireAt <= clock.getNow()) {
      throw new Error(`fireAt must be in the future, but is ${fireAt.toISOString()}.`);
    }
    const others = omitNotification(useNotifications.getState().pending, id);
    const pending = [...others, { id, fireAtMs: fireAt.getTime(), title, body }];
    useNotifications.setState({ pending: pending.slice(-MAX_PENDING_NOTIFICATIONS) });
  },
  async cancel(id) {
    deliverDueNotifications();
    useNotifications.setState(({ pending }) => ({ pending: omitNotification(pending, id) }));
  },
  async pending() {
    deliverDueNotifications();
    return useNotifications
      .getState()
      .pending.map(({ fireAtMs, ...fields }) => ({ ...fields, fireAt: new Date(fireAtMs) }));
  },
  getPermission: async () => getSwitches().notificationPermission,
  async requestPermission() {
    if (getSwitches().notificationPermission === 'undetermined') {
      setSwitches({ notificationPermission: getSwitches().notificationPromptAnswer });
    }
    return getSwitches().notificationPermission;
  },
  openPermissionSettings: device.openSettings,
  subscribeToPresses: presses.subscribe,
};
