import { toOptionalText } from '../fields';
import { InputError } from '../InputError';
import { DAY_TYPES } from '../model';
import type { GeneratorRule, Holiday, Route, Schedule, Stop, StopMinutes, Trip } from '../model';
import { findRouteLimitError } from '../routeLimits';
import { findDecreasingIndex, listTimes, sortTrips } from '../trips';
import { parseRecord } from './parseRecord';
import {
  tripSchema,
  type FileGeneratorRule,
  type FileHoliday,
  type FileRoute,
  type FileScheduleHeader,
  type FileStop,
} from './schema';

interface StopReference {
  stopId: string;
  stopIndex?: number | null;
}

/** The indexes at which a route visits each of its stops. */
interface Visits {
  stopCount: number;
  indexesByStopId: ReadonlyMap<string, readonly number[]>;
}

function indexVisits(stopIds: readonly string[]): Visits {
  const indexesByStopId = new Map<string, number[]>();
  stopIds.forEach((stopId, index) => {
    indexesByStopId.set(stopId, [...(indexesByStopId.get(stopId) ?? []), index]);
  });
  return { stopCount: stopIds.length, indexesByStopId };
}

/** Maps each entry's value to its visit index. Without a `stopIndex`, repeated stops match in order. */
function alignToVisits<Entry extends StopReference>(
  entries: readonly Entry[],
  getValue: (entry: Entry) => number,
  { stopCount, indexesByStopId }: Visits,
  subject: string,
): StopMinutes {
  const values = new Array<number | null>(stopCount).fill(null);
  let previousIndex = -1;
  for (const entry of entries) {
    const indexes =
      indexesByStopId.get(entry.stopId) ?? indexesByStopId.get(entry.stopId.toLowerCase());
    if (!indexes) {
      throw new InputError(`${subject}: It has a time at a stop that is not on the route.`);
    }
    const stopIndex =
      entry.stopIndex ??
      (indexes.length === 1 ? indexes[0] : indexes.find(index => index > previousIndex));
    if (stopIndex === undefined || !indexes.includes(stopIndex)) {
      throw new InputError(`${subject}: Its stops are not in the route’s order.`);
    }
    if (values[stopIndex] !== null) {
      throw new InputError(`${subject}: It has two times at stop ${stopIndex + 1}.`);
    }
    values[stopIndex] = getValue(entry);
    previousIndex = stopIndex;
  }
  const decreasingIndex = findDecreasingIndex(values);
  if (decreasingIndex !== -1) {
    throw new InputError(
      `${subject}: The time at stop ${decreasingIndex + 1} is earlier than the one before it.`,
    );
  }
  return values;
}

function decodeTrip(value: unknown, visits: Visits, subject: string): Trip {
  const { id, stopTimes, daysOfWeek } = parseRecord(tripSchema, value, subject);
  if (stopTimes.length === 0) {
    throw new InputError(`${subject}: It has no times.`);
  }
  return {
    id,
    stopMinutes: alignToVisits(stopTimes, stopTime => stopTime.minutes, visits, subject),
    daysOfWeek: daysOfWeek?.length ? [...new Set(daysOfWeek)].sort() : undefined,
  };
}

function decodeRule(rule: FileGeneratorRule, visits: Visits, subject: string): GeneratorRule {
  const offsets = alignToVisits(rule.offsets, offset => offset.offsetMin, visits, subject);
  // A rule may leave out the first stop, whose offset is then 0.
  const isFirstOffsetImplied = offsets[0] === null && listTimes(offsets)[0] !== 0;
  return {
    first: rule.first,
    last: rule.last,
    intervalMin: rule.intervalMin,
    offsets: isFirstOffsetImplied ? [0, ...offsets.slice(1)] : offsets,
  };
}

function expandColor(color: string): string {
  return color.length === 4 ? color.replace(/[0-9a-f]/g, '$&$&') : color;
}

/** Joins a route with its schedules and their rules. Throws an `InputError` that names the route. */
export function decodeRoute(
  fileRoute: FileRoute,
  fileSchedules: readonly FileScheduleHeader[],
  rulesByScheduleId: ReadonlyMap<string, FileGeneratorRule>,
): Route {
  const routeSubject = `Route “${fileRoute.name}”`;
  const visits = indexVisits(fileRoute.stopIds);

  const schedules = DAY_TYPES.flatMap((dayType): Schedule[] => {
    const [schedule, duplicate] = fileSchedules.filter(item => item.dayType === dayType);
    if (duplicate) {
      throw new InputError(`${routeSubject}: It has more than one ${dayType} schedule.`);
    }
    if (!schedule || schedule.trips.length === 0) {
      return [];
    }
    const subject = `${routeSubject}, ${dayType}`;
    const trips = schedule.trips.map((trip, index) =>
      decodeTrip(trip, visits, `${subject} trip ${index + 1}`),
    );
    const rule = rulesByScheduleId.get(schedule.id);
    const generatorRule = rule && decodeRule(rule, visits, `${subject} repeat rule`);
    return [{ id: schedule.id, dayType, trips: sortTrips(trips), generatorRule }];
  });

  const editInstants = [fileRoute, ...fileSchedules].map(record => Date.parse(record.updatedAt));
  const route: Route = {
    id: fileRoute.id,
    name: fileRoute.name,
    color: expandColor(fileRoute.color),
    description: toOptionalText(fileRoute.description),
    direction: toOptionalText(fileRoute.direction),
    stopIds: fileRoute.stopIds,
    serviceRanges: fileRoute.serviceRanges?.length ? fileRoute.serviceRanges : undefined,
    schedules,
    createdAt: new Date(fileRoute.createdAt).toISOString(),
    updatedAt: new Date(Math.max(...editInstants)).toISOString(),
  };
  const limitError = findRouteLimitError(route);
  if (limitError) {
    throw new InputError(`${routeSubject}: ${limitError}`);
  }
  return route;
}

export function decodeStop({ id, name, lat, lng, note, updatedAt }: FileStop): Stop {
  return {
    id,
    name,
    lat,
    lng,
    note: toOptionalText(note),
    updatedAt: new Date(updatedAt).toISOString(),
  };
}

export function decodeHoliday({ date, label }: FileHoliday): Holiday {
  return { date, label: toOptionalText(label) };
}
