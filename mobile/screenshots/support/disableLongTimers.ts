import type { Page } from '@playwright/test';

/** The shortest delay that is disabled. It is below the app's request and store timeouts. */
export const LONG_DELAY_MS = 10_000;

/** Disables each later timer of `LONG_DELAY_MS` or more, so a request cannot time out in a capture. */
export async function disableLongTimers(page: Page): Promise<void> {
  await page.evaluate(longDelayMs => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        startTimer(delayMs < longDelayMs ? handler : () => {}, delayMs, ...args),
    });
  }, LONG_DELAY_MS);
}
