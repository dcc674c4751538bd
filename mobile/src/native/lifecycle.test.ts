import { AppState, type AppStateStatus } from 'react-native';
import { createLifecycle } from './lifecycle';

/** Returns the value of `isForeground` at each call of a listener. */
function recordChanges(initialState: AppStateStatus, states: AppStateStatus[]): boolean[] {
  AppState.currentState = initialState;
  const lifecycle = createLifecycle();
  const values: boolean[] = [];
  lifecycle.subscribe(() => values.push(lifecycle.isForeground()));
  states.forEach(state => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state));
  return values;
}

test('leaving the app and returning are each reported once', () => {
  const changes = recordChanges('active', ['inactive', 'background', 'inactive', 'active']);

  expect(changes).toEqual([false, true]);
});

test('a system dialog is not reported', () => {
  expect(recordChanges('active', ['inactive', 'active'])).toEqual([]);
});

test('an app that started in the background reports its first foreground', () => {
  expect(recordChanges('background', ['active'])).toEqual([true]);
});
