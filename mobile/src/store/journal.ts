import type { RecordStorage } from '../services/types';

/** New values by storage key; `null` removes the key. */
export type Writes = ReadonlyMap<string, string | null>;

const MARKER_KEY = 'journal/commit';
const STAGING_PREFIX = 'journal/staged/';
/** After a commit of this many keys, the space that staging used is worth returning. */
const TRIM_KEY_COUNT = 50;

interface CommitMarker {
  setKeys: string[];
  removedKeys: string[];
}

function removeStagedValues(storage: RecordStorage, keys: readonly string[]): void {
  keys.forEach(key => storage.remove(STAGING_PREFIX + key));
}

/** Copies a marked commit's staged values to their keys. Safe to repeat after any failure. */
function completeMarkedCommit(storage: RecordStorage): void {
  const markerJson = storage.getString(MARKER_KEY);
  if (markerJson === undefined) {
    return;
  }
  const { setKeys, removedKeys } = JSON.parse(markerJson) as CommitMarker;
  removedKeys.forEach(key => storage.remove(key));
  for (const key of setKeys) {
    const value = storage.getString(STAGING_PREFIX + key);
    if (value !== undefined) {
      storage.set(key, value);
      storage.remove(STAGING_PREFIX + key);
    }
  }
  storage.remove(MARKER_KEY);
}

/** Completes a marked commit and discards an unmarked one. Call it before reading at launch. */
export function recoverJournal(storage: RecordStorage): void {
  completeMarkedCommit(storage);
  storage
    .getAllKeys()
    .filter(key => key.startsWith(STAGING_PREFIX))
    .forEach(key => storage.remove(key));
}

function stageCommit(storage: RecordStorage, writes: Writes): void {
  const marker: CommitMarker = { setKeys: [], removedKeys: [] };
  try {
    for (const [key, value] of writes) {
      if (value === null) {
        marker.removedKeys.push(key);
      } else {
        storage.set(STAGING_PREFIX + key, value);
        marker.setKeys.push(key);
      }
    }
    storage.set(MARKER_KEY, JSON.stringify(marker));
  } catch (error) {
    removeStagedValues(storage, marker.setKeys);
    throw error;
  }
}

/**
 * Applies all of `writes` or, if it throws, none. The storage has no transactions, so the values
 * are staged first, and writing the marker is the commit point.
 */
export function commitWrites(storage: RecordStorage, writes: Writes): void {
  completeMarkedCommit(storage);
  if (writes.size <= 1) {
    writes.forEach((value, key) =>
      value === null ? storage.remove(key) : storage.set(key, value),
    );
    return;
  }
  stageCommit(storage, writes);
  try {
    completeMarkedCommit(storage);
    if (writes.size >= TRIM_KEY_COUNT) {
      storage.trim();
    }
  } catch {
    // The commit is durable once it is marked: the next commit, read or launch completes it.
  }
}

/** Returns the committed value of `key`. */
export function readCommittedValue(storage: RecordStorage, key: string): string | undefined {
  completeMarkedCommit(storage);
  return storage.getString(key);
}
