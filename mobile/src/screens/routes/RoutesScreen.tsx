import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { FirstRouteButtons } from '../../components/FirstRouteButtons/FirstRouteButtons';
import { IconButton } from '../../components/IconButton/IconButton';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { formatCount, joinDetails } from '../../domain/format';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import type { TabScreenProps } from '../../navigation/types';
import { RouteList } from './RouteList';

export function RoutesScreen({ navigation }: TabScreenProps<'Routes'>): ReactElement {
  const network = useFocusedValue(useNetwork());
  const now = useFocusedValue(useNow());
  const newRouteButton = (
    <IconButton
      icon={Plus}
      aria-label="New route"
      variant="primary"
      onPress={() => navigation.navigate('RouteEditor')}
    />
  );

  if (network.routes.size === 0) {
    return (
      <Screen header={<ScreenHeader title="Routes" actions={newRouteButton} />}>
        <EmptyState
          icon={RouteIcon}
          title="No routes yet"
          message="Build one from its stops and times, or import a file that someone shared with you."
        >
          <FirstRouteButtons />
        </EmptyState>
      </Screen>
    );
  }

  const header = (
    <ScreenHeader
      title="Routes"
      subtitle={joinDetails(
        formatCount(network.routes.size, 'route'),
        formatCount(network.stops.size, 'stop'),
      )}
      actions={
        <>
          <IconButton
            icon={Share}
            aria-label="Export routes"
            onPress={() => navigation.navigate('Export')}
          />
          {newRouteButton}
        </>
      }
    />
  );
  return (
    <Screen layout="fixed" header={header}>
      <RouteList network={network} now={now} />
    </Screen>
  );
}
