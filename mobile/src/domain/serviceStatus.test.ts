import fc from 'fast-check';
import { createNetworkArbitrary, SEEDED } from '../../test/arbitraries';
import { buildNetwork, buildRoute, buildTrip } from '../../test/builders';
import { findNextServiceDay, listRunningTrips } from './serviceDays';
import { describeNoService, findNextServiceDate } from './serviceStatus';
import { getStartTimeIndex } from './timeIndex';

const TUESDAY_08_06 = new Date('2027-01-12T08:06');

function describeRoute(routeOptions) {
  const route = buildRoute(routeOptions);
  const network = buildNetwork({ routes: [route] });
  return describeNoService(network, [getStartTimeIndex(route)], TUESDAY_08_06);
}

function describeTermRoute(startDate) {
  const serviceRanges = [{ startDate, endDate: '2030-01-01' }];
  return describeRoute({ weekday: ['07:30 07:50'], serviceRanges });
}

test('the next service is on the first weekday of the next term', () => {
  expect(describeTermRoute('2027-09-04')).toEqual({
    title: 'No service today',
    nextService: 'Next service Mon 6 Sep',
  });
});

test('a service that resumes after more than a year has no date', () => {
  expect(describeTermRoute('2028-02-01').nextService).toBe('No upcoming service');
});

test('a route whose last trip has left is finished for today', () => {
  expect(describeRoute({ weekday: ['07:30 07:50'] }).title).toBe('No more buses today');
});

test('a trip on other days of the week is no service today', () => {
  expect(describeRoute({ weekday: [buildTrip('07:30 07:50', { daysOfWeek: [5] })] })).toEqual({
    title: 'No service today',
    nextService: 'Next service Fri 15 Jan',
  });
});

test('a route without trips has no timetable', () => {
  expect(describeRoute({})).toEqual({ title: 'No timetable yet' });
});

test('findNextServiceDate equals a check of every trip on every day', () => {
  fc.assert(
    fc.property(createNetworkArbitrary(), network => {
      const routes = [...network.routes.values()];
      const expectedDay = findNextServiceDay('2027-01-12', network.holidays, day =>
        routes.some(route => listRunningTrips(route, day).length > 0),
      );

      const date = findNextServiceDate(network, routes.map(getStartTimeIndex), TUESDAY_08_06);

      expect(date).toBe(expectedDay?.date);
    }),
    SEEDED,
  );
});
