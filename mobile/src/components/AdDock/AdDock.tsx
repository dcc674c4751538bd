import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const DOCK_PADDING = spacing.sm;
/** Without the bottom inset. */
const DOCK_HEIGHT = sizes.adSlot + 2 * DOCK_PADDING;

/**
 * An opaque panel at the bottom of a fixed `Screen`, with the `AdSlot`, for free users. It extends
 * under the tab bar, so that no row shows between the two. Put it after the list.
 */
export function AdDock(): ReactElement | null {
  const { AdSlot } = useServices();
  const { colors, shadows } = useTheme();
  const navigation = useNavigation();
  const toast = useToast();
  const isPremium = useIsPremium();
  const bottomInset = useBottomInset();

  useFocusEffect(
    useCallback(
      () => (isPremium ? undefined : toast.reserveBottomInset(DOCK_HEIGHT + bottomInset)),
      [bottomInset, isPremium, toast],
    ),
  );

  const dockStyle = {
    paddingBottom: DOCK_PADDING + bottomInset,
    backgroundColor: colors.surface,
    boxShadow: shadows.dragged,
  };
  return isPremium ? null : (
    <View style={[styles.dock, dockStyle]}>
      <View style={styles.slot}>
        <AdSlot onOpenPaywall={() => navigation.navigate('Paywall')} />
      </View>
    </View>
  );
}

/** The `ListFooterComponent` that lets the last row scroll clear of the `AdDock`. */
export function AdSpacer(): ReactElement | null {
  return useIsPremium() ? null : <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: DOCK_PADDING,
    paddingHorizontal: DOCK_PADDING,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  slot: { height: sizes.adSlot },
  spacer: { height: DOCK_HEIGHT },
});
