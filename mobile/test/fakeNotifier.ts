import {
  MAX_PENDING_NOTIFICATIONS,
  type NotificationPermission,
  type Notifier,
  type PendingNotification,
} from '../src/services/notifier';
import { createPressQueue } from '../src/services/pressQueue';
import type { Clock } from '../src/services/types';
import { recordCalls, type CallRecorder } from './recordCalls';

type AsyncNotifier = Omit<Notifier, 'subscribeToPresses'>;

export interface FakeNotifier extends Notifier, CallRecorder<AsyncNotifier> {
  /** Like `pending`, but synchronous and not recorded. */
  getPending(): PendingNotification[];
  /** The notifications whose time `clock` has reached, in order of delivery. */
  getDelivered(): PendingNotification[];
  /** `answer` is what the user replies when an `undetermined` permission is requested. */
  setPermission(permission: NotificationPermission, answer?: 'granted' | 'denied'): void;
  /** Simulates a tap. Without a subscriber, it is kept for the next one (a cold start). */
  press(id: string): void;
}

/** The permission starts as `granted`. */
export function createFakeNotifier(clock: Clock): FakeNotifier {
  const presses = createPressQueue();
  const delivered: PendingNotification[] = [];
  let pending: PendingNotification[] = [];
  let permission: NotificationPermission = 'granted';
  let requestAnswer: NotificationPermission = 'granted';

  function deliverDueNotifications(): void {
    const due = pending.filter(({ fireAt }) => fireAt <= clock.getNow());
    pending = pending.filter(notification => !due.includes(notification));
    if (permission === 'granted') {
      delivered.push(...due.sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime()));
    }
  }

  clock.subscribe(deliverDueNotifications);

  return {
    ...recordCalls<AsyncNotifier>({
      async schedule(id, fireAt, title, body) {
        if (fireAt <= clock.getNow()) {
          throw new Error(`fireAt must be in the future, but is ${fireAt.toISOString()}.`);
        }
        const others = pending.filter(notification => notification.id !== id);
        pending = [...others, { id, fireAt, title, body }].slice(-MAX_PENDING_NOTIFICATIONS);
      },
      async cancel(id) {
        pending = pending.filter(notification => notification.id !== id);
      },
      pending: async () => [...pending],
      getPermission: async () => permission,
      async requestPermission() {
        permission = permission === 'undetermined' ? requestAnswer : permission;
        return permission;
      },
      openPermissionSettings: async () => {},
    }),
    subscribeToPresses: presses.subscribe,
    getPending: () => [...pending],
    getDelivered: () => [...delivered],
    setPermission(newPermission, answer = 'granted') {
      permission = newPermission;
      requestAnswer = answer;
    },
    press: presses.report,
  };
}
