import { ISO_DATE_PATTERN } from './dates';
import { MILLISECONDS_PER_MINUTE, type Departure } from './departures';
import type { IsoDate } from './model';
import type { Network } from './network';
import {
  createVisitReference,
  isVisitReference,
  resolveDeparture,
  type VisitReference,
} from './tripTracking';

/** iOS ends an activity after this long. */
export const MAX_LIVE_HOURS = 8;
const MAX_LIVE_MILLISECONDS = MAX_LIVE_HOURS * 60 * MILLISECONDS_PER_MINUTE;
const END_DELAY_MILLISECONDS = 5 * MILLISECONDS_PER_MINUTE;

/** The departure that a Live Activity follows. */
export interface LiveTarget extends VisitReference {
  serviceDate: IsoDate;
}

export interface LiveSession extends LiveTarget {
  activityId: string;
  /** An `ended` session is kept only until the system has ended its activity. */
  state: 'active' | 'ended';
}

type TimeRefusal = 'departed' | 'tooEarly';

export type LiveStartResult = 'started' | TimeRefusal | 'notRunning' | 'disabled' | 'failed';

export function isLiveSession(value: unknown): value is LiveSession {
  if (!isVisitReference(value)) {
    return false;
  }
  const { serviceDate, activityId, state } = value as LiveSession;
  return (
    ISO_DATE_PATTERN.test(serviceDate) &&
    typeof activityId === 'string' &&
    ['active', 'ended'].includes(state)
  );
}

export function createLiveTarget(departure: Departure): LiveTarget {
  return { ...createVisitReference(departure), serviceDate: departure.serviceDate };
}

/** Returns `undefined` when the route, trip or stop is deleted, or the trip no longer runs. */
export function resolveLiveTarget(network: Network, target: LiveTarget): Departure | undefined {
  return network.stops.has(target.stopId)
    ? resolveDeparture(network, target, target.serviceDate)
    : undefined;
}

export function isSessionOfTrip(session: LiveSession, { route, trip }: Departure): boolean {
  return session.routeId === route.id && session.tripId === trip.id;
}

/** Returns the active session of `departure`'s trip and service date, at any stop. */
export function findActiveSession(
  sessions: readonly LiveSession[],
  departure: Departure,
): LiveSession | undefined {
  return sessions.find(
    session =>
      session.state === 'active' &&
      session.serviceDate === departure.serviceDate &&
      isSessionOfTrip(session, departure),
  );
}

/** Returns the epoch milliseconds at which the activity of `departure` ends. */
export function getEndInstant({ departsAt }: Departure): number {
  return departsAt + END_DELAY_MILLISECONDS;
}

/** Returns the earliest end among the active `sessions`, in epoch milliseconds. */
export function findNextEndInstant(
  network: Network,
  sessions: readonly LiveSession[],
): number | undefined {
  const endInstants = sessions
    .filter(session => session.state === 'active')
    .flatMap(session => resolveLiveTarget(network, session) ?? [])
    .map(getEndInstant);
  return endInstants.length > 0 ? Math.min(...endInstants) : undefined;
}

/** Returns why an activity for `departure` cannot start at `now`, or `undefined` if it can. */
export function getTimeRefusal({ departsAt }: Departure, now: Date): TimeRefusal | undefined {
  const remainingMilliseconds = departsAt - now.getTime();
  if (remainingMilliseconds <= 0) {
    return 'departed';
  }
  return remainingMilliseconds > MAX_LIVE_MILLISECONDS ? 'tooEarly' : undefined;
}
