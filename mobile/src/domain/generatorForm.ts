import { normalizeDaysOfWeek, type DaysOfWeek } from './daysOfWeek';
import { MINUTES_PER_DAY } from './limits';
import type { Coordinate, DayType, GeneratorRule, Route } from './model';
import { DEFAULT_START_MINUTES, type MergeMode } from './scheduleEdits';
import { getBaseMinutes, toOffsets, toStopOffsets, type StopOffset } from './stopOffsets';
import { suggestOffsets } from './timeEstimates';
import { getSchedule } from './trips';

const DEFAULT_RULE = { first: DEFAULT_START_MINUTES, last: 9 * 60, intervalMin: 30 };

/** The generator's input as the user enters it. It may be invalid. */
export interface GeneratorForm {
  first: number;
  /** Minutes after midnight (0–1439), on the next day if `endsNextDay`. */
  last: number;
  endsNextDay: boolean;
  intervalText: string;
  stopOffsets: readonly StopOffset[];
  daysOfWeek: DaysOfWeek;
  mergeMode: MergeMode;
}

/** Restores the schedule's rule, or suggests one. `path` holds the position of each visit. */
export function createGeneratorForm(
  route: Route,
  dayType: DayType,
  path: readonly Coordinate[],
): GeneratorForm {
  const schedule = getSchedule(route, dayType);
  const { first, last, intervalMin } = schedule?.generatorRule ?? DEFAULT_RULE;
  const stopOffsets = toStopOffsets(suggestOffsets(route, dayType, path));
  // The form's times are at the first served stop, which a stored rule may offset.
  const baseMinutes = getBaseMinutes(stopOffsets);
  const days = schedule?.trips[0]?.daysOfWeek;
  const areDaysShared = schedule?.trips.every(trip => trip.daysOfWeek?.join() === days?.join());
  return {
    first: first + baseMinutes,
    last: (last + baseMinutes) % MINUTES_PER_DAY,
    endsNextDay: last + baseMinutes >= MINUTES_PER_DAY,
    intervalText: String(intervalMin),
    stopOffsets,
    daysOfWeek: areDaysShared ? normalizeDaysOfWeek(days, dayType) : undefined,
    mergeMode: 'replace',
  };
}

/** The result may be invalid: check it with `findGeneratorError`. */
export function toGeneratorRule(form: GeneratorForm): GeneratorRule {
  return {
    first: form.first,
    last: form.last + (form.endsNextDay ? MINUTES_PER_DAY : 0),
    intervalMin: Number(form.intervalText),
    offsets: toOffsets(form.stopOffsets),
  };
}
