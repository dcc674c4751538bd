import { MIN_SCHEDULED_STOP_COUNT } from './limits';
import type { GeneratorRule, Route, StopMinutes } from './model';
import { clampMinutes, countStopTimes, listAllTrips, listTimes, sortTrips } from './trips';

/** Maps a trip's times, or a generator rule's offsets. */
type Transform = (stopMinutes: StopMinutes) => StopMinutes;

/** Transforms the offsets, then shifts the rule so that its first offset is 0 again. */
function transformRule(rule: GeneratorRule, transform: Transform): GeneratorRule | undefined {
  const offsets = transform(rule.offsets);
  const [shift] = listTimes(offsets);
  if (shift === undefined) {
    return undefined;
  }
  return {
    first: clampMinutes(rule.first + shift),
    last: clampMinutes(rule.last + shift),
    intervalMin: rule.intervalMin,
    offsets: offsets.map(offset => (offset === null ? null : clampMinutes(offset - shift))),
  };
}

/** Applies `transform` to every trip and generator rule, and drops whatever has no time left. */
export function transformSchedules(route: Route, transform: Transform): Route['schedules'] {
  return route.schedules
    .map(schedule => ({
      ...schedule,
      trips: sortTrips(
        schedule.trips
          .map(trip => ({
            ...trip,
            stopMinutes: transform(trip.stopMinutes).map(minutes =>
              minutes === null ? null : clampMinutes(minutes),
            ),
          }))
          .filter(trip => listTimes(trip.stopMinutes).length > 0),
      ),
      generatorRule: schedule.generatorRule && transformRule(schedule.generatorRule, transform),
    }))
    .filter(schedule => schedule.trips.length > 0);
}

function insertItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

function removeItem<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  return insertItem(removeItem(items, fromIndex), toIndex, items[fromIndex] as Item);
}

/** Inserts a visit with no times. */
export function insertStop(route: Route, stopIndex: number, stopId: string): Route {
  return {
    ...route,
    stopIds: insertItem(route.stopIds, stopIndex, stopId),
    schedules: transformSchedules(route, stopMinutes => insertItem(stopMinutes, stopIndex, null)),
  };
}

/** Moves a visit. Each trip's times stay in ascending order, and the stops it serves take them. */
export function moveStop(route: Route, fromIndex: number, toIndex: number): Route {
  return {
    ...route,
    stopIds: moveItem(route.stopIds, fromIndex, toIndex),
    schedules: transformSchedules(route, stopMinutes => {
      const times = listTimes(stopMinutes);
      return moveItem(stopMinutes, fromIndex, toIndex).map(minutes =>
        minutes === null ? null : (times.shift() ?? null),
      );
    }),
  };
}

/** Returns whether `moveStop` takes the visit past another that one of its trips also serves. */
export function reassignsTimes(route: Route, fromIndex: number, toIndex: number): boolean {
  const startIndex = Math.min(fromIndex, toIndex);
  const endIndex = Math.max(fromIndex, toIndex) + 1;
  return listAllTrips(route).some(
    ({ stopMinutes }) =>
      stopMinutes[fromIndex] !== null &&
      listTimes(stopMinutes.slice(startIndex, endIndex)).length > 1,
  );
}

/** Removes a visit and its times. A route that is left with one stop loses its schedules. */
export function removeStop(route: Route, stopIndex: number): Route {
  const stopIds = removeItem(route.stopIds, stopIndex);
  const schedules =
    stopIds.length < MIN_SCHEDULED_STOP_COUNT
      ? []
      : transformSchedules(route, stopMinutes => removeItem(stopMinutes, stopIndex));
  return { ...route, stopIds, schedules };
}

export function countTimesLostByRemoval(route: Route, stopIndex: number): number {
  return countStopTimes(route) - countStopTimes(removeStop(route, stopIndex));
}
