import { buildNetwork, buildRoute } from '../../test/builders';
import { openTestStores } from '../../test/dataStores';
import { createFailingStorage } from '../../test/fakes';
import { openDataStores, type DataStores } from './appStores';

const FIRST = buildRoute({ color: '#111111' });
const SECOND = buildRoute({ color: '#222222' });
const NETWORK = buildNetwork({ routes: [FIRST, SECOND] });
const NEW_COLORS = new Map([
  [FIRST.id, '#aaaaaa'],
  [SECOND.id, '#bbbbbb'],
]);

function getColors({ networkStore }: DataStores): (string | undefined)[] {
  return [FIRST, SECOND].map(({ id }) => networkStore.getState().network.routes.get(id)?.color);
}

test('setRouteColors notifies subscribers once', () => {
  const { actions, networkStore } = openTestStores(NETWORK);
  const listener = jest.fn();
  networkStore.subscribe(listener);

  actions.setRouteColors(NEW_COLORS);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a failed write of the second route recolours neither', () => {
  const { recordStorage, clock, restart } = openTestStores(NETWORK);
  const { actions } = openDataStores({
    recordStorage: createFailingStorage(recordStorage, 1, 1),
    clock,
  });

  expect(() => actions.setRouteColors(NEW_COLORS)).toThrow('Write 1 failed.');

  expect(getColors(restart())).toEqual(['#111111', '#222222']);
});

test('Undo keeps a later edit of another field', () => {
  const { actions, getNetwork } = openTestStores(NETWORK);
  const undo = actions.setRouteColors(NEW_COLORS);
  actions.saveRoute({ ...getNetwork().routes.get(FIRST.id)!, name: 'Renamed' });

  undo();

  expect(getNetwork().routes.get(FIRST.id)).toMatchObject({ name: 'Renamed', color: '#111111' });
});

test('Undo skips the routes that were recoloured or deleted since', () => {
  const stores = openTestStores(NETWORK);
  const undo = stores.actions.setRouteColors(NEW_COLORS);
  stores.actions.setRouteColors(new Map([[FIRST.id, '#cccccc']]));
  stores.actions.deleteRoute(SECOND.id);

  undo();

  expect(getColors(stores)).toEqual(['#cccccc', undefined]);
});
