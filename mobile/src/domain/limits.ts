export const MINUTES_PER_DAY = 1440;
/** 27:59, the last minute of a service day. */
export const MAX_SERVICE_MINUTES = 1679;

export const MIN_SCHEDULED_STOP_COUNT = 2;
export const MAX_STOPS_PER_ROUTE = 300;
export const MAX_TRIPS_PER_SCHEDULE = 2_000;
/** Keeps the schedules of any one route under `MAX_FILE_BYTES` in an export. */
export const MAX_STOP_TIMES_PER_ROUTE = 50_000;

export const MAX_GENERATED_TRIPS = 300;
export const MAX_INTERVAL_MINUTES = 240;
export const MAX_LEAD_MINUTES = 60;
export const MAX_HOLIDAY_RANGE_DAYS = 366;

export const MAX_ROUTE_NAME_LENGTH = 60;
export const MAX_LABEL_LENGTH = 100;
export const MAX_NOTE_LENGTH = 1_000;

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_TIMETABLE_BYTES = 1024 * 1024;
