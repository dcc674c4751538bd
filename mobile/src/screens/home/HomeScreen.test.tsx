import { act, screen, within } from '@testing-library/react-native';
import { buildNetwork, buildRoute, STOP_A } from '../../../test/builders';
import { TEST_NOW } from '../../../test/createTestServices';
import { createFakeClock, createMemoryStorage } from '../../../test/fakes';
import { pressButton, renderScreen } from '../../../test/renderApp';
import { seedNetwork } from '../../../test/seedNetwork';
import { RECORD_KEY_PREFIX } from '../../store/records';

const route = buildRoute({ weekday: ['08:12 08:30'] });

function renderHome(networkOptions, services = {}) {
  const options = { ...seedNetwork(buildNetwork(networkOptions)), services };
  return renderScreen('Tabs', undefined, options);
}

test('the card reads aloud with its countdown and its time', async () => {
  await renderHome({ routes: [route], favoriteIds: [STOP_A.id] });

  const card = screen.getByRole('button', { name: /^Next departure/ });
  expect(within(card).getByLabelText('in 6 minutes, 08:12')).toBeOnTheScreen();
});

test('the card says the day of tomorrow’s bus once', async () => {
  await renderHome({ routes: [buildRoute({ weekday: ['07:25 07:40'] })] });

  const card = screen.getByRole('button', { name: /^Next departure · tomorrow/ });
  expect(within(card).getByLabelText('at 07:25')).toBeOnTheScreen();
});

test('the card names the days of a trip that runs on certain days only', async () => {
  const [schedule] = route.schedules;
  const trips = schedule.trips.map(trip => ({ ...trip, daysOfWeek: [2] }));
  await renderHome({ routes: [{ ...route, schedules: [{ ...schedule, trips }] }] });

  expect(screen.getByText('North Campus · to B · Tue only')).toBeOnTheScreen();
});

test('without favourite stops, Home says how to add one', async () => {
  await renderHome({ routes: [route] });

  expect(screen.getByText('Add a favourite stop')).toBeOnTheScreen();
});

test('a favourite stop out of term shows the next service date', async () => {
  const serviceRanges = [{ startDate: '2027-09-06', endDate: '2027-12-17' }];
  await renderHome({ routes: [{ ...route, serviceRanges }], favoriteIds: [STOP_A.id] });

  expect(screen.getByLabelText('No service today, Next service Mon 6 Sep')).toBeOnTheScreen();
});

test('a route without a timetable says so', async () => {
  await renderHome({ routes: [buildRoute()] });

  expect(screen.getByRole('button', { name: 'North Campus' })).toHaveTextContent(
    /No timetable yet/,
  );
});

test('Undo restores a stop that was unstarred on Home', async () => {
  await renderHome({ routes: [route], favoriteIds: [STOP_A.id] });
  await pressButton('Remove A from favourites');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Remove A from favourites' })).toBeOnTheScreen();
});

test('the banner about unreadable records can be dismissed', async () => {
  const entries = new Map([[`${RECORD_KEY_PREFIX}route/broken`, '{']]);
  await renderHome({}, { recordStorage: createMemoryStorage(entries) });
  expect(screen.getByText('1 saved item couldn’t be read')).toBeOnTheScreen();

  await pressButton('Dismiss');

  expect(screen.queryByText('1 saved item couldn’t be read')).toBeNull();
});

test('a hidden Home ignores the clock until it is shown again', async () => {
  const clock = createFakeClock(TEST_NOW);
  await renderHome({ routes: [route] }, { clock });
  const getCountdown = () =>
    screen.getByLabelText(/^in \d+ minutes, /, { includeHiddenElements: true });
  await pressButton('Routes');

  await act(async () => clock.setNow(new Date(2027, 0, 12, 8, 10)));
  expect(getCountdown().props['aria-label']).toContain('in 6 minutes');

  await pressButton('Home');
  expect(getCountdown().props['aria-label']).toContain('in 2 minutes');
});
