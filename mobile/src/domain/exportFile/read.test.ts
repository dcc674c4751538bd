import fc from 'fast-check';
import { SEEDED } from '../../../test/arbitraries';
import { buildId, buildNetwork, buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { exportNetwork, readExportText } from '../../../test/exportFiles';
import { InputError } from '../InputError';
import { assertFileSize, UnsupportedFileError } from './read';

const LOOP = buildRoute({ stops: [STOP_A, STOP_B, STOP_A], weekday: ['07:00 07:10 07:27'] });
const [CLEAN_TEXT] = exportNetwork(buildNetwork({ routes: [LOOP] }));

function editFile(edit) {
  const file = JSON.parse(CLEAN_TEXT);
  edit(file, file.schedules[0].trips[0]);
  return JSON.stringify(file);
}

function reverseKeys(_, value) {
  const isObject = value?.constructor === Object;
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('without stopIndex, a repeated stop matches in order', () => {
  const text = editFile((_, trip) => {
    trip.stopTimes = [
      { stopId: STOP_B.id, minutes: 430 },
      { stopId: STOP_A.id, minutes: 447 },
    ];
  });

  expect(readExportText(text).routes[0].schedules[0].trips[0].stopMinutes).toEqual([
    null,
    430,
    447,
  ]);
});

test('a generator rule without the first stop starts at offset 0', () => {
  const text = editFile(file => {
    const offsets = [{ stopId: STOP_B.id, offsetMin: 10 }];
    const scheduleId = file.schedules[0].id;
    file.generatorRules = [{ scheduleId, first: 420, last: 540, intervalMin: 15, offsets }];
  });

  expect(readExportText(text).routes[0].schedules[0].generatorRule.offsets).toEqual([0, 10, null]);
});

test.each([
  ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
  [
    'pretty-printing with CRLF',
    JSON.stringify(JSON.parse(CLEAN_TEXT), null, 2).replaceAll('\n', '\r\n'),
  ],
  ['another key order', JSON.stringify(JSON.parse(CLEAN_TEXT), reverseKeys)],
  ['upper-case ids', CLEAN_TEXT.replaceAll('-a000-', '-A000-')],
  ['an upper-case colour', CLEAN_TEXT.replace('#1f5fd6', '#1F5FD6')],
  [
    'unknown fields',
    editFile((file, trip) => [file, file.routes[0], trip].forEach(item => (item.extra = [{}]))),
  ],
  [
    'null optional fields',
    editFile((file, trip) => {
      Object.assign(file.routes[0], { description: null, direction: null, serviceRanges: null });
      Object.assign(trip, { daysOfWeek: null });
      file.stops[0].note = null;
      file.holidays = null;
    }),
  ],
  [
    'a tombstone',
    editFile(file => file.routes.push({ ...file.routes[0], id: buildId(9), deleted: true })),
  ],
  [
    'a stop that no route uses',
    editFile(file => file.stops.push({ ...file.stops[0], id: buildId(9) })),
  ],
])('a file with %s reads like the clean file', (_, text) => {
  expect(readExportText(text)).toEqual(readExportText(CLEAN_TEXT));
});

test.each([
  ['empty', ' \n', 'This file is empty.'],
  ['truncated', CLEAN_TEXT.slice(0, 200), 'This file is damaged or incomplete'],
  ['not UTF-8', CLEAN_TEXT.replace('North', 'N\uFFFDrth'), 'Save it again as UTF-8 text.'],
  ['binary', 'PK\u0003\u0004\uFFFD', 'This file isn’t JSON'],
  ['deeply nested', '['.repeat(100_000) + ']'.repeat(100_000), 'Unsupported file'],
  ['other JSON', '{"name":"x"}', 'Unsupported file. It isn’t a Timepoint export.'],
  ['newer', '{"formatVersion":2}', 'Unsupported file. It comes from a newer Timepoint'],
])('refuses a file that is %s', (_, text, expectedMessage) => {
  expect(() => readExportText(text)).toThrow(expectedMessage);
});

test.each(
  [
    [file => delete file.routes, 'This file: The list of routes is missing.'],
    [file => (file.stops[0].lat = 95), 'Stop “A”: Latitude must be between −90 and 90.'],
    [file => (file.stops[0].lng = '2'), 'Stop “A”: The longitude is not valid.'],
    [file => (file.routes[0].color = 'red'), 'Route “North Campus”: The colour is not valid.'],
    [file => (file.routes[0] = 7), 'Route 1: It is not in the expected format.'],
    [
      file => (file.routes[0].stopIds = Array(1e6).fill(0)),
      'Route “North Campus”: A route can have up to 300 stops.',
    ],
    [file => file.stops.pop(), 'Route “North Campus”: Its stop 2 is not in this file.'],
    [
      file => (file.stops[1].deleted = true),
      'Route “North Campus”: Its stop 2 is not in this file.',
    ],
    [file => file.stops.push(file.stops[0]), 'Stop “A”: Its id is used twice in this file.'],
    [
      file => (file.schedules[0].routeId = buildId(9)),
      'Schedule 1: Its route is not in this file.',
    ],
    [
      file => file.schedules.push({ ...file.schedules[0], id: buildId(9) }),
      'It has more than one weekday schedule.',
    ],
    [
      (file, trip) => file.schedules[0].trips.push(trip),
      'Route “North Campus”, trip: Its id is used twice',
    ],
    [file => (file.holidays = [{ date: '2027-02-30' }]), 'Holiday 1: The date is not valid.'],
    [(_, trip) => (trip.stopTimes = []), 'Route “North Campus”, weekday trip 1: It has no times.'],
    [(_, trip) => (trip.stopTimes[2].minutes = 1680), 'trip 1: The time at a stop is not valid.'],
    [
      (_, trip) => (trip.stopTimes[1].minutes = 400),
      'The time at stop 2 is earlier than the one before it.',
    ],
    [
      (_, trip) => (trip.stopTimes[1].stopId = buildId(9)),
      'It has a time at a stop that is not on the route.',
    ],
    [(_, trip) => (trip.stopTimes[1].stopIndex = 0), 'Its stops are not in the route’s order.'],
    [(_, trip) => (trip.stopTimes[2].stopIndex = 0), 'It has two times at stop 1.'],
  ].map(([edit, message]) => [message, edit]),
)('refuses with the cause: %s', (expectedMessage, edit) => {
  expect(() => readExportText(editFile(edit))).toThrow(expectedMessage);
});

test('a file of exactly 5 MB is allowed', () => {
  expect(() => assertFileSize(5_242_880)).not.toThrow();
});

test('a file over 5 MB is refused', () => {
  expect(() => assertFileSize(5_242_881)).toThrow('This file is over 5 MB.');
});

test('replacing any one value either imports or throws an InputError', () => {
  const property = fc.property(
    fc.nat(70),
    fc.jsonValue({ maxDepth: 2 }),
    (valueIndex, replacement) => {
      let index = 0;
      const text = JSON.stringify(
        JSON.parse(CLEAN_TEXT, (_, value) => (index++ === valueIndex ? replacement : value)),
      );

      let outcome;
      try {
        outcome = readExportText(text).routes;
      } catch (error) {
        outcome = error;
      }

      expect([Array, InputError, UnsupportedFileError]).toContain(outcome.constructor);
    },
  );
  fc.assert(property, { ...SEEDED, numRuns: 1000 });
});
