import { buildExportFile, deriveId, expect, repeatTrips, test } from './support';

const SHUTTLE_FILE = buildExportFile({
  routes: [
    {
      name: 'Shuttle',
      stopNames: ['Gate', 'Library', 'Depot'],
      trips: { weekday: repeatTrips('05:09', '20:09', 15, [0, 3, 10]) },
    },
  ],
});

test('acceptance check 1: empty start', async ({ app }) => {
  await app.open();

  await expect(app.getButton('Create route')).toBeVisible();
  await expect(app.getButton('Import')).toBeVisible();
});

test('acceptance check 6: holiday override', async ({ app, page }) => {
  await app.open({ data: SHUTTLE_FILE });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await app.getButton(/^Holidays/).tap();
  await app.getButton('Add holiday').tap();
  await app.getButton('Save').tap();
  await app.getButton('Back').tap();

  await page.getByRole('tab', { name: 'Routes' }).tap();
  await app.getButton(/^Shuttle/).tap();

  await expect(app.getText('No service today')).toBeVisible();
  await expect(app.getText('Next service Wed 13 Jan')).toBeVisible();
});

test('a swipe deletes a route after the confirmation, and Undo restores it', async ({
  app,
  page,
}) => {
  await app.open({ data: 'sample' });
  await page.getByRole('tab', { name: 'Routes' }).tap();
  const row = app.getButton(/^School 2 \d+ stops/);

  await app.swipe(row, { x: -120, y: 0 });
  await app.getButton('Delete School 2').tap();
  await expect(app.getText(/You will lose your favourite stop Mill Lane/)).toBeVisible();
  await app.getButton('Delete route').tap();
  await expect(row).toBeHidden();
  await app.getButton('Undo').tap();

  await expect(row).toBeInViewport({ ratio: 1 });
});

test('a starred stop is on Home, also after a reload', async ({ app }) => {
  await app.open({ data: SHUTTLE_FILE });
  await app.getButton(/^Shuttle to Depot/).tap();
  await app.getButton('Library, 08:12').tap();

  await app.getButton('Add Library to favourites').tap();
  await app.getButton('Back').tap();
  await app.getButton('Back').tap();
  await expect(app.getButton('Remove Library from favourites')).toBeVisible();
  await app.reload();

  await expect(app.getButton('Remove Library from favourites')).toBeVisible();
  await expect(app.getButton(/^Shuttle to Depot/)).toHaveCount(3);
});

test('the countdown ticks down to Now, then moves to the next bus', async ({ app }) => {
  await app.open({ data: SHUTTLE_FILE });
  const card = app.getButton(/^Next departure/);
  await expect(card).toContainText('3min08:09');

  await app.advanceClock(3);
  await expect(card).toContainText('Now08:09');

  await app.advanceClock(1);
  await expect(card).toContainText('14min08:24');
});

test('Route Detail keeps the next trip in view as the day goes on', async ({ app }) => {
  await app.open({ data: SHUTTLE_FILE });
  await app.openRoute('Shuttle');
  await expect(app.getButton('Trip at 08:09')).toBeInViewport({ ratio: 1 });

  await app.setClock('2027-01-12T17:00');

  await expect(app.getButton('Trip at 17:09')).toBeInViewport({ ratio: 1 });
});

test('the Timetable scrolls to the next trip, and a time opens its trip', async ({ app }) => {
  await app.open({ data: SHUTTLE_FILE });
  await app.openRoute('Shuttle');

  await app.getButton('Timetable').tap();
  await expect(app.getButton('Trip 13, Gate, 08:09')).toBeInViewport({ ratio: 1 });
  await app.getButton('Trip 14, Library, 08:27').tap();
  await app.getButton(/^Show this trip/).tap();

  await expect(app.getButton('Depot, 08:34')).toBeVisible();
});

test('"Where to?" lists direct trips, today and on a chosen date', async ({ app, page }) => {
  await app.open({ data: SHUTTLE_FILE });
  await app.openLink(`stop/${deriveId('stop', 'Library')}`);

  await app.getButton('Where to?').tap();
  await page.getByRole('searchbox').fill('gate');
  await expect(page.getByRole('heading', { name: /^No direct bus/ })).toBeVisible();
  await page.getByRole('searchbox').fill('dep');
  await app.getButton('Depot Shuttle 7 min').tap();
  await expect(app.getButton(/Arrive 08:19 08:12 · 7 min ride in 6 minutes$/)).toBeVisible();

  await app.getButton('Date, Today').tap();
  await app.pickDate('2027-02-02');
  await app.getButton('Done').tap();
  await expect(app.getButton(/Arrive 05:19 7 min ride Tue 2 Feb at 05:12$/)).toBeVisible();
});

test("Route Detail's day types and actions each fit one row at 320 points", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ data: SHUTTLE_FILE });
  await app.openRoute('Shuttle');
  await app.getButton('Follow live').tap();

  const timetableBox = await app.getButton('Timetable').boundingBox();
  const liveBox = await app.getButton('Stop live countdown').boundingBox();
  const dayTypeBox = await page.getByRole('radiogroup', { name: 'Day type' }).boundingBox();

  expect(liveBox?.y).toBeCloseTo(timetableBox?.y ?? NaN, -1);
  expect(dayTypeBox?.height).toBe(44);
});
