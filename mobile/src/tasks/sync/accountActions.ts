import { deleteAccount, requestCode, revokeSession, verifyCode } from '../../api/auth';
import { hasErrorCode, RequestError } from '../../api/request';
import type { DataStores } from '../../store/appStores';
import {
  needsLocalDataChoice,
  planAccountDeletion,
  planSignIn,
  type LocalDataChoice,
  type VerifiedSession,
} from './planAccountChange';
import type { SyncServices } from './syncScheduler';

/** A failed request rejects with a `RequestError`, and a failed write with any other error. */
export interface AccountActions {
  requestCode(email: string): Promise<void>;
  /** Changes nothing on this device: pass the result to `signIn` or `discardSession`. */
  verifyCode(email: string, code: string): Promise<VerifiedSession>;
  needsLocalDataChoice(session: VerifiedSession): boolean;
  /** Turns sync on. `choice` applies only to an account other than the previous one. */
  signIn(session: VerifiedSession, choice: LocalDataChoice): Promise<void>;
  discardSession(session: VerifiedSession): void;
  /** Turns sync off and keeps all records. It works offline. */
  signOut(): Promise<void>;
  /** Erases the account on the server, and keeps all records on this device. */
  deleteAccount(): Promise<void>;
}

export interface SchedulerControls {
  /** Runs `operation` while no sync runs. */
  runWithoutSync(operation: () => Promise<void>): Promise<void>;
  expireSession(): void;
}

/** Removes the token of an ended session. After a failure, the next launch tries again. */
export async function removeUnusedToken(
  { tokenStorage }: SyncServices,
  { syncStore }: DataStores,
): Promise<void> {
  const token = await tokenStorage.getToken().catch(() => null);
  if (token !== null && syncStore.getState().session !== 'active') {
    await tokenStorage.removeToken().catch(() => {});
  }
}

export function createAccountActions(
  services: SyncServices,
  stores: DataStores,
  { runWithoutSync, expireSession }: SchedulerControls,
): AccountActions {
  const { clock, syncServer, tokenStorage } = services;
  const { client } = syncServer;
  const { syncStore } = stores;

  /** A session that cannot be revoked now expires on the server by itself. */
  function revokeInBackground(token: string): void {
    revokeSession(client, token).catch(() => {});
  }

  async function eraseAccount(): Promise<void> {
    const token = await tokenStorage.getToken();
    if (token === null) {
      throw new RequestError('unauthorized');
    }
    await deleteAccount(client, token);
    syncStore.commitSync(planAccountDeletion(stores));
    await removeUnusedToken(services, stores);
  }

  return {
    requestCode: email => requestCode(client, email),

    verifyCode: async (email, code) => ({ ...(await verifyCode(client, { email, code })), email }),

    needsLocalDataChoice: session => needsLocalDataChoice(stores, session),

    signIn: (session, choice) =>
      runWithoutSync(async () => {
        // A kill between the two writes below must not pair this token with another account's cursor.
        if (syncStore.getState().session === 'active') {
          syncStore.commitSync({ state: { session: 'expired' } });
        }
        await tokenStorage.setToken(session.token);
        syncStore.commitSync(planSignIn(stores, session, choice, clock.getNow()));
      }),

    discardSession: session => revokeInBackground(session.token),

    async signOut() {
      const notices = syncStore.getState().notices.filter(({ kind }) => kind === 'conflict');
      syncStore.commitSync({ state: { syncEnabled: false, session: 'none', notices } });
      const token = await tokenStorage.getToken().catch(() => null);
      if (token !== null) {
        revokeInBackground(token);
      }
      await removeUnusedToken(services, stores);
    },

    deleteAccount: () =>
      runWithoutSync(() =>
        eraseAccount().catch((error: unknown) => {
          if (hasErrorCode(error, 'unauthorized')) {
            expireSession();
          }
          throw error;
        }),
      ),
  };
}
