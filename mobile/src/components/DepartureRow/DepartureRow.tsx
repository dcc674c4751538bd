import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDaysOfWeek } from '../../domain/daysOfWeek';
import type { Departure } from '../../domain/departures';
import type { Ride } from '../../domain/directTrips';
import {
  formatClockTime,
  formatCount,
  formatDirection,
  formatDuration,
  formatOrigin,
  formatSpokenTime,
  getCountdown,
  joinDetails,
} from '../../domain/format';
import type { Network } from '../../domain/network';
import { getTripDayType } from '../../domain/tripRuns';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../theme/useTheme';
import { Countdown } from '../Countdown/Countdown';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import { RouteBadge } from '../RouteBadge/RouteBadge';
import { Text } from '../Text/Text';

export interface DepartureRowProps extends Pick<ListRowProps, 'position' | 'action' | 'onPress'> {
  departure: Departure;
  stops: Network['stops'];
  now: Date;
  /** Replaces the direction. Under the route's name, the direction becomes the second line. */
  title?: string;
  /** Follows the clock time, such as "last bus today". */
  detail?: string;
  /** The rider's arrival at their destination, which replaces the direction. */
  ride?: Ride;
  /** False under a heading that names the day. */
  showsDay?: boolean;
}

export function DepartureRow({
  departure,
  stops,
  now,
  title,
  detail,
  ride,
  showsDay = true,
  ...rowProps
}: DepartureRowProps): ReactElement {
  const { colors } = useTheme();
  const { use24h } = useSettings();
  const { route, trip, stopIndex, departsAt, isArrival } = departure;
  const countdown = getCountdown(departsAt, now, use24h);
  const isClock = countdown.kind === 'clock';
  const direction = isArrival
    ? formatOrigin(stops, route, trip)
    : formatDirection(stops, route, trip, stopIndex);
  const arrivalText = ride && `Arrive ${formatClockTime(ride.arrivesAt, use24h)}`;
  const subtitle = joinDetails(
    isArrival && 'Arrives',
    !isClock && formatClockTime(departsAt, use24h),
    ride && `${formatDuration(ride.durationMinutes)} ride`,
    trip.daysOfWeek && formatDaysOfWeek(trip.daysOfWeek, getTripDayType(departure)),
    detail,
  );
  const rowTitle = title ?? arrivalText ?? direction;
  const isTitledByRoute = title === route.name;
  const badgeLabel = rowTitle === direction ? route.name : `${route.name} ${direction}`;
  // The subtitle has already given the clock time of a bus that is minutes away.
  const countdownLabel =
    countdown.kind === 'minutes'
      ? `in ${formatCount(countdown.minuteCount, 'minute')}`
      : formatSpokenTime(departsAt, now, use24h);

  // Without `collapsable={false}`, a phone flattens a layout-only view and loses its label.
  return (
    <ListRow
      {...rowProps}
      isNamedByContent
      title={rowTitle}
      titleColor={isArrival ? 'textSecondary' : 'text'}
      description={isTitledByRoute ? direction : undefined}
      subtitle={subtitle}
      leading={
        <View collapsable={false} role="img" aria-label={badgeLabel} aria-hidden={isTitledByRoute}>
          <RouteBadge route={route} />
        </View>
      }
      trailing={
        <View collapsable={false} role="img" aria-label={countdownLabel} style={styles.time}>
          <Countdown value={countdown} color={isArrival ? colors.textSecondary : colors.text} />
          {showsDay && isClock && countdown.dayLabel !== undefined && (
            <Text variant="meta" color="textMuted">
              {countdown.dayLabel}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'flex-end' },
});
