import { buildExportFile, deriveId, expect, test, type AppDriver } from './support';
import type { OpenOptions } from './support/AppDriver';

/** The clock starts at 08:06, 20 minutes before the first trip. */
const SHUTTLE_FILE = buildExportFile({
  routes: [
    {
      name: 'Shuttle',
      stopNames: ['Gate', 'Depot'],
      trips: {
        weekday: [
          ['08:26', '08:40'],
          ['09:26', '09:40'],
        ],
      },
    },
  ],
});

async function openReminderSheet(app: AppDriver, switches?: OpenOptions['switches']) {
  await app.open({ data: SHUTTLE_FILE, switches });
  await app.openLink(`stop/${deriveId('stop', 'Gate')}`);
  await app.getButton('Set reminder for the 08:26 Shuttle, today').tap();
}

async function listDeliveredTitles(app: AppDriver): Promise<string[]> {
  return (await app.notifications.getDelivered()).map(({ title }) => title);
}

test('acceptance check 7: reminder', async ({ app }) => {
  await openReminderSheet(app, { notificationPermission: 'granted' });

  await app.getButton('10 min').tap();
  await app.getButton('Set reminder').tap();
  await expect(app.getText('08:26 · reminder 08:16')).toBeVisible();
  await expect.poll(() => app.notifications.getPending()).toHaveLength(1);

  await app.advanceClock(9);
  expect(await listDeliveredTitles(app)).toEqual([]);
  await app.advanceClock(1);
  await expect.poll(() => listDeliveredTitles(app)).toEqual(['08:26 · Shuttle']);
});

test('acceptance check 10: offline use', async ({ app, page }) => {
  await app.open({ data: SHUTTLE_FILE, switches: { isOffline: true } });
  await page.getByRole('tab', { name: 'Routes' }).tap();
  await app.getButton(/^Shuttle \d+ stops/).tap();
  await expect(app.getButton('Depot, 08:40')).toBeVisible();

  await app.getButton('Edit weekday schedule').tap();
  await app.getButton('Trip 1, Gate, 08:26').tap();
  await app.getButton(/^Time, \d/).tap();
  await app.pickTime('08:30');
  await app.getButton('Done').tap();
  await app.getButton('Set time').tap();
  await app.getButton('Save').tap();
  await expect(app.getButton('Trip at 08:30')).toBeVisible();

  await app.getButton('Remind').tap();
  await app.getButton('Set reminder').tap();
  await expect
    .poll(() => app.notifications.getPending())
    .toMatchObject([{ title: '08:30 · Shuttle' }]);

  await app.getButton('Edit route').tap();
  await app.getButton('Add stop').tap();
  await app.getButton(/^Search for a place/).tap();
  await page.getByRole('searchbox').fill('library');
  await expect(app.getText('Search needs a connection').last()).toBeVisible();
});

test('a denied permission shows "Enable in Settings" and saves nothing', async ({ app }) => {
  await openReminderSheet(app, { notificationPromptAnswer: 'denied' });
  const records = await app.getRecords();

  await app.getButton('Set reminder').tap();

  await expect(app.getButton('Enable in Settings')).toBeVisible();
  expect(await app.getRecords()).toEqual(records);
  expect(await app.notifications.getPending()).toEqual([]);
});

test('a tap on a notification opens its stop from a cold start', async ({ app, page }) => {
  await openReminderSheet(app);
  await app.getButton('Set reminder').tap();
  await expect.poll(() => app.notifications.getPending()).toHaveLength(1);
  await app.terminate();
  await app.advanceClock(10);
  await expect.poll(() => listDeliveredTitles(app)).toHaveLength(1);

  await app.notifications.tapLatest({ isColdStart: true });

  await expect(page.getByRole('heading', { name: /^Gate/ })).toBeVisible();
  await app.getButton('Back').tap();
  await expect(app.getButton(/^Next departure/)).toBeVisible();
});

test('"Set reminder" stays in view when the sheet has to scroll', async ({ app, page }) => {
  await openReminderSheet(app);

  await page.setViewportSize({ width: 320, height: 420 });

  await expect(app.getButton('Set reminder')).toBeInViewport({ ratio: 1 });
});
