export const MAX_PENDING_NOTIFICATIONS = 60;

/** `denied` also covers a blocked channel and, on Android, denied exact alarms. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface PendingNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

/**
 * Local notifications. It holds at most `MAX_PENDING_NOTIFICATIONS`, and drops the one that was
 * scheduled first, so cancel obsolete notifications before scheduling new ones.
 */
export interface Notifier {
  /** Replaces a pending notification that has the same `id`. Rejects when `fireAt` has passed. */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<void>;
  /** Leaves a delivered notification on screen. */
  cancel(id: string): Promise<void>;
  pending(): Promise<PendingNotification[]>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the system page of whichever permission is missing. */
  openPermissionSettings(): Promise<void>;
  /** Reports the id of each tapped notification once, including the tap that launched the app. */
  subscribeToPresses(listener: (id: string) => void): () => void;
}
