import { render, screen } from '@testing-library/react-native';
import { useImperativeHandle, type ReactElement } from 'react';
import { createTestServices } from '../../../test/createTestServices';
import type { MapViewComponent, MapViewProps } from '../../services/mapView';
import { ServicesContext } from '../../services/ServicesContext';
import { openAppStores, type AppStores } from '../../store/appStores';
import { AppStoresContext } from '../../store/AppStoresContext';
import type { MapPin } from './mapFeatures';
import { RouteMap, type RouteMapProps } from './RouteMap';

const showRegion = jest.fn();
let stores: AppStores;

function FakeMapView({ ref }: MapViewProps): null {
  useImperativeHandle(ref, () => ({ showRegion }));
  return null;
}

function buildPins(lat: number): MapPin[] {
  return [{ id: 'gate', label: 'Gate', coordinate: { lat, lng: 0 } }];
}

function buildMap(
  props: RouteMapProps,
  MapView: MapViewComponent | null = FakeMapView,
): ReactElement {
  return (
    <ServicesContext value={createTestServices({ MapView })}>
      <AppStoresContext value={stores}>
        <RouteMap {...props} />
      </AppStoresContext>
    </ServicesContext>
  );
}

beforeEach(async () => {
  showRegion.mockClear();
  stores = await openAppStores(createTestServices());
});

test('the camera follows a pin that moves', () => {
  render(buildMap({ pins: buildPins(52) }));

  screen.rerender(buildMap({ pins: buildPins(53) }));

  expect(showRegion).toHaveBeenCalledWith(expect.objectContaining({ lat: 53 }));
});

test('the camera stays when new pins have the same positions', () => {
  render(buildMap({ pins: buildPins(52) }));

  screen.rerender(buildMap({ pins: buildPins(52) }));

  expect(showRegion).not.toHaveBeenCalled();
});

test('the camera stays with fitMode "once"', () => {
  render(buildMap({ pins: buildPins(52), fitMode: 'once' }));

  screen.rerender(buildMap({ pins: buildPins(53), fitMode: 'once' }));

  expect(showRegion).not.toHaveBeenCalled();
});

test('a build without a map shows a notice', () => {
  render(buildMap({ pins: buildPins(52) }, null));

  expect(screen.getByText('Street map unavailable')).toBeOnTheScreen();
});
