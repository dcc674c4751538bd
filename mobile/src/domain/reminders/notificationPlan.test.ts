import { format } from 'date-fns/format';
import fc from 'fast-check';
import { createNetworkArbitrary, SEEDED } from '../../../test/arbitraries';
import { buildNetwork, buildRoute, buildTrip, STOP_A } from '../../../test/builders';
import { buildReminder } from '../../../test/reminders';
import { findNextDepartures } from '../departures';
import { listAllTrips } from '../trips';
import { getNotificationStopId, planNotifications } from './notificationPlan';

function buildPlan(network, reminders, time = '2027-01-12T08:06', maxCount = 60) {
  return planNotifications(network, reminders, { now: new Date(time), use24h: true, maxCount });
}

function listFireTimes(route, reminderOptions, { time = undefined, holidays = [] } = {}) {
  const network = buildNetwork({ routes: [route], holidays });
  const { notifications } = buildPlan(network, [buildReminder(route, reminderOptions)], time);
  return notifications.map(({ fireAt }) => format(fireAt, 'MM-dd HH:mm'));
}

test('a one-off reminder has one notification, with the clock time in its text', () => {
  const route = buildRoute({ weekday: ['08:26 08:40'] });
  const reminder = buildReminder(route, { repeat: false });

  const { notifications } = buildPlan(buildNetwork({ routes: [route] }), [reminder]);

  expect(notifications).toEqual([
    {
      id: `reminder_${STOP_A.id}_${reminder.id}_2027-01-12`,
      fireAt: new Date('2027-01-12T08:16').getTime(),
      title: '08:26 · North Campus',
      body: 'Leaves in 10 min from A · to B',
    },
  ]);
});

test('two reminders that moved to one trip give one notification per date', () => {
  const route = buildRoute({ weekday: ['08:26 08:40'] });
  const reminders = [buildReminder(route), buildReminder(route)];

  expect(buildPlan(buildNetwork({ routes: [route] }), reminders).notifications).toHaveLength(10);
});

test('the text of an arrival says so', () => {
  const route = buildRoute({ weekday: ['08:26 08:40'] });
  const reminder = buildReminder(route, { stopIndex: 1 });

  const [notification] = buildPlan(buildNetwork({ routes: [route] }), [reminder]).notifications;

  expect(notification).toMatchObject({ body: 'Arrives in 10 min at B' });
});

test('a repeating reminder fires on each date of 14 days that its trip runs', () => {
  const trip = buildTrip('07:30 07:45', { daysOfWeek: [1, 2] });

  const times = listFireTimes(
    buildRoute({ weekday: [trip] }),
    {},
    { holidays: [{ date: '2027-01-18' }] },
  );

  expect(times).toEqual(['01-19 07:20', '01-25 07:20', '01-26 07:20']);
});

test('a repeating reminder with no occurrence within 14 days gets its next one', () => {
  const serviceRanges = [{ startDate: '2027-09-04', endDate: '2027-12-17' }];

  expect(listFireTimes(buildRoute({ weekday: ['07:30 07:45'], serviceRanges }), {})).toEqual([
    '09-06 07:20',
  ]);
});

test('Friday’s 25:30 fires early on Saturday', () => {
  const route = buildRoute({ weekday: ['25:30 25:45'] });

  expect(listFireTimes(route, {}, { time: '2027-01-16T01:00' })[0]).toBe('01-16 01:20');
});

test('the lead time is elapsed time across a clock change', () => {
  setTimeZone('Europe/Berlin');
  const route = buildRoute({ weekend: ['03:05 03:20'] });

  expect(listFireTimes(route, {}, { time: '2027-03-28T00:00' })[0]).toBe('03-28 01:55');
});

test('over the limit, the plan keeps the nearest and says how far it reaches', () => {
  const route = buildRoute({ weekday: [9, 10, 11, 12, 13, 14, 15].map(h => `${h}:00 ${h}:20`) });
  const reminders = listAllTrips(route).map((_, tripIndex) => buildReminder(route, { tripIndex }));

  const { notifications, coveredUntil } = buildPlan(buildNetwork({ routes: [route] }), reminders);

  expect(notifications).toHaveLength(60);
  expect(new Date(notifications[0].fireAt)).toEqual(new Date('2027-01-12T08:50'));
  expect(new Date(coveredUntil)).toEqual(new Date('2027-01-22T11:50'));
});

test('getNotificationStopId ignores an id of another kind', () => {
  expect(getNotificationStopId('countdown')).toBeUndefined();
});

describe('for any network', () => {
  const NOW = '2027-01-12T01:30';
  const listReminders = network =>
    [...network.routes.values()].flatMap(route =>
      listAllTrips(route).map((_, tripIndex) => buildReminder(route, { tripIndex })),
    );

  test('a limited plan is the start of the full plan, in any order of the reminders', () => {
    fc.assert(
      fc.property(createNetworkArbitrary(), fc.integer({ min: 1, max: 60 }), (network, limit) => {
        const reminders = listReminders(network);
        const all = buildPlan(network, reminders, NOW, Infinity).notifications;

        const limited = buildPlan(network, [...reminders].reverse(), NOW, limit);

        expect(limited.notifications).toEqual(all.slice(0, limit));
        expect(limited.coveredUntil !== undefined).toBe(all.length > limit);
      }),
      { ...SEEDED, numRuns: 50 },
    );
  });

  test('notification ids are unique', () => {
    fc.assert(
      fc.property(createNetworkArbitrary(), network => {
        const { notifications } = buildPlan(network, listReminders(network), NOW, Infinity);

        expect(new Set(notifications.map(({ id }) => id)).size).toBe(notifications.length);
      }),
      { ...SEEDED, numRuns: 50 },
    );
  });

  test('a reminder fires before exactly the departures that its stop lists', () => {
    const now = new Date(NOW);
    const isInRange = fireAt => fireAt > now && fireAt <= new Date('2027-01-26T01:30');
    fc.assert(
      fc.property(createNetworkArbitrary(), network => {
        for (const reminder of listReminders(network).slice(0, 4)) {
          const filter = time =>
            time.trip.id === reminder.tripId &&
            time.stopIndex === (reminder.stopIndex ?? time.stopIndex);
          const query = { now, limit: 99, dayCount: 15, filter };
          const expected = findNextDepartures(network, reminder.stopId, query)
            .map(({ departsAt }) => [reminder.stopId, departsAt - 600_000])
            .filter(([, fireAt]) => isInRange(fireAt));

          const actual = buildPlan(network, [reminder], NOW)
            .notifications.filter(({ fireAt }) => isInRange(fireAt))
            .map(({ id, fireAt }) => [getNotificationStopId(id), fireAt]);

          expect(actual).toEqual(expected);
        }
      }),
      SEEDED,
    );
  });
});
