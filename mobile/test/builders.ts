import type { DayType, Holiday, Route, Stop, StopMinutes, Trip } from '../src/domain/model';
import { applyChanges, EMPTY_NETWORK, type Network } from '../src/domain/network';

export const TIMESTAMP = '2027-01-01T00:00:00.000Z';

/** Returns a UUID that ends in `number`. */
export function buildId(number: number): string {
  return `00000000-0000-4000-a000-${String(number).padStart(12, '0')}`;
}

let nextIdNumber = 1000;

function buildUniqueId(): string {
  nextIdNumber += 1;
  return buildId(nextIdNumber);
}

export function buildStop(overrides: Partial<Stop> = {}): Stop {
  return { id: buildUniqueId(), name: 'Stop', lat: 52, lng: 0, updatedAt: TIMESTAMP, ...overrides };
}

/** Equally spaced along a meridian. */
export const STOP_A = buildStop({ id: buildId(1), name: 'A', lat: 52.0 });
export const STOP_B = buildStop({ id: buildId(2), name: 'B', lat: 52.01 });
export const STOP_C = buildStop({ id: buildId(3), name: 'C', lat: 52.02 });

/** Converts "07:05" to 425. */
function toMinutes(time: string): number {
  const [hour, minute] = time.split(':').map(Number);
  return hour * 60 + minute;
}

/** Builds a trip from times such as "07:00 - 07:20", where "-" is a skipped stop. */
export function buildTrip(times: string | StopMinutes, overrides: Partial<Trip> = {}): Trip {
  const stopMinutes =
    typeof times === 'string'
      ? times.split(' ').map(time => (time === '-' ? null : toMinutes(time)))
      : times;
  return { id: buildUniqueId(), stopMinutes, ...overrides };
}

type RouteOptions = Partial<Route> &
  Partial<Record<DayType, (string | Trip)[]>> & { stops?: Stop[] };

/** Builds a route, by default from A to B. `weekday`, `weekend` and `holiday` list its trips. */
export function buildRoute(options: RouteOptions = {}): Route {
  const { stops = [STOP_A, STOP_B], weekday, weekend, holiday, ...overrides } = options;
  const schedules = Object.entries({ weekday, weekend, holiday })
    .filter(([, trips]) => trips)
    .map(([dayType, trips]) => ({
      id: buildUniqueId(),
      dayType: dayType as DayType,
      trips: trips.map(trip => (typeof trip === 'string' ? buildTrip(trip) : trip)),
    }));
  return {
    id: buildUniqueId(),
    name: 'North Campus',
    color: '#1f5fd6',
    stopIds: stops.map(stop => stop.id),
    schedules,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

interface NetworkOptions {
  routes?: Route[];
  /** Defaults to those of A, B and C that the routes use. */
  stops?: Stop[];
  holidays?: Holiday[];
  favoriteIds?: string[];
}

export function buildNetwork(options: NetworkOptions = {}): Network {
  const { routes = [], holidays = [], favoriteIds = [] } = options;
  const stops =
    options.stops ??
    [STOP_A, STOP_B, STOP_C].filter(stop => routes.some(route => route.stopIds.includes(stop.id)));
  return applyChanges(EMPTY_NETWORK, [
    ...routes.map(value => ({ kind: 'route' as const, id: value.id, value })),
    ...stops.map(value => ({ kind: 'stop' as const, id: value.id, value })),
    ...holidays.map(value => ({ kind: 'holiday' as const, id: value.date, value })),
    ...favoriteIds.map(id => ({ kind: 'favorite' as const, id, value: {} })),
  ]);
}
