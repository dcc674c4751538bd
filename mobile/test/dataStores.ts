import type { Network } from '../src/domain/network';
import { openDataStores } from '../src/store/appStores';
import { toImportContent } from './exportFiles';
import { createFakeClock, createMemoryStorage } from './fakes';

export const REPLACE_OPTIONS = { clashResolution: 'replace', includesHolidays: true } as const;

/** Opens the data stores on a memory storage, on Tuesday 2027-01-12 at 08:06 UTC. */
export function openTestStores(network?: Network) {
  const entries = new Map<string, string>();
  const recordStorage = createMemoryStorage(entries);
  const clock = createFakeClock(new Date('2027-01-12T08:06:00.000Z'));
  const stores = openDataStores({ recordStorage, clock });
  if (network) {
    stores.actions.importContent(toImportContent(network), REPLACE_OPTIONS);
  }
  return {
    ...stores,
    entries,
    recordStorage,
    clock,
    getNetwork: () => stores.networkStore.getState().network,
    restart: () => openDataStores({ recordStorage, clock }),
  };
}
