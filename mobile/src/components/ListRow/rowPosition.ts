import { StyleSheet } from 'react-native';
import { radii } from '../../theme/tokens';

/** Where a row is in its group. It decides the row's corners and its divider. */
export type RowPosition = 'only' | 'first' | 'middle' | 'last';

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) {
    return 'only';
  }
  if (index === 0) {
    return 'first';
  }
  return index === rowCount - 1 ? 'last' : 'middle';
}

/** The corners of each position, also for a wrapper that clips a row, such as a swipeable. */
export const rowCornerStyles = StyleSheet.create({
  only: { borderRadius: radii.card },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  middle: {},
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
