import { useEffect, useMemo, useState } from 'react';
import type { ToastApi, ToastOptions } from './ToastContext';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 10_000;

export interface ToastState {
  toast: (ToastOptions & { reservedInset: number }) | null;
  toastApi: ToastApi;
  closeToast(): void;
}

/** Holds the current toast, and clears it after its timeout. */
export function useToastState(): ToastState {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  // A list, because one screen can gain focus before the previous screen releases its inset.
  const [reservations, setReservations] = useState<readonly { height: number }[]>([]);
  const toastApi = useMemo<ToastApi>(
    () => ({
      show: setToast,
      reserveBottomInset(height) {
        const reservation = { height };
        setReservations(current => [...current, reservation]);
        return () => setReservations(current => current.filter(other => other !== reservation));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutMs = toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return {
    toast: toast && { ...toast, reservedInset: reservations.at(-1)?.height ?? 0 },
    toastApi,
    closeToast: () => setToast(null),
  };
}
