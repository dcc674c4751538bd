import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { OutgoingFile } from '../../services/files';
import { shareFiles } from './shareFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({ writeFile: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('./temporaryDirectory', () => ({ createTemporaryDirectory: async () => '/cache/1' }));

function buildFile(name: string): OutgoingFile {
  return { name, mimeType: 'application/json', text: '{}' };
}

beforeEach(() => jest.clearAllMocks());

test('one file is shared as an encoded URL, and cancelling is not an error', async () => {
  await shareFiles([buildFile('Linja ä #1.json')]);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/1/Linja%20%C3%A4%20%231.json',
    type: 'application/json',
    failOnCancel: false,
  });
});

test('several files are shared in one sheet', async () => {
  await shareFiles([buildFile('a.json'), buildFile('b.json')]);

  expect(Share.open).toHaveBeenCalledWith({
    urls: ['file:///cache/1/a.json', 'file:///cache/1/b.json'],
    type: 'application/json',
    failOnCancel: false,
  });
});

test('reserved characters in a file name are replaced', async () => {
  await shareFiles([buildFile('A/B: night.json')]);

  expect(writeFile).toHaveBeenCalledWith('/cache/1/A-B- night.json', '{}', 'utf8');
});

test('a failed write opens no share sheet', async () => {
  jest.mocked(writeFile).mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(shareFiles([buildFile('a.json')])).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});
