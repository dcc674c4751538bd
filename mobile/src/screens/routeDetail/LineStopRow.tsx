import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Pressable } from '../../components/Pressable/Pressable';
import { Text } from '../../components/Text/Text';
import { formatMinutes, formatServiceTime, isNextDay } from '../../domain/format';
import type { Route } from '../../domain/model';
import { getStopName, type Network } from '../../domain/network';
import type { TripOption } from '../../domain/routeDay';
import { useSettings } from '../../hooks/useSettings';
import { getLineColor } from '../../theme/contrast';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const MARKER_SIZE = 16;
const SKIPPED_MARKER_SIZE = 10;
const LINE_WIDTH = 4;

export interface LineStopRowProps {
  network: Network;
  route: Route;
  stopIndex: number;
  /** The trip whose time to show. */
  option: TripOption | undefined;
}

function formatStopTime(
  { trip, isFromLastNight }: TripOption,
  stopIndex: number,
  use24h: boolean,
): { text: string; spokenText: string } {
  const minutes = trip.stopMinutes[stopIndex] ?? null;
  if (minutes === null) {
    return { text: 'no stop', spokenText: 'no stop on this trip' };
  }
  const text = isFromLastNight
    ? formatMinutes(minutes, use24h)
    : formatServiceTime(minutes, use24h);
  return { text, spokenText: isNextDay(minutes) && !isFromLastNight ? `${text} day` : text };
}

/** One stop of the line diagram. */
export function LineStopRow({ network, route, stopIndex, option }: LineStopRowProps): ReactElement {
  const navigation = useNavigation();
  const theme = useTheme();
  const { use24h } = useSettings();

  const stopId = route.stopIds[stopIndex] ?? '';
  const name = getStopName(network.stops, stopId);
  const isFavorite = network.favorites.has(stopId);
  const isFirst = stopIndex === 0;
  const isLast = stopIndex === route.stopIds.length - 1;
  const isSkipped = option?.trip.stopMinutes[stopIndex] === null;
  const isTerminus = (isFirst || isLast) && !isSkipped;
  const time = option && formatStopTime(option, stopIndex, use24h);
  const lineColor = getLineColor(route.color, theme);
  const lineStyle = { backgroundColor: lineColor };
  const textColor = isSkipped ? 'textMuted' : 'text';

  return (
    <Pressable
      aria-label={[name, time?.spokenText, isFavorite && 'favourite'].filter(Boolean).join(', ')}
      feedback="fade"
      onPress={() => navigation.navigate('StopDetail', { stopId })}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.line, !isFirst && lineStyle]} />
        <View style={[styles.line, !isLast && lineStyle]} />
        <View
          style={[
            styles.marker,
            isSkipped ? styles.skippedMarker : styles.servedMarker,
            {
              backgroundColor: isTerminus ? lineColor : theme.colors.surface,
              borderColor: isSkipped ? theme.colors.inactive : lineColor,
            },
          ]}
        />
      </View>
      <View style={styles.name}>
        <Text
          variant={isTerminus ? 'bodyStrong' : 'body'}
          color={textColor}
          style={styles.shrinking}
        >
          {name}
        </Text>
        {isFavorite && <Icon icon={Star} color="favorite" size={14} isFilled />}
      </View>
      {time && (
        <Text
          variant={isSkipped ? 'meta' : 'timeStrong'}
          color={textColor}
          maxFontSizeMultiplier={1.5}
        >
          {time.text}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xl + spacing.xs,
    paddingRight: spacing.lg + spacing.xs,
  },
  track: {
    width: MARKER_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: LINE_WIDTH },
  marker: { position: 'absolute', borderRadius: radii.pill },
  servedMarker: { width: MARKER_SIZE, height: MARKER_SIZE, borderWidth: 3.5 },
  skippedMarker: { width: SKIPPED_MARKER_SIZE, height: SKIPPED_MARKER_SIZE, borderWidth: 2 },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
  },
  shrinking: { flexShrink: 1, minWidth: 0 },
});
