import { expect, test } from './support';

const DARK_TEXT_COLOR = 'rgb(238, 241, 240)';

test('the time format and the appearance survive a reload', async ({ app, page }) => {
  await app.open({ colorScheme: 'light' });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('radio', { name: '12 h' }).tap();
  await app.getText('Appearance').tap();
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(app.getButton('Appearance, dark')).toBeVisible();

  await app.reload();
  await page.getByRole('tab', { name: 'Settings' }).tap();

  await expect(page.getByRole('radio', { name: '12 h' })).toBeChecked();
  await expect(app.getText('Time format')).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('a second tap on the Settings tab scrolls to the top', async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await app.getText('Version').scrollIntoViewIfNeeded();

  await page.getByRole('tab', { name: 'Settings' }).tap();

  await expect(app.getButton(/^Timepoint Premium/)).toBeInViewport({ ratio: 1 });
});
