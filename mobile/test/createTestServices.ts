import { EmptyAdSlot } from '../dev/EmptyAdSlot';
import type { Services } from '../src/services/types';
import { createFakeBilling } from './fakeBilling';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeLiveActivities } from './fakeLiveActivities';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeClock, createMemorySettingsStorage, createMemoryStorage } from './fakes';
import { createFakeSyncServer } from './fakeSyncServer';
import { createFakeTokenStorage } from './fakeTokenStorage';
import { createFakeWidgetPublisher } from './fakeWidgetPublisher';

/** Tuesday 12 January 2027, 08:06 local time. */
export const TEST_NOW = new Date(2027, 0, 12, 8, 6);

/** Returns the services of an online phone with empty storage, a 24-hour clock and no map key. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const clock = overrides.clock ?? createFakeClock(TEST_NOW);
  return {
    AdSlot: EmptyAdSlot,
    billing: createFakeBilling(clock),
    clock,
    connectivity: { isOnline: () => true, subscribe: () => () => {} },
    dateTimePicker: { presentation: 'dialog', View: () => null },
    device: { uses24HourClock: () => true, openSettings: async () => {} },
    files: {
      pickFile: async () => null,
      shareFiles: async () => {},
      subscribeToOpenedFiles: () => () => {},
    },
    lifecycle: createFakeLifecycle(),
    liveActivities: createFakeLiveActivities(),
    location: { requestPosition: async () => ({ status: 'denied' }) },
    MapView: null,
    notifier: createFakeNotifier(clock),
    placeSearch: { search: async () => [] },
    recordStorage: createMemoryStorage(),
    settingsStorage: createMemorySettingsStorage(),
    syncServer: createFakeSyncServer(),
    tokenStorage: createFakeTokenStorage(),
    widgetPublisher: createFakeWidgetPublisher(),
    ...overrides,
  };
}
