import {
  buildExportFile,
  buildLongNameNetwork,
  captureScene,
  expect,
  LONG_ROUTE_NAME,
  test,
  type AppDriver,
} from './support';

async function openMap(app: AppDriver, options: Parameters<AppDriver['open']>[0]): Promise<void> {
  await app.open(options);
  await app.page.getByRole('tab', { name: 'Map' }).tap();
}

test('the map without routes, offline', async ({ app, page }) => {
  await openMap(app, { switches: { isOffline: true } });
  await expect(app.getText('Search needs a connection')).toBeVisible();

  await captureScene(page, 'empty-offline');
});

test('the map of all routes', async ({ app, page }) => {
  await openMap(app, { data: 'sample' });
  await expect(app.map.lines).toHaveCount(5);

  await captureScene(page, 'all-routes');
});

test('a search and a highlighted route, with long names', async ({ app, page }) => {
  await openMap(app, { data: buildLongNameNetwork() });
  await page.getByRole('searchbox').fill('hospital');
  await expect(app.getButton(`Open ${LONG_ROUTE_NAME}`)).toBeVisible();
  await captureScene(page, 'search');

  await app.getButton(new RegExp(`^${LONG_ROUTE_NAME} to `)).tap();
  await expect(page.getByRole('heading', { name: LONG_ROUTE_NAME })).toBeVisible();
  await captureScene(page, 'highlighted-route');
});

test('the map with location access denied', async ({ app, page }) => {
  await openMap(app, { data: 'sample', switches: { locationStatus: 'denied' } });
  await app.getButton('Centre on me').tap();
  await expect(page.getByRole('heading', { name: 'Location access is off' })).toBeVisible();

  await captureScene(page, 'location-denied');
});

test('the map filtered to favourites, without any', async ({ app, page }) => {
  const routes = [{ name: 'Shuttle', stopNames: ['Gate', 'Depot'] }];
  await openMap(app, { data: buildExportFile({ routes }) });
  await app.getButton('Favourites only').tap();
  await expect(app.getButton('Show all routes')).toBeVisible();

  await captureScene(page, 'no-favourites');
});

test('a search without results', async ({ app, page }) => {
  await openMap(app, { data: 'sample' });
  await page.getByRole('searchbox').fill('tram');
  await expect(page.getByRole('heading', { name: 'Nothing found' })).toBeVisible();

  await captureScene(page, 'no-results');
});

test('the drawing in a build without a map key', async ({ app, page }) => {
  await openMap(app, { data: 'sample', switches: { hasMapKey: false } });
  await expect(app.getText('Street map unavailable')).toBeVisible();

  await captureScene(page, 'no-map-key');
});
