import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildRoute, STOP_A, STOP_B, STOP_C } from '../../../test/builders';
import { TEST_NOW } from '../../../test/createTestServices';
import { createFakeNotifier } from '../../../test/fakeNotifier';
import { createFakeClock } from '../../../test/fakes';
import { buildReminder, replaceTimetable } from '../../../test/reminders';
import { pressButton, renderScreen } from '../../../test/renderApp';
import { listAllTrips } from '../../domain/trips';

const route = buildRoute({
  weekday: ['08:12 08:30', ...[9, 10, 11, 12, 13, 14].map(hour => `${hour}:00 ${hour}:20`)],
});

async function renderWithRoute(name, params, reminders = [], notifier = undefined) {
  const { stores, navigation } = await renderScreen(name, params, {
    services: notifier && { notifier },
    seedStores({ actions, reminderStore }) {
      actions.saveRoute(route, [STOP_A, STOP_B, STOP_C]);
      reminderStore.replaceReminders(reminders);
    },
  });
  return {
    navigation,
    getReminders: () => stores.reminderStore.getState().reminders,
    replaceTrips: weekday =>
      act(async () => stores.actions.saveRoute(replaceTimetable(route, buildRoute({ weekday })))),
  };
}

function renderList(reminders = [buildReminder(route, { tripIndex: 1 })], notifier = undefined) {
  return renderWithRoute('Reminders', undefined, reminders, notifier);
}

test('without reminders, the screen says how to set one', async () => {
  await renderList([]);

  expect(screen.getByText(/^No reminders yet/)).toBeOnTheScreen();
});

test('the sheet edits the lead time and the repeat flag of the same reminder', async () => {
  const reminder = buildReminder(route, { tripIndex: 1 });
  const { getReminders } = await renderList([reminder]);

  await pressButton(/^09:00 · A/);
  await pressButton('20 min');
  fireEvent.press(screen.getByRole('switch', { name: 'Repeat' }));
  await pressButton('Save');

  expect(getReminders()).toMatchObject([
    { id: reminder.id, leadMin: 20, repeat: false, serviceDate: '2027-01-12' },
  ]);
});

describe.each(['0', ''])('with the lead time "%s"', text => {
  async function typeLeadTime() {
    const list = await renderList();
    await pressButton(/^09:00 · A/);
    fireEvent.changeText(screen.getByLabelText('Lead time in minutes'), text);
    fireEvent(screen.getByLabelText('Lead time in minutes'), 'blur');
    return list;
  }

  test('the sheet shows an error and cannot save', async () => {
    await typeLeadTime();

    expect(screen.getByText('Enter 1 to 60 minutes.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a preset replaces the text', async () => {
    await typeLeadTime();

    await pressButton('10 min');

    expect(screen.getByLabelText('Lead time in minutes')).toHaveDisplayValue('10');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

test('a deleted reminder comes back with Undo', async () => {
  const { getReminders } = await renderList();

  await pressButton('Delete the 09:00 reminder at A');
  expect(getReminders()).toEqual([]);
  await pressButton('Undo');

  expect(screen.getByText('10 min before · weekdays')).toBeOnTheScreen();
});

test("a repeating reminder shows its route's service dates", async () => {
  const serviceRanges = [{ startDate: '2027-01-04', endDate: '2027-02-12' }];

  await renderScreen('Reminders', undefined, {
    seedStores({ actions, reminderStore }) {
      actions.saveRoute({ ...route, serviceRanges }, [STOP_A, STOP_B, STOP_C]);
      reminderStore.replaceReminders([buildReminder(route, { tripIndex: 1 })]);
    },
  });

  expect(screen.getByText('10 min before · weekdays · Runs 4 Jan – 12 Feb')).toBeOnTheScreen();
});

test('over 60 notifications, a banner names the date that they cover', async () => {
  await renderList(listAllTrips(route).map((_, tripIndex) => buildReminder(route, { tripIndex })));

  expect(await screen.findByText('Reminders are set until Fri 22 Jan at 11:50')).toBeOnTheScreen();
});

test('a reminder that needs attention can move to another bus', async () => {
  const { getReminders, replaceTrips } = await renderList();
  await replaceTrips(['09:30 09:50']);
  expect(screen.getByText('Needs attention')).toBeOnTheScreen();

  await pressButton(/^09:00 · A/);
  await pressButton('Move to 09:30');
  await pressButton('Save');

  expect(getReminders()).toMatchObject([{ minutes: 570, repeat: true }]);
});

test('a reminder that needs attention leads to the departures of its stop', async () => {
  const { navigation, replaceTrips } = await renderList();
  await replaceTrips(['09:30 09:50']);
  await pressButton(/^09:00 · A/);

  await pressButton('See all buses at this stop');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'StopDetail',
    params: { stopId: STOP_A.id },
  });
});

test('a revoked permission offers the system settings', async () => {
  const notifier = createFakeNotifier(createFakeClock(TEST_NOW));
  notifier.setPermission('denied');
  await renderList(undefined, notifier);

  await pressButton('Enable in Settings');

  expect(notifier.calls).toContainEqual({ method: 'openPermissionSettings', args: [] });
});

test('a failed notification is shown', async () => {
  const notifier = createFakeNotifier(createFakeClock(TEST_NOW));
  notifier.fail('schedule');

  await renderList(undefined, notifier);

  expect(await screen.findByText('A reminder couldn’t be scheduled')).toBeOnTheScreen();
});

test('Home’s card offers the longest lead time that still fits', async () => {
  const { getReminders } = await renderWithRoute('Tabs', undefined);

  await pressButton('Remind me');
  await pressButton('Remind me 5 min before');

  expect(getReminders()).toMatchObject([{ minutes: 492, leadMin: 5 }]);
});

test('Home reports a moved reminder until it is dismissed', async () => {
  const { replaceTrips } = await renderWithRoute('Tabs', undefined, [buildReminder(route)]);
  await replaceTrips(['08:15 08:33']);
  expect(screen.getByText('Your 08:12 reminder moved to 08:15')).toBeOnTheScreen();

  await pressButton('Dismiss');

  expect(screen.queryByText(/reminder moved/)).toBeNull();
});

test('the confirmation for deleting a route counts its reminders', async () => {
  await renderWithRoute('RouteDetail', { routeId: route.id }, [buildReminder(route)]);

  await pressButton('More actions');
  await pressButton('Delete');

  expect(screen.getByText(/^You will lose 1 reminder\./)).toBeOnTheScreen();
});
