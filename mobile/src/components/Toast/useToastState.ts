import { useEffect, useMemo, useState } from 'react';
import type { ToastApi, ToastOptions } from './ToastContext';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 10_000;

export interface ToastState {
  toast: (ToastOptions & { isRaised: boolean }) | null;
  toastApi: ToastApi;
  closeToast(): void;
}

/** Holds the current toast, and clears it after its timeout. */
export function useToastState(): ToastState {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  // A count, because one screen's ad can appear before the previous screen's has gone.
  const [adCount, setAdCount] = useState(0);
  const toastApi = useMemo<ToastApi>(
    () => ({
      show: setToast,
      raiseAboveAd() {
        setAdCount(count => count + 1);
        return () => setAdCount(count => count - 1);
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
    toast: toast && { ...toast, isRaised: adCount > 0 },
    toastApi,
    closeToast: () => setToast(null),
  };
}
