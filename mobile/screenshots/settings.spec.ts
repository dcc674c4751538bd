import { captureScene, expect, test } from './support';

test.beforeEach(async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await page.getByRole('tab', { name: 'Settings' }).tap();
});

test('Settings', async ({ app, page }) => {
  await captureScene(page, 'top');
  await captureScene(page, 'middle', { scrollTo: app.getText('Appearance') });

  await app.getButton(/^Appearance/).tap();
  await captureScene(page, 'appearance');
});

test('the end of Settings', async ({ app, page }) => {
  await captureScene(page, 'bottom', { scrollTo: app.getText('Version') });
});

test('the default reminder', async ({ app, page }) => {
  await app.getButton(/^Default reminder/).tap();

  await captureScene(page, 'default-reminder');
});

test('Privacy', async ({ app, page }) => {
  await app.getButton('Privacy').tap();
  await expect(app.getText('No tracking by us')).toBeVisible();

  await captureScene(page, 'privacy');
});

test('Licences', async ({ app, page }) => {
  await app.getButton('Licences').tap();
  await captureScene(page, 'licences');

  await app.getButton(/^Bricolage/).tap();
  await captureScene(page, 'licence');
});
