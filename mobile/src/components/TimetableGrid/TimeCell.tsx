import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatMinutes, isNextDay } from '../../domain/format';
import type { Trip } from '../../domain/model';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text/Text';
import { GridCell } from './GridCell';
import type { GridLayout } from './gridLayout';

interface TimeCellProps {
  trip: Trip;
  tripName: string;
  stopIndex: number;
  stopName: string | undefined;
  /** The text that could not be read, which replaces the time. */
  invalidText: string | undefined;
  isHighlighted: boolean;
  hasDivider: boolean;
  layout: GridLayout;
  use24h: boolean;
  onPress?(trip: Trip, stopIndex: number): void;
}

/** Memoised, so that scrolling renders only the cells that it mounts. */
export const TimeCell = memo(function TimeCellView({
  trip,
  tripName,
  stopIndex,
  stopName,
  invalidText,
  isHighlighted,
  hasDivider,
  layout: { headerHeight, rowHeight },
  use24h,
  onPress,
}: TimeCellProps): ReactElement {
  const { colors } = useTheme();
  const minutes = trip.stopMinutes[stopIndex] ?? null;
  const timeText = minutes === null ? undefined : formatMinutes(minutes, use24h);
  const timeColor = isHighlighted ? 'accentText' : 'text';
  const dayText = minutes !== null && isNextDay(minutes) ? ' +1 day' : '';
  const spokenText = invalidText ? `error, ${invalidText}` : (timeText ?? 'does not stop');
  return (
    <GridCell
      aria-label={`${tripName}, ${stopName}, ${spokenText}${dayText}`}
      onPress={onPress && (() => onPress(trip, stopIndex))}
      style={[
        styles.cell,
        { top: headerHeight + stopIndex * rowHeight, height: rowHeight },
        hasDivider && styles.divider,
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
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', left: 0, right: 0 },
  divider: { borderBottomWidth: 1 },
  invalid: { maxWidth: '100%', textDecorationLine: 'line-through' },
  nextDay: { marginTop: -4 },
});
