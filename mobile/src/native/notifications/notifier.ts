import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  MAX_PENDING_NOTIFICATIONS,
  type Notifier,
  type PendingNotification,
} from '../../services/notifier';
import type { SettingsStorage } from '../../services/types';
import { lightTheme } from '../../theme/tokens';
import { CHANNEL_ID, createReminderChannel } from './channel';
import { resetPress, subscribeToPresses } from './events';
import { getPermission, openPermissionSettings, requestPermission } from './permission';

/** Stored with each notification, so that `pending` returns exactly what was scheduled. */
type NotificationData = Record<'title' | 'body' | 'fireAt' | 'scheduledAt', string>;

/** On Android, Notifee renders the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function buildNotification({ id, fireAt, title, body }: PendingNotification): Notification {
  const data: NotificationData = {
    title,
    body,
    fireAt: fireAt.toISOString(),
    scheduledAt: new Date().toISOString(),
  };
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: lightTheme.colors.accent,
      pressAction: { id: 'default' },
      // Android 7 has no channels, and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  };
}

/** Returns the pending notifications in order of scheduling. */
async function listPending(): Promise<PendingNotification[]> {
  const triggers = await notifee.getTriggerNotifications();
  return triggers
    .map(({ notification }) => ({
      id: notification.id!,
      ...(notification.data as NotificationData),
    }))
    .sort((a, b) => Date.parse(a.scheduledAt) - Date.parse(b.scheduledAt))
    .map(({ id, fireAt, title, body }) => ({ id, fireAt: new Date(fireAt), title, body }));
}

async function dropOldestOverLimit(): Promise<void> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  if (pendingIds.length > MAX_PENDING_NOTIFICATIONS) {
    for (const { id } of (await listPending()).slice(0, -MAX_PENDING_NOTIFICATIONS)) {
      await notifee.cancelTriggerNotification(id);
    }
  }
}

async function schedule(id: string, fireAt: Date, title: string, body: string): Promise<void> {
  await createReminderChannel();
  await notifee.createTriggerNotification(buildNotification({ id, fireAt, title, body }), {
    type: TriggerType.TIMESTAMP,
    timestamp: fireAt.getTime(),
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
  resetPress(id);
  await dropOldestOverLimit();
}

export function createNotifier(settingsStorage: SettingsStorage): Notifier {
  return {
    schedule,
    cancel: id => notifee.cancelTriggerNotification(id),
    pending: listPending,
    getPermission: () => getPermission(settingsStorage),
    requestPermission: () => requestPermission(settingsStorage),
    openPermissionSettings,
    subscribeToPresses,
  };
}
