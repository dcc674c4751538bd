import fc from 'fast-check';
import Papa from 'papaparse';
import { createRouteArbitrary, SEEDED } from '../../../test/arbitraries';
import { ALLOWED_DAYS_OF_WEEK, normalizeDaysOfWeek } from '../daysOfWeek';
import { formatMinutes } from '../format';
import { findTripError } from '../scheduleEdits';
import { runSteps } from '../steps';
import { fitTimetableToRoute } from './fitToRoute';
import { parseTimetable } from './parse';
import { writeScheduleCsv } from './write';

const TIME_FORMATTERS = [
  (minutes: number) => formatMinutes(minutes, true),
  (minutes: number) => formatMinutes(minutes, false),
  (minutes: number) => `${formatMinutes(minutes, true)}:00`,
  ...['.', 'h', ''].map(
    separator => (minutes: number) => formatMinutes(minutes, true).replace(':', separator),
  ),
];
const STOP_NAMES = ['Gate', 'Mill Lane, north', 'Café "Sol"', '東京', 'Depot'];

const sheetArbitrary = fc
  .record({
    stopCount: fc.integer({ min: 2, max: 5 }),
    starts: fc.uniqueArray(fc.integer({ min: 300, max: 1430 }), { minLength: 1, maxLength: 5 }),
    formatTime: fc.constantFrom(...TIME_FORMATTERS),
    delimiter: fc.constantFrom('\t', ',', ';'),
    newline: fc.constantFrom('\n', '\r\n'),
    corner: fc.constantFrom(undefined, '', 'Stop', 'Trip'),
    areStopsInRows: fc.boolean(),
    titles: fc.subarray([['School bus, spring'], []]),
    notes: fc.subarray([[], ['No dogs; no bikes']]),
  })
  .map(form => {
    const names = STOP_NAMES.slice(0, form.stopCount);
    const times = form.starts
      .sort((first, second) => first - second)
      .map(start => names.map((_, index) => start + 7 * index));
    const writeText = (cells: string[][]): string => {
      const lines = [names, ...cells].map((line, index) =>
        form.corner === undefined ? line : [index === 0 ? form.corner : `${100 + index}`, ...line],
      );
      const rows = form.areStopsInRows ? lines[0].map((_, i) => lines.map(line => line[i])) : lines;
      const { delimiter, newline } = form;
      return Papa.unparse([...form.titles, ...rows, ...form.notes], { delimiter, newline });
    };
    return { names, times, cells: times.map(trip => trip.map(form.formatTime)), writeText };
  });

test('every spelling of a timetable gives its names and times', () => {
  fc.assert(
    fc.property(sheetArbitrary, ({ names, times, cells, writeText }) => {
      const { stopNames, trips, problems } = runSteps(parseTimetable(writeText(cells)));

      expect([problems, stopNames, trips.map(trip => trip.stopMinutes)]).toEqual([
        [],
        names,
        times,
      ]);
    }),
    SEEDED,
  );
});

test('text in any time cell is reported', () => {
  fc.assert(
    fc.property(sheetArbitrary, fc.nat(), fc.nat(), ({ cells, writeText }, row, column) => {
      const editedCells = cells.map(line => [...line]);
      editedCells[row % cells.length][column % cells[0].length] = 'abc';
      const text = writeText(editedCells);

      expect([text, runSteps(parseTimetable(text)).problems.length > 0]).toEqual([text, true]);
    }),
    SEEDED,
  );
});

test('any text gives valid trips or a problem', () => {
  const token = fc.constantFrom(
    ...'7:05 23:59 0705 1 pm A Stop Days Wed - " , , ; \t \n \n'.split(' '),
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 40, size: 'max' }), tokens => {
      const { trips, problems } = runSteps(parseTimetable(tokens.join('')));
      const isValid = trips.length > 0 && trips.every(trip => !findTripError({ ...trip, id: '' }));

      expect(problems.length > 0 || isValid).toBe(true);
    }),
    { ...SEEDED, numRuns: 1_000 },
  );
});

const stopNameArbitrary = fc.oneof(
  fc.constantFrom('=1+1', '0705', '7:05', '-', '@x', "'t Zand", "'=1", 'Stop', 'Days', 'Notes'),
  fc.constantFrom('Trip 1', 'Wed', 'PM', 'a, "b"', 'a;b', '<b>Gate</b>', '1', 'Bus', '(old) 🚌'),
  fc.string({ minLength: 1 }).map(text => text.replace(/\s+/g, ' ').trim() || 'Gate'),
);

test('an exported schedule imports back unchanged', () => {
  const namesArbitrary = fc.array(stopNameArbitrary, { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(createRouteArbitrary(), namesArbitrary, (route, names) => {
      const stopNames = route.stopIds.map(id => names[Number(id.slice(-1)) - 1]);
      for (const { dayType, trips: allTrips } of route.schedules) {
        const trips = allTrips.filter(trip =>
          ALLOWED_DAYS_OF_WEEK[dayType].some(day => trip.daysOfWeek?.includes(day) ?? true),
        );
        fc.pre(trips.length > 0);

        const timetable = runSteps(parseTimetable(writeScheduleCsv(stopNames, trips, dayType)));
        const fit = fitTimetableToRoute(timetable, { stopNames, dayType, offsets: [] });

        expect(timetable.stopNames).toEqual(stopNames);
        expect(fit.trips?.map(trip => [trip.stopMinutes, trip.daysOfWeek])).toEqual(
          trips.map(trip => [trip.stopMinutes, normalizeDaysOfWeek(trip.daysOfWeek, dayType)]),
        );
      }
    }),
    SEEDED,
  );
});

test('an export has a byte order mark, CRLF and no formula', () => {
  const trips = [{ id: '', stopMinutes: [1430, null, 1510], daysOfWeek: [3] }];

  expect(writeScheduleCsv(['=1+1', '0705', 'a;=b'], trips, 'weekday')).toBe(
    `\ufeffStop,Trip 1\r\nDays,Wed\r\n'=1+1,23:50\r\n'0705,-\r\n"a;=b",25:10\r\n`,
  );
});
