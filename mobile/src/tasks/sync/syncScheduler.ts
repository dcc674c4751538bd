import { RequestError } from '../../api/request';
import { createSyncApi } from '../../api/sync';
import { MILLISECONDS_PER_MINUTE } from '../../domain/departures';
import type { Services } from '../../services/types';
import type { DataStores } from '../../store/appStores';
import { listenForChanges } from './changeListener';
import { listPendingRecords } from './pushBatch';
import { runSync } from './runSync';
import { getFailureCause, getSettledStatus, type SyncStatus } from './syncStatus';

const EDIT_DELAY_MILLISECONDS = 2000;
const RETRY_DELAYS_MINUTES = [1, 5];
const MAX_RETRY_DELAY_MINUTES = 30;

export type SyncServices = Pick<
  Services,
  'clock' | 'connectivity' | 'lifecycle' | 'syncServer' | 'tokenStorage'
>;

export interface SchedulerOptions {
  services: SyncServices;
  stores: DataStores;
  deviceId: string;
  onStatus(status: SyncStatus): void;
  /** The server has refused the token, or there is none. The scheduler has stopped. */
  onSessionExpired(): void;
}

export interface SyncScheduler {
  /** Resolves when a sync that started after this call has ended. Never rejects. */
  requestSync(): Promise<void>;
  /** Aborts the running sync, which then commits nothing. */
  stop(): void;
}

/** Syncs one session at each trigger, one sync at a time, until it is stopped. */
export function startScheduler(options: SchedulerOptions): SyncScheduler {
  const { services, stores, deviceId } = options;
  const { clock, connectivity, lifecycle, syncServer, tokenStorage } = services;
  const controller = new AbortController();
  const { signal } = controller;

  let token: string | null = null;
  let runningSyncs: Promise<void> | undefined;
  let isSyncRequested = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let timerDueAt = Infinity;
  let stopListening: (() => void) | undefined;
  // A newer release may read a quarantined record, and the server has a corrupt one's synced version.
  let needsFullPull = stores.syncStore.getState().hasUnreadableRecords;

  function reportStatus(status: SyncStatus): void {
    if (!signal.aborted) {
      options.onStatus(status);
    }
  }

  function cancelTimer(): void {
    clearTimeout(timer);
    timerDueAt = Infinity;
  }

  function scheduleSync(delayMilliseconds: number): void {
    cancelTimer();
    timer = setTimeout(requestSync, delayMilliseconds);
    timerDueAt = clock.getNow().getTime() + delayMilliseconds;
  }

  function updateListener(): void {
    if (token === null || signal.aborted || !lifecycle.isForeground() || !connectivity.isOnline()) {
      stopListening?.();
      stopListening = undefined;
    } else {
      stopListening ??= listenForChanges(syncServer, token, requestSync);
    }
  }

  async function syncOnce(): Promise<void> {
    token ??= await tokenStorage.getToken();
    if (token === null) {
      throw new RequestError('unauthorized');
    }
    if (!connectivity.isOnline() || signal.aborted) {
      throw new RequestError('unreachable');
    }
    await runSync({
      api: createSyncApi(syncServer.client, token, signal),
      clock,
      stores,
      deviceId,
      signal,
      endsWithFullPull: needsFullPull,
      onProgress: progress => reportStatus({ syncState: 'syncing', progress }),
    });
    needsFullPull = false;
    updateListener();
  }

  function handleFailure(error: unknown): void {
    const cause = getFailureCause(error, connectivity.isOnline());
    if (cause === 'sessionExpired') {
      stopScheduler();
      options.onSessionExpired();
      return;
    }
    const delayMinutes = RETRY_DELAYS_MINUTES[failureCount] ?? MAX_RETRY_DELAY_MINUTES;
    failureCount += 1;
    scheduleSync(delayMinutes * MILLISECONDS_PER_MINUTE);
    reportStatus({ syncState: 'error', cause, nextRetryAt: timerDueAt });
  }

  async function syncWhileRequested(): Promise<void> {
    while (isSyncRequested && !signal.aborted) {
      isSyncRequested = false;
      cancelTimer();
      reportStatus({ syncState: 'syncing' });
      try {
        await syncOnce();
        failureCount = 0;
        if (!isSyncRequested && !hasPendingRecords()) {
          cancelTimer();
          reportStatus(getSettledStatus(stores.networkStore.records));
        }
      } catch (error) {
        if (!signal.aborted) {
          handleFailure(error);
        }
      }
    }
    runningSyncs = undefined;
  }

  function requestSync(): Promise<void> {
    isSyncRequested = true;
    // Starting a microtask later joins the triggers of one event into one sync.
    runningSyncs ??= Promise.resolve().then(syncWhileRequested);
    return runningSyncs;
  }

  function hasPendingRecords(): boolean {
    return listPendingRecords(stores.networkStore.records).length > 0;
  }

  const unsubscribeFunctions = [
    stores.networkStore.subscribe(() => {
      if (hasPendingRecords()) {
        scheduleSync(EDIT_DELAY_MILLISECONDS);
        if (!runningSyncs) {
          reportStatus({ syncState: 'syncing' });
        }
      }
    }),
    lifecycle.subscribe(() => {
      updateListener();
      // Timers stop in the background, so a pending edit is pushed immediately.
      if (lifecycle.isForeground() || hasPendingRecords()) {
        void requestSync();
      }
    }),
    connectivity.subscribe(() => {
      updateListener();
      if (connectivity.isOnline()) {
        void requestSync();
      }
    }),
    clock.subscribe(() => {
      if (clock.getNow().getTime() >= timerDueAt) {
        void requestSync();
      }
    }),
  ];

  function stopScheduler(): void {
    controller.abort();
    cancelTimer();
    updateListener();
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }

  reportStatus({ syncState: 'syncing' });
  void requestSync();
  return { requestSync, stop: stopScheduler };
}
