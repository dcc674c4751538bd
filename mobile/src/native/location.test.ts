import { PermissionsAndroid, Platform, type PermissionStatus } from 'react-native';
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import { createLocationProvider } from './location';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const { requestPosition } = createLocationProvider();
const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);
const POSITION = { coords: { latitude: 62.89, longitude: 27.68 } } as GeoPosition;

function answerOnAndroid(fine: PermissionStatus, coarse: PermissionStatus): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  } as Awaited<ReturnType<typeof PermissionsAndroid.requestMultiple>>);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Geolocation.requestAuthorization).mockResolvedValue('granted');
  getCurrentPosition.mockImplementation(onSuccess => onSuccess(POSITION));
});

afterEach(() => jest.restoreAllMocks());

test('requestPosition returns the coordinate', async () => {
  expect(await requestPosition()).toEqual({
    status: 'found',
    coordinate: { lat: 62.89, lng: 27.68 },
  });
});

test('requestPosition asks iOS for foreground access only', async () => {
  await requestPosition();

  expect(Geolocation.requestAuthorization).toHaveBeenCalledWith('whenInUse');
});

test('requestPosition reads no position when iOS denies access', async () => {
  jest.mocked(Geolocation.requestAuthorization).mockResolvedValue('denied');

  expect(await requestPosition()).toEqual({ status: 'denied' });
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

test('requestPosition accepts approximate access on Android', async () => {
  answerOnAndroid('denied', 'granted');

  expect(await requestPosition()).toMatchObject({ status: 'found' });
});

test('requestPosition reports a denial on Android', async () => {
  answerOnAndroid('never_ask_again', 'never_ask_again');

  expect(await requestPosition()).toEqual({ status: 'denied' });
});

test('requestPosition reports a timeout as unavailable', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.({ code: 3, message: 'Location request timed out.' }),
  );

  expect(await requestPosition()).toEqual({ status: 'unavailable' });
});
