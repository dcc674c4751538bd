import type { Steps } from '../domain/steps';

/** Leaves part of a 60 Hz frame for rendering and touch handling. */
const SLICE_MILLISECONDS = 12;

export function yieldToUi(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Runs `steps`, and reports progress and yields to the UI after each time slice. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  onProgress?: (fraction: number) => void,
): Promise<Result> {
  let sliceStart = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - sliceStart >= SLICE_MILLISECONDS) {
      onProgress?.(step.value);
      await yieldToUi();
      sliceStart = Date.now();
    }
    step = steps.next();
  }
  return step.value;
}
