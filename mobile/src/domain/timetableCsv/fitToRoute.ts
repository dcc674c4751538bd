import { ALLOWED_DAYS_OF_WEEK, normalizeDaysOfWeek } from '../daysOfWeek';
import { formatCount } from '../format';
import { createId } from '../ids';
import type { DayType, StopMinutes, Trip } from '../model';
import { findTripError } from '../scheduleEdits';
import { findDecreasingIndex, listTimes } from '../trips';
import { matchStops, type StopChoices, type StopMatch } from './matchStops';
import { quoteText, type Timetable, type TimetableProblem } from './timetable';

export interface FitTarget {
  stopNames: readonly string[];
  dayType: DayType;
  /** Minutes from the start to each stop, for a timetable that lists only start times. */
  offsets: StopMinutes;
  choices?: StopChoices;
}

export interface TimetableFit {
  /** One per name of the timetable. */
  matches: readonly StopMatch[];
  /** Whether the timetable has one time per trip, so that the offsets give the others. */
  usesOffsets: boolean;
  problems: readonly TimetableProblem[];
  /** Aligned with the route. Absent while there is a problem or an unmatched name. */
  trips?: readonly Trip[];
}

/** Returns a problem for each trip that could never run in the schedule of `dayType`. */
export function listDayProblems({ trips }: Timetable, dayType: DayType): TimetableProblem[] {
  return trips.flatMap(({ daysOfWeek, daysCell }) =>
    daysOfWeek && daysCell && !ALLOWED_DAYS_OF_WEEK[dayType].some(day => daysOfWeek.includes(day))
      ? {
          cell: daysCell,
          message: `${quoteText(daysCell.text)} isn’t part of the ${dayType} schedule. Choose another day type, or change the days.`,
        }
      : [],
  );
}

/** Creates the trips of `timetable`, without those that `alignTimes` leaves with no time. */
export function createTrips(
  timetable: Timetable,
  dayType: DayType,
  alignTimes: (stopMinutes: StopMinutes) => StopMinutes = stopMinutes => stopMinutes,
): Trip[] {
  return timetable.trips
    .map(trip => ({
      id: createId(),
      stopMinutes: alignTimes(trip.stopMinutes),
      daysOfWeek: normalizeDaysOfWeek(trip.daysOfWeek, dayType),
    }))
    .filter(trip => listTimes(trip.stopMinutes).length > 0);
}

/** Returns the function that converts a trip of `timetable` to one value per route stop. */
function createAligner(
  { stopCount }: Timetable,
  target: FitTarget,
  matches: readonly StopMatch[],
): (stopMinutes: StopMinutes) => StopMinutes {
  if (stopCount === 1) {
    // Under the name of a later stop, the times are at that stop.
    const [match] = matches;
    const baseOffset = (typeof match === 'number' && target.offsets[match]) || 0;
    return ([minutes]) =>
      typeof minutes === 'number' && match !== 'ignored'
        ? target.offsets.map(offset => (offset === null ? null : minutes + offset - baseOffset))
        : [];
  }
  const sourceIndexes = target.stopNames.map((_, index) =>
    matches.length > 0 ? matches.indexOf(index) : index,
  );
  return stopMinutes => sourceIndexes.map(index => stopMinutes[index] ?? null);
}

function findAlignmentError(trips: readonly Trip[], target: FitTarget): string | undefined {
  if (trips.length === 0) {
    return 'No times are left. Match at least one name to a stop.';
  }
  const invalidTrip = trips.find(findTripError);
  const stopName = invalidTrip && target.stopNames[findDecreasingIndex(invalidTrip.stopMinutes)];
  return stopName
    ? `In this route’s order, the times run backwards at ${stopName}. Check the stops, or whether this timetable is for the other direction.`
    : invalidTrip && findTripError(invalidTrip)?.message;
}

/** Aligns `timetable` with the stops of an existing route. */
export function fitTimetableToRoute(timetable: Timetable, target: FitTarget): TimetableFit {
  const { stopCount, stopNames } = timetable;
  const usesOffsets = stopCount === 1;
  const matches = matchStops(stopNames, target.stopNames, target.choices);
  const problems = timetable.problems
    .filter(({ stopIndex }) => stopIndex === undefined || matches[stopIndex] !== 'ignored')
    .concat(listDayProblems(timetable, target.dayType));
  if (stopCount > 1 && stopNames.length === 0 && stopCount !== target.stopNames.length) {
    problems.push({
      message: `Each trip has ${formatCount(stopCount, 'time')}, but the route has ${formatCount(target.stopNames.length, 'stop')}. Add the stop names, or use - for a skipped stop.`,
    });
  }
  const fit = { matches, usesOffsets, problems };
  if (problems.length > 0 || matches.includes('unmatched')) {
    return fit;
  }
  const trips = createTrips(timetable, target.dayType, createAligner(timetable, target, matches));
  const message = findAlignmentError(trips, target);
  return message ? { ...fit, problems: [{ message }] } : { ...fit, trips };
}
