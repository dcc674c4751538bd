import type { Departure } from '../../domain/departures';
import {
  findActiveSession,
  findNextEndInstant,
  type LiveSession,
  type LiveStartResult,
} from '../../domain/liveSession';
import type { Services } from '../../services/types';
import type { AppStores } from '../../store/appStores';
import { createCoalescedRunner } from '../createCoalescedRunner';
import { createSerialQueue } from '../createSerialQueue';
import { subscribeToDepartureInputs } from '../subscribeToDepartureInputs';
import type { Task } from '../Task';
import { createFailureStore, runAllSteps, type RetryableTask } from '../taskFailures';
import { createLiveActivityController } from './liveActivityController';

/** The delay before another attempt to remove a session that is past its end. */
const END_RETRY_MILLISECONDS = 30_000;

export interface LiveActivityTask extends Task, RetryableTask {
  /** Never rejects. */
  startActivity(departure: Departure): Promise<LiveStartResult>;
  /** Ends the activity of `departure`'s trip and service date. Each later run retries a failure. */
  stopActivity(departure: Departure): Promise<'stopped' | 'failed'>;
}

export function createLiveActivityTask(services: Services, stores: AppStores): LiveActivityTask {
  const controller = createLiveActivityController(services, stores);
  const failureStore = createFailureStore();
  const recordFailure = (): void => failureStore.setState({ hasFailed: true });
  // A concurrent run would treat a starting activity as an orphan.
  const enqueue = createSerialQueue();
  const runner = createCoalescedRunner(() => enqueue(refreshSessions), recordFailure);
  let needsReconciliation = true;
  let isStarted = false;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  function getSessions(): readonly LiveSession[] {
    return stores.liveSessionStore.getState().sessions;
  }

  function resetEndTimer(): void {
    clearTimeout(endTimer);
    const endInstant = findNextEndInstant(stores.networkStore.getState().network, getSessions());
    if (isStarted && endInstant !== undefined) {
      const delay = endInstant - services.clock.getNow().getTime();
      endTimer = setTimeout(runner.requestRun, delay > 0 ? delay : END_RETRY_MILLISECONDS);
    }
  }

  async function refreshSessions(): Promise<void> {
    const reconciliationSteps = needsReconciliation ? [controller.reconcileSessions] : [];
    needsReconciliation = false;
    const isReconciled = await runAllSteps(reconciliationSteps);
    needsReconciliation ||= !isReconciled;

    const isRefreshed = await runAllSteps(
      getSessions().map(session => () => controller.refreshSession(session)),
    );
    resetEndTimer();
    failureStore.setState({ hasFailed: !isReconciled || !isRefreshed });
  }

  function requestReconciliation(): Promise<void> {
    needsReconciliation = true;
    return runner.requestRun();
  }

  return {
    failureStore,
    requestRun: requestReconciliation,

    start() {
      isStarted = true;
      void requestReconciliation();
      const unsubscribe = subscribeToDepartureInputs(services, stores, {
        onDataChange: runner.requestRun,
        onTimeChange: requestReconciliation,
      });
      return () => {
        isStarted = false;
        unsubscribe();
        runner.cancelRun();
        clearTimeout(endTimer);
      };
    },

    async startActivity(departure) {
      try {
        const result = await enqueue(() => controller.startSession(departure));
        resetEndTimer();
        return result;
      } catch {
        return 'failed';
      }
    },

    async stopActivity(departure) {
      try {
        await enqueue(async () => {
          const session = findActiveSession(getSessions(), departure);
          if (session) {
            await controller.endSession(session);
          }
        });
        return 'stopped';
      } catch {
        recordFailure();
        return 'failed';
      }
    },
  };
}
