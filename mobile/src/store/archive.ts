import { writeExportFiles } from '../domain/exportFile/write';
import { createId } from '../domain/ids';
import type { Route, Stop } from '../domain/model';
import type { Network } from '../domain/network';
import { runSteps } from '../domain/steps';
import type { Writes } from './journal';

// The export is stored apart from its summary, so launch does not read it.
export const SUMMARY_PREFIX = 'deletedRoute/summary/';
export const EXPORT_PREFIX = 'deletedRoute/export/';

export type DeletionReason = 'deleted' | 'replaced' | 'conflict';

interface EntryFields {
  id: string;
  name: string;
  reason: DeletionReason;
  deletedAt: string;
}

export interface DeletedRoute extends EntryFields {
  kind: 'route';
  routeId: string;
  color: string;
  stopCount: number;
}

/** An overwritten version of a stop. It has no export, because a file holds only routes' stops. */
export interface DeletedStop extends EntryFields {
  kind: 'stop';
  stop: Stop;
}

/** An entry of Recently deleted. */
export type DeletedEntry = DeletedRoute | DeletedStop;

/** Entries with the writes that store them. */
export interface Archive {
  entries: DeletedEntry[];
  writes: Writes;
}

export function createArchive(entry: DeletedEntry, exportText?: string): Archive {
  const writes = new Map([[SUMMARY_PREFIX + entry.id, JSON.stringify(entry)]]);
  if (exportText) {
    writes.set(EXPORT_PREFIX + entry.id, exportText);
  }
  return { entries: [entry], writes };
}

export function joinArchives(archives: readonly Archive[]): Archive {
  return {
    entries: archives.flatMap(archive => archive.entries),
    writes: new Map(archives.flatMap(archive => [...archive.writes])),
  };
}

export const EMPTY_ARCHIVE: Archive = joinArchives([]);

export function createRemovalWrites(entries: readonly DeletedEntry[]): Writes {
  const keys = entries.flatMap(({ id }) => [SUMMARY_PREFIX + id, EXPORT_PREFIX + id]);
  return new Map(keys.map(key => [key, null]));
}

/** Exports each of `routes` with the stops of `network`, for a commit that deletes or overwrites them. */
export function archiveRoutes(
  network: Network,
  routes: readonly Route[],
  reason: DeletionReason,
  now: Date,
): Archive {
  return joinArchives(
    routes.map(route => {
      const source = { ...network, holidays: new Map() };
      const [exportText] = runSteps(writeExportFiles(source, [route], now));
      const entry: DeletedRoute = {
        kind: 'route',
        id: createId(),
        routeId: route.id,
        name: route.name,
        color: route.color,
        stopCount: route.stopIds.length,
        reason,
        deletedAt: now.toISOString(),
      };
      return createArchive(entry, exportText);
    }),
  );
}

export function archiveStops(stops: readonly Stop[], reason: DeletionReason, now: Date): Archive {
  const deletedAt = now.toISOString();
  return joinArchives(
    stops.map(stop =>
      createArchive({ kind: 'stop', id: createId(), name: stop.name, stop, reason, deletedAt }),
    ),
  );
}
