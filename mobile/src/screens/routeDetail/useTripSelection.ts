import { useMemo, useState } from 'react';
import type { DayType, Route } from '../../domain/model';
import type { Network } from '../../domain/network';
import { buildRouteDay, type RouteDay, type TripOption } from '../../domain/routeDay';
import { resolveToday } from '../../domain/serviceDays';

export interface TripSelection {
  dayType: DayType;
  day: RouteDay;
  /** Absent when the day type has no trips. */
  option: TripOption | undefined;
  selectDayType(dayType: DayType): void;
  selectTrip(key: string): void;
}

/** The day type and the trip on show. Both follow the clock until the user chooses one. */
export function useTripSelection({ holidays }: Network, route: Route, now: Date): TripSelection {
  const [choice, setChoice] = useState<{ dayType: DayType; key?: string } | null>(null);
  const dayType = choice?.dayType ?? resolveToday(now, holidays).dayType;
  const day = useMemo(
    () => buildRouteDay(holidays, route, dayType, now),
    [holidays, route, dayType, now],
  );
  return {
    dayType,
    day,
    option: day.options.find(({ key }) => key === choice?.key) ?? day.options[day.defaultIndex],
    selectDayType: value => setChoice({ dayType: value }),
    selectTrip: key => setChoice({ dayType, key }),
  };
}
