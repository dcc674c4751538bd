import { act, screen } from '@testing-library/react-native';
import { buildNetwork, buildRoute, STOP_A, STOP_B, STOP_C } from '../../../test/builders';
import { pressButton, renderScreen } from '../../../test/renderApp';
import { seedNetwork } from '../../../test/seedNetwork';

const campus = buildRoute({ weekday: ['08:00 08:12'] });
const festival = buildRoute({
  name: 'Festival',
  stops: [STOP_B, STOP_C],
  weekend: ['11:00 11:15'],
});

function renderStop(stopId = STOP_B.id, date = undefined) {
  const network = buildNetwork({ routes: [campus, festival] });
  return renderScreen('StopDetail', { stopId, date }, seedNetwork(network));
}

test('the last time of a trip is labelled as an arrival', async () => {
  await renderStop();

  expect(screen.getByText('Arrives · 08:12')).toBeOnTheScreen();
});

test('a route filter hides the other routes and reports its own service', async () => {
  await renderStop();

  await pressButton('Show only Festival');

  expect(screen.queryByRole('button', { name: /^North Campus from A/ })).toBeNull();
  expect(screen.getByText('Next service Sat 16 Jan')).toBeOnTheScreen();
});

test('the list of routes leads to each route', async () => {
  const { navigation } = await renderStop();
  await pressButton('About this stop');

  await pressButton('to C');

  expect(navigation.getCurrentRoute().params).toEqual({ routeId: festival.id });
});

test('the edit button opens the editor for this stop', async () => {
  const { navigation } = await renderStop(STOP_A.id);

  await pressButton('Edit stop');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'StopEditor',
    params: { stopId: STOP_A.id },
  });
});

test('an unknown id shows the deleted state', async () => {
  await renderStop('unknown');

  expect(screen.getByRole('heading', { name: 'This stop is no longer here' })).toBeOnTheScreen();
});

test('"Where to?" keeps only the trips to the destination, until it is cleared', async () => {
  await renderStop();
  await pressButton('Where to?');

  await pressButton('15 min');
  expect(screen.getAllByText('Arrive 11:15')).toHaveLength(2);
  expect(screen.queryByText('Arrives · 08:12')).toBeNull();

  await pressButton('Clear destination');
  expect(screen.getByText('Arrives · 08:12')).toBeOnTheScreen();
});

test('a terminus does not offer "Where to?"', async () => {
  await renderStop(STOP_C.id);

  expect(screen.queryByRole('button', { name: 'Where to?' })).toBeNull();
});

test('a date without service leads to the next service date', async () => {
  await renderStop(STOP_A.id, '2027-01-23');
  expect(screen.getByText('No service on Sat 23 Jan')).toBeOnTheScreen();

  await pressButton('Show Mon 25 Jan');

  expect(screen.getByRole('button', { name: /Mon 25 Jan at 08:00/ })).toBeOnTheScreen();
});

test('"Print poster" shares the poster of this stop', async () => {
  const { services } = await renderStop();
  const shareFiles = jest.spyOn(services.files, 'shareFiles');

  await pressButton('Print poster');

  expect(shareFiles.mock.calls[0][0][0].name).toBe('B 2027-01-12 poster.html');
});

test('a link to another stop shows today, not the date chosen for the previous stop', async () => {
  const { navigation } = await renderStop(STOP_A.id, '2027-01-23');

  await act(async () => navigation.navigate('StopDetail', { stopId: STOP_B.id }));

  expect(screen.getByRole('button', { name: 'Date, Today' })).toBeOnTheScreen();
});

test('a link to another stop closes the reminder sheet of the previous stop', async () => {
  const { navigation } = await renderStop(STOP_B.id);
  await pressButton('Set reminder for the 08:12 North Campus, today');

  await act(async () => navigation.navigate('StopDetail', { stopId: STOP_C.id }));

  expect(screen.queryByRole('heading', { name: 'Remind me' })).toBeNull();
});

test('a stop without times leads to its route', async () => {
  const route = buildRoute();
  const { navigation } = await renderScreen(
    'StopDetail',
    { stopId: STOP_A.id },
    seedNetwork(buildNetwork({ routes: [route] })),
  );

  await pressButton('Open North Campus');

  expect(navigation.getCurrentRoute().params).toEqual({ routeId: route.id });
});

test('a reminder button names the day of its bus', async () => {
  await renderStop();

  expect(
    screen.getByRole('button', { name: 'Set reminder for the 08:12 North Campus, tomorrow' }),
  ).toBeOnTheScreen();
});
