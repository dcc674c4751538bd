import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildNetwork, buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { pressButton, renderScreen } from '../../../test/renderApp';
import { seedNetwork } from '../../../test/seedNetwork';

const campus = buildRoute({ weekday: ['08:09 08:27'] });
const harbour = buildRoute({ name: 'Harbour Loop' });

const CAMPUS_ROW_TEXT = /North Campus.*2 stops · next 08:09/;

function renderRoutes(routes = [campus, harbour]) {
  return renderScreen('Tabs', { screen: 'Routes' }, seedNetwork(buildNetwork({ routes })));
}

function listRows() {
  return screen.getAllByRole('button', { name: /stops ·/ });
}

async function requestDeletion(name) {
  await act(async () => {
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
  });
}

test('without routes, the screen offers to create or import one', async () => {
  await renderRoutes([]);

  expect(screen.getByRole('heading', { name: 'No routes yet' })).toBeOnTheScreen();
});

test('the search filters routes by name', async () => {
  await renderRoutes();

  fireEvent.changeText(screen.getByLabelText('Search routes'), 'campus');

  expect(listRows()).toHaveLength(1);
  expect(listRows()[0]).toHaveTextContent(CAMPUS_ROW_TEXT);
});

test('a search without results offers to show all routes', async () => {
  await renderRoutes();
  fireEvent.changeText(screen.getByLabelText('Search routes'), 'tram');

  await pressButton('Show all routes');

  expect(listRows()).toHaveLength(2);
});

test('starring a route adds the favourites section', async () => {
  await renderRoutes();

  await pressButton('Add North Campus to favourites');

  expect(screen.getByRole('heading', { name: 'Favourites' })).toBeOnTheScreen();
});

test('routes with the same name show their directions', async () => {
  await renderRoutes([campus, buildRoute({ stops: [STOP_B, STOP_A] })]);

  expect(screen.getByText('to A')).toBeOnTheScreen();
});

test('the accessibility action deletes a route after the confirmation', async () => {
  await renderRoutes();
  await requestDeletion('Harbour Loop');

  await pressButton('Delete route');

  expect(listRows()).toHaveLength(1);
  expect(listRows()[0]).toHaveTextContent(CAMPUS_ROW_TEXT);
});

test('cancelling the confirmation keeps the route', async () => {
  const { stores } = await renderRoutes();
  await requestDeletion('Harbour Loop');

  await pressButton('Cancel');

  expect(stores.networkStore.getState().network.routes.has(harbour.id)).toBe(true);
});
