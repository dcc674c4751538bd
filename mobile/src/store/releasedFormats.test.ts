// The fixtures hold what release 1.0 writes. Never edit or regenerate them: a change of format needs
// a migration and a new fixture beside these.
import { buildId } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { openTestStores, REPLACE_OPTIONS } from '../../test/dataStores';
import { readExportText } from '../../test/exportFiles';
import { createMemorySettingsStorage, createMemoryStorage } from '../../test/fakes';
import EXPORT_FORMAT_1 from '../../test/fixtures/exportFormat1.json';
import STORAGE_VERSION_1 from '../../test/fixtures/storageVersion1.json';
import type { Network } from '../domain/network';
import { openAppStores, type AppStores } from './appStores';

const [HOTEL_ID, STATION_ID, MUSEUM_ID] = [1, 2, 3].map(buildId);
const [LOOP_ID, DELETED_ROUTE_ID] = [10, 14].map(buildId);

/** Both fixtures hold this network. */
const EXPECTED_NETWORK = {
  routes: [
    {
      id: LOOP_ID,
      name: 'Hotel loop',
      color: '#0a7f58',
      description: 'Free for guests',
      direction: 'Clockwise',
      stopIds: [HOTEL_ID, STATION_ID, HOTEL_ID],
      serviceRanges: [{ startDate: '2027-01-04', endDate: '2027-06-30' }],
      schedules: [
        {
          id: buildId(11),
          dayType: 'weekday',
          trips: [
            { id: buildId(21), stopMinutes: [600, 610, 625] },
            { id: buildId(22), stopMinutes: [1430, null, 1455], daysOfWeek: [3, 5] },
          ],
          generatorRule: { first: 600, last: 600, intervalMin: 30, offsets: [0, null, 25] },
        },
        {
          id: buildId(12),
          dayType: 'weekend',
          trips: [{ id: buildId(23), stopMinutes: [660, 670, 685] }],
        },
        {
          id: buildId(13),
          dayType: 'holiday',
          trips: [{ id: buildId(24), stopMinutes: [null, 730, 745] }],
        },
      ],
      createdAt: '2027-01-01T00:00:00.000Z',
      updatedAt: '2027-01-11T09:00:00.000Z',
    },
  ],
  stops: [
    {
      id: HOTEL_ID,
      name: 'Hôtel Rönö',
      lat: 52.2053,
      lng: 0.1218,
      note: 'By the main door',
      updatedAt: '2027-01-11T09:00:00.000Z',
    },
    {
      id: STATION_ID,
      name: 'Station',
      lat: 52.1943,
      lng: -0.137101,
      updatedAt: '2027-01-11T09:00:00.001Z',
    },
  ],
  holidays: [{ date: '2027-02-15', label: 'Half term' }, { date: '2027-03-26' }],
  favoriteIds: [HOTEL_ID, LOOP_ID],
};

function listRecords({ routes, stops, holidays, favorites }: Network) {
  return {
    routes: [...routes.values()],
    stops: [...stops.values()],
    holidays: [...holidays.values()],
    favoriteIds: [...favorites.keys()].sort(),
  };
}

/** The fixture holds each JSON value parsed, for readability, and any other value as a string. */
function toStorageEntries(values: object): Map<string, string> {
  return new Map(
    Object.entries(values).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
}

function openVersion1(
  entries = toStorageEntries(STORAGE_VERSION_1.recordStorage),
): Promise<AppStores> {
  return openAppStores(
    createTestServices({
      recordStorage: createMemoryStorage(entries),
      settingsStorage: createMemorySettingsStorage(
        toStorageEntries(STORAGE_VERSION_1.settingsStorage),
      ),
    }),
  );
}

test('an export of format 1 imports whole', () => {
  const { actions, getNetwork } = openTestStores();

  actions.importContent(readExportText(JSON.stringify(EXPORT_FORMAT_1)), REPLACE_OPTIONS);

  expect(listRecords(getNetwork())).toEqual(EXPECTED_NETWORK);
});

describe('storage version 1', () => {
  test('has no unreadable value', async () => {
    expect((await openVersion1()).quarantinedCount).toBe(0);
  });

  test('keeps the network', async () => {
    const { networkStore } = await openVersion1();

    expect(listRecords(networkStore.getState().network)).toEqual(EXPECTED_NETWORK);
  });

  test.each([
    [
      'an acknowledged record',
      `record/route/${LOOP_ID}`,
      { deleted: false, isDirty: false, syncedUpdatedAt: '2027-01-11T09:00:00.000Z' },
    ],
    [
      'a tombstone',
      `record/stop/${MUSEUM_ID}`,
      { deleted: true, isDirty: true, updatedAt: '2027-01-12T08:00:00.000Z' },
    ],
    [
      'a rejected record',
      'record/holiday/2027-03-26',
      { isDirty: true, rejectionCode: 'quota_exceeded' },
    ],
  ])('keeps the sync metadata of %s', async (_, key, expectedMetadata) => {
    const { networkStore } = await openVersion1();

    expect(networkStore.records.get(key)).toMatchObject(expectedMetadata);
  });

  test('keeps the sync state', async () => {
    const { syncStore } = await openVersion1();

    expect(syncStore.getState()).toEqual({
      syncEnabled: true,
      session: 'active',
      account: { id: buildId(51), email: 'rider@example.test', deviceId: buildId(52) },
      cursor: 'cursor-7',
      lastSyncAt: '2027-01-11T09:00:02.000Z',
      reportedAtById: { [buildId(53)]: '2027-01-11T09:00:02.000Z' },
      hasUnreadableRecords: false,
      notices: [{ kind: 'conflict', name: 'Old station' }, { kind: 'rejected' }],
    });
  });

  test('keeps the entries of Recently deleted', async () => {
    const { deletedRoutesStore } = await openVersion1();

    expect(deletedRoutesStore.getState().entries).toMatchObject([
      {
        kind: 'route',
        routeId: DELETED_ROUTE_ID,
        name: 'Museum shuttle',
        color: '#1f5fd6',
        stopCount: 2,
        reason: 'deleted',
        deletedAt: '2027-01-12T08:00:00.000Z',
      },
      { kind: 'stop', reason: 'conflict', stop: { id: STATION_ID, name: 'Old station' } },
    ]);
  });

  test('keeps the export of a deleted route', async () => {
    const { deletedRoutesStore } = await openVersion1();

    expect(readExportText(deletedRoutesStore.readExport(buildId(41))).routes).toMatchObject([
      { stopIds: [STATION_ID, MUSEUM_ID], schedules: [{ trips: [{ stopMinutes: [840, 845] }] }] },
    ]);
  });

  test('keeps the reminders', async () => {
    const { reminderStore } = await openVersion1();

    const visit = { routeId: LOOP_ID, stopId: HOTEL_ID, stopIndex: 0, visitIndexes: [0, 2] };
    const target = { ...visit, dayType: 'weekday', isArrival: false };
    expect(reminderStore.getState().reminders).toEqual([
      {
        ...target,
        id: buildId(31),
        tripId: buildId(21),
        minutes: 600,
        leadMin: 10,
        repeat: true,
        movedFrom: { ...visit, tripId: buildId(21), minutes: 595 },
      },
      {
        ...target,
        id: buildId(32),
        tripId: buildId(22),
        minutes: 1430,
        daysOfWeek: [3, 5],
        leadMin: 5,
        repeat: false,
        serviceDate: '2027-01-13',
      },
    ]);
  });

  test('keeps the live sessions', async () => {
    const { liveSessionStore } = await openVersion1();

    expect(liveSessionStore.getState().sessions).toEqual([
      {
        activityId: 'activity-1',
        state: 'active',
        routeId: LOOP_ID,
        stopId: STATION_ID,
        tripId: buildId(21),
        minutes: 610,
        serviceDate: '2027-01-12',
      },
    ]);
  });

  test('keeps the settings', async () => {
    const { settingsStore } = await openVersion1();

    expect(settingsStore.getState()).toEqual({
      use24h: false,
      defaultLeadMin: 15,
      appearance: 'dark',
      mapStyle: 'paper',
      entitlement: 'premium',
      entitlementExpiry: '2027-02-11T09:00:00.000Z',
      isEntitlementExpiryExact: true,
    });
  });

  test('keeps a quarantined value', async () => {
    const entries = toStorageEntries(STORAGE_VERSION_1.recordStorage);

    await openVersion1(entries);

    expect(entries.get(`quarantine/2027-01-11T09:00:00.000Z/reminder/${buildId(33)}`)).toBe(
      '{"routeId":',
    );
  });

  test('completes a commit that was interrupted after its marker', async () => {
    const entries = toStorageEntries({
      ...STORAGE_VERSION_1.recordStorage,
      'journal/commit':
        '{"setKeys":["record/holiday/2027-05-03"],"removedKeys":["record/holiday/2027-02-15"]}',
      'journal/staged/record/holiday/2027-05-03':
        '{"kind":"holiday","id":"2027-05-03","updatedAt":"2027-01-12T08:01:00.000Z",' +
        '"deleted":false,"isDirty":true,"data":{"date":"2027-05-03"}}',
    });

    const { networkStore } = await openVersion1(entries);

    expect([...networkStore.getState().network.holidays.keys()]).toEqual([
      '2027-03-26',
      '2027-05-03',
    ]);
  });
});
