import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../../test/builders';
import { openTestStores, REPLACE_OPTIONS } from '../../../test/dataStores';
import { toImportContent } from '../../../test/exportFiles';
import { runSteps } from '../steps';
import { buildImportPreview } from './importPreview';

const EARLIER = '2026-12-01T00:00:00.000Z';
/** After the route's `updatedAt`, and before the test stores import it. */
const LATER = '2027-01-05T00:00:00.000Z';

const route = buildRoute({ weekday: ['07:00 07:10'] });
const network = buildNetwork({ routes: [route] });
const nextTerm = { ...route, name: 'Next term', updatedAt: LATER };

function previewImport(localNetwork, source) {
  return runSteps(buildImportPreview(localNetwork, toImportContent(buildNetwork(source))));
}

test('changed routes come first, then new ones, then identical ones', () => {
  const identical = buildRoute({ name: 'A identical' });

  const { routes } = previewImport(buildNetwork({ routes: [route, identical] }), {
    routes: [identical, buildRoute({ name: 'B new' }), nextTerm],
  });

  expect(routes.map(item => item.route.name)).toEqual(['Next term', 'B new', 'A identical']);
});

test('an identical route clashes without changes', () => {
  expect(previewImport(network, { routes: [route] })).toMatchObject({
    hasClash: true,
    hasChanges: false,
  });
});

test('a changed stop names the routes outside the file that use it', () => {
  const other = buildRoute({ name: 'Other', stops: [STOP_A, STOP_C] });

  const { affectedRoutes } = previewImport(buildNetwork({ routes: [route, other] }), {
    routes: [route],
    stops: [{ ...STOP_A, name: 'Gate' }, STOP_B],
  });

  expect(affectedRoutes).toEqual([other]);
});

test.each([
  ['no other route uses it', [], [STOP_B]],
  ['another route uses it', [buildRoute()], []],
])('lostFavoriteStops for a removed favourite when %s', (_, otherRoutes, expected) => {
  const local = buildNetwork({ routes: [route, ...otherRoutes], favoriteIds: [STOP_B.id] });
  const rerouted = { ...route, stopIds: [STOP_A.id, STOP_C.id] };

  expect(previewImport(local, { routes: [rerouted] }).lostFavoriteStops).toEqual(expected);
});

describe('newFavoriteIds', () => {
  const other = buildRoute({ stops: [STOP_A, STOP_C] });
  const favoriteIds = [other.id, STOP_A.id, STOP_C.id];

  test('holds the starred routes and stops that the network lacks', () => {
    const { newFavoriteIds } = previewImport(network, { routes: [other], favoriteIds });

    expect(new Set(newFavoriteIds)).toEqual(new Set([other.id, STOP_C.id]));
  });

  test('is empty for an update', () => {
    const { newFavoriteIds } = previewImport(network, { routes: [route, other], favoriteIds });

    expect(newFavoriteIds).toEqual([]);
  });
});

describe('isOlder', () => {
  const isOlder = (stores, source) => previewImport(stores.getNetwork(), source).routes[0].isOlder;

  test('is true for an earlier version with other content', () => {
    const lastTerm = { ...route, name: 'Last term', updatedAt: EARLIER };

    expect(isOlder(openTestStores(network), { routes: [lastTerm] })).toBe(true);
  });

  test('is false for an earlier version with the same content', () => {
    const source = { routes: [{ ...route, updatedAt: EARLIER }] };

    expect(isOlder(openTestStores(network), source)).toBe(false);
  });

  test('is false for an update that was written before the first import', () => {
    expect(isOlder(openTestStores(network), { routes: [nextTerm] })).toBe(false);
  });

  test('is false for an update after undoing it', () => {
    const stores = openTestStores(network);
    const content = toImportContent(buildNetwork({ routes: [nextTerm] }));

    stores.actions.importContent(content, REPLACE_OPTIONS)();

    expect(isOlder(stores, { routes: [nextTerm] })).toBe(false);
  });

  test('is true after the user edits the route', () => {
    const stores = openTestStores(network);

    stores.actions.saveRoute({ ...route, name: 'Mine' });

    expect(isOlder(stores, { routes: [nextTerm] })).toBe(true);
  });

  test('is true after the user edits one of its stops', () => {
    const stores = openTestStores(network);

    stores.actions.saveStop({ ...STOP_A, name: 'Home' });

    expect(isOlder(stores, { routes: [route] })).toBe(true);
  });
});
