import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../../test/builders';
import { exportNetwork, toImportContent } from '../../../test/exportFiles';
import { applyChanges, getRouteStops } from '../network';
import { createUniqueRouteName, hasClash, planImport } from './importPlan';

const route = buildRoute({ weekday: ['07:00 07:10'], weekend: ['09:00 09:10'] });
const network = buildNetwork({ routes: [route], favoriteIds: [route.id, STOP_A.id] });

function importNetwork(source, clashResolution, includesHolidays = true) {
  const changes = planImport(network, toImportContent(buildNetwork(source)), {
    clashResolution,
    includesHolidays,
  });
  return applyChanges(network, changes);
}

test.each([
  ['the same route', { routes: [route] }, true],
  ['an identical stop', { routes: [buildRoute()] }, false],
  [
    'a changed stop',
    { routes: [buildRoute()], stops: [{ ...STOP_A, name: 'Gate' }, STOP_B] },
    true,
  ],
])('hasClash for %s', (_, source, expected) => {
  expect(hasClash(network, toImportContent(buildNetwork(source)))).toBe(expected);
});

describe('Keep both', () => {
  test('gives every record a fresh id', () => {
    const listRecordIds = source => exportNetwork(source)[0].match(/"id":"[^"]+"/g);

    const ids = listRecordIds(importNetwork({ routes: [route] }, 'keepBoth'));

    expect(new Set(ids).size).toBe(2 * listRecordIds(network).length);
  });

  test('points the copy at the copied stops', () => {
    const { routes, stops } = importNetwork({ routes: [route] }, 'keepBoth');
    const [, copy] = routes.values();

    expect(copy.stopIds).not.toContain(STOP_A.id);
    expect(getRouteStops(stops, copy).map(stop => stop.name)).toEqual(['A', 'B']);
  });

  test('adds a suffix to a clashing name', () => {
    const { routes } = importNetwork({ routes: [route] }, 'keepBoth');

    expect([...routes.values()].map(item => item.name)).toEqual([
      'North Campus',
      'North Campus (2)',
    ]);
  });

  test('keeps a suffixed name within 60 characters', () => {
    const name = 'x'.repeat(60);

    expect(createUniqueRouteName(name, new Set([name]))).toBe(`${'x'.repeat(56)} (2)`);
  });
});

describe('Replace', () => {
  const nextTerm = buildRoute({ id: route.id, stops: [STOP_A, STOP_C], weekday: ['07:05 07:20'] });

  test('replaces the route with all its schedules', () => {
    expect(importNetwork({ routes: [nextTerm] }, 'replace').routes.get(route.id)).toEqual(nextTerm);
  });

  test('keeps the favourites of the user, and ignores those of the sender', () => {
    const { favorites } = importNetwork(
      { routes: [nextTerm], favoriteIds: [STOP_C.id] },
      'replace',
    );

    expect([...favorites.keys()]).toEqual([route.id, STOP_A.id]);
  });

  test('deletes a stop that no route uses any more', () => {
    expect(importNetwork({ routes: [nextTerm] }, 'replace').stops.has(STOP_B.id)).toBe(false);
  });

  test('deletes no route that the file lacks', () => {
    expect(importNetwork({ routes: [buildRoute()] }, 'replace').routes.size).toBe(2);
  });
});

test.each([
  [true, 1],
  [false, 0],
])('with includesHolidays %s, %i holidays are imported', (includesHolidays, expectedCount) => {
  const source = { routes: [buildRoute()], holidays: [{ date: '2027-02-15' }] };

  expect(importNetwork(source, 'replace', includesHolidays).holidays.size).toBe(expectedCount);
});
