import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../../test/builders';
import { pressButton, renderScreen } from '../../../test/renderApp';
import { seedNetwork } from '../../../test/seedNetwork';

const route = buildRoute({
  stops: [STOP_A, STOP_B, STOP_C],
  weekday: ['07:54 08:00 08:12', '08:09 08:15 08:27', '23:50 - 24:10'],
});

// With real timers, VirtualizedList's batch timer can set its state between two `act` scopes.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function renderRoute(shownRoute = route, stops = undefined, params = {}) {
  const network = buildNetwork({ routes: [shownRoute], stops });
  const result = await renderScreen(
    'RouteDetail',
    { routeId: shownRoute.id, ...params },
    seedNetwork(network),
  );
  // The drawer mounts once the map area has a height.
  await act(async () => {
    fireEvent(screen.getByRole('button', { name: 'Back' }), 'layout', {
      nativeEvent: { layout: { width: 390, height: 740 } },
    });
  });
  return result;
}

function getStopRow(timeText) {
  return within(screen.getByRole('button', { name: timeText }));
}

test('the diagram starts with the times of the next trip', async () => {
  await renderRoute();

  expect(screen.getByRole('button', { name: 'B, 08:15' })).toBeOnTheScreen();
});

test('a chosen trip shows its skipped stop and its time on the next day', async () => {
  await renderRoute();

  await pressButton('Trip at 23:50');

  expect(screen.getByRole('button', { name: 'B, no stop on this trip' })).toBeOnTheScreen();
  expect(screen.getByText('00:10 +1')).toBeOnTheScreen();
});

test('the schedule action opens the editor for the selected day type', async () => {
  const { navigation } = await renderRoute();
  fireEvent.press(screen.getByRole('radio', { name: 'Weekend' }));

  await pressButton('Add weekend schedule');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ScheduleEditor',
    params: { routeId: route.id, dayType: 'weekend' },
  });
});

test('a route with one stop asks for stops in place of a schedule', async () => {
  await renderRoute(buildRoute({ stops: [STOP_A] }));

  expect(screen.getByRole('button', { name: 'Add stops' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /schedule/ })).toBeNull();
});

test('a stop without a record keeps its row', async () => {
  await renderRoute(route, [STOP_A, STOP_C]);

  expect(screen.getByRole('button', { name: 'Unknown stop, 08:15' })).toBeOnTheScreen();
});

test('deleting from the menu returns to the previous screen', async () => {
  const { navigation } = await renderRoute();
  await pressButton('More actions');
  await pressButton('Delete');

  await pressButton('Delete route');

  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('a route that is deleted meanwhile says so', async () => {
  const { stores } = await renderRoute();

  await act(async () => stores.actions.deleteRoute(route.id));

  expect(screen.getByRole('heading', { name: 'This route is no longer here' })).toBeOnTheScreen();
});

test('a departure opens its trip, and Remind applies to its stop and date', async () => {
  const tripId = route.schedules[0].trips[0].id;
  await renderRoute(route, undefined, { tripId, serviceDate: '2027-01-14', stopIndex: 1 });

  await pressButton('Remind');

  expect(getStopRow('leaves Thu 14 Jan at 08:00').getByText('B')).toBeOnTheScreen();
});

test('the reminder sheet can change to another stop of the trip', async () => {
  await renderRoute();
  await pressButton('Remind');

  await pressButton('leaves today at 08:09');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'C' })));

  expect(getStopRow('arrives today at 08:27').getByText('C')).toBeOnTheScreen();
});

test('the Timetable opens on the next date of the selected day type', async () => {
  const { navigation } = await renderRoute(buildRoute({ weekend: ['09:00 09:10'] }));
  fireEvent.press(screen.getByRole('radio', { name: 'Weekend' }));

  await pressButton('Timetable');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Timetable',
    params: { date: '2027-01-16' },
  });
});

test('duplicating opens the copy', async () => {
  const { navigation, stores } = await renderRoute();
  await pressButton('More actions');

  await pressButton('Duplicate route');

  const { routes } = stores.networkStore.getState().network;
  expect(routes.get(navigation.getCurrentRoute().params.routeId).name).toBe('North Campus (2)');
});
