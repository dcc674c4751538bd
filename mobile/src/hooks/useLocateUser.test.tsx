import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { pressButton, renderComponent } from '../../test/renderApp';
import { Button } from '../components/Button/Button';
import type { PositionResult } from '../services/types';
import { useLocateUser } from './useLocateUser';

/** Calls `locateUser` from a button, with a provider that resolves to `result`. */
async function requestPosition(result: PositionResult) {
  const onResolved = jest.fn();
  function LocateButton(): ReactElement {
    const { locateUser } = useLocateUser();
    return <Button label="Locate" onPress={() => locateUser().then(onResolved)} />;
  }
  const { services } = await renderComponent(<LocateButton />, {
    services: { location: { requestPosition: async () => result } },
  });
  await pressButton('Locate');
  return { onResolved, services };
}

test('locateUser resolves to the position', async () => {
  const { onResolved } = await requestPosition({ status: 'found', coordinate: { lat: 1, lng: 2 } });

  expect(onResolved).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test('a denial offers the system settings', async () => {
  const { services } = await requestPosition({ status: 'denied' });
  const openSettings = jest.spyOn(services.device, 'openSettings');

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('an unavailable position is reported', async () => {
  await requestPosition({ status: 'unavailable' });

  expect(screen.getByText(/Couldn’t find your location/)).toBeOnTheScreen();
});
