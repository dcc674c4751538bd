import {
  buildExportFile,
  buildLongNameNetwork,
  captureScene,
  LONG_ROUTE_NAME,
  test,
} from './support';

test('return route with long names', async ({ app, page }) => {
  await app.open({ data: buildLongNameNetwork() });
  await app.openRoute(LONG_ROUTE_NAME);
  await app.getButton('More actions').tap();
  await app.getButton(/^Create return route/).tap();
  await captureScene(page, 'without-time');

  await app.getButton(/^First departure/).tap();
  await app.pickTime('15:30');
  await app.getButton('Done').tap();
  await captureScene(page, 'stops', { scrollTo: app.getText('5 shared stops, reversed') });
});

test('return route without trips', async ({ app, page }) => {
  const route = { name: 'Shuttle', stopNames: ['Gate', 'Library', 'Depot'] };
  await app.open({ data: buildExportFile({ routes: [route] }) });
  await app.openRoute('Shuttle');
  await app.getButton('More actions').tap();
  await app.getButton(/^Create return route/).tap();

  await captureScene(page, 'without-trips');
});
