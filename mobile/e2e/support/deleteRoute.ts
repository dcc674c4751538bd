import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** Deletes the built or sample route `routeName` from Route Detail. */
export async function deleteRoute(app: AppDriver, routeName: string): Promise<void> {
  await app.openRoute(routeName);
  await app.getButton('More actions').tap();
  await app.page.getByRole('dialog').getByText('Delete', { exact: true }).tap();
  await app.getButton('Delete route').tap();
  await expect(app.getButton('Undo')).toBeVisible();
}
