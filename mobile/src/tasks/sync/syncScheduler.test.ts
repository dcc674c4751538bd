import { createMemoryServer, DEFAULT_SERVER_SWITCHES } from '../../../dev/sync/memoryServer';
import type { TestDevice } from '../../../dev/sync/TestDevice';
import { STOP_A, STOP_B } from '../../../test/builders';
import {
  EMAIL,
  listRouteNames,
  MINUTE,
  openDevice,
  openSyncedDevices,
  renameRoute,
  ROUTE,
  syncInOrder,
} from '../../../test/syncDevices';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

async function openSwitchedDevices() {
  const switches = { ...DEFAULT_SERVER_SWITCHES };
  return { switches, ...(await openSyncedDevices({ getSwitches: () => switches })) };
}

test('with sync off, no trigger sends a request or opens a connection', async () => {
  const server = { ...createMemoryServer(), openChangeEvents: jest.fn() };
  const phone = openDevice(server, { receivesEvents: true });

  phone.stores.actions.saveRoute(ROUTE, [STOP_A, STOP_B]);
  phone.lifecycle.bringToForeground();
  phone.setOnline(true);
  phone.launch();
  await jest.advanceTimersByTimeAsync(60 * MINUTE);

  expect(phone.status).toEqual({ syncState: 'off' });
  expect(phone.requestLog).toEqual([]);
  expect(server.openChangeEvents).not.toHaveBeenCalled();
});

async function turnOffWithPendingEdit() {
  const { phone } = await openSyncedDevices();
  renameRoute(phone, 'Renamed');
  phone.task.setEnabled(false);
  await jest.advanceTimersByTimeAsync(60 * MINUTE);
  return phone;
}

test('turning sync off cancels the sync of a pending edit', async () => {
  const phone = await turnOffWithPendingEdit();

  expect(phone.requestLog).toEqual([]);
});

test('turning sync on pushes a pending edit', async () => {
  const phone = await turnOffWithPendingEdit();

  phone.task.setEnabled(true);
  await phone.waitUntilSettled();

  expect(phone.requestLog).toEqual(['POST /sync']);
});

test('edits are pushed in one request, 2 s after the last', async () => {
  const { phone } = await openSyncedDevices();
  renameRoute(phone, 'First');
  await jest.advanceTimersByTimeAsync(1500);
  renameRoute(phone, 'Second');

  await jest.advanceTimersByTimeAsync(1999);
  expect(phone.requestLog).toEqual([]);

  await jest.advanceTimersByTimeAsync(60 * MINUTE);
  expect(phone.requestLog).toEqual(['POST /sync']);
});

test('leaving the app sends a pending edit at once', async () => {
  const { phone } = await openSyncedDevices();
  renameRoute(phone, 'Renamed');

  phone.lifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.requestLog).toEqual(['POST /sync']);
});

test('a request times out at 15 s', async () => {
  const { switches, phone } = await openSwitchedDevices();
  switches.networkDelayMs = 20_000;
  void phone.task.syncNow();

  await jest.advanceTimersByTimeAsync(14_999);
  expect(phone.status).toEqual({ syncState: 'syncing' });

  await jest.advanceTimersByTimeAsync(1);
  expect(phone.status).toMatchObject({ syncState: 'error', cause: 'timeout' });
});

describe('the retry delay', () => {
  async function failFirstSync() {
    const { switches, phone } = await openSwitchedDevices();
    switches.isOffline = true;
    await syncInOrder(phone);
    return { switches, phone };
  }

  async function measureRetryMinutes(device: TestDevice): Promise<number> {
    const startInstant = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    await device.waitUntilSettled();
    return (Date.now() - startInstant) / MINUTE;
  }

  test('is 1, 5, 30 and 30 minutes', async () => {
    const { phone } = await failFirstSync();

    const delays: number[] = [];
    while (delays.length < 4) {
      delays.push(await measureRetryMinutes(phone));
    }

    expect(delays).toEqual([1, 5, 30, 30]);
  });

  test('is reset by a success', async () => {
    const { switches, phone } = await failFirstSync();
    switches.isOffline = false;
    await syncInOrder(phone);

    switches.isOffline = true;
    await syncInOrder(phone);

    expect(await measureRetryMinutes(phone)).toBe(1);
  });
});

async function editOffline() {
  const { phone } = await openSyncedDevices();
  phone.setOnline(false);
  renameRoute(phone, 'Renamed');
  await jest.advanceTimersByTimeAsync(2000);
  return phone;
}

test('an offline sync fails without a request', async () => {
  const phone = await editOffline();

  expect(phone.status).toMatchObject({ syncState: 'error', cause: 'offline' });
  expect(phone.requestLog).toEqual([]);
});

test('reconnection pushes an offline edit', async () => {
  const phone = await editOffline();

  phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.requestLog).toEqual(['POST /sync']);
});

test('triggers during a sync cause one more sync, after it', async () => {
  const { switches, phone } = await openSwitchedDevices();
  switches.networkDelayMs = 1000;
  void phone.task.syncNow();
  await jest.advanceTimersByTimeAsync(500);

  phone.lifecycle.bringToForeground();
  phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(499);
  expect(phone.requestLog).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(phone.requestLog).toHaveLength(2);
});

describe('change events', () => {
  async function openListeningDevice() {
    const devices = await openSwitchedDevices();
    const laptop = openDevice(devices.server, { receivesEvents: true });
    await laptop.signIn(EMAIL);
    await jest.advanceTimersByTimeAsync(1);
    return { ...devices, laptop };
  }

  test('another device’s push starts a sync', async () => {
    const { phone, laptop } = await openListeningDevice();
    renameRoute(phone, 'Renamed');

    await syncInOrder(phone);
    await laptop.waitUntilSettled();

    expect(listRouteNames(laptop)).toEqual(['Renamed']);
  });

  test('in the background, the change waits for the foreground', async () => {
    const { phone, laptop } = await openListeningDevice();
    laptop.lifecycle.setForeground(false);
    renameRoute(phone, 'Renamed');
    await syncInOrder(phone);
    await jest.advanceTimersByTimeAsync(MINUTE);
    expect(listRouteNames(laptop)).toEqual(['North Campus']);

    laptop.lifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(1);

    expect(listRouteNames(laptop)).toEqual(['Renamed']);
  });

  test('a failed connection is reopened, which starts a sync', async () => {
    const { switches, phone, laptop } = await openListeningDevice();
    switches.isOffline = true;
    laptop.lifecycle.bringToForeground();
    await jest.advanceTimersByTimeAsync(1);
    switches.isOffline = false;
    renameRoute(phone, 'Renamed');
    await syncInOrder(phone);

    await jest.advanceTimersByTimeAsync(2010);

    expect(listRouteNames(laptop)).toEqual(['Renamed']);
  });

  test('deleting the account on another device asks for sign-in here', async () => {
    const { phone, laptop } = await openListeningDevice();

    await phone.task.deleteAccount();
    await jest.advanceTimersByTimeAsync(1);

    expect(laptop.status).toEqual({ syncState: 'error', cause: 'sessionExpired' });
  });
});
