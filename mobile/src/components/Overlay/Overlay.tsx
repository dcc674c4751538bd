import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect, useState, type ReactNode } from 'react';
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
  const [isHidden, setIsHidden] = useState(false);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => store.getState().closeEntry(id);
  }, [store, id]);

  useLayoutEffect(() => {
    store.getState().upsertEntry({
      id,
      content: children,
      placement,
      onRequestClose,
      isClosing: false,
      isHidden,
    });
  }, [store, id, children, placement, onRequestClose, isHidden]);

  // A link or an opened file can cover the screen. What the user typed must be there on return.
  useEffect(
    () => screenNavigation?.addListener('blur', () => setIsHidden(true)),
    [screenNavigation],
  );
  useEffect(
    () => screenNavigation?.addListener('focus', () => setIsHidden(false)),
    [screenNavigation],
  );

  return null;
}
