import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useContext, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { MapDrawerContext } from '../../components/MapDrawer/MapDrawerContext';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useTheme } from '../../theme/useTheme';
import { getHeaderHeight } from './DrawerHeader';

/** The fraction of the drawer's travel over which its rows fade in. */
const FADE_FRACTION = 0.15;

export interface DrawerBehaviorProps {
  selectedId?: string;
}

/**
 * Collapses the phone's drawer on each new `selectedId`, to uncover the map. While the drawer is
 * collapsed, it covers the rows that would show around the tab bar. Render it after the list.
 */
export function DrawerBehavior(props: DrawerBehaviorProps): ReactElement | null {
  return useContext(MapDrawerContext).isInBottomSheet ? <SheetBehavior {...props} /> : null;
}

function SheetBehavior({ selectedId }: DrawerBehaviorProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowLayout();
  const { animatedIndex, collapse } = useBottomSheet();

  const collapseDrawer = useLatestCallback(collapse);
  useEffect(() => {
    if (selectedId) {
      collapseDrawer();
    }
  }, [selectedId, collapseDrawer]);

  const fadeStyle = useAnimatedStyle(() => {
    const opacity = Math.min(1, 1 - animatedIndex.get() / FADE_FRACTION);
    return { opacity: Math.max(0, opacity), display: opacity > 0 ? 'flex' : 'none' };
  }, [animatedIndex]);
  const top = getHeaderHeight(fontScale);
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { top, backgroundColor: colors.surface }, fadeStyle]}
    />
  );
}
