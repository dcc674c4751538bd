import fc from 'fast-check';
import { SEEDED } from '../../test/arbitraries';
import { buildNetwork, buildRoute, buildStop, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { EMPTY_NETWORK, type Network } from './network';
import type { Route } from './model';
import {
  appendVisit,
  applyRouteDetails,
  createRouteDraft,
  describeVisitRemoval,
  estimateNewVisits,
  findEstimableIndexes,
  listReusableStops,
  listUnsavedStops,
  moveVisit,
  removeVisit,
  suggestStopName,
  updateDraftStop,
  type RouteDraft,
} from './routeDraft';

const ROUTE = buildRoute({
  stops: [STOP_A, STOP_B, STOP_C],
  weekday: ['07:00 07:10 07:20', '08:00 08:10 08:20'],
});
const NETWORK = buildNetwork({ routes: [ROUTE] });
const DRAFT = createRouteDraft(NETWORK, ROUTE);
const NEW_STOP = buildStop({ name: 'New', lat: 52.005 });

function createDraft(route: Route): RouteDraft {
  return createRouteDraft(buildNetwork({ routes: [route] }), route);
}

function describeRemoval(network: Network, stopIndex: number): string {
  const [route] = network.routes.values();
  return describeVisitRemoval(network, createRouteDraft(network, route), stopIndex);
}

test('applyRouteDetails trims the text and omits blank optional fields', () => {
  const details = { name: ' Loop ', direction: ' ', description: ' Free ', color: '#000000' };

  expect(applyRouteDetails(ROUTE, details)).toMatchObject({
    name: 'Loop',
    direction: undefined,
    description: 'Free',
    color: '#000000',
  });
});

test('suggestStopName skips a number whose name is in use', () => {
  expect(suggestStopName(appendVisit(DRAFT, buildStop({ name: 'Stop 5' })))).toBe('Stop 6');
});

test('moving a timed visit past another sets hasReassignedTimes', () => {
  expect(moveVisit(DRAFT, 2, 0).hasReassignedTimes).toBe(true);
});

test('moving a visit without times does not set hasReassignedTimes', () => {
  expect(moveVisit(appendVisit(DRAFT, NEW_STOP), 3, 1).hasReassignedTimes).toBe(false);
});

test('estimateNewVisits fills a new visit from the distances', () => {
  const draft = estimateNewVisits(moveVisit(appendVisit(DRAFT, NEW_STOP), 3, 1));

  expect(draft.route.schedules[0].trips[0].stopMinutes).toEqual([420, 425, 430, 440]);
});

test('a stored visit that every trip skips is not estimable', () => {
  const route = buildRoute({ stops: [STOP_A, STOP_B, STOP_C], weekday: ['07:00 - 07:20'] });

  expect(findEstimableIndexes(appendVisit(createDraft(route), NEW_STOP))).toEqual([3]);
});

test('no visit is estimable while a stop record is missing', () => {
  const draft = createRouteDraft(buildNetwork({ routes: [ROUTE], stops: [STOP_A] }), ROUTE);

  expect(findEstimableIndexes(appendVisit(draft, NEW_STOP))).toEqual([]);
});

test('listUnsavedStops returns only the edited and the new stops', () => {
  const draft = appendVisit(updateDraftStop(DRAFT, { ...STOP_B, name: 'Gate' }), NEW_STOP);

  expect(listUnsavedStops(NETWORK, draft).map(stop => stop.name)).toEqual(['Gate', 'New']);
});

test('listUnsavedStops returns the stops that were deleted after the draft was created', () => {
  expect(listUnsavedStops(EMPTY_NETWORK, DRAFT)).toEqual([STOP_A, STOP_B, STOP_C]);
});

test('listReusableStops returns each stop once, the first stop of the route first', () => {
  const draft = createRouteDraft(NETWORK, buildRoute({ stops: [STOP_C, STOP_B, STOP_C] }));

  expect(listReusableStops(NETWORK, draft).map(stop => stop.name)).toEqual(['C', 'A', 'B']);
});

describe('describeVisitRemoval', () => {
  test('counts the lost times', () => {
    expect(describeRemoval(NETWORK, 1)).toBe('2 times will be lost.');
  });

  test('includes the schedules when one stop would remain', () => {
    const network = buildNetwork({ routes: [buildRoute({ weekday: ['07:00 07:10'] })] });

    expect(describeRemoval(network, 0)).toBe(
      '2 times will be lost. A timetable needs at least 2 stops, so 1 schedule will be deleted too.',
    );
  });

  test('includes a schedule whose only times are at the visit', () => {
    const route = buildRoute({ stops: [STOP_A, STOP_B, STOP_C], weekend: ['07:00 - -'] });

    expect(describeRemoval(buildNetwork({ routes: [route] }), 0)).toBe(
      '1 time will be lost. 1 schedule with no other times will be deleted too.',
    );
  });

  test('names a favourite stop that would be deleted', () => {
    expect(describeRemoval(buildNetwork({ routes: [ROUTE], favoriteIds: [STOP_B.id] }), 1)).toBe(
      '2 times will be lost. No other route uses your favourite stop B, so it will be deleted.',
    );
  });

  test.each([
    ['another route', [buildRoute(), buildRoute()]],
    ['another visit', [buildRoute({ stops: [STOP_A, STOP_B, STOP_A] })]],
  ])('omits a favourite stop that %s uses', (_, routes) => {
    expect(describeRemoval(buildNetwork({ routes, favoriteIds: [STOP_A.id] }), 0)).toBe(
      'No times will be lost.',
    );
  });
});

test('after any edits, visits match stopIds and have unique keys', () => {
  const edits = fc.array(fc.tuple(fc.constantFrom('append', 'move', 'remove'), fc.nat(), fc.nat()));
  fc.assert(
    fc.property(edits, operations => {
      const { visits, route } = operations.reduce((draft, [operation, first, second]) => {
        const visitCount = draft.visits.length;
        if (operation === 'append' || visitCount === 0) {
          return appendVisit(draft, [STOP_A, NEW_STOP][first % 2]);
        }
        return operation === 'move'
          ? moveVisit(draft, first % visitCount, second % visitCount)
          : removeVisit(draft, first % visitCount);
      }, DRAFT);

      expect(visits.map(visit => visit.stopId)).toEqual(route.stopIds);
      expect(new Set(visits.map(visit => visit.key)).size).toBe(visits.length);
    }),
    SEEDED,
  );
});
