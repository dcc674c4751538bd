import { z } from 'zod';
import { runWithTimeout, type ApiSchemas } from './client';

/** The server's error code, or the reason why no answer of the server arrived. */
export type RequestErrorCode =
  ApiSchemas['ErrorCode'] | 'unreachable' | 'timeout' | 'unexpected_response';

export class RequestError extends Error {
  override name = 'RequestError';
  readonly code: RequestErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(code: RequestErrorCode, retryAfterSeconds?: number) {
    super(`The request failed with code "${code}".`);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

interface ClientResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

type SendRequest = (signal: AbortSignal) => Promise<ClientResult>;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** A status alone is not trusted: a proxy or a captive portal can answer 401, 409 or 410 too. */
function toRequestError({ error, response }: ClientResult): RequestError {
  const body = errorBodySchema.safeParse(error).data;
  if (!body) {
    const isGatewayError = response.status >= 500 && response.status <= 504;
    return new RequestError(isGatewayError ? 'service_unavailable' : 'unexpected_response');
  }
  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || undefined;
  return new RequestError(body.code as ApiSchemas['ErrorCode'], retryAfterSeconds);
}

async function sendRequest(send: SendRequest, callerSignal?: AbortSignal): Promise<ClientResult> {
  const result = await runWithTimeout(
    signal =>
      send(signal).catch((error: unknown) => {
        if (signal.aborted) {
          throw new RequestError('timeout');
        }
        const isMalformed = (error as Error | undefined)?.name === 'SyntaxError';
        throw new RequestError(isMalformed ? 'unexpected_response' : 'unreachable');
      }),
    callerSignal,
  );
  if (!result.response.ok) {
    throw toRequestError(result);
  }
  return result;
}

/** Returns the response body as `schema` parses it. Rejects with a `RequestError`. */
export async function requestJson<Body>(
  schema: z.ZodType<Body>,
  send: SendRequest,
  signal?: AbortSignal,
): Promise<Body> {
  const parsed = schema.safeParse((await sendRequest(send, signal)).data);
  if (!parsed.success) {
    throw new RequestError('unexpected_response');
  }
  return parsed.data;
}

/** Resolves on status 204. Rejects with a `RequestError`. */
export async function requestNoContent(send: SendRequest): Promise<void> {
  if ((await sendRequest(send)).response.status !== 204) {
    throw new RequestError('unexpected_response');
  }
}

export function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}
