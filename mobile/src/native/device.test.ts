import { Linking } from 'react-native';
import { createDevice } from './device';
import NativeSystemClock from './specs/NativeSystemClock';

jest.mock('./specs/NativeSystemClock', () => ({ uses24HourClock: jest.fn() }));

test('uses24HourClock reads the system setting on every call', () => {
  const device = createDevice();
  jest.mocked(NativeSystemClock.uses24HourClock).mockReturnValueOnce(true).mockReturnValue(false);

  expect([device.uses24HourClock(), device.uses24HourClock()]).toEqual([true, false]);
});

test("openSettings opens the app's system settings", async () => {
  await createDevice().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
