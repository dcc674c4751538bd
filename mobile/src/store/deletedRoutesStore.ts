import { createStore, type StoreApi } from 'zustand/vanilla';
import { writeExportFiles } from '../domain/exportFile/write';
import { createId } from '../domain/ids';
import type { Route } from '../domain/model';
import type { Network } from '../domain/network';
import { runSteps } from '../domain/steps';
import type { Clock, RecordStorage } from '../services/types';
import { commitWrites, readCommittedValue, type Writes } from './journal';
import { loadValues } from './quarantine';

export const DELETED_ROUTE_RETENTION_DAYS = 30;
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
const RETENTION_MILLISECONDS = DELETED_ROUTE_RETENTION_DAYS * MILLISECONDS_PER_DAY;

// The export is stored apart from its summary, so launch does not read it.
const SUMMARY_PREFIX = 'deletedRoute/summary/';
const EXPORT_PREFIX = 'deletedRoute/export/';

export type DeletionReason = 'deleted' | 'replaced' | 'conflict';

/** An entry of Recently deleted. */
export interface DeletedRoute {
  id: string;
  routeId: string;
  name: string;
  color: string;
  stopCount: number;
  reason: DeletionReason;
  deletedAt: string;
}

export interface DeletedRoutesState {
  /** Newest first. */
  deletedRoutes: readonly DeletedRoute[];
}

/** Entries with the writes that store them. */
export interface Archive {
  entries: DeletedRoute[];
  writes: Writes;
}

export interface DeletedRoutesStore extends Pick<
  StoreApi<DeletedRoutesState>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Updates the list after a commit that stored `added` and removed `removed`. */
  updateEntries(added: readonly DeletedRoute[], removed: readonly DeletedRoute[]): void;
  /** Deletes entries for good. */
  removeEntries(entryIds: readonly string[]): void;
  /** Returns the entry's export file; an empty text if it is gone. */
  readExport(entryId: string): string;
  /** Returns the entry with the writes that would store it again; an empty archive if it is gone. */
  readArchive(entryId: string): Archive;
}

export const EMPTY_ARCHIVE: Archive = { entries: [], writes: new Map() };

function createArchive(entries: DeletedRoute[], exportTexts: readonly string[]): Archive {
  const writes = new Map<string, string>();
  entries.forEach((entry, index) => {
    writes.set(SUMMARY_PREFIX + entry.id, JSON.stringify(entry));
    writes.set(EXPORT_PREFIX + entry.id, exportTexts[index] ?? '');
  });
  return { entries, writes };
}

export function createRemovalWrites(entries: readonly DeletedRoute[]): Writes {
  const keys = entries.flatMap(({ id }) => [SUMMARY_PREFIX + id, EXPORT_PREFIX + id]);
  return new Map(keys.map(key => [key, null]));
}

/** Exports each of `routes` as `network` has it, for a commit that deletes or overwrites them. */
export function archiveRoutes(
  network: Network,
  routes: readonly Route[],
  reason: DeletionReason,
  now: Date,
): Archive {
  const networkWithoutHolidays = { ...network, holidays: new Map() };
  const exportTexts = routes.flatMap(route =>
    runSteps(writeExportFiles(networkWithoutHolidays, [route], now)),
  );
  const entries = routes.map((route): DeletedRoute => ({
    id: createId(),
    routeId: route.id,
    name: route.name,
    color: route.color,
    stopCount: route.stopIds.length,
    reason,
    deletedAt: now.toISOString(),
  }));
  return createArchive(entries, exportTexts);
}

function getExpiryInstant(entry: DeletedRoute): number {
  return Date.parse(entry.deletedAt) + RETENTION_MILLISECONDS;
}

/** Counts a started day as a whole one. The result is 0 or less once the entry has expired. */
export function countDaysLeft(entry: DeletedRoute, now: Date): number {
  const dayCount = Math.ceil((getExpiryInstant(entry) - now.getTime()) / MILLISECONDS_PER_DAY);
  return Math.min(dayCount, DELETED_ROUTE_RETENTION_DAYS);
}

function isDeletedRoute(value: unknown, key: string): value is DeletedRoute {
  const entry = value as DeletedRoute | null | undefined;
  return typeof entry?.deletedAt === 'string' && SUMMARY_PREFIX + entry.id === key;
}

function sortEntries(entries: readonly DeletedRoute[]): DeletedRoute[] {
  return [...entries].sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
}

/** Opens Recently deleted, and purges the entries that have expired. */
export function openDeletedRoutesStore(storage: RecordStorage, clock: Clock): DeletedRoutesStore {
  const now = clock.getNow();
  const storedEntries = [...loadValues(storage, SUMMARY_PREFIX, isDeletedRoute, now).values()];
  const { getState, getInitialState, setState, subscribe } = createStore<DeletedRoutesState>(
    () => ({ deletedRoutes: sortEntries(storedEntries) }),
  );

  function findEntries(entryIds: readonly string[]): DeletedRoute[] {
    return getState().deletedRoutes.filter(({ id }) => entryIds.includes(id));
  }

  function updateEntries(added: readonly DeletedRoute[], removed: readonly DeletedRoute[]): void {
    const keptEntries = getState().deletedRoutes.filter(entry => !removed.includes(entry));
    setState({ deletedRoutes: sortEntries([...added, ...keptEntries]) });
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
    readArchive: entryId => createArchive(findEntries([entryId]), [readExport(entryId)]),
  };
}
