import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/ListRow/ListRow';
import { getRowPosition } from '../../components/ListRow/rowPosition';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { Sheet } from '../../components/Sheet/Sheet';
import { Text } from '../../components/Text/Text';
import { formatCount, formatDirection, joinDetails } from '../../domain/format';
import type { IsoDate, Route, Stop } from '../../domain/model';
import type { Network } from '../../domain/network';
import { describeServiceRanges } from '../../domain/serviceRanges';
import { spacing } from '../../theme/tokens';

export interface AboutStopSheetProps {
  stop: Stop;
  /** The routes that serve `stop`. */
  routes: readonly Route[];
  stops: Network['stops'];
  today: IsoDate;
  onClose(): void;
}

/** The stop's name and note in full, and its routes. */
export function AboutStopSheet({
  stop,
  routes,
  stops,
  today,
  onClose,
}: AboutStopSheetProps): ReactElement {
  const navigation = useNavigation();

  function openRoute({ id }: Route): void {
    onClose();
    navigation.navigate('RouteDetail', { routeId: id });
  }

  return (
    <Sheet title="About this stop" onClose={onClose}>
      <Card variant="inset">
        <Text variant="rowTitle">{stop.name}</Text>
        {stop.note ? <Text color="textSecondary">{stop.note}</Text> : null}
      </Card>
      <SectionLabel>{formatCount(routes.length, 'route')}</SectionLabel>
      <View style={styles.routes}>
        {routes.map((route, index) => (
          <ListRow
            key={route.id}
            isNamedByContent
            title={route.name}
            description={formatDirection(stops, route)}
            subtitle={joinDetails(
              formatCount(route.stopIds.length, 'stop'),
              describeServiceRanges(route, today),
            )}
            leading={<RouteBadge route={route} />}
            position={getRowPosition(index, routes.length)}
            hasChevron
            onPress={() => openRoute(route)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  routes: { marginTop: -spacing.sm, marginHorizontal: -spacing.lg },
});
