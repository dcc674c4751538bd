import type { DaysOfWeek } from './daysOfWeek';
import { createId } from './ids';
import { MAX_GENERATED_TRIPS, MAX_INTERVAL_MINUTES, MAX_SERVICE_MINUTES } from './limits';
import type { GeneratorRule, StopMinutes, Trip } from './model';
import { findDecreasingIndex, LATEST_TIME_MESSAGE, listTimes } from './trips';

export interface GeneratorError {
  field: keyof GeneratorRule;
  message: string;
}

function countGeneratedTrips({ first, last, intervalMin }: GeneratorRule): number {
  return Math.floor((last - first) / intervalMin) + 1;
}

/** Returns the message for invalid `offsets`, or `undefined`. */
export function findOffsetsError(offsets: StopMinutes): string | undefined {
  const values = listTimes(offsets);
  if (values.length === 0) {
    return 'A trip must serve at least one stop.';
  }
  if (values.some(offset => !Number.isInteger(offset) || offset < 0)) {
    return 'Minutes from the first stop must be whole numbers, from 0 up.';
  }
  if (findDecreasingIndex(offsets) !== -1) {
    return 'A stop can’t be reached earlier than the stop before it.';
  }
  return undefined;
}

/** Returns the message for a trip that would run past the end of the service day. */
function findOverrunError(startMinutes: number, offsets: StopMinutes): string | undefined {
  const endMinutes = startMinutes + Math.max(...listTimes(offsets));
  return endMinutes > MAX_SERVICE_MINUTES ? LATEST_TIME_MESSAGE : undefined;
}

export function findGeneratorError(rule: GeneratorRule): GeneratorError | undefined {
  const { first, last, intervalMin, offsets } = rule;
  if (!Number.isInteger(intervalMin) || intervalMin < 1 || intervalMin > MAX_INTERVAL_MINUTES) {
    const message = `The interval must be between 1 and ${MAX_INTERVAL_MINUTES} minutes.`;
    return { field: 'intervalMin', message };
  }
  if (last < first) {
    return { field: 'last', message: 'The last departure can’t be earlier than the first.' };
  }
  if (last > MAX_SERVICE_MINUTES) {
    return { field: 'last', message: LATEST_TIME_MESSAGE };
  }
  const tripCount = countGeneratedTrips(rule);
  if (tripCount > MAX_GENERATED_TRIPS) {
    const message = `That makes ${tripCount} trips. You can add up to ${MAX_GENERATED_TRIPS} at a time.`;
    return { field: 'intervalMin', message };
  }
  const offsetsError = findOffsetsError(offsets);
  if (offsetsError) {
    return { field: 'offsets', message: offsetsError };
  }
  const overrunError = findOverrunError(first + (tripCount - 1) * intervalMin, offsets);
  return overrunError ? { field: 'last', message: overrunError } : undefined;
}

export function createTrip(
  startMinutes: number,
  offsets: StopMinutes,
  daysOfWeek?: DaysOfWeek,
): Trip {
  return {
    id: createId(),
    stopMinutes: offsets.map(offset => (offset === null ? null : startMinutes + offset)),
    daysOfWeek,
  };
}

/** `rule` must pass `findGeneratorError`. */
export function generateTrips(rule: GeneratorRule, daysOfWeek?: DaysOfWeek): Trip[] {
  return Array.from({ length: countGeneratedTrips(rule) }, (_, index) =>
    createTrip(rule.first + index * rule.intervalMin, rule.offsets, daysOfWeek),
  );
}
