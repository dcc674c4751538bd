import type { ApiSchemas } from '../../api/client';
import { countUtf8Bytes } from '../../domain/exportFile/write';
import type { Steps } from '../../domain/steps';
import type { RecordMap, StoredRecord } from '../../store/records';
import { encodeRecord } from './recordCodec';

const MAX_BATCH_BYTES = 1024 * 1024;
const MAX_BATCH_RECORDS = 2000;

export interface PushBatch {
  /** The local versions that `payload` encodes. */
  records: StoredRecord[];
  payload: ApiSchemas['PushedRecord'][];
}

/** Between two batches, no route on the server may refer to a stop that is absent or deleted. */
function getPushRank({ kind, deleted }: StoredRecord): number {
  if (kind === 'stop' && !deleted) {
    return 0;
  }
  return kind === 'route' ? 1 : 2;
}

/** Returns the dirty records that the server has not refused, in the order to push them. */
export function listPendingRecords(records: RecordMap): StoredRecord[] {
  return [...records.values()]
    .filter(record => record.isDirty && record.rejectionCode === undefined)
    .sort((first, second) => getPushRank(first) - getPushRank(second));
}

/** Encodes the first of `pendingRecords` that fit one request. A larger record goes alone. */
export function* buildPushBatch(
  pendingRecords: readonly StoredRecord[],
  deviceId: string,
): Steps<PushBatch> {
  const payload: PushBatch['payload'] = [];
  let byteCount = 0;
  for (const record of pendingRecords.slice(0, MAX_BATCH_RECORDS)) {
    yield byteCount / MAX_BATCH_BYTES;
    const encoded = encodeRecord(record, deviceId);
    byteCount += countUtf8Bytes(JSON.stringify(encoded));
    if (byteCount > MAX_BATCH_BYTES && payload.length > 0) {
      break;
    }
    payload.push(encoded);
  }
  return { records: pendingRecords.slice(0, payload.length), payload };
}
