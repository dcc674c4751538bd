import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitState(isConnected: boolean | null): void {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

test("createConnectivity disables netinfo's reachability requests", () => {
  createConnectivity();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s gives isOnline %s', (isConnected, isOnline) => {
  const connectivity = createConnectivity();

  emitState(isConnected);

  expect(connectivity.isOnline()).toBe(isOnline);
});

test('a listener is called only when isOnline changes', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  [true, false, false].forEach(emitState);

  expect(listener).toHaveBeenCalledTimes(1);
});
