import notifee, { EventType, type Event } from '@notifee/react-native';
import { registerNotificationEvents, resetPress, subscribeToPresses } from './events';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const library = jest.mocked(notifee);
const onBackgroundDelivery = jest.fn(async () => {});

async function launch(initialId?: string): Promise<void> {
  library.getInitialNotification.mockResolvedValue(
    initialId ? { notification: { id: initialId }, pressAction: { id: 'default' } } : null,
  );
  registerNotificationEvents(onBackgroundDelivery);
  await library.getInitialNotification.mock.results.at(-1)?.value;
}

async function emitEvent(
  path: 'onForegroundEvent' | 'onBackgroundEvent',
  type: EventType,
  id: string,
): Promise<void> {
  const event: Event = { type, detail: { notification: { id } } };
  await library[path].mock.lastCall?.[0](event);
}

function takeQueuedIds(): string[] {
  const ids: string[] = [];
  subscribeToPresses(id => ids.push(id))();
  return ids;
}

beforeEach(() => {
  jest.clearAllMocks();
  resetPress('a');
});

test('the tap that launched the app is held for the first subscriber only', async () => {
  await launch('a');

  expect(takeQueuedIds()).toEqual(['a']);
  expect(takeQueuedIds()).toEqual([]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)('%s reports a tap', async path => {
  const listener = jest.fn();
  await launch();
  const unsubscribe = subscribeToPresses(listener);

  await emitEvent(path, EventType.PRESS, 'a');
  unsubscribe();

  expect(listener.mock.calls).toEqual([['a']]);
});

test('a tap that arrives on all three paths is reported once', async () => {
  await launch('a');

  await emitEvent('onBackgroundEvent', EventType.PRESS, 'a');
  await emitEvent('onForegroundEvent', EventType.PRESS, 'a');

  expect(takeQueuedIds()).toEqual(['a']);
});

test('a notification that is scheduled again reports another tap', async () => {
  await launch('a');

  resetPress('a');
  await emitEvent('onForegroundEvent', EventType.PRESS, 'a');

  expect(takeQueuedIds()).toEqual(['a', 'a']);
});

test.each([
  ['DELIVERED', 1],
  ['DISMISSED', 0],
  ['TRIGGER_NOTIFICATION_CREATED', 0],
] as const)(
  'a background %s event calls onBackgroundDelivery %i times',
  async (type, callCount) => {
    await launch();

    await emitEvent('onBackgroundEvent', EventType[type], 'a');

    expect(onBackgroundDelivery).toHaveBeenCalledTimes(callCount);
    expect(takeQueuedIds()).toEqual([]);
  },
);
