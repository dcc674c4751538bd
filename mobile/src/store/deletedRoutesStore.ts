import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock, RecordStorage } from '../services/types';
import {
  createArchive,
  createRemovalWrites,
  EXPORT_PREFIX,
  joinArchives,
  SUMMARY_PREFIX,
  type Archive,
  type DeletedEntry,
} from './archive';
import { commitWrites, readCommittedValue } from './journal';
import { loadValues } from './quarantine';

export const DELETED_ROUTE_RETENTION_DAYS = 30;
export const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
const RETENTION_MILLISECONDS = DELETED_ROUTE_RETENTION_DAYS * MILLISECONDS_PER_DAY;

export interface DeletedRoutesState {
  /** Newest first. */
  entries: readonly DeletedEntry[];
}

export interface DeletedRoutesStore extends Pick<
  StoreApi<DeletedRoutesState>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Updates the list after a commit that stored `added` and removed `removed`. */
  updateEntries(added: readonly DeletedEntry[], removed: readonly DeletedEntry[]): void;
  /** Deletes entries for good. */
  removeEntries(entryIds: readonly string[]): void;
  /** Returns the entry's export file; an empty text if it is gone. */
  readExport(entryId: string): string;
  /** Returns the entry with the writes that would store it again; an empty archive if it is gone. */
  readArchive(entryId: string): Archive;
}

function getExpiryInstant(entry: DeletedEntry): number {
  return Date.parse(entry.deletedAt) + RETENTION_MILLISECONDS;
}

/** Counts a started day as a whole one. The result is 0 or less once the entry has expired. */
export function countDaysLeft(entry: DeletedEntry, now: Date): number {
  const dayCount = Math.ceil((getExpiryInstant(entry) - now.getTime()) / MILLISECONDS_PER_DAY);
  return Math.min(dayCount, DELETED_ROUTE_RETENTION_DAYS);
}

function isDeletedEntry(value: unknown, key: string): value is DeletedEntry {
  const entry = value as DeletedEntry | null | undefined;
  return typeof entry?.deletedAt === 'string' && SUMMARY_PREFIX + entry.id === key;
}

function sortEntries(entries: readonly DeletedEntry[]): DeletedEntry[] {
  return [...entries].sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
}

/** Opens Recently deleted, and purges the entries that have expired. */
export function openDeletedRoutesStore(storage: RecordStorage, clock: Clock): DeletedRoutesStore {
  const now = clock.getNow();
  const storedEntries = [...loadValues(storage, SUMMARY_PREFIX, isDeletedEntry, now).values()];
  const { getState, getInitialState, setState, subscribe } = createStore<DeletedRoutesState>(
    () => ({ entries: sortEntries(storedEntries) }),
  );

  function findEntries(entryIds: readonly string[]): DeletedEntry[] {
    return getState().entries.filter(({ id }) => entryIds.includes(id));
  }

  function updateEntries(added: readonly DeletedEntry[], removed: readonly DeletedEntry[]): void {
    const keptEntries = getState().entries.filter(entry => !removed.includes(entry));
    setState({ entries: sortEntries([...added, ...keptEntries]) });
  }

  function removeEntries(entryIds: readonly string[]): void {
    const entries = findEntries(entryIds);
    commitWrites(storage, createRemovalWrites(entries));
    updateEntries([], entries);
  }

  function readExport(entryId: string): string {
    return readCommittedValue(storage, EXPORT_PREFIX + entryId) ?? '';
  }

  removeEntries(storedEntries.filter(entry => countDaysLeft(entry, now) <= 0).map(({ id }) => id));

  return {
    getState,
    getInitialState,
    subscribe,
    updateEntries,
    removeEntries,
    readExport,
    readArchive: entryId =>
      joinArchives(findEntries([entryId]).map(entry => createArchive(entry, readExport(entryId)))),
  };
}
