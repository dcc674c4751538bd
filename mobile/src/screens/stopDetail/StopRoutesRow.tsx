import { useNavigation } from '@react-navigation/native';
import RouteIcon from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import { getRowPosition } from '../../components/ListRow/rowPosition';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { Sheet } from '../../components/Sheet/Sheet';
import { formatCount, formatDirection, joinDetails } from '../../domain/format';
import type { IsoDate, Route } from '../../domain/model';
import type { Network } from '../../domain/network';
import { describeServiceRanges } from '../../domain/serviceRanges';
import { spacing } from '../../theme/tokens';

export interface StopRoutesRowProps {
  routes: readonly Route[];
  stops: Network['stops'];
  today: IsoDate;
}

/** Opens the stop's only route, or a sheet with all of them. */
export function StopRoutesRow({ routes, stops, today }: StopRoutesRowProps): ReactElement {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onlyRoute = routes.length === 1 ? routes[0] : undefined;

  function openRoute({ id }: Route): void {
    setIsSheetOpen(false);
    navigation.navigate('RouteDetail', { routeId: id });
  }

  if (onlyRoute) {
    return (
      <ListRow
        isNamedByContent
        title={onlyRoute.name}
        description={describeServiceRanges(onlyRoute, today)}
        leading={<RouteBadge route={onlyRoute} />}
        hasChevron
        onPress={() => openRoute(onlyRoute)}
      />
    );
  }
  return (
    <>
      <ListRow
        title="Routes at this stop"
        leading={<Icon icon={RouteIcon} color="textMuted" size={18} />}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Routes at this stop" onClose={() => setIsSheetOpen(false)}>
          <View style={styles.routes}>
            {routes.map((route, index) => (
              <ListRow
                key={route.id}
                isNamedByContent
                title={route.name}
                description={describeServiceRanges(route, today)}
                subtitle={joinDetails(
                  formatDirection(stops, route),
                  formatCount(route.stopIds.length, 'stop'),
                )}
                leading={<RouteBadge route={route} />}
                position={getRowPosition(index, routes.length)}
                hasChevron
                onPress={() => openRoute(route)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  routes: { marginHorizontal: -spacing.lg },
});
