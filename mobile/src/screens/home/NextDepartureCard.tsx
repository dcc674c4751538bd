import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { Countdown } from '../../components/Countdown/Countdown';
import { Pressable } from '../../components/Pressable/Pressable';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { Text } from '../../components/Text/Text';
import { formatDaysOfWeek } from '../../domain/daysOfWeek';
import { getDepartureStopId } from '../../domain/departures';
import {
  formatClockTime,
  formatDirection,
  formatSpokenTime,
  getCountdown,
  joinDetails,
} from '../../domain/format';
import { getStopName, type Network } from '../../domain/network';
import { getTripDayType } from '../../domain/tripRuns';
import { useSettings } from '../../hooks/useSettings';
import { getTextColorOn } from '../../theme/contrast';
import { radii, spacing } from '../../theme/tokens';
import { CardActions, type CardActionsProps } from './CardActions';

export interface NextDepartureCardProps extends CardActionsProps {
  stops: Network['stops'];
  now: Date;
}

export function NextDepartureCard({
  departure,
  stops,
  now,
  onRemind,
}: NextDepartureCardProps): ReactElement {
  const navigation = useNavigation();
  const { use24h } = useSettings();
  const { route, trip, departsAt, isArrival } = departure;
  const stopId = getDepartureStopId(departure);
  const stopName = getStopName(stops, stopId);
  const label = isArrival ? 'Next arrival' : 'Next departure';
  const direction = formatDirection(stops, route, trip, departure.stopIndex);
  const daysLabel = formatDaysOfWeek(trip.daysOfWeek, getTripDayType(departure));
  const countdown = getCountdown(departsAt, now, use24h);
  const clockTime = formatClockTime(departsAt, use24h);
  // The heading has already given the day of a bus that is an hour or more away.
  const spokenTime =
    countdown.kind === 'clock' ? `at ${clockTime}` : formatSpokenTime(departsAt, now, use24h);
  const textStyle = { color: getTextColorOn(route.color) };

  return (
    <Card style={[styles.card, { backgroundColor: route.color }]}>
      <Pressable
        aria-label={undefined}
        onPress={() => navigation.navigate('StopDetail', { stopId })}
      >
        <View style={styles.heading}>
          <Text variant="meta" style={[styles.label, textStyle]}>
            {joinDetails(label, countdown.kind === 'clock' && countdown.dayLabel)}
          </Text>
          <RouteBadge route={route} variant="inverted" />
        </View>
        <View collapsable={false} role="img" aria-label={spokenTime} style={styles.times}>
          <Countdown value={countdown} size="hero" color={textStyle.color} />
          {countdown.kind !== 'clock' && (
            <Text variant="timeLarge" style={[styles.clockTime, textStyle]}>
              {clockTime}
            </Text>
          )}
        </View>
        <Text variant="cardTitle" numberOfLines={2} style={textStyle}>
          {stopName}
        </Text>
        <Text numberOfLines={2} style={textStyle}>
          {joinDetails(route.name, direction, daysLabel)}
        </Text>
      </Pressable>
      <CardActions departure={departure} onRemind={onRemind} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg + spacing.xs, borderRadius: radii.sheet },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginVertical: spacing.xs,
  },
  clockTime: { paddingBottom: spacing.sm },
});
