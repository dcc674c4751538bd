import { MIN_SCHEDULED_STOP_COUNT } from '../limits';
import type { DayType, Route, Stop } from '../model';
import type { Network } from '../network';
import { findRouteLimitError } from '../routeLimits';
import { setTrips } from '../scheduleEdits';
import { createTrips, listDayProblems } from './fitToRoute';
import { getStopNameKey } from './matchStops';
import type { Timetable, TimetableProblem } from './timetable';

/** One stop of a new route, however often the timetable visits it. */
export interface NamedStop {
  /** From `getStopNameKey`. */
  key: string;
  name: string;
  visitIndexes: readonly number[];
}

export function listNamedStops(stopNames: readonly string[]): NamedStop[] {
  const stopsByKey = new Map<string, NamedStop>();
  stopNames.forEach((name, index) => {
    const key = getStopNameKey(name);
    const stop = stopsByKey.get(key) ?? { key, name, visitIndexes: [] };
    stopsByKey.set(key, { ...stop, visitIndexes: [...stop.visitIndexes, index] });
  });
  return [...stopsByKey.values()];
}

/** Indexes the stops by name key, without names that several have, like a road's two sides. */
export function indexUniqueStops(stops: Network['stops']): Map<string, Stop | undefined> {
  const stopsByKey = new Map<string, Stop | undefined>();
  for (const stop of stops.values()) {
    const key = getStopNameKey(stop.name);
    stopsByKey.set(key, stopsByKey.has(key) ? undefined : stop);
  }
  return stopsByKey;
}

/** Returns `route` with the visits and trips of `timetable`. `getStopId` takes a name key. */
export function fillRoute(
  route: Route,
  timetable: Timetable,
  dayType: DayType,
  getStopId: (key: string) => string,
): Route {
  const stopIds = timetable.stopNames.map(name => getStopId(getStopNameKey(name)));
  return setTrips({ ...route, stopIds }, dayType, createTrips(timetable, dayType));
}

/** Returns everything that keeps `timetable` from filling the empty `route`. */
export function listNewRouteProblems(
  route: Route,
  timetable: Timetable,
  dayType: DayType,
): readonly TimetableProblem[] {
  const problems = timetable.problems.concat(listDayProblems(timetable, dayType));
  if (problems.length > 0) {
    return problems;
  }
  const message =
    timetable.stopNames.length < MIN_SCHEDULED_STOP_COUNT
      ? `A new route needs the names of at least ${MIN_SCHEDULED_STOP_COUNT} stops. Put them in the first row or column.`
      : findRouteLimitError(fillRoute(route, timetable, dayType, key => key));
  return message ? [{ message }] : [];
}
