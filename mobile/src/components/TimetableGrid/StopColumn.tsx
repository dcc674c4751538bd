import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text/Text';
import { GridCell } from './GridCell';
import type { GridLayout } from './gridLayout';

interface StopColumnProps {
  stopNames: readonly string[];
  /** The rows to mount. */
  stopIndexes: readonly number[];
  layout: GridLayout;
  /** Keeps the header at the top of the viewport. */
  stickyStyle: ComponentProps<typeof Animated.View>['style'];
  onPressStop?(stopIndex: number): void;
}

/** Without `onPressStop`, screen readers skip it, because each cell's label names its stop. */
export const StopColumn = memo(function StopColumnContent({
  stopNames,
  stopIndexes,
  layout: { stopColumnWidth, headerHeight, rowHeight },
  stickyStyle,
  onPressStop,
}: StopColumnProps): ReactElement {
  const { border: borderColor, surface: backgroundColor } = useTheme().colors;
  return (
    <View
      aria-hidden={!onPressStop}
      style={[styles.column, { width: stopColumnWidth, borderColor }]}
    >
      <Animated.View
        style={[
          styles.row,
          styles.header,
          styles.divider,
          { height: headerHeight, backgroundColor, borderColor },
          stickyStyle,
        ]}
      >
        <Text variant="meta" color="textMuted">
          stop
        </Text>
      </Animated.View>
      {stopIndexes.map(stopIndex => (
        <GridCell
          key={stopIndex}
          aria-label={stopNames[stopIndex] ?? ''}
          onPress={onPressStop && (() => onPressStop(stopIndex))}
          style={[
            styles.row,
            stopIndex < stopNames.length - 1 && styles.divider,
            { top: headerHeight + stopIndex * rowHeight, height: rowHeight, borderColor },
          ]}
        >
          <Text variant="label" numberOfLines={2}>
            {stopNames[stopIndex]}
          </Text>
        </GridCell>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { borderRightWidth: 1 },
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  header: { top: 0, zIndex: 1 },
  divider: { borderBottomWidth: 1 },
});
