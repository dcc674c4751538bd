import { readExportFile } from '../src/domain/exportFile/read';
import type { RecordStorage } from '../src/services/types';
import { openDataStores } from '../src/store/appStores';
import { runInSlices } from '../src/store/runInSlices';

/** Imports an export file into `recordStorage` with the app's own code, while no app has it open. */
export async function importExportText(
  recordStorage: RecordStorage,
  text: string,
  now: Date,
): Promise<void> {
  const content = await runInSlices(readExportFile(text));
  const clock = { getNow: () => now, subscribe: () => () => {} };
  const { actions } = openDataStores({ recordStorage, clock });
  actions.importContent(content, { clashResolution: 'replace', includesHolidays: true });
}
