import { screen } from '@testing-library/react-native';
import { buildNetwork, buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { pressButton, renderScreen } from '../../../test/renderApp';
import { seedNetwork } from '../../../test/seedNetwork';

const TERM = { startDate: '2027-01-04', endDate: '2027-02-12' };
const school = buildRoute({ name: 'School', serviceRanges: [TERM] });
const campus = buildRoute({ name: 'Campus' });
const festival = buildRoute({
  name: 'Festival',
  serviceRanges: [{ startDate: '2027-07-02', endDate: '2027-07-04' }],
});

async function renderDates(route) {
  const options = seedNetwork(buildNetwork({ routes: [school, campus, festival] }));
  const { stores } = await renderScreen('ServiceDates', { routeId: route.id }, options);
  const getRanges = ({ id }) => stores.networkStore.getState().network.routes.get(id).serviceRanges;
  return { stores, getRanges };
}

test('the first period starts today', async () => {
  const { getRanges } = await renderDates(campus);
  await pressButton('Add period');

  await pressButton('Save');

  expect(getRanges(campus)).toEqual([{ startDate: '2027-01-12', endDate: '2027-02-08' }]);
});

test('an edited period does not join its own earlier version', async () => {
  await renderDates(school);

  await pressButton(/^4.Jan – 12.Feb/);

  expect(screen.getByRole('button', { name: 'Last day, Fri 12 Feb' })).toBeOnTheScreen();
  expect(screen.queryByText('This joins another period')).toBeNull();
});

test('deleting the only period warns that the route then runs all year', async () => {
  const { getRanges } = await renderDates(school);
  await pressButton(/^Delete 4.Jan/);
  expect(screen.getByText(/so School will run all year/)).toBeOnTheScreen();

  await pressButton('Delete period');

  expect(getRanges(school)).toBeUndefined();
});

test('copying names the route that loses its dates, and changes all routes in one commit', async () => {
  const { stores, getRanges } = await renderDates(school);
  const listener = jest.fn();
  stores.networkStore.subscribe(listener);
  await pressButton('Copy to other routes');
  await pressButton('Select all');
  expect(screen.getByText('On Festival.')).toBeOnTheScreen();

  await pressButton('Copy to 2 routes');

  expect([campus, festival].map(getRanges)).toEqual([[TERM], [TERM]]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a long list of routes offers each as a copy target', async () => {
  const targets = Array.from({ length: 9 }, (_, index) => buildRoute({ name: `Line ${index}` }));
  const options = seedNetwork(buildNetwork({ routes: [school, ...targets] }));
  await renderScreen('ServiceDates', { routeId: school.id }, options);

  await pressButton('Copy to other routes');

  expect(await screen.findAllByRole('checkbox')).toHaveLength(9);
});

test('a copy target with the name of the source shows its direction', async () => {
  const routes = [school, buildRoute({ name: 'School', stops: [STOP_B, STOP_A] })];
  await renderScreen('ServiceDates', { routeId: school.id }, seedNetwork(buildNetwork({ routes })));

  await pressButton('Copy to other routes');

  expect(await screen.findByText('to A')).toBeOnTheScreen();
});
