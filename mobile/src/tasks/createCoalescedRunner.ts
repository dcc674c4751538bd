import { yieldToUi } from '../store/runInSlices';

export interface CoalescedRunner {
  /** Resolves once a run that began after this call has finished, or has been cancelled. */
  requestRun(): Promise<void>;
  /** Drops the run that has been requested but has not begun. */
  cancelRun(): void;
}

/**
 * Runs `job` after the UI has rendered, and never concurrently. All requests that arrive during a
 * run share one further run. A rejection of `job` goes to `onError`, not to the requester.
 */
export function createCoalescedRunner(
  job: () => Promise<void>,
  onError: (error: unknown) => void,
): CoalescedRunner {
  let lastRun = Promise.resolve();
  let isQueued = false;
  let isCancelled = false;

  async function runJob(): Promise<void> {
    await yieldToUi();
    isQueued = false;
    if (!isCancelled) {
      await job();
    }
  }

  return {
    requestRun() {
      isCancelled = false;
      if (!isQueued) {
        isQueued = true;
        lastRun = lastRun.then(runJob).catch(onError);
      }
      return lastRun;
    },
    cancelRun() {
      isCancelled = true;
    },
  };
}
