import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { SettingsStorage } from '../services/types';

export function createSettingsStorage(): SettingsStorage {
  return createAsyncStorage('settings');
}
