import {
  buildExportFile,
  buildLongNameNetwork,
  captureScene,
  expect,
  LONG_ROUTE_NAME,
  test,
} from './support';

test('Route Detail and its menu', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await app.openRoute('North Campus');
  await expect(app.getButton('Timetable')).toBeVisible();
  await captureScene(page, 'next-trip');

  await app.getButton('More actions').tap();
  await captureScene(page, 'menu');
});

test('Route Detail with long names', async ({ app, page }) => {
  await app.open({ data: buildLongNameNetwork(), switches: { uses24HourClock: false } });
  await app.openRoute(LONG_ROUTE_NAME);
  await expect(app.getButton('Timetable')).toBeVisible();

  await captureScene(page, 'long-names');
});

test('Route Detail outside the service dates, without a map key', async ({ app, page }) => {
  await app.open({ data: 'sample', switches: { hasMapKey: false } });
  await app.openRoute('Festival Shuttle');
  await expect(app.getText('No service today')).toBeVisible();

  await captureScene(page, 'no-service');
});

test('Route Detail with one stop', async ({ app, page }) => {
  await app.open({ data: buildExportFile({ routes: [{ name: 'Draft', stopNames: ['Gate'] }] }) });
  await app.openRoute('Draft');
  await expect(app.getButton('Add stops')).toBeVisible();

  await captureScene(page, 'one-stop');
});

test('Route Detail of a deleted route', async ({ app, page }) => {
  await app.open();
  await app.openRoute('Deleted');
  await expect(app.getButton('Back')).toBeVisible();

  await captureScene(page, 'deleted');
});
