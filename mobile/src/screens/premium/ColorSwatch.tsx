import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Pressable } from '../../components/Pressable/Pressable';
import { getLineColor, getTextColorOn } from '../../theme/contrast';
import { radii, sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export const SWATCH_SIZE = 32;

export interface ColorSwatchProps {
  'aria-label': string;
  color: string;
  isSelected: boolean;
  onPress(): void;
}

/** One colour of a `radiogroup`. */
export function ColorSwatch({
  'aria-label': ariaLabel,
  color,
  isSelected,
  onPress,
}: ColorSwatchProps): ReactElement {
  const theme = useTheme();
  return (
    <Pressable
      role="radio"
      aria-label={ariaLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.ring, isSelected && { borderColor: getLineColor(color, theme) }]}>
        <View style={[styles.swatch, { backgroundColor: color, borderColor: theme.colors.border }]}>
          {isSelected && (
            <Icon icon={Check} customColor={getTextColorOn(color)} size={sizes.smallIcon} />
          )}
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
