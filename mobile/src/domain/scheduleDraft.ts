import { DAY_TYPE_LABELS } from './format';
import { findGeneratorError, generateTrips, type GeneratorError } from './generator';
import { createGeneratorForm, toGeneratorRule, type GeneratorForm } from './generatorForm';
import {
  DAY_TYPES,
  type Coordinate,
  type DayType,
  type GeneratorRule,
  type Route,
  type Trip,
} from './model';
import { getRouteStops, type Network } from './network';
import { findRouteLimitError } from './routeLimits';
import { mergeTrips, setTrips } from './scheduleEdits';
import { getSchedule, getTrips } from './trips';

export type EditorMode = 'repeat' | 'list' | 'paste';

/** New content for a schedule. Without `generatorRule`, the schedule keeps its own. */
export interface ScheduleEdit {
  trips: readonly Trip[];
  generatorRule?: GeneratorRule;
}

/** The editor's state for one day type. */
export interface ScheduleDraft {
  mode: EditorMode;
  form: GeneratorForm;
  /** Whether the user changed `form` in the `repeat` mode since its trips were last listed. */
  isFormEdited: boolean;
  /** Absent while the trips are the saved ones. */
  edit?: ScheduleEdit;
}

export type ScheduleDrafts = Record<DayType, ScheduleDraft>;

export type GeneratorResult =
  | { error: GeneratorError }
  | {
      error?: undefined;
      generatedTrips: readonly Trip[];
      /** How many of `generatedTrips` an append leaves out. */
      duplicateCount: number;
      edit: ScheduleEdit;
    };

export interface SavePlan {
  route: Route;
  /** The day types whose schedules the save writes. */
  dayTypes: DayType[];
  /** Set when the plan cannot be saved. */
  error?: string;
}

/** Returns one position per visit. A stop whose record is missing takes a neighbour's. */
function listVisitPositions(route: Route, stops: Network['stops']): Coordinate[] {
  let position: Coordinate = getRouteStops(stops, route)[0] ?? { lat: 0, lng: 0 };
  return route.stopIds.map(id => {
    position = stops.get(id) ?? position;
    return position;
  });
}

export function createScheduleDrafts(route: Route, stops: Network['stops']): ScheduleDrafts {
  const path = listVisitPositions(route, stops);
  const createDraft = (dayType: DayType): ScheduleDraft => {
    const schedule = getSchedule(route, dayType);
    return {
      mode: schedule && !schedule.generatorRule ? 'list' : 'repeat',
      form: createGeneratorForm(route, dayType, path),
      isFormEdited: false,
    };
  };
  return {
    weekday: createDraft('weekday'),
    weekend: createDraft('weekend'),
    holiday: createDraft('holiday'),
  };
}

export function getDraftTrips(
  route: Route,
  drafts: ScheduleDrafts,
  dayType: DayType,
): readonly Trip[] {
  return drafts[dayType].edit?.trips ?? getTrips(route, dayType);
}

export function hasDraftChanges(drafts: ScheduleDrafts): boolean {
  return Object.values(drafts).some(draft => draft.isFormEdited || draft.edit !== undefined);
}

/** Generates the trips of `form`, and merges them with `trips`. */
export function runGenerator(form: GeneratorForm, trips: readonly Trip[]): GeneratorResult {
  const generatorRule = toGeneratorRule(form);
  const error = findGeneratorError(generatorRule);
  if (error) {
    return { error };
  }
  const generatedTrips = generateTrips(generatorRule, form.daysOfWeek);
  const { trips: mergedTrips, duplicateCount } = mergeTrips(trips, generatedTrips, form.mergeMode);
  return { generatedTrips, duplicateCount, edit: { trips: mergedTrips, generatorRule } };
}

/**
 * Applies every draft to `route`. A generator counts when it is on screen or the user has changed
 * it, so only looking at a day type never changes its schedule.
 */
export function planScheduleSave(
  route: Route,
  drafts: ScheduleDrafts,
  visibleDayType: DayType,
): SavePlan {
  const plan: SavePlan = { route, dayTypes: [] };
  for (const dayType of DAY_TYPES) {
    const { mode, form, isFormEdited, edit: listEdit } = drafts[dayType];
    const result =
      mode === 'repeat' && (isFormEdited || dayType === visibleDayType)
        ? runGenerator(form, getDraftTrips(route, drafts, dayType))
        : undefined;
    if (result?.error) {
      return { ...plan, error: `${DAY_TYPE_LABELS[dayType]}: ${result.error.message}` };
    }
    const edit = result?.edit ?? listEdit;
    if (edit) {
      plan.route = setTrips(plan.route, dayType, edit.trips, edit.generatorRule);
      plan.dayTypes.push(dayType);
    }
  }
  return { ...plan, error: findRouteLimitError(plan.route) };
}

/** Returns the size limit that `route` would break with the listed trips of `drafts`. */
export function findDraftLimitError(route: Route, drafts: ScheduleDrafts): string | undefined {
  return findRouteLimitError(
    DAY_TYPES.reduce(
      (result, dayType) => setTrips(result, dayType, getDraftTrips(route, drafts, dayType)),
      route,
    ),
  );
}
