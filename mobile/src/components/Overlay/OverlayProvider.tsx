import { useState, type ReactElement, type ReactNode } from 'react';
import { DialogProvider } from '../Dialog/DialogProvider';
import { Toast } from '../Toast/Toast';
import { ToastContext } from '../Toast/ToastContext';
import { useToastState } from '../Toast/useToastState';
import { OverlayHost } from './OverlayHost';
import { createOverlayStore, OverlayStoreContext } from './overlayStore';

export interface OverlayProviderProps {
  children: ReactNode;
}

/** Gives `children` sheets, dialogs and toasts. A toast stays under the other two. */
export function OverlayProvider({ children }: OverlayProviderProps): ReactElement {
  const [store] = useState(createOverlayStore);
  const { toast, toastApi, closeToast } = useToastState();
  return (
    <OverlayStoreContext value={store}>
      <ToastContext value={toastApi}>
        <DialogProvider>
          <OverlayHost>
            {children}
            {toast && <Toast key={toast.message} {...toast} onClose={closeToast} />}
          </OverlayHost>
        </DialogProvider>
      </ToastContext>
    </OverlayStoreContext>
  );
}
