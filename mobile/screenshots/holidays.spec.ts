import { buildLongNameNetwork, captureScene, expect, test, type AppDriver } from './support';

async function openHolidays(app: AppDriver): Promise<void> {
  await app.page.getByRole('tab', { name: 'Settings' }).tap();
  await app.getButton(/^Holidays/).tap();
  await expect(app.getButton('Add holiday')).toBeVisible();
}

test('Holidays without dates, and the sheet', async ({ app, page }) => {
  await app.open();
  await openHolidays(app);
  await captureScene(page, 'empty');

  await app.getButton('Add holiday').tap();
  await page.getByRole('radio', { name: 'Several days' }).tap();
  await captureScene(page, 'sheet');
});

test('Holidays with a long label, and the confirmation of a deletion', async ({ app, page }) => {
  await app.open({ data: buildLongNameNetwork() });
  await openHolidays(app);
  await captureScene(page, 'list');

  await app.getButton(/^Delete /).tap();
  await captureScene(page, 'delete');
});
