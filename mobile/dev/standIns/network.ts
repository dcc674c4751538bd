import type { Connectivity } from '../../src/services/types';
import { getSwitches, subscribeToSwitches } from '../switches';
import { applyNetworkSwitches } from '../sync/networkSwitches';

export const connectivity: Connectivity = {
  isOnline: () => !getSwitches().isOffline,
  subscribe: listener => subscribeToSwitches(['isOffline'], listener),
};

export function simulateNetwork(signal: AbortSignal): Promise<void> {
  return applyNetworkSwitches(getSwitches, signal);
}

export const fetchWithSwitches: typeof fetch = async (input, init) => {
  const request = new Request(input, init);
  await simulateNetwork(request.signal);
  return fetch(request);
};
