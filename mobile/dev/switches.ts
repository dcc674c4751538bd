import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { NotificationPermission } from '../src/services/notifier';
import type { PositionResult } from '../src/services/types';
import { DEFAULT_BILLING_SWITCHES, type BillingSwitches } from './fakeBilling';
import { DEFAULT_SERVER_SWITCHES, type MemoryServerSwitches } from './sync/memoryServer';

/** The state of the simulated phone. Stand-ins read it; the dev panel and flows write it. */
export interface Switches extends BillingSwitches, MemoryServerSwitches {
  /** The difference between the running clock and the system time. */
  clockOffsetMs: number;
  /** The epoch time at which the clock is paused, or `null` while it runs. */
  clockPausedAtMs: number | null;
  uses24HourClock: boolean;
  /** The Go server's address, read at launch. `null` uses Metro's proxy to `API_BASE_URL`. */
  apiBaseUrl: string | null;
  /** Read at launch. */
  syncServerSource: 'server' | 'memory';
  placeSearchSource: 'server' | 'fake';
  locationStatus: PositionResult['status'];
  /** Changing it relaunches the app, because a build's map key is constant. */
  hasMapKey: boolean;
  /** Replaces the bundled banner with the empty fake. */
  isAdSlotEmpty: boolean;
  failsStorageWrites: boolean;
  failsSharing: boolean;
  /** While true, a picked or opened file yields no text. */
  pausesFileReads: boolean;
  /** While true, the app stays on its launch screen. */
  pausesSettingsReads: boolean;
  /** While true, the store returns no prices and completes no purchase or restore. */
  pausesStoreRequests: boolean;
  notificationPermission: NotificationPermission;
  /** What the user replies when the app requests an `undetermined` permission. */
  notificationPromptAnswer: 'granted' | 'denied';
  failsNotificationScheduling: boolean;
  failsWidgetWrites: boolean;
  allowsLiveActivities: boolean;
  failsLiveActivities: boolean;
}

const DEFAULT_SWITCHES: Switches = {
  clockOffsetMs: 0,
  clockPausedAtMs: null,
  uses24HourClock: true,
  apiBaseUrl: null,
  syncServerSource: 'server',
  placeSearchSource: 'server',
  locationStatus: 'found',
  hasMapKey: true,
  isAdSlotEmpty: false,
  failsStorageWrites: false,
  failsSharing: false,
  pausesFileReads: false,
  pausesSettingsReads: false,
  pausesStoreRequests: false,
  notificationPermission: 'undetermined',
  notificationPromptAnswer: 'granted',
  failsNotificationScheduling: false,
  failsWidgetWrites: false,
  allowsLiveActivities: true,
  failsLiveActivities: false,
  ...DEFAULT_BILLING_SWITCHES,
  ...DEFAULT_SERVER_SWITCHES,
};

export const useSwitches = create<Switches>()(
  persist(() => DEFAULT_SWITCHES, { name: 'timepoint-preview-switches' }),
);

export function getSwitches(): Switches {
  return useSwitches.getState();
}

export function setSwitches(changes: Partial<Switches>): void {
  useSwitches.setState(changes);
}

/** Calls `listener` when a switch in `names` changes. Returns the unsubscribe function. */
export function subscribeToSwitches(
  names: readonly (keyof Switches)[],
  listener: () => void,
): () => void {
  return useSwitches.subscribe((switches, previousSwitches) => {
    if (names.some(name => switches[name] !== previousSwitches[name])) {
      listener();
    }
  });
}

/** Resolves once the switch `name` is false. */
export async function waitUntilResumed(
  name: 'pausesFileReads' | 'pausesSettingsReads' | 'pausesStoreRequests',
): Promise<void> {
  if (getSwitches()[name]) {
    await new Promise<void>(resolve => {
      const unsubscribe = subscribeToSwitches([name], () => {
        unsubscribe();
        resolve();
      });
    });
  }
}
