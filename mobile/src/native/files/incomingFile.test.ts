import { copyFile, moveFile, readFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { MAX_FILE_BYTES } from '../../domain/limits';
import { cacheIncomingFile } from './incomingFile';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  copyFile: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(async () => '{}'),
  stat: async () => ({ size: 6_000_000 }),
}));
jest.mock('./temporaryDirectory', () => ({ createTemporaryDirectory: async () => '/cache/1' }));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test("on iOS the app's copy is moved from its decoded path", async () => {
  await cacheIncomingFile('file:///Inbox/Linja%20%C3%A4.json', 'Linja ä.json');

  expect(moveFile).toHaveBeenCalledWith('file:///Inbox/Linja ä.json', '/cache/1/incoming');
});

test('on Android the content URI is copied without decoding', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await cacheIncomingFile('content://documents/raw%3A7', 'routes.json');

  expect(copyFile).toHaveBeenCalledWith('content://documents/raw%3A7', '/cache/1/incoming');
});

test('on Android a file with a reported size above the limit is not copied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const file = await cacheIncomingFile('content://documents/7', 'video.bin', MAX_FILE_BYTES + 1);

  expect(file.byteCount).toBe(MAX_FILE_BYTES + 1);
  expect(copyFile).not.toHaveBeenCalled();
});

test('on Android a reported size within the limit is replaced by the measured size', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const file = await cacheIncomingFile('content://documents/7', 'routes.json', MAX_FILE_BYTES);

  expect(file.byteCount).toBe(6_000_000);
});

test('the size is known before the file is read', async () => {
  const file = await cacheIncomingFile('file:///a.json', 'a.json');

  expect(file).toMatchObject({ name: 'a.json', byteCount: 6_000_000 });
  expect(readFile).not.toHaveBeenCalled();
});

test('readText reads the cached file as UTF-8', async () => {
  const file = await cacheIncomingFile('file:///a.json', 'a.json');

  expect(await file.readText()).toBe('{}');
  expect(readFile).toHaveBeenCalledWith('/cache/1/incoming', 'utf8');
});

test('a file without a name gets a default name', async () => {
  expect(await cacheIncomingFile('file:///a', null)).toMatchObject({ name: 'Untitled file' });
});
