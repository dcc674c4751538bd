import type { RouteInput } from '../dev/buildExportFile';
import { buildExportFile, deriveId, expect, repeatTrips, test, type AppDriver } from './support';

async function openEditor(app: AppDriver, trips?: RouteInput['trips']): Promise<void> {
  const route = { name: 'Shuttle', stopNames: ['Gate', 'Depot'], trips };
  await app.open({ data: buildExportFile({ routes: [route] }) });
  await app.openRoute('Shuttle');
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

test('a pasted timetable is corrected, saved and exported', async ({ app, page }) => {
  await openEditor(app);

  await app.getButton('Paste').tap();
  await page
    .getByLabel('Paste cells from a spreadsheet')
    .fill('GATE\tGarage\r\n7:05\t7:15\r\n8:05\tabc\r\n9:05\t9:15');
  await app.getButton(/^B3: “abc” isn’t a time/).tap();
  await page.getByLabel('Cell text').fill('8:15');
  await app.getButton('Update').tap();
  await app.getButton(/^Garage/).tap();
  await page.getByRole('radio', { name: '2. Depot' }).tap();
  await app.getButton('Use 3 trips').tap();
  await app.getButton('Save').tap();
  await app.getButton('Edit weekday schedule').tap();
  await app.getButton('Schedule actions').tap();

  expect(await app.captureSharedFile(app.getButton(/^Export as CSV/))).toEqual({
    name: 'Shuttle 2027-01-12 weekday.csv',
    text: '\ufeffStop,Trip 1,Trip 2,Trip 3\r\nGate,07:05,08:05,09:05\r\nDepot,07:15,08:15,09:15\r\n',
  });
});

test('an edited time shows on Stop Detail', async ({ app }) => {
  await openEditor(app, { weekday: [['08:10', '08:25']] });

  await app.getButton('Trip 1, Gate, 08:10').tap();
  await setTime(app, 'Time', '08:14');
  await app.getButton('Set time').tap();
  await app.getButton('Save').tap();
  await expect(app.getButton('Trip at 08:14')).toBeVisible();
  await app.openLink(`stop/${deriveId('stop', 'Gate')}`);

  await expect(app.getButton(/08:14 · only bus today in 8 minutes$/)).toBeVisible();
});
