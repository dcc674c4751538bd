import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip/Chip';
import { formatDaysOfWeek } from '../../domain/daysOfWeek';
import { formatMinutes, formatServiceTime, joinDetails } from '../../domain/format';
import type { DayType } from '../../domain/model';
import type { RouteDay, TripOption } from '../../domain/routeDay';
import { getStartMinutes } from '../../domain/trips';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';

/** The width left before the default chip, so that the previous trip shows too. */
const LEADING_OFFSET = 92;

export interface TripChipsProps {
  dayType: DayType;
  day: RouteDay;
  selectedKey: string;
  onSelect(key: string): void;
}

function formatChipLabel(
  { trip, isFromLastNight }: TripOption,
  dayType: DayType,
  use24h: boolean,
): string {
  const minutes = getStartMinutes(trip);
  if (isFromLastNight) {
    return formatMinutes(minutes, use24h);
  }
  return joinDetails(
    formatServiceTime(minutes, use24h),
    formatDaysOfWeek(trip.daysOfWeek, dayType),
  );
}

/** One chip per trip. The row scrolls to the default trip whenever that becomes the selected one. */
export function TripChips({ dayType, day, selectedKey, onSelect }: TripChipsProps): ReactElement {
  const { use24h } = useSettings();
  const listRef = useRef<FlashListRef<TripOption>>(null);
  const { options, defaultIndex } = day;
  const [initialIndex] = useState(() => options.findIndex(({ key }) => key === selectedKey));
  const scrolledIndex = useRef(initialIndex);
  const isDefaultSelected = options[defaultIndex]?.key === selectedKey;

  useEffect(() => {
    if (isDefaultSelected && scrolledIndex.current !== defaultIndex) {
      scrolledIndex.current = defaultIndex;
      void listRef.current?.scrollToIndex({
        index: defaultIndex,
        viewOffset: -LEADING_OFFSET,
        animated: true,
      });
    }
  }, [isDefaultSelected, defaultIndex]);

  return (
    <View style={styles.row}>
      <FlashList
        ref={listRef}
        horizontal
        data={options}
        keyExtractor={option => option.key}
        renderItem={({ item }) => {
          const label = formatChipLabel(item, dayType, use24h);
          return (
            <View style={styles.cell}>
              <Chip
                variant="time"
                label={label}
                aria-label={`Trip at ${label}`}
                isSelected={item.key === selectedKey}
                onPress={() => onSelect(item.key)}
              />
            </View>
          );
        }}
        initialScrollIndex={initialIndex}
        initialScrollIndexParams={{ viewOffset: -LEADING_OFFSET }}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, marginLeft: -spacing.lg },
  content: { paddingLeft: spacing.lg - spacing.xs },
  cell: { paddingHorizontal: spacing.xs },
});
