import type { Interceptor } from '../../../dev/sync/TestDevice';
import { buildRoute, STOP_A, STOP_C } from '../../../test/builders';
import { createFailingStorage, createMemoryStorage } from '../../../test/fakes';
import {
  getNotices,
  listDeletedEntries,
  listRouteNames,
  openSyncedDevices,
  renameRoute,
  ROUTE,
  syncInOrder,
} from '../../../test/syncDevices';

function respondWith(status: number, body: string): Interceptor {
  return async () => new Response(body, { status });
}

const failRequest: Interceptor = () => Promise.reject(new TypeError('Network request failed'));
const PORTAL_PAGE = '<html><body>Sign in to Hotel Wi-Fi</body></html>';

const FAULTS: [string, string, Interceptor][] = [
  ['no connection', 'unreachable', failRequest],
  [
    'a dropped response',
    'unreachable',
    (request, forward) => forward(request).then(() => failRequest(request, forward)),
  ],
  ['status 500', 'server', respondWith(500, '{"code":"internal_error","message":""}')],
  ['a gateway’s 502 page', 'server', respondWith(502, '<h1>Bad Gateway</h1>')],
  ['a captive portal’s page', 'unexpectedResponse', respondWith(200, PORTAL_PAGE)],
  ['a captive portal’s 401', 'unexpectedResponse', respondWith(401, PORTAL_PAGE)],
  ['a proxy’s 410', 'unexpectedResponse', respondWith(410, 'Gone')],
  ['an empty body', 'unexpectedResponse', respondWith(200, '')],
  ['JSON of another shape', 'unexpectedResponse', respondWith(200, '{"records":[]}')],
];

/** The phone has an edit to push, and two pages to pull. */
async function openDivergedDevices() {
  const devices = await openSyncedDevices({ pageSize: 1 });
  devices.tablet.stores.actions.saveRoute(buildRoute({ name: 'South', stops: [STOP_A, STOP_C] }), [
    STOP_C,
  ]);
  await syncInOrder(devices.tablet);
  renameRoute(devices.phone, 'Renamed');
  return devices;
}

describe.each([
  ['the push', 1],
  ['the second page', 2],
])('at %s', (_, requestNumber) => {
  async function syncWithFault(fault: Interceptor) {
    const { phone, tablet } = await openDivergedDevices();
    const previousEntries = new Map(phone.entries);
    phone.interceptor = (request, forward) =>
      phone.requestLog.length === requestNumber ? fault(request, forward) : forward(request);
    await syncInOrder(phone);
    return { phone, tablet, previousEntries };
  }

  test.each(FAULTS)('%s is the error "%s"', async (__, cause, fault) => {
    const { phone } = await syncWithFault(fault);

    expect(phone.status).toMatchObject({ syncState: 'error', cause });
  });

  test.each(FAULTS)('%s writes nothing', async (__, ___, fault) => {
    const { phone, previousEntries } = await syncWithFault(fault);

    expect(phone.entries).toEqual(previousEntries);
  });

  test.each(FAULTS)('after %s, the next sync completes', async (__, ___, fault) => {
    const { phone, tablet } = await syncWithFault(fault);

    await syncInOrder(phone, tablet);

    expect(phone.status).toEqual({ syncState: 'ok' });
    expect(listRouteNames(phone)).toEqual(['Renamed', 'South']);
    expect(tablet.network).toEqual(phone.network);
    expect(listDeletedEntries(phone)).toEqual([]);
  });
});

test('a kill at any write of a sync leaves the old state or the new', async () => {
  const outcomes = new Set<string>();
  for (let writeIndex = 0; writeIndex < 20; writeIndex += 1) {
    const { phone, tablet } = await openDivergedDevices();
    phone.launch(createFailingStorage(createMemoryStorage(phone.entries), writeIndex));
    await phone.waitUntilSettled();

    phone.launch();
    outcomes.add(`${phone.network.routes.size} routes, ${phone.network.stops.size} stops`);
    await syncInOrder(phone, tablet);

    expect(listRouteNames(phone)).toEqual(['Renamed', 'South']);
    expect(tablet.network).toEqual(phone.network);
  }
  expect([...outcomes]).toEqual(['1 routes, 2 stops', '2 routes, 3 stops']);
});

test('a full disk is the error "storage"', async () => {
  const { phone } = await openDivergedDevices();

  phone.launch(createFailingStorage(createMemoryStorage(phone.entries), 0));
  await phone.waitUntilSettled();

  expect(phone.status).toMatchObject({ syncState: 'error', cause: 'storage' });
});

describe('a rejected record', () => {
  async function rejectRename(code: string) {
    const devices = await openSyncedDevices();
    const { phone } = devices;
    const { cursor } = phone.stores.syncStore.getState();
    const rejected = [{ kind: 'route', id: ROUTE.id, code }];
    phone.interceptor = respondWith(
      200,
      JSON.stringify({ records: [], rejected, cursor, hasMore: false }),
    );
    renameRoute(phone, 'Renamed');
    await syncInOrder(phone);
    phone.interceptor = undefined;
    return devices;
  }

  test('is reported', async () => {
    const { phone } = await rejectRename('quota_exceeded');

    expect(getNotices(phone)).toEqual([{ kind: 'rejected', name: 'Renamed' }]);
  });

  test('makes the status an error', async () => {
    const { phone } = await rejectRename('quota_exceeded');

    expect(phone.status).toEqual({ syncState: 'error', cause: 'quotaExceeded' });
  });

  test('is not sent again by an automatic sync', async () => {
    const { phone } = await rejectRename('invalid_data');

    phone.launch();
    await phone.waitUntilSettled();

    expect(phone.requestLog).toEqual(['POST /sync', 'GET /sync']);
  });

  test('is sent again after its next edit', async () => {
    const { phone, tablet } = await rejectRename('invalid_data');

    renameRoute(phone, 'Renamed again');
    phone.lifecycle.bringToForeground();
    await phone.waitUntilSettled();
    await syncInOrder(tablet);

    expect(listRouteNames(tablet)).toEqual(['Renamed again']);
  });

  test('does not loop if the server defers the whole batch', async () => {
    const { phone } = await rejectRename('retry');

    expect(phone.status).toMatchObject({ syncState: 'error', cause: 'server' });
    expect(phone.requestLog).toEqual(['POST /sync']);
  });
});
