import type { z } from 'zod';
import { InputError } from '../InputError';

const MAX_QUOTED_NAME_LENGTH = 60;

/** What each field of the file is called in a message. */
const FIELD_LABELS: Record<string, string> = {
  color: 'colour',
  createdAt: 'creation date',
  dayType: 'day type',
  daysOfWeek: 'list of days',
  endDate: 'last service date',
  exportedAt: 'export date',
  first: 'first departure',
  generatorRules: 'list of repeat rules',
  holidays: 'list of holidays',
  intervalMin: 'interval',
  isFavorite: 'favourite mark',
  last: 'last departure',
  lat: 'latitude',
  lng: 'longitude',
  minutes: 'time at a stop',
  offsetMin: 'minutes to a stop',
  routeId: 'route id',
  routes: 'list of routes',
  scheduleId: 'schedule id',
  schedules: 'list of schedules',
  serviceRanges: 'list of service dates',
  startDate: 'first service date',
  stopId: 'stop id',
  stopIds: 'list of stops',
  stopIndex: 'stop number',
  stops: 'list of stops',
  stopTimes: 'list of times',
  trips: 'list of trips',
  updatedAt: 'date of last change',
};

/** Names a record that may be malformed: `Route “North”`, or `Route 3` when it has no name. */
export function describeRecord(type: string, record: unknown, index: number): string {
  const name = (record as { name?: unknown } | null)?.name;
  return typeof name === 'string' && name.trim() !== ''
    ? `${type} “${name.trim().slice(0, MAX_QUOTED_NAME_LENGTH)}”`
    : `${type} ${index + 1}`;
}

function describeIssue(issue: z.core.$ZodRawIssue): string {
  const field = issue.path?.filter(key => typeof key === 'string').at(-1);
  if (field === undefined) {
    return 'It is not in the expected format.';
  }
  const problem = issue.input === undefined || issue.input === null ? 'missing' : 'not valid';
  return `The ${FIELD_LABELS[field] ?? field} is ${problem}.`;
}

/** Returns the parsed `value`, or throws an `InputError` that starts with `subject`. */
export function parseRecord<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  subject: string,
): z.output<Schema> {
  const result = schema.safeParse(value, { error: describeIssue });
  if (!result.success) {
    throw new InputError(`${subject}: ${result.error.issues[0]?.message}`);
  }
  return result.data;
}
