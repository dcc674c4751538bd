import type { DataStores } from '../../store/appStores';
import { createIsolatedStore, type ReadonlyStore } from '../../store/createIsolatedStore';
import type { SyncCommit, SyncNotice } from '../../store/syncStore';
import type { Task } from '../Task';
import { createAccountActions, removeUnusedToken, type AccountActions } from './accountActions';
import { clearRejections } from './mergeRecords';
import { startScheduler, type SyncScheduler, type SyncServices } from './syncScheduler';
import type { SyncStatus } from './syncStatus';

export interface SyncTask extends Task, AccountActions {
  statusStore: ReadonlyStore<SyncStatus>;
  /** Pauses or resumes sync, and keeps the session. Throws if the storage fails. */
  setEnabled(syncEnabled: boolean): void;
  /** Syncs at once, rejected records included. Never rejects: the status has the outcome. */
  syncNow(): Promise<void>;
  dismissNotices(notices: readonly SyncNotice[]): void;
}

const SESSION_EXPIRED_STATUS: SyncStatus = { syncState: 'error', cause: 'sessionExpired' };

export function createSyncTask(services: SyncServices, stores: DataStores): SyncTask {
  const { networkStore, syncStore } = stores;
  const statusStore = createIsolatedStore<SyncStatus>({
    syncState: syncStore.getState().syncEnabled ? 'syncing' : 'off',
  });
  let scheduler: SyncScheduler | undefined;
  let isStarted = false;
  let isPaused = false;

  function setStatus(status: SyncStatus): void {
    statusStore.setState(status, true);
  }

  function tryCommit(commit: SyncCommit): void {
    try {
      syncStore.commitSync(commit);
    } catch {
      setStatus({ syncState: 'error', cause: 'storage' });
    }
  }

  function expireSession(): void {
    scheduler = undefined;
    const { session, notices } = syncStore.getState();
    if (session === 'active') {
      tryCommit({
        state: { session: 'expired', notices: [...notices, { kind: 'sessionExpired' }] },
      });
    }
  }

  /** A scheduler runs exactly while sync is on and the session is active. */
  function updateScheduler(): void {
    const { syncEnabled, session, account } = syncStore.getState();
    if (isStarted && !isPaused && syncEnabled && session === 'active' && account) {
      scheduler ??= startScheduler({
        services,
        stores,
        deviceId: account.deviceId,
        onStatus: setStatus,
        onSessionExpired: expireSession,
      });
      return;
    }
    scheduler?.stop();
    scheduler = undefined;
    if (!syncEnabled) {
      setStatus({ syncState: 'off' });
    } else if (session !== 'active') {
      setStatus(SESSION_EXPIRED_STATUS);
    }
  }

  async function runWithoutSync(operation: () => Promise<void>): Promise<void> {
    isPaused = true;
    updateScheduler();
    try {
      await operation();
    } finally {
      isPaused = false;
      updateScheduler();
    }
  }

  return {
    ...createAccountActions(services, stores, { runWithoutSync, expireSession }),
    statusStore,

    start() {
      isStarted = true;
      const unsubscribe = syncStore.subscribe(updateScheduler);
      updateScheduler();
      if (syncStore.getState().session === 'none') {
        void removeUnusedToken(services, stores);
      }
      return () => {
        unsubscribe();
        isStarted = false;
        updateScheduler();
      };
    },

    setEnabled: syncEnabled => syncStore.commitSync({ state: { syncEnabled } }),

    async syncNow() {
      tryCommit({ state: {}, records: clearRejections(networkStore.records) });
      await scheduler?.requestSync();
    },

    dismissNotices(dismissedNotices) {
      const dismissed = new Set(dismissedNotices);
      const notices = syncStore.getState().notices.filter(notice => !dismissed.has(notice));
      tryCommit({ state: { notices } });
    },
  };
}
