import { buildNetwork, buildRoute } from '../../test/builders';
import { openTestStores } from '../../test/dataStores';

const route = buildRoute();
const SUBSCRIBER_ERROR = new Error('The subscriber failed.');

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

function openStoresWithThrowingSubscriber() {
  const stores = openTestStores(buildNetwork({ routes: [route] }));
  stores.networkStore.subscribe(() => {
    throw SUBSCRIBER_ERROR;
  });
  return stores;
}

describe('a subscriber that throws', () => {
  test('does not interrupt the action', () => {
    const { actions, deletedRoutesStore } = openStoresWithThrowingSubscriber();

    actions.deleteRoute(route.id);

    expect(deletedRoutesStore.getState().entries).toMatchObject([{ routeId: route.id }]);
  });

  test('does not block a later subscriber', () => {
    const { actions, networkStore } = openStoresWithThrowingSubscriber();
    const listener = jest.fn();
    networkStore.subscribe(listener);

    actions.deleteRoute(route.id);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not separate the sync cursor from its records', () => {
    const { syncStore } = openStoresWithThrowingSubscriber();

    syncStore.commitSync({ state: { cursor: 'next' }, records: new Map() });

    expect(syncStore.getState().cursor).toBe('next');
  });

  test('is logged', () => {
    openStoresWithThrowingSubscriber().actions.deleteRoute(route.id);

    expect(console.error).toHaveBeenCalledWith(expect.any(String), SUBSCRIBER_ERROR);
  });
});
