import { isSameStop } from '../../domain/exportFile/importPlan';
import { compareRoutes } from '../../domain/exportFile/routeChanges';
import type { Network } from '../../domain/network';
import {
  archiveRoutes,
  archiveStops,
  EMPTY_ARCHIVE,
  joinArchives,
  type Archive,
  type DeletionReason,
} from '../../store/archive';
import { findStopData, getRecordKey, type RecordMap, type StoredRecord } from '../../store/records';

export interface Losses {
  /** The network and its records before the merge. */
  network: Network;
  previousRecords: RecordMap;
  records: RecordMap;
  /** The losing version of each new conflict record. */
  losers: readonly StoredRecord[];
}

/** A losing version that differs from the current one only in its timestamps lost nothing. */
function hasSameContent(loser: StoredRecord, current: StoredRecord | undefined): boolean {
  if (loser.kind === 'route' && current?.kind === 'route' && !current.deleted) {
    return compareRoutes({ local: current.data, incoming: loser.data }).length === 0;
  }
  if (loser.kind === 'stop' && current?.kind === 'stop' && !current.deleted) {
    return isSameStop(current.data, loser.data);
  }
  return false;
}

/** Returns the versions that the merge deleted, apart from those that `losers` already holds. */
function listDeletedVersions({ previousRecords, records, losers }: Losses): StoredRecord[] {
  return [...previousRecords].flatMap(([key, previous]) => {
    const isDeleted = !previous.deleted && records.get(key)?.deleted !== false;
    const isSameVersion = (loser: StoredRecord): boolean =>
      getRecordKey(loser) === key && hasSameContent(loser, previous);
    return isDeleted && !losers.some(isSameVersion) ? previous : [];
  });
}

/** Returns the entries of Recently deleted for the edits and the routes that a merge removed. */
export function archiveLosses(losses: Losses, now: Date): Archive {
  const { network, previousRecords, records, losers } = losses;

  function archiveRecord(record: StoredRecord, reason: DeletionReason): Archive {
    if (record.kind === 'route') {
      const stops = record.data.stopIds.flatMap(
        id => findStopData(records, id) ?? findStopData(previousRecords, id) ?? [],
      );
      const source = { ...network, stops: new Map(stops.map(stop => [stop.id, stop])) };
      return archiveRoutes(source, [record.data], reason, now);
    }
    // A stop that is merely deleted is part of its route's entry.
    return record.kind === 'stop' && reason === 'conflict'
      ? archiveStops([record.data], reason, now)
      : EMPTY_ARCHIVE;
  }

  return joinArchives([
    ...losers
      .filter(loser => !hasSameContent(loser, records.get(getRecordKey(loser))))
      .map(loser => archiveRecord(loser, 'conflict')),
    ...listDeletedVersions(losses).map(record =>
      archiveRecord(record, record.isDirty ? 'conflict' : 'deleted'),
    ),
  ]);
}
