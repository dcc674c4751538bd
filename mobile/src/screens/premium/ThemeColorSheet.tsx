import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../components/Sheet/Sheet';
import { ROUTE_THEMES } from '../../domain/routeThemes';
import { useIsPremium } from '../../hooks/useIsPremium';
import { spacing } from '../../theme/tokens';
import { ColorSwatch } from './ColorSwatch';
import { ThemeHeading } from './ThemeHeading';
import { UnlockButton } from './UnlockButton';

export interface ThemeColorSheetProps {
  selectedColor: string;
  /** Called after `onClose`. */
  onSelect(color: string): void;
  onClose(): void;
}

/** Every theme's colours, for one route. It stays mounted under the Paywall, as the draft does. */
export function ThemeColorSheet({
  selectedColor,
  onSelect,
  onClose,
}: ThemeColorSheetProps): ReactElement {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const openPaywall = (): void => navigation.navigate('Paywall');

  function selectColor(color: string): void {
    onClose();
    onSelect(color);
  }

  return (
    <Sheet
      title="Colour themes"
      subtitle="pick a colour for this route"
      footer={!isPremium && <UnlockButton onPress={openPaywall} />}
      onClose={onClose}
    >
      {ROUTE_THEMES.map(theme => {
        const isLocked = theme.isPremium && !isPremium;
        return (
          <View key={theme.name}>
            <ThemeHeading name={theme.name} detail={theme.description} isLocked={isLocked} />
            <View role="radiogroup" aria-label={theme.name} style={styles.swatches}>
              {theme.colors.map(({ name, hex }) => (
                <ColorSwatch
                  key={hex}
                  aria-label={isLocked ? `${name}, needs Premium` : name}
                  color={hex}
                  isSelected={hex === selectedColor.toLowerCase()}
                  onPress={isLocked ? openPaywall : () => selectColor(hex)}
                />
              ))}
            </View>
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The margin fits seven targets on a 320-point screen.
  swatches: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: 2 - spacing.md,
  },
});
