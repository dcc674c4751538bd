import { enterTestLogin, signIn } from '../e2e/support/signIn';
import { captureScene, expect, test } from './support';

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
