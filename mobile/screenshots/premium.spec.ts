import { captureScene, expect, test, type AppDriver } from './support';
import { disableLongTimers } from './support/disableLongTimers';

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

test('the Paywall while prices load', async ({ app, page }) => {
  const loadingButton = app.getButton('Loading prices');
  await app.open({ switches: { pausesStoreRequests: true } });
  await disableLongTimers(page);
  await openSetting(app, /^Timepoint Premium/);
  await expect(loadingButton).toBeVisible();

  await captureScene(page, 'loading', { scrollTo: loadingButton });
});

test('the Paywall, through a purchase that needs approval', async ({ app, page }) => {
  const subscribeButton = app.getButton(/^Subscribe for/);
  await app.open({ switches: { purchaseOutcome: 'pending' } });
  await openSetting(app, /^Timepoint Premium/);
  await expect(subscribeButton).toBeVisible();

  await app.setSwitches({ pausesStoreRequests: true });
  await subscribeButton.tap();
  await captureScene(page, 'purchasing', { scrollTo: app.getButton('Waiting for the store') });

  await app.setSwitches({ pausesStoreRequests: false });
  await captureScene(page, 'pending', { scrollTo: app.getText('Waiting for approval') });
});

test('the Paywall with nothing to restore', async ({ app, page }) => {
  await app.open();
  await openSetting(app, /^Timepoint Premium/);

  await app.getButton('Restore purchases').tap();

  await captureScene(page, 'nothing-to-restore', { scrollTo: app.getText('Nothing to restore') });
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

test('the theme colours for one route', async ({ app, page }) => {
  await app.open();
  await app.getButton('Create route').tap();

  await app.getButton('More colours, needs Premium').tap();

  await captureScene(page, 'theme-colours');
});
