import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LiveActivities } from '../services/liveActivities';
import NativeLiveActivities from './specs/NativeLiveActivities';

export function createLiveActivities(): LiveActivities {
  return {
    async requestPermission() {
      // Android's countdown is a notification. iOS asks by itself, on the first activity.
      if (Platform.OS === 'android') {
        await notifee.requestPermission();
      }
      return NativeLiveActivities.areActivitiesEnabled();
    },
    start: content => NativeLiveActivities.startActivity(JSON.stringify(content)),
    update: (activityId, content) =>
      NativeLiveActivities.updateActivity(activityId, JSON.stringify(content)),
    end: activityId => NativeLiveActivities.endActivity(activityId),
    listActiveIds: () => NativeLiveActivities.listActiveIds(),
  };
}
