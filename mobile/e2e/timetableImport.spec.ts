import { expect, test } from './support';

test('a file with Hotel, Airport, Hotel becomes a loop over two stops', async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Routes' }).tap();
  await app
    .getButton(/^(New|Create).* route$/)
    .first()
    .tap();
  await app.getButton('Start from a spreadsheet').tap();

  await app.pickFile(app.getButton('Choose a file'), {
    name: 'Airport shuttle.csv',
    text: 'Hotel;Airport;Hotel\r\n10.00;10.25;10.50\r\n',
  });
  await app.getButton('Next: position stops').tap();
  await app.getButton('Position 2 stops').tap();
  await app.map.tap({ x: 0.5, y: 0.4 });
  await app.getButton('Save').tap();
  await expect(page.getByLabel('Stop name')).toHaveValue('Airport');
  await page.getByLabel('Latitude').fill('52.2');
  await page.getByLabel('Longitude').fill('0.1');
  await app.getButton('Save').tap();
  await app.getButton('Save route').tap();

  await expect(app.getButton('Edit weekday schedule')).toBeVisible();
  await expect(page.getByRole('heading', { name: /^Airport shuttle/ })).toBeVisible();
  const [line = []] = await app.map.getLineCoordinates();
  expect(line).toEqual([line[2], { lat: 52.2, lng: 0.1 }, line[0]]);
  expect(await app.map.getMarkerLabels()).toHaveLength(2);
});
