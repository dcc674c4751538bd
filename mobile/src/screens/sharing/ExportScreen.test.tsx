import { fireEvent, screen } from '@testing-library/react-native';
import { buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { readExportText } from '../../../test/exportFiles';
import { pressButton, renderScreen } from '../../../test/renderApp';
import { MAX_FILE_BYTES } from '../../domain/limits';

const ROUTES = ['North', 'South', 'South late'].map(name => buildRoute({ name }));

async function openExport(routeIds, shareFiles = jest.fn(), routes = ROUTES) {
  await renderScreen(
    'Export',
    { routeIds },
    {
      services: { files: { ...createTestServices().files, shareFiles } },
      seedStores: ({ actions }) =>
        routes.forEach(route => actions.saveRoute(route, [STOP_A, STOP_B])),
    },
  );
  return shareFiles;
}

test('only the preselected route is shared, under its name', async () => {
  const shareFiles = await openExport([ROUTES[1].id]);

  await pressButton('Share 1 route');

  await screen.findByRole('button', { name: 'Share 1 route', disabled: false });
  const [[[file]]] = shareFiles.mock.calls;
  expect(file.name).toBe('South 2027-01-12.json');
  expect(readExportText(file.text).routes.map(route => route.name)).toEqual(['South']);
});

test('an export over 5 MB is shared as numbered files', async () => {
  const stops = Array.from({ length: 50 }, (_, index) => (index % 2 ? STOP_B : STOP_A));
  const weekday = Array(800).fill(stops.map(() => '08:00').join(' '));
  const routes = ['North', 'South'].map(name => buildRoute({ name, stops, weekday }));
  const shareFiles = await openExport(undefined, jest.fn(), routes);

  await pressButton('Share 2 routes');

  await screen.findByText('Split into 2 files', {}, { timeout: 15_000 });
  expect(shareFiles.mock.calls[0][0].map(file => file.name)).toEqual([
    'Timepoint 2 routes 2027-01-12 (1 of 2).json',
    'Timepoint 2 routes 2027-01-12 (2 of 2).json',
  ]);
});

test('a route that an import would refuse is named in a warning', async () => {
  const route = buildRoute({ description: 'x'.repeat(MAX_FILE_BYTES) });
  await openExport(undefined, jest.fn(), [route]);

  await pressButton('Share 1 route');

  expect(await screen.findByText(/^“North Campus” won’t import/)).toBeOnTheScreen();
});

test('routes with the same name show their directions', async () => {
  await openExport(undefined, jest.fn(), [buildRoute(), buildRoute({ stops: [STOP_B, STOP_A] })]);

  expect(screen.getByText('to A')).toBeOnTheScreen();
});

test('Select all selects the search results', async () => {
  await openExport([]);

  fireEvent.changeText(screen.getByLabelText('Search routes'), 'south');
  await pressButton('Select all');

  expect(screen.getByText('2 of 3 selected')).toBeOnTheScreen();
});

test('a failure to share is reported', async () => {
  await openExport(undefined, jest.fn().mockRejectedValue(new Error('ENOSPC')));

  await pressButton('Share 3 routes');

  expect(await screen.findByText('The file couldn’t be shared')).toBeOnTheScreen();
});

test('without routes, the screen offers to create one', async () => {
  await renderScreen('Export', undefined);

  expect(screen.getByRole('heading', { name: 'Nothing to export yet' })).toBeOnTheScreen();
});
