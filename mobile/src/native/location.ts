import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import type { LocationProvider, PositionResult } from '../services/types';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 60_000;

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  // Android 12 and later require both in one request; the user may grant only the coarse one.
  const results = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(results).includes('granted');
}

function readPosition(): Promise<GeoPosition> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: true,
      timeout: POSITION_TIMEOUT_MS,
      maximumAge: MAX_POSITION_AGE_MS,
    });
  });
}

async function requestPosition(): Promise<PositionResult> {
  try {
    if (!(await requestPermission())) {
      return { status: 'denied' };
    }
    const { coords } = await readPosition();
    return { status: 'found', coordinate: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

export function createLocationProvider(): LocationProvider {
  return { requestPosition };
}
