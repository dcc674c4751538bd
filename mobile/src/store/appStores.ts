import type { IncomingFile } from '../services/files';
import type { Services } from '../services/types';
import { createActions, type Actions } from './actions';
import { openDeletedRoutesStore, type DeletedRoutesStore } from './deletedRoutesStore';
import { recoverJournal } from './journal';
import { openLiveSessionStore, type LiveSessionStore } from './liveSessionStore';
import { openNetworkStore, type NetworkStore } from './networkStore';
import { planQuarantine } from './quarantine';
import { openReminderStore, type ReminderStore } from './reminderStore';
import { openSettingsStore, type SettingsStore } from './settingsStore';
import { migrateStorage } from './storageVersion';
import { openSyncStore, type SyncStore } from './syncStore';
import { createValueLoader } from './valueLoader';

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
  migrateStorage(recordStorage);
  const loader = createValueLoader(recordStorage, recoverJournal(recordStorage));

  const networkStore = openNetworkStore(recordStorage, loader, clock);
  const deletedRoutesStore = openDeletedRoutesStore(recordStorage, loader, clock);
  const liveSessionStore = openLiveSessionStore(recordStorage, loader);
  const reminderStore = openReminderStore(recordStorage, loader);
  const syncStore = openSyncStore(loader, networkStore, deletedRoutesStore);

  const quarantinedCount = loader.unreadableTextByKey.size;
  if (quarantinedCount > 0) {
    // A failed write fails the launch, because an edit could otherwise overwrite such a value.
    syncStore.commitSync({
      state: { hasUnreadableRecords: true },
      extraWrites: planQuarantine(loader.unreadableTextByKey, clock.getNow()),
    });
  }
  return {
    networkStore,
    deletedRoutesStore,
    liveSessionStore,
    reminderStore,
    syncStore,
    actions: createActions(networkStore, deletedRoutesStore, clock),
    quarantinedCount,
  };
}

export async function openAppStores(services: StoreServices): Promise<AppStores> {
  const settingsStore = await openSettingsStore(services.settingsStorage, services.device);
  return { ...openDataStores(services), settingsStore, openedFiles: new Map() };
}
