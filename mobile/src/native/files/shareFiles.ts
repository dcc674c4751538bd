import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { OutgoingFile } from '../../services/files';
import { createTemporaryDirectory } from './temporaryDirectory';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|]/g;

/** Returns the file's URL. Each file gets its own directory, so equal names cannot collide. */
async function writeOutgoingFile(file: OutgoingFile): Promise<string> {
  const fileName = file.name.replace(RESERVED_FILE_NAME_CHARACTERS, '-');
  const path = `${await createTemporaryDirectory()}/${fileName}`;
  await writeFile(path, file.text, 'utf8');
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export async function shareFiles(files: readonly OutgoingFile[]): Promise<void> {
  const urls = await Promise.all(files.map(writeOutgoingFile));
  await Share.open({
    // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    ...(urls.length === 1 ? { url: urls[0] } : { urls }),
    type: files[0]?.mimeType,
    failOnCancel: false,
  });
}
