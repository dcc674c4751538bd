import {
  buildExportFile,
  buildLongNameNetwork,
  captureScene,
  expect,
  LONG_ROUTE_NAME,
  test,
  type AppDriver,
} from './support';

async function openScheduleEditor(app: AppDriver, routeName: string): Promise<void> {
  await app.openRoute(routeName);
  await app.getButton(/weekday schedule$/).tap();
}

test('Repeat', async ({ app, page }) => {
  await app.open({ data: 'sample', switches: { uses24HourClock: false } });
  await openScheduleEditor(app, 'North Campus');
  await app.getButton('Repeat').tap();
  await captureScene(page, 'repeat');

  await captureScene(page, 'repeat-preview', { scrollTo: app.getText(/^Preview/) });

  await page.getByLabel('Interval in minutes').fill('500');
  await captureScene(page, 'repeat-error', { scrollTo: page.getByRole('alert') });
});

test('List times with long names', async ({ app, page }) => {
  await app.open({ data: buildLongNameNetwork() });
  await openScheduleEditor(app, LONG_ROUTE_NAME);
  await app.getButton('List times').tap();
  await captureScene(page, 'list');

  await app.getButton(/^Trip 1, Queen/).tap();
  await captureScene(page, 'time-sheet');

  await app.getButton('Close').tap();
  await app.getButton('Trip 1').tap();
  await captureScene(page, 'trip-menu');

  await app.getButton('Close').tap();
  await app.getButton('Add trip').tap();
  await captureScene(page, 'trip-sheet');

  await app.getButton('Close').tap();
  await app.getButton('Schedule actions').tap();
  await captureScene(page, 'schedule-menu');

  await app.getButton('Shift all trips').tap();
  await captureScene(page, 'shift-sheet');

  await app.getButton('Close').tap();
  await page.getByRole('radio', { name: 'Holiday' }).tap();
  await app.getButton('List times').tap();
  await captureScene(page, 'list-empty', { scrollTo: app.getText(/^New trips/) });
});

test('Paste', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await openScheduleEditor(app, 'Festival Shuttle');
  await app.getButton('Paste').tap();
  await captureScene(page, 'paste-empty');

  await page
    .getByLabel('Paste cells from a spreadsheet')
    .fill('Grand Hotel\tCar park\tFestival Gate\n7:05\t7:15\t7:20\n8:05\tabc\t8:20');
  const problem = app.getButton(/“abc” isn’t a time/);
  await expect(problem).toBeVisible();
  await captureScene(page, 'paste-problems', { scrollTo: problem });

  await problem.tap();
  await captureScene(page, 'cell-sheet');

  await page.getByLabel('Cell text').fill('8:15');
  await app.getButton('Update').tap();
  await expect(problem).toBeHidden();
  await app.getButton(/^Car park/).tap();
  await captureScene(page, 'stop-match-sheet');

  await page.getByRole('radio', { name: 'Leave out its times' }).tap();
  await expect(app.getButton('Use 2 trips')).toBeEnabled();
  await captureScene(page, 'paste-ready', { scrollTo: app.getText(/^Preview/) });
});

test('stops that change during the edit', async ({ app, page }) => {
  const buildShuttle = (stopNames: string[]): ReturnType<typeof buildExportFile> =>
    buildExportFile({ routes: [{ name: 'Shuttle', stopNames }] });
  await app.open({ data: buildShuttle(['Gate', 'Depot']) });
  await openScheduleEditor(app, 'Shuttle');

  await app.openFile(buildShuttle(['Depot', 'Gate']));
  await app.getButton('Replace').tap();
  await expect(app.getButton('Start again')).toBeVisible();
  await captureScene(page, 'stops-changed');

  await app.openFile(buildShuttle(['Gate']));
  await app.getButton('Replace').tap();
  await expect(page.getByRole('heading', { name: 'Add stops first' })).toBeVisible();
  await captureScene(page, 'too-few-stops');
});
