import { captureScene, expect, LONG_STOP_NAME, test } from './support';

const TIMETABLE = `Mill Lane\t7:20\t7:50\n${LONG_STOP_NAME}\t7:25\t7:55\n中央小学校\t7:40\t8:10`;

test('route from a spreadsheet', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await page.getByRole('tab', { name: 'Routes' }).tap();
  await app.getButton('New route').tap();
  await app.getButton('Start from a spreadsheet').tap();
  await captureScene(page, 'empty');

  await app.pickFile(app.getButton('Choose a file'), { name: 'Times.csv', text: '7:20,7:25' });
  await expect(app.getText('Check this timetable')).toBeVisible();
  await captureScene(page, 'file-without-names');

  await app.getButton('Clear').tap();
  await page.getByRole('textbox', { name: 'Route name' }).fill('School 3');
  await page.getByLabel('Paste cells from a spreadsheet').fill(TIMETABLE);
  await expect(app.getButton('Next: position stops')).toBeEnabled();
  await captureScene(page, 'timetable');

  await app.getButton('Next: position stops').tap();
  await captureScene(page, 'stops');

  await app.getButton('Position 2 stops').tap();
  await captureScene(page, 'position-stop');
});
