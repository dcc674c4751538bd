import {
  buildLongNameNetwork,
  captureScene,
  expect,
  LONG_ROUTE_NAME,
  test,
  type AppDriver,
} from './support';

async function openRouteEditor(app: AppDriver, routeName: string): Promise<void> {
  await app.openRoute(routeName);
  await app.getButton('Edit route').tap();
}

test('new route', async ({ app, page }) => {
  await app.open();
  await app.getButton('Create route').tap();
  await captureScene(page, 'empty');

  await app.getButton('Add stop').tap();
  await captureScene(page, 'add-stop');

  await app.getButton(/^Tap the map/).tap();
  await app.map.tap({ x: 0.3, y: 0.5 });
  await app.map.tap({ x: 0.6, y: 0.7 });
  await captureScene(page, 'full-screen-map');

  await app.getButton('Done · 2 stops').tap();
  await captureScene(page, 'missing-name');
});

test('route with trips', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await openRouteEditor(app, 'Festival Shuttle');
  await app.getButton('Add stop').tap();
  await app.getButton(/^Use an existing stop/).tap();
  await captureScene(page, 'existing-stops');

  await app.getButton(/^Chapel Green/).tap();
  await app.drag(page.getByTestId('drag-handle-1'), page.getByTestId('drag-handle-0'));
  await expect(app.getText('Times follow the new order')).toBeVisible();
  await captureScene(page, 'reordered');

  await app.getButton('Remove Grand Hotel').tap();
  await captureScene(page, 'remove-stop');
});

test('long names without a map key', async ({ app, page }) => {
  await app.open({ data: buildLongNameNetwork(), switches: { hasMapKey: false } });
  await openRouteEditor(app, LONG_ROUTE_NAME);
  await captureScene(page, 'long-names');

  await captureScene(page, 'long-stop-names', { scrollTo: page.getByTestId('drag-handle-1') });
});
