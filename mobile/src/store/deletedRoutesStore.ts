import { millisecondsInDay } from 'date-fns/constants';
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
import { createIsolatedStore, type ReadonlyStore } from './createIsolatedStore';
import { commitWrites, readCommittedState } from './journal';
import type { ValueLoader } from './valueLoader';

export const DELETED_ROUTE_RETENTION_DAYS = 30;
const RETENTION_MILLISECONDS = DELETED_ROUTE_RETENTION_DAYS * millisecondsInDay;

export interface DeletedRoutesState {
  /** Newest first. */
  entries: readonly DeletedEntry[];
}

export interface DeletedRoutesStore extends ReadonlyStore<DeletedRoutesState> {
  /** Updates the list after a commit that stored `added` and removed `removed`. */
  updateEntries(added: readonly DeletedEntry[], removed: readonly DeletedEntry[]): void;
  /** Deletes the entries permanently. */
  removeEntries(entryIds: readonly string[]): void;
  /** Returns the entry's export file; an empty string if the entry is absent. */
  readExport(entryId: string): string;
  /** Returns the entry with the writes that would store it again; an empty archive if it is absent. */
  readArchive(entryId: string): Archive;
}

function getExpiryInstant(entry: DeletedEntry): number {
  return Date.parse(entry.deletedAt) + RETENTION_MILLISECONDS;
}

/** Counts a started day as a whole one. The result is 0 or less once the entry has expired. */
export function countDaysLeft(entry: DeletedEntry, now: Date): number {
  const dayCount = Math.ceil((getExpiryInstant(entry) - now.getTime()) / millisecondsInDay);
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
export function openDeletedRoutesStore(
  storage: RecordStorage,
  loader: ValueLoader,
  clock: Clock,
): DeletedRoutesStore {
  const now = clock.getNow();
  const isExpired = (entry: DeletedEntry): boolean => countDaysLeft(entry, now) <= 0;
  const storedEntries = [...loader.loadValues(SUMMARY_PREFIX, isDeletedEntry).values()];
  const { getState, getInitialState, setState, subscribe } =
    createIsolatedStore<DeletedRoutesState>({
      entries: sortEntries(storedEntries.filter(entry => !isExpired(entry))),
    });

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
    return readCommittedState(storage).getString(EXPORT_PREFIX + entryId) ?? '';
  }

  try {
    commitWrites(storage, createRemovalWrites(storedEntries.filter(isExpired)));
  } catch {
    // A full disk must not block launch. The next launch repeats the purge.
  }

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
