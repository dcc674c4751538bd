import { screen } from '@testing-library/react-native';
import { buildNetwork, buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { renderScreen } from '../../../test/renderApp';
import { seedNetwork } from '../../../test/seedNetwork';

test('a row with the route’s name as its title shows the direction and has no badge label', async () => {
  const routes = [
    buildRoute({ weekday: ['08:12 08:30'] }),
    buildRoute({ name: 'Harbour Loop', direction: 'to the quay', weekday: ['08:30 08:48'] }),
  ];

  await renderScreen('Tabs', undefined, seedNetwork(buildNetwork({ routes })));

  expect(screen.getByText('to the quay')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Harbour Loop/)).toBeNull();
});

test('a row for a distant bus names its route only in the badge label', async () => {
  const route = buildRoute({ weekday: ['11:00 11:20', '12:00 12:20', '13:00 13:20'] });

  await renderScreen(
    'StopDetail',
    { stopId: STOP_A.id },
    seedNetwork(buildNetwork({ routes: [route] })),
  );

  expect(screen.getAllByLabelText('North Campus').length).toBeGreaterThan(0);
  expect(screen.queryByText('North Campus')).toBeNull();
});

test.each([
  ['A', 'loop via B', STOP_A],
  ['A', 'from B', STOP_A],
  ['B', 'to A', STOP_B],
])('a loop’s row at %s reads "%s"', async (_, expectedTitle, stop) => {
  const routes = [buildRoute({ stops: [STOP_A, STOP_B, STOP_A], weekday: ['08:12 08:30 08:48'] })];

  await renderScreen('StopDetail', { stopId: stop.id }, seedNetwork(buildNetwork({ routes })));

  expect(screen.getAllByText(expectedTitle)[0]).toBeOnTheScreen();
});

test.each(['North Campus', 'in 6 minutes'])(
  'the view labelled "%s" is not flattened on a phone',
  async label => {
    const routes = [buildRoute({ weekday: ['08:12 08:30'] })];

    await renderScreen('StopDetail', { stopId: STOP_A.id }, seedNetwork(buildNetwork({ routes })));

    expect(screen.getAllByLabelText(label)[0]).toHaveProp('collapsable', false);
  },
);
