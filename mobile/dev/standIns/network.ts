import type { Connectivity } from '../../src/services/types';
import { getSwitches, subscribeToSwitches } from '../switches';

export const connectivity: Connectivity = {
  isOnline: () => !getSwitches().isOffline,
  subscribe: listener => subscribeToSwitches(['isOffline'], listener),
};

/** Applies the delay and offline switches to one request. Rejects as `fetch` does. */
export async function simulateNetwork(signal: AbortSignal): Promise<void> {
  signal.throwIfAborted();
  await new Promise((resolve, reject) => {
    setTimeout(resolve, getSwitches().networkDelayMs);
    signal.addEventListener('abort', () => reject(signal.reason), { once: true });
  });
  if (getSwitches().isOffline) {
    throw new TypeError('Network request failed: the isOffline switch is on.');
  }
}

export const fetchWithSwitches: typeof fetch = async (input, init) => {
  const request = new Request(input, init);
  await simulateNetwork(request.signal);
  return fetch(request);
};
