import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { NotificationPermission } from '../../services/notifier';
import type { SettingsStorage } from '../../services/types';
import { CHANNEL_ID } from './channel';

/** Android reports a permission that was never requested as denied, so the app records the request. */
const HAS_REQUESTED_KEY = 'hasRequestedNotificationPermission';

/** Below this Android API level, Notifee opens the list of all apps as the notification settings. */
const NOTIFICATION_SETTINGS_API_LEVEL = 26;

type Restriction = 'notRequested' | 'notifications' | 'channel' | 'exactAlarms';

/** Returns the first restriction that prevents a reminder from arriving on time. */
async function findRestriction(): Promise<Restriction | undefined> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'notRequested';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return 'notifications';
  }
  if (await notifee.isChannelBlocked(CHANNEL_ID)) {
    return 'channel';
  }
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'exactAlarms' : undefined;
}

export async function getPermission(storage: SettingsStorage): Promise<NotificationPermission> {
  const restriction = await findRestriction();
  if (restriction === undefined) {
    return 'granted';
  }
  if (restriction === 'notifications' && Platform.OS === 'android') {
    return (await storage.getItem(HAS_REQUESTED_KEY)) ? 'denied' : 'undetermined';
  }
  return restriction === 'notRequested' ? 'undetermined' : 'denied';
}

export async function requestPermission(storage: SettingsStorage): Promise<NotificationPermission> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false });
  await storage.setItem(HAS_REQUESTED_KEY, 'true');
  return getPermission(storage);
}

export async function openPermissionSettings(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < NOTIFICATION_SETTINGS_API_LEVEL) {
    return Linking.openSettings();
  }
  const restriction = await findRestriction();
  return restriction === 'exactAlarms'
    ? notifee.openAlarmPermissionSettings()
    : notifee.openNotificationSettings(restriction === 'channel' ? CHANNEL_ID : undefined);
}
