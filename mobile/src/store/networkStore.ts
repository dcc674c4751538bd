import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyChanges, EMPTY_NETWORK, type Network, type NetworkChange } from '../domain/network';
import type { Clock, RecordStorage } from '../services/types';
import { commitWrites, type Writes } from './journal';
import { loadValues } from './quarantine';
import {
  createEditedRecord,
  getRecordKey,
  isStoredRecord,
  RECORD_KEY_PREFIX,
  toChange,
  type StoredRecord,
} from './records';

export interface NetworkState {
  network: Network;
}

export interface CommitOptions {
  /** Other storage writes that belong to the same atomic commit. */
  extraWrites?: Writes;
  /** Keeps each value's own `updatedAt`, for content that is copied rather than edited. */
  keepsEditTimes?: boolean;
}

/** The live network. Subscribers run after each commit that changes it. */
export interface NetworkStore extends Pick<
  StoreApi<NetworkState>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Every record by storage key, tombstones included. */
  records: ReadonlyMap<string, StoredRecord>;
  /** Commits local edits as dirty records. If the storage fails, it throws and nothing changes. */
  commitChanges(changes: readonly NetworkChange[], options?: CommitOptions): void;
}

export function openNetworkStore(storage: RecordStorage, clock: Clock): NetworkStore {
  const records = loadValues(storage, RECORD_KEY_PREFIX, isStoredRecord, clock.getNow());
  const { getState, getInitialState, setState, subscribe } = createStore<NetworkState>(() => ({
    network: applyChanges(EMPTY_NETWORK, Array.from(records.values(), toChange)),
  }));

  function commitRecords(newRecords: readonly StoredRecord[], extraWrites?: Writes): void {
    const writes = new Map(extraWrites);
    newRecords.forEach(record => writes.set(getRecordKey(record), JSON.stringify(record)));
    commitWrites(storage, writes);

    newRecords.forEach(record => records.set(getRecordKey(record), record));
    if (newRecords.length > 0) {
      setState({ network: applyChanges(getState().network, newRecords.map(toChange)) });
    }
  }

  return {
    getState,
    getInitialState,
    subscribe,
    records,
    commitChanges(changes, { extraWrites, keepsEditTimes = false } = {}) {
      const now = clock.getNow();
      const editedRecords = changes.flatMap(
        change =>
          createEditedRecord(change, records.get(getRecordKey(change)), now, keepsEditTimes) ?? [],
      );
      commitRecords(editedRecords, extraWrites);
    },
  };
}
