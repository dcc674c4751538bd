import { buildExportFile, expect, test, type AppDriver } from './support';
import { deleteRoute } from './support/deleteRoute';

const SHUTTLE = {
  name: 'Shuttle',
  stopNames: ['Gate', 'Library', 'Depot'],
  trips: { weekday: [['08:10', '08:15', '08:25']] },
};
const NIGHT_LOOP = {
  name: 'Night loop',
  stopNames: ['Gate', 'Halls', 'Gate'],
  trips: { weekend: [['23:50', null, '24:20']] },
};
const THIS_TERM = buildExportFile({ routes: [SHUTTLE] });
const NEXT_TERM = buildExportFile({
  routes: [{ ...SHUTTLE, trips: { weekday: [['08:20', '08:25', '08:35']] } }],
});

async function openTab(app: AppDriver, name: string): Promise<void> {
  await app.page.getByRole('tab', { name }).tap();
}

async function openFromSettings(app: AppDriver, rowTitle: string): Promise<void> {
  await openTab(app, 'Settings');
  await app.getButton(new RegExp(`^${rowTitle}`)).tap();
}

/** Returns the content of each live record of `kind`, ordered by id. */
async function readRecords(app: AppDriver, kind: string): Promise<{ id: string }[]> {
  return Object.entries(await app.getRecords())
    .filter(([key]) => key.startsWith(`record/${kind}/`))
    .sort()
    .map(([, json]) => JSON.parse(String(json)))
    .filter(record => !record.deleted)
    .map(record => record.data);
}

test('acceptance check 8: round trip through export', async ({ app }) => {
  await app.open({ data: buildExportFile({ routes: [SHUTTLE, NIGHT_LOOP] }) });
  const expectedRoutes = await readRecords(app, 'route');
  const expectedStops = await readRecords(app, 'stop');
  await openFromSettings(app, 'Export');
  const file = await app.captureSharedFile(app.getButton('Share 2 routes'));
  await deleteRoute(app, 'Shuttle');
  await deleteRoute(app, 'Night loop');
  expect(await readRecords(app, 'route')).toEqual([]);

  await app.getButton('Import').tap();
  await app.pickFile(app.getButton('Choose file'), file);
  await app.getButton('Import 2 routes').tap();

  await expect(app.getText('2 routes imported')).toBeVisible();
  expect(await readRecords(app, 'route')).toEqual(expectedRoutes);
  expect(await readRecords(app, 'stop')).toEqual(expectedStops);
});

test('acceptance check 9: import clash', async ({ app }) => {
  await app.open({ data: THIS_TERM });
  await openFromSettings(app, 'Import');
  await app.pickFile(app.getButton('Choose file'), THIS_TERM);
  await expect(app.getText('You have this')).toBeVisible();

  await app.getButton('Keep both').tap();

  await openTab(app, 'Routes');
  await expect(app.getText('Shuttle')).toBeVisible();
  await expect(app.getText('Shuttle (2)')).toBeVisible();
  const routeIds = (await readRecords(app, 'route')).map(route => route.id);
  expect(new Set(routeIds).size).toBe(2);
});

test('Replace changes the times and keeps the rider’s favourites', async ({ app, page }) => {
  const stops = [{ name: 'Library', lat: 52.205, lng: 0.125, isFavorite: true }];
  await app.open({ data: buildExportFile({ routes: [SHUTTLE], stops }) });
  await app.openFile(NEXT_TERM);
  await expect(app.getText('1 weekday trip changes')).toBeVisible();

  await app.getButton('Replace').tap();

  await expect(app.getText('1 route replaced')).toBeVisible();
  await expect(app.getText('Library').first()).toBeVisible();
  await expect(page.getByText('08:25').first()).toBeVisible();
  expect(await readRecords(app, 'favorite')).toHaveLength(1);
});

test('a refused file changes nothing', async ({ app }) => {
  await app.open({ data: THIS_TERM });
  const expectedRecords = await app.getRecords();
  await openFromSettings(app, 'Import');

  await app.pickFile(app.getButton('Choose file'), { ...NEXT_TERM, formatVersion: 2 });

  await expect(app.getText('Unsupported file')).toBeVisible();
  expect(await app.getRecords()).toEqual(expectedRecords);
});

test('“Open with” keeps the draft and the open sheet of an editor', async ({ app, page }) => {
  await app.open();
  await app.getButton('Create route').tap();
  await page.getByLabel('Route name').fill('Unsaved');
  await app.getButton('Add stop').tap();
  await expect(app.getText('Enter coordinates')).toBeVisible();

  await app.openFile(THIS_TERM);
  await app.getButton('Import 1 route').tap();

  await expect(app.getText('1 route imported')).toBeVisible();
  await expect(app.getText('Enter coordinates')).toBeVisible();
  await expect(page.getByLabel('Route name')).toHaveValue('Unsaved');
});

test('a replaced route is restored through the preview', async ({ app }) => {
  await app.open({ data: THIS_TERM });
  const expectedRoutes = await readRecords(app, 'route');
  await app.openFile(NEXT_TERM);
  await app.getButton('Replace').tap();
  await openFromSettings(app, 'Recently deleted');

  await app.getButton('Restore Shuttle').tap();
  await app.getButton('Replace').tap();

  await expect(app.getText('Route restored')).toBeVisible();
  expect(await readRecords(app, 'route')).toEqual(expectedRoutes);
});
