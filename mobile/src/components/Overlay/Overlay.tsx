import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useOverlayStore, type OverlayEntry } from './overlayStore';

export interface OverlayProps extends Pick<OverlayEntry, 'placement' | 'onRequestClose'> {
  children: ReactNode;
}

/**
 * Shows `children` above the whole app while it is mounted. They render in `OverlayHost`, so they
 * see the app's contexts but not the screen's.
 */
export function Overlay({ placement, onRequestClose, children }: OverlayProps): null {
  const id = useId();
  const store = useOverlayStore();
  const screenNavigation = useContext(NavigationContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => store.getState().closeEntry(id);
  }, [store, id]);

  useLayoutEffect(() => {
    store
      .getState()
      .upsertEntry({ id, content: children, placement, onRequestClose, isClosing: false });
  }, [store, id, children, placement, onRequestClose]);

  // A link can open another screen under the overlay.
  useEffect(
    () => screenNavigation?.addListener('blur', () => onRequestClose()),
    [screenNavigation, onRequestClose],
  );

  return null;
}
