import {
  buildExportFile,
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
  await expect(app.getButton(/^Set reminder for /).first()).toBeInViewport({ ratio: 1 });
  await captureScene(page, 'long-names');

  await app.getButton(/^About this stop/).tap();
  await captureScene(page, 'about');
});

test('Stop Detail outside the service dates', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await app.openLink(`stop/${deriveId('stop', 'Festival Gate')}`);
  await expect(app.getText(/^Next service/)).toBeVisible();

  await captureScene(page, 'no-service');

  await app.getButton('Date, Today').tap();
  await app.pickDate('2027-01-14');
  await app.getButton('Done').tap();
  await expect(app.getButton('Show Sat 16 Jan')).toBeVisible();
  await captureScene(page, 'chosen-date');
});

test('Stop Detail without a timetable', async ({ app, page }) => {
  const routes = [{ name: 'Late Bus', stopNames: ['School', 'Station'] }];
  await app.open({ data: buildExportFile({ routes }) });
  await app.openLink(`stop/${deriveId('stop', 'School')}`);
  await expect(app.getButton('Open Late Bus')).toBeVisible();

  await captureScene(page, 'no-timetable');
});

test('Stop Detail of a deleted stop', async ({ app, page }) => {
  await app.open();
  await app.openLink(`stop/${deriveId('stop', 'School')}`);
  await expect(app.getText(/^This stop is no longer here/)).toBeVisible();

  await captureScene(page, 'deleted');
});

test('Stop Detail with a reminder', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await app.openLink(`stop/${deriveId('stop', 'Library Square')}`);
  await app.getButton('Set reminder for the 08:27 North Campus, today').tap();
  await app.getButton('Set reminder').tap();
  await expect(app.getText('08:27 · reminder 08:17')).toBeVisible();

  await captureScene(page, 'reminder-set');
});
