import type { RecordStorage } from '../services/types';
import { commitWrites, readCommittedState } from './journal';
import { parseJson } from './json';

const QUARANTINE_PREFIX = 'quarantine/';

/** Returns the write that copies an unreadable value to a quarantine key. */
export function createQuarantineWrite(
  key: string,
  text: string,
  timestamp: string,
): [string, string] {
  return [`${QUARANTINE_PREFIX}${timestamp}/${key}`, text];
}

export function countQuarantinedValues(storage: RecordStorage): number {
  return readCommittedState(storage)
    .getAllKeys()
    .filter(key => key.startsWith(QUARANTINE_PREFIX)).length;
}

/** Returns the JSON values stored under `prefix`, by key. An unreadable one is quarantined. */
export function loadValues<Value>(
  storage: RecordStorage,
  prefix: string,
  isValid: (value: unknown, key: string) => value is Value,
  now: Date,
): Map<string, Value> {
  const committed = readCommittedState(storage);
  const values = new Map<string, Value>();
  const writes = new Map<string, string | null>();
  for (const key of committed.getAllKeys().filter(storedKey => storedKey.startsWith(prefix))) {
    const text = committed.getString(key) ?? '';
    const value = parseJson(text);
    if (isValid(value, key)) {
      values.set(key, value);
    } else {
      writes.set(...createQuarantineWrite(key, text, now.toISOString())).set(key, null);
    }
  }
  commitWrites(storage, writes);
  return values;
}
