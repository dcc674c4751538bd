import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../../test/builders';
import { createTestServices, TEST_NOW } from '../../../test/createTestServices';
import { flushTasks, startTask } from '../../../test/startTask';
import { findNextDepartures } from '../../domain/departures';
import { setTrips } from '../../domain/scheduleEdits';
import { moveStop, removeStop } from '../../domain/stopEdits';
import { createLiveActivityTask } from './liveActivityTask';

const ROUTE = buildRoute({
  stops: [STOP_A, STOP_B, STOP_C],
  weekday: ['08:12 08:20 08:30', '16:06 16:07 16:20'],
});
const NETWORK = buildNetwork({ routes: [ROUTE] });
const [TRIP] = ROUTE.schedules[0].trips;
const QUERY = { now: TEST_NOW, limit: 3 };
const [AT_08_12, AT_16_06, TOMORROW_08_12] = findNextDepartures(NETWORK, STOP_A.id, QUERY);
const [AT_08_20, AT_16_07] = findNextDepartures(NETWORK, STOP_B.id, QUERY);
const EDITED_ROUTE = setTrips(ROUTE, 'weekday', [{ ...TRIP, stopMinutes: [495, 500, 510] }]);

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));
afterEach(() => jest.useRealTimers());

async function launchApp(services = createTestServices()) {
  const started = await startTask(createLiveActivityTask, services, NETWORK);
  return {
    ...started,
    ...services,
    services,
    actions: started.stores.actions,
    listContents: () => [...services.liveActivities.activities.values()],
    getSessions: () => started.stores.liveSessionStore.getState().sessions,
    hasFailed: () => started.task.failureStore.getState().hasFailed,
  };
}

async function launchWithActivity(services) {
  const app = await launchApp(services);
  await app.task.startActivity(AT_08_12);
  return app;
}

describe('starting', () => {
  test('the activity receives the stop, the route and the times', async () => {
    const app = await launchWithActivity();

    expect(app.listContents()).toEqual([
      {
        stopId: STOP_A.id,
        stopName: 'A',
        route: expect.objectContaining({ badge: 'NC', direction: 'to C' }),
        departsAt: Date.parse('2027-01-12T08:12'),
        clockTime: '08:12',
        endsAt: Date.parse('2027-01-12T08:17'),
      },
    ]);
  });

  test('simultaneous requests start one activity per trip', async () => {
    const app = await launchApp();

    await Promise.all([AT_08_12, AT_08_12, AT_08_20, AT_16_06].map(app.task.startActivity));

    expect(app.listContents().map(content => content.clockTime)).toEqual(['08:12', '16:06']);
  });

  test('another service date replaces the activity of the same trip', async () => {
    const app = await launchWithActivity();
    app.clock.setNow(new Date('2027-01-13T08:00'));

    await app.task.startActivity(TOMORROW_08_12);

    expect([...app.liveActivities.activities.keys()]).toEqual(['activity-2']);
  });

  test.each([
    ['tooEarly', AT_16_07, () => {}],
    ['departed', AT_08_12, app => app.clock.setNow(new Date('2027-01-12T08:12'))],
    ['disabled', AT_08_12, app => app.liveActivities.setAllowed(false)],
    ['notRunning', AT_08_12, app => app.actions.deleteRoute(ROUTE.id)],
    ['failed', AT_08_12, app => app.liveActivities.fail('start')],
  ])('the result "%s" leaves no activity or session', async (expected, departure, prepare) => {
    const app = await launchApp();
    prepare(app);

    expect(await app.task.startActivity(departure)).toBe(expected);

    expect([...app.listContents(), ...app.getSessions()]).toEqual([]);
  });

  test('an activity whose session cannot be stored is ended', async () => {
    const app = await launchApp();
    jest.spyOn(app.recordStorage, 'set').mockImplementation(() => {
      throw new Error('The disk is full.');
    });

    expect(await app.task.startActivity(AT_08_12)).toBe('failed');

    expect(app.listContents()).toEqual([]);
  });
});

describe('updating', () => {
  test.each([
    ['time', app => app.actions.saveRoute(EDITED_ROUTE), { clockTime: '08:15' }],
    ['stop order', app => app.actions.saveRoute(moveStop(ROUTE, 2, 0)), { clockTime: '08:20' }],
    ['stop name', app => app.actions.saveStop({ ...STOP_A, name: 'Gate' }), { stopName: 'Gate' }],
    [
      'route name',
      app => app.actions.saveRoute({ ...ROUTE, name: 'Harbour Loop' }),
      { route: { badge: 'HL' } },
    ],
    [
      'time format',
      app => app.stores.settingsStore.updateSettings({ use24h: false }),
      { clockTime: '8:12 AM' },
    ],
  ])('the activity follows a changed %s', async (_, change, expected) => {
    const app = await launchWithActivity();

    await change(app);
    await flushTasks();

    expect(app.listContents()).toMatchObject([expected]);
  });

  test('an irrelevant edit makes no native call', async () => {
    const app = await launchWithActivity();
    app.liveActivities.calls.length = 0;

    app.actions.saveRoute({ ...ROUTE, description: 'Term time' });
    await flushTasks();

    expect(app.liveActivities.calls).toEqual([]);
  });

  test('a failed update is reported until a retry succeeds', async () => {
    const app = await launchWithActivity();
    app.liveActivities.fail('update');
    app.actions.saveRoute(EDITED_ROUTE);
    await flushTasks();
    expect(app.hasFailed()).toBe(true);

    app.liveActivities.stopFailing();
    void app.task.requestRun();
    await flushTasks();

    expect(app.hasFailed()).toBe(false);
    expect(app.listContents()).toMatchObject([{ clockTime: '08:15' }]);
  });
});

describe('ending', () => {
  test.each([
    ['the user stops it', app => app.task.stopActivity(AT_08_12)],
    ['the route is deleted', app => app.actions.deleteRoute(ROUTE.id)],
    ['the trip is deleted', app => app.actions.saveRoute(setTrips(ROUTE, 'weekday', []))],
    ['the stop is removed', app => app.actions.saveRoute(removeStop(ROUTE, 0))],
    ['the date becomes a holiday', app => app.actions.saveHolidays([{ date: '2027-01-12' }])],
    ['the clock jumps past its end', app => app.clock.setNow(new Date('2027-01-12T08:17'))],
  ])('the activity ends when %s', async (_, change) => {
    const app = await launchWithActivity();

    await change(app);
    await flushTasks();

    expect([...app.listContents(), ...app.getSessions()]).toEqual([]);
  });

  test('a timer ends the activity 5 minutes after its changed departure', async () => {
    const clock = { getNow: () => new Date(), subscribe: () => () => {} };
    const app = await launchWithActivity(createTestServices({ clock }));
    app.actions.saveRoute(EDITED_ROUTE);

    await jest.advanceTimersByTimeAsync(13 * 60_000 + 59_000);
    expect(app.listContents()).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1000);

    expect(app.listContents()).toEqual([]);
  });

  test('a failed stop is retried at the next launch', async () => {
    const app = await launchWithActivity();
    app.liveActivities.fail('end');
    expect(await app.task.stopActivity(AT_08_12)).toBe('failed');
    app.stopTask();

    app.liveActivities.stopFailing();
    await launchApp(app.services);

    expect(app.listContents()).toEqual([]);
  });
});

describe('reconciling', () => {
  test('a session survives a relaunch', async () => {
    const app = await launchWithActivity();
    app.stopTask();

    const relaunched = await launchApp(app.services);

    expect(relaunched.getSessions()).toMatchObject([{ activityId: 'activity-1', state: 'active' }]);
    expect(relaunched.listContents()).toHaveLength(1);
  });

  test('foreground removes the session of a dismissed activity', async () => {
    const app = await launchWithActivity();
    app.liveActivities.activities.clear();

    app.lifecycle.bringToForeground();
    await flushTasks();

    expect(app.getSessions()).toEqual([]);
  });

  test('launch ends an activity whose session is unreadable', async () => {
    const app = await launchWithActivity();
    app.stopTask();
    app.recordStorage.set('liveSession/activity-1', '{"activityId":"activity-1"}');

    await launchApp(app.services);

    expect(app.listContents()).toEqual([]);
  });

  async function failListing() {
    const app = await launchWithActivity();
    app.liveActivities.fail('listActiveIds');
    app.lifecycle.bringToForeground();
    await flushTasks();
    return app;
  }

  test('a failed listing is reported', async () => {
    const app = await failListing();

    expect(app.hasFailed()).toBe(true);
  });

  test('a failed listing keeps the sessions', async () => {
    const app = await failListing();

    expect(app.getSessions()).toHaveLength(1);
  });
});
