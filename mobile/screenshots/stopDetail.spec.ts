import {
  buildLongNameNetwork,
  captureScene,
  deriveId,
  expect,
  LONG_STOP_NAME,
  test,
} from './support';

test('Stop Detail and "Where to?"', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await app.openLink(`stop/${deriveId('stop', 'Library Square')}`);
  await expect(app.getButton('Where to?')).toBeVisible();
  await captureScene(page, 'departures');

  await app.getButton('Where to?').tap();
  await captureScene(page, 'destinations');

  await app.getButton(/^Halls /).tap();
  await captureScene(page, 'direct-trips');
});

test('Stop Detail with long names', async ({ app, page }) => {
  await app.open({ data: buildLongNameNetwork() });
  await app.openLink(`stop/${deriveId('stop', LONG_STOP_NAME)}`);
  await expect(app.getButton('Where to?')).toBeVisible();

  await captureScene(page, 'long-names');
});

test('Stop Detail outside the service dates', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await app.openLink(`stop/${deriveId('stop', 'Festival Gate')}`);
  await expect(app.getText(/^Next service/)).toBeVisible();

  await captureScene(page, 'no-service');
});
