import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/tokens';

/** Returns the distance from the bottom of the window to the bottom of the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** Returns the height that the tab bar, or else the home indicator, covers on this screen. */
export function useBottomInset(): number {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarOffset = useTabBarOffset();
  const { bottom } = useSafeAreaInsets();
  return isTabScreen ? tabBarOffset + sizes.tabBar : bottom;
}
