import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export interface GestureOptions {
  /** How long the touch stays still before it moves. */
  holdMs?: number;
  /** How long it stays still before it ends. Zero keeps the velocity, which makes a fling. */
  settleMs?: number;
}

const CENTER: Point = { x: 0.5, y: 0.5 };

const STEP_COUNT = 16;
const STEP_DURATION_MS = 16;

/** Converts `position`, in fractions of the element's width and height, to page pixels. */
export async function getPagePoint(locator: Locator, position = CENTER): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible.`);
  }
  return { x: box.x + box.width * position.x, y: box.y + box.height * position.y };
}

/** Moves one touch along each of `paths` at the same time, through the browser's input pipeline. */
export async function performGesture(
  page: Page,
  paths: readonly { from: Point; to: Point }[],
  { holdMs = 0, settleMs = 0 }: GestureOptions = {},
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type: 'touchStart' | 'touchMove', progress: number): Promise<unknown> =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: paths.map(({ from, to }, id) => ({
        id,
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      })),
    });

  await dispatchTouches('touchStart', 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++) {
    await dispatchTouches('touchMove', step / STEP_COUNT);
    await page.waitForTimeout(STEP_DURATION_MS);
  }
  await page.waitForTimeout(settleMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
