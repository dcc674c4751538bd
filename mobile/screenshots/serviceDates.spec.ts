import { buildLongNameNetwork, captureScene, expect, LONG_ROUTE_NAME, test } from './support';

test('periods', async ({ app, page }) => {
  await app.open({ data: buildLongNameNetwork() });
  await app.openRoute(LONG_ROUTE_NAME);
  await app.getButton('More actions').tap();
  await app.getButton(/^Service dates/).tap();
  await captureScene(page, 'all-year');

  await app.getButton('Add period').tap();
  await captureScene(page, 'add-period');

  await app.getButton(/^Last day/).tap();
  await app.pickDate('2028-03-24');
  await captureScene(page, 'date-picker');

  await app.getButton('Done').tap();
  await captureScene(page, 'period-with-year');

  await app.getButton('Save').tap();
  await captureScene(page, 'periods');

  await app.getButton('Copy to other routes').tap();
  await app.getButton('Select all').tap();
  await captureScene(page, 'copy-dates');

  await app.getButton('Close').tap();
  await app.setClock('2028-04-03T08:00');
  await expect(app.getText('Every period has ended')).toBeVisible();
  await captureScene(page, 'ended');
});
