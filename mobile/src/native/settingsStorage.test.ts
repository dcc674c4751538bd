import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createSettingsStorage } from './settingsStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

test('createSettingsStorage opens the database "settings"', () => {
  createSettingsStorage();

  expect(createAsyncStorage).toHaveBeenCalledWith('settings');
});
