import { assertFileSize, readExportFile, type ImportContent } from '../domain/exportFile/read';
import { countUtf8Bytes } from '../domain/exportFile/write';
import { InputError } from '../domain/InputError';
import type { IncomingFile } from '../services/files';
import type { DeletedRoutesStore } from './deletedRoutesStore';
import { runInSlices } from './runInSlices';

export interface ImportSource extends IncomingFile {
  /** Set for the app's own copy of a route, which must be restorable at any size. */
  isExemptFromSizeLimit?: boolean;
}

/** Reads and validates an export file without blocking the UI. Rejects with an `InputError`. */
export async function readImportFile(
  file: ImportSource,
  onProgress?: (fraction: number) => void,
): Promise<ImportContent> {
  if (!file.isExemptFromSizeLimit) {
    assertFileSize(file.byteCount);
  }
  const text = await file.readText().catch(() => {
    throw new InputError('This file couldn’t be read as text, so it isn’t a Timepoint export.');
  });
  return runInSlices(readExportFile(text), onProgress);
}

/** Presents an entry of Recently deleted as a file, since restoring it is an import. */
export function openDeletedRoute(store: DeletedRoutesStore, entryId: string): ImportSource {
  const entry = store.getState().entries.find(({ id }) => id === entryId);
  const text = store.readExport(entryId);
  return {
    name: entry?.name ?? '',
    byteCount: countUtf8Bytes(text),
    readText: async () => text,
    isExemptFromSizeLimit: true,
  };
}
