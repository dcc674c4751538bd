import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createMemorySettingsStorage } from '../../../test/fakes';
import { getPermission, openPermissionSettings, requestPermission } from './permission';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const library = jest.mocked(notifee);
const { AUTHORIZED, DENIED, NOT_DETERMINED } = AuthorizationStatus;
const { ENABLED, DISABLED } = AndroidNotificationSetting;

function setSystemState({ status = AUTHORIZED, alarm = ENABLED, isChannelBlocked = false }): void {
  const settings = { authorizationStatus: status, android: { alarm } };
  library.getNotificationSettings.mockResolvedValue(settings as NotificationSettings);
  library.isChannelBlocked.mockResolvedValue(isChannelBlocked);
}

function setApiLevel(apiLevel: number): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  setApiLevel(26);
});

test.each([
  ['ios', { status: NOT_DETERMINED }, 'undetermined'],
  ['ios', { status: DENIED }, 'denied'],
  ['ios', {}, 'granted'],
  ['android', { status: DENIED }, 'undetermined'],
  ['android', { isChannelBlocked: true }, 'denied'],
  ['android', { alarm: DISABLED }, 'denied'],
  ['android', {}, 'granted'],
] as const)('on %s before any request, %j is %s', async (platform, state, expectedPermission) => {
  Platform.OS = platform;
  setSystemState(state);

  expect(await getPermission(createMemorySettingsStorage())).toBe(expectedPermission);
});

test('on Android a refused request stays denied', async () => {
  const storage = createMemorySettingsStorage();
  setSystemState({ status: DENIED });

  expect(await requestPermission(storage)).toBe('denied');
  expect(await getPermission(storage)).toBe('denied');
  expect(library.requestPermission).toHaveBeenCalledTimes(1);
});

test.each([
  [{ status: DENIED, alarm: DISABLED }, undefined],
  [{ isChannelBlocked: true }, 'reminders'],
])('for %j the notification settings open with channel %s', async (state, channelId) => {
  setSystemState(state);

  await openPermissionSettings();

  expect(library.openNotificationSettings).toHaveBeenCalledWith(channelId);
});

test('for denied exact alarms the alarm settings open', async () => {
  library.openAlarmPermissionSettings = jest.fn();
  setSystemState({ alarm: DISABLED });

  await openPermissionSettings();

  expect(library.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
});

test("on iOS the app's settings open", async () => {
  Platform.OS = 'ios';

  await openPermissionSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("on Android 7 the app's settings open", async () => {
  setApiLevel(25);
  setSystemState({ status: DENIED });

  await openPermissionSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
