import Config from 'react-native-config';
import { createApiClient } from '../api/client';
import { createPlaceSearch } from '../api/placeSearch';
import type { Services } from '../services/types';
import { createClock } from './clock';
import { createConnectivity } from './connectivity';
import { createDateTimePicker } from './dateTimePicker';
import { createDevice } from './device';
import { subscribeToOpenedFiles } from './files/openedFiles';
import { pickFile } from './files/pickFile';
import { shareFiles } from './files/shareFiles';
import { createLocationProvider } from './location';
import { GoogleMapView } from './map/GoogleMapView';
import { createRecordStorage } from './recordStorage';
import { createSettingsStorage } from './settingsStorage';

/** Call this once per process: the adapters keep their system subscriptions. */
export function createNativeServices(): Services {
  const baseUrl = Config.API_BASE_URL;
  if (!baseUrl) {
    throw new Error('API_BASE_URL is missing from this build. See docs/native-builds.md.');
  }
  return {
    clock: createClock(),
    connectivity: createConnectivity(),
    dateTimePicker: createDateTimePicker(),
    device: createDevice(),
    files: { pickFile, shareFiles, subscribeToOpenedFiles },
    location: createLocationProvider(),
    // The Google Maps SDK crashes on both platforms when it has no key.
    MapView: Config.GOOGLE_MAPS_API_KEY ? GoogleMapView : null,
    placeSearch: createPlaceSearch(createApiClient({ baseUrl, fetch })),
    recordStorage: createRecordStorage(),
    settingsStorage: createSettingsStorage(),
  };
}
