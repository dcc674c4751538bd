import { useStore } from 'zustand';
import { useAppStores } from '../../hooks/useAppStores';
import { useAppTasks } from '../../hooks/useAppTasks';
import type { StoredSyncState } from '../../store/syncStore';
import type { SyncStatus } from '../../tasks/sync/syncStatus';

export function useSyncState(): StoredSyncState {
  return useStore(useAppStores().syncStore);
}

export function useSyncStatus(): SyncStatus {
  return useStore(useAppTasks().syncTask.statusStore);
}
