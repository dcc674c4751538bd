import { useState, type ReactElement, type ReactNode } from 'react';
import { DialogProvider } from '../Dialog/DialogProvider';
import { ToastProvider } from '../Toast/ToastProvider';
import { OverlayHost } from './OverlayHost';
import { createOverlayStore, OverlayStoreContext } from './overlayStore';

export interface OverlayProviderProps {
  children: ReactNode;
}

/** Gives `children` sheets, dialogs and toasts. */
export function OverlayProvider({ children }: OverlayProviderProps): ReactElement {
  const [store] = useState(createOverlayStore);
  return (
    <OverlayStoreContext value={store}>
      <ToastProvider>
        <DialogProvider>
          <OverlayHost>{children}</OverlayHost>
        </DialogProvider>
      </ToastProvider>
    </OverlayStoreContext>
  );
}
