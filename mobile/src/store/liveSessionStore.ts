import { isLiveSession, type LiveSession } from '../domain/liveSession';
import type { RecordStorage } from '../services/types';
import { createIsolatedStore, type ReadonlyStore } from './createIsolatedStore';
import { commitWrites } from './journal';
import type { ValueLoader } from './valueLoader';

const KEY_PREFIX = 'liveSession/';

export interface LiveSessionState {
  sessions: readonly LiveSession[];
}

/** This device's sessions, which are neither synced nor exported. A failed write throws. */
export interface LiveSessionStore extends ReadonlyStore<LiveSessionState> {
  /** Adds `session`, or replaces the one with its `activityId`. */
  saveSession(session: LiveSession): void;
  removeSession(activityId: string): void;
}

function isStoredSession(value: unknown, key: string): value is LiveSession {
  return isLiveSession(value) && key === KEY_PREFIX + value.activityId;
}

export function openLiveSessionStore(
  storage: RecordStorage,
  loader: ValueLoader,
): LiveSessionStore {
  const { getState, getInitialState, setState, subscribe } = createIsolatedStore<LiveSessionState>({
    sessions: [...loader.loadValues(KEY_PREFIX, isStoredSession).values()],
  });

  function writeSession(activityId: string, session: LiveSession | null): void {
    commitWrites(storage, new Map([[KEY_PREFIX + activityId, session && JSON.stringify(session)]]));
    const otherSessions = getState().sessions.filter(other => other.activityId !== activityId);
    setState({ sessions: session ? [...otherSessions, session] : otherSessions });
  }

  return {
    getState,
    getInitialState,
    subscribe,
    saveSession: session => writeSession(session.activityId, session),
    removeSession: activityId => writeSession(activityId, null),
  };
}
