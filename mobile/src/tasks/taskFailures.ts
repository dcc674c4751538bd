import type { StoreApi } from 'zustand/vanilla';
import { createIsolatedStore, type ReadonlyStore } from '../store/createIsolatedStore';

export interface FailureState {
  /** Whether the task's last run left something undone. */
  hasFailed: boolean;
}

export function createFailureStore(): StoreApi<FailureState> {
  return createIsolatedStore<FailureState>({ hasFailed: false });
}

/** A task whose failure the user sees, and can retry. */
export interface RetryableTask {
  failureStore: ReadonlyStore<FailureState>;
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
