import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import { MapHint } from '../../components/MapHint/MapHint';
import type { Coordinate } from '../../domain/model';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocateUser } from '../../hooks/useLocateUser';
import { spacing } from '../../theme/tokens';

export interface EditorMapControlsProps {
  hint: string;
  locateLabel: string;
  onLocate(coordinate: Coordinate): void;
  /** More icon buttons, under the location button. */
  children?: ReactNode;
}

/** The hint and the buttons over an editor's map. The map's logo keeps the bottom left corner. */
export function EditorMapControls({
  hint,
  locateLabel,
  onLocate,
  children,
}: EditorMapControlsProps): ReactElement {
  const { isLocating, locateUser } = useLocateUser();
  const isOnline = useIsOnline();

  async function reportPosition(): Promise<void> {
    const coordinate = await locateUser();
    if (coordinate) {
      onLocate(coordinate);
    }
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.controls]}>
      <MapHint
        label={isLocating ? 'Finding your location…' : hint}
        detail={isOnline ? undefined : 'Offline, so streets may be missing'}
        style={styles.hint}
      />
      <View style={styles.buttons}>
        <IconButton
          icon={LocateFixed}
          aria-label={locateLabel}
          isDisabled={isLocating}
          onPress={reportPosition}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.sm + 2,
    pointerEvents: 'box-none',
  },
  hint: { flexShrink: 1, alignSelf: 'flex-start' },
  buttons: { alignSelf: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
});
