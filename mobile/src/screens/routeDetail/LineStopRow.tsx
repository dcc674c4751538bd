import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import type { RowPosition } from '../../components/ListRow/rowPosition';
import { Pressable } from '../../components/Pressable/Pressable';
import { Text } from '../../components/Text/Text';
import { formatMinutes, formatServiceTime, isNextDay } from '../../domain/format';
import { useSettings } from '../../hooks/useSettings';
import { getLineColor } from '../../theme/contrast';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const MARKER_SIZE = 16;
const SKIPPED_MARKER_SIZE = 10;
const LINE_WIDTH = 4;

export interface LineStopRowProps {
  stopId: string;
  name: string;
  isFavorite: boolean;
  routeColor: string;
  position: RowPosition;
  /** `null` when the trip skips the stop, and `undefined` without a trip. */
  minutes: number | null | undefined;
  isFromLastNight: boolean;
}

function formatStopTime(
  minutes: number | null,
  isFromLastNight: boolean,
  use24h: boolean,
): { text: string; spokenText: string } {
  if (minutes === null) {
    return { text: 'no stop', spokenText: 'no stop on this trip' };
  }
  const text = isFromLastNight
    ? formatMinutes(minutes, use24h)
    : formatServiceTime(minutes, use24h);
  return { text, spokenText: isNextDay(minutes) && !isFromLastNight ? `${text} day` : text };
}

/** One stop of the line diagram. Its props are values, so an edit renders only the changed rows. */
export const LineStopRow = memo(function LineStopRowView({
  stopId,
  name,
  isFavorite,
  routeColor,
  position,
  minutes,
  isFromLastNight,
}: LineStopRowProps): ReactElement {
  const navigation = useNavigation();
  const theme = useTheme();
  const { use24h } = useSettings();

  const isFirst = position === 'first' || position === 'only';
  const isLast = position === 'last' || position === 'only';
  const isSkipped = minutes === null;
  const isTerminus = position !== 'middle' && !isSkipped;
  const time = minutes === undefined ? undefined : formatStopTime(minutes, isFromLastNight, use24h);
  const lineColor = getLineColor(routeColor, theme);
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
});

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
