import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { openTestStores, REPLACE_OPTIONS } from '../../test/dataStores';
import { readExportText, toImportContent } from '../../test/exportFiles';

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

test('baseNetwork marks a draft as stale although it was built on the newer route', () => {
  const { actions, deletedRoutesStore, getNetwork } = openTestStores(NETWORK);
  actions.saveRoute({ ...route, name: 'Pulled' });

  actions.saveRoute({ ...getNetwork().routes.get(route.id), name: 'Draft' }, [], NETWORK);

  expect(deletedRoutesStore.getState().entries).toMatchObject([{ name: 'Pulled' }]);
});

describe('after an import that keeps updatedAt', () => {
  function importDuringEdit(importedRoute, importedStop = STOP_A) {
    const stores = openTestStores(NETWORK);
    const baseNetwork = stores.getNetwork();
    const imported = buildNetwork({
      routes: [importedRoute],
      stops: [importedStop, STOP_B, STOP_C],
    });
    stores.actions.importContent(toImportContent(imported), REPLACE_OPTIONS);
    const listConflicts = () =>
      stores.deletedRoutesStore.getState().entries.filter(({ reason }) => reason === 'conflict');
    return { actions: stores.actions, baseNetwork, listConflicts };
  }

  test('saving a route archives the imported route', () => {
    const { actions, baseNetwork, listConflicts } = importDuringEdit({ ...route, name: 'File' });

    actions.saveRoute({ ...route, name: 'Draft' }, [], baseNetwork);

    expect(listConflicts()).toMatchObject([{ kind: 'route', name: 'File' }]);
  });

  test('saving a route archives the imported version of an edited stop', () => {
    const importedStop = { ...STOP_A, name: 'File' };
    const { actions, baseNetwork, listConflicts } = importDuringEdit(route, importedStop);

    actions.saveRoute(route, [{ ...STOP_A, name: 'Draft' }], baseNetwork);

    expect(listConflicts()).toMatchObject([{ kind: 'stop', name: 'File' }]);
  });

  test('saving a stop archives the imported stop', () => {
    const importedStop = { ...STOP_A, name: 'File' };
    const { actions, baseNetwork, listConflicts } = importDuringEdit(route, importedStop);

    actions.saveStop({ ...STOP_A, name: 'Draft' }, baseNetwork);

    expect(listConflicts()).toMatchObject([{ kind: 'stop', name: 'File' }]);
  });

  test('saving archives nothing if the import had the same content', () => {
    const { actions, baseNetwork, listConflicts } = importDuringEdit(route);

    actions.saveRoute({ ...route, name: 'Draft' }, [{ ...STOP_A, name: 'Draft' }], baseNetwork);

    expect(listConflicts()).toEqual([]);
  });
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
