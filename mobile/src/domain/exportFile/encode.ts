import type { DateRange, DayType, Route, Stop, StopMinutes } from '../model';

interface EncodedVisit {
  stopId: string;
  /** Set only for a stop that the route visits more than once. */
  stopIndex?: number;
}

/** A route and its schedules in the form of export files and sync records. */
export interface EncodedRoute {
  route: Omit<Route, 'schedules' | 'stopIds' | 'serviceRanges'> & {
    stopIds: string[];
    serviceRanges?: DateRange[];
    deleted: boolean;
  };
  schedules: {
    id: string;
    routeId: string;
    dayType: DayType;
    trips: {
      id: string;
      stopTimes: (EncodedVisit & { minutes: number })[];
      daysOfWeek?: number[];
    }[];
    updatedAt: string;
  }[];
  generatorRules: {
    scheduleId: string;
    first: number;
    last: number;
    intervalMin: number;
    offsets: (EncodedVisit & { offsetMin: number })[];
  }[];
}

function encodeValues<Entry>(
  values: StopMinutes,
  visits: readonly EncodedVisit[],
  createEntry: (visit: EncodedVisit, value: number) => Entry,
): Entry[] {
  const entries: Entry[] = [];
  visits.forEach((visit, index) => {
    const value = values[index];
    if (typeof value === 'number') {
      entries.push(createEntry(visit, value));
    }
  });
  return entries;
}

export function encodeRoute({ schedules, ...route }: Route): EncodedRoute {
  const { stopIds } = route;
  const visits = stopIds.map((stopId, stopIndex): EncodedVisit =>
    stopIds.indexOf(stopId) === stopIds.lastIndexOf(stopId) ? { stopId } : { stopId, stopIndex },
  );
  return {
    route: {
      ...route,
      stopIds: [...stopIds],
      serviceRanges: route.serviceRanges?.slice(),
      deleted: false,
    },
    schedules: schedules.map(({ id, dayType, trips }) => ({
      id,
      routeId: route.id,
      dayType,
      trips: trips.map(trip => ({
        id: trip.id,
        stopTimes: encodeValues(trip.stopMinutes, visits, ({ stopId, stopIndex }, minutes) =>
          stopIndex === undefined ? { stopId, minutes } : { stopId, minutes, stopIndex },
        ),
        daysOfWeek: trip.daysOfWeek?.slice(),
      })),
      updatedAt: route.updatedAt,
    })),
    generatorRules: schedules.flatMap(({ id, generatorRule }) =>
      generatorRule
        ? {
            scheduleId: id,
            ...generatorRule,
            offsets: encodeValues(generatorRule.offsets, visits, (visit, offsetMin) => ({
              ...visit,
              offsetMin,
            })),
          }
        : [],
    ),
  };
}

/** Removes each `stopIndex` that a reader infers by matching the visits in order. */
export function omitImpliedStopIndexes<Entry extends EncodedVisit>(
  entries: readonly Entry[],
  stopIds: readonly string[],
): Entry[] {
  let previousIndex = -1;
  return entries.map(entry => {
    const impliedIndex = stopIds.indexOf(entry.stopId, previousIndex + 1);
    previousIndex = entry.stopIndex ?? impliedIndex;
    return entry.stopIndex === impliedIndex ? { ...entry, stopIndex: undefined } : entry;
  });
}

export function encodeStop(stop: Stop): Stop & { deleted: boolean } {
  return { ...stop, deleted: false };
}
