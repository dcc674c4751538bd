import { useContext } from 'react';
import { DialogContext, type DialogApi } from '../components/Dialog/DialogContext';

export function useDialog(): DialogApi {
  const dialog = useContext(DialogContext);
  if (!dialog) {
    throw new Error('useDialog requires an OverlayProvider.');
  }
  return dialog;
}
