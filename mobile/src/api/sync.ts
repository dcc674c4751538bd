import { z } from 'zod';
import type { ApiClient, ApiSchemas } from './client';
import { createAuthHeaders, requestJson } from './request';

/** A record whose `kind` and `data` are not validated yet: a newer release may have written them. */
export type RecordEnvelope = Omit<ApiSchemas['SyncRecord'], 'kind' | 'data'> & {
  kind: string;
  data: unknown;
};

export type Page = Omit<ApiSchemas['PullResponse'], 'records'> & { records: RecordEnvelope[] };

/** A newer server may send a `code` that this release does not know. */
export type Rejection = Omit<ApiSchemas['Rejection'], 'code'> & { code: string };

export type PushResult = Page & { rejected: Rejection[] };

/** The sync calls of one session. Each rejects with a `RequestError`. */
export interface SyncApi {
  pullPage(since: string): Promise<Page>;
  pushRecords(since: string, records: ApiSchemas['PushedRecord'][]): Promise<PushResult>;
}

export const envelopeSchema: z.ZodType<RecordEnvelope> = z.object({
  kind: z.string(),
  id: z.string(),
  updatedAt: z.string(),
  deleted: z.boolean(),
  deviceId: z.string(),
  data: z.unknown(),
});

const pageSchema = z.object({
  records: z.array(envelopeSchema),
  cursor: z.string().min(1),
  hasMore: z.boolean(),
});

const pushResultSchema = pageSchema.extend({
  rejected: z.array(z.object({ kind: z.string(), id: z.string(), code: z.string() })),
});

export function createSyncApi(
  client: ApiClient,
  token: string,
  abortSignal?: AbortSignal,
): SyncApi {
  const headers = createAuthHeaders(token);
  return {
    pullPage: since =>
      requestJson(
        pageSchema,
        signal => client.GET('/sync', { params: { query: { since } }, headers, signal }),
        abortSignal,
      ),
    pushRecords: (since, records) =>
      requestJson(
        pushResultSchema,
        signal => client.POST('/sync', { body: { since, records }, headers, signal }),
        abortSignal,
      ),
  };
}
