import {
  buildLongNameNetwork,
  buildSampleNetwork,
  captureScene,
  deriveId,
  expect,
  LONG_STOP_NAME,
  test,
  type AppDriver,
} from './support';
import { disableLongTimers } from './support/disableLongTimers';

async function openReminderSheet(app: AppDriver, stopName: string): Promise<void> {
  await app.openLink(`stop/${deriveId('stop', stopName)}`);
  await app
    .getButton(/^Set reminder for /)
    .first()
    .tap();
}

/** Sets a reminder on each of the stop's next `reminderCount` departures. */
async function setReminders(
  app: AppDriver,
  stopName: string,
  { reminderCount, repeats }: { reminderCount: number; repeats: boolean },
): Promise<void> {
  await app.openLink(`stop/${deriveId('stop', stopName)}`);
  for (let index = 0; index < reminderCount; index++) {
    await app
      .getButton(/^Set reminder for /)
      .first()
      .tap();
    if (repeats) {
      await app.page.getByRole('switch', { name: 'Repeat' }).tap();
    }
    await app.getButton(/^(Set reminder|Remind me .*)$/).tap();
    await expect(app.page.getByRole('dialog')).toBeHidden();
  }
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

test('the sheet for a bus that is too soon for the lead time', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await openReminderSheet(app, 'Library Square');
  await expect(app.getText('Too late for 10 min')).toBeVisible();

  await captureScene(page, 'sheet-too-late');
});

test('the sheet for a saved reminder, then its deletion', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await setReminders(app, 'Mill Lane', { reminderCount: 2, repeats: false });
  await app.getButton('Back').tap();
  await app.getButton(/^Reminders/).tap();
  await app.getButton(/^08:25 · Mill Lane/).tap();
  await captureScene(page, 'sheet-edit');

  await disableLongTimers(page);
  await app.getButton('Delete reminder').tap();
  await expect(app.getButton('Undo')).toBeVisible();
  await captureScene(page, 'deleted');
});

test('the list after a new holiday cancels a reminder’s bus', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await setReminders(app, 'Mill Lane', { reminderCount: 1, repeats: false });
  await setReminders(app, 'Halls', { reminderCount: 1, repeats: true });

  const holidays = [{ date: '2027-01-12', label: 'Snow day' }];
  const fileText = JSON.stringify({
    ...buildSampleNetwork(),
    routes: [],
    stops: [],
    schedules: [],
    holidays,
  });
  await page.evaluate(text => window.previewControls.importText(text), fileText);
  await app.getButton('Review').tap();
  await expect(app.getText('Needs attention')).toBeVisible();
  await captureScene(page, 'needs-attention');

  await app.getButton(/^\d+:\d+ · Mill Lane/).tap();
  await expect(app.getButton('Delete reminder')).toBeVisible();
  await captureScene(page, 'replacements');
});

test('the list over the notification limit', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await setReminders(app, 'Halls', { reminderCount: 7, repeats: true });

  await app.getButton('Back').tap();
  await app.getButton(/^Reminders/).tap();
  await expect(app.getText(/^Reminders are set until/)).toBeVisible();

  await captureScene(page, 'limit');
});
