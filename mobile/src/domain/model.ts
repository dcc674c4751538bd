export const DAY_TYPES = ['weekday', 'weekend', 'holiday'] as const;
export type DayType = (typeof DAY_TYPES)[number];

/** A calendar date without a time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type IsoDate = string;

/** An inclusive range of service dates. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export interface Coordinate {
  lat: number;
  lng: number;
}

/**
 * One value per entry of `Route.stopIds`, in the same order; `null` for a skipped stop.
 * The values never decrease.
 */
export type StopMinutes = readonly (number | null)[];

export interface Trip {
  id: string;
  /** Wall-clock minutes after midnight of the service date (0–1679). At least one is set. */
  stopMinutes: StopMinutes;
  /** ISO weekdays (1 is Monday) that narrow the trip within its day type. Absent means all. */
  daysOfWeek?: readonly number[];
}

export interface GeneratorRule {
  first: number;
  last: number;
  intervalMin: number;
  /** Minutes from the start of a trip to each stop. */
  offsets: StopMinutes;
}

export interface Schedule {
  id: string;
  dayType: DayType;
  /** Sorted by start time. */
  trips: readonly Trip[];
  /** The generator's most recent input, which the editor restores. */
  generatorRule?: GeneratorRule;
}

/** A route with its schedules: they are stored and synced as one record. */
export interface Route {
  id: string;
  name: string;
  color: string;
  description?: string;
  direction?: string;
  /** A stop may occur more than once (a loop), so a visit is identified by its index. */
  stopIds: readonly string[];
  /** The service dates on which the route runs. Absent means always. */
  serviceRanges?: readonly DateRange[];
  /** At most one per day type. */
  schedules: readonly Schedule[];
  createdAt: string;
  updatedAt: string;
}

export interface Stop extends Coordinate {
  id: string;
  name: string;
  note?: string;
  updatedAt: string;
}

export interface Holiday {
  date: IsoDate;
  label?: string;
}

/** A geographic search result. */
export interface Place extends Coordinate {
  name: string;
  locality?: string;
}
