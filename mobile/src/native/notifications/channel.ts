import notifee, { AndroidImportance, AndroidVisibility } from '@notifee/react-native';

export const CHANNEL_ID = 'reminders';

/** Idempotent, and without effect on iOS. On Android the sound and importance are immutable. */
export async function createReminderChannel(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Departure reminders',
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    sound: 'default',
  });
}
