import { createContext } from 'react';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface ToastApi {
  /** Replaces the current toast. It closes after a timeout, which is longer with an action. */
  show(options: ToastOptions): void;
  /** Keeps toasts above the window's bottom `height` points until the returned function is called. */
  reserveBottomInset(height: number): () => void;
}

export const ToastContext = createContext<ToastApi | null>(null);
