import { createId } from '../../domain/ids';
import type { DataStores } from '../../store/appStores';
import { archiveRoutes } from '../../store/archive';
import type { RecordMap } from '../../store/records';
import { INITIAL_SYNC_STATE, type SyncCommit } from '../../store/syncStore';
import { resetSyncMetadata } from './mergeRecords';

/** A session that the server has granted, and that this device does not use yet. */
export interface VerifiedSession {
  token: string;
  accountId: string;
  email: string;
}

/** What happens to this device's records when it signs in to another account. */
export type LocalDataChoice = 'merge' | 'replace';

type Stores = Pick<DataStores, 'networkStore' | 'syncStore'>;

/** Two accounts can hold the same ids, and a deletion in one must not reach the other. */
function detachRecords(records: RecordMap): RecordMap {
  return resetSyncMetadata(new Map([...records].filter(([, record]) => !record.deleted)));
}

export function needsLocalDataChoice(stores: Stores, { accountId }: VerifiedSession): boolean {
  const { account } = stores.syncStore.getState();
  const { routes, holidays } = stores.networkStore.getState().network;
  return account !== undefined && account.id !== accountId && routes.size + holidays.size > 0;
}

export function planSignIn(
  { networkStore, syncStore }: Stores,
  { accountId, email }: VerifiedSession,
  choice: LocalDataChoice,
  now: Date,
): SyncCommit {
  const { account, notices } = syncStore.getState();
  const signedInState = {
    syncEnabled: true,
    session: 'active' as const,
    notices: notices.filter(notice => notice.kind !== 'sessionExpired'),
  };
  if (account?.id === accountId) {
    return { state: signedInState };
  }
  const newAccount = { id: accountId, email, deviceId: createId() };
  const state = { ...INITIAL_SYNC_STATE, ...signedInState, account: newAccount };
  if (choice === 'replace') {
    const { network } = networkStore.getState();
    const archive = archiveRoutes(network, [...network.routes.values()], 'replaced', now);
    return { state, records: new Map(), archive };
  }
  const { records } = networkStore;
  return { state, records: account ? detachRecords(records) : resetSyncMetadata(records) };
}

export function planAccountDeletion({ networkStore }: Stores): SyncCommit {
  return { state: INITIAL_SYNC_STATE, records: detachRecords(networkStore.records) };
}
