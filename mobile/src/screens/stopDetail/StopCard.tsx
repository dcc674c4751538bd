import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CollapsibleText } from '../../components/CollapsibleText/CollapsibleText';
import { Icon } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { RouteMap } from '../../components/RouteMap/RouteMap';
import { Text } from '../../components/Text/Text';
import { fitRegion } from '../../domain/geometry';
import type { IsoDate, Route, Stop } from '../../domain/model';
import { getRouteStops, type Network } from '../../domain/network';
import { useTimetableSharing } from '../../hooks/useTimetableSharing';
import { spacing } from '../../theme/tokens';
import { StopRoutesRow } from './StopRoutesRow';

/** Below this window height, at the default text size, the map shrinks to keep the first departure in view. */
const MIN_TALL_MAP_WINDOW_HEIGHT = 700;
/** The header can truncate a longer name, so the card shows it in full. */
const MAX_HEADER_NAME_LENGTH = 32;

export interface StopCardProps {
  stop: Stop;
  /** The routes that serve `stop`. */
  routes: readonly Route[];
  stops: Network['stops'];
  today: IsoDate;
}

/** Where the stop is, its note, and the way to its routes. */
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
      {stop.name.length > MAX_HEADER_NAME_LENGTH && (
        <Text variant="label" style={styles.name}>
          {stop.name}
        </Text>
      )}
      {stop.note ? (
        <View style={styles.note}>
          <Icon icon={Info} color="textMuted" size={18} />
          <View style={styles.noteText}>
            <CollapsibleText text={stop.note} />
          </View>
        </View>
      ) : null}
      {routes.length > 0 && <StopRoutesRow routes={routes} stops={stops} today={today} />}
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
  name: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  noteText: { flex: 1 },
});
