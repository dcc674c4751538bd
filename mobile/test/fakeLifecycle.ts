import type { Lifecycle } from '../src/services/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  setForeground(isForeground: boolean): void;
  /** Leaves the app and returns to it. */
  bringToForeground(): void;
}

/** The app starts in the foreground. */
export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<() => void>();
  let isForeground = true;

  function setForeground(newIsForeground: boolean): void {
    if (newIsForeground !== isForeground) {
      isForeground = newIsForeground;
      listeners.forEach(listener => listener());
    }
  }

  return {
    isForeground: () => isForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground,
    bringToForeground() {
      setForeground(false);
      setForeground(true);
    },
  };
}
