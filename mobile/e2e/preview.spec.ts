import { deriveId, expect, test } from './support';

test('imported records survive a reload', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  const records = await app.getRecords();

  await app.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(Object.keys(records)).toContainEqual(
    expect.stringContaining(deriveId('route', 'North Campus')),
  );
  expect(await app.getRecords()).toEqual(records);
});

test('the advanced clock survives a reload', async ({ app, page }) => {
  await app.open({ now: '2027-01-12T08:06' });
  await app.advanceClock(10);

  await app.reload();

  await expect(page.locator('.system-bars')).toHaveAttribute('data-time', '8:16');
});
