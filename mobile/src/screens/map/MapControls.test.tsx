import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderApp';
import { MapControls } from './MapControls';

const OFFLINE_MESSAGE = 'Search needs a connection';

async function renderControls({ isOnline = true, hasMap = true }): Promise<void> {
  await renderComponent(
    <MapControls
      query=""
      isFavoritesOnly={false}
      hasRoutes
      hasMap={hasMap}
      onChangeQuery={jest.fn()}
      onToggleFavorites={jest.fn()}
    />,
    { services: { connectivity: { isOnline: () => isOnline, subscribe: () => () => {} } } },
  );
}

test('MapControls shows the offline message without a connection', async () => {
  await renderControls({ isOnline: false });

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test.each([{ isOnline: true }, { isOnline: false, hasMap: false }])(
  'MapControls omits the offline message for %o',
  async options => {
    await renderControls(options);

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  },
);
