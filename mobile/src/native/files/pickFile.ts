import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FileKind, IncomingFile } from '../../services/files';
import { cacheIncomingFile } from './incomingFile';

const IOS_TYPES: Record<FileKind, string[]> = {
  json: ['public.json', 'public.plain-text'],
  csv: ['public.delimited-values-text', 'public.plain-text'],
};

/** Android providers often give these files a generic type, and the picker disables other types. */
const ANDROID_TYPES: Record<FileKind, string[]> = {
  json: ['application/json', 'application/octet-stream', 'text/plain'],
  csv: ['text/*', 'application/octet-stream'],
};

export async function pickFile(kind: FileKind): Promise<IncomingFile | null> {
  const type = Platform.OS === 'ios' ? IOS_TYPES[kind] : ANDROID_TYPES[kind];
  try {
    const [document] = await pick({ mode: 'import', type });
    return await cacheIncomingFile(document.uri, document.name, document.size);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
