import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip/Chip';
import { MapDrawerList } from '../../components/MapDrawer/MapDrawerList';
import { formatCount } from '../../domain/format';
import type { Stop } from '../../domain/model';
import type { Network } from '../../domain/network';
import { DrawerChips } from './DrawerChips';
import { DrawerHeader } from './DrawerHeader';
import type { MapActions } from './mapActions';
import { StopRow } from './MapRows';

export interface StopsDrawerProps {
  network: Network;
  stops: readonly Stop[];
  actions: MapActions;
}

/** The favourite stops of a user who has no favourite routes. */
export function StopsDrawer({ network, stops, actions }: StopsDrawerProps): ReactElement {
  return (
    <MapDrawerList
      data={stops}
      keyExtractor={stop => stop.id}
      ListHeaderComponent={
        <DrawerHeader
          title="Favourite stops"
          subtitle={`${formatCount(stops.length, 'stop')} · no favourite routes`}
        >
          <DrawerChips
            items={stops}
            renderChip={stop => (
              <Chip key={stop.id} label={stop.name} onPress={() => actions.selectStop(stop)} />
            )}
          />
        </DrawerHeader>
      }
      renderItem={({ item: stop }) => (
        <StopRow network={network} stop={stop} position="middle" actions={actions} />
      )}
    />
  );
}
