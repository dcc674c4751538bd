import { z } from 'zod';
import { EMPTY_ARCHIVE, type Archive } from './archive';
import { createIsolatedStore, type ReadonlyStore } from './createIsolatedStore';
import type { DeletedRoutesStore } from './deletedRoutesStore';
import type { Writes } from './journal';
import type { NetworkStore } from './networkStore';
import type { RecordMap } from './records';
import type { ValueLoader } from './valueLoader';

const STATE_KEY = 'sync/state';

const noticeSchema = z.object({
  kind: z.enum(['sessionExpired', 'conflict', 'rejected', 'unreadable']),
  /** The name of the record that the notice is about. */
  name: z.string().optional(),
});

const stateSchema = z.object({
  syncEnabled: z.boolean(),
  /** A stored token counts only while this is `active`: the Keychain outlives a reinstall. */
  session: z.enum(['none', 'active', 'expired']),
  /** The account that `cursor` and the records' sync metadata refer to. It outlives a sign-out. */
  account: z.object({ id: z.string(), email: z.string(), deviceId: z.string() }).optional(),
  cursor: z.string(),
  lastSyncAt: z.string().optional(),
  /** When each conflict record and each unreadable version arrived, so that it is reported once. */
  reportedAtById: z.record(z.string(), z.string()),
  /** Whether a pulled or stored value was quarantined since the last full pull without one. */
  hasUnreadableRecords: z.boolean(),
  /** What the user has yet to be told. */
  notices: z.array(noticeSchema),
});

export type SyncNotice = z.infer<typeof noticeSchema>;
export type StoredSyncState = z.infer<typeof stateSchema>;

export const INITIAL_SYNC_STATE: StoredSyncState = {
  syncEnabled: false,
  session: 'none',
  account: undefined,
  cursor: '',
  lastSyncAt: undefined,
  reportedAtById: {},
  hasUnreadableRecords: false,
  notices: [],
};

export interface SyncCommit {
  state: Partial<StoredSyncState>;
  /** All records after the commit. */
  records?: RecordMap;
  /** Added to Recently deleted. */
  archive?: Archive;
  extraWrites?: Writes;
}

export interface SyncStore extends ReadonlyStore<StoredSyncState> {
  /** Applies all parts atomically. If the storage fails, it throws and nothing changes. */
  commitSync(commit: SyncCommit): void;
}

function isStoredSyncState(value: unknown): value is StoredSyncState {
  return stateSchema.safeParse(value).success;
}

/** The state shares the records' storage, so that a cursor is committed with the records before it. */
export function openSyncStore(
  loader: ValueLoader,
  networkStore: NetworkStore,
  deletedRoutesStore: DeletedRoutesStore,
): SyncStore {
  const stored = loader.loadValues(STATE_KEY, isStoredSyncState).get(STATE_KEY);
  const { getState, getInitialState, setState, subscribe } = createIsolatedStore(
    stored ?? INITIAL_SYNC_STATE,
  );
  return {
    getState,
    getInitialState,
    subscribe,
    commitSync({ state, records, archive = EMPTY_ARCHIVE, extraWrites }) {
      const writes = new Map([...archive.writes, ...(extraWrites ?? [])]);
      writes.set(STATE_KEY, JSON.stringify({ ...getState(), ...state }));
      if (records) {
        networkStore.replaceRecords(records, writes);
      } else {
        networkStore.commitChanges([], { extraWrites: writes });
      }
      if (archive.entries.length > 0) {
        deletedRoutesStore.updateEntries(archive.entries, []);
      }
      setState(state);
    },
  };
}
