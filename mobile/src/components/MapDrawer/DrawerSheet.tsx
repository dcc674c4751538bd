import BottomSheet, { useBottomSheet, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { durations, radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Pressable } from '../Pressable/Pressable';

// The drag starts only on a vertical movement, so that taps and rows of chips keep their touches.
const ACTIVE_OFFSET_Y: [number, number] = [-6, 6];
const FAIL_OFFSET_X: [number, number] = [-18, 18];
// The library animates to the first position even without `animateOnMount`. This duration ends
// within the screen's own transition, which the default spring does not.
const ANIMATION_CONFIG = { duration: durations.slow, easing: Easing.out(Easing.cubic) };

export interface DrawerSheetProps {
  collapsedHeight: number;
  expandedHeight: number;
  children: ReactNode;
}

/** The phone's drawer, with a collapsed and an expanded position. */
export function DrawerSheet({
  collapsedHeight,
  expandedHeight,
  children,
}: DrawerSheetProps): ReactElement {
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight],
  );
  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its content on iOS.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animateOnMount={false}
      animationConfigs={ANIMATION_CONFIG}
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      activeOffsetY={ACTIVE_OFFSET_Y}
      failOffsetX={FAIL_OFFSET_X}
      backgroundComponent={DrawerBackground}
      handleComponent={DrawerHandle}
    >
      {children}
    </BottomSheet>
  );
}

function DrawerBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.surface, boxShadow: shadows.dragged },
      ]}
    />
  );
}

function DrawerHandle(): ReactElement {
  const { colors } = useTheme();
  const { animatedIndex, collapse, expand } = useBottomSheet();
  return (
    <Pressable
      aria-label="Expand or collapse the drawer"
      feedback="fade"
      hitSlop={spacing.md}
      onPress={() => (animatedIndex.get() > 0.5 ? collapse() : expand())}
      style={styles.handle}
    >
      <View style={[styles.grip, { backgroundColor: colors.inactive }]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', justifyContent: 'center', height: spacing.xl },
  grip: { width: 40, height: 4, borderRadius: radii.pill, opacity: 0.6 },
});
