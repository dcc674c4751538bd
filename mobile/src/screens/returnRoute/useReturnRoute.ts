import { useState } from 'react';
import { createTrip } from '../../domain/generator';
import type { DayType, Route, StopMinutes } from '../../domain/model';
import { createReturnRoute, suggestReturnOffsets } from '../../domain/routeCopies';
import { areRouteDetailsValid } from '../../domain/routeDetails';
import { applyRouteDetails, getRouteDetails, type RouteDetails } from '../../domain/routeDraft';
import { findTripError, setTrips } from '../../domain/scheduleEdits';
import { useNetwork } from '../../hooks/useNetwork';
import { useServices } from '../../services/ServicesContext';

export interface ReturnRouteDraft {
  /** The route to save. It has its first trip once `startMinutes` is set. */
  route: Route;
  details: RouteDetails;
  dayType: DayType;
  /** Absent when the outward route has no trips to take travel times from. */
  offsets?: StopMinutes;
  startMinutes: number | null;
  tripError?: string;
  hasChanges: boolean;
  isValid: boolean;
  updateDetails(changes: Partial<RouteDetails>): void;
  setDayType(dayType: DayType): void;
  setStartMinutes(minutes: number): void;
}

/** The unsaved return route of `outwardRoute`, which must not change while the hook is mounted. */
export function useReturnRoute(outwardRoute: Route): ReturnRouteDraft {
  const network = useNetwork();
  const { clock } = useServices();
  const [baseRoute] = useState(() => createReturnRoute(network, outwardRoute, clock.getNow()));
  const [editedDetails, setEditedDetails] = useState<RouteDetails>();
  const [dayType, setDayType] = useState(outwardRoute.schedules[0]?.dayType ?? 'weekday');
  const [startMinutes, setStartMinutes] = useState<number | null>(null);

  const details = editedDetails ?? getRouteDetails(baseRoute);
  const offsets = suggestReturnOffsets(network.stops, outwardRoute, dayType);
  const trip = offsets && startMinutes !== null ? createTrip(startMinutes, offsets) : undefined;
  const tripError = trip && findTripError(trip)?.message;

  return {
    route: setTrips(applyRouteDetails(baseRoute, details), dayType, trip ? [trip] : []),
    details,
    dayType,
    offsets,
    startMinutes,
    tripError,
    hasChanges: editedDetails !== undefined || startMinutes !== null,
    isValid: areRouteDetailsValid(details) && !tripError && (!offsets || trip !== undefined),
    updateDetails: changes => setEditedDetails({ ...details, ...changes }),
    setDayType,
    setStartMinutes,
  };
}
