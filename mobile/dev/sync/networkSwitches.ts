export interface NetworkSwitches {
  isOffline: boolean;
  networkDelayMs: number;
}

/** Applies the delay and offline switches to one request. Rejects as `fetch` does. */
export async function applyNetworkSwitches(
  getSwitches: () => NetworkSwitches,
  signal: AbortSignal,
): Promise<void> {
  signal.throwIfAborted();
  const { networkDelayMs } = getSwitches();
  if (networkDelayMs > 0) {
    await new Promise((resolve, reject) => {
      setTimeout(resolve, networkDelayMs);
      signal.addEventListener('abort', () => reject(signal.reason), { once: true });
    });
  }
  if (getSwitches().isOffline) {
    throw new TypeError('Network request failed: the isOffline switch is on.');
  }
}
