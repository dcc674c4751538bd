import { fireEvent, screen } from '@testing-library/react-native';
import { buildNetwork, buildRoute } from '../../../test/builders';
import { createBillingServices, createSubscriberServices } from '../../../test/premium';
import { pressButton, renderScreen } from '../../../test/renderApp';
import { seedNetwork } from '../../../test/seedNetwork';

const ORIGINAL_COLORS = ['#1f5fd6', '#0a7f58', '#1f5fd6'];

async function openThemes({ isSubscribed = true, colors = ORIGINAL_COLORS } = {}) {
  const routes = colors.map((color, index) => buildRoute({ name: `Line ${index + 1}`, color }));
  const services = isSubscribed ? await createSubscriberServices() : createBillingServices();
  const { stores, navigation } = await renderScreen('RouteThemes', undefined, {
    ...seedNetwork(buildNetwork({ routes })),
    services,
  });
  const getColors = () =>
    routes.map(({ id }) => stores.networkStore.getState().network.routes.get(id)?.color);
  return { navigation, getColors };
}

test('selecting a theme previews it without saving', async () => {
  const { getColors } = await openThemes();

  fireEvent.press(screen.getByRole('radio', { name: /^Coast/ }));

  expect(screen.getByLabelText('Preview of Coast')).toBeOnTheScreen();
  expect(getColors()).toEqual(ORIGINAL_COLORS);
});

test('Apply recolours every route', async () => {
  const { getColors } = await openThemes();

  await pressButton('Apply to 3 routes');

  expect(getColors()).toEqual(['#d9261c', '#1b2f9b', '#d9261c']);
});

test('Undo restores the colours', async () => {
  const { getColors } = await openThemes();
  await pressButton('Apply to 3 routes');

  await pressButton('Undo');

  expect(getColors()).toEqual(ORIGINAL_COLORS);
});

test('a free user gets the Paywall instead of Apply', async () => {
  const { navigation } = await openThemes({ isSubscribed: false });
  expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();

  await pressButton('Unlock with Premium');

  expect(navigation.getCurrentRoute()?.name).toBe('Paywall');
});

test('a network with more colours than the theme gets a notice', async () => {
  await openThemes({ colors: [1, 2, 3, 4, 5, 6, 7, 8].map(number => `#00000${number}`) });

  expect(screen.getByText('You use 8 colours, and this theme has 7.')).toBeOnTheScreen();
});

test('without routes, the screen offers to create one', async () => {
  await openThemes({ colors: [] });

  expect(screen.getByText('This is an example. Your own will show here.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create route' })).toBeOnTheScreen();
});
