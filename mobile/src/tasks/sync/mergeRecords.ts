import { millisecondsInDay } from 'date-fns/constants';
import type { ApiSchemas } from '../../api/client';
import type { Rejection } from '../../api/sync';
import { isSameJson } from '../../store/json';
import {
  createEditedRecord,
  getRecordKey,
  type RecordMap,
  type StoredRecord,
} from '../../store/records';
import { getSyncedUpdatedAt, type ReceivedRecords } from './recordCodec';

export const TOMBSTONE_RETENTION_MILLISECONDS = 30 * millisecondsInDay;
export const RETRY_CODE: ApiSchemas['RejectionCode'] = 'retry';

/** One push or pull, with all pages of its response. */
export interface Exchange {
  deviceId: string;
  sentRecords: readonly StoredRecord[];
  rejections: readonly Rejection[];
  received: ReceivedRecords;
  /** Whether `received` is everything that the server holds. */
  isFullPull: boolean;
  cursor: string;
}

type MutableRecords = Map<string, StoredRecord>;

function settleSentRecords(records: MutableRecords, exchange: Exchange): void {
  const rejectionCodes = new Map(exchange.rejections.map(item => [getRecordKey(item), item.code]));
  for (const sent of exchange.sentRecords) {
    const key = getRecordKey(sent);
    const current = records.get(key);
    const rejectionCode = rejectionCodes.get(key);
    if (!current || rejectionCode === RETRY_CODE) {
      continue;
    }
    const isDirty = current.updatedAt !== sent.updatedAt;
    if (rejectionCode !== undefined) {
      records.set(key, isDirty ? current : { ...current, rejectionCode });
      continue;
    }
    // After a repeated push, the response holds this device's own version.
    const stored = exchange.received.envelopes.get(key);
    const isStored =
      !stored || (stored.updatedAt === sent.updatedAt && stored.deviceId === exchange.deviceId);
    const syncedUpdatedAt = isStored ? getSyncedUpdatedAt(sent) : current.syncedUpdatedAt;
    records.set(key, { ...current, isDirty, syncedUpdatedAt });
  }
}

function applyReceivedRecords(records: MutableRecords, received: ReceivedRecords): void {
  for (const record of received.records) {
    const key = getRecordKey(record);
    const local = records.get(key);
    if (local?.isDirty) {
      continue;
    }
    // Equal content keeps its identity, so that no screen renders and Undo stays possible.
    const data = local && isSameJson(local.data, record.data) ? local.data : record.data;
    const next = { ...record, data } as StoredRecord;
    records.set(key, local && isSameJson(local, next) ? local : next);
  }
}

/** The server lacks an acknowledged record only after it has purged that record's tombstone. */
function dropPurgedRecords(records: MutableRecords, received: ReceivedRecords): void {
  for (const [key, record] of records) {
    if (!record.deleted && record.syncedUpdatedAt !== undefined && !received.envelopes.has(key)) {
      records.delete(key);
    }
  }
}

/** Restores, as a new edit, each deleted or dropped stop that a live route uses. */
function restoreUsedStops(records: MutableRecords, previousRecords: RecordMap, now: Date): void {
  const usedStopIds = [...records.values()].flatMap(record =>
    record.kind === 'route' && !record.deleted ? record.data.stopIds : [],
  );
  for (const id of new Set(usedStopIds)) {
    const key = getRecordKey({ kind: 'stop', id });
    const stop = records.get(key) ?? previousRecords.get(key);
    if (stop?.kind === 'stop' && (stop.deleted || !records.has(key))) {
      const previous = records.get(key) ?? { ...stop, syncedUpdatedAt: undefined };
      const change = { kind: stop.kind, id, value: stop.data };
      records.set(key, createEditedRecord(change, previous, now, true) ?? stop);
    }
  }
}

function purgeTombstones(records: MutableRecords, now: Date): void {
  const cutoff = now.getTime() - TOMBSTONE_RETENTION_MILLISECONDS;
  for (const [key, { deleted, isDirty, updatedAt }] of records) {
    if (deleted && !isDirty && Date.parse(updatedAt) < cutoff) {
      records.delete(key);
    }
  }
}

/** Returns all records after `exchange`. A record that is unchanged keeps its identity. */
export function mergeRecords(previousRecords: RecordMap, exchange: Exchange, now: Date): RecordMap {
  const records = new Map(previousRecords);
  settleSentRecords(records, exchange);
  applyReceivedRecords(records, exchange.received);
  if (exchange.isFullPull) {
    dropPurgedRecords(records, exchange.received);
  }
  restoreUsedStops(records, previousRecords, now);
  purgeTombstones(records, now);
  return records;
}

function mapRecords(
  records: RecordMap,
  transform: (record: StoredRecord) => StoredRecord,
): RecordMap {
  return new Map(Array.from(records, ([key, record]) => [key, transform(record)]));
}

/** Makes every record dirty and unacknowledged, for a server that may hold none of them. */
export function resetSyncMetadata(records: RecordMap): RecordMap {
  return mapRecords(records, record =>
    record.isDirty && record.syncedUpdatedAt === undefined && record.rejectionCode === undefined
      ? record
      : { ...record, isDirty: true, syncedUpdatedAt: undefined, rejectionCode: undefined },
  );
}

export function clearRejections(records: RecordMap): RecordMap {
  return mapRecords(records, record =>
    record.rejectionCode === undefined ? record : { ...record, rejectionCode: undefined },
  );
}
