import { copyFile, moveFile, readFile, stat } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { MAX_FILE_BYTES } from '../../domain/limits';
import type { IncomingFile } from '../../services/files';
import { createTemporaryDirectory } from './temporaryDirectory';

const DEFAULT_FILE_NAME = 'Untitled file';

/**
 * Moves or copies the file at `uri` to the cache. On Android the permission to read `uri` is
 * temporary, and `reportedSize` can be missing or wrong. The picker's `keepLocalCopy` is unsuitable:
 * it fails on an empty file, which the import must be able to report as such.
 */
export async function cacheIncomingFile(
  uri: string,
  name: string | null,
  reportedSize?: number | null,
): Promise<IncomingFile> {
  const fileName = name ?? DEFAULT_FILE_NAME;
  // Copying an oversized file would delay its error and could fill the disk.
  if (Platform.OS === 'android' && reportedSize && reportedSize > MAX_FILE_BYTES) {
    return { name: fileName, byteCount: reportedSize, readText: () => readFile(uri, 'utf8') };
  }

  const path = `${await createTemporaryDirectory()}/incoming`;
  if (Platform.OS === 'ios') {
    // iOS has already made the app a copy. react-native-fs does not decode URLs.
    await moveFile(decodeURIComponent(uri), path);
  } else {
    await copyFile(uri, path);
  }
  const { size } = await stat(path);
  return { name: fileName, byteCount: size, readText: () => readFile(path, 'utf8') };
}
