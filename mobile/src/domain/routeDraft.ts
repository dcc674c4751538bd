import { findFieldError, toOptionalText, toStoredText } from './fields';
import { formatCount } from './format';
import { MIN_SCHEDULED_STOP_COUNT } from './limits';
import type { Route, Stop } from './model';
import { getRoutesAtStop, getRouteStops, getStopName, type Network } from './network';
import {
  countTimesLostByRemoval,
  insertStop,
  moveItem,
  moveStop,
  removeStop,
  reassignsTimes,
} from './stopEdits';
import { compareByName } from './text';
import { estimateStopTimes, findUntimedStopIndexes } from './timeEstimates';

/** The fields of a route as typed. */
export interface RouteDetails {
  name: string;
  direction: string;
  description: string;
  color: string;
}

export interface DraftVisit {
  /** Unique within the draft, and unchanged by a move. */
  key: number;
  stopId: string;
  isNew: boolean;
}

/** The unsaved stops and times of a route. */
export interface RouteDraft {
  route: Route;
  /** One per entry of `route.stopIds`. */
  visits: readonly DraftVisit[];
  /** The record of each visited stop, unless it is missing from storage. */
  stops: ReadonlyMap<string, Stop>;
  editedStopIds: ReadonlySet<string>;
  hasReassignedTimes: boolean;
}

export function getRouteDetails({ name, direction, description, color }: Route): RouteDetails {
  return { name, direction: direction ?? '', description: description ?? '', color };
}

export function findDetailErrors(
  details: RouteDetails,
): Record<'name' | 'direction' | 'description', string | undefined> {
  return {
    name: findFieldError('routeName', details.name),
    direction: findFieldError('direction', details.direction),
    description: findFieldError('description', details.description),
  };
}

export function applyRouteDetails(route: Route, details: RouteDetails): Route {
  return {
    ...route,
    name: toStoredText(details.name),
    direction: toOptionalText(details.direction),
    description: toOptionalText(details.description),
    color: details.color,
  };
}

export function createRouteDraft(network: Network, route: Route): RouteDraft {
  return {
    route,
    visits: route.stopIds.map((stopId, key) => ({ key, stopId, isNew: false })),
    stops: new Map(getRouteStops(network.stops, route).map(stop => [stop.id, stop])),
    editedStopIds: new Set(),
    hasReassignedTimes: false,
  };
}

/** Returns "Stop N" for the next visit, skipping any N whose name the route already has. */
export function suggestStopName({ route, stops }: RouteDraft): string {
  const usedNames = new Set(getRouteStops(stops, route).map(stop => stop.name));
  let stopNumber = route.stopIds.length + 1;
  while (usedNames.has(`Stop ${stopNumber}`)) {
    stopNumber += 1;
  }
  return `Stop ${stopNumber}`;
}

export function appendVisit(draft: RouteDraft, stop: Stop): RouteDraft {
  const key = Math.max(-1, ...draft.visits.map(visit => visit.key)) + 1;
  return {
    ...draft,
    route: insertStop(draft.route, draft.visits.length, stop.id),
    visits: [...draft.visits, { key, stopId: stop.id, isNew: true }],
    stops: new Map(draft.stops).set(stop.id, stop),
  };
}

export function updateDraftStop(draft: RouteDraft, stop: Stop): RouteDraft {
  return {
    ...draft,
    stops: new Map(draft.stops).set(stop.id, stop),
    editedStopIds: new Set(draft.editedStopIds).add(stop.id),
  };
}

export function moveVisit(draft: RouteDraft, fromIndex: number, toIndex: number): RouteDraft {
  return {
    ...draft,
    route: moveStop(draft.route, fromIndex, toIndex),
    visits: moveItem(draft.visits, fromIndex, toIndex),
    hasReassignedTimes: draft.hasReassignedTimes || reassignsTimes(draft.route, fromIndex, toIndex),
  };
}

export function removeVisit(draft: RouteDraft, stopIndex: number): RouteDraft {
  const route = removeStop(draft.route, stopIndex);
  return {
    ...draft,
    route,
    visits: draft.visits.filter((_, index) => index !== stopIndex),
    hasReassignedTimes: draft.hasReassignedTimes && route.schedules.length > 0,
  };
}

/** Returns the new visits without times. An estimate needs the position of every stop. */
export function findEstimableIndexes({ route, visits, stops }: RouteDraft): number[] {
  return route.stopIds.every(stopId => stops.has(stopId))
    ? findUntimedStopIndexes(route).filter(index => visits[index]?.isNew)
    : [];
}

export function estimateNewVisits(draft: RouteDraft): RouteDraft {
  const path = getRouteStops(draft.stops, draft.route);
  return { ...draft, route: estimateStopTimes(draft.route, findEstimableIndexes(draft), path) };
}

/** Returns the stops that were edited, and those that `network` lacks: new, or deleted since. */
export function listUnsavedStops(network: Network, draft: RouteDraft): Stop[] {
  return [...draft.stops.values()].filter(
    stop => draft.editedStopIds.has(stop.id) || !network.stops.has(stop.id),
  );
}

/** Returns all stops by name, except that the route's first stop, which closes a loop, leads. */
export function listReusableStops(network: Network, { route, stops }: RouteDraft): Stop[] {
  const sortedStops = [...new Map([...network.stops, ...stops]).values()].sort(compareByName);
  return [...new Set([...getRouteStops(stops, route).slice(0, 1), ...sortedStops])];
}

export function listOtherRouteNames(network: Network, draft: RouteDraft, stopId: string): string[] {
  return getRoutesAtStop(network, stopId)
    .filter(route => route.id !== draft.route.id)
    .map(route => route.name);
}

/** Returns the warning that lists everything lost by removing the visit at `stopIndex`. */
export function describeVisitRemoval(
  network: Network,
  draft: RouteDraft,
  stopIndex: number,
): string {
  const { route, stops } = draft;
  const stopId = route.stopIds[stopIndex] ?? '';
  const remainingRoute = removeStop(route, stopIndex);
  const lostTimeCount = countTimesLostByRemoval(route, stopIndex);
  const lostScheduleCount = route.schedules.length - remainingRoute.schedules.length;
  const isStopDeleted =
    !remainingRoute.stopIds.includes(stopId) &&
    listOtherRouteNames(network, draft, stopId).length === 0;

  const sentences = [
    lostTimeCount > 0
      ? `${formatCount(lostTimeCount, 'time')} will be lost.`
      : 'No times will be lost.',
  ];
  if (lostScheduleCount > 0) {
    const schedules = formatCount(lostScheduleCount, 'schedule');
    sentences.push(
      remainingRoute.stopIds.length < MIN_SCHEDULED_STOP_COUNT
        ? `A timetable needs at least ${MIN_SCHEDULED_STOP_COUNT} stops, so ${schedules} will be deleted too.`
        : `${schedules} with no other times will be deleted too.`,
    );
  }
  if (isStopDeleted && network.favorites.has(stopId)) {
    sentences.push(
      `No other route uses your favourite stop ${getStopName(stops, stopId)}, so it will be deleted.`,
    );
  }
  return sentences.join(' ');
}
