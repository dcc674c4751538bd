import type { RecordStorage } from '../services/types';
import { readCommittedState } from './journal';
import { parseJson } from './json';

/** Reads the stored values at launch. */
export interface ValueLoader {
  /** Returns the valid JSON values whose key starts with `prefix`, by key. */
  loadValues<Value>(
    prefix: string,
    isValid: (value: unknown, key: string) => value is Value,
  ): Map<string, Value>;
  /** The text of each value that `loadValues` has omitted, by key. */
  unreadableTextByKey: ReadonlyMap<string, string>;
}

/** All stores share `keys`, because listing them takes time in proportion to the network. */
export function createValueLoader(storage: RecordStorage, keys: readonly string[]): ValueLoader {
  const unreadableTextByKey = new Map<string, string>();

  function loadValues<Value>(
    prefix: string,
    isValid: (value: unknown, key: string) => value is Value,
  ): Map<string, Value> {
    const committed = readCommittedState(storage);
    const values = new Map<string, Value>();
    for (const key of keys.filter(storedKey => storedKey.startsWith(prefix))) {
      const text = committed.getString(key) ?? '';
      const value = parseJson(text);
      if (isValid(value, key)) {
        values.set(key, value);
      } else {
        unreadableTextByKey.set(key, text);
      }
    }
    return values;
  }

  return { loadValues, unreadableTextByKey };
}
