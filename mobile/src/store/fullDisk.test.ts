import { buildNetwork, buildRoute } from '../../test/builders';
import { openTestStores } from '../../test/dataStores';
import { readExportText } from '../../test/exportFiles';
import { createFailingStorage } from '../../test/fakes';
import { openDataStores, type DataStores } from './appStores';

const route = buildRoute({ weekday: ['07:00 07:10'] });
const NETWORK = buildNetwork({ routes: [route] });

/** Deleting `route` stages 5 values and writes the marker; the next write completes one key. */
const FIRST_COMPLETION_WRITE_INDEX = 6;

type TestStores = ReturnType<typeof openTestStores>;

function launchWithFreeWrites({ recordStorage, clock }: TestStores, writeCount = 0): DataStores {
  return openDataStores({ recordStorage: createFailingStorage(recordStorage, writeCount), clock });
}

describe('when the disk fills up after the commit point of a deletion', () => {
  function deleteRouteOnFillingDisk(): TestStores {
    const stores = openTestStores(NETWORK);
    launchWithFreeWrites(stores, FIRST_COMPLETION_WRITE_INDEX).actions.deleteRoute(route.id);
    return stores;
  }

  test('launch shows the committed network', () => {
    const { networkStore } = launchWithFreeWrites(deleteRouteOnFillingDisk());

    expect(networkStore.getState().network.routes.size).toBe(0);
  });

  test('the entry of Recently deleted is readable', () => {
    const { deletedRoutesStore } = launchWithFreeWrites(deleteRouteOnFillingDisk());

    const [entry] = deletedRoutesStore.getState().entries;

    expect(readExportText(deletedRoutesStore.readExport(entry.id)).routes).toEqual([route]);
  });

  test('a launch with free space completes the commit', () => {
    const stores = deleteRouteOnFillingDisk();
    launchWithFreeWrites(stores);

    stores.restart();

    expect([...stores.entries.keys()].filter(key => key.startsWith('journal/'))).toEqual([]);
  });
});

test('launch on a full disk ignores the staged values of an unmarked commit', () => {
  const stores = openTestStores(NETWORK);
  stores.entries.set(`journal/staged/record/route/${route.id}`, '{}');

  const { networkStore } = launchWithFreeWrites(stores);

  expect([...networkStore.getState().network.routes.values()]).toEqual([route]);
});

test('launch on a full disk omits an expired entry of Recently deleted', () => {
  const stores = openTestStores(NETWORK);
  stores.actions.deleteRoute(route.id);
  stores.clock.setNow(new Date('2027-03-01'));

  const { deletedRoutesStore } = launchWithFreeWrites(stores);

  expect(deletedRoutesStore.getState().entries).toEqual([]);
});
