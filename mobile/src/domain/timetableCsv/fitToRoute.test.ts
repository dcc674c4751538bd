import { appendTrips, replaceTrips } from '../scheduleEdits';
import { runSteps } from '../steps';
import { fitTimetableToRoute, type FitTarget, type TimetableFit } from './fitToRoute';
import { parseTimetable } from './parse';
import { formatProblem } from './timetable';

function fitText(text: string, overrides: Partial<FitTarget> = {}): TimetableFit {
  const target: FitTarget = {
    stopNames: ['Hotel', 'Café St. Mary’s', 'Hotel'],
    dayType: 'weekday',
    offsets: [0, 10, 25],
    ...overrides,
  };
  const timetable = runSteps(parseTimetable(text, { routeStopNames: target.stopNames }));
  return fitTimetableToRoute(timetable, target);
}

function listTimes({ trips }: TimetableFit): string[] | undefined {
  return trips?.map(trip => trip.stopMinutes.join());
}

test('names match in spite of case, accents, spaces and punctuation', () => {
  expect(fitText('HOTEL, cafe  st marys ,hotel\n7:00,7:10,7:25').matches).toEqual([0, 1, 2]);
});

test.each([appendTrips, replaceTrips])(
  'three trips pasted into an empty schedule are three trips with %p',
  mergeTrips => {
    const { trips } = fitText('7:00,7:10,7:25\n8:00,8:10,8:25\n9:00,9:10,9:25');

    expect(mergeTrips([], trips).map(trip => trip.stopMinutes[0])).toEqual([420, 480, 540]);
  },
);

test('a repeated stop matches its first visit after the previous match', () => {
  expect(listTimes(fitText('Café St. Mary’s,Hotel\n7:10,7:27'))).toEqual([',430,447']);
});

test('an unmatched name leaves no trips to save', () => {
  const fit = fitText('Hotel,Pier\n7:00,7:10');

  expect([fit.matches, fit.trips]).toEqual([[0, 'unmatched'], undefined]);
});

test('an assigned name takes the chosen stop', () => {
  const fit = fitText('Hotel,Pier\n7:00,7:10', { choices: new Map([[1, 1]]) });

  expect(listTimes(fit)).toEqual(['420,430,']);
});

test('the bad cells of an ignored name do not count', () => {
  const fit = fitText('Hotel,Pier,Hotel\n7:00,abc,7:25', { choices: new Map([[1, 'ignored']]) });

  expect(listTimes(fit)).toEqual(['420,,445']);
});

test('an assignment that makes times run backwards is a problem', () => {
  const fit = fitText('Pier,Dock\n7:00,7:10', {
    choices: new Map([
      [0, 1],
      [1, 0],
    ]),
  });

  expect(fit.problems[0].message).toContain('run backwards at Café St. Mary’s');
});

test('times without names follow the route’s order, in rows or columns', () => {
  expect(listTimes(fitText('7:00,8:00\n7:10,8:10\n7:25,8:25'))).toEqual([
    '420,430,445',
    '480,490,505',
  ]);
});

test('times without names need one cell per stop', () => {
  expect(fitText('7:00,7:10\n8:00,8:10').problems[0].message).toContain('the route has 3 stops');
});

test('start times take the offsets', () => {
  expect(listTimes(fitText('7:00\n8:00'))).toEqual(['420,430,445', '480,490,505']);
});

test('times under the name of a later stop are at that stop', () => {
  expect(listTimes(fitText('Café St. Mary’s\n7:10'))).toEqual(['420,430,445']);
});

test('a row of times after unknown text waits for the user', () => {
  expect(fitText('abc\t7:10\t7:25').trips).toBeUndefined();
});

test('ignoring the only name leaves no trips', () => {
  const fit = fitText('Pier\n7:00\nabc\n8:00', { choices: new Map([[0, 'ignored']]) });

  expect(fit.problems[0].message).toContain('No times are left');
});

test('a Saturday trip is refused in the weekday schedule', () => {
  expect(fitText('Days,Hotel,Café St. Mary’s\nSat,7:00,7:25').problems.map(formatProblem)).toEqual([
    'A2: “Sat” isn’t part of the weekday schedule. Choose another day type, or change the days.',
  ]);
});
