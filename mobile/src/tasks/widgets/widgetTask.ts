import type { Services } from '../../services/types';
import type { AppStores } from '../../store/appStores';
import type { Task } from '../Task';

export type WidgetTask = Task;

export function createWidgetTask(_services: Services, _stores: AppStores): WidgetTask {
  return { start: () => () => {} };
}
