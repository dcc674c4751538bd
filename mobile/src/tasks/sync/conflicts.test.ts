import { STOP_A, STOP_B } from '../../../test/builders';
import { REPLACE_OPTIONS } from '../../../test/dataStores';
import { readExportText } from '../../../test/exportFiles';
import {
  EMAIL,
  getNotices,
  listDeletedEntries,
  listRouteNames,
  MINUTE,
  openSyncedDevices,
  renameRoute,
  ROUTE,
  syncInOrder,
} from '../../../test/syncDevices';

async function editOnBothDevices(tabletName = 'Later') {
  const devices = await openSyncedDevices();
  devices.phone.advanceClock(MINUTE);
  renameRoute(devices.phone, 'Earlier');
  devices.tablet.advanceClock(2 * MINUTE);
  renameRoute(devices.tablet, tabletName);
  await syncInOrder(devices.phone, devices.tablet, devices.phone);
  return devices;
}

test('the later edit wins on both devices', async () => {
  const { phone, tablet } = await editOnBothDevices();

  expect([phone, tablet].map(listRouteNames)).toEqual([['Later'], ['Later']]);
});

test('both devices keep the earlier edit in Recently deleted', async () => {
  const { phone, tablet } = await editOnBothDevices();

  expect([phone, tablet].map(listDeletedEntries)).toEqual([
    ['conflict: Earlier'],
    ['conflict: Earlier'],
  ]);
});

test('both devices report the conflict', async () => {
  const { phone, tablet } = await editOnBothDevices();

  const expectedNotices = [{ kind: 'conflict', name: 'Earlier' }];
  expect([phone, tablet].map(getNotices)).toEqual([expectedNotices, expectedNotices]);
});

test('an edit made while its losing version is in flight still conflicts with the winner', async () => {
  const { phone, tablet } = await openSyncedDevices();
  renameRoute(phone, 'First');
  tablet.advanceClock(MINUTE);
  renameRoute(tablet, 'Tablet');
  await syncInOrder(tablet);
  phone.interceptor = (request, forward) => {
    phone.interceptor = undefined;
    phone.advanceClock(2 * MINUTE);
    renameRoute(phone, 'Second');
    return forward(request);
  };

  await syncInOrder(phone);

  expect(listRouteNames(phone)).toEqual(['Second']);
  expect(listDeletedEntries(phone)).toContain('conflict: Tablet');
});

test('records that the server defers with "retry" are pushed again, unreported', async () => {
  const { phone, tablet } = await openSyncedDevices({ pageSize: 1 });
  const holidays = [{ date: '2027-03-26' }, { date: '2027-03-29' }];
  phone.stores.actions.saveHolidays(holidays);
  tablet.advanceClock(MINUTE);
  tablet.stores.actions.saveHolidays(holidays.map(holiday => ({ ...holiday, label: 'Easter' })));

  await syncInOrder(tablet, phone);

  expect(phone.requestLog.filter(line => line === 'POST /sync')).toHaveLength(2);
  expect(phone.network.holidays).toEqual(tablet.network.holidays);
  expect(getNotices(phone)).toEqual([]);
});

test('the same change on both devices is no conflict', async () => {
  const { phone } = await editOnBothDevices('Earlier');

  expect(listDeletedEntries(phone)).toEqual([]);
});

test('a full pull does not report a conflict again', async () => {
  const { server, accountId, phone } = await editOnBothDevices();
  const restoreBackup = await server.backUpAccount(accountId);

  await restoreBackup();
  await syncInOrder(phone);
  await phone.signIn(EMAIL);

  expect(listDeletedEntries(phone)).toEqual(['conflict: Earlier']);
});

test('an edit that loses to a deletion can be restored with its stops', async () => {
  const { phone, tablet } = await openSyncedDevices();
  renameRoute(tablet, 'Edited');
  phone.advanceClock(MINUTE);
  phone.stores.actions.deleteRoute(ROUTE.id);
  await syncInOrder(phone, tablet);
  const { actions, deletedRoutesStore } = tablet.stores;
  const [entry] = deletedRoutesStore.getState().entries;

  actions.importContent(
    readExportText(deletedRoutesStore.readExport(entry.id)),
    REPLACE_OPTIONS,
    entry.id,
  );

  expect(listRouteNames(tablet)).toEqual(['Edited']);
  expect([...tablet.network.stops.values()].map(stop => stop.name)).toEqual(['A', 'B']);
  expect(listDeletedEntries(tablet)).toEqual([]);
});

test('an edit that beats a deletion restores the route’s stops on both devices', async () => {
  const { phone, tablet } = await openSyncedDevices();
  phone.stores.actions.deleteRoute(ROUTE.id);
  tablet.advanceClock(MINUTE);
  renameRoute(tablet, 'Edited');

  await syncInOrder(phone, tablet, phone);

  expect([...phone.network.stops.keys()].sort()).toEqual([STOP_A.id, STOP_B.id]);
});

test('the losing version of a stop goes to Recently deleted', async () => {
  const { phone, tablet } = await openSyncedDevices();
  phone.stores.actions.saveStop({ ...phone.network.stops.get(STOP_A.id), name: 'Earlier' });
  tablet.advanceClock(MINUTE);
  tablet.stores.actions.saveStop({ ...tablet.network.stops.get(STOP_A.id), name: 'Later' });

  await syncInOrder(tablet, phone);

  expect(listDeletedEntries(phone)).toEqual(['conflict: Earlier']);
});
