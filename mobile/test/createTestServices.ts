import type { Services } from '../src/services/types';
import { createFakeClock, createMemorySettingsStorage, createMemoryStorage } from './fakes';

/** Tuesday 12 January 2027, 08:06 local time. */
export const TEST_NOW = new Date(2027, 0, 12, 8, 6);

/** Returns the services of an online phone with empty storage, a 24-hour clock and no map key. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    clock: createFakeClock(TEST_NOW),
    connectivity: { isOnline: () => true, subscribe: () => () => {} },
    dateTimePicker: { presentation: 'dialog', View: () => null },
    device: { uses24HourClock: () => true, openSettings: async () => {} },
    files: {
      pickFile: async () => null,
      shareFiles: async () => {},
      subscribeToOpenedFiles: () => () => {},
    },
    location: { requestPosition: async () => ({ status: 'denied' }) },
    MapView: null,
    placeSearch: { search: async () => [] },
    recordStorage: createMemoryStorage(),
    settingsStorage: createMemorySettingsStorage(),
    ...overrides,
  };
}
