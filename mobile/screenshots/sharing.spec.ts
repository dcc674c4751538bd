import type { ExportFileJson } from '../dev/buildExportFile';
import { deleteRoute } from '../e2e/support/deleteRoute';
import { MAX_FILE_BYTES } from '../src/domain/limits';
import { archiveStops } from '../src/store/archive';
import {
  buildExportFile,
  buildLongNameNetwork,
  buildSampleNetwork,
  captureScene,
  deriveId,
  expect,
  LONG_ROUTE_NAME,
  LONG_STOP_NAME,
  repeatTrips,
  test,
  type AppDriver,
} from './support';

async function openFromSettings(app: AppDriver, rowTitle: string): Promise<void> {
  await app.page.getByRole('tab', { name: 'Settings' }).tap();
  await app.getButton(new RegExp(`^${rowTitle}`)).tap();
}

async function relaunchWithRecords(
  app: AppDriver,
  records: [string, string | null][],
): Promise<void> {
  await app.page.evaluate(entries => {
    window.previewControls.terminateApp();
    entries.forEach(([key, text]) => window.previewControls.writeRecord(key, String(text)));
    window.previewControls.relaunchApp();
  }, records);
}

function updateRoutes(file: ExportFileJson, fields: object): ExportFileJson {
  return { ...file, routes: file.routes.map(route => ({ ...route, ...fields })) };
}

/** Builds a file of about 3 MB, so that two of them exceed one export file. */
function buildLargeFile(name: string): ExportFileJson {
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

test('Import of a file that is older than the route', async ({ app, page }) => {
  const file = buildExportFile({ routes: [{ name: 'Shuttle', stopNames: ['Gate', 'Depot'] }] });
  const edit = { name: 'Spring shuttle', updatedAt: '2027-01-11T09:00:00.000Z' };
  await app.open({ data: updateRoutes(file, edit) });
  await app.openFile(file);

  await captureScene(page, 'import-older', { scrollTo: app.getText(/^This file is older/) });
});

test('Import of a file with only known holidays', async ({ app, page }) => {
  const file = buildExportFile({ routes: [], holidays: [{ date: '2027-02-15' }] });
  await app.open({ data: file });
  await app.openFile(file);
  await expect(app.getText('Nothing new in this file')).toBeVisible();

  await captureScene(page, 'import-nothing-new');
});

test('Import and Export of two routes with one name', async ({ app, page }) => {
  const file = buildExportFile({
    routes: [
      { name: 'Outbound', stopNames: ['Gate', 'Depot'] },
      { name: 'Loop', stopNames: ['Gate', LONG_STOP_NAME, 'Gate'] },
    ],
  });
  await app.open();
  await app.openFile(updateRoutes(file, { name: 'Shuttle' }));
  await captureScene(page, 'import-same-name', { scrollTo: app.getText('to Depot') });

  await app.getButton('Import 2 routes').tap();
  await expect(app.getText('2 routes imported')).toBeVisible();
  await app.reload();
  await openFromSettings(app, 'Export');
  await captureScene(page, 'export-same-name');
});

test('Recently deleted with a stop that sync overwrote', async ({ app, page }) => {
  const stop = {
    id: deriveId('stop', 'Library Square'),
    name: 'Library Square',
    lat: 52.2053,
    lng: 0.1218,
    note: 'Outside the main entrance',
    updatedAt: '2027-01-04T09:00:00.000Z',
  };
  const { writes } = archiveStops([stop], 'conflict', new Date('2027-01-11T17:30Z'));
  await app.open({ data: 'sample' });
  await relaunchWithRecords(app, [...writes]);
  await openFromSettings(app, 'Recently deleted');
  await expect(app.getButton('Restore Library Square')).toBeVisible();

  await captureScene(page, 'deleted-stop');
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

test('an export that is too large to import', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  const key = `record/route/${deriveId('route', 'North Campus')}`;
  const record = JSON.parse(String((await app.getRecords())[key]));
  record.data.description = 'x'.repeat(MAX_FILE_BYTES);
  await relaunchWithRecords(app, [[key, JSON.stringify(record)]]);
  await openFromSettings(app, 'Export');

  await app.getButton('Share 5 routes').tap();
  await expect(app.getText('Too large to import')).toBeVisible();
  await captureScene(page, 'export-too-large');
});
