import { buildNetwork, buildRoute } from '../../test/builders';
import { exportNetwork } from '../../test/exportFiles';
import { openDeletedRoute, readImportFile } from './readImportFile';

test('an oversized file is refused without being read', async () => {
  const readText = jest.fn();

  await expect(readImportFile({ name: 'a.json', byteCount: 6e6, readText })).rejects.toThrow(
    'over 5 MB',
  );

  expect(readText).not.toHaveBeenCalled();
});

test('a file that cannot be decoded is refused with its cause', async () => {
  const readText = () => Promise.reject(new Error('Invalid UTF-8'));

  await expect(readImportFile({ name: 'a.json', byteCount: 9, readText })).rejects.toThrow(
    'couldn’t be read as text',
  );
});

test('a deleted route is read even when its copy is oversized', async () => {
  const [text] = exportNetwork(buildNetwork({ routes: [buildRoute({ name: 'Shuttle' })] }));
  const store = { getState: () => ({ entries: [] }), readExport: () => text.padEnd(6e6) };

  const { routes } = await readImportFile(openDeletedRoute(store, 'entry-id'));

  expect(routes.map(route => route.name)).toEqual(['Shuttle']);
});
