import { readImportFile } from './readImportFile';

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
