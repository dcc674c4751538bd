import { enterTestLogin, signIn } from '../e2e/support/signIn';
import { buildSampleNetwork, captureScene, expect, test } from './support';
import { disableLongTimers, LONG_DELAY_MS } from './support/disableLongTimers';

const EMAIL = 'transport.office.north.campus@example.test';

test('Sign in, with a wrong code', async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('switch', { name: 'Cloud sync' }).tap();
  await captureScene(page, 'email');

  await page.getByLabel('Email', { exact: true }).fill(EMAIL);
  await app.getButton('Send code').tap();
  await page.getByLabel('Six-digit code').fill('000000');
  await expect(app.getText(/^That code isn’t right/)).toBeVisible();
  await captureScene(page, 'wrong-code');

  await disableLongTimers(page);
  await app.getButton('Send a new code').tap();
  await captureScene(page, 'new-code', { scrollTo: app.getText('New code sent') });
});

test('the sync section when it is up to date', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await signIn(app, EMAIL);

  await captureScene(page, 'up-to-date', { scrollTo: app.getButton(/^Sync now/) });
});

test('the sync section during an upload', async ({ app, page }) => {
  const progressText = app.getText('sending · 0 of 5 routes');
  await app.open();
  await signIn(app, EMAIL);

  await disableLongTimers(page);
  await app.setSwitches({ networkDelayMs: LONG_DELAY_MS });
  const fileText = JSON.stringify(buildSampleNetwork());
  await page.evaluate(text => window.previewControls.importText(text), fileText);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(progressText).toBeVisible();

  await captureScene(page, 'progress', { scrollTo: progressText });
});

test('the sync section while offline', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await signIn(app, EMAIL);

  await app.setSwitches({ isOffline: true });
  await app.getButton(/^Sync now/).tap();
  await expect(app.getText('You’re offline')).toBeVisible();

  await captureScene(page, 'offline', { scrollTo: app.getText('You’re offline') });
});

test('Sign in to another account', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await signIn(app, EMAIL);
  await app.getButton(/^Account/).tap();
  await app.getButton(/^Sign out/).tap();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).tap();

  await enterTestLogin(app, 'rider@example.test');
  await expect(app.getButton('Merge and sync')).toBeVisible();

  await captureScene(page, 'another-account');
});

test('Sign in while offline', async ({ app, page }) => {
  await app.open({ switches: { isOffline: true } });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('switch', { name: 'Cloud sync' }).tap();
  await page.getByLabel('Email', { exact: true }).fill(EMAIL);

  await app.getButton('Send code').tap();
  await expect(app.getText('You’re offline')).toBeVisible();

  await captureScene(page, 'email-offline');
});

test('the account sheet, and the confirmation of a deletion', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await signIn(app, EMAIL);
  await app.getButton(/^Account/).tap();
  await captureScene(page, 'account');

  await app.getButton(/^Delete account/).tap();
  await captureScene(page, 'delete-account');
});

test('the sync section after the session has expired', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await signIn(app, EMAIL);

  await app.setSwitches({ rejectsSessions: true });
  await app.getButton(/^Sync now/).tap();
  await app.getButton('Not now').tap();

  await captureScene(page, 'signed-out', { scrollTo: app.getButton('Sign in') });
});
