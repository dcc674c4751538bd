import { expect, test } from './support';

test('a range of holidays is added as one row', async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await app.getButton(/^Holidays/).tap();

  await app.getButton('Add holiday').tap();
  await page.getByRole('radio', { name: 'Several days' }).tap();
  await app.getButton(/^First day/).tap();
  await app.pickDate('2027-02-15');
  await app.getButton('Done').tap();
  await expect(app.getButton('Done')).toBeHidden();
  await app.getButton(/^Last day/).tap();
  await app.pickDate('2027-02-19');
  await app.getButton('Done').tap();
  await page.getByLabel('Label (optional)').fill('Half term');
  await app.getButton('Save').tap();

  await expect(app.getButton('Half term Mon 15 Feb – Fri 19 Feb · 5 days')).toBeVisible();
});
