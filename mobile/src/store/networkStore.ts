import { applyChanges, EMPTY_NETWORK, type Network, type NetworkChange } from '../domain/network';
import type { Clock, RecordStorage } from '../services/types';
import { createIsolatedStore, type ReadonlyStore } from './createIsolatedStore';
import { commitWrites, type Writes } from './journal';
import {
  createEditedRecord,
  getRecordKey,
  isStoredRecord,
  RECORD_KEY_PREFIX,
  toChange,
  type RecordMap,
  type StoredRecord,
} from './records';
import type { ValueLoader } from './valueLoader';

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
export interface NetworkStore extends ReadonlyStore<NetworkState> {
  /** Every record by storage key, tombstones included. */
  records: RecordMap;
  /** Commits local edits as dirty records. If the storage fails, it throws and nothing changes. */
  commitChanges(changes: readonly NetworkChange[], options?: CommitOptions): void;
  /** Commits the differences between `records` and `nextRecords`, without marking them dirty. */
  replaceRecords(nextRecords: RecordMap, extraWrites: Writes): void;
}

function getLiveData(record: StoredRecord | undefined): StoredRecord['data'] | undefined {
  return record?.deleted ? undefined : record?.data;
}

export function openNetworkStore(
  storage: RecordStorage,
  loader: ValueLoader,
  clock: Clock,
): NetworkStore {
  const records = loader.loadValues(RECORD_KEY_PREFIX, isStoredRecord);
  const { getState, getInitialState, setState, subscribe } = createIsolatedStore<NetworkState>({
    network: applyChanges(EMPTY_NETWORK, Array.from(records.values(), toChange)),
  });

  function commitRecords(
    newRecords: readonly StoredRecord[],
    removedRecords: readonly StoredRecord[],
    extraWrites?: Writes,
  ): void {
    const writes = new Map(extraWrites);
    newRecords.forEach(record => writes.set(getRecordKey(record), JSON.stringify(record)));
    removedRecords.forEach(record => writes.set(getRecordKey(record), null));
    commitWrites(storage, writes);

    // A change of sync metadata alone keeps the network's identity, which Undo compares.
    const changes = [...newRecords, ...removedRecords.map(record => ({ ...record, deleted: true }))]
      .filter(record => getLiveData(record) !== getLiveData(records.get(getRecordKey(record))))
      .map(toChange);
    newRecords.forEach(record => records.set(getRecordKey(record), record));
    removedRecords.forEach(record => records.delete(getRecordKey(record)));
    if (changes.length > 0) {
      setState({ network: applyChanges(getState().network, changes) });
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
      commitRecords(editedRecords, [], extraWrites);
    },
    replaceRecords(nextRecords, extraWrites) {
      commitRecords(
        [...nextRecords].flatMap(([key, record]) => (records.get(key) === record ? [] : record)),
        [...records].flatMap(([key, record]) => (nextRecords.has(key) ? [] : record)),
        extraWrites,
      );
    },
  };
}
