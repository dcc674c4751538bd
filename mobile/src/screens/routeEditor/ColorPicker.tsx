import Lock from 'lucide-react-native/icons/lock';
import Palette from 'lucide-react-native/icons/palette';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Pressable } from '../../components/Pressable/Pressable';
import { listColorOptions } from '../../domain/routeThemes';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ColorSwatch, SWATCH_SIZE } from '../premium/ColorSwatch';
import { ThemeColorSheet } from '../premium/ThemeColorSheet';

const TABLET_ROW_WIDTH = 400;

export interface ColorPickerProps {
  color: string;
  onChange(color: string): void;
}

export function ColorPicker({ color, onChange }: ColorPickerProps): ReactElement {
  const { colors } = useTheme();
  const isPremium = useIsPremium();
  const { isTablet } = useWindowLayout();
  const [initialColor] = useState(color);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const options = listColorOptions(color, initialColor, isPremium);
  const selectedIndex = options.findIndex(({ hex }) => hex.toLowerCase() === color.toLowerCase());

  /** A narrow phone clips the last swatches. */
  function revealSelection(): void {
    if (selectedIndex > options.length / 2) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View style={[styles.row, isTablet && styles.tabletRow]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        aria-label="Colour"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={revealSelection}
        contentContainerStyle={styles.options}
      >
        {options.map(({ name, hex }, index) => (
          <ColorSwatch
            key={hex}
            aria-label={name}
            color={hex}
            isSelected={index === selectedIndex}
            onPress={() => onChange(hex)}
          />
        ))}
      </ScrollView>
      <Pressable
        aria-label={isPremium ? 'More colours' : 'More colours, needs Premium'}
        onPress={() => setIsSheetOpen(true)}
        style={styles.moreTarget}
      >
        <View style={[styles.moreDisc, { backgroundColor: colors.accentSurface }]}>
          <Icon icon={isPremium ? Palette : Lock} color="accentText" size={sizes.smallIcon} />
        </View>
      </Pressable>
      {isSheetOpen && (
        <ThemeColorSheet
          selectedColor={color}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding, so that eight targets fit on a 390-point screen.
  row: { flexDirection: 'row', marginHorizontal: 3 - spacing.lg },
  // Keeps the targets together, with the first disc under the fields' left edge.
  tabletRow: { maxWidth: TABLET_ROW_WIDTH, marginHorizontal: -spacing.sm },
  options: { flexGrow: 1, justifyContent: 'space-around' },
  moreTarget: { padding: (sizes.touchTarget - SWATCH_SIZE) / 2 },
  moreDisc: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
