import { getDepartureStopId, type Departure } from '../../domain/departures';
import { formatClockTime } from '../../domain/format';
import {
  createLiveTarget,
  findActiveSession,
  getEndInstant,
  getTimeRefusal,
  isSessionOfTrip,
  resolveLiveTarget,
  type LiveSession,
  type LiveStartResult,
} from '../../domain/liveSession';
import { getStopName, type Network } from '../../domain/network';
import { isSameReference } from '../../domain/tripTracking';
import type { LiveActivityContent } from '../../services/liveActivities';
import type { Services } from '../../services/types';
import type { AppStores } from '../../store/appStores';
import { buildWidgetRoute } from '../widgets/buildWidgetRoute';

/**
 * Keeps the system's activities and the stored sessions consistent. A method rejects when the system
 * or the storage fails. Calls must not overlap.
 */
export interface LiveActivityController {
  /** Replaces the trip's activity of another service date. */
  startSession(departure: Departure): Promise<LiveStartResult>;
  endSession(session: LiveSession): Promise<void>;
  /** Updates the activity if its content has changed, or ends it. */
  refreshSession(session: LiveSession): Promise<void>;
  /** Removes the sessions whose activity is gone, and ends the activities that have no session. */
  reconcileSessions(): Promise<void>;
}

export function createLiveActivityController(
  { clock, liveActivities }: Services,
  { liveSessionStore, networkStore, settingsStore }: AppStores,
): LiveActivityController {
  /** The JSON of the content that each activity was last given, by activity id. */
  const sentContents = new Map<string, string>();
  const getNetwork = (): Network => networkStore.getState().network;
  const getSessions = (): readonly LiveSession[] => liveSessionStore.getState().sessions;

  function buildContent(departure: Departure): LiveActivityContent {
    const { stops } = getNetwork();
    const stopId = getDepartureStopId(departure);
    return {
      stopId,
      stopName: getStopName(stops, stopId),
      route: buildWidgetRoute(stops, departure),
      departsAt: departure.departsAt,
      clockTime: formatClockTime(departure.departsAt, settingsStore.getState().use24h),
      endsAt: getEndInstant(departure),
    };
  }

  function removeSession(activityId: string): void {
    sentContents.delete(activityId);
    liveSessionStore.removeSession(activityId);
  }

  async function endSession(session: LiveSession): Promise<void> {
    try {
      await liveActivities.end(session.activityId);
    } catch (error) {
      liveSessionStore.saveSession({ ...session, state: 'ended' });
      throw error;
    }
    removeSession(session.activityId);
  }

  async function startActivity(departure: Departure): Promise<void> {
    const content = buildContent(departure);
    const activityId = await liveActivities.start(content);
    try {
      liveSessionStore.saveSession({ ...createLiveTarget(departure), activityId, state: 'active' });
    } catch (error) {
      // Without a session, nothing would update or end the activity.
      await liveActivities.end(activityId);
      throw error;
    }
    sentContents.set(activityId, JSON.stringify(content));
  }

  return {
    endSession,

    async startSession(requestedDeparture) {
      const departure = resolveLiveTarget(getNetwork(), createLiveTarget(requestedDeparture));
      if (!departure) {
        return 'notRunning';
      }
      if (findActiveSession(getSessions(), departure)) {
        return 'started';
      }
      const timeRefusal = getTimeRefusal(departure, clock.getNow());
      if (timeRefusal) {
        return timeRefusal;
      }
      if (!(await liveActivities.requestPermission())) {
        return 'disabled';
      }
      const previousSession = getSessions().find(session => isSessionOfTrip(session, departure));
      if (previousSession) {
        await endSession(previousSession);
      }
      await startActivity(departure);
      return 'started';
    },

    async refreshSession(session) {
      const { activityId, state } = session;
      const departure = state === 'active' ? resolveLiveTarget(getNetwork(), session) : undefined;
      if (!departure || getEndInstant(departure) <= clock.getNow().getTime()) {
        await endSession(session);
        return;
      }
      const content = buildContent(departure);
      const contentJson = JSON.stringify(content);
      if (sentContents.get(activityId) !== contentJson) {
        await liveActivities.update(activityId, content);
        sentContents.set(activityId, contentJson);
      }
      const target = createLiveTarget(departure);
      if (!isSameReference(target, session)) {
        liveSessionStore.saveSession({ ...target, activityId, state });
      }
    },

    async reconcileSessions() {
      const activeIds = await liveActivities.listActiveIds();
      const sessionIds = getSessions().map(session => session.activityId);
      sessionIds.filter(id => !activeIds.includes(id)).forEach(removeSession);
      const orphanIds = activeIds.filter(id => !sessionIds.includes(id));
      await Promise.all(orphanIds.map(id => liveActivities.end(id)));
    },
  };
}
