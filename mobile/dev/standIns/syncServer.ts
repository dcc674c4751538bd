import { createApiClient, type ApiClient } from '../../src/api/client';
import type { SyncServer } from '../../src/services/syncServer';
import { getSwitches } from '../switches';
import { createMemoryServer } from '../sync/memoryServer';
import { pollChangeEvents } from './pollChangeEvents';

/** It outlives a relaunch of the app, but not a reload of the page. */
const memoryServer = createMemoryServer({ getSwitches });

/** Returns the server that the `syncServerSource` switch selects. */
export function createSyncServer(goServerClient: ApiClient): SyncServer {
  if (getSwitches().syncServerSource === 'memory') {
    return {
      client: createApiClient(memoryServer),
      openChangeEvents: memoryServer.openChangeEvents,
    };
  }
  return {
    client: goServerClient,
    openChangeEvents: (token, handlers) => pollChangeEvents(goServerClient, token, handlers),
  };
}
