import { sortHolidays } from '../holidays';
import { MAX_FILE_BYTES } from '../limits';
import type { Route, Stop } from '../model';
import { getRouteStops, UNKNOWN_STOP_NAME, type Network } from '../network';
import type { Steps } from '../steps';
import { encodeRoute, encodeStop } from './encode';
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

function serializeRoute(network: Network, route: Route): FileParts {
  const encoded = encodeRoute(route);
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
 * Each file imports alone: it has its routes' stops and all holidays.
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
  for (const [index, route] of routes.entries()) {
    yield index / routes.length;
    const added = serializeRoute(network, route);
    const routeBytes = countItemBytes([
      ...added.routes,
      ...added.schedules,
      ...added.generatorRules,
    ]);
    const newStops = [...added.stops].filter(([id]) => !parts.stops.has(id));
    byteCount += routeBytes + countItemBytes(newStops.map(([, json]) => json));
    if (byteCount > maxFileBytes && parts.routes.length > 0) {
      files.push(serializeFile(parts, holidaysJson, now));
      parts = createFileParts();
      byteCount = emptyFileBytes + routeBytes + countItemBytes(added.stops.values());
    }
    parts.routes.push(...added.routes);
    parts.schedules.push(...added.schedules);
    parts.generatorRules.push(...added.generatorRules);
    added.stops.forEach((json, id) => parts.stops.set(id, json));
  }
  return [...files, serializeFile(parts, holidaysJson, now)];
}
