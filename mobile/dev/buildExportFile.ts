import uuid from 'react-native-uuid';
import type { DateRange, DayType, Holiday } from '../src/domain/model';

export interface StopInput {
  name: string;
  lat: number;
  lng: number;
  note?: string;
  isFavorite?: boolean;
}

/** One time per stop of the route: `HH:mm` up to `27:59`, or `null` for a skipped stop. */
export type TripTimes = readonly (string | null)[];
export type TripInput = TripTimes | { times: TripTimes; daysOfWeek: number[] };

export interface RouteInput {
  name: string;
  color?: string;
  direction?: string;
  description?: string;
  isFavorite?: boolean;
  serviceRanges?: DateRange[];
  stopNames: readonly string[];
  trips?: Partial<Record<DayType, readonly TripInput[]>>;
}

export interface NetworkInput {
  routes: readonly RouteInput[];
  /** A stop that a route names and this list omits gets a generated coordinate. */
  stops?: readonly StopInput[];
  holidays?: readonly Holiday[];
}

export interface ExportFileJson {
  formatVersion: 1;
  exportedAt: string;
  routes: object[];
  stops: object[];
  schedules: object[];
  generatorRules: object[];
  holidays: readonly Holiday[];
}

const ID_NAMESPACE = '6f1d3c52-8a47-4e0b-9c35-2b7e5d90a1f4';
const TIMESTAMP = '2027-01-04T09:00:00.000Z';
const DEFAULT_COLOR = '#1f5fd6';

/** Returns the same UUID for the same `kind` and `name`. */
export function deriveId(kind: 'route' | 'stop' | 'schedule' | 'trip', name: string): string {
  return String(uuid.v5(`${kind}/${encodeURIComponent(name)}`, ID_NAMESPACE));
}

function parseTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function formatTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns a trip every `intervalMin` from `first` to `last`, with one offset per stop. */
export function repeatTrips(
  first: string,
  last: string,
  intervalMin: number,
  offsets: readonly number[],
): TripTimes[] {
  const tripCount = Math.floor((parseTime(last) - parseTime(first)) / intervalMin) + 1;
  return Array.from({ length: tripCount }, (_, tripIndex) =>
    offsets.map(offset => formatTime(parseTime(first) + tripIndex * intervalMin + offset)),
  );
}

function buildStopTimes(stopNames: readonly string[], times: TripTimes): object[] {
  return stopNames.flatMap((name, stopIndex) => {
    const time = times[stopIndex];
    if (!time) {
      return [];
    }
    const isRepeated = stopNames.indexOf(name) !== stopNames.lastIndexOf(name);
    const stopTime = { stopId: deriveId('stop', name), minutes: parseTime(time) };
    return isRepeated ? { ...stopTime, stopIndex } : stopTime;
  });
}

function buildSchedules({ name, stopNames, trips = {} }: RouteInput): object[] {
  return Object.entries(trips).map(([dayType, tripInputs]) => ({
    id: deriveId('schedule', `${name}/${dayType}`),
    routeId: deriveId('route', name),
    dayType,
    trips: tripInputs.map((trip, tripIndex) => {
      const { times, ...fields } = 'times' in trip ? trip : { times: trip };
      const id = deriveId('trip', `${name}/${dayType}/${tripIndex}`);
      return { id, stopTimes: buildStopTimes(stopNames, times), ...fields };
    }),
    updatedAt: TIMESTAMP,
  }));
}

function buildRoute({ stopNames, trips: _trips, ...fields }: RouteInput): object {
  return {
    id: deriveId('route', fields.name),
    color: DEFAULT_COLOR,
    isFavorite: false,
    ...fields,
    stopIds: stopNames.map(name => deriveId('stop', name)),
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deleted: false,
  };
}

function buildStops({ routes, stops = [] }: NetworkInput): object[] {
  const names = new Set(routes.flatMap(route => route.stopNames));
  return [...names].map((name, index) => ({
    id: deriveId('stop', name),
    name,
    lat: (52_200 + 2 * index + 3 * (index % 2)) / 1000,
    lng: (120 + 5 * index) / 1000,
    isFavorite: false,
    ...stops.find(stop => stop.name === name),
    updatedAt: TIMESTAMP,
    deleted: false,
  }));
}

/** Builds an export file whose ids derive from the names, which must therefore be unique. */
export function buildExportFile(network: NetworkInput): ExportFileJson {
  return {
    formatVersion: 1,
    exportedAt: TIMESTAMP,
    routes: network.routes.map(buildRoute),
    stops: buildStops(network),
    schedules: network.routes.flatMap(buildSchedules),
    generatorRules: [],
    holidays: network.holidays ?? [],
  };
}
