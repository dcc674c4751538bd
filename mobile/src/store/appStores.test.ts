import { buildNetwork, buildRoute, STOP_A } from '../../test/builders';
import { openTestStores } from '../../test/dataStores';
import { createFailingStorage, createMemoryStorage } from '../../test/fakes';
import { openDataStores } from './appStores';
import { NewerStorageVersionError } from './storageVersion';

const route = buildRoute({ weekday: ['07:00 07:10'] });
const NETWORK = buildNetwork({
  routes: [route],
  holidays: [{ date: '2027-02-15' }],
  favoriteIds: [STOP_A.id],
});

test('the network survives a restart', () => {
  const { getNetwork, restart } = openTestStores(NETWORK);

  expect(restart().networkStore.getState().network).toEqual(getNetwork());
});

test('launch lists the storage keys once', () => {
  const { recordStorage, restart } = openTestStores(NETWORK);
  const getAllKeys = jest.spyOn(recordStorage, 'getAllKeys');

  restart();

  expect(getAllKeys).toHaveBeenCalledTimes(1);
});

test('data from a newer version is refused and left unchanged', () => {
  const { entries, restart } = openTestStores(NETWORK);
  entries.set('storageVersion', '99').set('journal/staged/x', '1');
  const expectedEntries = new Map(entries);

  expect(restart).toThrow(NewerStorageVersionError);
  expect(entries).toEqual(expectedEntries);
});

describe('an unreadable record', () => {
  function restartWithCorruptStop() {
    const { entries, restart } = openTestStores(NETWORK);
    entries.set(`record/stop/${STOP_A.id}`, '{"kind":"st');
    return { entries, stores: restart() };
  }

  test('is reported', () => {
    expect(restartWithCorruptStop().stores.quarantinedCount).toBe(1);
  });

  test('does not affect the other records', () => {
    const { stores } = restartWithCorruptStop();

    expect(stores.networkStore.getState().network.routes.size).toBe(1);
  });

  test('is kept in quarantine', () => {
    const { entries } = restartWithCorruptStop();

    expect(entries.get(`quarantine/2027-01-12T08:06:00.000Z/record/stop/${STOP_A.id}`)).toBe(
      '{"kind":"st',
    );
  });
});

test('an unreadable sync state is reported at one launch only', () => {
  const { entries, restart } = openTestStores(NETWORK);
  entries.set('sync/state', '{"cursor":');

  expect([restart().quarantinedCount, restart().quarantinedCount]).toEqual([1, 0]);
});

test('a kill at any write of a route deletion leaves the old state or the new', () => {
  const { entries, clock } = openTestStores(NETWORK);
  const outcomes = new Set();

  for (let writeIndex = 0; writeIndex < 30; writeIndex += 1) {
    const recordStorage = createMemoryStorage(new Map(entries));
    const failingStorage = createFailingStorage(recordStorage, writeIndex);
    const { actions } = openDataStores({ recordStorage: failingStorage, clock });
    try {
      actions.deleteRoute(route.id);
    } catch {
      // The state after the restart is what matters.
    }
    const { networkStore, deletedRoutesStore } = openDataStores({ recordStorage, clock });
    const { routes, stops, favorites } = networkStore.getState().network;
    const deletedCount = deletedRoutesStore.getState().entries.length;
    outcomes.add(
      `${routes.size} routes, ${stops.size} stops, ${favorites.size} favorites, ${deletedCount} deleted`,
    );
  }

  expect([...outcomes]).toEqual([
    '1 routes, 2 stops, 1 favorites, 0 deleted',
    '0 routes, 0 stops, 0 favorites, 1 deleted',
  ]);
});
