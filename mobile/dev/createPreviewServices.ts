import { createApiClient, type ApiClient } from '../src/api/client';
import { createPlaceSearch } from '../src/api/placeSearch';
import type { PlaceSearch, Services } from '../src/services/types';
import { AdSlot } from './standIns/AdSlot';
import { billing } from './standIns/billing';
import { clock } from './standIns/clock';
import { dateTimePicker } from './standIns/dateTimePicker';
import { device } from './standIns/device';
import { fakePlaceSearch } from './standIns/fakePlaceSearch';
import { files } from './standIns/files';
import { lifecycle } from './standIns/lifecycle';
import { liveActivities } from './standIns/liveActivities';
import { location } from './standIns/location';
import { MapView } from './standIns/map/MapView';
import { connectivity, fetchWithSwitches } from './standIns/network';
import { notifier } from './standIns/notifier';
import { createSettingsStorage, type BrowserStorage } from './standIns/storage';
import { createSyncServer } from './standIns/syncServer';
import { tokenStorage } from './standIns/tokenStorage';
import { widgetPublisher } from './standIns/widgetPublisher';
import { getSwitches } from './switches';

export interface PreviewStorage {
  records: BrowserStorage;
  settings: BrowserStorage;
}

function createSwitchedPlaceSearch(client: ApiClient): PlaceSearch {
  const sources = { server: createPlaceSearch(client), fake: fakePlaceSearch };
  return {
    search: (query, signal) => sources[getSwitches().placeSearchSource].search(query, signal),
  };
}

export function createPreviewServices(storage: PreviewStorage): Services {
  const baseUrl = getSwitches().apiBaseUrl ?? `${window.location.origin}/preview/api`;
  const client = createApiClient({ baseUrl, fetch: fetchWithSwitches });
  return {
    AdSlot,
    billing,
    clock,
    connectivity,
    dateTimePicker,
    device,
    files,
    lifecycle,
    liveActivities,
    location,
    MapView: getSwitches().hasMapKey ? MapView : null,
    notifier,
    placeSearch: createSwitchedPlaceSearch(client),
    recordStorage: storage.records,
    settingsStorage: createSettingsStorage(storage.settings),
    syncServer: createSyncServer(client),
    tokenStorage,
    widgetPublisher,
  };
}
