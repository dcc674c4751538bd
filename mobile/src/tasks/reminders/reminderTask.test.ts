import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../../test/builders';
import { createTestServices, TEST_NOW } from '../../../test/createTestServices';
import { REPLACE_OPTIONS } from '../../../test/dataStores';
import { toImportContent } from '../../../test/exportFiles';
import { createFakeLifecycle } from '../../../test/fakeLifecycle';
import { createFakeNotifier } from '../../../test/fakeNotifier';
import { createFakeClock } from '../../../test/fakes';
import { buildReminder, replaceTimetable } from '../../../test/reminders';
import { removeStop } from '../../domain/stopEdits';
import { openAppStores } from '../../store/appStores';
import { createReminderTask, topUpReminders } from './reminderTask';

const stops = [STOP_A, STOP_B, STOP_C];
const route = buildRoute({ stops, weekday: ['08:26 08:30 08:40'] });
const toContent = version => toImportContent(buildNetwork({ routes: [version] }));
const flushTask = () => jest.runAllTimersAsync();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Launches with one stored reminder, and clears the calls that the launch made. */
async function launchApp(reminder = buildReminder(route)) {
  const clock = createFakeClock(TEST_NOW);
  const notifier = createFakeNotifier(clock);
  const lifecycle = createFakeLifecycle();
  const services = createTestServices({ clock, notifier, lifecycle });
  const stores = await openAppStores(services);
  stores.actions.saveRoute(route, stops);
  stores.reminderStore.saveReminder(reminder);
  const task = createReminderTask(services, stores);
  const stopTask = task.start();
  await flushTask();
  notifier.calls.length = 0;
  return {
    ...stores,
    ...{ clock, notifier, lifecycle, services, task, stopTask, reminder },
    getReminders: () => stores.reminderStore.getState().reminders,
    countCalls: method => notifier.calls.filter(call => call.method === method).length,
  };
}

test('launch schedules 14 days of a stored reminder', async () => {
  const { notifier } = await launchApp();

  expect(notifier.getPending()).toHaveLength(10);
});

test('an edit that changes no notification makes no native call', async () => {
  const { actions, notifier } = await launchApp();

  actions.saveRoute({ ...route, color: '#0a7f58' });
  await flushTask();

  expect(notifier.calls).toEqual([]);
});

test.each([
  ['an edit', app => app.actions.saveRoute({ ...route, color: '#0a7f58' })],
  ['a return to the foreground', app => app.lifecycle.bringToForeground()],
])('%s that leaves the status unchanged notifies no subscriber of it', async (_, change) => {
  const app = await launchApp();
  const listener = jest.fn();
  app.task.statusStore.subscribe(listener);

  change(app);
  await flushTask();

  expect(listener).not.toHaveBeenCalled();
});

test('a new holiday cancels only the notification of its date', async () => {
  const { actions, countCalls } = await launchApp();

  actions.saveHolidays([{ date: '2027-01-13' }]);
  await flushTask();

  expect([countCalls('cancel'), countCalls('schedule')]).toEqual([1, 0]);
});

test('the time format applies to pending notifications', async () => {
  const { settingsStore, notifier } = await launchApp();

  await settingsStore.updateSettings({ use24h: false });
  await flushTask();

  expect(notifier.getPending()[0].title).toBe('8:26 AM · North Campus');
});

test('a return to the foreground schedules every notification again', async () => {
  const { lifecycle, countCalls } = await launchApp();

  lifecycle.bringToForeground();
  await flushTask();

  expect(countCalls('schedule')).toBe(10);
});

test('a return to the foreground reads the permission', async () => {
  const { lifecycle, notifier, task } = await launchApp();
  notifier.setPermission('denied');

  lifecycle.bringToForeground();
  await flushTask();

  expect(task.statusStore.getState().permission).toBe('denied');
});

test('after a time zone change, notifications keep their wall-clock time', async () => {
  const { clock, notifier } = await launchApp();

  setTimeZone('America/New_York');
  clock.setNow(new Date('2027-01-12T12:00Z'));
  await flushTask();

  expect(notifier.getPending()[0].fireAt).toEqual(new Date('2027-01-12T13:16Z'));
});

async function renameRouteWithOneFailure() {
  const { actions, notifier, task } = await launchApp();
  notifier.fail('schedule', ([id]) => String(id).endsWith('2027-01-12'));

  actions.saveRoute({ ...route, name: 'Express' });
  await flushTask();
  return { notifier, task };
}

test('one failed notification blocks no other', async () => {
  const { notifier } = await renameRouteWithOneFailure();

  expect(notifier.getPending().filter(({ title }) => title.endsWith('Express'))).toHaveLength(9);
});

test('a failed notification is reported', async () => {
  const { task } = await renameRouteWithOneFailure();

  expect(task.statusStore.getState().hasFailure).toBe(true);
});

test('a successful retry clears the failure', async () => {
  const { notifier, task } = await renameRouteWithOneFailure();

  notifier.stopFailing();
  void task.recreateNotifications();
  await flushTask();

  expect(task.statusStore.getState().hasFailure).toBe(false);
});

test('a one-off is delivered once', async () => {
  const { clock, notifier } = await launchApp(buildReminder(route, { repeat: false }));

  clock.setNow(new Date('2027-01-12T08:27'));
  await flushTask();

  expect(notifier.getDelivered()).toHaveLength(1);
});

test('a one-off is deleted after its departure', async () => {
  const { clock, getReminders } = await launchApp(buildReminder(route, { repeat: false }));

  clock.setNow(new Date('2027-01-12T08:27'));
  await flushTask();

  expect(getReminders()).toEqual([]);
});

test('deleting a route removes its reminders and notifications', async () => {
  const { actions, notifier, getReminders } = await launchApp();

  actions.deleteRoute(route.id);
  await flushTask();

  expect([getReminders(), notifier.getPending()]).toEqual([[], []]);
});

test.each([
  ['a deletion', actions => actions.deleteRoute(route.id)],
  [
    'an import that removes the stop',
    actions => actions.importContent(toContent(removeStop(route, 0)), REPLACE_OPTIONS),
  ],
  [
    'an import that moves the trip',
    actions => {
      const moved = replaceTimetable(route, buildRoute({ stops, weekday: ['08:31 08:35 08:45'] }));
      return actions.importContent(toContent(moved), REPLACE_OPTIONS);
    },
  ],
])('Undo of %s restores the reminder', async (_, runEdit) => {
  const { actions, notifier, getReminders, reminder } = await launchApp();
  const undo = runEdit(actions);
  await flushTask();
  expect(getReminders()).not.toEqual([reminder]);

  undo();
  await flushTask();

  expect(getReminders()).toEqual([reminder]);
  expect(notifier.getPending()).toHaveLength(10);
});

test('importing a deleted route does not restore its reminders', async () => {
  const { actions, getReminders } = await launchApp();
  actions.deleteRoute(route.id);

  actions.importContent(toContent(route), REPLACE_OPTIONS);

  expect(getReminders()).toEqual([]);
});

test('notifications follow an edit although the reminder write fails', async () => {
  const { actions, notifier, reminderStore } = await launchApp();
  jest.spyOn(reminderStore, 'replaceReminders').mockImplementation(() => {
    throw new Error('The disk is full.');
  });

  actions.saveRoute(replaceTimetable(route, buildRoute({ stops, weekday: ['08:31 08:35 08:45'] })));
  await flushTask();

  expect(notifier.getPending()[0].title).toBe('08:31 · North Campus');
});

describe('topUpReminders', () => {
  const DELIVERY_TIME = new Date('2027-01-12T08:16');

  test('with no app running, it opens the stores and adds the next date', async () => {
    const { stopTask, clock, services, notifier, countCalls } = await launchApp();
    stopTask();
    clock.setNow(DELIVERY_TIME);

    await topUpReminders(services);

    expect(countCalls('schedule')).toBe(1);
    expect(notifier.getPending().at(-1).fireAt).toEqual(new Date('2027-01-26T08:16'));
  });

  test('beside the running app, it does not open the storage again', async () => {
    const { services } = await launchApp();
    const getAllKeys = jest.spyOn(services.recordStorage, 'getAllKeys');

    await topUpReminders(services);

    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test('two at once schedule each notification once', async () => {
    const { stopTask, clock, services, countCalls } = await launchApp();
    stopTask();
    clock.setNow(DELIVERY_TIME);

    await Promise.all([topUpReminders(services), topUpReminders(services)]);

    expect(countCalls('schedule')).toBe(1);
  });

  test('it does not cancel a due notification that the system has yet to deliver', async () => {
    const { stopTask, services, countCalls } = await launchApp();
    stopTask();

    await topUpReminders({ ...services, clock: createFakeClock(DELIVERY_TIME) });

    expect(countCalls('cancel')).toBe(0);
  });
});
