import createClient, { type Client } from 'openapi-fetch';
import type { components, paths } from './schema.gen';

export const REQUEST_TIMEOUT_MILLISECONDS = 15_000;

export type ApiSchemas = components['schemas'];
export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
}

export function createApiClient({ baseUrl, fetch }: ApiClientOptions): ApiClient {
  return createClient<paths>({ baseUrl, fetch });
}

/**
 * Runs `request` with a signal that aborts after the request timeout, or when `signal` does.
 * React Native's `fetch` has no timeout of its own, and lacks `AbortSignal.timeout`.
 */
export async function runWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, REQUEST_TIMEOUT_MILLISECONDS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) {
    abort();
  }
  try {
    return await request(controller.signal);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
