import type { IncomingFile } from '../../services/files';
import NativeOpenedFiles from '../specs/NativeOpenedFiles';
import { cacheIncomingFile } from './incomingFile';
import { subscribeToOpenedFiles } from './openedFiles';

jest.mock('../specs/NativeOpenedFiles', () => ({
  takeFiles: jest.fn(async () => []),
  onFileQueued: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('./incomingFile', () => ({
  cacheIncomingFile: jest.fn(async (_uri: string, name: string) => ({ name })),
}));

const { takeFiles, onFileQueued } = jest.mocked(NativeOpenedFiles);
const OPENED_FILE = { uri: 'content://chat/7', name: 'routes.json', size: 2 };

function waitForOpenedFile(): Promise<IncomingFile> {
  return new Promise(resolve => subscribeToOpenedFiles(resolve));
}

beforeEach(() => jest.clearAllMocks());

test('the file that launched the app is reported on subscription', async () => {
  takeFiles.mockResolvedValueOnce([OPENED_FILE]);

  expect(await waitForOpenedFile()).toEqual({ name: 'routes.json' });
  expect(cacheIncomingFile).toHaveBeenCalledWith('content://chat/7', 'routes.json', 2);
});

test('a file that is opened while the app runs is reported', async () => {
  const file = waitForOpenedFile();

  takeFiles.mockResolvedValueOnce([OPENED_FILE]);
  await onFileQueued.mock.lastCall?.[0]();

  expect(await file).toEqual({ name: 'routes.json' });
});

test('an inaccessible file is reported as a rejection', async () => {
  takeFiles.mockResolvedValueOnce([OPENED_FILE]);
  jest.mocked(cacheIncomingFile).mockRejectedValueOnce(new Error('Permission Denial'));

  await expect(waitForOpenedFile()).rejects.toThrow('Permission Denial');
});

test('unsubscribing removes the native subscription', () => {
  const unsubscribe = subscribeToOpenedFiles(jest.fn());

  unsubscribe();

  expect(onFileQueued.mock.results[0]?.value.remove).toHaveBeenCalledTimes(1);
});
