import type { Locator, Page } from '@playwright/test';
import { buildExportFile, expect, test, type AppDriver } from './support';

/** Two routes on either side of the 180th meridian. The two piers have the same position. */
const NETWORK = buildExportFile({
  stops: [
    { name: 'Village', lat: -16.8, lng: 179.96 },
    { name: 'Airstrip', lat: -16.78, lng: -179.97 },
    { name: 'North Pier', lat: -16.84, lng: -179.99 },
    { name: 'South Pier', lat: -16.84, lng: -179.99 },
  ],
  routes: [
    { name: 'Island Bus', stopNames: ['Village', 'Airstrip'], isFavorite: true },
    { name: 'Ferry Link', stopNames: ['Airstrip', 'North Pier', 'South Pier'] },
  ],
});
const ALL_MARKER_LABELS = ['Airstrip', 'Group of 2 stops', 'Village'];

function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

async function expectMarkers(app: AppDriver, sortedLabels: string[]): Promise<void> {
  await expect.poll(async () => (await app.map.getMarkerLabels()).sort()).toEqual(sortedLabels);
}

async function openMap(
  app: AppDriver,
  page: Page,
  options: Parameters<AppDriver['open']>[0] = {},
): Promise<void> {
  await app.open({ data: NETWORK, ...options });
  await page.getByRole('tab', { name: 'Map' }).tap();
}

test('a pin opens Stop Detail', async ({ app, page }) => {
  await openMap(app, page);

  await app.getButton('Village').tap();

  await expect(getHeading(page, 'Village')).toBeVisible();
  await expect(app.getButton('Back')).toBeVisible();
});

test('a cluster zooms in, then lists the stops that share a position', async ({ app, page }) => {
  await openMap(app, page);

  await app.getButton('Group of 2 stops').tap();
  await expectMarkers(app, ['Group of 2 stops']);
  await expect(app.map.lines).toHaveCount(1);
  await app.getButton('Group of 2 stops').tap();
  await app.getButton(/^South Pier, /).tap();

  await expect(getHeading(page, 'South Pier')).toBeVisible();
});

test('"Favourites only" hides the other routes and their stops', async ({ app, page }) => {
  await openMap(app, page);
  await expect(app.map.lines).toHaveCount(2);

  await app.getButton('Favourites only').tap();

  await expect(app.map.lines).toHaveCount(1);
  await expectMarkers(app, ['Airstrip', 'Village']);
});

test('a search result moves the camera to its stop', async ({ app, page }) => {
  await openMap(app, page);

  await page.getByRole('searchbox').fill('vill');
  await app.getButton('Village, Island Bus').tap();

  await expectMarkers(app, ['Village']);
  await expect(app.getButton('See departures')).toBeVisible();
});

test('a denied location permission fits the stops', async ({ app, page }) => {
  await openMap(app, page, { switches: { locationStatus: 'denied' } });
  await app.getButton('Group of 2 stops').tap();
  await expectMarkers(app, ['Group of 2 stops']);

  await app.getButton('Centre on me').tap();
  await app.getButton('Not now').tap();

  await expectMarkers(app, ALL_MARKER_LABELS);
});

test('the first import fits a map that is already open', async ({ app, page }) => {
  await openMap(app, page, { data: undefined });
  await expect(getHeading(page, 'No routes yet')).toBeVisible();

  await app.openFile(NETWORK);
  await page.getByRole('button', { name: /^Import \d/ }).tap();
  await page.getByRole('tab', { name: 'Map' }).tap();

  await expectMarkers(app, ALL_MARKER_LABELS);
});

test('a stop opens from the drawer in a build without a map key', async ({ app, page }) => {
  await openMap(app, page, { switches: { hasMapKey: false } });

  await app.getButton('Highlight FL, Ferry Link').tap();
  await app.getButton('Expand or collapse the drawer').tap();
  await app.getButton(/North Pier$/).tap();

  await expect(getHeading(page, 'North Pier')).toBeVisible();
});
