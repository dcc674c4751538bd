import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CollapsibleText } from '../../components/CollapsibleText/CollapsibleText';
import { Icon } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListGroup } from '../../components/ListGroup/ListGroup';
import { RouteMap } from '../../components/RouteMap/RouteMap';
import { fitRegion } from '../../domain/geometry';
import type { Route, Stop } from '../../domain/model';
import { getRouteStops, type Network } from '../../domain/network';
import { spacing } from '../../theme/tokens';
import { StopRoutesRow } from './StopRoutesRow';

export interface StopCardProps {
  stop: Stop;
  /** The routes that serve `stop`. */
  routes: readonly Route[];
  stops: Network['stops'];
}

/** Where the stop is, its note, and the way to its routes. */
export const StopCard = memo(function StopCardView({
  stop,
  routes,
  stops,
}: StopCardProps): ReactElement {
  const navigation = useNavigation();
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
        <RouteMap {...features} isInteractive={false} style={styles.map} />
        <View style={styles.editButton}>
          <IconButton
            icon={Pencil}
            aria-label="Edit stop"
            onPress={() => navigation.navigate('StopEditor', { stopId: stop.id })}
          />
        </View>
      </View>
      {stop.note ? (
        <View style={styles.note}>
          <Icon icon={Info} color="textMuted" size={18} />
          <View style={styles.noteText}>
            <CollapsibleText text={stop.note} />
          </View>
        </View>
      ) : null}
      {routes.length > 0 && <StopRoutesRow routes={routes} stops={stops} />}
    </ListGroup>
  );
});

const styles = StyleSheet.create({
  map: { height: 132 },
  editButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  noteText: { flex: 1 },
});
