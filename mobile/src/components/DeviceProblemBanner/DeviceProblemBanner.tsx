import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppTasks } from '../../hooks/useAppTasks';
import { useToast } from '../../hooks/useToast';
import { Banner } from '../Banner/Banner';

/** Renders nothing unless the widgets or a Live Activity could not be updated. */
export function DeviceProblemBanner(): ReactElement | null {
  const { liveActivityTask, widgetTask } = useAppTasks();
  const toast = useToast();
  const hasWidgetFailure = useStore(widgetTask.failureStore, state => state.hasFailed);
  const hasLiveFailure = useStore(liveActivityTask.failureStore, state => state.hasFailed);
  if (!hasWidgetFailure && !hasLiveFailure) {
    return null;
  }

  async function retryTasks(): Promise<void> {
    const tasks = [widgetTask, liveActivityTask];
    await Promise.all(tasks.map(task => task.requestRun()));
    if (tasks.some(task => task.failureStore.getState().hasFailed)) {
      toast.show({ message: 'That didn’t work. Check your free storage, or restart Timepoint.' });
    }
  }

  const subjects = [hasWidgetFailure && 'widgets', hasLiveFailure && 'live countdown'];
  return (
    <Banner
      variant="warning"
      title={`Couldn’t update your ${subjects.filter(Boolean).join(' or ')}`}
      message="Times outside the app may be out of date. Your timetables are saved."
      action={{ label: 'Try again', onPress: retryTasks }}
    />
  );
}
