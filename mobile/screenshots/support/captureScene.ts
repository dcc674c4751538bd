import path from 'node:path';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { waitUntilIdle } from '../../e2e/support/waitUntilIdle';
import { findViolations } from './findViolations';
import { applyLayout, COLOR_SCHEMES, DEFAULT_LAYOUT, LAYOUTS } from './variants';
import { writeContactSheet, type Screenshot } from './writeContactSheet';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../test-results/screenshots');

interface SceneOptions {
  /** The element to scroll to the centre of its list in each layout. */
  scrollTo?: Locator;
}

/**
 * Captures the current state of `page` in each layout and colour scheme, and checks it with axe.
 * A violation fails the test without ending it. The page ends in the default layout, in light.
 */
export async function captureScene(
  page: Page,
  sceneName: string,
  { scrollTo }: SceneOptions = {},
): Promise<void> {
  const areaName = path.basename(test.info().file, '.spec.ts');
  const sceneDirectory = path.join(OUTPUT_DIRECTORY, areaName, sceneName);
  const screenshots: Screenshot[] = [];

  for (const layout of LAYOUTS) {
    await applyLayout(page, layout);
    if (scrollTo) {
      await waitUntilIdle(page);
      await scrollTo.evaluate(element => element.scrollIntoView({ block: 'center' }));
    }
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitUntilIdle(page);
      const outputPath = path.join(sceneDirectory, `${layout.name}-${colorScheme}.png`);
      screenshots.push({ layout, colorScheme, png: await page.screenshot({ path: outputPath }) });
      if (layout === DEFAULT_LAYOUT) {
        const message = `axe violations in ${sceneName} (${colorScheme})`;
        expect.soft(await findViolations(page), message).toEqual([]);
      }
    }
  }

  await applyLayout(page, DEFAULT_LAYOUT);
  await page.emulateMedia({ colorScheme: 'light' });
  await writeContactSheet(page.context().browser()!, screenshots, `${sceneDirectory}.png`);
  await waitUntilIdle(page);
}
