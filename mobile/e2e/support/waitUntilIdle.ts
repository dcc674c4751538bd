import type { Page } from '@playwright/test';

const IDLE_FRAME_COUNT = 10;
const IDLE_TIMEOUT_MS = 3_000;

/** Resolves once the DOM stops changing, or after `IDLE_TIMEOUT_MS` for an endless animation. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ({ frameCount, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => (idleFrameCount = 0));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (idleFrameCount++ < frameCount && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { frameCount: IDLE_FRAME_COUNT, timeoutMs: IDLE_TIMEOUT_MS },
  );
}
