import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Trip } from '../../domain/model';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text/Text';
import { GridCell } from './GridCell';
import type { GridLayout } from './gridLayout';
import { TimeCell } from './TimeCell';

interface TripColumnProps {
  trip: Trip;
  tripIndex: number;
  caption?: string;
  isHighlighted: boolean;
  stopNames: readonly string[];
  /** The rows to mount. */
  stopIndexes: readonly number[];
  layout: GridLayout;
  use24h: boolean;
  /** Keeps the header at the top of the viewport. */
  stickyStyle: ComponentProps<typeof Animated.View>['style'];
  getInvalidText?(tripIndex: number, stopIndex: number): string | undefined;
  onPressTrip?(trip: Trip): void;
  onPressCell?(trip: Trip, stopIndex: number): void;
}

/** A trip's header and times in one native view, so screen readers read trip by trip. */
export const TripColumn = memo(function TripColumnContent({
  trip,
  tripIndex,
  caption,
  isHighlighted,
  stopNames,
  stopIndexes,
  layout,
  use24h,
  stickyStyle,
  getInvalidText,
  onPressTrip,
  onPressCell,
}: TripColumnProps): ReactElement {
  const { colors } = useTheme();
  const { columnWidth, headerHeight } = layout;
  const tripName = `Trip ${tripIndex + 1}`;
  const backgroundColor = isHighlighted ? colors.accentSurface : colors.surface;

  return (
    <View
      collapsable={false}
      style={[
        styles.column,
        { left: tripIndex * columnWidth, width: columnWidth, backgroundColor },
      ]}
    >
      <Animated.View
        style={[
          styles.header,
          styles.divider,
          { height: headerHeight, backgroundColor, borderColor: colors.border },
          stickyStyle,
        ]}
      >
        <GridCell
          aria-label={caption ? `${tripName}, ${caption}` : tripName}
          onPress={onPressTrip && (() => onPressTrip(trip))}
          style={styles.fill}
        >
          <Text
            variant="meta"
            color={onPressTrip || isHighlighted ? 'accentText' : 'textMuted'}
            style={onPressTrip && styles.link}
          >
            {tripIndex + 1}
          </Text>
          {caption ? (
            <Text variant="meta" color="warning" align="center" numberOfLines={2}>
              {caption}
            </Text>
          ) : null}
        </GridCell>
      </Animated.View>
      {stopIndexes.map(stopIndex => (
        <TimeCell
          key={stopIndex}
          trip={trip}
          tripName={tripName}
          stopIndex={stopIndex}
          stopName={stopNames[stopIndex]}
          invalidText={getInvalidText?.(tripIndex, stopIndex)}
          isHighlighted={isHighlighted}
          hasDivider={stopIndex < stopNames.length - 1}
          layout={layout}
          use24h={use24h}
          onPress={onPressCell}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0 },
  header: { zIndex: 1 },
  fill: { flex: 1 },
  link: { textDecorationLine: 'underline' },
  divider: { borderBottomWidth: 1 },
});
