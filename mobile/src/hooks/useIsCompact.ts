import { useWindowDimensions } from 'react-native';
import { useWindowLayout } from './useWindowLayout';

const MIN_REGULAR_WIDTH = 360;

/** True on a narrow phone or at a large text size, where a row omits its secondary details. */
export function useIsCompact(): boolean {
  const { width } = useWindowDimensions();
  const { isLargeText } = useWindowLayout();
  return isLargeText || width < MIN_REGULAR_WIDTH;
}
