import { createMemoryServer } from '../../dev/sync/memoryServer';
import { TEST_CODE } from '../../dev/sync/testLogins';
import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { createTestServices, TEST_NOW } from '../../test/createTestServices';
import { REPLACE_OPTIONS } from '../../test/dataStores';
import { readExportText, toImportContent } from '../../test/exportFiles';
import { createFakeSyncServer } from '../../test/fakeSyncServer';
import { buildDeparture, buildReminder } from '../../test/reminders';
import { flushTasks } from '../../test/startTask';
import { EMAIL } from '../../test/syncDevices';
import { listReminderEntries } from '../domain/reminders/reminderList';
import { setTrips, shiftTrip } from '../domain/scheduleEdits';
import { removeStop } from '../domain/stopEdits';
import { openAppStores } from '../store/appStores';
import { createAppTasks, startAppTasks } from './appTasks';

const STOPS = [STOP_A, STOP_B, STOP_C];
const ROUTE = buildRoute({ stops: STOPS, weekday: ['08:26 08:30 08:40'] });
const DELAYED_ROUTE = setTrips(ROUTE, 'weekday', [shiftTrip(ROUTE.schedules[0].trips[0], 5)]);
const REMINDER = buildReminder(ROUTE);

const AT_08_26 = Date.parse('2027-01-12T08:26');
const AT_08_31 = Date.parse('2027-01-12T08:31');

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

async function launchApp(services = createTestServices()) {
  const stores = await openAppStores(services);
  const tasks = createAppTasks(services, stores);
  const stopTasks = startAppTasks(tasks);
  await flushTasks();
  return {
    ...stores,
    ...tasks,
    services,
    stopTasks,
    getReminders: () => stores.reminderStore.getState().reminders,
    /** Returns the next departure as each output outside the app has it. */
    getOutputs: () => ({
      notification: services.notifier.getPending()[0]?.title,
      widget: services.widgetPublisher.snapshots.get(STOP_A.id)?.rows[0]?.departsAt,
      liveActivity: [...services.liveActivities.activities.values()][0]?.departsAt,
    }),
  };
}

/** Launches an app with a reminder, a widget and a Live Activity for the 08:26 at stop A. */
async function launchRiderApp(services?) {
  const app = await launchApp(services);
  app.actions.saveRoute(ROUTE, STOPS);
  app.actions.setFavorite(STOP_A.id, true);
  app.reminderStore.saveReminder(REMINDER);
  await app.liveActivityTask.startActivity(buildDeparture(ROUTE));
  await flushTasks();
  return app;
}

async function syncInOrder(...apps) {
  for (const { syncTask } of apps) {
    await Promise.all([syncTask.syncNow(), flushTasks()]);
    await flushTasks();
  }
}

async function launchSyncedApps() {
  const server = createMemoryServer();
  const createServices = () =>
    createTestServices({ syncServer: createFakeSyncServer(server.fetch) });
  const phone = await launchRiderApp(createServices());
  const tablet = await launchApp(createServices());
  for (const { syncTask } of [phone, tablet]) {
    await syncTask.requestCode(EMAIL);
    await syncTask.signIn(await syncTask.verifyCode(EMAIL, TEST_CODE), 'merge');
  }
  await syncInOrder(phone, tablet);
  return { phone, tablet };
}

describe('a pull', () => {
  test('of a changed time moves the notification, the widget and the Live Activity', async () => {
    const { phone, tablet } = await launchSyncedApps();

    tablet.actions.saveRoute(DELAYED_ROUTE);
    await syncInOrder(tablet, phone);

    expect(phone.getOutputs()).toEqual({
      notification: '08:31 · North Campus',
      widget: AT_08_31,
      liveActivity: AT_08_31,
    });
  });

  test('of a deleted route removes the notification, the widget and the Live Activity', async () => {
    const { phone, tablet } = await launchSyncedApps();

    tablet.actions.deleteRoute(ROUTE.id);
    await syncInOrder(tablet, phone);

    expect(phone.getOutputs()).toEqual({});
  });

  test('of a route without the stop of a reminder lists the reminder without a departure', async () => {
    const { phone, tablet } = await launchSyncedApps();

    tablet.actions.saveRoute(removeStop(ROUTE, 0));
    await syncInOrder(tablet, phone);

    const { network } = phone.networkStore.getState();
    expect(listReminderEntries(network, phone.getReminders(), TEST_NOW)).toMatchObject([
      { reminder: REMINDER, departure: undefined },
    ]);
  });

  test('of a route whose stop has returned schedules its reminder again', async () => {
    const { phone, tablet } = await launchSyncedApps();
    tablet.actions.saveRoute(removeStop(ROUTE, 0));
    await syncInOrder(tablet, phone);

    tablet.actions.saveRoute(ROUTE);
    await syncInOrder(tablet, phone);

    expect(phone.getOutputs().notification).toBe('08:26 · North Campus');
  });
});

test('Undo restores a reminder after the server has acknowledged the deletion', async () => {
  const { phone } = await launchSyncedApps();
  const undo = phone.actions.deleteRoute(ROUTE.id);
  await syncInOrder(phone);

  undo();
  await syncInOrder(phone);

  expect(phone.getReminders()).toEqual([REMINDER]);
});

test('removing a stop on this device deletes its reminder', async () => {
  const app = await launchRiderApp();

  app.actions.saveRoute(removeStop(ROUTE, 0));

  expect(app.getReminders()).toEqual([]);
});

test('"Keep both" leaves every output on the original route', async () => {
  const app = await launchRiderApp();
  const content = toImportContent(buildNetwork({ routes: [DELAYED_ROUTE] }));

  app.actions.importContent(content, { ...REPLACE_OPTIONS, clashResolution: 'keepBoth' });
  await flushTasks();

  expect(app.getOutputs()).toEqual({
    notification: '08:26 · North Campus',
    widget: AT_08_26,
    liveActivity: AT_08_26,
  });
});

test('restoring a replaced route from Recently deleted moves its reminder back', async () => {
  const { actions, deletedRoutesStore, getReminders } = await launchRiderApp();
  actions.importContent(
    toImportContent(buildNetwork({ routes: [DELAYED_ROUTE] })),
    REPLACE_OPTIONS,
  );
  const [{ id }] = deletedRoutesStore.getState().entries;

  actions.importContent(readExportText(deletedRoutesStore.readExport(id)), REPLACE_OPTIONS, id);

  expect(getReminders()).toEqual([REMINDER]);
});

test('after a kill between the commits of a route and its reminder, launch moves the reminder', async () => {
  const app = await launchRiderApp();
  app.stopTasks();
  app.actions.saveRoute(DELAYED_ROUTE);

  const relaunchedApp = await launchApp(app.services);

  expect(relaunchedApp.getReminders()).toMatchObject([
    { minutes: 511, movedFrom: { minutes: 506 } },
  ]);
});

test('a time zone change keeps the wall-clock time of the Live Activity', async () => {
  const app = await launchRiderApp();

  setTimeZone('Atlantic/Azores');
  app.services.clock.setNow(TEST_NOW);
  await flushTasks();

  expect(app.getOutputs().liveActivity).toBe(Date.parse('2027-01-12T09:26Z'));
});
