import { fireEvent, screen } from '@testing-library/react-native';
import { buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { readExportText } from '../../../test/exportFiles';
import { pressButton, renderScreen } from '../../../test/renderApp';

const ROUTES = ['North', 'South', 'South late'].map(name => buildRoute({ name }));

async function openExport(routeIds, shareFiles = jest.fn()) {
  await renderScreen(
    'Export',
    { routeIds },
    {
      services: { files: { ...createTestServices().files, shareFiles } },
      seedStores: ({ actions }) =>
        ROUTES.forEach(route => actions.saveRoute(route, [STOP_A, STOP_B])),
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
