import {
  buildLongNameNetwork,
  deriveId,
  LONG_STOP_NAME,
  captureScene,
  expect,
  LONG_ROUTE_NAME,
  test,
} from './support';

test('new stop', async ({ app, page }) => {
  await app.open({ switches: { locationStatus: 'denied' } });
  await app.getButton('Create route').tap();
  await app.getButton('Add stop').tap();
  await app.getButton(/^Search for a place/).tap();
  await page.getByRole('searchbox').fill('eiffel');
  await expect(app.getButton(/^Eiffel Tower/)).toBeVisible();
  await captureScene(page, 'search-results');

  await page.getByRole('searchbox').fill('zzzz');
  await expect(app.getText('No places found')).toBeVisible();
  await captureScene(page, 'no-results');

  await app.setSwitches({ isOffline: true });
  await page.getByRole('searchbox').fill('station');
  await expect(app.getText('Search needs a connection')).toBeVisible();
  await captureScene(page, 'offline');

  await app.getButton('Clear search').tap();
  await page.getByLabel('Latitude').fill('95');
  await captureScene(page, 'invalid-latitude', { scrollTo: page.getByRole('alert') });

  await app.getButton('Use my location').tap();
  await captureScene(page, 'location-denied');
});

test('shared stop with a long name', async ({ app, page }) => {
  await app.open({ data: buildLongNameNetwork() });
  await app.openRoute(LONG_ROUTE_NAME);
  await app.getButton('Edit route').tap();
  await app.getButton(/^3, 東京/).tap();
  await captureScene(page, 'shared-stop');

  await captureScene(page, 'stop-number', { scrollTo: app.getButton('Remove from route') });
});

test('failed save of a stored stop', async ({ app, page }) => {
  await app.open({ data: buildLongNameNetwork() });
  await app.openLink(`stop/${deriveId('stop', LONG_STOP_NAME)}`);
  await app.getButton('Edit stop').tap();
  await page.getByLabel('Stop name').fill('Hospital');
  await app.setSwitches({ failsStorageWrites: true });
  await app.getButton('Save').tap();
  await expect(page.getByRole('heading', { name: 'Nothing was saved' })).toBeVisible();
  await captureScene(page, 'failed-save');
});
