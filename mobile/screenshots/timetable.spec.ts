import { buildLongNameNetwork, captureScene, expect, LONG_ROUTE_NAME, test } from './support';

test('Timetable', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await app.openRoute('North Campus');
  await app.getButton('Timetable').tap();
  await expect(app.getButton('Next day')).toBeVisible();

  await captureScene(page, 'grid');
});

test('Timetable with long names, and on a day without service', async ({ app, page }) => {
  await app.open({
    data: buildLongNameNetwork(),
    now: '2027-01-15T08:06',
    switches: { uses24HourClock: false },
  });
  await app.openRoute(LONG_ROUTE_NAME);
  await app.getButton('Timetable').tap();
  await captureScene(page, 'long-names');

  await app.getButton('Next day').tap();
  await expect(app.getButton('Show Mon 18 Jan')).toBeVisible();
  await captureScene(page, 'no-service');
});
