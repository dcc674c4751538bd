import {
  buildNetwork,
  buildRoute,
  buildTrip,
  STOP_A,
  STOP_B,
  STOP_C,
} from '../../../test/builders';
import { createTestServices, TEST_NOW } from '../../../test/createTestServices';
import { flushTasks, startTask } from '../../../test/startTask';
import { setTrips } from '../../domain/scheduleEdits';
import { createWidgetTask } from './widgetTask';

const ROUTE = buildRoute({ weekday: ['08:10 08:25', '09:10 09:25'] });
const OTHER_ROUTE = buildRoute({ stops: [STOP_C, STOP_B], weekday: ['10:00 10:15'] });
const EDITED_ROUTE = setTrips(ROUTE, 'weekday', [buildTrip('08:14 08:29')]);

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));
afterEach(() => jest.useRealTimers());

/** Launches with the favourite stops A and C, and clears the launch's calls. */
async function launchApp({ routes = [ROUTE, OTHER_ROUTE], overrides = {} } = {}) {
  const services = createTestServices(overrides);
  const network = buildNetwork({ routes, favoriteIds: [STOP_C.id, STOP_A.id] });
  const started = await startTask(createWidgetTask, services, network);
  const publisher = services.widgetPublisher;
  publisher.calls.length = 0;
  return {
    ...started,
    ...services,
    actions: started.stores.actions,
    publisher,
    getFirstInstant: () => publisher.snapshots.get(STOP_A.id).rows[0].departsAt,
    listWrites: () => publisher.calls.map(({ args }) => args[0].stopName ?? 'stop list'),
    readSummary: async () => JSON.parse(await services.settingsStorage.getItem('widgetSnapshot')),
    hasFailed: () => started.task.failureStore.getState().hasFailed,
  };
}

test('launch publishes each favourite stop', async () => {
  const { publisher } = await launchApp();

  expect([...publisher.snapshots.keys()]).toEqual([STOP_A.id, STOP_C.id]);
});

test('the stop list is sorted by name', async () => {
  const { publisher } = await launchApp();

  expect(publisher.getStopList().stops.map(stop => stop.name)).toEqual(['A', 'C']);
});

test('the settings storage holds the next 5 departures of each favourite stop', async () => {
  const app = await launchApp();

  const { stops } = await app.readSummary();

  expect(stops.map(stop => stop.departures.length)).toEqual([5, 5]);
  expect(stops[0].departures[0]).toMatchObject({
    departsAt: Date.parse('2027-01-12T08:10'),
    route: { name: 'North Campus', direction: 'to B' },
  });
});

test('an edit writes nothing within its commit', async () => {
  const app = await launchApp();

  app.actions.saveRoute(EDITED_ROUTE);

  expect(app.listWrites()).toEqual([]);
});

test('an edit rewrites only the stop that it changes', async () => {
  const app = await launchApp();

  app.actions.saveRoute(EDITED_ROUTE);
  await flushTasks();

  expect(app.listWrites()).toEqual(['A']);
  expect(app.getFirstInstant()).toBe(Date.parse('2027-01-12T08:14'));
});

test('an edit rewrites the summary', async () => {
  const app = await launchApp();

  app.actions.saveRoute(EDITED_ROUTE);
  await flushTasks();

  const { stops } = await app.readSummary();
  expect(stops[0].departures[0].departsAt).toBe(Date.parse('2027-01-12T08:14'));
});

test.each([
  ['an import', app => app.importNetwork(buildNetwork({ routes: [EDITED_ROUTE] })), ['A']],
  ['a new colour', app => app.actions.saveRoute({ ...ROUTE, color: '#c8401a' }), ['A']],
  ['a renamed stop', app => app.actions.saveStop({ ...STOP_A, name: 'B1' }), ['B1', 'stop list']],
  ['a renamed destination', app => app.actions.saveStop({ ...STOP_B, name: 'D' }), ['A', 'C']],
  ['a holiday', app => app.actions.saveHolidays([{ date: '2027-01-14' }]), ['A', 'C']],
  ['a new format', app => app.stores.settingsStore.updateSettings({ use24h: false }), ['A', 'C']],
  ['a removed favourite', app => app.actions.setFavorite(STOP_C.id, false), ['stop list']],
  ['a clock jump forwards', app => app.clock.setNow(new Date('2027-01-13T06:00')), ['A', 'C']],
  ['a clock jump backwards', app => app.clock.setNow(new Date('2027-01-11T06:00')), ['A', 'C']],
])('%s rewrites the affected files', async (_, change, expectedWrites) => {
  const app = await launchApp();

  await change(app);
  await flushTasks();

  expect(app.listWrites()).toEqual(expectedWrites);
});

test('a stop that becomes a favourite again is rewritten before the list', async () => {
  const app = await launchApp();
  app.actions.setFavorite(STOP_C.id, false);
  await flushTasks();

  app.actions.setFavorite(STOP_C.id, true);
  await flushTasks();

  expect(app.listWrites()).toEqual(['stop list', 'C', 'stop list']);
});

test('an irrelevant edit writes nothing, also after departures have passed', async () => {
  const app = await launchApp();
  const setItem = jest.spyOn(app.settingsStorage, 'setItem');

  app.clock.setNow(new Date('2027-01-12T09:30'));
  app.actions.saveRoute({ ...ROUTE, description: 'Term time' });
  await flushTasks();

  expect(app.listWrites()).toEqual([]);
  expect(setItem).toHaveBeenCalledTimes(0);
});

test('a stop at the row limit is rewritten once half of its period has passed', async () => {
  const buildTrips = () => Array.from({ length: 1440 }, (_, index) => buildTrip([index, 1500]));
  const routes = [1, 2].map(() => buildRoute({ weekday: buildTrips() }));
  const app = await launchApp({ routes: [...routes, OTHER_ROUTE] });

  app.clock.setNow(new Date('2027-01-12T12:00'));
  await flushTasks();
  expect(app.listWrites()).toEqual([]);
  app.clock.setNow(new Date('2027-01-12T17:00'));
  await flushTasks();

  expect(app.listWrites()).toEqual(['A']);
});

test('a time zone change moves the instants on foreground', async () => {
  const app = await launchApp();

  setTimeZone('Europe/London');
  app.lifecycle.bringToForeground();
  await flushTasks();

  expect(app.getFirstInstant()).toBe(Date.parse('2027-01-12T08:10Z'));
});

test('each day rollover rewrites the stops', async () => {
  const clock = { getNow: () => new Date(), subscribe: () => () => {} };
  const app = await launchApp({ overrides: { clock } });

  await jest.advanceTimersByTimeAsync(48 * 60 * 60_000);

  expect(app.listWrites()).toEqual(['A', 'C', 'A', 'C']);
  expect(app.getFirstInstant()).toBe(Date.parse('2027-01-14T08:10'));
});

describe('a failed write of a stop', () => {
  async function editWithFailingStop() {
    const app = await launchApp();
    app.publisher.fail('publishStop', ([snapshot]) => snapshot.stopId === STOP_A.id);
    app.actions.saveStop({ ...STOP_B, name: 'Depot' });
    await flushTasks();
    return app;
  }

  async function retryOnForeground() {
    const app = await editWithFailingStop();
    app.publisher.stopFailing();
    app.lifecycle.bringToForeground();
    await flushTasks();
    return app;
  }

  test('is reported', async () => {
    const app = await editWithFailingStop();

    expect(app.hasFailed()).toBe(true);
  });

  test('does not block the other stops', async () => {
    const app = await editWithFailingStop();

    expect(app.publisher.snapshots.get(STOP_C.id).routes[0].direction).toBe('to Depot');
  });

  test('is retried on foreground', async () => {
    const app = await retryOnForeground();

    expect(app.publisher.snapshots.get(STOP_A.id).routes[0].direction).toBe('to Depot');
  });

  test('is no longer reported after a successful retry', async () => {
    const app = await retryOnForeground();

    expect(app.hasFailed()).toBe(false);
  });
});

describe('a failed write of the summary', () => {
  async function editWithFailingSummary() {
    const app = await launchApp();
    jest.spyOn(app.settingsStorage, 'setItem').mockRejectedValue(new Error('The disk is full.'));
    app.actions.saveRoute(EDITED_ROUTE);
    await flushTasks();
    return app;
  }

  test('is reported', async () => {
    const app = await editWithFailingSummary();

    expect(app.hasFailed()).toBe(true);
  });

  test('does not block the widgets', async () => {
    const app = await editWithFailingSummary();

    expect(app.listWrites()).toEqual(['A']);
  });
});

test('a stopped task drops its requested run', async () => {
  const app = await launchApp();

  app.actions.saveRoute(EDITED_ROUTE);
  app.stopTask();
  await flushTasks();

  expect(app.listWrites()).toEqual([]);
});

test('a stopped task leaves no timer', async () => {
  const app = await launchApp();

  app.stopTask();

  expect(jest.getTimerCount()).toBe(0);
});
