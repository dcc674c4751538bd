import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { formatMinutes } from '../../domain/format';
import type { Trip } from '../../domain/model';
import { useSettings } from '../../hooks/useSettings';
import { sizes, spacing } from '../../theme/tokens';
import { Card } from '../Card/Card';
import { MAX_FONT_SCALE } from '../Text/Text';
import { computeGridLayout, getFirstTripIndex, listMountedIndexes } from './gridLayout';
import { StopColumn } from './StopColumn';
import { TripColumn } from './TripColumn';

const DEFAULT_MAX_HEIGHT_FRACTION = 0.5;
const SCROLL_EVENT_INTERVAL_MS = 16;
/** Rows and columns mounted beyond each edge of the viewport. */
const OVERSCAN_COUNT = 3;

export interface TimetableGridProps {
  /** One name per entry of `Trip.stopMinutes`. */
  stopNames: readonly string[];
  trips: readonly Trip[];
  /** Short text under a trip's number, such as "Wed only". */
  getCaption?(trip: Trip): string | undefined;
  /** Returns the text of a cell that could not be read. The cell shows it as an error. */
  getInvalidText?(tripIndex: number, stopIndex: number): string | undefined;
  /** Scrolled into view on mount, and when its position changes. */
  highlightedTripId?: string;
  /** Above this height the rows scroll. Defaults to half of the window. */
  maxHeight?: number;
  onPressStop?(stopIndex: number): void;
  onPressTrip?(trip: Trip): void;
  onPressCell?(trip: Trip, stopIndex: number): void;
}

/**
 * Stops by trips, with a fixed stop column and header row. It mounts only the cells near the
 * viewport and uses plain scroll views, so it can sit inside a scrolling screen or list.
 */
export function TimetableGrid({
  stopNames,
  trips,
  getCaption,
  getInvalidText,
  highlightedTripId,
  maxHeight,
  onPressStop,
  onPressTrip,
  onPressCell,
}: TimetableGridProps): ReactElement {
  const { use24h } = useSettings();
  const windowSize = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const [firstStopIndex, setFirstStopIndex] = useState(0);
  const horizontalRef = useRef<ScrollView>(null);
  const scrollX = useRef(0);
  const scrollY = useSharedValue(0);

  const gridWidth = measuredWidth ?? Math.min(windowSize.width, sizes.column) - 2 * spacing.lg;
  const captions = useMemo(() => trips.map(trip => getCaption?.(trip)), [trips, getCaption]);
  const captionLength = Math.max(0, ...captions.map(caption => caption?.length ?? 0));
  const layout = useMemo(
    () =>
      computeGridLayout({
        gridWidth,
        fontScale: Math.min(windowSize.fontScale, MAX_FONT_SCALE),
        tripCount: trips.length,
        timeLength: formatMinutes(0, use24h).length,
        captionLength,
      }),
    [gridWidth, windowSize.fontScale, trips.length, use24h, captionLength],
  );
  const { columnWidth, rowHeight } = layout;
  const contentHeight = layout.headerHeight + stopNames.length * rowHeight;
  const height = Math.min(
    contentHeight,
    maxHeight ?? windowSize.height * DEFAULT_MAX_HEIGHT_FRACTION,
  );
  const viewportWidth = gridWidth - layout.stopColumnWidth;

  const highlightedIndex = trips.findIndex(trip => trip.id === highlightedTripId);
  const [firstTripIndex, setFirstTripIndex] = useState(() =>
    getFirstTripIndex(highlightedIndex, viewportWidth, columnWidth),
  );
  // The first frame has only the visible cells. The others follow in an interruptible render.
  const overscanCount = useDeferredValue(OVERSCAN_COUNT, 0);
  const visibleRowCount = Math.ceil(height / rowHeight);
  const stopIndexes = useMemo(
    () => listMountedIndexes(firstStopIndex, visibleRowCount, stopNames.length, overscanCount),
    [firstStopIndex, visibleRowCount, stopNames.length, overscanCount],
  );
  const tripIndexes = listMountedIndexes(
    firstTripIndex,
    Math.ceil(viewportWidth / columnWidth),
    trips.length,
    overscanCount,
  );
  const handleCellPress = useLatestCallback((trip: Trip, stopIndex: number) =>
    onPressCell?.(trip, stopIndex),
  );

  const stickyStyle = useAnimatedStyle(() => ({ transform: [{ translateY: scrollY.get() }] }));
  const handleVerticalScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const stopIndex = Math.floor(contentOffset.y / rowHeight);
    if (stopIndex !== Math.floor(scrollY.get() / rowHeight)) {
      scheduleOnRN(setFirstStopIndex, Math.max(0, stopIndex));
    }
    scrollY.set(contentOffset.y);
  });

  // A scroll view can ignore `scrollTo` before its first layout, so this runs again after it.
  const isMeasured = measuredWidth !== undefined;
  useEffect(() => {
    const left = highlightedIndex * columnWidth;
    const isInView =
      left >= scrollX.current && left + columnWidth <= scrollX.current + viewportWidth;
    if (highlightedIndex !== -1 && !isInView) {
      // The viewport starts on a column boundary, so that the stop names hide no part of a time.
      const tripIndex = getFirstTripIndex(highlightedIndex, viewportWidth, columnWidth);
      setFirstTripIndex(tripIndex);
      horizontalRef.current?.scrollTo({ x: tripIndex * columnWidth, animated: false });
    }
  }, [isMeasured, highlightedIndex, columnWidth, viewportWidth]);

  return (
    <Card
      variant="flush"
      style={{ height }}
      // A covered screen can report a width of 0.
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width || undefined)}
    >
      <Animated.ScrollView
        testID="timetable-rows"
        nestedScrollEnabled
        bounces={false}
        scrollEnabled={contentHeight > height}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={handleVerticalScroll}
      >
        <View style={[styles.content, { height: contentHeight }]}>
          <StopColumn
            stopNames={stopNames}
            stopIndexes={stopIndexes}
            layout={layout}
            stickyStyle={stickyStyle}
            onPressStop={onPressStop}
          />
          <ScrollView
            ref={horizontalRef}
            testID="timetable-columns"
            // Without a pressable cell, a keyboard needs the scroll view itself to take the focus.
            tabIndex={onPressCell ? undefined : 0}
            horizontal
            bounces={false}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
            onScroll={event => {
              scrollX.current = event.nativeEvent.contentOffset.x;
              setFirstTripIndex(Math.max(0, Math.floor(scrollX.current / columnWidth)));
            }}
          >
            <View style={{ width: trips.length * columnWidth, height: contentHeight }}>
              {tripIndexes.map(tripIndex => {
                const trip = trips[tripIndex];
                return (
                  trip && (
                    <TripColumn
                      key={tripIndex}
                      trip={trip}
                      tripIndex={tripIndex}
                      caption={captions[tripIndex]}
                      isHighlighted={tripIndex === highlightedIndex}
                      stopNames={stopNames}
                      stopIndexes={stopIndexes}
                      layout={layout}
                      use24h={use24h}
                      stickyStyle={stickyStyle}
                      getInvalidText={getInvalidText}
                      onPressTrip={onPressTrip}
                      onPressCell={onPressCell && handleCellPress}
                    />
                  )
                );
              })}
            </View>
          </ScrollView>
        </View>
      </Animated.ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row' },
});
