import type { Clock, RecordStorage, SettingsStorage } from '../src/services/types';

export function createMemoryStorage(entries = new Map<string, string>()): RecordStorage {
  return {
    getAllKeys: () => [...entries.keys()],
    getString: key => entries.get(key),
    set: (key, value) => void entries.set(key, value),
    remove: key => void entries.delete(key),
    trim: () => {},
  };
}

export function createMemorySettingsStorage(entries = new Map<string, string>()): SettingsStorage {
  return {
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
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
