import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { sizes, spacing } from '../../theme/tokens';

export interface AdDockProps {
  /** Whether the `Screen` has a `footer`, which already covers the bottom inset. */
  hasFooter?: boolean;
}

/** Floats the `AdSlot` over the bottom of a fixed `Screen`, for free users. Put it after the list. */
export function AdDock({ hasFooter = false }: AdDockProps): ReactElement | null {
  const { AdSlot } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const isPremium = useIsPremium();
  const bottomInset = useBottomInset();

  useFocusEffect(
    useCallback(() => (isPremium ? undefined : toast.raiseAboveAd()), [isPremium, toast]),
  );

  return isPremium ? null : (
    <View style={[styles.dock, { bottom: spacing.sm + (hasFooter ? 0 : bottomInset) }]}>
      <AdSlot onOpenPaywall={() => navigation.navigate('Paywall')} />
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
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.adSlot,
    pointerEvents: 'box-none',
  },
  spacer: { height: sizes.adSlot + spacing.sm },
});
