import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { OverlayLayer } from './OverlayLayer';
import { useOverlayStore } from './overlayStore';

export interface OverlayHostProps {
  children: ReactNode;
}

/** Draws the open overlays above `children`, and hides what they cover from screen readers. */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const { entries, removeEntry } = useStore(useOverlayStore());
  const topmostEntry = entries.filter(entry => !entry.isClosing && !entry.isHidden).at(-1);

  // The most recent listener runs first, so this one takes precedence over the navigator's.
  useEffect(() => {
    if (!topmostEntry || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topmostEntry.onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [topmostEntry]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={topmostEntry !== undefined} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {entries.map(entry => (
        <OverlayLayer
          key={entry.id}
          entry={entry}
          isTopmost={entry === topmostEntry}
          onExited={removeEntry}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
