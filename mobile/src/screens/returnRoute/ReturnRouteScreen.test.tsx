import { screen } from '@testing-library/react-native';
import { buildNetwork, buildRoute } from '../../../test/builders';
import { pressButton, renderScreen } from '../../../test/renderApp';
import { seedNetwork } from '../../../test/seedNetwork';

function renderReturnRoute(route) {
  const options = seedNetwork(buildNetwork({ routes: [route] }));
  return renderScreen('ReturnRoute', { routeId: route.id }, options);
}

test('the offsets are shown, and saving waits for the first departure', async () => {
  await renderReturnRoute(buildRoute({ weekday: ['08:00 08:12'] }));

  expect(screen.getByLabelText('A, +12 min')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create route' })).toBeDisabled();
});

test('a route without trips is reversed without a departure time', async () => {
  const { navigation, stores } = await renderReturnRoute(buildRoute());

  await pressButton('Create route');

  const { routeId } = navigation.getCurrentRoute().params;
  expect(stores.networkStore.getState().network.routes.get(routeId)).toMatchObject({
    name: 'North Campus return',
    schedules: [],
  });
});
