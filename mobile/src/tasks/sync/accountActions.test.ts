import { DEFAULT_SERVER_SWITCHES } from '../../../dev/sync/memoryServer';
import { TEST_CODE } from '../../../dev/sync/testLogins';
import { buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import {
  EMAIL,
  getNotices,
  listDeletedEntries,
  listRouteNames,
  MINUTE,
  openDevice,
  openSyncedDevices,
  renameRoute,
  ROUTE,
  syncInOrder,
} from '../../../test/syncDevices';

const OTHER_EMAIL = 'other@example.test';

async function pushEditWithExpiredSession() {
  const switches = { ...DEFAULT_SERVER_SWITCHES };
  const { phone, tablet } = await openSyncedDevices({ getSwitches: () => switches });
  renameRoute(phone, 'Renamed');
  switches.rejectsSessions = true;
  await syncInOrder(phone, phone);
  switches.rejectsSessions = false;
  return { phone, tablet };
}

test('a 401 asks for sign-in once', async () => {
  const { phone } = await pushEditWithExpiredSession();

  expect(phone.status).toEqual({ syncState: 'error', cause: 'sessionExpired' });
  expect(getNotices(phone)).toEqual([{ kind: 'sessionExpired' }]);
});

test('signing in after a 401 sends the edit', async () => {
  const { phone, tablet } = await pushEditWithExpiredSession();

  await phone.signIn(EMAIL);
  await syncInOrder(tablet);

  expect(listRouteNames(tablet)).toEqual(['Renamed']);
});

test('signing in after a 401 removes its notice', async () => {
  const { phone } = await pushEditWithExpiredSession();

  await phone.signIn(EMAIL);

  expect(getNotices(phone)).toEqual([]);
});

describe('a token that outlives a reinstall', () => {
  async function reinstallApp() {
    const { phone } = await openSyncedDevices();
    phone.entries.clear();
    phone.launch();
    await new Promise(setImmediate);
    return phone;
  }

  test('is removed', async () => {
    const phone = await reinstallApp();

    expect(await phone.tokenStorage.getToken()).toBeNull();
  });

  test('starts no sync', async () => {
    const phone = await reinstallApp();

    expect(phone.status).toEqual({ syncState: 'off' });
    expect(phone.requestLog).toEqual([]);
  });
});

test('a lost token asks for sign-in', async () => {
  const { phone } = await openSyncedDevices();
  await phone.tokenStorage.removeToken();

  phone.launch();
  await phone.waitUntilSettled();

  expect(phone.status).toEqual({ syncState: 'error', cause: 'sessionExpired' });
});

test('signing out offline ends the session', async () => {
  const { phone } = await openSyncedDevices();
  phone.interceptor = () => Promise.reject(new TypeError('Network request failed'));

  await phone.task.signOut();

  expect(phone.status).toEqual({ syncState: 'off' });
  expect(await phone.tokenStorage.getToken()).toBeNull();
});

test('signing out keeps the routes', async () => {
  const { phone } = await openSyncedDevices();

  await phone.task.signOut();

  expect(listRouteNames(phone)).toEqual(['North Campus']);
});

test('a response that arrives after a switch of account is discarded', async () => {
  const { phone, tablet } = await openSyncedDevices();
  renameRoute(tablet, 'Renamed');
  await syncInOrder(tablet);
  phone.interceptor = async (request, forward) => {
    phone.interceptor = undefined;
    const response = await forward(request);
    await phone.task.signOut();
    await phone.signIn(OTHER_EMAIL, 'replace');
    return response;
  };

  await syncInOrder(phone);

  expect(listRouteNames(phone)).toEqual([]);
  expect(phone.status).toEqual({ syncState: 'ok' });
});

describe('another account', () => {
  async function prepareSwitch() {
    const devices = await openSyncedDevices();
    const otherDevice = openDevice(devices.server);
    otherDevice.stores.actions.saveRoute(buildRoute({ name: 'Theirs' }), [STOP_A, STOP_B]);
    await otherDevice.signIn(OTHER_EMAIL);
    await devices.phone.task.signOut();
    return { ...devices, otherDevice };
  }

  test.each([
    [OTHER_EMAIL, true],
    [EMAIL, false],
  ])('signing in as %s needs a choice: %s', async (email, expected) => {
    const { phone } = await prepareSwitch();
    await phone.task.requestCode(email);

    const session = await phone.task.verifyCode(email, TEST_CODE);

    expect(phone.task.needsLocalDataChoice(session)).toBe(expected);
  });

  test('Merge adds this device’s routes to it', async () => {
    const { phone, otherDevice } = await prepareSwitch();

    await phone.signIn(OTHER_EMAIL, 'merge');
    await syncInOrder(otherDevice);

    expect(listRouteNames(otherDevice)).toEqual(['North Campus', 'Theirs']);
  });

  test('Merge carries over no deletion of a route with the same id', async () => {
    const { phone, otherDevice } = await prepareSwitch();
    otherDevice.stores.actions.saveRoute(ROUTE);
    await syncInOrder(otherDevice);
    phone.advanceClock(MINUTE);
    phone.stores.actions.deleteRoute(ROUTE.id);

    await phone.signIn(OTHER_EMAIL, 'merge');

    expect(listRouteNames(phone)).toEqual(['North Campus', 'Theirs']);
  });

  test('Replace moves this device’s routes to Recently deleted', async () => {
    const { phone } = await prepareSwitch();

    await phone.signIn(OTHER_EMAIL, 'replace');

    expect(listRouteNames(phone)).toEqual(['Theirs']);
    expect(listDeletedEntries(phone)).toEqual(['replaced: North Campus']);
  });

  test('Replace changes neither account', async () => {
    const { phone, tablet, otherDevice } = await prepareSwitch();

    await phone.signIn(OTHER_EMAIL, 'replace');
    await syncInOrder(tablet, otherDevice);

    expect([otherDevice, tablet].map(listRouteNames)).toEqual([['Theirs'], ['North Campus']]);
  });
});

test('deleting the account turns sync off', async () => {
  const { phone } = await openSyncedDevices();

  await phone.task.deleteAccount();

  expect(phone.status).toEqual({ syncState: 'off' });
});

test('deleting the account keeps the routes', async () => {
  const { phone } = await openSyncedDevices();

  await phone.task.deleteAccount();

  expect(listRouteNames(phone)).toEqual(['North Campus']);
});

test('deleting the account removes the address from the storage', async () => {
  const { phone } = await openSyncedDevices();

  await phone.task.deleteAccount();

  expect([...phone.entries.values()].join()).not.toContain(EMAIL);
});

test('a captive portal’s page does not count as a deleted account', async () => {
  const { phone } = await openSyncedDevices();
  phone.interceptor = async () => new Response('', { status: 200 });

  await expect(phone.task.deleteAccount()).rejects.toMatchObject({ code: 'unexpected_response' });

  expect(phone.stores.syncStore.getState().session).toBe('active');
});
