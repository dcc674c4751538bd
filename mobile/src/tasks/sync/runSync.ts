import { hasErrorCode, RequestError } from '../../api/request';
import type { Page, RecordEnvelope, SyncApi } from '../../api/sync';
import type { Clock } from '../../services/types';
import type { DataStores } from '../../store/appStores';
import type { StoredRecord } from '../../store/records';
import { runInSlices } from '../../store/runInSlices';
import type { SyncCommit } from '../../store/syncStore';
import { resetSyncMetadata, RETRY_CODE, type Exchange } from './mergeRecords';
import { planCommit } from './planCommit';
import { buildPushBatch, listPendingRecords } from './pushBatch';
import { countRoutes, decodeRecords } from './recordCodec';
import type { SyncProgress } from './syncStatus';

/** A smaller transfer ends too soon for progress to be readable. */
const MIN_PROGRESS_ROUTE_COUNT = 5;

export interface SyncRun {
  api: SyncApi;
  clock: Clock;
  stores: Pick<DataStores, 'networkStore' | 'syncStore'>;
  deviceId: string;
  /** Once it aborts, the run commits nothing more. */
  signal: AbortSignal;
  /** Ends with a full pull, which fetches the records that were unreadable before. */
  endsWithFullPull: boolean;
  onProgress(progress: SyncProgress): void;
}

function commitUnlessAborted({ stores, signal }: SyncRun, commit: SyncCommit): void {
  if (signal.aborted) {
    throw new Error('The sync was aborted before its commit.');
  }
  stores.syncStore.commitSync(commit);
}

/** Pulls the pages after `firstPage`, validates them, and commits all of them with the cursor. */
async function receivePages(
  run: SyncRun,
  firstPage: Page,
  request: Pick<Exchange, 'sentRecords' | 'rejections' | 'isFullPull'>,
): Promise<void> {
  let page = firstPage;
  let envelopes: RecordEnvelope[] = page.records;
  while (page.hasMore) {
    run.onProgress({ stage: 'download', doneCount: countRoutes(envelopes) });
    page = await run.api.pullPage(page.cursor);
    envelopes = envelopes.concat(page.records);
  }
  const totalCount = countRoutes(envelopes);
  const received = await runInSlices(decodeRecords(envelopes), fraction => {
    if (totalCount >= MIN_PROGRESS_ROUTE_COUNT) {
      run.onProgress({ stage: 'check', doneCount: Math.round(fraction * totalCount), totalCount });
    }
  });
  const exchange = { ...request, received, cursor: page.cursor, deviceId: run.deviceId };
  commitUnlessAborted(run, planCommit(run.stores, exchange, run.clock.getNow()));
}

async function pullChanges(run: SyncRun, since: string): Promise<void> {
  const request = { sentRecords: [], rejections: [], isFullPull: since === '' };
  await receivePages(run, await run.api.pullPage(since), request);
}

/** Pushes one batch of `pendingRecords`. */
async function pushBatch(run: SyncRun, pendingRecords: readonly StoredRecord[]): Promise<void> {
  const { records, payload } = await runInSlices(buildPushBatch(pendingRecords, run.deviceId));
  const result = await run.api.pushRecords(run.stores.syncStore.getState().cursor, payload);
  const retryCount = result.rejected.filter(({ code }) => code === RETRY_CODE).length;
  if (retryCount >= records.length) {
    throw new RequestError('service_unavailable');
  }
  const request = { sentRecords: records, rejections: result.rejected, isFullPull: false };
  await receivePages(run, result, request);
}

/** Pushes until nothing is pending, including the edits and stop repairs made meanwhile. */
async function pushChanges(run: SyncRun): Promise<void> {
  let pendingRecords = listPendingRecords(run.stores.networkStore.records);
  const totalCount = countRoutes(pendingRecords);
  while (pendingRecords.length > 0) {
    if (totalCount >= MIN_PROGRESS_ROUTE_COUNT) {
      const doneCount = Math.max(totalCount - countRoutes(pendingRecords), 0);
      run.onProgress({ stage: 'upload', doneCount, totalCount });
    }
    await pushBatch(run, pendingRecords);
    pendingRecords = listPendingRecords(run.stores.networkStore.records);
  }
}

/** The response to a push includes the other changes, so only a sync without edits pulls. */
async function exchangeChanges(run: SyncRun): Promise<void> {
  if (listPendingRecords(run.stores.networkStore.records).length === 0) {
    await pullChanges(run, run.stores.syncStore.getState().cursor);
  }
  await pushChanges(run);
}

/** Runs one sync to completion. If it rejects, every commit so far is consistent. */
export async function runSync(run: SyncRun): Promise<void> {
  let needsFullPull = run.endsWithFullPull;
  try {
    await exchangeChanges(run);
  } catch (error) {
    if (hasErrorCode(error, 'cursor_expired')) {
      needsFullPull = true;
    } else if (hasErrorCode(error, 'cursor_invalid')) {
      const records = resetSyncMetadata(run.stores.networkStore.records);
      commitUnlessAborted(run, { records, state: { cursor: '' } });
      await exchangeChanges(run);
    } else {
      throw error;
    }
  }
  // A full pull drops what the server lacks. That is safe only after the server has recognised the
  // cursor, which rules out a database restore.
  if (needsFullPull) {
    await pullChanges(run, '');
    await pushChanges(run);
  }
  commitUnlessAborted(run, { state: { lastSyncAt: run.clock.getNow().toISOString() } });
}
