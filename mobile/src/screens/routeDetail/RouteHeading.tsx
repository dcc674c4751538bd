import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { Text } from '../../components/Text/Text';
import { Title } from '../../components/Title/Title';
import { formatDirection, formatDistance, formatDuration, joinDetails } from '../../domain/format';
import { measureCumulativeDistances } from '../../domain/geometry';
import type { Route, Trip } from '../../domain/model';
import { getRouteStops, type Network } from '../../domain/network';
import { getDurationMinutes } from '../../domain/trips';
import { spacing } from '../../theme/tokens';

export interface RouteHeadingProps {
  route: Route;
  stops: Network['stops'];
  /** The selected trip. */
  trip: Trip | undefined;
}

export function RouteHeading({ route, stops, trip }: RouteHeadingProps): ReactElement {
  const distanceMeters = measureCumulativeDistances(getRouteStops(stops, route)).pop() ?? 0;
  const durationMinutes = trip ? getDurationMinutes(trip) : 0;
  const details = joinDetails(
    route.stopIds.length > 1 ? formatDirection(stops, route, trip) : route.direction,
    distanceMeters > 0 && formatDistance(distanceMeters),
    durationMinutes > 0 && formatDuration(durationMinutes),
  );
  return (
    <View style={styles.heading}>
      <RouteBadge route={route} size="large" />
      <View style={styles.texts}>
        <Title variant="sheetTitle">{route.name}</Title>
        {details !== '' && (
          <Text variant="meta" color="textMuted">
            {details}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
