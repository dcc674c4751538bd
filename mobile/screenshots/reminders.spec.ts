import {
  buildLongNameNetwork,
  captureScene,
  deriveId,
  expect,
  LONG_STOP_NAME,
  test,
  type AppDriver,
} from './support';

async function openReminderSheet(app: AppDriver, stopName: string): Promise<void> {
  await app.openLink(`stop/${deriveId('stop', stopName)}`);
  await app
    .getButton(/^Set reminder for /)
    .first()
    .tap();
}

test('Reminders without reminders', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await app.getButton('Reminders').tap();
  await expect(app.getText(/^No reminders yet/)).toBeVisible();

  await captureScene(page, 'empty');
});

test('the reminder sheet, then the list', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await openReminderSheet(app, 'Mill Lane');
  await page.getByRole('switch', { name: 'Repeat' }).tap();
  await captureScene(page, 'sheet');

  await app.getButton(/^(Set reminder|Remind me .*)$/).tap();
  await app.getButton('Back').tap();
  await app.getButton(/^Reminders/).tap();
  await app.setSwitches({ notificationPermission: 'denied' });
  await app.bringToForeground();
  await expect(app.getButton('Enable in Settings')).toBeVisible();
  await captureScene(page, 'list-denied');
});

test('the reminder sheet with long names and no permission', async ({ app, page }) => {
  await app.open({ data: buildLongNameNetwork(), switches: { notificationPermission: 'denied' } });
  await openReminderSheet(app, LONG_STOP_NAME);
  await expect(app.getButton('Enable in Settings')).toBeVisible();

  await captureScene(page, 'sheet-denied');
});
