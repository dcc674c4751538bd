import { CachesDirectoryPath, mkdir, readDir, unlink } from '@dr.pogodin/react-native-fs';
import uuid from 'react-native-uuid';

/** Android resolves a share as soon as a target is chosen, so the file must outlive the call. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

async function removeExpiredDirectories(parentPath: string): Promise<void> {
  const cutoffTime = Date.now() - RETENTION_MS;
  const entries = await readDir(parentPath);
  const expiredEntries = entries.filter(({ mtime }) => mtime && mtime.getTime() < cutoffTime);
  // A concurrent call may remove the same entry first.
  await Promise.allSettled(expiredEntries.map(entry => unlink(entry.path)));
}

/** Returns the path of a new, empty directory in the cache, and removes expired ones. */
export async function createTemporaryDirectory(): Promise<string> {
  const parentPath = `${CachesDirectoryPath}/transfers`;
  const directoryPath = `${parentPath}/${uuid.v4()}`;
  await mkdir(directoryPath);
  await removeExpiredDirectories(parentPath);
  return directoryPath;
}
