import { deleteAccount, requestCode, revokeSession, verifyCode } from '../../src/api/auth';
import { createApiClient } from '../../src/api/client';
import { createSyncApi } from '../../src/api/sync';
import { buildId } from '../../test/builders';
import type { Backend } from './Backend';
import { SERVER_START_TIMEOUT_MS, startGoServer } from './goServer';
import { createMemoryServer } from './memoryServer';
import { createTestEmail, TEST_CODE } from './testLogins';

function toTimestamp(second: number): string {
  return new Date(Date.UTC(2027, 0, 12, 8, 0, second)).toISOString();
}

function buildRecord(second: number, overrides: object = {}) {
  const data = { name: `Version ${second}` };
  return {
    kind: 'stop',
    id: buildId(1),
    updatedAt: toTimestamp(second),
    deleted: false,
    deviceId: 'phone',
    data,
    ...overrides,
  };
}

function buildRecords(count: number, second: number) {
  return Array.from({ length: count }, (_, index) => buildRecord(second, { id: buildId(index) }));
}

describe.each([
  ['the in-memory server', async () => createMemoryServer()],
  ['the Go server', startGoServer],
])('%s', (_, startBackend) => {
  let backend: Backend & { stop?(): Promise<void> };
  const getClient = () => createApiClient(backend);

  beforeAll(async () => {
    backend = await startBackend();
  }, SERVER_START_TIMEOUT_MS);
  afterAll(() => backend?.stop?.());

  async function signIn(email = createTestEmail()) {
    await requestCode(getClient(), email);
    const session = await verifyCode(getClient(), { email, code: TEST_CODE });
    return { ...session, ...createSyncApi(getClient(), session.token), email };
  }

  describe('sign-in', () => {
    test('refuses an address with a display name', async () => {
      await expect(requestCode(getClient(), 'Al <al@example.test>')).rejects.toMatchObject({
        code: 'invalid_email',
      });
    });

    test('ignores the case of an address', async () => {
      const { email, accountId } = await signIn();

      expect((await signIn(` ${email.toUpperCase()}`)).accountId).toBe(accountId);
    });

    test('accepts a code once', async () => {
      const { email } = await signIn();

      await expect(verifyCode(getClient(), { email, code: TEST_CODE })).rejects.toMatchObject({
        code: 'invalid_code',
      });
    });

    test('refuses the correct code after five incorrect ones', async () => {
      const email = createTestEmail();
      await requestCode(getClient(), email);

      for (const code of [...Array(5).fill('000000'), TEST_CODE]) {
        await expect(verifyCode(getClient(), { email, code })).rejects.toMatchObject({
          code: 'invalid_code',
        });
      }
    });

    test('logout revokes only its own session', async () => {
      const phone = await signIn();
      const tablet = await signIn(phone.email);

      await revokeSession(getClient(), phone.token);

      await expect(phone.pullPage('')).rejects.toMatchObject({ code: 'unauthorized' });
      expect((await tablet.pullPage('')).records).toEqual([]);
    });

    test('deleting an account erases its records and sessions', async () => {
      const phone = await signIn();
      await phone.pushRecords('', [buildRecord(1)]);

      await deleteAccount(getClient(), phone.token);

      await expect(phone.pullPage('')).rejects.toMatchObject({ code: 'unauthorized' });
      expect((await (await signIn(phone.email)).pullPage('')).records).toEqual([]);
    });
  });

  describe('merge', () => {
    test('a pushed record is stored as sent', async () => {
      const { pushRecords, pullPage } = await signIn();

      await pushRecords('', [buildRecord(1)]);

      expect((await pullPage('')).records).toEqual([buildRecord(1)]);
    });

    test('a pushed record is not returned to its sender', async () => {
      const { pushRecords, pullPage } = await signIn();

      const result = await pushRecords('', [buildRecord(1)]);

      expect(result).toMatchObject({ records: [], rejected: [], hasMore: false });
      expect((await pullPage(result.cursor)).records).toEqual([]);
    });

    test('a pushed record is not visible to another account', async () => {
      const [account, otherAccount] = [await signIn(), await signIn()];

      await account.pushRecords('', [buildRecord(1)]);

      expect((await otherAccount.pullPage('')).records).toEqual([]);
    });

    test.each([1, 2])(
      'a record of second %i is answered with the stored one of second 2',
      async second => {
        const { pushRecords } = await signIn();
        const { cursor } = await pushRecords('', [buildRecord(2)]);

        const { records } = await pushRecords(cursor, [buildRecord(second, { data: {} })]);

        expect(records).toEqual([buildRecord(2)]);
      },
    );

    test('a concurrent edit stores its loser once, however often the push repeats', async () => {
      const { pushRecords, pullPage } = await signIn();
      await pushRecords('', [buildRecord(3)]);
      const loser = buildRecord(2, { deviceId: 'tablet' });

      await pushRecords('', [{ ...loser, baseUpdatedAt: toTimestamp(1) }]);
      await pushRecords('', [{ ...loser, baseUpdatedAt: toTimestamp(1) }]);

      expect((await pullPage('')).records).toMatchObject([
        buildRecord(3),
        { kind: 'conflict', data: loser },
      ]);
    });

    test.each([
      ['the edit started from the stored version', {}, { baseUpdatedAt: toTimestamp(1) }],
      ['both come from one device', {}, { deviceId: 'phone' }],
      ['the content is the same', {}, { data: { name: 'Version 1' } }],
      ['the loser is a tombstone', { deleted: true }, {}],
      ['the record is a favourite', { kind: 'favorite' }, { kind: 'favorite' }],
    ])('there is no conflict when %s', async (__, storedFields, pushedFields) => {
      const { pushRecords } = await signIn();
      const { cursor } = await pushRecords('', [buildRecord(1, storedFields)]);

      const result = await pushRecords(cursor, [
        buildRecord(2, { deviceId: 'tablet', ...pushedFields }),
      ]);

      expect(result.records).toEqual([]);
    });

    test.each([
      ['invalid_kind', { kind: 'conflict' }],
      ['invalid_id', { id: 'north' }],
      ['invalid_updated_at', { updatedAt: '2027-01-12' }],
      ['invalid_device_id', { deviceId: '' }],
      ['invalid_data', { data: [] }],
    ])('%s rejects one record, and the rest are stored', async (code, fields) => {
      const { pushRecords, pullPage } = await signIn();
      const invalid = buildRecord(1, { id: buildId(2), ...fields });

      const { rejected } = await pushRecords('', [invalid, buildRecord(1)]);

      expect(rejected).toEqual([{ kind: invalid.kind, id: invalid.id, code }]);
      expect((await pullPage('')).records).toEqual([buildRecord(1)]);
    });

    test('a push of over 2,000 records is refused', async () => {
      const { pushRecords } = await signIn();

      await expect(pushRecords('', buildRecords(2001, 1))).rejects.toMatchObject({
        code: 'too_many_records',
      });
    });

    test('a push reaches the account’s change events', async () => {
      const { token, pushRecords } = await signIn();

      const event = await new Promise(resolve => {
        const disconnect = backend.openChangeEvents(token, {
          onOpen: () => pushRecords('', [buildRecord(1)]),
          onChange() {
            disconnect();
            resolve('changed');
          },
          onClose: () => resolve('closed'),
        });
      });

      expect(event).toBe('changed');
    });
  });

  describe('cursors', () => {
    test('a pull has pages of 2,000 records', async () => {
      const { pushRecords, pullPage } = await signIn();
      await pushRecords('', buildRecords(2000, 1));
      await pushRecords('', [buildRecord(1, { id: buildId(2000) })]);

      const firstPage = await pullPage('');
      const lastPage = await pullPage(firstPage.cursor);

      expect([firstPage.records.length, firstPage.hasMore]).toEqual([2000, true]);
      expect(lastPage).toMatchObject({ records: [{ id: buildId(2000) }], hasMore: false });
    });

    test('a cursor from before a purged tombstone has expired, for a push too', async () => {
      const { accountId, pushRecords, pullPage } = await signIn();
      const { cursor } = await pushRecords('', [buildRecord(1)]);
      await pushRecords(cursor, [buildRecord(2, { deleted: true })]);

      await backend.purgeTombstones(accountId);

      await expect(pullPage(cursor)).rejects.toMatchObject({ code: 'cursor_expired' });
      await expect(pushRecords(cursor, [buildRecord(3)])).rejects.toMatchObject({
        code: 'cursor_expired',
      });
      expect((await pullPage('')).records).toEqual([]);
    });

    test('a malformed cursor is invalid', async () => {
      const { pullPage } = await signIn();

      await expect(pullPage('malformed')).rejects.toMatchObject({ code: 'cursor_invalid' });
    });

    test('another account’s cursor is invalid', async () => {
      const { pullPage } = await signIn();
      const { cursor } = await (await signIn()).pullPage('');

      await expect(pullPage(cursor)).rejects.toMatchObject({ code: 'cursor_invalid' });
    });

    test('a cursor from before a database restore is invalid', async () => {
      const { accountId, email, pushRecords } = await signIn();
      const { cursor } = await pushRecords('', [buildRecord(1)]);
      const restoreBackup = await backend.backUpAccount(accountId);

      await restoreBackup();

      await expect((await signIn(email)).pullPage(cursor)).rejects.toMatchObject({
        code: 'cursor_invalid',
      });
    });
  });
});
