import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import type { MapHandle, MapLine, MapMarker, MapViewProps } from '../../services/mapView';
import { GoogleMapView } from './GoogleMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  return {
    __esModule: true,
    default: class extends Component {
      animateToRegion = mockAnimateToRegion;
      render() {
        return this.props.children;
      }
    },
    Marker: 'Marker',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
  };
});

const REGION = { lat: 62, lng: 27, latDelta: 1, lngDelta: 2 };
const NATIVE_REGION = { latitude: 62, longitude: 27, latitudeDelta: 1, longitudeDelta: 2 };
const NATIVE_COORDINATE = { latitude: 62.5, longitude: 27.5 };
const MARKER: MapMarker = {
  id: 'stop-1',
  coordinate: { lat: 62.5, lng: 27.5 },
  accessibilityLabel: 'Market Square',
  content: <Text>1</Text>,
  appearanceKey: '1',
};
const LINE: MapLine = {
  id: 'route-1',
  coordinates: [MARKER.coordinate],
  color: '#1f5fd6',
  casingColor: '#ffffff',
  width: 4,
};
const PROPS: MapViewProps = {
  initialRegion: REGION,
  lines: [],
  markers: [],
  palette: {
    land: '#000001',
    park: '#000002',
    water: '#000003',
    road: '#000004',
    highway: '#000005',
    label: '#000006',
    labelOutline: '#000007',
  },
  isInteractive: true,
  onPress: jest.fn(),
  onMarkerPress: jest.fn(),
  onRegionChange: jest.fn(),
};

const getMap = () => screen.UNSAFE_getByType(MapView);
const getMarker = () => screen.UNSAFE_getByType(Marker);

function emitLayout(element = getMap()): void {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width: 320, height: 240 } } });
}

beforeEach(() => jest.clearAllMocks());

test('the map uses Google, with the initial region and padding', () => {
  const padding = { top: 80, right: 0, bottom: 200, left: 0 };

  render(<GoogleMapView {...PROPS} padding={padding} />);

  expect(getMap().props).toMatchObject({
    provider: 'google',
    initialRegion: NATIVE_REGION,
    mapPadding: padding,
  });
});

test.each([
  ['all', 'geometry', '#000001'],
  ['poi.park', 'geometry', '#000002'],
  ['water', 'geometry', '#000003'],
  ['road', 'geometry', '#000004'],
  ['road.highway', 'geometry', '#000005'],
  ['all', 'labels.text.fill', '#000006'],
  ['all', 'labels.text.stroke', '#000007'],
])('the palette colours %s %s', (featureType, elementType, color) => {
  render(<GoogleMapView {...PROPS} />);

  expect(getMap().props.customMapStyle).toContainEqual({
    featureType,
    elementType,
    stylers: [{ color }],
  });
});

test('a map that is not interactive receives no touches', () => {
  render(<GoogleMapView {...PROPS} isInteractive={false} />);

  expect(screen.root.props.pointerEvents).toBe('none');
});

test('a line is drawn above its wider casing', () => {
  render(<GoogleMapView {...PROPS} lines={[LINE]} />);

  expect(screen.UNSAFE_getAllByType(Polyline).map(polyline => polyline.props)).toEqual([
    { coordinates: [NATIVE_COORDINATE], strokeColor: '#ffffff', strokeWidth: 8, zIndex: 0 },
    { coordinates: [NATIVE_COORDINATE], strokeColor: '#1f5fd6', strokeWidth: 4, zIndex: 1 },
  ]);
});

test('the first marker has a higher zIndex than every line', () => {
  render(<GoogleMapView {...PROPS} lines={[LINE]} markers={[MARKER]} />);

  const lineZIndexes = screen.UNSAFE_getAllByType(Polyline).map(({ props }) => props.zIndex);
  expect(getMarker().props.zIndex).toBeGreaterThan(Math.max(...lineZIndexes));
});

describe('a marker', () => {
  beforeEach(() => {
    render(<GoogleMapView {...PROPS} markers={[MARKER]} />);
  });

  test('is centred on its coordinate', () => {
    expect(getMarker().props).toMatchObject({
      coordinate: NATIVE_COORDINATE,
      anchor: { x: 0.5, y: 0.5 },
    });
  });

  test('stops tracking view changes after its layout', () => {
    emitLayout(screen.getByText('1'));

    expect(getMarker().props.tracksViewChanges).toBe(false);
  });

  test('tracks view changes again when its appearanceKey changes', () => {
    emitLayout(screen.getByText('1'));

    screen.rerender(<GoogleMapView {...PROPS} markers={[{ ...MARKER, appearanceKey: '2' }]} />);

    expect(getMarker().props.tracksViewChanges).toBe(true);
  });

  test('reports a press with its id', () => {
    fireEvent.press(getMarker());

    expect(PROPS.onMarkerPress).toHaveBeenCalledWith('stop-1');
  });
});

test.each([
  ['press', undefined],
  ['press', 'press'],
  ['poiClick', undefined],
])('the event %s with action %s is a map press', (eventName, action) => {
  render(<GoogleMapView {...PROPS} />);

  fireEvent(getMap(), eventName, { nativeEvent: { action, coordinate: NATIVE_COORDINATE } });

  expect(PROPS.onPress).toHaveBeenCalledWith({ lat: 62.5, lng: 27.5 });
});

test.each(['marker-press', 'polyline-press'])('the action %s is not a map press', action => {
  render(<GoogleMapView {...PROPS} />);

  fireEvent(getMap(), 'press', { nativeEvent: { action, coordinate: NATIVE_COORDINATE } });

  expect(PROPS.onPress).not.toHaveBeenCalled();
});

test('the region is reported when the map is ready', () => {
  render(<GoogleMapView {...PROPS} />);

  fireEvent(getMap(), 'mapReady');

  expect(PROPS.onRegionChange).toHaveBeenCalledWith(REGION);
});

test.each([
  ['Android', -179, -356],
  ['iOS', 181, 4],
])('a region across the 180th meridian from %s is normalised', (_os, longitude, longitudeDelta) => {
  render(<GoogleMapView {...PROPS} />);

  fireEvent(getMap(), 'regionChangeComplete', { ...NATIVE_REGION, longitude, longitudeDelta });

  expect(PROPS.onRegionChange).toHaveBeenCalledWith({ ...REGION, lng: -179, lngDelta: 4 });
});

test('showRegion animates the camera', () => {
  const ref = createRef<MapHandle>();
  render(<GoogleMapView {...PROPS} ref={ref} />);
  emitLayout();
  fireEvent(getMap(), 'mapReady');

  ref.current?.showRegion({ ...REGION, lat: 10 });

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith({ ...NATIVE_REGION, latitude: 10 }, 300);
});

test('showRegion is deferred until the map is ready and has a size', () => {
  const ref = createRef<MapHandle>();
  render(<GoogleMapView {...PROPS} ref={ref} />);
  fireEvent(getMap(), 'mapReady');

  ref.current?.showRegion({ ...REGION, lat: 10 });
  emitLayout();

  expect(mockAnimateToRegion.mock.calls).toEqual([[{ ...NATIVE_REGION, latitude: 10 }, 0]]);
});
