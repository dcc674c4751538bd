import { captureScene, expect, test, type AppDriver } from './support';

async function openSetting(app: AppDriver, name: RegExp): Promise<void> {
  await app.page.getByRole('tab', { name: 'Settings' }).tap();
  await app.getButton(name).tap();
}

test('the Paywall, through a failed and a successful purchase', async ({ app, page }) => {
  const subscribeButton = app.getButton(/^Subscribe for/);
  await app.open({ switches: { purchaseOutcome: 'failed' } });
  await openSetting(app, /^Timepoint Premium/);
  await expect(subscribeButton).toBeVisible();
  await captureScene(page, 'plans');

  await subscribeButton.tap();
  await expect(app.getText('The purchase didn’t go through')).toBeVisible();
  await captureScene(page, 'purchase-failed', { scrollTo: subscribeButton });

  await app.setSwitches({ purchaseOutcome: 'purchased' });
  await subscribeButton.tap();
  await captureScene(page, 'subscribed', { scrollTo: app.getButton('Done') });
});

test('the Paywall without the store, and Terms', async ({ app, page }) => {
  await app.open({ switches: { isStoreUnavailable: true } });
  await openSetting(app, /^Timepoint Premium/);
  await captureScene(page, 'store-unavailable', { scrollTo: app.getButton('Try again') });

  await app.getButton('Terms').tap();
  await captureScene(page, 'terms');
});

test('Colour themes and map styles', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await openSetting(app, /^Colour themes/);
  await captureScene(page, 'colour-themes');

  await app.getButton('Back').tap();
  await app.getButton(/^Map style/).tap();
  await captureScene(page, 'map-styles');
});
