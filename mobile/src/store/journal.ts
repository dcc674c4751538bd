import type { RecordStorage } from '../services/types';

/** New values by storage key; `null` removes the key. */
export type Writes = ReadonlyMap<string, string | null>;

export type StorageView = Pick<RecordStorage, 'getAllKeys' | 'getString'>;

const JOURNAL_PREFIX = 'journal/';
const MARKER_KEY = `${JOURNAL_PREFIX}commit`;
const STAGING_PREFIX = `${JOURNAL_PREFIX}staged/`;
/** A commit of at least this many keys trims the storage, to release the space that staging used. */
const TRIM_KEY_COUNT = 50;

interface CommitMarker {
  setKeys: string[];
  removedKeys: string[];
}

function removeStagedValues(storage: RecordStorage, keys: readonly string[]): void {
  keys.forEach(key => storage.remove(STAGING_PREFIX + key));
}

function readMarker(storage: RecordStorage): CommitMarker | undefined {
  const markerJson = storage.getString(MARKER_KEY);
  return markerJson === undefined ? undefined : (JSON.parse(markerJson) as CommitMarker);
}

/** Copies a marked commit's staged values to their keys. Safe to repeat after any failure. */
function completeMarkedCommit(storage: RecordStorage): void {
  const marker = readMarker(storage);
  if (!marker) {
    return;
  }
  marker.removedKeys.forEach(key => storage.remove(key));
  for (const key of marker.setKeys) {
    const value = storage.getString(STAGING_PREFIX + key);
    if (value !== undefined) {
      storage.set(key, value);
      storage.remove(STAGING_PREFIX + key);
    }
  }
  storage.remove(MARKER_KEY);
}

/**
 * Completes a marked commit and discards an unmarked one, if the storage accepts writes. Returns the
 * keys of the committed values.
 */
export function recoverJournal(storage: RecordStorage): string[] {
  const keys = readCommittedState(storage).getAllKeys();
  try {
    completeMarkedCommit(storage);
    keys.filter(key => key.startsWith(STAGING_PREFIX)).forEach(key => storage.remove(key));
  } catch {
    // A full disk must not block launch: `readCommittedState` needs no recovery.
  }
  return keys.filter(key => !key.startsWith(JOURNAL_PREFIX));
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
  if (writes.size === 0) {
    return;
  }
  completeMarkedCommit(storage);
  if (writes.size === 1) {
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
    // The commit is durable once it is marked: the next commit or launch completes it.
  }
}

/** Returns a view that includes a marked commit without writing. It is valid until the next write. */
export function readCommittedState(storage: RecordStorage): StorageView {
  const marker = readMarker(storage);
  if (!marker) {
    return storage;
  }
  const setKeys = new Set(marker.setKeys);
  const removedKeys = new Set(marker.removedKeys);
  return {
    getAllKeys: () =>
      [...new Set([...storage.getAllKeys(), ...setKeys])].filter(key => !removedKeys.has(key)),
    getString(key) {
      const stagedValue = setKeys.has(key) ? storage.getString(STAGING_PREFIX + key) : undefined;
      return removedKeys.has(key) ? undefined : (stagedValue ?? storage.getString(key));
    },
  };
}
