import { randomBytes } from 'node:crypto';
import http from 'node:http';
import type { ChangeEventHandlers } from '../../src/services/syncServer';

/**
 * Reads `GET /sync/events` in Node 20, which has no WebSocket client. It answers no pings, so it
 * suits only a test's short connections.
 */
export function openChangeEvents(
  baseUrl: string,
  token: string,
  handlers: ChangeEventHandlers,
): () => void {
  let isConnected = true;
  const request = http.get(`${baseUrl}/sync/events`, {
    agent: false,
    headers: {
      Authorization: `Bearer ${token}`,
      Connection: 'Upgrade',
      Upgrade: 'websocket',
      'Sec-WebSocket-Key': randomBytes(16).toString('base64'),
      'Sec-WebSocket-Version': '13',
    },
  });

  function disconnect(): void {
    isConnected = false;
    request.socket?.destroy();
    request.destroy();
  }

  function handleClose(): void {
    if (isConnected) {
      disconnect();
      handlers.onClose();
    }
  }

  request.on('error', handleClose).on('response', handleClose);
  request.on('upgrade', (_response, socket) => {
    socket.on('error', handleClose).on('close', handleClose);
    // A server's frames are unmasked, so the message is readable in the bytes.
    socket.on('data', (frames: Buffer) => frames.includes('changed') && handlers.onChange());
    handlers.onOpen();
  });
  return disconnect;
}
