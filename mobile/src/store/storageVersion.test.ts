import { createFailingStorage, createMemoryStorage } from '../../test/fakes';
import { migrateStorage } from './storageVersion';

test('a new storage gets the current version', () => {
  const storage = createMemoryStorage();

  migrateStorage(storage);

  expect(storage.getString('storageVersion')).toBe('1');
});

test('only the outstanding migrations run, in order', () => {
  const entries = new Map(Object.entries({ storageVersion: '1', value: '' }));
  const migrations = ['a', 'b', 'c'].map(
    letter => storage => new Map([['value', storage.getString('value') + letter]]),
  );

  migrateStorage(createMemoryStorage(entries), migrations);

  expect(Object.fromEntries(entries)).toEqual({ storageVersion: '3', value: 'bc' });
});

test('a migration whose commit is marked but incomplete does not run again', () => {
  const storage = createMemoryStorage(new Map([['value', '']]));
  const migration = jest.fn(() => new Map([['value', 'a']]));
  const firstCompletionWriteIndex = 3;
  migrateStorage(createFailingStorage(storage, firstCompletionWriteIndex), [migration]);

  migrateStorage(storage, [migration]);

  expect(migration).toHaveBeenCalledTimes(1);
});
