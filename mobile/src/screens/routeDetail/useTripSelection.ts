import { useMemo, useState } from 'react';
import { toIsoDate } from '../../domain/dates';
import type { DayType, IsoDate, Route } from '../../domain/model';
import type { Network } from '../../domain/network';
import { buildRouteDay, type RouteDay, type TripOption } from '../../domain/routeDay';
import { resolveServiceDay, resolveToday } from '../../domain/serviceDays';
import type { StackParamList } from '../../navigation/types';

export type InitialTrip = Omit<StackParamList['RouteDetail'], 'routeId'>;

interface Choice {
  dayType: DayType;
  key?: string;
  serviceDate?: IsoDate;
}

export interface TripSelection {
  dayType: DayType;
  day: RouteDay;
  /** Absent when the day type has no trips. */
  option: TripOption | undefined;
  /** Set while the trip on show is one that was opened for a particular date. */
  serviceDate: IsoDate | undefined;
  selectDayType(dayType: DayType): void;
  selectTrip(key: string): void;
}

function getInitialChoice(
  { holidays }: Network,
  route: Route,
  now: Date,
  { tripId, serviceDate }: InitialTrip,
): Choice | null {
  if (tripId === undefined || serviceDate === undefined) {
    return null;
  }
  // Last night's trips are listed under today's day type.
  const today = toIsoDate(now);
  const isFromLastNight = serviceDate < today;
  const { dayType } = resolveServiceDay(isFromLastNight ? today : serviceDate, holidays);
  const option = buildRouteDay(holidays, route, dayType, now).options.find(
    candidate => candidate.trip.id === tripId && candidate.isFromLastNight === isFromLastNight,
  );
  return option ? { dayType, key: option.key, serviceDate } : null;
}

/** The day type and the trip on show. Both follow the clock until the user chooses one. */
export function useTripSelection(
  network: Network,
  route: Route,
  now: Date,
  initialTrip: InitialTrip,
): TripSelection {
  const { holidays } = network;
  const [choice, setChoice] = useState(() => getInitialChoice(network, route, now, initialTrip));
  const dayType = choice?.dayType ?? resolveToday(now, holidays).dayType;
  const day = useMemo(
    () => buildRouteDay(holidays, route, dayType, now),
    [holidays, route, dayType, now],
  );
  return {
    dayType,
    day,
    option: day.options.find(({ key }) => key === choice?.key) ?? day.options[day.defaultIndex],
    serviceDate: choice?.serviceDate,
    selectDayType: value => setChoice({ dayType: value }),
    selectTrip: key => setChoice({ dayType, key }),
  };
}
