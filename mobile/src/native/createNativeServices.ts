import Config from 'react-native-config';
import { createApiClient } from '../api/client';
import { createPlaceSearch } from '../api/placeSearch';
import type { Services } from '../services/types';
import { createBilling } from './billing';
import { openChangeEvents } from './changeEvents';
import { createClock } from './clock';
import { createConnectivity } from './connectivity';
import { createDateTimePicker } from './dateTimePicker';
import { createDevice } from './device';
import { subscribeToOpenedFiles } from './files/openedFiles';
import { pickFile } from './files/pickFile';
import { shareFiles } from './files/shareFiles';
import { createLifecycle } from './lifecycle';
import { createLiveActivities } from './liveActivities';
import { createLocationProvider } from './location';
import { GoogleMapView } from './map/GoogleMapView';
import { createNotifier } from './notifications/notifier';
import { createRecordStorage } from './recordStorage';
import { createSettingsStorage } from './settingsStorage';
import { createTokenStorage } from './tokenStorage';
import { createWidgetPublisher } from './widgetPublisher';

function readBaseUrl(): string {
  const baseUrl = Config.API_BASE_URL;
  if (!baseUrl) {
    throw new Error('API_BASE_URL is missing from this build. See docs/native-builds.md.');
  }
  if (!__DEV__ && !baseUrl.startsWith('https://')) {
    throw new Error(`A release build needs an https:// API_BASE_URL, but it is "${baseUrl}".`);
  }
  return baseUrl;
}

/**
 * Call this once per process: the adapters keep their system subscriptions. The entry point adds
 * `AdSlot`, which is a component of the app and not an adapter.
 */
export function createNativeServices(): Omit<Services, 'AdSlot'> {
  const baseUrl = readBaseUrl();
  const client = createApiClient({ baseUrl, fetch });
  const settingsStorage = createSettingsStorage();
  return {
    billing: createBilling(),
    clock: createClock(),
    connectivity: createConnectivity(),
    dateTimePicker: createDateTimePicker(),
    device: createDevice(),
    files: { pickFile, shareFiles, subscribeToOpenedFiles },
    lifecycle: createLifecycle(),
    liveActivities: createLiveActivities(),
    location: createLocationProvider(),
    // The Google Maps SDK crashes on both platforms when it has no key.
    MapView: Config.GOOGLE_MAPS_API_KEY ? GoogleMapView : null,
    notifier: createNotifier(settingsStorage),
    placeSearch: createPlaceSearch(client),
    recordStorage: createRecordStorage(),
    settingsStorage,
    syncServer: {
      client,
      openChangeEvents: (token, handlers) => openChangeEvents(baseUrl, token, handlers),
    },
    tokenStorage: createTokenStorage(),
    widgetPublisher: createWidgetPublisher(),
  };
}
