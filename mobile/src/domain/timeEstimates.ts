import { measureCumulativeDistances } from './geometry';
import type { Coordinate, DayType, Route, StopMinutes } from './model';
import { transformSchedules } from './stopEdits';
import { getSchedule, listAllTrips, listTimes } from './trips';

/** 25 km/h: a bus in town, stops included. */
const DEFAULT_METERS_PER_MINUTE = 417;

interface TimedVisit {
  stopIndex: number;
  minutes: number;
  distance: number;
}

/** Returns the visits that no trip serves, on a route that has trips. */
export function findUntimedStopIndexes(route: Route): number[] {
  const trips = listAllTrips(route);
  return [...route.stopIds.keys()].filter(
    index => trips.length > 0 && trips.every(trip => trip.stopMinutes[index] === null),
  );
}

/** Returns the time at `distance` on the straight line through `from` and `to`. */
function interpolateMinutes(from: TimedVisit, to: TimedVisit, distance: number): number {
  const minutesPerMeter =
    to.distance > from.distance
      ? (to.minutes - from.minutes) / (to.distance - from.distance)
      : 1 / DEFAULT_METERS_PER_MINUTE;
  return from.minutes + (distance - from.distance) * minutesPerMeter;
}

function fillTimes(
  stopMinutes: StopMinutes,
  targetIndexes: ReadonlySet<number>,
  distances: readonly number[],
): StopMinutes {
  const visits = stopMinutes.flatMap((minutes, stopIndex): TimedVisit[] =>
    minutes === null ? [] : [{ stopIndex, minutes, distance: distances[stopIndex] ?? 0 }],
  );
  const [firstVisit] = visits;
  const lastVisit = visits.at(-1);
  if (!firstVisit || !lastVisit) {
    return stopMinutes;
  }
  const isTargetRange = (fromIndex: number, toIndex: number): boolean =>
    [...stopMinutes.keys()].slice(fromIndex, toIndex).every(index => targetIndexes.has(index));

  return stopMinutes.map((minutes, stopIndex) => {
    if (minutes !== null || !targetIndexes.has(stopIndex)) {
      return minutes;
    }
    const distance = distances[stopIndex] ?? 0;
    const before = visits.filter(visit => visit.stopIndex < stopIndex).at(-1);
    const after = visits.find(visit => visit.stopIndex > stopIndex);
    if (before && after) {
      return Math.round(interpolateMinutes(before, after, distance));
    }
    // A trip that covers only part of the route is not extended past the stops that it skips.
    const isExtension = before
      ? isTargetRange(before.stopIndex + 1, stopIndex)
      : isTargetRange(stopIndex, firstVisit.stopIndex);
    const nearest = before ?? firstVisit;
    const travelMinutes =
      interpolateMinutes(firstVisit, lastVisit, distance) -
      interpolateMinutes(firstVisit, lastVisit, nearest.distance);
    return isExtension ? Math.round(nearest.minutes + travelMinutes) : null;
  });
}

/**
 * Fills the blank times at `stopIndexes` in proportion to distance: between the neighbouring times
 * or, beyond a trip's ends, at its average speed. `path` holds the position of each visit.
 */
export function estimateStopTimes(
  route: Route,
  stopIndexes: readonly number[],
  path: readonly Coordinate[],
): Route {
  const distances = measureCumulativeDistances(path);
  const targetIndexes = new Set(stopIndexes);
  return {
    ...route,
    schedules: transformSchedules(route, times => fillTimes(times, targetIndexes, distances)),
  };
}

/**
 * Returns the offsets that the schedule editor starts with: the schedule's generator rule, else the
 * trip that serves the most stops (of this day type, if any), else an estimate from `path`.
 */
export function suggestOffsets(
  route: Route,
  dayType: DayType,
  path: readonly Coordinate[],
): StopMinutes {
  const schedule = getSchedule(route, dayType);
  if (schedule?.generatorRule) {
    return schedule.generatorRule.offsets;
  }
  const [fullestTrip] = [...(schedule?.trips ?? listAllTrips(route))].sort(
    (a, b) => listTimes(b.stopMinutes).length - listTimes(a.stopMinutes).length,
  );
  if (fullestTrip) {
    const [start = 0] = listTimes(fullestTrip.stopMinutes);
    return fullestTrip.stopMinutes.map(minutes => (minutes === null ? null : minutes - start));
  }
  return measureCumulativeDistances(path).map(meters =>
    Math.ceil(meters / DEFAULT_METERS_PER_MINUTE),
  );
}
