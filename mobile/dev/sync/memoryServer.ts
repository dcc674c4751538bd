import { z } from 'zod';
import { createId } from '../../src/domain/ids';
import type { ChangeEventHandlers } from '../../src/services/syncServer';
import { parseJson } from '../../src/store/json';
import type { Backend } from './Backend';
import {
  createMemoryAccount,
  HttpError,
  pullRecords,
  purgeTombstones,
  pushRecords,
  type MemoryAccount,
} from './memoryAccount';
import { createMemoryAuth } from './memoryAuth';
import { applyNetworkSwitches, type NetworkSwitches } from './networkSwitches';

const MAX_RECORD_COUNT = 2000;

export interface MemoryServerSwitches extends NetworkSwitches {
  /** Answers every signed-in call with 401. */
  rejectsSessions: boolean;
}

export interface MemoryServerOptions {
  /** Read at each request. */
  getSwitches?(): MemoryServerSwitches;
  /** The number of records in a page. */
  pageSize?: number;
}

export const DEFAULT_SERVER_SWITCHES: MemoryServerSwitches = {
  networkDelayMs: 0,
  isOffline: false,
  rejectsSessions: false,
};

const pushRequestSchema = z.object({ since: z.string(), records: z.array(z.unknown()) });

/** A stand-in for the Go server's sign-in and sync routes. It has no storage quota. */
export function createMemoryServer({
  getSwitches = () => DEFAULT_SERVER_SWITCHES,
  pageSize = MAX_RECORD_COUNT,
}: MemoryServerOptions = {}): Backend {
  const auth = createMemoryAuth();
  const accounts = new Map<string, MemoryAccount>();
  const connections = new Set<{ token: string; handlers: ChangeEventHandlers }>();

  function getAccount(accountId: string): MemoryAccount {
    const account = accounts.get(accountId) ?? createMemoryAccount();
    accounts.set(accountId, account);
    return account;
  }

  function findAccountId(token: string): string | undefined {
    return getSwitches().rejectsSessions ? undefined : auth.accountIdByToken.get(token);
  }

  function revokeToken(token: string): void {
    auth.accountIdByToken.delete(token);
    for (const connection of connections) {
      if (connection.token === token) {
        connections.delete(connection);
        connection.handlers.onClose();
      }
    }
  }

  function revokeAccountTokens(accountId: string): void {
    auth.accountIdByToken.forEach((id, token) => id === accountId && revokeToken(token));
  }

  function handlePush(accountId: string, body: unknown): unknown {
    const request = pushRequestSchema.safeParse(body).data;
    if (!request) {
      throw new HttpError(400, 'invalid_request');
    }
    if (request.records.length > MAX_RECORD_COUNT) {
      throw new HttpError(413, 'too_many_records');
    }
    const account = getAccount(accountId);
    const previousVersion = account.lastVersion;
    const result = pushRecords(account, request, pageSize);
    if (account.lastVersion > previousVersion) {
      connections.forEach(
        ({ token, handlers }) => findAccountId(token) === accountId && handlers.onChange(),
      );
    }
    return result;
  }

  /** Returns the response body, or `undefined` for status 204. */
  function routeRequest(request: Request, body: Record<string, unknown> | undefined): unknown {
    const { pathname, searchParams } = new URL(request.url);
    const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    const requireAccountId = (): string => {
      const accountId = findAccountId(token);
      if (!accountId) {
        throw new HttpError(401, 'unauthorized');
      }
      return accountId;
    };
    switch (`${request.method} ${pathname}`) {
      case 'POST /auth/request':
        return auth.requestCode(body?.email);
      case 'POST /auth/verify':
        return auth.verifyCode(body?.email, body?.code);
      case 'POST /auth/logout':
        requireAccountId();
        return revokeToken(token);
      case 'DELETE /account':
        accounts.delete(requireAccountId());
        return revokeAccountTokens(requireAccountId());
      case 'GET /sync':
        return pullRecords(
          getAccount(requireAccountId()),
          searchParams.get('since') ?? '',
          pageSize,
        );
      case 'POST /sync':
        return handlePush(requireAccountId(), body);
      default:
        throw new HttpError(404, 'not_found');
    }
  }

  return {
    baseUrl: 'http://memory.invalid',

    async fetch(request) {
      await applyNetworkSwitches(getSwitches, request.signal);
      const body = parseJson(await request.text()) as Record<string, unknown> | undefined;
      try {
        const result = routeRequest(request, body);
        return result ? Response.json(result) : new Response(null, { status: 204 });
      } catch (error) {
        if (!(error instanceof HttpError)) {
          throw error;
        }
        return Response.json(
          { code: error.code, message: error.message },
          { status: error.status },
        );
      }
    },

    openChangeEvents(token, handlers) {
      const connection = { token, handlers };
      const handshakeTimer = setTimeout(() => {
        if (findAccountId(token) && !getSwitches().isOffline) {
          connections.add(connection);
          handlers.onOpen();
        } else {
          handlers.onClose();
        }
      }, getSwitches().networkDelayMs);
      return () => {
        clearTimeout(handshakeTimer);
        connections.delete(connection);
      };
    },

    purgeTombstones: async accountId => purgeTombstones(getAccount(accountId)),

    async backUpAccount(accountId) {
      const account = getAccount(accountId);
      const backup = { ...account, rows: new Map(account.rows) };
      return async () => {
        accounts.set(accountId, { ...backup, epoch: createId(), rows: new Map(backup.rows) });
        revokeAccountTokens(accountId);
      };
    },
  };
}
