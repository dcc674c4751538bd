import type { Notifier } from './notifier';

export interface PressQueue {
  report(notificationId: string): void;
  subscribe: Notifier['subscribeToPresses'];
}

/** Passes notification presses to listeners, and holds them while there is none (a cold start). */
export function createPressQueue(): PressQueue {
  const listeners = new Set<(notificationId: string) => void>();
  const queuedIds: string[] = [];

  function report(notificationId: string): void {
    if (listeners.size === 0) {
      queuedIds.push(notificationId);
    }
    listeners.forEach(listener => listener(notificationId));
  }

  return {
    report,
    subscribe(listener) {
      listeners.add(listener);
      queuedIds.splice(0).forEach(report);
      return () => listeners.delete(listener);
    },
  };
}
