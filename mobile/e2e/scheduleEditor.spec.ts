import type { RouteInput } from '../dev/buildExportFile';
import { buildExportFile, deriveId, expect, repeatTrips, test, type AppDriver } from './support';

async function openEditor(app: AppDriver, trips?: RouteInput['trips']): Promise<void> {
  const route = { name: 'Shuttle', stopNames: ['Gate', 'Depot'], trips };
  await app.open({ data: buildExportFile({ routes: [route] }) });
  await app.openLink(`route/${deriveId('route', 'Shuttle')}`);
  await app.getButton(/weekday schedule$/).tap();
}

async function setTime(app: AppDriver, label: string, time: string): Promise<void> {
  await app.getButton(new RegExp(`^${label}, \\d`)).tap();
  await app.pickTime(time);
  await app.getButton('Done').tap();
  await expect(app.getButton('Done')).toBeHidden();
}

test('acceptance check 5: generator', async ({ app, page }) => {
  await openEditor(app);

  await setTime(app, 'First', '07:00');
  await setTime(app, 'Last', '09:00');
  await page.getByLabel('Interval in minutes').fill('15');
  await page.getByLabel('Minutes to Depot', { exact: true }).fill('10');
  await expect(app.getText('Preview · 9 trips')).toBeVisible();
  await app.getButton('Apply').tap();
  await app.getButton('Edit weekday schedule').tap();
  await app.getButton('List times').tap();

  await expect(page.getByRole('heading', { name: '9 trips', exact: true })).toBeVisible();
  await app.swipe(app.getButton('Trip 3, Gate, 07:30'), { x: -300, y: 0 });
  await expect(app.getButton('Trip 9, Depot, 09:10')).toBeVisible();
});

test('"Add to them" keeps the existing trips and skips duplicates', async ({ app, page }) => {
  await openEditor(app, { weekday: repeatTrips('06:00', '07:00', 60, [0, 10]) });

  await app.getButton('Repeat').tap();
  await page.getByRole('radio', { name: 'Add to them' }).tap();
  await expect(app.getText('Saves 6 weekday trips. Skips 1 duplicate.')).toBeVisible();
  await app.getButton('Apply').tap();
  await app.getButton('Edit weekday schedule').tap();

  await expect(page.getByRole('radio', { name: 'Replace 6 trips' })).toBeVisible();
});

test('an edited time shows on Stop Detail', async ({ app }) => {
  await openEditor(app, { weekday: [['08:10', '08:25']] });

  await app.getButton('Trip 1, Gate, 08:10').tap();
  await setTime(app, 'Time', '08:14');
  await app.getButton('Set time').tap();
  await app.getButton('Save').tap();
  await expect(app.getButton('Trip at 08:14')).toBeVisible();
  await app.openLink(`stop/${deriveId('stop', 'Gate')}`);

  await expect(app.getButton(/in 8 minutes, 08:14/)).toBeVisible();
});
