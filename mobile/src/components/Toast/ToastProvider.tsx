import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Toast } from './Toast';
import { ToastContext, type ToastApi, type ToastOptions } from './ToastContext';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 10_000;

export interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const toastApi = useMemo<ToastApi>(() => ({ show: setToast }), []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutMs = toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toastApi}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}
