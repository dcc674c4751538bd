import { buildExportFile, buildLongNameNetwork, captureScene, expect, test } from './support';

test('Home without routes', async ({ app, page }) => {
  await app.open();
  await expect(app.getButton('Create route')).toBeVisible();

  await captureScene(page, 'empty');
});

test('Home with favourite stops', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await expect(app.getButton(/^Next departure/)).toBeVisible();

  await captureScene(page, 'favourites');
});

test('Home with long names, before the first bus of tomorrow', async ({ app, page }) => {
  await app.open({ data: buildLongNameNetwork(), now: '2027-01-12T23:30' });
  await expect(app.getButton(/^Next departure/)).toBeVisible();

  await captureScene(page, 'long-names');
});

test('Home without favourite stops, on a Wednesday', async ({ app, page }) => {
  const trips = { weekday: [{ times: ['08:20', '08:35'], daysOfWeek: [3] }] };
  const routes = [
    { name: 'Swimming Club', stopNames: ['School', 'Pool'], trips },
    { name: 'Late Bus', stopNames: ['School', 'Station'] },
  ];
  await app.open({ data: buildExportFile({ routes }), now: '2027-01-13T08:06' });
  await expect(app.getText('Add a favourite stop')).toBeVisible();

  await captureScene(page, 'no-favourites');
});

test('Home outside the service dates', async ({ app, page }) => {
  const route = {
    name: 'School 2',
    stopNames: ['Mill Lane', 'School'],
    serviceRanges: [{ startDate: '2027-09-06', endDate: '2027-12-17' }],
    trips: { weekday: [['08:20', '08:35']] },
  };
  await app.open({ data: buildExportFile({ routes: [route] }) });
  await expect(app.getText('No service today')).toBeVisible();

  await captureScene(page, 'no-service');
});
