import type { Services } from '../../services/types';
import type { AppStores } from '../../store/appStores';
import type { Task } from '../Task';

export type ReminderTask = Task;

export function createReminderTask(_services: Services, _stores: AppStores): ReminderTask {
  return { start: () => () => {} };
}
