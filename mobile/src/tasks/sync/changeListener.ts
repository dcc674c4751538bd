import type { SyncServer } from '../../services/syncServer';

const RECONNECT_DELAYS_SECONDS = [1, 5, 30];
const MAX_RECONNECT_DELAY_SECONDS = 60;

/**
 * Keeps a connection to the change events, and calls `onChange` whenever the server may have changes.
 * Returns a function that disconnects.
 */
export function listenForChanges(
  syncServer: SyncServer,
  token: string,
  onChange: () => void,
): () => void {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let disconnect: () => void;

  function connect(): void {
    let isOpen = false;
    disconnect = syncServer.openChangeEvents(token, {
      onOpen() {
        isOpen = true;
        failureCount = 0;
        onChange();
      },
      onChange,
      onClose() {
        const delaySeconds = RECONNECT_DELAYS_SECONDS[failureCount] ?? MAX_RECONNECT_DELAY_SECONDS;
        failureCount += 1;
        // The jitter spreads the clients that a server restart disconnects together.
        reconnectTimer = setTimeout(connect, delaySeconds * 1000 * (1 + Math.random()));
        // A revoked session closes the connection too, and only a request can tell.
        if (isOpen) {
          onChange();
        }
      },
    });
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    disconnect();
  };
}
