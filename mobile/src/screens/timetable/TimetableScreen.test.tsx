import { act, screen } from '@testing-library/react-native';
import { buildNetwork, buildRoute, buildTrip, STOP_B } from '../../../test/builders';
import { pressButton, renderScreen } from '../../../test/renderApp';
import { seedNetwork } from '../../../test/seedNetwork';

const earlyTrip = buildTrip('07:20 07:40', { daysOfWeek: [3] });
const route = buildRoute({ weekday: [earlyTrip, '08:10 08:30'] });

function renderTimetable(date = undefined) {
  const options = seedNetwork(buildNetwork({ routes: [route] }));
  return renderScreen('Timetable', { routeId: route.id, date }, options);
}

test('a trip for one day appears on that day, with its caption', async () => {
  await renderTimetable();
  expect(screen.queryByText('07:20')).toBeNull();

  await pressButton('Next day');

  expect(screen.getByRole('button', { name: 'Trip 1, Wed only' })).toBeOnTheScreen();
});

test('a date without service leads to the next service date', async () => {
  await renderTimetable('2027-01-16');

  await pressButton('Show Mon 18 Jan');

  expect(screen.getByRole('button', { name: 'Trip 1, A, 08:10' })).toBeOnTheScreen();
});

test.each([
  [
    'Show this trip',
    { routeId: route.id, tripId: earlyTrip.id, serviceDate: '2027-01-13', stopIndex: 1 },
  ],
  ['Show this stop', { stopId: STOP_B.id, date: '2027-01-13' }],
])('"%s" in the menu of a time keeps the date', async (label, expectedParams) => {
  const { navigation } = await renderTimetable('2027-01-13');
  await pressButton('Trip 1, B, 07:40');

  await pressButton(label);

  expect(navigation.getCurrentRoute().params).toEqual(expectedParams);
});

test('a stop name opens the stop on the same date', async () => {
  const { navigation } = await renderTimetable('2027-01-13');

  await pressButton('B');

  expect(navigation.getCurrentRoute().params).toEqual({ stopId: STOP_B.id, date: '2027-01-13' });
});

test.each([
  ['Print timetable', 'North Campus 2027-01-12 timetable.html'],
  ['Export as CSV', 'North Campus 2027-01-12 weekday.csv'],
])('"%s" shares %s', async (label, expectedName) => {
  const { services } = await renderTimetable();
  const shareFiles = jest.spyOn(services.files, 'shareFiles');
  await pressButton('Timetable actions');

  await pressButton(label);

  expect(shareFiles).toHaveBeenCalledWith([expect.objectContaining({ name: expectedName })]);
});

test('a route that is deleted meanwhile says so', async () => {
  const { stores } = await renderTimetable();

  await act(async () => stores.actions.deleteRoute(route.id));

  expect(screen.getByRole('heading', { name: 'This route is no longer here' })).toBeOnTheScreen();
});
