import { REQUEST_TIMEOUT_MILLISECONDS } from '../api/client';
import type { ChangeEventHandlers } from '../services/syncServer';

/** React Native's constructor takes request headers, which the standard one does not. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

/** Returns a function that disconnects without calling `handlers.onClose`. */
export function openChangeEvents(
  baseUrl: string,
  token: string,
  handlers: ChangeEventHandlers,
): () => void {
  const url = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/events`;
  const headers = { Authorization: `Bearer ${token}` };
  const socket = new (WebSocket as NativeWebSocket)(url, undefined, { headers });
  const handshakeTimer = setTimeout(handleClose, REQUEST_TIMEOUT_MILLISECONDS);

  function disconnect(): void {
    clearTimeout(handshakeTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleClose(): void {
    disconnect();
    handlers.onClose();
  }

  socket.onopen = () => {
    clearTimeout(handshakeTimer);
    handlers.onOpen();
  };
  // The server sends only `changed` events.
  socket.onmessage = () => handlers.onChange();
  // A failed connection also ends with a close event.
  socket.onclose = handleClose;
  return disconnect;
}
