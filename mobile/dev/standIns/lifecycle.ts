import { create } from 'zustand';
import type { Lifecycle } from '../../src/services/lifecycle';

export const useIsForeground = create<boolean>()(() => true);

export const lifecycle: Lifecycle = {
  isForeground: useIsForeground.getState,
  subscribe: listener => useIsForeground.subscribe(() => listener()),
};

/** Unlike a phone, the browser keeps running the app's timers in the background. */
export function setForeground(isForeground: boolean): void {
  useIsForeground.setState(isForeground);
}

/** Returns to the app, leaving it first if it is in the foreground. */
export function bringToForeground(): void {
  setForeground(false);
  setForeground(true);
}
