import type { Switches } from '../dev/switches';
import type { GoServer } from '../dev/sync/goServer';
import { createTestEmail } from '../dev/sync/testLogins';
import { buildExportFile, deriveId, expect, test, type AppDriver } from './support';
import { deleteRoute } from './support/deleteRoute';
import { enterTestLogin, signIn } from './support/signIn';

const ROUTES = buildExportFile({
  routes: [
    { name: 'Shuttle', stopNames: ['Gate', 'Depot'], trips: { weekday: [['08:10', '08:25']] } },
    { name: 'Night', stopNames: ['Gate', 'Halls'], trips: { weekend: [['23:50', '24:20']] } },
    { name: 'Airport', stopNames: ['Depot', 'Terminal'], trips: { weekday: [['05:00', '05:40']] } },
  ],
});

function getServerSwitches(goServer: GoServer): Partial<Switches> {
  return { apiBaseUrl: goServer.baseUrl, syncServerSource: 'server', placeSearchSource: 'server' };
}

/** Returns the content of each live route and stop, by storage key. */
async function readNetwork(app: AppDriver): Promise<Record<string, { name: string }>> {
  return Object.fromEntries(
    Object.entries(await app.getRecords())
      .filter(([key]) => /^record\/(route|stop)\//.test(key))
      .map(([key, json]) => [key, JSON.parse(String(json))])
      .filter(([, record]) => !record.deleted)
      .map(([key, record]) => [key, record.data]),
  );
}

async function readRouteNames(app: AppDriver): Promise<string[]> {
  return Object.entries(await readNetwork(app))
    .flatMap(([key, { name }]) => (key.startsWith('record/route/') ? name : []))
    .sort();
}

async function renameRoute(app: AppDriver, name: string, newName: string): Promise<void> {
  await app.openRoute(name);
  await app.getButton(/^Edit( route)?$/).tap();
  await app.page.getByLabel('Route name').fill(newName);
  await app.getButton('Save').tap();
  await expect.poll(() => readRouteNames(app)).toContain(newName);
}

test('two devices end with the same routes, and keep the edit that lost', async ({
  app: phone,
  secondApp: tablet,
  goServer,
}) => {
  const email = createTestEmail();
  const switches = getServerSwitches(goServer);
  await Promise.all([phone.open({ data: ROUTES, switches }), tablet.open({ switches })]);
  await signIn(phone, email);
  await signIn(tablet, email);
  expect(await readRouteNames(tablet)).toEqual(['Airport', 'Night', 'Shuttle']);

  await tablet.setSwitches({ isOffline: true });
  await tablet.advanceClock(1);
  await renameRoute(tablet, 'Night', 'Night owl');
  await renameRoute(tablet, 'Shuttle', 'Shuttle by tablet');
  await phone.advanceClock(2);
  await renameRoute(phone, 'Shuttle', 'Shuttle by phone');
  await deleteRoute(phone, 'Airport');
  await tablet.setSwitches({ isOffline: false });

  for (const device of [phone, tablet]) {
    await expect.poll(() => readRouteNames(device)).toEqual(['Night owl', 'Shuttle by phone']);
  }
  await expect.poll(() => readNetwork(tablet)).toEqual(await readNetwork(phone));
  await tablet.getButton('Open Recently deleted').tap();
  await expect(tablet.getButton('Restore Shuttle by tablet')).toBeVisible();
});

test('acceptance check 8: round trip through export, with sync on', async ({
  app,
  secondApp,
  goServer,
}) => {
  const email = createTestEmail();
  const switches = getServerSwitches(goServer);
  const data = buildExportFile({
    routes: [
      { name: 'Shuttle', stopNames: ['Gate', 'Depot'], trips: { weekday: [['08:10', '08:25']] } },
      {
        name: 'Loop',
        stopNames: ['Gate', 'Halls', 'Gate'],
        trips: { weekend: [['23:50', null, '24:20']] },
      },
    ],
  });
  await Promise.all([app.open({ data, switches }), secondApp.open({ switches })]);
  await signIn(app, email);
  await signIn(secondApp, email);
  const expectedNetwork = await readNetwork(app);
  await app.getButton(/^Export/).tap();
  const file = await app.captureSharedFile(app.getButton('Share 2 routes'));
  await deleteRoute(app, 'Shuttle');
  await deleteRoute(app, 'Loop');
  await expect.poll(() => readNetwork(secondApp)).toEqual({});

  await app.openFile(file);
  await app.getButton('Import 2 routes').tap();

  await expect.poll(() => readNetwork(secondApp)).toEqual(expectedNetwork);
  expect(await readNetwork(app)).toEqual(expectedNetwork);
});

test('with sync off, the Go server gets only the Stop Editor’s place search', async ({
  app,
  page,
  goServer,
}) => {
  const requestedPaths = new Set<string>();
  page.on('request', request => {
    if (request.url().startsWith(`${goServer.baseUrl}/`)) {
      requestedPaths.add(new URL(request.url()).pathname);
    }
  });
  await app.open({ data: ROUTES, switches: getServerSwitches(goServer) });
  await app.openLink(`stop/${deriveId('stop', 'Gate')}`);
  await app.getButton(/^Edit( stop)?$/).tap();

  await page
    .getByLabel(/^Search/)
    .filter({ visible: true })
    .first()
    .fill('harbour hot');
  await app.getButton(/^Harbour Hotel/).tap();

  await expect(page.getByLabel('Latitude')).toHaveValue(/^52\.1967/);
  await expect(page.getByLabel('Longitude')).toHaveValue(/^-1\.4982/);
  expect([...requestedPaths]).toEqual(['/places']);
});

test('after a 401, signing in to another account can replace the routes', async ({ app, page }) => {
  await app.open({ data: ROUTES });
  await signIn(app, createTestEmail());
  await app.setSwitches({ rejectsSessions: true });
  await app.getButton(/^Sync now/).tap();
  await app.getButton('Not now').tap();
  await expect(app.getText('Error')).toBeVisible();
  await app.setSwitches({ rejectsSessions: false });
  await page.getByRole('switch', { name: 'Cloud sync' }).tap();

  await enterTestLogin(app, createTestEmail());
  await page.getByRole('radio', { name: /^Replace/ }).tap();
  await app.getButton('Replace and sync').tap();

  await expect(app.getText('Up to date')).toBeVisible();
  expect(await readNetwork(app)).toEqual({});
  await expect(app.getButton('Recently deleted, 3 items')).toBeVisible();
});
