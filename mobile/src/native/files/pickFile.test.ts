import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { cacheIncomingFile } from './incomingFile';
import { pickFile } from './pickFile';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(async () => [{ uri: 'content://documents/7', name: 'routes.json', size: 2 }]),
}));
jest.mock('./incomingFile', () => ({ cacheIncomingFile: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'json', ['public.json', 'public.plain-text']],
  ['ios', 'csv', ['public.delimited-values-text', 'public.plain-text']],
  ['android', 'json', ['application/json', 'application/octet-stream', 'text/plain']],
  ['android', 'csv', ['text/*', 'application/octet-stream']],
] as const)('on %s, pickFile requests the types of %s files', async (platform, kind, type) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await pickFile(kind);

  expect(pick).toHaveBeenLastCalledWith({ mode: 'import', type });
});

test('pickFile caches the picked document', async () => {
  await pickFile('json');

  expect(cacheIncomingFile).toHaveBeenLastCalledWith('content://documents/7', 'routes.json', 2);
});

test('pickFile resolves to null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await pickFile('json')).toBeNull();
});

test('pickFile rejects on any other error', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

  await expect(pickFile('json')).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
