import { createStore, entries, promisifyRequest } from 'idb-keyval';
import type { RecordStorage, SettingsStorage } from '../../src/services/types';
import { getSwitches, waitUntilResumed } from '../switches';

export interface BrowserStorage extends RecordStorage {
  /** Removes every key, even while writes are set to fail. */
  clear(): void;
  /** Resolves when IndexedDB holds every write made so far. */
  flush(): Promise<void>;
}

function assertWritable(key: string): void {
  if (getSwitches().failsStorageWrites) {
    throw new Error(`Cannot write key "${key}": the failsStorageWrites switch is on.`);
  }
}

/** Opens a synchronous in-memory store that writes each tick's changes in one transaction. */
export async function openBrowserStorage(databaseName: string): Promise<BrowserStorage> {
  const runTransaction = createStore(databaseName, 'values');
  const values = new Map(await entries<string, string>(runTransaction));
  const changedKeys = new Set<string>();
  let lastTransaction: Promise<unknown> = Promise.resolve();

  function writeChangedKeys(): Promise<unknown> {
    const changes = [...changedKeys].map(key => ({ key, value: values.get(key) }));
    changedKeys.clear();
    return runTransaction('readwrite', objectStore => {
      for (const { key, value } of changes) {
        if (value === undefined) {
          objectStore.delete(key);
        } else {
          objectStore.put(value, key);
        }
      }
      return promisifyRequest(objectStore.transaction);
    });
  }

  function markChanged(key: string): void {
    if (changedKeys.size === 0) {
      lastTransaction = Promise.resolve().then(writeChangedKeys);
    }
    changedKeys.add(key);
  }

  return {
    getAllKeys: () => [...values.keys()],
    getString: key => values.get(key),
    set(key, value) {
      assertWritable(key);
      values.set(key, value);
      markChanged(key);
    },
    remove(key) {
      assertWritable(key);
      values.delete(key);
      markChanged(key);
    },
    // IndexedDB reclaims the space of removed values by itself.
    trim() {},
    clear() {
      [...values.keys()].forEach(markChanged);
      values.clear();
    },
    async flush() {
      await lastTransaction;
    },
  };
}

export function createSettingsStorage(storage: BrowserStorage): SettingsStorage {
  return {
    async getItem(key) {
      await waitUntilResumed('pausesSettingsReads');
      return storage.getString(key) ?? null;
    },
    setItem: async (key, value) => storage.set(key, value),
  };
}
