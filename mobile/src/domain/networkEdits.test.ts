import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { applyChanges, getRoutesAtStop } from './network';
import { createRoute, planRouteDeletion, planRouteSave } from './networkEdits';
import { removeStop } from './stopEdits';

const first = buildRoute({ stops: [STOP_A, STOP_B] });
const second = buildRoute({ stops: [STOP_B, STOP_C] });
const network = buildNetwork({
  routes: [first, second],
  favoriteIds: [first.id, STOP_A.id, STOP_B.id],
});

test('deleting a route deletes only the stops that no other route uses', () => {
  const { stops } = applyChanges(network, planRouteDeletion(network, first.id));

  expect([...stops.keys()]).toEqual([STOP_B.id, STOP_C.id]);
});

test('deleting a route deletes the favourites of the deleted records', () => {
  const { favorites } = applyChanges(network, planRouteDeletion(network, first.id));

  expect([...favorites.keys()]).toEqual([STOP_B.id]);
});

test('removing a shared stop only detaches it', () => {
  const edited = applyChanges(network, planRouteSave(network, [removeStop(first, 1)], []));

  expect(edited.stops.has(STOP_B.id)).toBe(true);
  expect(getRoutesAtStop(edited, STOP_B.id)).toEqual([second]);
});

test('removing an unshared stop deletes it', () => {
  const edited = applyChanges(network, planRouteSave(network, [removeStop(first, 0)], []));

  expect(edited.stops.has(STOP_A.id)).toBe(false);
});

test('saving a route ignores a draft stop that the route does not use', () => {
  expect(planRouteSave(network, [first], [STOP_C]).map(change => change.kind)).toEqual(['route']);
});

test('a new route takes the least used colour', () => {
  expect(createRoute(network, new Date()).color).toBe('#0a7f58');
});
