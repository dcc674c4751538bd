import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/tokens';

const LARGE_FONT_SCALE = 1.35;

export interface WindowLayout {
  isTablet: boolean;
  /** True when the system text size needs side-by-side parts to be stacked. */
  isLargeText: boolean;
  fontScale: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, fontScale } = useWindowDimensions();
  return {
    isTablet: width >= sizes.tabletBreakpoint,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
    fontScale,
  };
}
