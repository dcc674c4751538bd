import type { Clock, RecordStorage, SettingsStorage } from '../src/services/types';

export function createMemoryStorage(entries = new Map<string, string>()): RecordStorage {
  return {
    getAllKeys: () => [...entries.keys()],
    getString: key => entries.get(key),
    set: (key, value) => {
      entries.set(key, value);
    },
    remove: key => {
      entries.delete(key);
    },
    trim: () => {},
  };
}

export function createMemorySettingsStorage(entries = new Map<string, string>()): SettingsStorage {
  return {
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => {
      entries.set(key, value);
    },
  };
}

/** A clock that moves only when `setNow` is called. */
export function createFakeClock(initialNow: Date): Clock & { setNow(now: Date): void } {
  const listeners = new Set<() => void>();
  let currentNow = initialNow;
  return {
    getNow: () => currentNow,
    setNow(now) {
      currentNow = now;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * Wraps `storage` so that writes throw from number `failingWriteIndex` on, as if the app had been
 * killed there; with `failureCount`, only that many do, as on a disk that is briefly full.
 */
export function createFailingStorage(
  storage: RecordStorage,
  failingWriteIndex: number,
  failureCount = Infinity,
): RecordStorage & { getWriteCount(): number } {
  let writeCount = 0;
  function countWrite(): void {
    const writeIndex = writeCount;
    writeCount += 1;
    if (writeIndex >= failingWriteIndex && writeIndex < failingWriteIndex + failureCount) {
      throw new Error(`Write ${writeIndex} failed.`);
    }
  }
  return {
    ...storage,
    getWriteCount: () => writeCount,
    set(key, value) {
      countWrite();
      storage.set(key, value);
    },
    remove(key) {
      countWrite();
      storage.remove(key);
    },
  };
}
