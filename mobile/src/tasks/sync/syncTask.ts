import type { Services } from '../../services/types';
import type { AppStores } from '../../store/appStores';
import type { Task } from '../Task';

export type SyncTask = Task;

export function createSyncTask(_services: Services, _stores: AppStores): SyncTask {
  return { start: () => () => {} };
}
