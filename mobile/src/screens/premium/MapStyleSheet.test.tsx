import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createBillingServices,
  createSubscriberServices,
  type BillingServices,
} from '../../../test/premium';
import { renderComponent, renderScreen, pressButton } from '../../../test/renderApp';
import { RouteMap } from '../../components/RouteMap/RouteMap';
import type { MapViewProps } from '../../services/mapView';
import { MapStyleSheet } from './MapStyleSheet';

const PINS = [{ id: 'pin', coordinate: { lat: 52, lng: 0 }, label: 'Gate' }];

async function renderMapWithSheet(services: BillingServices) {
  const MapView = jest.fn((_props: MapViewProps) => null);
  await renderComponent(
    <>
      <RouteMap pins={PINS} />
      <MapStyleSheet onClose={jest.fn()} />
    </>,
    { services: { ...services, MapView } },
  );
  return () => MapView.mock.lastCall![0];
}

async function selectStyle(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

test('the selected style’s palette reaches the map view', async () => {
  const getMapProps = await renderMapWithSheet(await createSubscriberServices());

  await selectStyle('Paper');

  expect(getMapProps().palette.land).toBe('#f4e9d3');
});

test('a new style makes the native map redraw its markers', async () => {
  const getMapProps = await renderMapWithSheet(await createSubscriberServices());
  const previousKey = getMapProps().markers[0]?.appearanceKey;

  await selectStyle('Paper');

  expect(getMapProps().markers[0]?.appearanceKey).not.toBe(previousKey);
});

test('the map returns to the standard style when Premium lapses', async () => {
  const services = await createSubscriberServices();
  const getMapProps = await renderMapWithSheet(services);
  await selectStyle('Paper');
  services.billing.switches.renewsSubscription = false;

  await act(async () => services.clock.setNow(new Date(2027, 2, 1)));

  expect(getMapProps().palette.land).toBe('#e8efe9');
});

test('a locked style opens the Paywall and saves nothing', async () => {
  const { navigation, stores } = await renderScreen(
    'Tabs',
    { screen: 'Map' },
    { services: createBillingServices() },
  );
  await pressButton('Map style');

  await selectStyle('Paper, needs Premium');

  expect(navigation.getCurrentRoute()?.name).toBe('Paywall');
  expect(stores.settingsStore.getState().mapStyle).toBe('standard');
});
