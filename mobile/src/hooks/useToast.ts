import { useContext } from 'react';
import { ToastContext, type ToastApi } from '../components/Toast/ToastContext';

export function useToast(): ToastApi {
  const toast = useContext(ToastContext);
  if (!toast) {
    throw new Error('useToast requires an OverlayProvider.');
  }
  return toast;
}
