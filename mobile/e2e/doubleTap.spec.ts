import type { Locator } from '@playwright/test';
import { buildExportFile, deriveId, expect, repeatTrips, test, type AppDriver } from './support';
import { getPagePoint } from './support/touch';
import { waitUntilIdle } from './support/waitUntilIdle';

const TAP_INTERVAL_MINUTES = 150 / 60_000;
const DATA = buildExportFile({
  routes: [
    {
      name: 'Shuttle',
      stopNames: ['Gate', 'Depot'],
      trips: { weekday: repeatTrips('08:30', '10:30', 60, [0, 10]) },
    },
  ],
});

/** The second tap comes after the screen has settled, but 150 ms later on the app's clock. */
async function tapTwice(app: AppDriver, target: Locator): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  await waitUntilIdle(app.page);
  const { x, y } = await getPagePoint(target);
  await app.page.touchscreen.tap(x, y);
  await waitUntilIdle(app.page);
  await app.advanceClock(TAP_INTERVAL_MINUTES);
  await app.page.touchscreen.tap(x, y);
  await waitUntilIdle(app.page);
}

test('a double tap deletes one reminder', async ({ app }) => {
  await app.open({ data: DATA });
  await app.openLink(`stop/${deriveId('stop', 'Gate')}`);
  for (const time of ['08:30', '09:30', '10:30']) {
    await app.getButton(`Set reminder for the ${time} Shuttle, today`).tap();
    await app.getButton('Set reminder').tap();
  }
  await app.getButton('Back').tap();
  await app.getButton(/^Reminders/).tap();

  await tapTwice(app, app.getButton('Delete the 08:30 reminder at Gate'));

  await expect(app.getButton(/^Delete the/)).toHaveCount(2);
});

test('a double tap on the Stop Editor’s Save leaves the route unsaved', async ({ app, page }) => {
  await app.open();
  await app.getButton('Create route').tap();
  await page.getByLabel('Route name').fill('School 1');
  await app.getButton('Add stop').tap();
  await app.getButton(/^Enter coordinates/).tap();
  await page.getByLabel('Latitude').fill('52.2, 0.1');

  await tapTwice(app, app.getButton('Save'));

  await expect(page.getByLabel('Route name')).toHaveValue('School 1');
});

test('a double tap on a menu item leaves its confirmation open', async ({ app, page }) => {
  await app.open({ data: DATA });
  await app.openRoute('Shuttle');
  await app.getButton(/^More/).tap();

  await tapTwice(app, app.getButton(/^Delete/));

  await expect(page.getByRole('alertdialog')).toBeVisible();
});

test('a double tap on a stepper steps twice', async ({ app, page }) => {
  await app.open({ data: DATA });
  await app.openLink(`stop/${deriveId('stop', 'Gate')}`);
  await app.getButton('Set reminder for the 09:30 Shuttle, today').tap();

  await tapTwice(app, app.getButton('Increase Lead time in minutes'));

  await expect(page.getByRole('textbox', { name: 'Lead time in minutes' })).toHaveValue('12');
});
