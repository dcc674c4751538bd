import { MILLISECONDS_PER_MINUTE } from '../../domain/departures';
import type { PlannedNotification } from '../../domain/reminders/notificationPlan';
import { MAX_PENDING_NOTIFICATIONS, type PendingNotification } from '../../services/notifier';
import type { Services } from '../../services/types';

/** Android's Doze mode can hold a due notification back for this long. */
const MAX_DELIVERY_DELAY_MILLISECONDS = 15 * MILLISECONDS_PER_MINUTE;

export type NotificationServices = Pick<Services, 'clock' | 'notifier'>;

export interface ApplyResult {
  hasFailure: boolean;
  /** False when a notification was omitted, because those awaiting delivery use the capacity. */
  isComplete: boolean;
}

function isSameNotification(pending: PendingNotification, planned: PlannedNotification): boolean {
  return (
    pending.id === planned.id &&
    pending.fireAt.getTime() === planned.fireAt &&
    pending.title === planned.title &&
    pending.body === planned.body
  );
}

function isAwaitingDelivery({ fireAt }: PendingNotification, now: Date): boolean {
  const delay = now.getTime() - fireAt.getTime();
  return delay >= 0 && delay <= MAX_DELIVERY_DELAY_MILLISECONDS;
}

/**
 * Makes the notifier's pending notifications equal to `planned`, nearest first. With
 * `recreatesAll` it also schedules those that look pending: Android drops alarms without updating
 * that list. It never rejects, and a failed call does not stop the others.
 */
export async function applyNotifications(
  { clock, notifier }: NotificationServices,
  planned: readonly PlannedNotification[],
  recreatesAll: boolean,
): Promise<ApplyResult> {
  let hasFailure = false;
  const recordFailure = (): never[] => {
    hasFailure = true;
    return [];
  };

  const pending = await notifier.pending().catch(recordFailure);
  const now = clock.getNow();
  const dueIds = pending.filter(item => isAwaitingDelivery(item, now)).map(({ id }) => id);
  const fitting = planned.slice(0, MAX_PENDING_NOTIFICATIONS - dueIds.length);

  const keptIds = new Set([...dueIds, ...fitting.map(({ id }) => id)]);
  for (const { id } of pending.filter(item => !keptIds.has(item.id))) {
    await notifier.cancel(id).catch(recordFailure);
  }

  const outdated = fitting.filter(
    notification => recreatesAll || !pending.some(item => isSameNotification(item, notification)),
  );
  for (const { id, fireAt, title, body } of outdated) {
    if (fireAt > clock.getNow().getTime()) {
      await notifier.schedule(id, new Date(fireAt), title, body).catch(recordFailure);
    }
  }
  return { hasFailure, isComplete: fitting.length === planned.length };
}
