import type { Network } from '../src/domain/network';
import type { Services } from '../src/services/types';
import { openAppStores, type AppStores } from '../src/store/appStores';
import type { Task } from '../src/tasks/Task';
import { REPLACE_OPTIONS } from './dataStores';
import { toImportContent } from './exportFiles';
import { seedNetwork } from './seedNetwork';

export interface StartedTask<TaskType> {
  task: TaskType;
  stores: AppStores;
  stopTask(): void;
  importNetwork(network: Network): void;
}

/** Completes the tasks' requested runs. Requires Jest's fake timers. */
export async function flushTasks(): Promise<void> {
  await jest.advanceTimersByTimeAsync(100);
}

/** Opens the stores, adds `network` to them, and starts one task as a launch does. */
export async function startTask<TaskType extends Task>(
  createTask: (services: Services, stores: AppStores) => TaskType,
  services: Services,
  network?: Network,
): Promise<StartedTask<TaskType>> {
  const stores = await openAppStores(services);
  if (network) {
    seedNetwork(network).seedStores?.(stores);
  }
  const task = createTask(services, stores);
  const stopTask = task.start();
  await flushTasks();
  return {
    task,
    stores,
    stopTask,
    importNetwork: other => stores.actions.importContent(toImportContent(other), REPLACE_OPTIONS),
  };
}
