import type { RecordEnvelope } from '../../api/sync';
import type { DataStores } from '../../store/appStores';
import { createQuarantineWrite } from '../../store/quarantine';
import { getRecordKey, type StoredRecord } from '../../store/records';
import type { StoredSyncState, SyncCommit, SyncNotice } from '../../store/syncStore';
import { archiveLosses } from './archiveLosses';
import { mergeRecords, TOMBSTONE_RETENTION_MILLISECONDS, type Exchange } from './mergeRecords';

/** Longer than the server keeps a conflict record, so that no full pull reports one again. */
const REPORT_RETENTION_MILLISECONDS = 2 * TOMBSTONE_RETENTION_MILLISECONDS;

function getVersionId(envelope: RecordEnvelope): string {
  return `${getRecordKey(envelope)}/${envelope.updatedAt}`;
}

function getRecordName(record: StoredRecord): string | undefined {
  return record.kind === 'route' || record.kind === 'stop' ? record.data.name : undefined;
}

function updateReportTimes(
  previous: StoredSyncState['reportedAtById'],
  receivedIds: readonly string[],
  now: Date,
): StoredSyncState['reportedAtById'] {
  const cutoff = now.getTime() - REPORT_RETENTION_MILLISECONDS;
  return Object.fromEntries([
    ...Object.entries(previous).filter(([, reportedAt]) => Date.parse(reportedAt) >= cutoff),
    ...receivedIds.map(id => [id, now.toISOString()]),
  ]);
}

/** Returns the one commit that stores `exchange`. Apply it before any other commit. */
export function planCommit(
  { networkStore, syncStore }: Pick<DataStores, 'networkStore' | 'syncStore'>,
  exchange: Exchange,
  now: Date,
): SyncCommit {
  const { reportedAtById, notices, hasUnreadableRecords } = syncStore.getState();
  const { conflicts, unreadable } = exchange.received;
  const previousRecords = networkStore.records;
  const records = mergeRecords(previousRecords, exchange, now);

  const losers = conflicts.filter(({ id }) => !reportedAtById[id]).map(({ loser }) => loser);
  const { network } = networkStore.getState();
  const archive = archiveLosses({ network, previousRecords, records, losers }, now);
  const newUnreadable = unreadable.filter(envelope => !reportedAtById[getVersionId(envelope)]);
  const newNotices = [
    ...archive.entries
      .filter(entry => entry.reason === 'conflict')
      .map(({ name }): SyncNotice => ({ kind: 'conflict', name })),
    ...exchange.sentRecords
      .filter(record => records.get(getRecordKey(record))?.rejectionCode !== undefined)
      .map((record): SyncNotice => ({ kind: 'rejected', name: getRecordName(record) })),
    ...newUnreadable.map((): SyncNotice => ({ kind: 'unreadable' })),
  ];
  const receivedIds = [...conflicts.map(({ id }) => id), ...unreadable.map(getVersionId)];

  return {
    records,
    archive,
    extraWrites: new Map(
      newUnreadable.map(envelope =>
        createQuarantineWrite(getRecordKey(envelope), JSON.stringify(envelope), envelope.updatedAt),
      ),
    ),
    state: {
      cursor: exchange.cursor,
      notices: newNotices.length > 0 ? [...notices, ...newNotices] : notices,
      reportedAtById: updateReportTimes(reportedAtById, receivedIds, now),
      hasUnreadableRecords: unreadable.length > 0 || (hasUnreadableRecords && !exchange.isFullPull),
    },
  };
}
