import type { Services } from '../../services/types';
import type { AppStores } from '../../store/appStores';
import type { Task } from '../Task';

export type LiveActivityTask = Task;

export function createLiveActivityTask(_services: Services, _stores: AppStores): LiveActivityTask {
  return { start: () => () => {} };
}
