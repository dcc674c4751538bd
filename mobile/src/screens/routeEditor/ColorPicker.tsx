import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Pressable } from '../../components/Pressable/Pressable';
import { FREE_ROUTE_COLORS, type RouteColor } from '../../domain/routeColors';
import { getLineColor, getTextColorOn } from '../../theme/contrast';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface ColorPickerProps {
  color: string;
  onChange(color: string): void;
}

function isSameColor(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Returns the palette, after `initialColor` if the palette lacks it. */
function listColors(initialColor: string): readonly RouteColor[] {
  return FREE_ROUTE_COLORS.some(({ hex }) => isSameColor(hex, initialColor))
    ? FREE_ROUTE_COLORS
    : [{ name: 'Original colour', hex: initialColor }, ...FREE_ROUTE_COLORS];
}

export function ColorPicker({ color, onChange }: ColorPickerProps): ReactElement {
  const theme = useTheme();
  const [options] = useState(() => listColors(color));
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Colour"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.options}
    >
      {options.map(({ name, hex }) => {
        const isSelected = isSameColor(hex, color);
        return (
          <Pressable
            key={hex}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(hex)}
            style={[styles.option, isSelected && { borderColor: getLineColor(hex, theme) }]}
          >
            <View
              style={[styles.swatch, { backgroundColor: hex, borderColor: theme.colors.border }]}
            >
              {isSelected && <Icon icon={Check} customColor={getTextColorOn(hex)} size={18} />}
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends to the edges of the card, so that a cropped swatch shows that the strip scrolls.
  strip: { marginHorizontal: -spacing.lg },
  options: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.md },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
