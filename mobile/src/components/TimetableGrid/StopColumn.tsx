import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text/Text';
import type { GridLayout } from './gridLayout';

interface StopColumnProps {
  stopNames: readonly string[];
  /** The rows to mount. */
  stopIndexes: readonly number[];
  layout: GridLayout;
  /** Keeps the header at the top of the viewport. */
  stickyStyle: ComponentProps<typeof Animated.View>['style'];
}

/** Hidden from screen readers, because the label of each cell names its stop. */
export const StopColumn = memo(function StopColumnContent({
  stopNames,
  stopIndexes,
  layout: { stopColumnWidth, headerHeight, rowHeight },
  stickyStyle,
}: StopColumnProps): ReactElement {
  const { border: borderColor, surface: backgroundColor } = useTheme().colors;
  return (
    <View aria-hidden style={[styles.column, { width: stopColumnWidth, borderColor }]}>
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
        <View
          key={stopIndex}
          style={[
            styles.row,
            stopIndex < stopNames.length - 1 && styles.divider,
            { top: headerHeight + stopIndex * rowHeight, height: rowHeight, borderColor },
          ]}
        >
          <Text variant="label" numberOfLines={2}>
            {stopNames[stopIndex]}
          </Text>
        </View>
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
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  header: { top: 0, zIndex: 1 },
  divider: { borderBottomWidth: 1 },
});
