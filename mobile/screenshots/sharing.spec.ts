import { deleteRoute } from '../e2e/support/deleteRoute';
import {
  buildExportFile,
  buildLongNameNetwork,
  buildSampleNetwork,
  captureScene,
  expect,
  LONG_ROUTE_NAME,
  repeatTrips,
  test,
  type AppDriver,
} from './support';

async function openFromSettings(app: AppDriver, rowTitle: string): Promise<void> {
  await app.page.getByRole('tab', { name: 'Settings' }).tap();
  await app.getButton(new RegExp(`^${rowTitle}`)).tap();
}

/** Builds a file of about 3 MB, so that two of them exceed one export file. */
function buildLargeFile(name: string): ReturnType<typeof buildExportFile> {
  const offsets = Array.from({ length: 50 }, (_, index) => index);
  const stopNames = offsets.map(index => `${name} ${index}`);
  const trips = { weekday: repeatTrips('05:00', '20:00', 1, offsets) };
  return buildExportFile({ routes: [{ name, stopNames, trips }] });
}

test('Import, from the file picker to the preview', async ({ app, page }) => {
  await app.open();
  await app.getButton('Import').tap();
  await expect(app.getButton('Choose file')).toBeVisible();
  await captureScene(page, 'import-start');

  await app.pickFile(app.getButton('Choose file'), { formatVersion: 2 });
  await expect(app.getText('Unsupported file')).toBeVisible();
  await captureScene(page, 'import-refused');

  await app.setSwitches({ pausesFileReads: true });
  await app.pickFile(app.getButton('Choose another file'), buildSampleNetwork());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScene(page, 'import-progress');

  await app.setSwitches({ pausesFileReads: false });
  await expect(app.getButton('Import 5 routes')).toBeVisible();
  await captureScene(page, 'import-preview');
});

test('Import with a clash and long names', async ({ app, page }) => {
  const route = {
    name: LONG_ROUTE_NAME,
    stopNames: ['Gate', '東京駅'],
    trips: { weekday: [['08:10', '08:25']] },
  };
  await app.open({ data: buildLongNameNetwork() });
  await app.openFile(buildExportFile({ routes: [route] }));
  await expect(app.getButton('Keep both')).toBeVisible();

  await captureScene(page, 'import-clash');

  await captureScene(page, 'import-changes', { scrollTo: app.getText(/^New stop/) });

  await app.getButton('Replace').tap();
  await expect(app.getText('1 route replaced')).toBeVisible();
  await app.reload();
  await openFromSettings(app, 'Recently deleted');
  await app.getButton(`Restore ${LONG_ROUTE_NAME}`).tap();
  await expect(app.getButton('Keep both')).toBeVisible();
  await captureScene(page, 'restore-preview');
});

test('Import that loses a favourite and moves a shared stop', async ({ app, page }) => {
  const gate = { name: 'Gate', lat: 52.2, lng: 0.12 };
  const library = { name: 'Library', lat: 52.21, lng: 0.13, isFavorite: true };
  const routes = [
    { name: 'Shuttle', stopNames: ['Gate', 'Library'] },
    { name: 'Night bus', stopNames: ['Gate', 'Halls'] },
  ];
  await app.open({ data: buildExportFile({ stops: [gate, library], routes }) });
  await app.openFile(
    buildExportFile({
      stops: [{ ...gate, lat: 52.201 }],
      routes: [{ name: 'Shuttle', stopNames: ['Gate', 'Depot'] }],
    }),
  );

  await captureScene(page, 'import-warnings', { scrollTo: app.getText(/^Replacing also affects/) });
});

test('Export and Recently deleted without routes', async ({ app, page }) => {
  await app.open();
  await openFromSettings(app, 'Export');
  await expect(app.getButton('Create route')).toBeVisible();
  await captureScene(page, 'export-empty');

  await app.getButton('Close').tap();
  await app.getButton(/^Recently deleted/).tap();
  await expect(page.getByRole('heading', { name: 'Nothing to restore' })).toBeVisible();
  await captureScene(page, 'deleted-empty');
});

test('Export and Recently deleted with long names', async ({ app, page }) => {
  await app.open({ data: buildLongNameNetwork() });
  await openFromSettings(app, 'Export');
  await page.getByRole('checkbox').last().tap();
  await captureScene(page, 'export-long-names');

  await app.setSwitches({ failsSharing: true });
  await app.getButton(/^Share \d/).tap();
  await expect(app.getText('The file couldn’t be shared')).toBeVisible();
  await captureScene(page, 'export-failed');

  await deleteRoute(app, '空港リムジンバス');
  await deleteRoute(app, LONG_ROUTE_NAME);
  await app.reload();
  await openFromSettings(app, 'Recently deleted');
  await expect(app.getButton(`Restore ${LONG_ROUTE_NAME}`)).toBeVisible();
  await captureScene(page, 'deleted-long-names');
});

test('an export that is split into two files', async ({ app, page }) => {
  await app.open({ data: buildLargeFile('North') });
  await app.openFile(buildLargeFile('South'));
  await app.getButton('Import 1 route').tap();
  await expect(app.getText('1 route imported')).toBeVisible();
  await app.reload();
  await openFromSettings(app, 'Export');

  await app.getButton('Share 2 routes').tap();
  await expect(app.getText('Split into 2 files')).toBeVisible();
  await captureScene(page, 'export-split');
});
