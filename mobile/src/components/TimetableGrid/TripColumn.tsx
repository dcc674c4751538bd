import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { formatMinutes, isNextDay } from '../../domain/format';
import type { Trip } from '../../domain/model';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text/Text';
import { GridCell } from './GridCell';
import type { GridLayout } from './gridLayout';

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
  layout: { columnWidth, headerHeight, rowHeight },
  use24h,
  stickyStyle,
  getInvalidText,
  onPressTrip,
  onPressCell,
}: TripColumnProps): ReactElement {
  const { colors } = useTheme();
  const tripName = `Trip ${tripIndex + 1}`;
  const backgroundColor = isHighlighted ? colors.accentSurface : colors.surface;
  const timeColor = isHighlighted ? 'accentText' : 'text';

  function renderCell(stopIndex: number): ReactElement {
    const minutes = trip.stopMinutes[stopIndex] ?? null;
    const timeText = minutes === null ? undefined : formatMinutes(minutes, use24h);
    const dayText = minutes !== null && isNextDay(minutes) ? ' +1 day' : '';
    const invalidText = getInvalidText?.(tripIndex, stopIndex);
    const spokenText = invalidText ? `error, ${invalidText}` : (timeText ?? 'does not stop');
    return (
      <GridCell
        key={stopIndex}
        aria-label={`${tripName}, ${stopNames[stopIndex]}, ${spokenText}${dayText}`}
        onPress={onPressCell && (() => onPressCell(trip, stopIndex))}
        style={[
          styles.cell,
          { top: headerHeight + stopIndex * rowHeight, height: rowHeight },
          stopIndex < stopNames.length - 1 && styles.divider,
          { borderColor: colors.border },
          invalidText !== undefined && { backgroundColor: colors.dangerSurface },
        ]}
      >
        {invalidText ? (
          <Text variant="timeStrong" color="danger" numberOfLines={1} style={styles.invalid}>
            {invalidText}
          </Text>
        ) : (
          <Text
            variant={isHighlighted ? 'timeStrong' : 'time'}
            color={timeText ? timeColor : 'textMuted'}
            numberOfLines={1}
          >
            {timeText ?? '–'}
          </Text>
        )}
        {dayText !== '' && (
          <Text variant="meta" color="textSecondary" style={styles.nextDay}>
            +1
          </Text>
        )}
      </GridCell>
    );
  }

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
      {stopIndexes.map(renderCell)}
    </View>
  );
});

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0 },
  header: { zIndex: 1 },
  fill: { flex: 1 },
  link: { textDecorationLine: 'underline' },
  invalid: { maxWidth: '100%', textDecorationLine: 'line-through' },
  cell: { position: 'absolute', left: 0, right: 0 },
  divider: { borderBottomWidth: 1 },
  nextDay: { marginTop: -4 },
});
