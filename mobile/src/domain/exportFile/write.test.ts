import fc from 'fast-check';
import { createNetworkArbitrary, SEEDED } from '../../../test/arbitraries';
import { buildNetwork, buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { exportNetwork, readExportText, toImportContent } from '../../../test/exportFiles';
import { applyChanges, EMPTY_NETWORK } from '../network';
import { setTrips } from '../scheduleEdits';
import { planImport } from './importPlan';
import { countUtf8Bytes, describeOversizedFiles } from './write';

function importTexts(texts) {
  const options = { clashResolution: 'keepBoth', includesHolidays: true };
  return texts.reduce(
    (network, text) => applyChanges(network, planImport(network, readExportText(text), options)),
    EMPTY_NETWORK,
  );
}

test('export then import returns the same network', () => {
  const property = fc.property(createNetworkArbitrary(), network => {
    expect(importTexts(exportNetwork(network))).toEqual(network);
  });
  fc.assert(property, SEEDED);
});

test('the files of a split export import as the same network', () => {
  const property = fc.property(createNetworkArbitrary(), fc.nat(12_000), (network, maxBytes) => {
    expect(importTexts(exportNetwork(network, maxBytes))).toEqual(network);
  });
  fc.assert(property, SEEDED);
});

test('only a file with a single route can exceed the size limit', () => {
  const property = fc.property(createNetworkArbitrary(), fc.nat(12_000), (network, maxBytes) => {
    const oversizedFiles = exportNetwork(network, maxBytes).filter(
      text => new TextEncoder().encode(text).length > maxBytes,
    );

    expect(oversizedFiles.filter(text => JSON.parse(text).routes.length > 1)).toEqual([]);
  });
  fc.assert(property, SEEDED);
});

describe('a route that does not fit a file', () => {
  const stops = [STOP_A, STOP_B, STOP_A, STOP_B];
  const routes = [buildRoute({ stops, weekday: ['- - 07:20 07:30'] })];

  test('keeps only the stop indexes that the order does not imply', () => {
    const [text] = exportNetwork(buildNetwork({ routes }), 100);

    expect(JSON.parse(text).schedules[0].trips[0].stopTimes).toEqual([
      { stopId: STOP_A.id, minutes: 440, stopIndex: 2 },
      { stopId: STOP_B.id, minutes: 450 },
    ]);
  });

  test('leaves the holidays to another file', () => {
    const texts = exportNetwork(buildNetwork({ routes, holidays: [{ date: '2027-02-15' }] }), 200);

    expect(texts.map(readExportText)).toMatchObject([
      { routes: [{ name: 'North Campus' }], holidays: [] },
      { routes: [], holidays: [{ date: '2027-02-15' }] },
    ]);
  });

  test('is named in a warning', () => {
    const texts = exportNetwork(buildNetwork({ routes }), 100);

    expect(describeOversizedFiles(texts, 100)).toContain('“North Campus” won’t import');
  });
});

test('an export within the size limit has no warning', () => {
  const texts = exportNetwork(buildNetwork({ routes: [buildRoute()] }));

  expect(describeOversizedFiles(texts)).toBeUndefined();
});

test('a generator rule survives the round trip', () => {
  const rule = { first: 420, last: 540, intervalMin: 15, offsets: [0, null, 25] };
  const loop = buildRoute({ stops: [STOP_A, STOP_B, STOP_A], weekday: ['07:00 - 07:25'] });
  const route = setTrips(loop, 'weekday', loop.schedules[0].trips, rule);

  const { routes } = toImportContent(buildNetwork({ routes: [route] }));

  expect(routes[0].schedules[0].generatorRule).toEqual(rule);
});

test('a name that holds U+FFFD survives the round trip', () => {
  const network = buildNetwork({ routes: [buildRoute({ name: 'N\uFFFDrth' })] });

  expect(toImportContent(network).routes[0].name).toBe('N\uFFFDrth');
});

test('stopIndex is written only for a stop that repeats', () => {
  const loop = buildRoute({ stops: [STOP_A, STOP_B, STOP_A], weekday: ['07:00 07:10 07:27'] });

  const file = JSON.parse(exportNetwork(buildNetwork({ routes: [loop] }))[0]);

  expect(file.schedules[0].trips[0].stopTimes).toEqual([
    { stopId: STOP_A.id, minutes: 420, stopIndex: 0 },
    { stopId: STOP_B.id, minutes: 430 },
    { stopId: STOP_A.id, minutes: 447, stopIndex: 2 },
  ]);
});

test('countUtf8Bytes agrees with TextEncoder', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), text => {
    expect(countUtf8Bytes(text)).toBe(new TextEncoder().encode(text).length);
  });
  fc.assert(property, SEEDED);
});
