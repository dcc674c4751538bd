import type { IncomingFile } from '../services/files';
import type { Services } from '../services/types';
import { createActions, type Actions } from './actions';
import { openDeletedRoutesStore, type DeletedRoutesStore } from './deletedRoutesStore';
import { recoverJournal } from './journal';
import { openLiveSessionStore, type LiveSessionStore } from './liveSessionStore';
import { openNetworkStore, type NetworkStore } from './networkStore';
import { countQuarantinedValues } from './quarantine';
import { openReminderStore, type ReminderStore } from './reminderStore';
import { openSettingsStore, type SettingsStore } from './settingsStore';
import { migrateStorage, readStorageVersion } from './storageVersion';
import { openSyncStore, type SyncStore } from './syncStore';

export type StoreServices = Pick<
  Services,
  'clock' | 'device' | 'recordStorage' | 'settingsStorage'
>;

export interface DataStores {
  networkStore: NetworkStore;
  deletedRoutesStore: DeletedRoutesStore;
  liveSessionStore: LiveSessionStore;
  reminderStore: ReminderStore;
  syncStore: SyncStore;
  actions: Actions;
  /** How many stored values this launch found unreadable and quarantined. */
  quarantinedCount: number;
}

export interface AppStores extends DataStores {
  settingsStore: SettingsStore;
  /** The files that other apps have opened with this one, by the id that Import receives. */
  openedFiles: Map<string, Promise<IncomingFile>>;
}

/** Throws `NewerStorageVersionError`, before any write, for data from a newer release. */
export function openDataStores({
  recordStorage,
  clock,
}: Pick<Services, 'clock' | 'recordStorage'>): DataStores {
  readStorageVersion(recordStorage);
  recoverJournal(recordStorage);
  migrateStorage(recordStorage);

  const previousQuarantinedCount = countQuarantinedValues(recordStorage);
  const networkStore = openNetworkStore(recordStorage, clock);
  const deletedRoutesStore = openDeletedRoutesStore(recordStorage, clock);
  return {
    networkStore,
    deletedRoutesStore,
    liveSessionStore: openLiveSessionStore(recordStorage, clock),
    reminderStore: openReminderStore(recordStorage, clock),
    syncStore: openSyncStore(recordStorage, clock, networkStore, deletedRoutesStore),
    actions: createActions(networkStore, deletedRoutesStore, clock),
    quarantinedCount: countQuarantinedValues(recordStorage) - previousQuarantinedCount,
  };
}

export async function openAppStores(services: StoreServices): Promise<AppStores> {
  const settingsStore = await openSettingsStore(services.settingsStorage, services.device);
  return { ...openDataStores(services), settingsStore, openedFiles: new Map() };
}
