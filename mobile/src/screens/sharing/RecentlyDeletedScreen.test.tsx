import { act, screen } from '@testing-library/react-native';
import { buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { pressButton, renderScreen } from '../../../test/renderApp';

const route = buildRoute();

function openWithDeletedRoute() {
  return renderScreen('RecentlyDeleted', undefined, {
    seedStores: ({ actions }) => {
      actions.saveRoute(route, [STOP_A, STOP_B]);
      actions.deleteRoute(route.id);
    },
  });
}

test('an entry shows its reason and the days left', async () => {
  const { services } = await openWithDeletedRoute();

  act(() => services.clock.setNow(new Date(2027, 1, 10, 9)));

  expect(screen.getByText('1 day left · deleted Tue 12 Jan, 08:06')).toBeOnTheScreen();
});

test('Restore brings the route back and removes the entry', async () => {
  const { stores } = await openWithDeletedRoute();

  await pressButton('Restore North Campus');

  expect(await screen.findByRole('heading', { name: 'Nothing to restore' })).toBeOnTheScreen();
  expect(stores.networkStore.getState().network.routes.has(route.id)).toBe(true);
});

test.each([
  ['Delete for good', 0],
  ['Cancel', 1],
])('answering the confirmation with %s leaves %i entries', async (answer, expectedCount) => {
  const { stores } = await openWithDeletedRoute();

  await pressButton('Delete North Campus for good');
  await pressButton(new RegExp(`^${answer}$`));

  expect(stores.deletedRoutesStore.getState().entries).toHaveLength(expectedCount);
});
