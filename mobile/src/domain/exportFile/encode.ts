import type { DateRange, DayType, Route, Stop, StopMinutes } from '../model';

interface EncodedVisit {
  stopId: string;
  /** Set only for a stop that the route visits more than once. */
  stopIndex?: number;
}

/** A route and its schedules as export files and sync records spell them. */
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

export function encodeStop(stop: Stop): Stop & { deleted: boolean } {
  return { ...stop, deleted: false };
}
