import { AppState } from 'react-native';
import type { Clock } from '../services/types';
import NativeSystemClock from './specs/NativeSystemClock';
import NativeTimeZoneCache from './specs/NativeTimeZoneCache';

export function createClock(): Clock {
  const listeners = new Set<() => void>();

  function handleTimeChange(): void {
    NativeTimeZoneCache.reset();
    listeners.forEach(listener => listener());
  }

  NativeSystemClock.onTimeChange(handleTimeChange);
  // A suspended app can receive the system's event late, after it has drawn with the old zone.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      handleTimeChange();
    }
  });

  return {
    getNow: () => new Date(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
