import type { LatLng, Region as NativeRegion } from 'react-native-maps';
import { wrapLongitude, type Region } from '../../domain/geometry';
import type { Coordinate } from '../../domain/model';

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

export function toNativeRegion(region: Region): NativeRegion {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

/** Across the 180th meridian, Android reports a negative width and iOS a longitude above 180. */
export function fromNativeRegion(region: NativeRegion): Region {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return {
    lat: latitude,
    lng: wrapLongitude(longitude),
    latDelta: latitudeDelta,
    lngDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}
