import { buildRoute, STOP_A, STOP_B, STOP_C } from '../../test/builders';
import { listRemainingDepartures, suggestBoardingDeparture } from './tripRuns';

const route = buildRoute({ stops: [STOP_A, STOP_B, STOP_C], weekday: ['08:00 08:10 08:20'] });
const trip = route.schedules[0].trips[0];

function listDepartures(time: string, fromDate?: string) {
  return listRemainingDepartures(new Map(), { route, trip }, new Date(time), fromDate);
}

test.each([
  ['2027-01-12T07:00', undefined, '2027-01-12', [0, 1, 2]],
  ['2027-01-12T08:06', undefined, '2027-01-12', [1, 2]],
  ['2027-01-15T08:11', undefined, '2027-01-18', [0, 1, 2]],
  ['2027-01-12T07:00', '2027-01-14', '2027-01-14', [0, 1, 2]],
])('at %s from %s, the run of %s has the stops %j left', (time, fromDate, serviceDate, indexes) => {
  expect(listDepartures(time, fromDate)).toMatchObject(
    indexes.map(stopIndex => ({ serviceDate, stopIndex })),
  );
});

test.each([
  ['a favourite on the way', STOP_B, 1],
  ['the first stop when the favourite is the arrival', STOP_C, 0],
])('suggestBoardingDeparture chooses %s', (_, favorite, expectedIndex) => {
  const favorites = new Map([[favorite.id, {}]]);

  const departure = suggestBoardingDeparture(favorites, listDepartures('2027-01-12T07:00'));

  expect(departure.stopIndex).toBe(expectedIndex);
});
