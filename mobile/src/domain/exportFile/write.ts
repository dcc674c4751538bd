import { formatNameList } from '../format';
import { sortHolidays } from '../holidays';
import { MAX_FILE_BYTES } from '../limits';
import type { Route, Stop } from '../model';
import { getRouteStops, UNKNOWN_STOP_NAME, type Network } from '../network';
import type { Steps } from '../steps';
import { encodeRoute, encodeStop, omitImpliedStopIndexes, type EncodedRoute } from './encode';
import { FORMAT_VERSION } from './schema';

/** The records of one file, each already serialised, so that each is serialised only once. */
interface FileParts {
  routes: string[];
  stops: Map<string, string>;
  schedules: string[];
  generatorRules: string[];
}

function createFileParts(): FileParts {
  return { routes: [], stops: new Map(), schedules: [], generatorRules: [] };
}

function appendParts(parts: FileParts, added: FileParts): void {
  parts.routes.push(...added.routes);
  parts.schedules.push(...added.schedules);
  parts.generatorRules.push(...added.generatorRules);
  added.stops.forEach((json, id) => parts.stops.set(id, json));
}

export function countUtf8Bytes(text: string): number {
  // Each percent escape of the encoded text stands for one byte.
  return (text.match(/[^\0-\x7f]+/g) ?? []).reduce(
    (byteCount, run) => byteCount + encodeURIComponent(run).length / 3 - run.length,
    text.length,
  );
}

/** Escapes U+FFFD, which the reader would take for a sign of another encoding. */
function stringifyEscaped(value: unknown): string {
  return JSON.stringify(value).replaceAll('\uFFFD', '\\ufffd');
}

/** Counts the bytes that `items` add to a JSON array, one comma each included. */
function countItemBytes(items: Iterable<string>): number {
  return [...items].reduce((byteCount, item) => byteCount + countUtf8Bytes(item) + 1, 0);
}

/** A file that lacks a stop cannot be imported, so a missing record gets a placeholder. */
function listExportedStops(stops: Network['stops'], route: Route): Stop[] {
  const { lat, lng } = getRouteStops(stops, route)[0] ?? { lat: 0, lng: 0 };
  const placeholder = { name: UNKNOWN_STOP_NAME, lat, lng, updatedAt: route.updatedAt };
  return route.stopIds.map(id => stops.get(id) ?? { id, ...placeholder });
}

/** Saves up to 16 bytes for each time at a stop that repeats. */
function encodeCompactRoute(route: Route): EncodedRoute {
  const encoded = encodeRoute(route);
  const schedules = encoded.schedules.map(schedule => ({
    ...schedule,
    trips: schedule.trips.map(trip => ({
      ...trip,
      stopTimes: omitImpliedStopIndexes(trip.stopTimes, route.stopIds),
    })),
  }));
  return { ...encoded, schedules };
}

function serializeRoute(network: Network, route: Route, encoded: EncodedRoute): FileParts {
  const serializeRecord = (record: { id: string }): string =>
    stringifyEscaped({ ...record, isFavorite: network.favorites.has(record.id) });
  return {
    routes: [serializeRecord(encoded.route)],
    stops: new Map(
      listExportedStops(network.stops, route).map(stop => [
        stop.id,
        serializeRecord(encodeStop(stop)),
      ]),
    ),
    schedules: encoded.schedules.map(schedule => JSON.stringify(schedule)),
    generatorRules: encoded.generatorRules.map(rule => JSON.stringify(rule)),
  };
}

function serializeFile(parts: FileParts, holidaysJson: string, now: Date): string {
  return (
    `{"formatVersion":${FORMAT_VERSION},"exportedAt":"${now.toISOString()}",` +
    `"routes":[${parts.routes.join()}],"stops":[${[...parts.stops.values()].join()}],` +
    `"schedules":[${parts.schedules.join()}],"generatorRules":[${parts.generatorRules.join()}],` +
    `"holidays":${holidaysJson}}`
  );
}

/**
 * Returns the minified export of `routes`, split by route into files of at most `maxFileBytes`.
 * Each file imports alone: it has its routes' stops and all holidays. A route that is too large for
 * that gets a compact file without holidays, which can still exceed the limit: check the result
 * with `describeOversizedFiles`.
 */
export function* writeExportFiles(
  network: Network,
  routes: readonly Route[],
  now: Date,
  maxFileBytes: number = MAX_FILE_BYTES,
): Steps<string[]> {
  const holidaysJson = stringifyEscaped(sortHolidays(network.holidays.values()));
  const emptyFileBytes = countUtf8Bytes(serializeFile(createFileParts(), holidaysJson, now));

  const files: string[] = [];
  let parts = createFileParts();
  let byteCount = emptyFileBytes;
  let areHolidaysUnwritten = network.holidays.size > 0;
  for (const [index, route] of routes.entries()) {
    yield index / routes.length;
    const added = serializeRoute(network, route, encodeRoute(route));
    const routeBytes = countItemBytes([
      ...added.routes,
      ...added.schedules,
      ...added.generatorRules,
    ]);
    const newStops = [...added.stops].filter(([id]) => !parts.stops.has(id));
    byteCount += routeBytes + countItemBytes(newStops.map(([, json]) => json));
    if (byteCount > maxFileBytes && parts.routes.length > 0) {
      files.push(serializeFile(parts, holidaysJson, now));
      areHolidaysUnwritten = false;
      parts = createFileParts();
      byteCount = emptyFileBytes + routeBytes + countItemBytes(added.stops.values());
    }
    if (byteCount > maxFileBytes) {
      const compactParts = serializeRoute(network, route, encodeCompactRoute(route));
      files.push(serializeFile(compactParts, '[]', now));
      byteCount = emptyFileBytes;
    } else {
      appendParts(parts, added);
    }
  }
  if (parts.routes.length > 0 || areHolidaysUnwritten || files.length === 0) {
    files.push(serializeFile(parts, holidaysJson, now));
  }
  return files;
}

/** Returns the warning for those of the exported `files` that an import would refuse, if any. */
export function describeOversizedFiles(
  files: readonly string[],
  maxFileBytes: number = MAX_FILE_BYTES,
): string | undefined {
  const names = files
    .filter(text => countUtf8Bytes(text) > maxFileBytes)
    .flatMap(text => (JSON.parse(text) as { routes: EncodedRoute['route'][] }).routes)
    .map(route => `“${route.name}”`);
  return names.length > 0
    ? `${formatNameList(names)} won’t import, because a file holds up to 5 MB. Shorten the stop notes or remove some trips, then export again.`
    : undefined;
}
