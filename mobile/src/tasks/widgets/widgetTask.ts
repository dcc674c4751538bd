import { endOfDay } from 'date-fns/endOfDay';
import type { Services } from '../../services/types';
import type { AppStores } from '../../store/appStores';
import { createCoalescedRunner } from '../createCoalescedRunner';
import { subscribeToDepartureInputs } from '../subscribeToDepartureInputs';
import type { Task } from '../Task';
import { createFailureStore, type RetryableTask } from '../taskFailures';
import { createWidgetWriter } from './widgetWriter';

export type WidgetTask = Task & RetryableTask;

export function createWidgetTask(services: Services, stores: AppStores): WidgetTask {
  const writer = createWidgetWriter(services);
  const failureStore = createFailureStore();
  const runner = createCoalescedRunner(writeWidgets, () =>
    failureStore.setState({ hasFailed: true }),
  );
  let hasTimeChanged = false;
  let rolloverTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeWidgets(): Promise<void> {
    const { use24h } = stores.settingsStore.getState();
    const options = { now: services.clock.getNow(), use24h, hasTimeChanged };
    hasTimeChanged = false;
    const hasSucceeded = await writer.writeChanges(stores.networkStore.getState().network, options);
    failureStore.setState({ hasFailed: !hasSucceeded });
  }

  function handleTimeChange(): void {
    const now = services.clock.getNow();
    clearTimeout(rolloverTimer);
    rolloverTimer = setTimeout(handleTimeChange, endOfDay(now).getTime() + 1 - now.getTime());
    hasTimeChanged = true;
    void runner.requestRun();
  }

  return {
    failureStore,
    requestRun: runner.requestRun,
    start() {
      handleTimeChange();
      const unsubscribe = subscribeToDepartureInputs(services, stores, {
        onDataChange: runner.requestRun,
        onTimeChange: handleTimeChange,
      });
      return () => {
        unsubscribe();
        runner.cancelRun();
        clearTimeout(rolloverTimer);
      };
    },
  };
}
