import { z } from 'zod';
import { FIELD_SCHEMAS } from '../fields';
import {
  MAX_INTERVAL_MINUTES,
  MAX_SERVICE_MINUTES,
  MAX_STOPS_PER_ROUTE,
  MAX_TRIPS_PER_SCHEDULE,
} from '../limits';
import { DAY_TYPES } from '../model';
import { STOP_LIMIT_MESSAGE, TRIP_LIMIT_MESSAGE } from '../routeLimits';

export const FORMAT_VERSION = 1;
const MAX_SERVICE_RANGES = 366;

const idSchema = z.guid().toLowerCase();
/** Checked against the route's stops, which is cheaper than checking its format as well. */
const stopReferenceSchema = z.string();
const timestampSchema = z.iso.datetime({ offset: true });
const minutesSchema = z.int().min(0).max(MAX_SERVICE_MINUTES);
const stopIndexSchema = z.int().min(0).nullish();

const dateRangeSchema = z
  .object({ startDate: z.iso.date(), endDate: z.iso.date() })
  .refine(range => range.startDate <= range.endDate, 'A service period ends before it starts.');

export const routeSchema = z.object({
  id: idSchema,
  name: FIELD_SCHEMAS.routeName,
  color: z
    .string()
    .regex(/^#[0-9A-Fa-f]{3}([0-9A-Fa-f]{3})?$/)
    .toLowerCase(),
  description: FIELD_SCHEMAS.description.nullish(),
  direction: FIELD_SCHEMAS.direction.nullish(),
  stopIds: z.array(idSchema).max(MAX_STOPS_PER_ROUTE, STOP_LIMIT_MESSAGE),
  serviceRanges: z.array(dateRangeSchema).max(MAX_SERVICE_RANGES).nullish(),
  isFavorite: z.boolean().nullish(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean().nullish(),
});

export const stopSchema = z.object({
  id: idSchema,
  name: FIELD_SCHEMAS.stopName,
  lat: FIELD_SCHEMAS.lat,
  lng: FIELD_SCHEMAS.lng,
  note: FIELD_SCHEMAS.note.nullish(),
  isFavorite: z.boolean().nullish(),
  updatedAt: timestampSchema,
  deleted: z.boolean().nullish(),
});

export const tripSchema = z.object({
  id: idSchema,
  stopTimes: z
    .array(
      z.object({ stopId: stopReferenceSchema, minutes: minutesSchema, stopIndex: stopIndexSchema }),
    )
    .max(MAX_STOPS_PER_ROUTE),
  daysOfWeek: z.array(z.int().min(1).max(7)).max(7).nullish(),
});

/** A schedule whose trips are not checked yet: the reader checks them one at a time. */
export const scheduleHeaderSchema = z.object({
  id: idSchema,
  routeId: idSchema,
  dayType: z.enum(DAY_TYPES),
  trips: z.array(z.unknown()).max(MAX_TRIPS_PER_SCHEDULE, TRIP_LIMIT_MESSAGE),
  updatedAt: timestampSchema,
});

export const generatorRuleSchema = z.object({
  scheduleId: idSchema,
  first: minutesSchema,
  last: minutesSchema,
  intervalMin: z.int().min(1).max(MAX_INTERVAL_MINUTES),
  offsets: z
    .array(
      z.object({
        stopId: stopReferenceSchema,
        offsetMin: minutesSchema,
        stopIndex: stopIndexSchema,
      }),
    )
    .max(MAX_STOPS_PER_ROUTE),
});

export const holidaySchema = z.object({
  date: z.iso.date(),
  label: FIELD_SCHEMAS.holidayLabel.nullish(),
});

/** A file whose records are not checked yet: the reader checks them one at a time. */
export const fileHeaderSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
  routes: z.array(z.unknown()),
  stops: z.array(z.unknown()),
  schedules: z.array(z.unknown()),
  generatorRules: z.array(z.unknown()).nullish(),
  holidays: z.array(z.unknown()).nullish(),
});

export const exportFileSchema = fileHeaderSchema.extend({
  routes: z.array(routeSchema),
  stops: z.array(stopSchema),
  schedules: z.array(
    scheduleHeaderSchema.extend({ trips: z.array(tripSchema).max(MAX_TRIPS_PER_SCHEDULE) }),
  ),
  generatorRules: z.array(generatorRuleSchema).nullish(),
  holidays: z.array(holidaySchema).nullish(),
});

export type FileRoute = z.output<typeof routeSchema>;
export type FileStop = z.output<typeof stopSchema>;
export type FileScheduleHeader = z.output<typeof scheduleHeaderSchema>;
export type FileGeneratorRule = z.output<typeof generatorRuleSchema>;
export type FileHoliday = z.output<typeof holidaySchema>;
