import type { ApiClientOptions } from '../../src/api/client';
import type { SyncServer } from '../../src/services/syncServer';

/** A sync server, with the maintenance operations that tests trigger. */
export interface Backend extends ApiClientOptions, Pick<SyncServer, 'openChangeEvents'> {
  /** Purges all tombstones and conflict records of the account, as the daily job does after 30 days. */
  purgeTombstones(accountId: string): Promise<void>;
  /** Returns a function that restores the backup, rotates the epoch and ends all sessions. */
  backUpAccount(accountId: string): Promise<() => Promise<void>>;
}
