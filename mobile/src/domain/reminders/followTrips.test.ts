import fc from 'fast-check';
import { createRouteArbitrary, SEEDED } from '../../../test/arbitraries';
import {
  buildNetwork,
  buildRoute,
  buildTrip,
  STOP_A,
  STOP_B,
  STOP_C,
} from '../../../test/builders';
import { buildReminder, replaceTimetable } from '../../../test/reminders';
import { insertStop } from '../stopEdits';
import { listAllTrips } from '../trips';
import { countRemindersLostByRemoval, followTrip, followTrips } from './followTrips';
import { planNotifications } from './notificationPlan';

const trip = buildTrip('07:30 07:45');
const route = buildRoute({ weekday: [trip] });
const network = buildNetwork({ routes: [route] });
const reminder = buildReminder(route);

function buildEditedNetwork(routeOptions, holidays = []) {
  return buildNetwork({ routes: [replaceTimetable(route, buildRoute(routeOptions))], holidays });
}

test('07:30 becomes 07:35 under a new id: a lead of 10 fires at 07:25', () => {
  const edited = buildEditedNetwork({ weekday: ['07:35 07:50', '07:44 07:59'] });
  const now = new Date('2027-01-12T07:00');

  const moved = followTrip(edited, reminder);

  const { notifications } = planNotifications(edited, [moved], { now, use24h: true, maxCount: 1 });
  expect(new Date(notifications[0].fireAt)).toEqual(new Date('2027-01-12T07:25'));
});

test('a moved reminder records its previous time', () => {
  const moved = followTrip(buildEditedNetwork({ weekday: ['07:35 07:50'] }), reminder);

  expect(moved.movedFrom).toMatchObject({ minutes: 450 });
});

test('a reminder follows its own trip over any distance', () => {
  const edited = buildEditedNetwork({
    weekday: ['07:30 07:45', buildTrip('09:00 09:15', { id: trip.id })],
  });

  expect(followTrip(edited, reminder)).toMatchObject({ tripId: trip.id, minutes: 540 });
});

test('a new trip id at the same time needs no notice', () => {
  const moved = followTrip(buildEditedNetwork({ weekday: ['07:30 07:45'] }), reminder);

  expect(moved.tripId).not.toBe(trip.id);
  expect(moved.movedFrom).toBeUndefined();
});

test('a trip exactly 15 minutes away takes the reminder', () => {
  expect(followTrip(buildEditedNetwork({ weekday: ['07:15 07:30'] }), reminder).minutes).toBe(435);
});

test.each([
  ['the nearest trip is 16 minutes away', { weekday: ['07:46 08:00'] }],
  ['two trips are equally near', { weekday: ['07:25 07:40', '07:35 07:50'] }],
  ['the near trip has another day type', { weekend: ['07:30 07:45'] }],
  [
    'the near trip runs on fewer days',
    { weekday: [buildTrip('07:31 07:45', { daysOfWeek: [3] })] },
  ],
  ['the near time is an arrival', { stops: [STOP_B, STOP_A], weekday: ['07:15 07:30'] }],
  ['its route lacks the stop', { stops: [STOP_B, STOP_C], weekday: ['07:30 07:45'] }],
  ['its trip skips the stop', { weekday: [buildTrip('- 07:45', { id: trip.id })] }],
])('a reminder is kept unchanged when %s', (_, routeOptions) => {
  expect(followTrip(buildEditedNetwork(routeOptions), reminder)).toBe(reminder);
});

test('a moved reminder returns when its trip comes back', () => {
  const otherTrip = buildTrip('07:40 07:55');
  const moved = followTrip(buildEditedNetwork({ weekday: [otherTrip] }), reminder);

  expect(followTrip(buildEditedNetwork({ weekday: [trip, otherTrip] }), moved)).toEqual(reminder);
});

test('a one-off whose date becomes a holiday moves to the holiday schedule', () => {
  const edited = buildEditedNetwork({ weekday: [trip], holiday: ['07:40 07:55'] }, [
    { date: '2027-01-12' },
  ]);

  expect(followTrip(edited, buildReminder(route, { repeat: false }))).toMatchObject({
    minutes: 460,
    dayType: 'holiday',
  });
});

test('a reminder on a loop keeps its visit when a stop is inserted before it', () => {
  const loop = buildRoute({ stops: [STOP_A, STOP_B, STOP_A], weekday: ['10:00 10:10 10:25'] });
  const edited = buildNetwork({ routes: [insertStop(loop, 0, STOP_C.id)] });

  expect(followTrip(edited, buildReminder(loop, { stopIndex: 2 }))).toMatchObject({
    stopIndex: 3,
    minutes: 625,
  });
});

test('a reminder is removed with its route', () => {
  expect(followTrips(buildNetwork(), [reminder], new Date('2027-01-12T07:00'))).toEqual([]);
});

test.each([
  ['2027-01-12T07:30:59', 1],
  ['2027-01-12T07:31:00', 0],
])('at %s, followTrips keeps %i one-off for 07:30', (time, expectedCount) => {
  const reminders = [buildReminder(route, { repeat: false })];

  expect(followTrips(network, reminders, new Date(time))).toHaveLength(expectedCount);
});

describe('countRemindersLostByRemoval on the loop A, B, C, A', () => {
  const stops = [STOP_A, STOP_B, STOP_C, STOP_A];
  const loop = buildRoute({ stops, weekday: ['10:00 10:10 10:20 10:30'] });
  const loopNetwork = buildNetwork({ routes: [route, loop] });

  test.each([
    ['the first visit of A', 0, [1, 0, 0, 0]],
    ['the only visit of B', 1, [0, 1, 0, 0]],
    ['the last visit of A', 3, [0, 0, 0, 1]],
  ])('a reminder for %s is lost only with that visit', (_, stopIndex, expectedCounts) => {
    const reminders = [buildReminder(loop, { stopIndex }), reminder];

    const counts = stops.map((_stop, index) =>
      countRemindersLostByRemoval(reminders, loop, index, loopNetwork),
    );

    expect(counts).toEqual(expectedCounts);
  });

  test('a reminder that already needs attention is not lost with another stop', () => {
    const unmatched = { ...buildReminder(loop), tripId: 'deleted', minutes: 60 };

    expect(countRemindersLostByRemoval([unmatched], loop, 1, loopNetwork)).toBe(0);
  });
});

describe('after any replacement of the timetable', () => {
  const scheduledRoute = createRouteArbitrary().filter(item => listAllTrips(item).length > 0);
  const scenarioArbitrary = fc
    .tuple(scheduledRoute, createRouteArbitrary(), fc.boolean())
    .map(([before, after, repeat]) => {
      const original = buildReminder(before, { repeat });
      const edited = buildNetwork({ routes: [replaceTimetable(before, after)] });
      return { original, edited, followed: followTrip(edited, original) };
    });

  test('a reminder stays with its stop', () => {
    const property = fc.property(scenarioArbitrary, ({ original, followed }) => {
      expect(followed.stopId).toBe(original.stopId);
    });
    fc.assert(property, SEEDED);
  });

  test('a reminder moves by at most 15 minutes', () => {
    const property = fc.property(scenarioArbitrary, ({ original, followed }) => {
      expect(Math.abs(followed.minutes - original.minutes)).toBeLessThanOrEqual(15);
    });
    fc.assert(property, SEEDED);
  });

  test('a reminder keeps its original time or records it', () => {
    const property = fc.property(scenarioArbitrary, ({ original, followed }) => {
      expect((followed.movedFrom ?? followed).minutes).toBe(original.minutes);
    });
    fc.assert(property, SEEDED);
  });

  test('followTrip is idempotent', () => {
    const property = fc.property(scenarioArbitrary, ({ edited, followed }) => {
      expect(followTrip(edited, followed)).toBe(followed);
    });
    fc.assert(property, SEEDED);
  });
});
