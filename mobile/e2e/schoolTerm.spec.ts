import { expect, test, type AppDriver } from './support';

const SCHOOL_TIMETABLE = 'Mill Lane\t7:20\t7:50\nChapel Green\t7:25\t7:55\nSchool\t7:40\t8:10';

async function createRouteFromSpreadsheet(app: AppDriver): Promise<void> {
  const { page } = app;
  await app.getButton('Create route').tap();
  await app.getButton('Start from a spreadsheet').tap();
  await page.getByRole('textbox', { name: 'Route name' }).fill('School 2');
  await page.getByLabel('Paste cells from a spreadsheet').fill(SCHOOL_TIMETABLE);
  await app.getButton('Next: position stops').tap();
  await app.getButton('Position 3 stops').tap();
  for (const [index, name] of ['Mill Lane', 'Chapel Green', 'School'].entries()) {
    await expect(page.getByLabel('Stop name')).toHaveValue(name);
    await page.getByLabel('Latitude').fill(`52.2${index}`);
    await page.getByLabel('Longitude').fill('0.1');
    await app.getButton('Save').tap();
  }
  await app.getButton('Save route').tap();
}

async function limitFirstTripToWednesday(app: AppDriver): Promise<void> {
  await app.getButton('Edit weekday schedule').tap();
  await app.getButton('Trip 1').tap();
  await app.getButton('Change start or days').tap();
  for (const name of ['Monday', 'Tuesday', 'Thursday', 'Friday']) {
    await app.page.getByRole('checkbox', { name }).tap();
  }
  await app.getButton('Update').tap();
  await app.getButton('Save').tap();
}

async function confirmPicker(app: AppDriver): Promise<void> {
  await app.getButton('Done').tap();
  await expect(app.getButton('Done')).toBeHidden();
}

async function addPeriod(app: AppDriver, startDate: string, endDate: string): Promise<void> {
  await app.getButton('Add period').tap();
  await app.getButton(/^First day/).tap();
  await app.pickDate(startDate);
  await confirmPicker(app);
  await app.getButton(/^Last day/).tap();
  await app.pickDate(endDate);
  await confirmPicker(app);
  await app.getButton('Save').tap();
}

async function chooseRouteAction(app: AppDriver, label: string): Promise<void> {
  await app.getButton('More actions').tap();
  await app.getButton(new RegExp(`^${label}`)).tap();
}

test('a pasted school timetable reaches a rider with its days and terms', async ({ app, page }) => {
  test.slow();
  await app.open();
  await createRouteFromSpreadsheet(app);
  await limitFirstTripToWednesday(app);
  await chooseRouteAction(app, 'Service dates');
  await addPeriod(app, '2027-01-04', '2027-02-12');
  await addPeriod(app, '2027-02-22', '2027-03-26');
  await app.getButton('Back').tap();
  await chooseRouteAction(app, 'Create return route');
  await app.getButton(/^First departure/).tap();
  await app.pickTime('15:30');
  await confirmPicker(app);
  await app.getButton('Create route').tap();
  await expect(app.getButton('Chapel Green, 15:45')).toBeVisible();
  await app.reload();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await app.getButton(/^Export/).tap();
  const file = await app.captureSharedFile(app.getButton('Share 2 routes'));

  await app.reinstall();
  await app.setClock('2027-01-13T07:00');
  await app.getButton('Import').tap();
  await app.pickFile(app.getButton('Choose file'), file);
  await expect(
    app.getText(/^Runs 4.Jan – 12.Feb and 22.Feb – 26.Mar · 1 trip: Wed only/),
  ).toBeVisible();
  await app.getButton('Import 2 routes').tap();
  await page.getByRole('tab', { name: 'Home' }).tap();

  await expect(
    app.getButton(/^School 2 to School .*07:20 · Wed only .*in 20 minutes/),
  ).toBeVisible();
  await expect(app.getButton(/^School 2 return to Mill Lane .*at 15:30/)).toBeVisible();
  await app.setClock('2027-01-14T07:00');
  await expect(app.getButton(/^School 2 to School .*07:50 .*in 50 minutes/)).toBeVisible();
  await app.setClock('2027-02-13T07:00');
  await expect(app.getText(/Next service Mon 22 Feb/).first()).toBeVisible();
});
