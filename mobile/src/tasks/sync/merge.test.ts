import { buildRoute, buildStop, STOP_A, STOP_C } from '../../../test/builders';
import {
  EMAIL,
  getNotices,
  listDeletedEntries,
  listRouteNames,
  MINUTE,
  openDevice,
  openSyncedDevices,
  pushRawRecord,
  renameRoute,
  ROUTE,
  syncInOrder,
} from '../../../test/syncDevices';
import { encodeStop } from '../../domain/exportFile/encode';

const DAY = 24 * 60 * MINUTE;
const ROUTE_KEY = `record/route/${ROUTE.id}`;

test('routes, stops, holidays and favourites reach the other device', async () => {
  const { phone, tablet } = await openSyncedDevices();
  phone.stores.actions.saveHolidays([{ date: '2027-03-26', label: 'Good Friday' }]);
  phone.stores.actions.setFavorite(STOP_A.id, true);

  await syncInOrder(phone, tablet);

  expect(tablet.network).toEqual(phone.network);
  expect(tablet.network.favorites.has(STOP_A.id)).toBe(true);
});

test('Undo still works after the deletion has synced', async () => {
  const { phone, tablet } = await openSyncedDevices();
  const undo = phone.stores.actions.deleteRoute(ROUTE.id);
  await syncInOrder(phone, tablet, phone);

  undo();
  await syncInOrder(phone, tablet);

  expect(listRouteNames(tablet)).toEqual(['North Campus']);
});

test('an edit made while its record is in flight is pushed too, without a conflict', async () => {
  const { phone, tablet } = await openSyncedDevices();
  renameRoute(phone, 'First');
  phone.interceptor = (request, forward) => {
    phone.interceptor = undefined;
    renameRoute(phone, 'Second');
    return forward(request);
  };

  await syncInOrder(phone, tablet);

  expect(listRouteNames(tablet)).toEqual(['Second']);
  expect(listDeletedEntries(tablet)).toEqual([]);
});

test('a route that another device deleted is in Recently deleted here too', async () => {
  const { phone, tablet } = await openSyncedDevices();
  phone.stores.actions.deleteRoute(ROUTE.id);

  await syncInOrder(phone, tablet);

  expect(listDeletedEntries(tablet)).toEqual(['deleted: North Campus']);
  expect(getNotices(tablet)).toEqual([]);
});

describe('after 40 days away', () => {
  async function deleteAndPurge() {
    const devices = await openSyncedDevices();
    devices.phone.advanceClock(5 * DAY);
    devices.phone.stores.actions.deleteRoute(ROUTE.id);
    await syncInOrder(devices.phone);
    await devices.server.purgeTombstones(devices.accountId);
    devices.tablet.advanceClock(40 * DAY);
    return devices;
  }

  test('a route that was deleted on day 5 stays deleted', async () => {
    const { phone, tablet } = await deleteAndPurge();

    await syncInOrder(tablet, phone);

    expect([listRouteNames(phone), listRouteNames(tablet)]).toEqual([[], []]);
    expect(tablet.network.stops.size).toBe(0);
  });

  test('an edit of that route goes to Recently deleted', async () => {
    const { tablet } = await deleteAndPurge();
    renameRoute(tablet, 'Edited');

    await syncInOrder(tablet);

    expect(listDeletedEntries(tablet)).toEqual(['conflict: Edited']);
  });

  test('a new route keeps the purged stop that it uses', async () => {
    const { phone, tablet } = await deleteAndPurge();
    tablet.stores.actions.saveRoute(buildRoute({ stops: [STOP_A, STOP_C] }), [STOP_C]);

    await syncInOrder(tablet, phone);

    expect([...phone.network.stops.keys()].sort()).toEqual([STOP_A.id, STOP_C.id]);
  });

  test('a sync purges the acknowledged tombstones', async () => {
    const { phone } = await deleteAndPurge();
    phone.advanceClock(31 * DAY);

    await syncInOrder(phone);

    expect(phone.entries.has(ROUTE_KEY)).toBe(false);
  });
});

test('after a database restore, a device sends what the server has lost', async () => {
  const { server, accountId, phone, tablet } = await openSyncedDevices();
  const restoreBackup = await server.backUpAccount(accountId);
  phone.stores.actions.saveRoute(buildRoute({ name: 'After the backup' }));
  await syncInOrder(phone);

  await restoreBackup();
  await syncInOrder(phone, tablet);
  await phone.signIn(EMAIL);
  await tablet.signIn(EMAIL);

  expect(listRouteNames(tablet)).toEqual(['After the backup', 'North Campus']);
});

describe('a record from a newer release', () => {
  const stopRecord = { kind: 'stop', id: STOP_A.id };

  test('keeps an unknown field through an edit', async () => {
    const { server, phone, tablet } = await openSyncedDevices();
    const data = { ...encodeStop(STOP_A), platform: '2B' };
    await pushRawRecord(server, phone, { ...stopRecord, data });
    await syncInOrder(phone);

    phone.stores.actions.saveStop({ ...phone.network.stops.get(STOP_A.id), name: 'Gate' });
    await syncInOrder(phone, tablet);

    expect(tablet.network.stops.get(STOP_A.id)).toMatchObject({ name: 'Gate', platform: '2B' });
  });

  async function pullInvalidStopTwice() {
    const { server, phone } = await openSyncedDevices();
    await pushRawRecord(server, phone, { ...stopRecord, data: { ...encodeStop(STOP_A), lat: 95 } });
    await syncInOrder(phone);
    phone.launch();
    await phone.waitUntilSettled();
    return phone;
  }

  test('does not replace the local version if it is invalid', async () => {
    const phone = await pullInvalidStopTwice();

    expect(phone.network.stops.get(STOP_A.id).lat).toBe(52);
  });

  test('is quarantined once if it is invalid', async () => {
    const phone = await pullInvalidStopTwice();

    expect([...phone.entries.keys()].filter(key => key.startsWith('quarantine/'))).toHaveLength(1);
  });

  test('is reported once if it is invalid', async () => {
    const phone = await pullInvalidStopTwice();

    expect(getNotices(phone)).toEqual([{ kind: 'unreadable' }]);
  });
});

test('a corrupt local record is pulled again', async () => {
  const { phone } = await openSyncedDevices();
  phone.entries.set(ROUTE_KEY, '{"kind":');

  phone.launch();
  await phone.waitUntilSettled();

  expect(listRouteNames(phone)).toEqual(['North Campus']);
});

test('a corrupt local record is pulled again after an offline launch has quarantined it', async () => {
  const { phone } = await openSyncedDevices();
  phone.entries.set(ROUTE_KEY, '{"kind":');
  phone.setOnline(false);
  phone.launch();
  await phone.waitUntilSettled();
  phone.terminate();

  phone.setOnline(true);
  phone.launch();
  await phone.waitUntilSettled();

  expect(listRouteNames(phone)).toEqual(['North Campus']);
});

describe('a push of 1.6 MB', () => {
  async function openDevicesWithLargeEdit() {
    const devices = await openSyncedDevices({ pageSize: 500 });
    for (let routeIndex = 0; routeIndex < 5; routeIndex += 1) {
      const stops = Array.from({ length: 300 }, () => buildStop({ note: 'x'.repeat(1000) }));
      devices.phone.stores.actions.saveRoute(buildRoute({ stops }), stops);
    }
    return devices;
  }

  test('is split into batches of about 1 MB', async () => {
    const { phone } = await openDevicesWithLargeEdit();
    const bodyLengths: number[] = [];
    phone.interceptor = async (request, forward) => {
      bodyLengths.push((await request.clone().text()).length);
      return forward(request);
    };

    await syncInOrder(phone);

    expect(bodyLengths.map(length => length < 1.01 * 1024 * 1024)).toEqual([true, true]);
  });

  test('leaves no route without its stops after any batch', async () => {
    const { phone, tablet } = await openDevicesWithLargeEdit();
    const missingStopIdsByBatch: string[][] = [];
    phone.interceptor = async (request, forward) => {
      const response = await forward(request);
      await syncInOrder(tablet);
      const { routeIdsByStopId, stops } = tablet.network;
      missingStopIdsByBatch.push([...routeIdsByStopId.keys()].filter(id => !stops.has(id)));
      return response;
    };

    await syncInOrder(phone);

    expect(missingStopIdsByBatch).toEqual([[], []]);
  });

  test('reaches a new device whole', async () => {
    const { server, phone } = await openDevicesWithLargeEdit();
    await syncInOrder(phone);
    const laptop = openDevice(server);

    await laptop.signIn(EMAIL);

    expect(laptop.network.stops.size).toBe(1502);
  });
});
