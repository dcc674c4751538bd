import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildNetwork, buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { REPLACE_OPTIONS } from '../../../test/dataStores';
import { exportNetwork, toImportContent } from '../../../test/exportFiles';
import { pressButton, renderApp, renderScreen } from '../../../test/renderApp';

const route = buildRoute({ weekday: ['07:00 07:10'] });
const NETWORK = buildNetwork({ routes: [route], holidays: [{ date: '2027-02-15' }] });
const [EXPORT_TEXT] = exportNetwork(NETWORK);

function buildFile(text, byteCount = text.length) {
  return { name: 'term.json', byteCount, readText: async () => text };
}

async function chooseFile(pickFile, seedStores?) {
  const files = { ...createTestServices().files, pickFile };
  const result = await renderScreen('Import', undefined, { services: { files }, seedStores });
  await pressButton('Choose file');
  return { ...result, getNetwork: () => result.stores.networkStore.getState().network };
}

test('cancelling the picker is not an error', async () => {
  await chooseFile(async () => null);

  expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
});

test.each([
  ['an unknown version', async () => buildFile('{"formatVersion":2}'), 'Unsupported file'],
  ['a large file', async () => buildFile('', 6_000_000), /over 5 MB/],
  ['an inaccessible file', () => Promise.reject(new Error('EACCES')), /couldn’t be opened/],
])('%s is refused with its cause', async (_, pickFile, expectedText) => {
  await chooseFile(pickFile);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('holidays are imported by default', async () => {
  const { getNetwork } = await chooseFile(async () => buildFile(EXPORT_TEXT));

  await pressButton('Import 1 route');

  expect(await screen.findByText('1 route imported, 1 holiday added')).toBeOnTheScreen();
  expect(getNetwork().holidays.size).toBe(1);
});

test('the switch leaves the holidays out', async () => {
  const { getNetwork } = await chooseFile(async () => buildFile(EXPORT_TEXT));

  fireEvent.press(await screen.findByRole('switch', { name: 'Add holidays' }));
  await pressButton('Import 1 route');

  expect(await screen.findByText('1 route imported')).toBeOnTheScreen();
  expect(getNetwork().holidays.size).toBe(0);
});

test('a file with only known holidays says that nothing is new', async () => {
  const holidays = [{ date: '2027-02-15' }];
  const text = JSON.stringify({ ...JSON.parse(EXPORT_TEXT), routes: [], schedules: [], holidays });

  await chooseFile(
    async () => buildFile(text),
    ({ actions }) => actions.saveHolidays(holidays),
  );

  expect(await screen.findByText('Nothing new in this file')).toBeOnTheScreen();
});

test('routes with the same name show their directions', async () => {
  const routes = [route, buildRoute({ stops: [STOP_B, STOP_A] })];

  await chooseFile(async () => buildFile(exportNetwork(buildNetwork({ routes }))[0]));

  expect(await screen.findByText('to A')).toBeOnTheScreen();
});

test('the preview says that the file’s stars become favourites', async () => {
  const favoriteIds = [route.id, STOP_A.id, STOP_B.id];
  const [text] = exportNetwork(buildNetwork({ routes: [route], favoriteIds }));

  await chooseFile(async () => buildFile(text));

  expect(await screen.findByText('Adds 1 route and 2 stops to your favourites')).toBeOnTheScreen();
});

test('the preview of a file without stars does not mention favourites', async () => {
  await chooseFile(async () => buildFile(EXPORT_TEXT));

  await screen.findByRole('button', { name: 'Import 1 route' });
  expect(screen.queryByText(/favourites/)).toBeNull();
});

test('a failed write is reported, and the import can be retried', async () => {
  const { services, getNetwork } = await chooseFile(async () => buildFile(EXPORT_TEXT));
  jest.spyOn(services.recordStorage, 'set').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await pressButton('Import 1 route');
  await pressButton('OK');
  await pressButton('Import 1 route');

  await waitFor(() => expect(getNetwork().routes.size).toBe(1));
});

test('Undo reverts a replace', async () => {
  const [text] = exportNetwork(buildNetwork({ routes: [{ ...route, name: 'Next term' }] }));
  const { getNetwork } = await chooseFile(
    async () => buildFile(text),
    ({ actions }) => actions.importContent(toImportContent(NETWORK), REPLACE_OPTIONS),
  );

  await pressButton('Replace');
  await pressButton('Undo');

  expect(getNetwork().routes.get(route.id).name).toBe('North Campus');
});

test('the file that launched the app opens in the preview', async () => {
  const subscribeToOpenedFiles = listener => {
    listener(Promise.resolve(buildFile(EXPORT_TEXT)));
    return () => {};
  };

  await renderApp({ files: { ...createTestServices().files, subscribeToOpenedFiles } });

  expect(await screen.findByRole('button', { name: 'Import 1 route' })).toBeOnTheScreen();
});
