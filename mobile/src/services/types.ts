import type { Coordinate, Place } from '../domain/model';
import type { AdSlotComponent } from './adSlot';
import type { Billing } from './billing';
import type { DateTimePicker } from './dateTimePicker';
import type { Files } from './files';
import type { Lifecycle } from './lifecycle';
import type { LiveActivities } from './liveActivities';
import type { MapViewComponent } from './mapView';
import type { Notifier } from './notifier';
import type { SyncServer, TokenStorage } from './syncServer';
import type { WidgetPublisher } from './widgetPublisher';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
  /** Calls `listener` when the time or the time zone jumps; not on every tick. */
  subscribe(listener: () => void): Unsubscribe;
}

/** A synchronous key-value store. Each write is atomic, and throws when it fails. */
export interface RecordStorage {
  getAllKeys(): string[];
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  /** Returns the space of removed values to the file system. */
  trim(): void;
}

export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface PlaceSearch {
  /** Rejects when the server is unreachable, slow or refusing, and when `signal` aborts. */
  search(query: string, signal: AbortSignal): Promise<Place[]>;
}

export type PositionResult =
  { status: 'found'; coordinate: Coordinate } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationProvider {
  /** Asks for the permission if necessary, then reads the position once. Never rejects. */
  requestPosition(): Promise<PositionResult>;
}

export interface Connectivity {
  isOnline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

export interface Device {
  uses24HourClock(): boolean;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

/** Everything outside the JavaScript runtime. An entry point passes one of these to `App`. */
export interface Services {
  AdSlot: AdSlotComponent;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  device: Device;
  files: Files;
  lifecycle: Lifecycle;
  liveActivities: LiveActivities;
  location: LocationProvider;
  /** `null` when the build has no map key. */
  MapView: MapViewComponent | null;
  notifier: Notifier;
  placeSearch: PlaceSearch;
  recordStorage: RecordStorage;
  settingsStorage: SettingsStorage;
  syncServer: SyncServer;
  tokenStorage: TokenStorage;
  widgetPublisher: WidgetPublisher;
}
