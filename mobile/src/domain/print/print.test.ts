import {
  buildNetwork,
  buildRoute,
  buildStop,
  buildTrip,
  STOP_A,
  STOP_B,
  STOP_C,
} from '../../../test/builders';
import type { Route } from '../model';
import { buildRouteTimetable } from './routeTimetable';
import { buildStopPoster } from './stopPoster';
import { listStopServices } from './stopServices';

const OPTIONS = { use24h: true, today: '2027-01-12' };
const SCHOOL_ROUTE = buildRoute({
  stops: [STOP_A, STOP_B, STOP_C],
  serviceRanges: [{ startDate: '2027-01-04', endDate: '2027-03-26' }],
  weekday: [buildTrip('12:30 12:40 -', { daysOfWeek: [3] }), '24:10 24:20 24:35'],
});

function printTimetable(route: Route, use24h = true): string {
  return buildRouteTimetable(buildNetwork({ routes: [route] }), route, { ...OPTIONS, use24h });
}

function printPoster(route: Route, use24h = true): string {
  return buildStopPoster(buildNetwork({ routes: [route] }), STOP_A, { ...OPTIONS, use24h });
}

function extractText(markup: string): string {
  return markup.replace(/<style>[^]*?<\/style>|<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

describe.each([
  ['a route timetable', printTimetable],
  ['a stop poster', printPoster],
])('%s', (_, printRoute) => {
  test.each([
    'Monday to Friday',
    'Wed only',
    'Runs only Mon 4 Jan 2027 – Fri 26 Mar 2027',
    '00:10 +1',
    'No weekend or holiday service.',
  ])('shows "%s"', expectedText => {
    expect(extractText(printRoute(SCHOOL_ROUTE))).toContain(expectedText);
  });

  test('uses the 12-hour format when it is set', () => {
    expect(extractText(printRoute(SCHOOL_ROUTE, false))).toContain('12:30 PM');
  });

  test('lists imported service dates in date order', () => {
    const serviceRanges = ['2027-03-01', '2027-02-01'].map(date => ({
      startDate: date,
      endDate: date,
    }));

    expect(extractText(printRoute({ ...SCHOOL_ROUTE, serviceRanges }))).toContain(
      'Runs only Mon 1 Feb 2027; Mon 1 Mar 2027',
    );
  });

  test('refers to no other resource', () => {
    expect(printRoute(SCHOOL_ROUTE)).not.toMatch(/url\(|src=|href=|@import|<script/);
  });
});

test('users’ text stays text', () => {
  const markup = '<b>Gate</b>';
  const stop = buildStop({ name: markup, note: markup });
  const texts = { name: markup, direction: markup, description: markup };
  const route = buildRoute({ ...texts, stops: [stop, STOP_B], weekday: ['07:00 07:10'] });
  const network = buildNetwork({ routes: [route], stops: [stop, STOP_B] });

  const pages =
    buildRouteTimetable(network, route, OPTIONS) + buildStopPoster(network, stop, OPTIONS);

  expect(pages).toContain('&#60;b&#62;Gate');
  expect(pages).not.toContain(markup);
});

test('a wide timetable is split into blocks that repeat the stops', () => {
  const weekday = Array.from({ length: 21 }, (_, index) => buildTrip([400 + index, 500 + index]));

  const text = extractText(printTimetable(buildRoute({ weekday })));

  expect(text.match(/trips \S+ of 21|A \d\d:\d\d/g)).toEqual([
    'trips 1–7 of 21',
    'A 06:40',
    'trips 8–14 of 21',
    'A 06:47',
    'trips 15–21 of 21',
    'A 06:54',
  ]);
});

test('a poster lists a frequent service by the hour', () => {
  const weekday = Array.from({ length: 24 }, (_, index) => buildTrip([420 + 20 * index, 1000]));

  expect(extractText(printPoster(buildRoute({ weekday })))).toContain('07 00 20 40 08 00 20 40');
});

test('a poster marks a trip that ends early', () => {
  const [service] = listStopServices(buildNetwork({ routes: [SCHOOL_ROUTE] }), STOP_A.id);

  expect(service.times.map(time => time.notes)).toEqual([['Wed only', 'Ends at B'], []]);
});

test('a poster omits the arrivals of a loop', () => {
  const route = buildRoute({ stops: [STOP_A, STOP_B, STOP_A], weekday: ['10:00 10:10 10:25'] });

  expect(listStopServices(buildNetwork({ routes: [route] }), STOP_A.id)).toMatchObject([
    { isArrival: false, times: [{ minutes: 600 }] },
  ]);
});

test('a poster lists arrivals at a stop without departures', () => {
  expect(listStopServices(buildNetwork({ routes: [SCHOOL_ROUTE] }), STOP_C.id)).toMatchObject([
    { isArrival: true, times: [{ minutes: 1475 }] },
  ]);
});
