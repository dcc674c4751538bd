import { mkdir, readDir, unlink, type ReadDirResItemT } from '@dr.pogodin/react-native-fs';
import { createTemporaryDirectory } from './temporaryDirectory';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  readDir: jest.fn(async () => []),
  unlink: jest.fn(),
}));

function buildEntry(path: string, ageHours: number): ReadDirResItemT {
  return { path, mtime: new Date(Date.now() - ageHours * 3_600_000) } as ReadDirResItemT;
}

test('createTemporaryDirectory creates a uniquely named directory in the cache', async () => {
  const path = await createTemporaryDirectory();

  expect(path).toMatch(/^\/cache\/transfers\/[0-9a-f-]{36}$/);
  expect(mkdir).toHaveBeenCalledWith(path);
});

test('createTemporaryDirectory removes only directories older than a day', async () => {
  jest.mocked(readDir).mockResolvedValueOnce([buildEntry('/old', 25), buildEntry('/recent', 23)]);

  await createTemporaryDirectory();

  expect(jest.mocked(unlink).mock.calls).toEqual([['/old']]);
});
