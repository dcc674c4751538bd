import { Linking } from 'react-native';
import type { Device } from '../services/types';
import NativeSystemClock from './specs/NativeSystemClock';

export function createDevice(): Device {
  return {
    uses24HourClock: () => NativeSystemClock.uses24HourClock(),
    openSettings: () => Linking.openSettings(),
  };
}
