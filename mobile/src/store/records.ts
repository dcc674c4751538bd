import type { Stop } from '../domain/model';
import type { NetworkChange, RecordKind, ValueByKind } from '../domain/network';

/** A record as it is stored: its value, and the metadata that sync needs. */
export type StoredRecord = {
  [Kind in RecordKind]: {
    kind: Kind;
    id: string;
    /**
     * When the record was last written: the value that sync compares. `data.updatedAt` is when its
     * content was last edited, which is earlier after an import or an undo.
     */
    updatedAt: string;
    /** A tombstone keeps its `data`. */
    deleted: boolean;
    /** Whether the record has changed since the server last acknowledged it. */
    isDirty: boolean;
    /**
     * The `updatedAt` of the last version that the server acknowledged. It is absent if that was a
     * tombstone, because an edit after a deletion creates the record anew.
     */
    syncedUpdatedAt?: string;
    /** Why the server refused this version. The next edit clears it. */
    rejectionCode?: string;
    data: ValueByKind[Kind];
  };
}[RecordKind];

/** Records by storage key. */
export type RecordMap = ReadonlyMap<string, StoredRecord>;

export const RECORD_KEY_PREFIX = 'record/';

export function getRecordKey({ kind, id }: { kind: string; id: string }): string {
  return `${RECORD_KEY_PREFIX}${kind}/${id}`;
}

/** Checks only the envelope: validating every record's content would slow the launch. */
export function isStoredRecord(value: unknown, key: string): value is StoredRecord {
  const record = value as StoredRecord | null;
  return (
    typeof record?.data === 'object' &&
    record.data !== null &&
    typeof record.updatedAt === 'string' &&
    getRecordKey(record) === key
  );
}

/** Returns the stop's last content, even if it is deleted. */
export function findStopData(records: RecordMap, stopId: string): Stop | undefined {
  const record = records.get(getRecordKey({ kind: 'stop', id: stopId }));
  return record?.kind === 'stop' ? record.data : undefined;
}

export function toChange({ kind, id, deleted, data }: StoredRecord): NetworkChange {
  return { kind, id, value: deleted ? null : data } as NetworkChange;
}

/**
 * Returns the dirty record that results from a local `change`, or `undefined` when there is nothing
 * to delete. Its `updatedAt` is later than the previous one even if the clock went back.
 */
export function createEditedRecord(
  change: NetworkChange,
  previous: StoredRecord | undefined,
  now: Date,
  keepsEditTime: boolean,
): StoredRecord | undefined {
  const data = change.value ?? previous?.data;
  if (!data) {
    return undefined;
  }
  const earliest = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(now.getTime(), earliest)).toISOString();
  return {
    kind: change.kind,
    id: change.id,
    updatedAt,
    deleted: change.value === null,
    isDirty: true,
    syncedUpdatedAt: previous?.syncedUpdatedAt,
    data: 'updatedAt' in data && !keepsEditTime ? { ...data, updatedAt } : data,
  } as StoredRecord;
}
