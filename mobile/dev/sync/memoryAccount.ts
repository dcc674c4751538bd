import uuid from 'react-native-uuid';
import { z } from 'zod';
import type { ApiSchemas } from '../../src/api/client';
import type { Page, PushResult, RecordEnvelope } from '../../src/api/sync';
import { createId } from '../../src/domain/ids';
import { isSameJson } from '../../src/store/json';
import { getRecordKey } from '../../src/store/records';

const MAX_PAGE_BYTES = 2 * 1024 * 1024;
const CONFLICT_NAMESPACE = '6ba7b812-9dad-11d1-80b4-00c04fd430c8';

export class HttpError extends Error {
  readonly status: number;
  readonly code: ApiSchemas['ErrorCode'];

  constructor(status: number, code: ApiSchemas['ErrorCode']) {
    super(`The in-memory server answers with status ${status} and code "${code}".`);
    this.status = status;
    this.code = code;
  }
}

interface Row {
  record: RecordEnvelope;
  version: number;
  byteCount: number;
}

export interface MemoryAccount {
  epoch: string;
  lastVersion: number;
  purgedVersion: number;
  /** By record key, in version order. */
  rows: Map<string, Row>;
}

interface Cursor {
  version: number;
  /** The account's `lastVersion` when a full pull began. */
  startVersion: number;
}

const timestampSchema = z.iso.datetime({ precision: 3 });
const pushedRecordSchema = z
  .object({
    kind: z.enum(['route', 'stop', 'holiday', 'favorite']),
    id: z.string(),
    updatedAt: timestampSchema,
    baseUpdatedAt: timestampSchema.optional(),
    deleted: z.boolean(),
    deviceId: z.string().min(1).max(64),
    data: z.record(z.string(), z.unknown()),
  })
  .refine(({ kind, id }) => (kind === 'holiday' ? z.iso.date() : z.guid()).safeParse(id).success, {
    path: ['id'],
  });

const REJECTION_CODE_BY_FIELD: Record<string, ApiSchemas['RejectionCode']> = {
  kind: 'invalid_kind',
  id: 'invalid_id',
  updatedAt: 'invalid_updated_at',
  baseUpdatedAt: 'invalid_base_updated_at',
  deleted: 'invalid_deleted',
  deviceId: 'invalid_device_id',
  data: 'invalid_data',
};

export function createMemoryAccount(): MemoryAccount {
  return { epoch: createId(), lastVersion: 0, purgedVersion: 0, rows: new Map() };
}

function resolveCursor(account: MemoryAccount, since: string): Cursor {
  if (since === '') {
    return { version: 0, startVersion: account.lastVersion };
  }
  const [epoch, version, startVersion] = since.split('.');
  const cursor = { version: Number(version), startVersion: Number(startVersion) };
  const highestVersion = Math.max(cursor.version, cursor.startVersion);
  if (epoch !== account.epoch || !(highestVersion <= account.lastVersion)) {
    throw new HttpError(409, 'cursor_invalid');
  }
  if (highestVersion < account.purgedVersion) {
    throw new HttpError(410, 'cursor_expired');
  }
  return cursor;
}

function readPage(
  account: MemoryAccount,
  cursor: Cursor,
  lastVersion: number,
  pageSize: number,
): Page {
  const rows = [...account.rows.values()].filter(
    ({ version }) => version > cursor.version && version <= lastVersion,
  );
  const records: RecordEnvelope[] = [];
  let byteCount = 0;
  for (const row of rows) {
    if (records.length === pageSize || byteCount >= MAX_PAGE_BYTES) {
      const nextCursor = [account.epoch, row.version - 1, cursor.startVersion].join('.');
      return { records, cursor: nextCursor, hasMore: true };
    }
    records.push(row.record);
    byteCount += row.byteCount;
  }
  return { records, cursor: [account.epoch, account.lastVersion, 0].join('.'), hasMore: false };
}

function storeRecord(account: MemoryAccount, record: RecordEnvelope): void {
  const key = getRecordKey(record);
  const byteCount = JSON.stringify(record.data).length;
  account.lastVersion += 1;
  account.rows.delete(key);
  account.rows.set(key, { record, version: account.lastVersion, byteCount });
}

function findConflict(
  pushed: RecordEnvelope,
  baseUpdatedAt: string | undefined,
  stored: RecordEnvelope,
): RecordEnvelope | undefined {
  const loser = pushed.updatedAt > stored.updatedAt ? stored : pushed;
  const isConcurrent =
    ['route', 'stop'].includes(pushed.kind) &&
    stored.deviceId !== pushed.deviceId &&
    stored.updatedAt !== baseUpdatedAt;
  const isSameContent = stored.deleted === pushed.deleted && isSameJson(stored.data, pushed.data);
  if (!isConcurrent || isSameContent || loser.deleted) {
    return undefined;
  }
  return {
    kind: 'conflict',
    id: String(uuid.v5(encodeURIComponent(JSON.stringify(loser)), CONFLICT_NAMESPACE)),
    updatedAt: new Date().toISOString(),
    deleted: false,
    deviceId: loser.deviceId,
    data: loser,
  };
}

export function pullRecords(account: MemoryAccount, since: string, pageSize: number): Page {
  return readPage(account, resolveCursor(account, since), account.lastVersion, pageSize);
}

export function pushRecords(
  account: MemoryAccount,
  request: { since: string; records: unknown[] },
  pageSize: number,
): PushResult {
  const cursor = resolveCursor(account, request.since);
  const rejected: PushResult['rejected'] = [];
  const winners = new Map<string, RecordEnvelope>();
  const returned = new Map<string, RecordEnvelope>();
  for (const value of request.records) {
    const parsed = pushedRecordSchema.safeParse(value);
    if (!parsed.success) {
      const { kind = '', id = '' } = (value ?? {}) as Partial<RecordEnvelope>;
      const field = String(parsed.error.issues[0]?.path[0]);
      rejected.push({ kind, id, code: REJECTION_CODE_BY_FIELD[field] ?? 'invalid_record' });
      continue;
    }
    const { baseUpdatedAt, ...pushed } = parsed.data;
    const key = getRecordKey(pushed);
    const stored = winners.get(key) ?? account.rows.get(key)?.record;
    if (!stored || pushed.updatedAt > stored.updatedAt) {
      winners.set(key, pushed);
    } else if (returned.size < pageSize) {
      returned.set(key, stored);
    } else {
      rejected.push({ kind: pushed.kind, id: pushed.id, code: 'retry' });
      continue;
    }
    const conflict = stored && findConflict(pushed, baseUpdatedAt, stored);
    if (conflict && !account.rows.has(getRecordKey(conflict))) {
      storeRecord(account, conflict);
    }
  }
  const lastUnseenVersion = account.lastVersion;
  winners.forEach(record => storeRecord(account, record));

  const page = readPage(account, cursor, lastUnseenVersion, pageSize);
  page.records.forEach(record => returned.delete(getRecordKey(record)));
  return { ...page, records: [...page.records, ...returned.values()], rejected };
}

export function purgeTombstones(account: MemoryAccount): void {
  for (const [key, { record, version }] of account.rows) {
    if (record.deleted || record.kind === 'conflict') {
      account.rows.delete(key);
      account.purgedVersion = Math.max(account.purgedVersion, version);
    }
  }
}
