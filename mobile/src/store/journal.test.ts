import { createFailingStorage, createMemoryStorage } from '../../test/fakes';
import { commitWrites, readCommittedState, recoverJournal } from './journal';

const OLD_STATE = { a: 'old', b: 'old', c: 'old' };
const NEW_STATE = { a: 'new', b: 'new', d: 'new' };
const WRITES = new Map(Object.entries({ ...NEW_STATE, c: null }));

/** 3 staged values, the marker, 1 removal, 3 copies with their clean-up, and the marker's removal. */
const WRITE_INDEXES = [...Array(12).keys()];
const MARKER_WRITE_INDEX = 3;

function tryAction(action) {
  try {
    action();
    return true;
  } catch {
    return false;
  }
}

function createOldStorage() {
  const entries = new Map(Object.entries(OLD_STATE));
  return { entries, storage: createMemoryStorage(entries) };
}

test('the cases below cover every write of the commit', () => {
  const storage = createFailingStorage(createOldStorage().storage, Infinity);

  commitWrites(storage, WRITES);

  expect(storage.getWriteCount()).toBe(WRITE_INDEXES.length);
});

test.each(WRITE_INDEXES)('a kill at write %i leaves the state that the commit reported', index => {
  const { entries, storage } = createOldStorage();

  const isCommitted = tryAction(() => commitWrites(createFailingStorage(storage, index), WRITES));
  recoverJournal(storage);

  expect(isCommitted).toBe(index > MARKER_WRITE_INDEX);
  expect(Object.fromEntries(entries)).toEqual(isCommitted ? NEW_STATE : OLD_STATE);
});

test.each(WRITE_INDEXES)(
  'a second kill at write %i of the recovery still completes the commit',
  index => {
    const { entries, storage } = createOldStorage();
    commitWrites(createFailingStorage(storage, MARKER_WRITE_INDEX + 1), WRITES);

    recoverJournal(createFailingStorage(storage, index));
    recoverJournal(storage);

    expect(Object.fromEntries(entries)).toEqual(NEW_STATE);
  },
);

test.each(WRITE_INDEXES)('after write %i fails once, a later commit is not overwritten', index => {
  const { entries, storage } = createOldStorage();
  const failingStorage = createFailingStorage(storage, index, 1);
  tryAction(() => commitWrites(failingStorage, WRITES));

  commitWrites(failingStorage, new Map([['b', 'later']]));
  recoverJournal(storage);

  expect(entries.get('b')).toBe('later');
});

test.each(WRITE_INDEXES)(
  'after a full disk at write %i, reads match the commit’s result',
  index => {
    const { storage } = createOldStorage();
    const isCommitted = tryAction(() => commitWrites(createFailingStorage(storage, index), WRITES));

    const { getAllKeys, getString } = readCommittedState(storage);

    const keys = getAllKeys().filter(key => !key.startsWith('journal/'));
    expect(Object.fromEntries(keys.map(key => [key, getString(key)]))).toEqual(
      isCommitted ? NEW_STATE : OLD_STATE,
    );
  },
);

test('a commit of one key needs one write', () => {
  const storage = createFailingStorage(createMemoryStorage(), Infinity);

  commitWrites(storage, new Map([['a', 'new']]));

  expect(storage.getWriteCount()).toBe(1);
});
