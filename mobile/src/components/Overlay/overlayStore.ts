import { createContext, useContext, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface OverlayEntry {
  id: string;
  content: ReactNode;
  /** `bottom` slides up from the bottom edge on a phone; `center` fades in. */
  placement: 'bottom' | 'center';
  /** Called for Android's back, a tap on the scrim, and the screen reader's escape gesture. */
  onRequestClose(): void;
  /** True during the exit animation. */
  isClosing: boolean;
  /** True while another screen covers the overlay's own. The content stays mounted. */
  isHidden: boolean;
}

export interface OverlayState {
  /** Later entries are drawn above earlier ones. */
  entries: readonly OverlayEntry[];
  upsertEntry(entry: OverlayEntry): void;
  closeEntry(id: string): void;
  removeEntry(id: string): void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>(set => ({
    entries: [],
    upsertEntry: entry =>
      set(({ entries }) => ({
        entries: entries.some(({ id }) => id === entry.id)
          ? entries.map(existing => (existing.id === entry.id ? entry : existing))
          : [...entries, entry],
      })),
    closeEntry: id =>
      set(({ entries }) => ({
        entries: entries.map(entry => (entry.id === id ? { ...entry, isClosing: true } : entry)),
      })),
    removeEntry: id =>
      set(({ entries }) => ({ entries: entries.filter(entry => entry.id !== id) })),
  }));
}

export const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore(): StoreApi<OverlayState> {
  const store = useContext(OverlayStoreContext);
  if (!store) {
    throw new Error('useOverlayStore requires an OverlayProvider.');
  }
  return store;
}
