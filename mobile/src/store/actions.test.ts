import { buildNetwork, buildRoute, STOP_A, STOP_B } from '../../test/builders';
import { openTestStores, REPLACE_OPTIONS } from '../../test/dataStores';
import { readExportText, toImportContent } from '../../test/exportFiles';
import { createFailingStorage } from '../../test/fakes';
import { openDataStores } from './appStores';

const route = buildRoute({ weekday: ['07:00 07:10'] });
const ROUTE_KEY = `record/route/${route.id}`;
const NETWORK = buildNetwork({ routes: [route], favoriteIds: [STOP_A.id] });
const NEXT_TERM = toImportContent(
  buildNetwork({ routes: [buildRoute({ id: route.id, weekday: ['07:30 07:40'] })] }),
);

describe('sync metadata', () => {
  test('an edit is dirty, with the current time', () => {
    const { actions, networkStore, clock } = openTestStores(NETWORK);
    clock.setNow(new Date('2027-01-13T10:00:00.000Z'));

    actions.saveRoute({ ...route, name: 'South' });

    expect(networkStore.records.get(ROUTE_KEY)).toMatchObject({
      isDirty: true,
      updatedAt: '2027-01-13T10:00:00.000Z',
    });
  });

  test('updatedAt increases when the clock has gone back', () => {
    const { actions, getNetwork, clock } = openTestStores(NETWORK);
    clock.setNow(new Date('2020-01-01'));

    actions.saveStop({ ...STOP_A, name: 'Gate' });

    expect(getNetwork().stops.get(STOP_A.id).updatedAt).toBe('2027-01-12T08:06:00.001Z');
  });

  test('a deletion leaves a tombstone with its data', () => {
    const { actions, restart } = openTestStores(NETWORK);

    actions.deleteRoute(route.id);

    expect(restart().networkStore.records.get(ROUTE_KEY)).toMatchObject({
      deleted: true,
      data: { name: 'North Campus' },
    });
  });

  test('a favourite writes only its own record', () => {
    const { actions, entries } = openTestStores(NETWORK);
    const previousEntries = new Map(entries);

    actions.setFavorite(route.id, true);

    const changedKeys = [...entries.keys()].filter(
      key => entries.get(key) !== previousEntries.get(key),
    );
    expect(changedKeys).toEqual([`record/favorite/${route.id}`]);
  });
});

test('a failed write keeps the previous state', () => {
  const { recordStorage, clock } = openTestStores(NETWORK);
  const { actions, networkStore } = openDataStores({
    recordStorage: createFailingStorage(recordStorage, 0),
    clock,
  });

  expect(() => actions.saveRoute({ ...route, name: 'South' })).toThrow('Write 0 failed.');
  expect(networkStore.getState().network.routes.get(route.id).name).toBe('North Campus');
});

test('a route over a limit is refused', () => {
  const { actions } = openTestStores();

  expect(() => actions.saveRoute(buildRoute({ stops: Array(301).fill(STOP_A) }))).toThrow(
    'up to 300 stops',
  );
});

test('saveHolidays deletes the replaced dates that it does not set', () => {
  const { actions, getNetwork } = openTestStores();
  actions.saveHolidays([{ date: '2027-02-15' }, { date: '2027-02-16' }]);

  actions.saveHolidays([{ date: '2027-02-16', label: 'Half term' }], ['2027-02-15', '2027-02-16']);

  expect([...getNetwork().holidays.values()]).toEqual([{ date: '2027-02-16', label: 'Half term' }]);
});

describe('Recently deleted', () => {
  test('keeps a deleted route as an export', () => {
    const { actions, restart } = openTestStores(NETWORK);

    actions.deleteRoute(route.id);

    const { deletedRoutesStore } = restart();
    const [entry] = deletedRoutesStore.getState().entries;
    expect(readExportText(deletedRoutesStore.readExport(entry.id)).routes[0].schedules).toEqual(
      route.schedules,
    );
  });

  test('keeps a replaced route', () => {
    const { actions, deletedRoutesStore } = openTestStores(NETWORK);

    actions.importContent(NEXT_TERM, REPLACE_OPTIONS);

    expect(deletedRoutesStore.getState().entries).toMatchObject([
      { routeId: route.id, reason: 'replaced' },
    ]);
  });

  test.each([
    ['2027-02-11T08:05:00.000Z', 1],
    ['2027-02-11T08:06:00.000Z', 0],
  ])('at %s, holds %i entries of 30 days before', (time, expectedCount) => {
    const { actions, clock, restart } = openTestStores(NETWORK);
    actions.deleteRoute(route.id);

    clock.setNow(new Date(time));

    expect(restart().deletedRoutesStore.getState().entries).toHaveLength(expectedCount);
  });
});

describe('undo', () => {
  test('restores a deleted route with its stops and favourites', () => {
    const { actions, getNetwork } = openTestStores(NETWORK);

    actions.deleteRoute(route.id)();

    const { routes, stops, favorites } = getNetwork();
    expect([...routes.keys(), ...stops.keys(), ...favorites.keys()]).toEqual([
      route.id,
      STOP_A.id,
      STOP_B.id,
      STOP_A.id,
    ]);
  });

  test('restores a replaced route', () => {
    const { actions, getNetwork } = openTestStores(NETWORK);

    actions.importContent(NEXT_TERM, REPLACE_OPTIONS)();

    expect(getNetwork().routes.get(route.id).schedules).toEqual(route.schedules);
  });

  test('removes the entry from Recently deleted', () => {
    const { actions, deletedRoutesStore } = openTestStores(NETWORK);

    actions.deleteRoute(route.id)();

    expect(deletedRoutesStore.getState().entries).toEqual([]);
  });

  test('is refused after a later edit', () => {
    const { actions } = openTestStores(NETWORK);
    const undo = actions.deleteRoute(route.id);

    actions.saveRoute(buildRoute(), [STOP_A, STOP_B]);

    expect(undo).toThrow('Your routes have changed since.');
  });
});

describe('import', () => {
  test('stamps the record for sync, and keeps the edit time of its content', () => {
    const { networkStore } = openTestStores(NETWORK);

    expect(networkStore.records.get(ROUTE_KEY)).toMatchObject({
      isDirty: true,
      updatedAt: '2027-01-12T08:06:00.000Z',
      data: { updatedAt: '2027-01-01T00:00:00.000Z' },
    });
  });

  test('Replace writes nothing for an identical route', () => {
    const { actions, entries } = openTestStores(NETWORK);
    const previousEntries = new Map(entries);

    actions.importContent(toImportContent(NETWORK), REPLACE_OPTIONS);

    expect(entries).toEqual(previousEntries);
  });

  test('Replace archives a route when only one of its stops changes', () => {
    const { actions, deletedRoutesStore } = openTestStores(NETWORK);
    const source = buildNetwork({ routes: [route], stops: [{ ...STOP_A, name: 'Gate' }, STOP_B] });

    actions.importContent(toImportContent(source), REPLACE_OPTIONS);

    expect(deletedRoutesStore.getState().entries).toMatchObject([{ routeId: route.id }]);
  });
});

describe('restore', () => {
  function restoreReplacedRoute() {
    const stores = openTestStores(NETWORK);
    stores.actions.importContent(NEXT_TERM, REPLACE_OPTIONS);
    const [entry] = stores.deletedRoutesStore.getState().entries;
    const content = readExportText(stores.deletedRoutesStore.readExport(entry.id));
    const undo = stores.actions.importContent(content, REPLACE_OPTIONS, entry.id);
    return { ...stores, entry, undo };
  }

  test('removes the entry', () => {
    const { restart, entry } = restoreReplacedRoute();

    expect(restart().deletedRoutesStore.getState().entries).not.toContainEqual(entry);
  });

  test('undo stores the entry again', () => {
    const { restart, entry, undo } = restoreReplacedRoute();

    undo();

    const { deletedRoutesStore } = restart();
    expect(deletedRoutesStore.getState().entries).toEqual([entry]);
    expect(readExportText(deletedRoutesStore.readExport(entry.id)).routes).toEqual([route]);
  });
});
