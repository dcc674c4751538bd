import fc from 'fast-check';
import { shiftDate } from '../src/domain/dates';
import type { IsoDate, Route, StopMinutes } from '../src/domain/model';
import type { Network } from '../src/domain/network';
import { sortTrips } from '../src/domain/trips';
import { buildNetwork, buildRoute, buildTrip, STOP_A, STOP_B, STOP_C } from './builders';

/** Passed to every `fc.assert`, so that a failure repeats. */
export const SEEDED = { seed: 20270112, numRuns: 200 };

/** Dense between 00:00 and 04:00 on both days, where clocks change. */
const minutesArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 240 }),
  fc.integer({ min: 0, max: 1679 }),
  fc.integer({ min: 1380, max: 1679 }),
);

function createStopMinutesArbitrary(stopCount: number): fc.Arbitrary<StopMinutes> {
  const length = { minLength: stopCount, maxLength: stopCount };
  return fc
    .tuple(fc.array(minutesArbitrary, length), fc.array(fc.nat(3), length))
    .map(([times, skips]) =>
      times.sort((a, b) => a - b).map((minutes, index) => (skips[index] === 0 ? null : minutes)),
    )
    .filter(times => times.some(minutes => minutes !== null));
}

function createDateArbitrary(baseDate: IsoDate): fc.Arbitrary<IsoDate> {
  return fc.integer({ min: -4, max: 9 }).map(dayCount => shiftDate(baseDate, dayCount));
}

/** A route over A, B and C, with loops, skipped stops, weekdays and dates around `baseDate`. */
export function createRouteArbitrary(baseDate: IsoDate = '2027-01-12'): fc.Arbitrary<Route> {
  const makeOptional = arbitrary => fc.option(arbitrary, { nil: undefined, freq: 2 });
  const range = fc
    .tuple(createDateArbitrary(baseDate), createDateArbitrary(baseDate))
    .map(dates => dates.sort())
    .map(([startDate, endDate]) => ({ startDate, endDate }));
  return fc
    .array(fc.constantFrom(STOP_A, STOP_B, STOP_C), { minLength: 2, maxLength: 5 })
    .chain(stops => {
      const trip = fc
        .tuple(
          createStopMinutesArbitrary(stops.length),
          makeOptional(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 })),
        )
        .map(([times, daysOfWeek]) => buildTrip(times, { daysOfWeek }));
      const trips = fc.option(fc.array(trip, { minLength: 1, maxLength: 8 }).map(sortTrips), {
        nil: undefined,
      });
      return fc.record({
        stops: fc.constant(stops),
        name: fc.constantFrom('L1 Aranda', 'Rönö "Express"', '通学バス 🚌'),
        weekday: trips,
        weekend: trips,
        holiday: trips,
        serviceRanges: makeOptional(fc.array(range, { minLength: 1, maxLength: 2 })),
      });
    })
    .map(buildRoute);
}

export function createNetworkArbitrary(baseDate: IsoDate = '2027-01-12'): fc.Arbitrary<Network> {
  return fc
    .record({
      routes: fc.array(createRouteArbitrary(baseDate), { minLength: 1, maxLength: 3 }),
      dates: fc.array(createDateArbitrary(baseDate), { maxLength: 3 }),
    })
    .map(({ routes, dates }) =>
      buildNetwork({
        routes,
        holidays: dates.map(date => ({ date })),
        favoriteIds: [routes[0].id, routes[0].stopIds[0]],
      }),
    );
}
