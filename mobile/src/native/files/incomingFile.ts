import { copyFile, moveFile, readFile, stat } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { IncomingFile } from '../../services/files';
import { createTemporaryDirectory } from './temporaryDirectory';

const DEFAULT_FILE_NAME = 'Untitled file';

/**
 * Takes the file at `uri` into the cache. On Android the right to read `uri` is temporary, and its
 * provider need not report a size. The picker's `keepLocalCopy` is unsuitable: it fails on an empty
 * file, which the import must be able to report as such.
 */
export async function cacheIncomingFile(uri: string, name: string | null): Promise<IncomingFile> {
  const path = `${await createTemporaryDirectory()}/incoming`;
  if (Platform.OS === 'ios') {
    // iOS has already made the app a copy. react-native-fs does not decode URLs.
    await moveFile(decodeURIComponent(uri), path);
  } else {
    await copyFile(uri, path);
  }
  const { size } = await stat(path);
  return {
    name: name ?? DEFAULT_FILE_NAME,
    byteCount: size,
    readText: () => readFile(path, 'utf8'),
  };
}
