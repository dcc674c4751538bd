import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { LiveActivities, LiveActivityContent } from '../../src/services/liveActivities';
import { getSwitches } from '../switches';
import { lifecycle } from './lifecycle';

export interface RunningActivity {
  id: string;
  content: LiveActivityContent;
}

export const useLiveActivities = create<{ activities: RunningActivity[] }>()(
  persist(() => ({ activities: [] as RunningActivity[] }), {
    name: 'timepoint-preview-live-activities',
  }),
);

function assertRequestsSucceed(): void {
  if (getSwitches().failsLiveActivities) {
    throw new Error('The request failed: the failsLiveActivities switch is on.');
  }
}

export function getRunningActivities(): RunningActivity[] {
  return useLiveActivities.getState().activities;
}

/** Removes an activity without notifying the app, as a swipe on the Lock Screen does. */
export function dismissLiveActivity(activityId: string): void {
  const activities = getRunningActivities().filter(({ id }) => id !== activityId);
  useLiveActivities.setState({ activities });
}

export function clearLiveActivities(): void {
  useLiveActivities.setState({ activities: [] });
}

/** As on a suspended iPhone, an activity reads "Departed" until the app ends it. */
export const liveActivities: LiveActivities = {
  requestPermission: async () => getSwitches().allowsLiveActivities,
  async start(content) {
    assertRequestsSucceed();
    if (!getSwitches().allowsLiveActivities || !lifecycle.isForeground()) {
      throw new Error('An activity starts only in the foreground, with allowsLiveActivities on.');
    }
    const id = crypto.randomUUID();
    useLiveActivities.setState({ activities: [...getRunningActivities(), { id, content }] });
    return id;
  },
  async update(id, content) {
    assertRequestsSucceed();
    useLiveActivities.setState({
      activities: getRunningActivities().map(other => (other.id === id ? { id, content } : other)),
    });
  },
  async end(id) {
    assertRequestsSucceed();
    dismissLiveActivity(id);
  },
  listActiveIds: async () => getRunningActivities().map(({ id }) => id),
};
