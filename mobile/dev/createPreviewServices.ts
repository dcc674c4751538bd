import { createApiClient } from '../src/api/client';
import { createPlaceSearch } from '../src/api/placeSearch';
import type { PlaceSearch, Services } from '../src/services/types';
import { clock } from './standIns/clock';
import { dateTimePicker } from './standIns/dateTimePicker';
import { device } from './standIns/device';
import { fakePlaceSearch } from './standIns/fakePlaceSearch';
import { files } from './standIns/files';
import { location } from './standIns/location';
import { MapView } from './standIns/map/MapView';
import { connectivity, fetchWithSwitches } from './standIns/network';
import { createSettingsStorage, type BrowserStorage } from './standIns/storage';
import { getSwitches } from './switches';

export interface PreviewStorage {
  records: BrowserStorage;
  settings: BrowserStorage;
}

function createSwitchedPlaceSearch(): PlaceSearch {
  // Metro forwards this path to API_BASE_URL.
  const baseUrl = `${window.location.origin}/preview/api`;
  const sources = {
    server: createPlaceSearch(createApiClient({ baseUrl, fetch: fetchWithSwitches })),
    fake: fakePlaceSearch,
  };
  return {
    search: (query, signal) => sources[getSwitches().placeSearchSource].search(query, signal),
  };
}

export function createPreviewServices(storage: PreviewStorage): Services {
  return {
    clock,
    connectivity,
    dateTimePicker,
    device,
    files,
    location,
    MapView: getSwitches().hasMapKey ? MapView : null,
    placeSearch: createSwitchedPlaceSearch(),
    recordStorage: storage.records,
    settingsStorage: createSettingsStorage(storage.settings),
  };
}
