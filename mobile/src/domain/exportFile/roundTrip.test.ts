import fc from 'fast-check';
import { createRouteArbitrary, SEEDED } from '../../../test/arbitraries';
import {
  buildId,
  buildNetwork,
  buildRoute,
  buildStop,
  buildTrip,
  STOP_A,
  STOP_B,
  STOP_C,
} from '../../../test/builders';
import { openTestStores, REPLACE_OPTIONS } from '../../../test/dataStores';
import { exportNetwork, toImportContent } from '../../../test/exportFiles';
import { listDates } from '../dates';
import { MAX_FILE_BYTES } from '../limits';
import type { Route } from '../model';
import { getRouteStops, type Network } from '../network';
import { applyRouteDetails, getRouteDetails } from '../routeDraft';
import { setTrips } from '../scheduleEdits';
import { runSteps } from '../steps';
import { insertStop, moveStop, removeStop } from '../stopEdits';
import { estimateStopTimes, suggestOffsets } from '../timeEstimates';
import { getTrips } from '../trips';
import { buildImportPreview } from './importPreview';

/** 5,800 km from the other stops, like a stop with a mistyped latitude. */
const DISTANT_STOP = buildStop({ lat: 0 });
const STOPS = [STOP_A, STOP_B, STOP_C, DISTANT_STOP];
const STOPS_BY_ID = new Map(STOPS.map(stop => [stop.id, stop]));

function addGeneratorRule(route: Route): Route {
  const offsets = suggestOffsets(route, 'weekday', getRouteStops(STOPS_BY_ID, route));
  const rule = { first: 420, last: 540, intervalMin: 30, offsets };
  return setTrips(route, 'weekday', getTrips(route, 'weekday'), rule);
}

function insertEstimatedStop(route: Route, stopIndex: number, stopId: string): Route {
  const edited = insertStop(route, stopIndex, stopId);
  return estimateStopTimes(edited, [stopIndex], getRouteStops(STOPS_BY_ID, edited));
}

function reimportRoute(route: Route): Route {
  return toImportContent(buildNetwork({ routes: [route], stops: STOPS })).routes[0];
}

function listReimportChanges(network: Network) {
  const { routes } = runSteps(buildImportPreview(network, toImportContent(network)));
  return routes.flatMap(({ changes }) => changes);
}

test('a generator rule imports after an estimate for a distant stop', () => {
  const route = addGeneratorRule(buildRoute({ weekday: ['07:00 07:10'] }));

  const edited = insertEstimatedStop(route, 2, DISTANT_STOP.id);

  expect(reimportRoute(edited)).toEqual(edited);
});

test('a route with a generator rule imports unchanged after any stop edits', () => {
  const editArbitrary = fc.record({
    kind: fc.constantFrom('insert', 'move', 'remove'),
    indexes: fc.tuple(fc.nat(), fc.nat()),
    stop: fc.constantFrom(...STOPS),
  });
  const applyEdit = (route: Route, { kind, indexes, stop }): Route => {
    const [index, toIndex] = indexes.map(value => value % Math.max(route.stopIds.length, 1));
    if (kind === 'insert' || route.stopIds.length === 0) {
      return insertEstimatedStop(route, indexes[0] % (route.stopIds.length + 1), stop.id);
    }
    return kind === 'move' ? moveStop(route, index, toIndex) : removeStop(route, index);
  };
  const property = fc.property(createRouteArbitrary(), fc.array(editArbitrary), (route, edits) => {
    const edited = edits.reduce(applyEdit, addGeneratorRule(route));

    expect(reimportRoute(edited)).toEqual(edited);
  });
  fc.assert(property, SEEDED);
});

test('a route whose stop record is missing imports with "Unknown stop"', () => {
  const network = buildNetwork({ routes: [buildRoute()], stops: [STOP_A] });

  expect(toImportContent(network).stops.get(STOP_B.id).name).toBe('Unknown stop');
});

test.each([
  ['a combining accent', 'Cafe\u0301'],
  ['a Bengali letter that normalisation decomposes', 'ন\u09dfা'],
  ['a lone surrogate', 'Gate \ud83d'],
  ['a NUL', 'Gate\u0000'],
])('saved text with %s imports without a change', (_, text) => {
  const { actions, getNetwork } = openTestStores();
  const route = buildRoute();
  const details = { ...getRouteDetails(route), name: text, direction: text };

  actions.saveRoute(applyRouteDetails(route, details), [{ ...STOP_A, name: text }, STOP_B]);

  expect(listReimportChanges(getNetwork())).toEqual([]);
});

test('a stop that is renamed with a combining accent imports without a change', () => {
  const { actions, getNetwork } = openTestStores(buildNetwork({ routes: [buildRoute()] }));

  actions.saveStop({ ...STOP_A, name: 'Cafe\u0301' });

  expect(listReimportChanges(getNetwork())).toEqual([]);
});

test('routes from two files that share schedule and trip ids export as one valid file', () => {
  const route = buildRoute({ weekday: ['07:00 07:10'] });
  const { actions, getNetwork } = openTestStores(buildNetwork({ routes: [route] }));
  const editedCopy = buildNetwork({ routes: [{ ...route, id: buildId(99), name: 'South' }] });

  actions.importContent(toImportContent(editedCopy), REPLACE_OPTIONS);

  expect(toImportContent(getNetwork()).routes).toHaveLength(2);
});

/** 300 visits of 280 stops with the longest Japanese texts, and 6,000 trips with 50,000 times. */
function buildLargestNetwork(): Network {
  const stops = Array.from({ length: 280 }, () =>
    buildStop({ name: '駅'.repeat(100), note: '駅'.repeat(1000) }),
  );
  const buildTrips = (timeCount: number) => {
    const times = [...Array(300 - timeCount).fill(null), ...Array(timeCount).fill(1600)];
    const daysOfWeek = [1, 2, 3, 4, 5, 6, 7];
    return Array.from({ length: 2000 }, () => buildTrip(times, { daysOfWeek }));
  };
  const route = buildRoute({
    stops: [...stops, ...stops.slice(-20)],
    weekday: buildTrips(9),
    weekend: buildTrips(8),
    holiday: buildTrips(8),
  });
  const dates = listDates({ startDate: '2027-01-01', endDate: '2031-12-31' });
  const holidays = dates.map(date => ({ date, label: '駅'.repeat(100) }));
  return buildNetwork({ routes: [route], stops, holidays });
}

test('a route at every limit, with five years of holidays, exports within the size limit', () => {
  const byteCounts = exportNetwork(buildLargestNetwork()).map(text => Buffer.byteLength(text));

  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_FILE_BYTES);
});
