import type { Browser } from '@playwright/test';
import { COLOR_SCHEMES, DEFAULT_LAYOUT, LAYOUTS, type Layout } from './variants';

export interface Screenshot {
  layout: Layout;
  colorScheme: (typeof COLOR_SCHEMES)[number];
  png: Buffer;
}

const STYLE = `
  body { display: inline-grid; gap: 12px; margin: 0; padding: 12px; background: #777; }
  img { max-height: ${DEFAULT_LAYOUT.height}px; }`;

function renderImage({ layout, colorScheme, png }: Screenshot): string {
  const gridArea = `${COLOR_SCHEMES.indexOf(colorScheme) + 1} / ${LAYOUTS.indexOf(layout) + 1}`;
  return `<img style="grid-area: ${gridArea}" src="data:image/png;base64,${png.toString('base64')}">`;
}

/** Writes one image to `outputPath`, with a row per colour scheme and a column per layout. */
export async function writeContactSheet(
  browser: Browser,
  screenshots: readonly Screenshot[],
  outputPath: string,
): Promise<void> {
  const page = await browser.newPage({ isMobile: false, viewport: { width: 1800, height: 1800 } });
  await page.setContent(
    `<!doctype html><style>${STYLE}</style>${screenshots.map(renderImage).join('')}`,
  );
  await page.locator('body').screenshot({ path: outputPath });
  await page.close();
}
