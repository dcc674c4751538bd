import { fireEvent, screen } from '@testing-library/react-native';
import { buildRoute, STOP_A, STOP_B } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { pressButton, renderScreen, type RenderResult } from '../../../test/renderApp';
import { ENCODING_MESSAGE, SIZE_MESSAGE } from '../../domain/timetableCsv/parse';
import type { IncomingFile } from '../../services/files';

function openScreen(file?: Partial<IncomingFile>): Promise<RenderResult> {
  const pickFile = async () => ({ name: 'a.csv', byteCount: 1, readText: async () => '', ...file });
  return renderScreen('TimetableImport', undefined, {
    services: { files: { ...createTestServices().files, pickFile } },
    seedStores: ({ actions }) => actions.saveRoute(buildRoute(), [STOP_A, STOP_B]),
  });
}

async function pasteText(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Paste cells from a spreadsheet'), text);
  await screen.findByText(/^Preview/i, undefined, { timeout: 5_000 });
}

test.each<[string, Partial<IncomingFile>, string]>([
  ['over 1 MB', { byteCount: 1024 * 1024 + 1 }, SIZE_MESSAGE],
  ['that cannot be decoded', { readText: () => Promise.reject(new Error()) }, ENCODING_MESSAGE],
  ['with replacement characters', { readText: async () => 'Caf\ufffd,7:05' }, ENCODING_MESSAGE],
])('a file %s is refused', async (_, file, message) => {
  await openScreen(file);

  await pressButton('Choose a file');

  expect(screen.getByText(message)).toBeTruthy();
});

test('another file replaces the route name that the previous file gave', async () => {
  const readText = async () => 'A,B\n7:05,7:15';
  const { services } = await openScreen({ name: 'Draft.csv', readText });
  await pressButton('Choose a file');
  jest
    .spyOn(services.files, 'pickFile')
    .mockResolvedValue({ name: 'School 2.csv', byteCount: 1, readText });

  await pressButton('Choose another file');

  expect(screen.getByLabelText('Route name')).toHaveDisplayValue('School 2');
});

test('a timetable without stop names cannot continue', async () => {
  await openScreen();

  await pasteText('7:05\t7:15');

  expect(screen.getByText(/^A new route needs the names/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Next: position stops' })).toBeDisabled();
});

test('a route without a name cannot continue', async () => {
  await openScreen();
  await pasteText('A,B\n7:05,7:15');

  await pressButton('Next: position stops');

  expect(screen.getByText('Enter a name.')).toBeTruthy();
});

test('names of existing stops reuse those stops', async () => {
  const { stores } = await openScreen();
  fireEvent.changeText(screen.getByLabelText('Route name'), 'Loop');
  await pasteText('a,B,A\n7:05,7:15,7:25');

  await pressButton('Next: position stops');
  await pressButton('Save route');

  const { routes, stops } = stores.networkStore.getState().network;
  expect(stops.size).toBe(2);
  expect([...routes.values()].find(route => route.name === 'Loop')).toMatchObject({
    stopIds: [STOP_A.id, STOP_B.id, STOP_A.id],
    schedules: [{ dayType: 'weekday', trips: [{ stopMinutes: [425, 435, 445] }] }],
  });
});
