import { screen } from '@testing-library/react-native';
import { buildNetwork, buildRoute } from '../../../test/builders';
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
