import Config from 'react-native-config';
import { createApiClient } from '../api/client';
import { createNativeServices } from './createNativeServices';
import { GoogleMapView } from './map/GoogleMapView';

jest.mock('react-native-config', () => ({}));
jest.mock('../api/client', () => ({ createApiClient: jest.fn() }));
jest.mock('./billing', () => ({ createBilling: jest.fn() }));
jest.mock('./clock', () => ({ createClock: jest.fn() }));
jest.mock('./connectivity', () => ({ createConnectivity: jest.fn() }));
jest.mock('./dateTimePicker', () => ({ createDateTimePicker: jest.fn() }));
jest.mock('./device', () => ({ createDevice: jest.fn() }));
jest.mock('./files/openedFiles', () => ({}));
jest.mock('./files/pickFile', () => ({}));
jest.mock('./files/shareFiles', () => ({}));
jest.mock('./liveActivities', () => ({ createLiveActivities: jest.fn() }));
jest.mock('./location', () => ({ createLocationProvider: jest.fn() }));
jest.mock('./map/GoogleMapView', () => ({ GoogleMapView: jest.fn() }));
jest.mock('./notifications/notifier', () => ({ createNotifier: jest.fn() }));
jest.mock('./recordStorage', () => ({ createRecordStorage: jest.fn() }));
jest.mock('./settingsStorage', () => ({ createSettingsStorage: jest.fn() }));
jest.mock('./tokenStorage', () => ({ createTokenStorage: jest.fn() }));
jest.mock('./widgetPublisher', () => ({ createWidgetPublisher: jest.fn() }));

beforeEach(() => {
  Object.assign(globalThis, { __DEV__: false });
  Config.API_BASE_URL = 'https://api.example.com';
  Config.GOOGLE_MAPS_API_KEY = 'key';
});

test('a build with a map key has the Google map', () => {
  expect(createNativeServices().MapView).toBe(GoogleMapView);
});

test('a build without a map key has no map', () => {
  Config.GOOGLE_MAPS_API_KEY = '';

  expect(createNativeServices().MapView).toBeNull();
});

test('the API client uses API_BASE_URL', () => {
  createNativeServices();

  expect(createApiClient).toHaveBeenLastCalledWith({ baseUrl: 'https://api.example.com', fetch });
});

test('a build without API_BASE_URL fails at launch', () => {
  Config.API_BASE_URL = undefined;

  expect(createNativeServices).toThrow('API_BASE_URL is missing');
});

test('a release build refuses an address without HTTPS', () => {
  Config.API_BASE_URL = 'http://api.example.com';

  expect(createNativeServices).toThrow('needs an https://');
});

test('a debug build accepts an address without HTTPS', () => {
  Object.assign(globalThis, { __DEV__: true });
  Config.API_BASE_URL = 'http://api.example.com';

  expect(createNativeServices).not.toThrow();
});
