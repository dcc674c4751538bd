import type { Page } from '@playwright/test';
import type {} from '../../dev/standIns/fontScale';

export interface Layout {
  name: string;
  width: number;
  height: number;
  fontScale: number;
}

export const COLOR_SCHEMES = ['light', 'dark'] as const;
export const DEFAULT_LAYOUT: Layout = { name: '390', width: 390, height: 844, fontScale: 1 };
export const LAYOUTS: readonly Layout[] = [
  DEFAULT_LAYOUT,
  { name: '320', width: 320, height: 640, fontScale: 1 },
  { name: 'large-text', width: 390, height: 844, fontScale: 2 },
  { name: 'tablet', width: 820, height: 1180, fontScale: 1 },
];

export async function applyLayout(page: Page, { width, height, fontScale }: Layout): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.evaluate(scale => window.setFontScale(scale), fontScale);
}
