import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip/Chip';
import { MapDrawerList } from '../../components/MapDrawer/MapDrawerList';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { formatCount, getBadgeText, joinDetails } from '../../domain/format';
import type { Network } from '../../domain/network';
import type { RouteShape } from '../../domain/routeShapes';
import { DrawerChips } from './DrawerChips';
import { DrawerHeader } from './DrawerHeader';
import type { MapActions } from './mapActions';
import { RouteRow } from './MapRows';

/** The collapsed drawer covers its rows, so most of them can mount after the first frame. */
const INITIAL_ROW_COUNT = 2;

export interface RoutesDrawerProps {
  network: Network;
  shapes: readonly RouteShape[];
  stopCount: number;
  actions: MapActions;
}

export function RoutesDrawer({
  network,
  shapes,
  stopCount,
  actions,
}: RoutesDrawerProps): ReactElement {
  const header = (
    <DrawerHeader
      title="Routes in view"
      subtitle={joinDetails(
        formatCount(shapes.length, 'route'),
        stopCount > 0 && formatCount(stopCount, 'stop'),
      )}
    >
      <DrawerChips
        items={shapes}
        renderChip={({ route }) => (
          <Chip
            key={route.id}
            label={route.name}
            aria-label={`Highlight ${getBadgeText(route.name)}, ${route.name}`}
            leading={<RouteBadge route={route} />}
            onPress={() => actions.selectRoute(route)}
          />
        )}
      />
    </DrawerHeader>
  );
  return (
    <MapDrawerList
      data={shapes}
      keyExtractor={({ route }) => route.id}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={header}
      renderItem={({ item: { route } }) => (
        <RouteRow network={network} route={route} position="middle" actions={actions} />
      )}
    />
  );
}
