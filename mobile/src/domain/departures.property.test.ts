import fc from 'fast-check';
import { createNetworkArbitrary, SEEDED } from '../../test/arbitraries';
import { STOP_A } from '../../test/builders';
import { findNextDepartures } from './departures';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

/** A reference that takes zone offsets from `Intl`, and uses no local `Date` method. */
function createReference(timeZone) {
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const toWallClock = instant => Date.parse(`${formatter.format(instant).replace(' ', 'T')}Z`);

  function toInstant(wallClock) {
    const [before, after] = [wallClock - DAY, wallClock + DAY].map(
      probe => wallClock - (toWallClock(probe) - probe),
    );
    return [before, after].find(instant => toWallClock(instant) === wallClock) ?? before;
  }

  function listDayRows(network, midnight) {
    const serviceDate = new Date(midnight).toISOString().slice(0, 10);
    const dayOfWeek = new Date(midnight).getUTCDay() || 7;
    const regularType = dayOfWeek > 5 ? 'weekend' : 'weekday';
    const dayType = network.holidays.has(serviceDate) ? 'holiday' : regularType;
    const isInRange = range => range.startDate <= serviceDate && serviceDate <= range.endDate;
    return [...network.routes.values()]
      .filter(route => !route.serviceRanges || route.serviceRanges.some(isInRange))
      .flatMap(route =>
        (route.schedules.find(schedule => schedule.dayType === dayType)?.trips ?? [])
          .filter(trip => !trip.daysOfWeek || trip.daysOfWeek.includes(dayOfWeek))
          .flatMap(trip =>
            trip.stopMinutes.flatMap((minutes, stopIndex) => {
              if (minutes === null || route.stopIds[stopIndex] !== STOP_A.id) {
                return [];
              }
              const isSet = time => time !== null;
              const isArrival =
                trip.stopMinutes.slice(0, stopIndex).some(isSet) &&
                !trip.stopMinutes.slice(stopIndex + 1).some(isSet);
              const departsAt = toInstant(midnight + minutes * MINUTE);
              return { tripId: trip.id, stopIndex, serviceDate, minutes, departsAt, isArrival };
            }),
          ),
      );
  }

  return (network, now) => {
    const minuteStart = Math.floor(now / MINUTE) * MINUTE;
    const today = Math.floor(toWallClock(now) / DAY) * DAY;
    return [-1, 0, 1, 2, 3, 4, 5, 6, 7]
      .flatMap(dayOffset => listDayRows(network, today + dayOffset * DAY))
      .filter(row => row.departsAt >= minuteStart)
      .sort((a, b) => a.departsAt - b.departsAt);
  };
}

test.each([
  ['UTC', '2027-12-31'],
  ['Asia/Kathmandu', '2028-02-29'],
  ['Pacific/Kiritimati', '2027-01-12'],
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  // These two change their clocks at midnight.
  ['America/Santiago', '2027-09-05'],
  ['America/Havana', '2027-11-07'],
  // This one changes by 30 minutes.
  ['Australia/Lord_Howe', '2027-10-03'],
])('findNextDepartures matches a brute-force search in %s around %s', (timeZone, date) => {
  setTimeZone(timeZone);
  const findExpectedRows = createReference(timeZone);
  const localMidnight = new Date(`${date}T00:00`).getTime();
  const secondsArbitrary = fc.oneof(
    fc.integer({ min: -2 * 3600, max: 5 * 3600 }),
    fc.integer({ min: -3 * 86_400, max: 86_400 }),
  );

  const property = fc.property(
    createNetworkArbitrary(date),
    secondsArbitrary,
    fc.integer({ min: 1, max: 12 }),
    (network, seconds, limit) => {
      const now = localMidnight + seconds * 1000;
      const expectedRows = findExpectedRows(network, now);

      const departures = findNextDepartures(network, STOP_A.id, { now: new Date(now), limit });

      // Simultaneous rows may come in any order.
      expect(departures.map(row => row.departsAt)).toEqual(
        expectedRows.slice(0, limit).map(row => row.departsAt),
      );
      for (const { trip, stopIndex, serviceDate, minutes, departsAt, isArrival } of departures) {
        const row = { tripId: trip.id, stopIndex, serviceDate, minutes, departsAt, isArrival };
        expect(expectedRows).toContainEqual(row);
      }
    },
  );
  fc.assert(property, SEEDED);
});
