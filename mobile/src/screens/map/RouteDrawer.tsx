import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ListRow } from '../../components/ListRow/ListRow';
import { MapDrawerList } from '../../components/MapDrawer/MapDrawerList';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { StopPin } from '../../components/StopPin/StopPin';
import type { Route } from '../../domain/model';
import { getRouteStops, type Network } from '../../domain/network';
import { DrawerHeader } from './DrawerHeader';
import type { MapActions } from './mapActions';
import { describeRoute } from './MapRows';

export interface RouteDrawerProps {
  network: Network;
  route: Route;
  actions: MapActions;
}

/** The highlighted route, with its stops in order. */
export function RouteDrawer({ network, route, actions }: RouteDrawerProps): ReactElement {
  const header = (
    <DrawerHeader
      title={route.name}
      subtitle={describeRoute(network, route)}
      leading={<RouteBadge route={route} size="large" />}
      onClose={actions.clearSelection}
    >
      <Button
        label="See times"
        icon={Clock}
        size="medium"
        variant="tonal"
        onPress={() => actions.openRoute(route.id)}
      />
    </DrawerHeader>
  );
  return (
    <MapDrawerList
      data={getRouteStops(network.stops, route)}
      keyExtractor={(_, index) => String(index)}
      ListHeaderComponent={header}
      renderItem={({ item: stop, index }) => (
        <ListRow
          isNamedByContent
          title={stop.name}
          position="middle"
          leading={<StopPin variant="numbered" color={route.color} number={index + 1} />}
          hasChevron
          onPress={() => actions.openStop(stop.id)}
        />
      )}
    />
  );
}
