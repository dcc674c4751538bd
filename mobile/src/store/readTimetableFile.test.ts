import { ENCODING_MESSAGE, SIZE_MESSAGE } from '../domain/timetableCsv/parse';
import { readTimetableFile } from './readTimetableFile';

function buildFile(bytes: Buffer) {
  return { name: 'times.csv', byteCount: bytes.length, readText: async () => bytes.toString() };
}

test.each([
  ['Latin-1', Buffer.from('Café,Depot\n7:05,7:15', 'latin1'), ENCODING_MESSAGE],
  ['UTF-16', Buffer.from('Gate,Depot\n7:05,7:15', 'utf16le'), ENCODING_MESSAGE],
  ['blank', Buffer.from(' \r\n'), 'This file is empty.'],
  ['over 1 MB', Buffer.alloc(1024 * 1024 + 1, '7'), SIZE_MESSAGE],
])('a file that is %s is refused with its cause', async (_, bytes, expectedMessage) => {
  await expect(readTimetableFile(buildFile(bytes))).rejects.toThrow(expectedMessage);
});
