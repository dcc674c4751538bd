import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import type { MapContent } from '../../domain/mapContent';
import type { Route, Stop } from '../../domain/model';
import type { Network } from '../../domain/network';
import type { MapActions } from './mapActions';
import { describeStop } from './MapRows';
import { MessageDrawer } from './MessageDrawer';
import { RouteDrawer } from './RouteDrawer';
import { RoutesDrawer } from './RoutesDrawer';
import { StopsDrawer } from './StopsDrawer';
import type { VisibleFeatures } from './useVisibleFeatures';

export interface DrawerContentProps {
  network: Network;
  content: MapContent;
  features: VisibleFeatures;
  isFavoritesOnly: boolean;
  highlightedRoute?: Route;
  selectedStop?: Stop;
  actions: MapActions;
  onClearFilter(): void;
  onFitContent(): void;
}

/** Chooses what the drawer shows: the selection, the routes in view, or why there are none. */
export function DrawerContent({
  network,
  content,
  features: { shapes, markers },
  isFavoritesOnly,
  highlightedRoute,
  selectedStop,
  actions,
  onClearFilter,
  onFitContent,
}: DrawerContentProps): ReactElement {
  const navigation = useNavigation();

  if (network.routes.size === 0) {
    return (
      <MessageDrawer title="No routes yet" subtitle="all your routes will show here">
        <Button
          label="Create route"
          icon={Plus}
          size="medium"
          onPress={() => navigation.navigate('RouteEditor')}
        />
        <Button
          label="Import"
          icon={Download}
          size="medium"
          variant="outline"
          onPress={() => navigation.navigate('Import')}
        />
      </MessageDrawer>
    );
  }
  if (highlightedRoute) {
    return <RouteDrawer network={network} route={highlightedRoute} actions={actions} />;
  }
  if (selectedStop) {
    return (
      <MessageDrawer
        title={selectedStop.name}
        subtitle={describeStop(network, selectedStop)}
        onClose={actions.clearSelection}
      >
        <Button
          label="See departures"
          icon={Clock}
          size="medium"
          variant="tonal"
          onPress={() => actions.openStop(selectedStop.id)}
        />
      </MessageDrawer>
    );
  }
  if (isFavoritesOnly && content.routes.length + content.stops.length === 0) {
    return (
      <MessageDrawer title="No favourites yet" subtitle="star a route or stop to see it here">
        <Button label="Show all routes" size="medium" variant="tonal" onPress={onClearFilter} />
      </MessageDrawer>
    );
  }
  if (isFavoritesOnly && content.routes.length === 0) {
    return <StopsDrawer network={network} stops={content.stops} actions={actions} />;
  }
  if (content.stops.length === 0) {
    return (
      <MessageDrawer title="No stops yet" subtitle="add stops to draw a route here">
        <Button
          label="Go to routes"
          size="medium"
          variant="tonal"
          onPress={() => navigation.navigate('Tabs', { screen: 'Routes' })}
        />
      </MessageDrawer>
    );
  }
  if (shapes.length === 0) {
    return (
      <MessageDrawer title="No routes in view" subtitle="move the map, or zoom out">
        <Button
          label="Back to my routes"
          icon={Scan}
          size="medium"
          variant="tonal"
          onPress={onFitContent}
        />
      </MessageDrawer>
    );
  }
  return (
    <RoutesDrawer
      network={network}
      shapes={shapes}
      stopCount={markers.stopCount}
      actions={actions}
    />
  );
}
