import type { FileKind, Files, IncomingFile, OutgoingFile } from '../../src/services/files';
import { getSwitches, waitUntilResumed } from '../switches';

type OpenedFileListener = (file: Promise<IncomingFile>) => void;

const ACCEPTED_EXTENSIONS: Record<FileKind, string> = { json: '.json', csv: '.csv,.tsv,.txt' };
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

const listeners = new Set<OpenedFileListener>();
const undeliveredFiles: File[] = [];

function toIncomingFile(file: File): IncomingFile {
  return {
    name: file.name,
    byteCount: file.size,
    readText: () => waitUntilResumed('pausesFileReads').then(() => file.text()),
  };
}

function pickFile(kind: FileKind): Promise<IncomingFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_EXTENSIONS[kind];
  input.hidden = true;
  document.body.append(input);
  return new Promise(resolve => {
    const resolveSelection = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toIncomingFile(file) : null);
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

function downloadFile({ name, mimeType, text }: OutgoingFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

/** Simulates "Open with". Without a subscriber, `file` is kept for the next one (a cold start). */
export function openFileWithApp(file: File): void {
  if (listeners.size === 0) {
    undeliveredFiles.push(file);
  }
  listeners.forEach(listener => listener(Promise.resolve(toIncomingFile(file))));
}

export const files: Files = {
  pickFile,
  async shareFiles(outgoingFiles) {
    if (getSwitches().failsSharing) {
      throw new Error('shareFiles failed because the switch failsSharing is on.');
    }
    outgoingFiles.forEach(downloadFile);
  },
  subscribeToOpenedFiles(listener) {
    listeners.add(listener);
    undeliveredFiles.splice(0).forEach(openFileWithApp);
    return () => listeners.delete(listener);
  },
};
