import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useServices } from '../services/ServicesContext';
import { createAppTasks, startAppTasks, type AppTasks } from '../tasks/appTasks';
import { useAppStores } from './useAppStores';

const AppTasksContext = createContext<AppTasks | null>(null);

/** Runs the background tasks while it is mounted. */
export function AppTasksProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const stores = useAppStores();
  const tasks = useMemo(() => createAppTasks(services, stores), [services, stores]);
  useEffect(() => startAppTasks(tasks), [tasks]);
  return <AppTasksContext value={tasks}>{children}</AppTasksContext>;
}

export function useAppTasks(): AppTasks {
  const tasks = useContext(AppTasksContext);
  if (!tasks) {
    throw new Error('useAppTasks requires an AppTasksProvider.');
  }
  return tasks;
}
