import { expect, test } from './support';

const AD_LABEL = 'Ad: Timepoint Premium. No ads, more colours';

test('acceptance check 12: premium', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await app.getButton(AD_LABEL).tap();

  await page.getByRole('radio', { name: /^Monthly/ }).tap();
  await app.getButton('Subscribe for $1.99 a month').tap();
  await app.getButton('Done').tap();

  await expect(app.getButton('Reminders')).toBeVisible();
  await expect(app.getButton(AD_LABEL)).toHaveCount(0);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await app.getButton('Colour themes, standard').tap();
  await app.getButton('Apply to 5 routes').tap();
  await expect(app.getButton('Metro is in use')).toBeVisible();

  await app.reinstall();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(app.getButton('Subscription, free plan')).toBeVisible();
  await app.getButton('Restore purchases').tap();

  await expect(app.getButton('Manage subscription, paid until Fri 12 Feb')).toBeVisible();
  await app.getButton('Map style, standard').tap();
  await page.getByRole('radio', { name: 'Paper', exact: true }).tap();
  await page.getByRole('tab', { name: 'Map' }).tap();
  await expect(page.getByTestId('map-view')).toHaveCSS('background-color', 'rgb(244, 233, 211)');
});

test('a route draft survives a purchase from its colour picker', async ({ app, page }) => {
  await app.open();
  await app.getButton('Create route').tap();
  await page.getByLabel('Route name').fill('Night Bus');

  await app.getButton('More colours, needs Premium').tap();
  await page.getByRole('radio', { name: 'Coral, needs Premium' }).tap();
  await app.getButton('Subscribe for $14.99 a year').tap();
  await app.getButton('Done').tap();
  await page.getByRole('radio', { name: 'Coral', exact: true }).tap();

  await expect(page.getByLabel('Route name')).toHaveValue('Night Bus');
  await expect(
    page.getByRole('radiogroup', { name: 'Colour' }).getByRole('radio', { name: 'Coral' }),
  ).toBeChecked();
});

test('the ad is clear of the last row and of the tab bar', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ data: 'sample' });
  await page.getByRole('tab', { name: 'Routes' }).tap();
  await app.getText('North Campus').hover();

  await page.mouse.wheel(0, 2000);

  const ad = (await app.getButton(AD_LABEL).boundingBox())!;
  const tabBar = (await page.getByRole('tablist').boundingBox())!;
  expect(ad.y + ad.height).toBeLessThan(tabBar.y);
  await expect(async () => {
    const lastRow = (await page.getByRole('button', { name: /^School 2/ }).boundingBox())!;
    expect(lastRow.y + lastRow.height).toBeLessThan(ad.y);
  }).toPass();
});

test('the Paywall’s close button stays in view when the page scrolls', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ data: 'sample' });
  await app.getButton(AD_LABEL).tap();

  await app.getButton('Terms').scrollIntoViewIfNeeded();

  await expect(app.getButton('Close')).toBeInViewport({ ratio: 1 });
});

test('a toast is clear of the ad', async ({ app, page }) => {
  await app.open({ data: 'sample' });

  await app.getButton('Remove Library Square from favourites').tap();

  const ad = (await app.getButton(AD_LABEL).boundingBox())!;
  await expect(async () => {
    const toast = (await page.getByRole('status').boundingBox())!;
    expect(toast.y + toast.height).toBeLessThan(ad.y);
  }).toPass();
});
