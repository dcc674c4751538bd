import { buildNetwork, buildRoute, STOP_A, STOP_B } from '../../test/builders';
import { buildStopBoard, getDepartureHint } from './stopBoard';

const NOW = new Date('2027-01-12T08:06');

function buildBoard(routes, query = {}) {
  return buildStopBoard(buildNetwork({ routes }), STOP_A.id, { now: NOW, limit: 3, ...query });
}

function listHints(routes, stopId = STOP_A.id) {
  const network = buildNetwork({ routes });
  return buildStopBoard(network, stopId, { now: NOW, limit: 3 })
    .days.flatMap(day => day.departures)
    .map(departure => getDepartureHint(network, departure, NOW));
}

describe('buildStopBoard', () => {
  test('lists a time past midnight under its calendar date', () => {
    const { days } = buildBoard([buildRoute({ weekday: ['09:00 09:10', '24:30 24:40'] })]);

    expect(days.map(day => [day.date, day.departures.map(item => item.minutes)])).toEqual([
      ['2027-01-12', [540]],
      ['2027-01-13', [1470, 540]],
    ]);
  });

  test.each([
    [1, true],
    [2, false],
  ])('with two departures and limit %i, hasMore is %s', (limit, expected) => {
    expect(buildBoard([buildRoute({ weekend: ['09:00 09:10'] })], { limit }).hasMore).toBe(
      expected,
    );
  });

  test('reports no service for the filtered route, although another route runs', () => {
    const routes = [
      buildRoute({ weekday: ['09:00 09:10'] }),
      buildRoute({ name: 'Festival', weekend: ['11:00 11:10'] }),
    ];

    expect(buildBoard(routes, { routeName: 'Festival' }).noService).toEqual({
      title: 'No service today',
      nextService: 'Next service Sat 16 Jan',
    });
  });

  test('counts tonight’s bus after midnight as today’s service', () => {
    expect(buildBoard([buildRoute({ weekday: ['24:30 24:40'] })]).noService).toBeUndefined();
  });
});

describe('getDepartureHint', () => {
  test('marks the last bus today and the first bus tomorrow', () => {
    const route = buildRoute({ weekday: ['07:00 07:10', '09:00 09:10', '10:00 10:10'] });

    expect(listHints([route])).toEqual([undefined, 'last bus today', 'first bus']);
  });

  test('marks a day’s single departure as the only bus', () => {
    expect(listHints([buildRoute({ weekday: ['09:00 09:10'] })])[0]).toBe('only bus today');
  });

  test('treats routes with the same name and direction as one line', () => {
    const routes = [
      buildRoute({ weekday: ['07:00 07:10', '09:00 09:10'] }),
      buildRoute({ weekday: ['10:00 10:10'] }),
    ];

    expect(listHints(routes)).toEqual([undefined, 'last bus today', 'first bus']);
  });

  test('gives an arrival no hint', () => {
    expect(listHints([buildRoute({ weekday: ['09:00 09:10'] })], STOP_B.id)[0]).toBeUndefined();
  });
});

test('the board of a date holds both the night before it and its own night', () => {
  const network = buildNetwork({
    routes: [buildRoute({ weekday: ['08:00 08:10', '25:30 25:40'] })],
  });
  const query = { now: new Date('2027-01-12T08:06'), limit: 10, date: '2027-02-02' };

  const { days } = buildStopBoard(network, STOP_A.id, query);

  expect(days.map(day => [day.date, day.departures.map(({ minutes }) => minutes)])).toEqual([
    ['2027-02-02', [1530, 480]],
    ['2027-02-03', [1530]],
  ]);
});
