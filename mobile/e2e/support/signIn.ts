import { expect } from '@playwright/test';
import { TEST_CODE } from '../../dev/sync/testLogins';
import type { AppDriver } from './AppDriver';

/** Turns sync on in Settings, and enters `email` and the test code. */
export async function enterTestLogin(app: AppDriver, email: string): Promise<void> {
  await app.page.getByRole('tab', { name: 'Settings' }).tap();
  await app.page.getByRole('switch', { name: 'Cloud sync' }).tap();
  await app.page.getByLabel('Email', { exact: true }).fill(email);
  await app.getButton('Send code').tap();
  await app.page.getByLabel('Six-digit code').fill(TEST_CODE);
}

export async function signIn(app: AppDriver, email: string): Promise<void> {
  await enterTestLogin(app, email);
  await expect(app.getText('Up to date')).toBeVisible();
}
