import { assertFileSize, readExportFile, type ImportContent } from '../domain/exportFile/read';
import { InputError } from '../domain/InputError';
import type { IncomingFile } from '../services/files';
import { runInSlices } from './runInSlices';

/** Reads and validates an export file without blocking the UI. Rejects with an `InputError`. */
export async function readImportFile(
  file: IncomingFile,
  onProgress?: (fraction: number) => void,
): Promise<ImportContent> {
  assertFileSize(file.byteCount);
  const text = await file.readText().catch(() => {
    throw new InputError('This file couldn’t be read as text, so it isn’t a Timepoint export.');
  });
  return runInSlices(readExportFile(text), onProgress);
}
