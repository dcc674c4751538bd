import notifee, { EventType, type Event } from '@notifee/react-native';
import { createPressQueue } from '../../services/pressQueue';

const presses = createPressQueue();

/** One tap can arrive as the initial notification, and as a foreground or background event. */
const reportedIds = new Set<string>();

export const subscribeToPresses = presses.subscribe;

/** Lets a notification that is scheduled again under `id` report its own tap. */
export function resetPress(id: string): void {
  reportedIds.delete(id);
}

function reportPress(id: string | undefined): void {
  if (id !== undefined && !reportedIds.has(id)) {
    reportedIds.add(id);
    presses.report(id);
  }
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) {
    reportPress(detail.notification?.id);
  }
}

/**
 * Call this once, at the top level of an entry point: Android also runs that file without any
 * screen, to report a delivery. `onBackgroundDelivery` then runs, and the process stays alive until
 * it settles. iOS reports no delivery in the background.
 */
export function registerNotificationEvents(onBackgroundDelivery: () => Promise<void>): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => {
    handleEvent(event);
    if (event.type === EventType.DELIVERED) {
      await onBackgroundDelivery();
    }
  });
  void notifee.getInitialNotification().then(initial => reportPress(initial?.notification.id));
}
