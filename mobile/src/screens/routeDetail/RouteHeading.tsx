import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { Subtitle } from '../../components/Subtitle/Subtitle';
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

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

export function RouteHeading({ route, stops, trip }: RouteHeadingProps): ReactElement {
  const distanceMeters = measureCumulativeDistances(getRouteStops(stops, route)).pop() ?? 0;
  const durationMinutes = trip ? getDurationMinutes(trip) : 0;
  const details = joinDetails(
    route.stopIds.length > 1 ? formatDirection(stops, route, trip) : route.direction,
    distanceMeters > 0 && preventLineBreaks(formatDistance(distanceMeters)),
    durationMinutes > 0 && preventLineBreaks(formatDuration(durationMinutes)),
  );
  return (
    <View style={styles.heading}>
      <RouteBadge route={route} size="large" />
      <View style={styles.texts}>
        <Title variant="sheetTitle">{route.name}</Title>
        <Subtitle>{details}</Subtitle>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, alignSelf: 'center', gap: 2 },
});
