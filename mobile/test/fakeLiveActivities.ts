import type { LiveActivities, LiveActivityContent } from '../src/services/liveActivities';
import { recordCalls, type CallRecorder } from './recordCalls';

export interface FakeLiveActivities extends LiveActivities, CallRecorder<LiveActivities> {
  /** The running activities, by id. Delete an entry to simulate a dismissal by the user. */
  activities: Map<string, LiveActivityContent>;
  setAllowed(isAllowed: boolean): void;
}

/** The ids are `activity-1`, `activity-2` and so on. No activity ends by itself. */
export function createFakeLiveActivities(): FakeLiveActivities {
  const activities = new Map<string, LiveActivityContent>();
  let isAllowed = true;
  let startCount = 0;
  return {
    ...recordCalls<LiveActivities>({
      requestPermission: async () => isAllowed,
      async start(content) {
        if (!isAllowed) {
          throw new Error('Live Activities are not allowed.');
        }
        startCount += 1;
        const activityId = `activity-${startCount}`;
        activities.set(activityId, content);
        return activityId;
      },
      async update(activityId, content) {
        if (activities.has(activityId)) {
          activities.set(activityId, content);
        }
      },
      async end(activityId) {
        activities.delete(activityId);
      },
      listActiveIds: async () => [...activities.keys()],
    }),
    activities,
    setAllowed(newIsAllowed) {
      isAllowed = newIsAllowed;
    },
  };
}
