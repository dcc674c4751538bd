import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { RouteMap } from '../../components/RouteMap/RouteMap';
import { fitRegion } from '../../domain/geometry';
import type { IsoDate, Route, Stop } from '../../domain/model';
import { getRouteStops, type Network } from '../../domain/network';
import { useTimetableSharing } from '../../hooks/useTimetableSharing';
import { spacing } from '../../theme/tokens';
import { AboutStopRow } from './AboutStopRow';

/** Below this window height, at the default text size, the map shrinks to keep the first departure in view. */
const MIN_TALL_MAP_WINDOW_HEIGHT = 700;

export interface StopCardProps {
  stop: Stop;
  /** The routes that serve `stop`. */
  routes: readonly Route[];
  stops: Network['stops'];
  today: IsoDate;
}

/** The stop's map, its actions and its note. */
export const StopCard = memo(function StopCardView({
  stop,
  routes,
  stops,
  today,
}: StopCardProps): ReactElement {
  const navigation = useNavigation();
  const { printStopPoster } = useTimetableSharing();
  const { height, fontScale } = useWindowDimensions();
  const isMapTall = height / fontScale >= MIN_TALL_MAP_WINDOW_HEIGHT;
  const features = useMemo(
    () => ({
      region: fitRegion([stop]),
      pins: [{ id: stop.id, coordinate: stop, label: stop.name, variant: 'selected' as const }],
      paths: routes.map(route => ({
        id: route.id,
        color: route.color,
        coordinates: getRouteStops(stops, route),
      })),
    }),
    [stop, routes, stops],
  );

  return (
    <ListGroup>
      <View>
        <RouteMap
          {...features}
          isInteractive={false}
          style={isMapTall ? styles.tallMap : styles.shortMap}
        />
        <View style={styles.buttons}>
          <IconButton
            icon={Printer}
            aria-label="Print poster"
            onPress={() => printStopPoster(stop.id)}
          />
          <IconButton
            icon={Pencil}
            aria-label="Edit stop"
            onPress={() => navigation.navigate('StopEditor', { stopId: stop.id })}
          />
        </View>
      </View>
      <AboutStopRow stop={stop} routes={routes} stops={stops} today={today} />
    </ListGroup>
  );
});

const styles = StyleSheet.create({
  tallMap: { height: 132 },
  shortMap: { height: 84 },
  buttons: {
    position: 'absolute',
    flexDirection: 'row',
    gap: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
  },
});
