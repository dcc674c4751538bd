import { captureScene, expect, test } from './support';

test('a launch that cannot write to the storage', async ({ app, page }) => {
  await app.open({ switches: { failsStorageWrites: true } });

  await app.reinstall();
  await expect(app.getButton('Retry')).toBeVisible();

  await captureScene(page, 'storage-failure');
});
