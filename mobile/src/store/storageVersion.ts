import type { RecordStorage } from '../services/types';
import { commitWrites, readCommittedState, type StorageView, type Writes } from './journal';

const VERSION_KEY = 'storageVersion';

/** Returns the writes that upgrade the storage by one version. */
export type Migration = (storage: StorageView) => Writes;

/** The item at index `n` upgrades version `n` to `n + 1`. Version 0 is an empty storage. */
const MIGRATIONS: readonly Migration[] = [() => new Map()];

export class NewerStorageVersionError extends Error {
  override name = 'NewerStorageVersionError';
}

/** Throws for data from a newer release, which this one must not overwrite. */
function readStorageVersion(storage: StorageView, migrations: readonly Migration[]): number {
  const version = Number(storage.getString(VERSION_KEY) ?? 0);
  if (!(version <= migrations.length)) {
    throw new NewerStorageVersionError(
      `storageVersion is ${version}, but the highest supported version is ${migrations.length}.`,
    );
  }
  return version;
}

/** Runs each outstanding migration, in one commit with its new version number. */
export function migrateStorage(
  storage: RecordStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): void {
  const storedVersion = readStorageVersion(readCommittedState(storage), migrations);
  migrations.slice(storedVersion).forEach((migrate, index) => {
    const version = String(storedVersion + index + 1);
    const writes = migrate(readCommittedState(storage));
    commitWrites(storage, new Map([...writes, [VERSION_KEY, version]]));
  });
}
