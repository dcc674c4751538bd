import { AppState } from 'react-native';
import type { Lifecycle } from '../services/lifecycle';

export function createLifecycle(): Lifecycle {
  const listeners = new Set<() => void>();
  let isForeground = AppState.currentState !== 'background';

  AppState.addEventListener('change', state => {
    // iOS reports `inactive` under a system dialog and during each transition.
    if (state !== 'inactive' && isForeground !== (state === 'active')) {
      isForeground = state === 'active';
      listeners.forEach(listener => listener());
    }
  });

  return {
    isForeground: () => isForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
