import { createApiClient, type ApiClientOptions } from '../src/api/client';
import type { ChangeEventHandlers, SyncServer } from '../src/services/syncServer';

export interface FakeSyncServer extends SyncServer {
  /** Every request so far, oldest first, with its body unread. */
  requests: Request[];
  /** The open change event connections. A test calls their handlers. */
  connections: Set<{ token: string; handlers: ChangeEventHandlers }>;
}

async function rejectRequest(): Promise<Response> {
  throw new TypeError('Network request failed');
}

/** `respond` answers each request. By default the server is unreachable. */
export function createFakeSyncServer(
  respond: ApiClientOptions['fetch'] = rejectRequest,
): FakeSyncServer {
  const requests: Request[] = [];
  const connections: FakeSyncServer['connections'] = new Set();
  return {
    client: createApiClient({
      baseUrl: 'https://api.timepoint.test',
      fetch(request) {
        requests.push(request.clone());
        return respond(request);
      },
    }),
    openChangeEvents(token, handlers) {
      const connection = { token, handlers };
      connections.add(connection);
      return () => connections.delete(connection);
    },
    requests,
    connections,
  };
}
