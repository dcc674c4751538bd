import type { ApiSchemas } from '../../api/client';
import { RequestError, type RequestErrorCode } from '../../api/request';
import type { RecordMap } from '../../store/records';

export type FailureCause =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'unexpectedResponse'
  | 'server'
  | 'storage'
  | 'sessionExpired'
  | 'quotaExceeded'
  | 'rejected';

/** Counts routes, which are nearly all of the bytes. */
export interface SyncProgress {
  stage: 'upload' | 'download' | 'check';
  doneCount: number;
  /** Absent during a download, whose size is unknown until its last page. */
  totalCount?: number;
}

export type SyncStatus =
  | { syncState: 'off' }
  | { syncState: 'syncing'; progress?: SyncProgress }
  | { syncState: 'ok' }
  /** `nextRetryAt` (epoch milliseconds) is absent when only the user can resolve `cause`. */
  | { syncState: 'error'; cause: FailureCause; nextRetryAt?: number };

const QUOTA_CODE: ApiSchemas['RejectionCode'] = 'quota_exceeded';

const CAUSE_BY_ERROR_CODE: Partial<Record<RequestErrorCode, FailureCause>> = {
  unreachable: 'unreachable',
  timeout: 'timeout',
  unexpected_response: 'unexpectedResponse',
  unauthorized: 'sessionExpired',
};

/** Apart from requests, only the record storage and the token storage can fail. */
export function getFailureCause(error: unknown, isOnline: boolean): FailureCause {
  if (!(error instanceof RequestError)) {
    return 'storage';
  }
  const cause = CAUSE_BY_ERROR_CODE[error.code] ?? 'server';
  return cause === 'unreachable' && !isOnline ? 'offline' : cause;
}

/** Returns the status after a complete sync, which is not up to date while a record is refused. */
export function getSettledStatus(records: RecordMap): SyncStatus {
  const codes = [...records.values()].flatMap(record => record.rejectionCode ?? []);
  return codes.length === 0
    ? { syncState: 'ok' }
    : { syncState: 'error', cause: codes.includes(QUOTA_CODE) ? 'quotaExceeded' : 'rejected' };
}
