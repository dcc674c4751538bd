import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { openTestStores } from '../../test/dataStores';
import { readExportText } from '../../test/exportFiles';

const route = buildRoute({ stops: [STOP_A, STOP_B, STOP_C] });
const NETWORK = buildNetwork({ routes: [route] });

test('saving a route that has not changed meanwhile archives nothing', () => {
  const { actions, deletedRoutesStore } = openTestStores(NETWORK);

  actions.saveRoute({ ...route, name: 'Draft' });

  expect(deletedRoutesStore.getState().entries).toEqual([]);
});

test('saving a stale draft puts the newer route in Recently deleted', () => {
  const { actions, deletedRoutesStore } = openTestStores(NETWORK);
  actions.saveRoute({ ...route, name: 'Pulled' });

  actions.saveRoute({ ...route, name: 'Draft' });

  expect(deletedRoutesStore.getState().entries).toMatchObject([
    { name: 'Pulled', reason: 'conflict' },
  ]);
});

test('baseUpdatedAt marks a draft as stale although it was built on the newer route', () => {
  const { actions, deletedRoutesStore, getNetwork } = openTestStores(NETWORK);
  actions.saveRoute({ ...route, name: 'Pulled' });

  actions.saveRoute({ ...getNetwork().routes.get(route.id), name: 'Draft' }, [], route.updatedAt);

  expect(deletedRoutesStore.getState().entries).toMatchObject([{ name: 'Pulled' }]);
});

test('saving a draft restores a stop that was deleted meanwhile', () => {
  const { actions, getNetwork } = openTestStores(NETWORK);
  actions.saveRoute({ ...route, stopIds: [STOP_A.id, STOP_B.id] });

  actions.saveRoute({ ...route, name: 'Draft' });

  expect(getNetwork().stops.get(STOP_C.id).name).toBe('C');
});

test('a deleted route that lacked a stop can still be restored', () => {
  const { actions, deletedRoutesStore } = openTestStores();
  actions.saveRoute(route, [STOP_A, STOP_B]);
  actions.deleteRoute(route.id);

  const [entry] = deletedRoutesStore.getState().entries;

  const { stops } = readExportText(deletedRoutesStore.readExport(entry.id));
  expect(stops.get(STOP_C.id).name).toBe('Unknown stop');
});

describe('an overwritten stop', () => {
  function overwriteStop() {
    const stores = openTestStores(NETWORK);
    stores.actions.saveStop({ ...STOP_A, name: 'Pulled' });
    stores.actions.saveStop({ ...STOP_A, name: 'Draft' });
    return { ...stores, entry: stores.deletedRoutesStore.getState().entries[0] };
  }

  test('swaps with the current version when it is restored', () => {
    const { actions, entry, getNetwork, restart } = overwriteStop();

    actions.restoreStop(entry);

    expect(getNetwork().stops.get(STOP_A.id).name).toBe('Pulled');
    expect(restart().deletedRoutesStore.getState().entries).toMatchObject([
      { name: 'Draft', reason: 'replaced' },
    ]);
  });

  test('is not restored while no route uses it', () => {
    const { actions, entry } = overwriteStop();
    actions.deleteRoute(route.id);

    expect(() => actions.restoreStop(entry)).toThrow('Restore its route first.');
  });
});
