/**
 * A long computation that can be paused between steps, so that a caller can let the UI run. Each
 * step yields the fraction that is complete, from 0 to 1.
 */
export type Steps<Result> = Generator<number, Result, void>;

/** Runs all of `steps` without pausing. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
