import notifee, { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native';
import type { Notification, Trigger } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createMemorySettingsStorage } from '../../../test/fakes';
import { createNotifier } from './notifier';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const FIRE_AT = new Date('2027-01-12T08:16:00Z');
const library = jest.mocked(notifee);
const notifier = createNotifier(createMemorySettingsStorage());
const triggers = new Map<string, { notification: Notification; trigger: Trigger }>();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-01-12T08:06:00Z') });
  Platform.OS = 'ios';
  triggers.clear();
  library.createTriggerNotification.mockImplementation(async (notification, trigger) => {
    triggers.set(notification.id!, { notification, trigger });
    return notification.id!;
  });
  library.cancelTriggerNotification.mockImplementation(async id => {
    triggers.delete(id);
  });
  library.getTriggerNotificationIds.mockImplementation(async () => [...triggers.keys()]);
  // The platforms return them in no defined order.
  library.getTriggerNotifications.mockImplementation(async () => [...triggers.values()].reverse());
});

afterEach(() => jest.useRealTimers());

test('a notification uses an exact alarm that fires while the phone is idle', async () => {
  await notifier.schedule('a', FIRE_AT, 'Title', 'Body');

  expect(triggers.get('a')?.trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: FIRE_AT.getTime(),
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test('a notification is time-sensitive, audible and tappable', async () => {
  await notifier.schedule('a', FIRE_AT, 'Title', 'Body');

  expect(triggers.get('a')?.notification).toMatchObject({
    title: 'Title',
    body: 'Body',
    android: { channelId: 'reminders', pressAction: { id: 'default' } },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  });
});

test('the channel has high importance and a sound', async () => {
  await notifier.schedule('a', FIRE_AT, 'Title', 'Body');

  expect(library.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({
      id: 'reminders',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
  );
});

test.each([
  ['android', '&lt;b>A &amp; B'],
  ['ios', '<b>A & B'],
] as const)('on %s, markup in a name stays text', async (platform, expectedText) => {
  Platform.OS = platform;

  await notifier.schedule('a', FIRE_AT, '<b>A & B', '<b>A & B');

  expect(triggers.get('a')?.notification).toMatchObject({
    title: expectedText,
    body: expectedText,
  });
});

test('pending returns the notification as it was scheduled', async () => {
  Platform.OS = 'android';

  await notifier.schedule('a', FIRE_AT, 'A & B', 'Body');

  expect(await notifier.pending()).toEqual([
    { id: 'a', fireAt: FIRE_AT, title: 'A & B', body: 'Body' },
  ]);
});

test('the 61st notification drops the one that was scheduled first', async () => {
  for (let index = 0; index <= 60; index += 1) {
    await notifier.schedule(`id-${index}`, FIRE_AT, 'Title', 'Body');
    jest.advanceTimersByTime(1);
  }

  expect(library.cancelTriggerNotification.mock.calls).toEqual([['id-0']]);
});

test('cancel removes the trigger and leaves a delivered notification', async () => {
  await notifier.cancel('a');

  expect(library.cancelTriggerNotification).toHaveBeenCalledWith('a');
  expect(library.cancelNotification).not.toHaveBeenCalled();
});

test('a synchronous validation error of Notifee becomes a rejection', async () => {
  library.createTriggerNotification.mockImplementation(() => {
    throw new Error('date must be in the future');
  });

  await expect(notifier.schedule('a', new Date(0), 'Title', 'Body')).rejects.toThrow('future');
});
