import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/types';

export function createConnectivity(): Connectivity {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // The default reachability test polls a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    // `null` means unknown, which must not block a request.
    const isConnected = state.isConnected !== false;
    if (isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.forEach(listener => listener());
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
