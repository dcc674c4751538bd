import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FailureState {
  /** Whether the task's last run left something undone. */
  hasFailed: boolean;
}

export function createFailureStore(): StoreApi<FailureState> {
  return createStore<FailureState>(() => ({ hasFailed: false }));
}

/** A task whose failure the user sees, and can retry. */
export interface RetryableTask {
  failureStore: Pick<StoreApi<FailureState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Resolves after the run, whose outcome is in `failureStore`. */
  requestRun(): Promise<void>;
}

/** Runs each of `steps` in order, also after one has rejected. Returns whether all succeeded. */
export async function runAllSteps(steps: readonly (() => Promise<void>)[]): Promise<boolean> {
  let hasSucceeded = true;
  for (const step of steps) {
    try {
      await step();
    } catch {
      hasSucceeded = false;
    }
  }
  return hasSucceeded;
}
