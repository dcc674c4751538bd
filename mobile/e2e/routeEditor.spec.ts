import type { Locator, Page } from '@playwright/test';
import { buildExportFile, expect, test, type AppDriver } from './support';

const STOP_A = { name: 'A', lat: 52.2, lng: 0.12 };
const STOP_B = { name: 'B', lat: 52.21, lng: 0.13 };
const STOP_C = { name: 'C', lat: 52.2, lng: 0.14 };
const SHUTTLE = buildExportFile({
  stops: [STOP_A, STOP_B, STOP_C],
  routes: [
    {
      name: 'Shuttle',
      stopNames: ['A', 'B', 'C'],
      trips: { weekday: [['09:00', '09:10', '09:20']] },
    },
  ],
});

function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Returns the name in each row of the stop list, in order. */
function getStopNames(app: AppDriver): Promise<(string | undefined)[]> {
  return app
    .getButton(/^\d+, /)
    .evaluateAll(rows => rows.map(row => row.ariaLabel?.split(', ')[1]));
}

async function openNewRoute(app: AppDriver): Promise<void> {
  await app.open();
  await app.getButton('Create route').tap();
}

async function openStopEditor(app: AppDriver, method: string): Promise<void> {
  await app.getButton('Add stop').tap();
  await app.getButton(new RegExp(`^${method}`)).tap();
}

test('acceptance check 2: add stops two ways', async ({ app, page }) => {
  await openNewRoute(app);
  await getField(page, 'Route name').pressSequentially('City Tour');

  await app.map.tap({ x: 0.25, y: 0.7 });
  await app.map.tap({ x: 0.6, y: 0.8 });
  await openStopEditor(app, 'Enter coordinates');
  await getField(page, 'Stop name').fill('Tower gate');
  await getField(page, 'Latitude').fill('48.858400');
  await getField(page, 'Longitude').fill('2.294500');
  await app.getButton('Save').tap();

  await expect.poll(() => getStopNames(app)).toEqual(['Stop 1', 'Stop 2', 'Tower gate']);
  await expect
    .poll(() => app.map.getLineCoordinates())
    .toEqual([[expect.anything(), expect.anything(), { lat: 48.8584, lng: 2.2945 }]]);

  await app.getButton('Save').tap();
  await expect(app.getButton('Edit route')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'City Tour' })).toBeVisible();
  await expect.poll(() => app.map.getMarkerLabels()).toEqual(['Stop 1', 'Stop 2', 'Tower gate']);
});

test('acceptance check 3: reject bad coordinates', async ({ app, page }) => {
  await openNewRoute(app);
  await openStopEditor(app, 'Enter coordinates');
  await getField(page, 'Latitude').fill('48.8584, 2.2945');
  await expect(app.getButton('Save')).toBeEnabled();

  await getField(page, 'Latitude').fill('95');

  await expect(page.getByRole('alert')).toHaveText('Latitude must be between −90 and 90.');
  await expect(app.getButton('Save')).toBeDisabled();
});

test('acceptance check 4: reorder stops', async ({ app, page }) => {
  await app.open({ data: SHUTTLE });
  await app.openRoute('Shuttle');
  await app.getButton('Edit route').tap();

  await app.drag(page.getByTestId('drag-handle-2'), app.getText('3 stops').last());

  await expect.poll(() => getStopNames(app)).toEqual(['C', 'A', 'B']);
  await expect
    .poll(() => app.map.getLineCoordinates())
    .toEqual([[STOP_C, STOP_A, STOP_B].map(({ lat, lng }) => ({ lat, lng }))]);
  await expect(app.getText('Times follow the new order')).toBeVisible();

  await app.getButton('Save').tap();
  await expect(app.getButton(/^C,.*09:00/)).toBeVisible();
  await expect(app.getButton(/^A,.*09:10/)).toBeVisible();
  await expect(app.getButton(/^B,.*09:20/)).toBeVisible();
});

test('selecting a search result fills the name and the coordinates', async ({ app, page }) => {
  await openNewRoute(app);
  await openStopEditor(app, 'Search for a place');

  await page.getByRole('searchbox').pressSequentially('eiffel');
  await app.getButton('Eiffel Tower, Paris').tap();

  await expect(getField(page, 'Stop name')).toHaveValue('Eiffel Tower');
  await expect(getField(page, 'Latitude')).toHaveValue('48.858400');
  await expect(getField(page, 'Longitude')).toHaveValue('2.294500');
});

test('offline, search shows its message and a map tap still adds the stop', async ({
  app,
  page,
}) => {
  await openNewRoute(app);
  await app.setSwitches({ isOffline: true });
  await openStopEditor(app, 'Search for a place');

  await page.getByRole('searchbox').fill('eiffel');
  await expect(app.getText('Search needs a connection').last()).toBeVisible();
  await app.map.tap({ x: 0.5, y: 0.6 });
  await app.getButton('Save').tap();

  await expect.poll(() => getStopNames(app)).toEqual(['Stop 1']);
});

test('a failed write keeps the draft, and a second Save commits it', async ({ app, page }) => {
  await openNewRoute(app);
  await getField(page, 'Route name').fill('City Tour');
  await app.map.tap({ x: 0.5, y: 0.6 });
  const recordsBefore = await app.getRecords();
  await app.setSwitches({ failsStorageWrites: true });

  await app.getButton('Save').tap();
  await expect(page.getByRole('heading', { name: 'Nothing was saved' })).toBeVisible();
  await app.getButton('OK').tap();

  expect(await app.getRecords()).toEqual(recordsBefore);
  await expect(getField(page, 'Route name')).toHaveValue('City Tour');
  await expect.poll(() => getStopNames(app)).toEqual(['Stop 1']);

  await app.setSwitches({ failsStorageWrites: false });
  await app.getButton('Save').tap();
  await expect(app.getButton('Edit route')).toBeVisible();
});
