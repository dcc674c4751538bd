import fc from 'fast-check';
import { createRouteArbitrary, SEEDED } from '../../../test/arbitraries';
import { buildId, buildRoute, buildTrip, STOP_A, STOP_B, STOP_C } from '../../../test/builders';
import { DAY_TYPES } from '../model';
import { getTrips } from '../trips';
import { copyRoute } from './importPlan';
import { compareRoutes, compareStops } from './routeChanges';

const TRIP_ID = buildId(10);
const LOCAL_OPTIONS = { weekday: [buildTrip('07:00 07:10', { id: TRIP_ID })] };
const TERM = [{ startDate: '2027-01-05', endDate: '2027-03-26' }];

test.each([
  ['a new name', { name: 'South' }, [{ kind: 'name', previousName: 'North Campus' }]],
  ['a new colour', { color: '#000000' }, [{ kind: 'color' }]],
  ['a new description', { description: 'Term only' }, [{ kind: 'description' }]],
  ['service dates', { serviceRanges: TERM }, [{ kind: 'serviceRanges', serviceRanges: TERM }]],
  [
    'an inserted stop, with the other times unchanged',
    { stops: [STOP_A, STOP_C, STOP_B], weekday: ['07:00 07:05 07:10'] },
    [{ kind: 'stopsAdded', stopIds: [STOP_C.id] }],
  ],
  [
    'a second visit to a stop',
    { stops: [STOP_A, STOP_B, STOP_A], weekday: ['07:00 07:10 07:20'] },
    [{ kind: 'stopsAdded', stopIds: [STOP_A.id] }],
  ],
  [
    'one stop in exchange for another',
    { stops: [STOP_A, STOP_C] },
    [
      { kind: 'stopsAdded', stopIds: [STOP_C.id] },
      { kind: 'stopsRemoved', stopIds: [STOP_B.id] },
    ],
  ],
  [
    'reordered stops',
    { stops: [STOP_B, STOP_A] },
    [{ kind: 'stopOrder' }, { kind: 'tripsChanged', dayType: 'weekday', tripCount: 1 }],
  ],
  [
    'a trip on fewer days',
    { weekday: [buildTrip('07:00 07:10', { id: TRIP_ID, daysOfWeek: [3] })] },
    [{ kind: 'tripsChanged', dayType: 'weekday', tripCount: 1 }],
  ],
  [
    'trips of another day type',
    { weekday: undefined, weekend: ['07:00 07:10', '08:00 08:10'] },
    [
      { kind: 'tripsRemoved', dayType: 'weekday', tripCount: 1 },
      { kind: 'tripsAdded', dayType: 'weekend', tripCount: 2 },
    ],
  ],
])('compareRoutes reports %s', (_, overrides, expected) => {
  const incoming = buildRoute({ ...LOCAL_OPTIONS, ...overrides });

  expect(compareRoutes({ local: buildRoute(LOCAL_OPTIONS), incoming })).toEqual(expected);
});

test('compareRoutes reports a generator rule that is the only difference', () => {
  const local = buildRoute(LOCAL_OPTIONS);
  const generatorRule = { first: 420, last: 420, intervalMin: 15, offsets: [0, 10] };
  const incoming = { ...local, schedules: [{ ...local.schedules[0], generatorRule }] };

  expect(compareRoutes({ local, incoming })).toEqual([{ kind: 'generatorRule' }]);
});

test('new ids and timestamps are not changes', () => {
  const property = fc.property(createRouteArbitrary(), local => {
    const incoming = { ...copyRoute(local), updatedAt: '2030-01-01T00:00:00.000Z' };

    expect(compareRoutes({ local, incoming })).toEqual([]);
  });
  fc.assert(property, SEEDED);
});

test('added trips minus removed trips equals the difference in trip count', () => {
  const property = fc.property(
    createRouteArbitrary(),
    createRouteArbitrary(),
    (local, incoming) => {
      const changes = compareRoutes({ local, incoming });
      const countTrips = (kind, dayType) =>
        changes.find(change => change.kind === kind && change.dayType === dayType)?.tripCount ?? 0;

      for (const dayType of DAY_TYPES) {
        expect(countTrips('tripsAdded', dayType) - countTrips('tripsRemoved', dayType)).toBe(
          getTrips(incoming, dayType).length - getTrips(local, dayType).length,
        );
      }
    },
  );
  fc.assert(property, SEEDED);
});

test.each([
  [{ name: 'Gate' }, { kind: 'stopsRenamed', renames: [{ previousName: 'A', name: 'Gate' }] }],
  [{ lat: 52.001 }, { kind: 'stopsMoved', moves: [{ name: 'A', meters: expect.closeTo(111, 0) }] }],
  [{ note: 'Bay 2' }, { kind: 'stopNotes', stopIds: [STOP_A.id] }],
])('compareStops reports %j', (overrides, expected) => {
  expect(compareStops([{ local: STOP_A, incoming: { ...STOP_A, ...overrides } }])).toEqual([
    expected,
  ]);
});
