import type { ApiClient } from '../../src/api/client';
import type { ChangeEventHandlers } from '../../src/services/syncServer';

const POLL_INTERVAL_MS = 500;

/** Stands in for the WebSocket, on which a browser cannot set the `Authorization` header. */
export function pollChangeEvents(
  client: ApiClient,
  token: string,
  handlers: ChangeEventHandlers,
): () => void {
  let isConnected = true;

  async function pullAllPages(since: string): Promise<{ cursor: string; hasChanges: boolean }> {
    const { data, response } = await client.GET('/sync', {
      params: { query: { since } },
      headers: { Authorization: `Bearer ${token}` },
    });
    if (!data) {
      throw new Error(`GET /sync returned status ${response.status}.`);
    }
    const cursor = data.hasMore ? (await pullAllPages(data.cursor)).cursor : data.cursor;
    return { cursor, hasChanges: data.records.length > 0 };
  }

  async function pollUntilDisconnected(): Promise<void> {
    let result = await pullAllPages('');
    if (isConnected) {
      handlers.onOpen();
    }
    while (isConnected) {
      result = await pullAllPages(result.cursor);
      if (isConnected && result.hasChanges) {
        handlers.onChange();
      }
      await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }

  pollUntilDisconnected().catch(() => isConnected && handlers.onClose());
  return () => {
    isConnected = false;
  };
}
