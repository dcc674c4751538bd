import { InputError } from '../InputError';
import { MAX_FILE_BYTES } from '../limits';
import type { Holiday, Route, Stop } from '../model';
import type { Steps } from '../steps';
import { listAllTrips } from '../trips';
import { decodeHoliday, decodeRoute, decodeStop } from './decode';
import { describeRecord, parseRecord } from './parseRecord';
import {
  fileHeaderSchema,
  FORMAT_VERSION,
  generatorRuleSchema,
  holidaySchema,
  routeSchema,
  scheduleHeaderSchema,
  stopSchema,
  type FileGeneratorRule,
  type FileRoute,
  type FileScheduleHeader,
  type FileStop,
} from './schema';

/** The live records of a valid export file. `stops` holds the stops that `routes` use. */
export interface ImportContent {
  routes: readonly Route[];
  stops: ReadonlyMap<string, Stop>;
  holidays: readonly Holiday[];
  favoriteIds: ReadonlySet<string>;
}

interface RouteParts {
  route: FileRoute;
  schedules: FileScheduleHeader[];
}

/** The share of the work that is done once everything but the trips is read. */
const HEADERS_PROGRESS = 0.15;

export const UNSUPPORTED_FILE_TITLE = 'Unsupported file';

/** The file's `formatVersion` is missing or unknown. */
export class UnsupportedFileError extends InputError {
  readonly explanation: string;

  constructor(explanation: string) {
    super(`${UNSUPPORTED_FILE_TITLE}. ${explanation}`);
    this.explanation = explanation;
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new InputError('This file is over 5 MB. Ask for the routes in several smaller files.');
  }
}

function parseFileJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw new InputError('This file is empty.');
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new InputError(
      json.startsWith('{')
        ? 'This file is damaged or incomplete: it isn’t valid JSON. Ask for it to be sent again.'
        : 'This file isn’t JSON, so it isn’t a Timepoint export.',
    );
  }
}

function assertFormatVersion(value: unknown): void {
  const version = (value as { formatVersion?: unknown } | null)?.formatVersion;
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new UnsupportedFileError('It comes from a newer Timepoint: update the app.');
  }
  if (version !== FORMAT_VERSION) {
    throw new UnsupportedFileError('It isn’t a Timepoint export.');
  }
}

function registerId(usedIds: Set<string>, id: string, subject: string): void {
  if (usedIds.has(id)) {
    throw new InputError(`${subject}: Its id is used twice in this file.`);
  }
  usedIds.add(id);
}

function* readStops(
  values: readonly unknown[],
  usedIds: Set<string>,
): Steps<Map<string, FileStop>> {
  const stops = new Map<string, FileStop>();
  for (const [index, value] of values.entries()) {
    yield (HEADERS_PROGRESS * index) / values.length;
    const subject = describeRecord('Stop', value, index);
    const stop = parseRecord(stopSchema, value, subject);
    registerId(usedIds, stop.id, subject);
    stops.set(stop.id, stop);
  }
  return stops;
}

function* readRoutes(
  values: readonly unknown[],
  usedIds: Set<string>,
): Steps<Map<string, RouteParts>> {
  const routes = new Map<string, RouteParts>();
  for (const [index, value] of values.entries()) {
    yield HEADERS_PROGRESS;
    const subject = describeRecord('Route', value, index);
    const route = parseRecord(routeSchema, value, subject);
    registerId(usedIds, route.id, subject);
    routes.set(route.id, { route, schedules: [] });
  }
  return routes;
}

/** Adds each schedule to its entry in `routes`, and returns the schedule ids. */
function* readSchedules(
  values: readonly unknown[],
  routes: ReadonlyMap<string, RouteParts>,
  usedIds: Set<string>,
): Steps<Set<string>> {
  const scheduleIds = new Set<string>();
  for (const [index, value] of values.entries()) {
    yield HEADERS_PROGRESS;
    const routeId = (value as { routeId?: unknown } | null)?.routeId;
    const parts = typeof routeId === 'string' ? routes.get(routeId.toLowerCase()) : undefined;
    const subject = parts ? `Route “${parts.route.name}”, schedule` : `Schedule ${index + 1}`;
    const schedule = parseRecord(scheduleHeaderSchema, value, subject);
    if (!parts) {
      throw new InputError(`${subject}: Its route is not in this file.`);
    }
    registerId(usedIds, schedule.id, subject);
    scheduleIds.add(schedule.id);
    parts.schedules.push(schedule);
  }
  return scheduleIds;
}

function resolveStops(route: FileRoute, stops: ReadonlyMap<string, FileStop>): FileStop[] {
  return route.stopIds.map((stopId, index) => {
    const stop = stops.get(stopId);
    if (!stop || stop.deleted) {
      throw new InputError(`Route “${route.name}”: Its stop ${index + 1} is not in this file.`);
    }
    return stop;
  });
}

function readRules(
  values: readonly unknown[],
  scheduleIds: ReadonlySet<string>,
): Map<string, FileGeneratorRule> {
  return new Map(
    values.map((value, index) => {
      const subject = `Repeat rule ${index + 1}`;
      const rule = parseRecord(generatorRuleSchema, value, subject);
      if (!scheduleIds.has(rule.scheduleId)) {
        throw new InputError(`${subject}: Its schedule is not in this file.`);
      }
      return [rule.scheduleId, rule];
    }),
  );
}

function readHolidays(values: readonly unknown[]): Holiday[] {
  const holidays = values.map((value, index) =>
    decodeHoliday(parseRecord(holidaySchema, value, `Holiday ${index + 1}`)),
  );
  return [...new Map(holidays.map(holiday => [holiday.date, holiday])).values()];
}

/** Parses and validates an export file. Throws an `InputError` that names the first problem. */
export function* readExportFile(text: string): Steps<ImportContent> {
  const json = parseFileJson(text);
  assertFormatVersion(json);
  // Decoding replaces each invalid byte with U+FFFD. The app's own exports escape that character.
  if (text.includes('\uFFFD')) {
    throw new InputError('Some letters in this file are damaged. Save it again as UTF-8 text.');
  }
  const file = parseRecord(fileHeaderSchema, json, 'This file');
  const usedIds = new Set<string>();
  const fileStops = yield* readStops(file.stops, usedIds);
  const partsByRouteId = yield* readRoutes(file.routes, usedIds);
  const scheduleIds = yield* readSchedules(file.schedules, partsByRouteId, usedIds);
  const rulesByScheduleId = readRules(file.generatorRules ?? [], scheduleIds);
  const holidays = readHolidays(file.holidays ?? []);

  const liveParts = [...partsByRouteId.values()].filter(({ route }) => !route.deleted);
  if (liveParts.length === 0 && holidays.length === 0) {
    throw new InputError('This file has no routes.');
  }
  const usedStops = [...new Set(liveParts.flatMap(({ route }) => resolveStops(route, fileStops)))];

  const routes: Route[] = [];
  for (const parts of liveParts) {
    yield HEADERS_PROGRESS + ((1 - HEADERS_PROGRESS) * routes.length) / liveParts.length;
    const route = decodeRoute(parts.route, parts.schedules, rulesByScheduleId);
    listAllTrips(route).forEach(trip =>
      registerId(usedIds, trip.id, `Route “${route.name}”, trip`),
    );
    routes.push(route);
  }

  const records = [...liveParts.map(({ route }) => route), ...usedStops];
  return {
    routes,
    stops: new Map(usedStops.map(stop => [stop.id, decodeStop(stop)])),
    holidays,
    favoriteIds: new Set(records.filter(record => record.isFavorite).map(record => record.id)),
  };
}
