import { InputError } from '../domain/InputError';
import { MAX_TIMETABLE_BYTES } from '../domain/limits';
import { ENCODING_MESSAGE, findTextError, SIZE_MESSAGE } from '../domain/timetableCsv/parse';
import type { IncomingFile } from '../services/files';

/** Returns the text of a CSV or TSV file. Rejects with an `InputError`. */
export async function readTimetableFile(file: IncomingFile): Promise<string> {
  if (file.byteCount > MAX_TIMETABLE_BYTES) {
    throw new InputError(SIZE_MESSAGE);
  }
  const text = await file.readText().catch(() => {
    throw new InputError(ENCODING_MESSAGE);
  });
  const message = text.trim() === '' ? 'This file is empty.' : findTextError(text);
  if (message) {
    throw new InputError(message);
  }
  return text;
}
