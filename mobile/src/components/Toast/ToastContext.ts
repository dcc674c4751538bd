import { createContext } from 'react';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface ToastApi {
  /** Replaces the current toast. It closes after a timeout, which is longer with an action. */
  show(options: ToastOptions): void;
  /** Keeps toasts clear of the ad slot until the returned function is called. */
  raiseAboveAd(): () => void;
}

export const ToastContext = createContext<ToastApi | null>(null);
