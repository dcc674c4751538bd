import { AppState } from 'react-native';
import { createClock } from './clock';
import NativeSystemClock from './specs/NativeSystemClock';
import NativeTimeZoneCache from './specs/NativeTimeZoneCache';

jest.mock('./specs/NativeSystemClock', () => ({ onTimeChange: jest.fn() }));
jest.mock('./specs/NativeTimeZoneCache', () => ({ reset: jest.fn() }));

function emitTimeChange(): void {
  jest.mocked(NativeSystemClock.onTimeChange).mock.lastCall?.[0]();
}

beforeEach(() => jest.clearAllMocks());

test('a time change resets the time zone cache before listeners run', () => {
  const calls: string[] = [];
  jest.mocked(NativeTimeZoneCache.reset).mockImplementationOnce(() => calls.push('reset'));
  createClock().subscribe(() => calls.push('listener'));

  emitTimeChange();

  expect(calls).toEqual(['reset', 'listener']);
});

test.each([
  ['active', 1],
  ['background', 0],
] as const)('the app state %s resets the time zone cache %i times', (state, resetCount) => {
  createClock();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(NativeTimeZoneCache.reset).toHaveBeenCalledTimes(resetCount);
});

test('an unsubscribed listener is not called', () => {
  const listener = jest.fn();
  const unsubscribe = createClock().subscribe(listener);

  unsubscribe();
  emitTimeChange();

  expect(listener).not.toHaveBeenCalled();
});
