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
const RETENTION_MILLISECONDS = DELETED_ROUTE_RETENTION_DAYS * 24 * 60 * 60 * 1000;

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
  /** Lists entries whose `Archive.writes` have been committed. */
  addEntries(entries: readonly DeletedRoute[]): void;
  /** Deletes entries for good. */
  removeEntries(entryIds: readonly string[]): void;
  /** Returns the entry's export file; an empty text if it is gone. */
  readExport(entryId: string): string;
}

/** Exports each of `routes` as `network` has it, for a commit that deletes or overwrites them. */
export function archiveRoutes(
  network: Network,
  routes: readonly Route[],
  reason: DeletionReason,
  now: Date,
): Archive {
  const networkWithoutHolidays = { ...network, holidays: new Map() };
  const writes = new Map<string, string>();
  const entries = routes.map(route => {
    const entry: DeletedRoute = {
      id: createId(),
      routeId: route.id,
      name: route.name,
      color: route.color,
      stopCount: route.stopIds.length,
      reason,
      deletedAt: now.toISOString(),
    };
    const [exportText = ''] = runSteps(writeExportFiles(networkWithoutHolidays, [route], now));
    writes.set(SUMMARY_PREFIX + entry.id, JSON.stringify(entry));
    writes.set(EXPORT_PREFIX + entry.id, exportText);
    return entry;
  });
  return { entries, writes };
}

export function getExpiryInstant(entry: DeletedRoute): number {
  return Date.parse(entry.deletedAt) + RETENTION_MILLISECONDS;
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

  function removeEntries(entryIds: readonly string[]): void {
    const keys = entryIds.flatMap(id => [SUMMARY_PREFIX + id, EXPORT_PREFIX + id]);
    commitWrites(storage, new Map(keys.map(key => [key, null])));
    setState({
      deletedRoutes: getState().deletedRoutes.filter(({ id }) => !entryIds.includes(id)),
    });
  }

  removeEntries(
    storedEntries.filter(entry => getExpiryInstant(entry) <= now.getTime()).map(({ id }) => id),
  );

  return {
    getState,
    getInitialState,
    subscribe,
    removeEntries,
    addEntries: entries =>
      setState({ deletedRoutes: sortEntries([...entries, ...getState().deletedRoutes]) }),
    readExport: entryId => readCommittedValue(storage, EXPORT_PREFIX + entryId) ?? '',
  };
}
