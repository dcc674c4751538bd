import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AdSlotProps } from '../../services/adSlot';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon/Icon';
import { Pressable } from '../Pressable/Pressable';
import { Text } from '../Text/Text';

/** Keeps two lines inside the slot's fixed height. */
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** The `AdSlot` of phone builds. It is bundled, and makes no request. */
export function PremiumBanner({ onOpenPaywall }: AdSlotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-label="Ad: Timepoint Premium. No ads, more colours"
      onPress={() => onOpenPaywall()}
      style={[styles.banner, { backgroundColor: colors.accentSurface }]}
    >
      <View style={[styles.tile, { backgroundColor: colors.inverseSurface }]}>
        <Icon icon={Sparkles} color="inverseAccent" size={18} />
      </View>
      <View style={styles.texts}>
        <Text variant="label" {...LINE_PROPS}>
          Ad · Timepoint Premium
        </Text>
        <Text variant="caption" color="accentText" {...LINE_PROPS}>
          No ads, more colours
        </Text>
      </View>
      <Icon icon={ChevronRight} color="accentText" size={16} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
  },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card - spacing.sm,
  },
  texts: { flex: 1 },
});
