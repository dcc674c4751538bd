import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LiveActivityContent } from '../services/liveActivities';
import { createLiveActivities } from './liveActivities';
import NativeLiveActivities from './specs/NativeLiveActivities';

jest.mock('@notifee/react-native', () => ({ requestPermission: jest.fn() }));
jest.mock('./specs/NativeLiveActivities', () => ({
  areActivitiesEnabled: jest.fn(async () => false),
  startActivity: jest.fn(async () => 'activity-1'),
  updateActivity: jest.fn(),
  endActivity: jest.fn(),
}));

const CONTENT: LiveActivityContent = {
  stopId: 'stop-1',
  stopName: 'Gate',
  route: { badge: '35', color: '#1f5fd6', textColor: '#ffffff', name: '35', direction: 'to Depot' },
  departsAt: 1_800_000_000_000,
  clockTime: '08:00',
  endsAt: 1_800_000_300_000,
};
const liveActivities = createLiveActivities();

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', 1],
  ['ios', 0],
] as const)('on %s, notifications are requested %i times', async (platform, requestCount) => {
  Platform.OS = platform;

  expect(await liveActivities.requestPermission()).toBe(false);
  expect(notifee.requestPermission).toHaveBeenCalledTimes(requestCount);
});

test('start passes the content as JSON and returns the id', async () => {
  expect(await liveActivities.start(CONTENT)).toBe('activity-1');
  expect(NativeLiveActivities.startActivity).toHaveBeenCalledWith(JSON.stringify(CONTENT));
});

test('update passes the id and the content', async () => {
  await liveActivities.update('a', CONTENT);

  expect(NativeLiveActivities.updateActivity).toHaveBeenCalledWith('a', JSON.stringify(CONTENT));
});

test('end passes the id', async () => {
  await liveActivities.end('a');

  expect(NativeLiveActivities.endActivity).toHaveBeenCalledWith('a');
});
