import { buildLongNameNetwork, captureScene, expect, LONG_ROUTE_NAME, test } from './support';

test('Routes without routes', async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Routes' }).tap();
  await expect(page.getByRole('heading', { name: 'No routes yet' })).toBeVisible();

  await captureScene(page, 'empty');
});

test('Routes, and a search without results', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await page.getByRole('tab', { name: 'Routes' }).tap();
  await expect(app.getButton(/^School 2 /)).toBeVisible();
  await captureScene(page, 'list');

  await page.getByRole('searchbox').fill('tram');
  await expect(app.getButton('Show all routes')).toBeVisible();
  await captureScene(page, 'no-results');
});

test('Routes with long names, and the delete confirmation', async ({ app, page }) => {
  await app.open({ data: buildLongNameNetwork() });
  await page.getByRole('tab', { name: 'Routes' }).tap();
  const row = app.getButton(new RegExp(`^${LONG_ROUTE_NAME} `));
  await expect(row).toBeVisible();
  await captureScene(page, 'long-names');

  await app.swipe(row, { x: -120, y: 0 });
  await app.getButton(`Delete ${LONG_ROUTE_NAME}`).tap();
  await expect(app.getButton('Delete route')).toBeVisible();
  await captureScene(page, 'delete');
});
