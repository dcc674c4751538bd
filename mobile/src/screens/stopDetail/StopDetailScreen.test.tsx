import { screen } from '@testing-library/react-native';
import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../../test/builders';
import { pressButton, renderScreen } from '../../../test/renderApp';
import { seedNetwork } from '../../../test/seedNetwork';

const campus = buildRoute({ weekday: ['08:00 08:12'] });
const festival = buildRoute({
  name: 'Festival',
  stops: [STOP_B, STOP_C],
  weekend: ['11:00 11:15'],
});

function renderStop(stopId = STOP_B.id) {
  const network = buildNetwork({ routes: [campus, festival] });
  return renderScreen('StopDetail', { stopId }, seedNetwork(network));
}

test('the last time of a trip is labelled as an arrival', async () => {
  await renderStop();

  expect(screen.getByText('Arrives · 08:12')).toBeOnTheScreen();
});

test('a route filter hides the other routes and reports its own service', async () => {
  await renderStop();

  await pressButton('Show only Festival');

  expect(screen.queryByRole('button', { name: /^North Campus from A/ })).toBeNull();
  expect(screen.getByText('Next service Sat 16 Jan')).toBeOnTheScreen();
});

test('the list of routes leads to each route', async () => {
  const { navigation } = await renderStop();
  await pressButton('Routes at this stop');

  await pressButton('Festival, to C · 2 stops');

  expect(navigation.getCurrentRoute().params).toEqual({ routeId: festival.id });
});

test('the edit button opens the editor for this stop', async () => {
  const { navigation } = await renderStop(STOP_A.id);

  await pressButton('Edit stop');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'StopEditor',
    params: { stopId: STOP_A.id },
  });
});

test('an unknown id shows the deleted state', async () => {
  await renderStop('unknown');

  expect(screen.getByRole('heading', { name: 'This stop is no longer here' })).toBeOnTheScreen();
});
