import type { IncomingFile } from '../../services/files';
import type { Unsubscribe } from '../../services/types';
import NativeOpenedFiles from '../specs/NativeOpenedFiles';
import { cacheIncomingFile } from './incomingFile';

export function subscribeToOpenedFiles(
  listener: (file: Promise<IncomingFile>) => void,
): Unsubscribe {
  async function reportQueuedFiles(): Promise<void> {
    for (const { uri, name, size } of await NativeOpenedFiles.takeFiles()) {
      listener(cacheIncomingFile(uri, name, size));
    }
  }

  const subscription = NativeOpenedFiles.onFileQueued(reportQueuedFiles);
  // The file that launched the app was queued before JavaScript started.
  void reportQueuedFiles();
  return () => subscription.remove();
}
