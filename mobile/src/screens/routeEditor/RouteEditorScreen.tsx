import RouteOff from 'lucide-react-native/icons/route-off';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { createRoute } from '../../domain/networkEdits';
import { useNetwork } from '../../hooks/useNetwork';
import type { StackScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { RouteForm } from './RouteForm';

export function RouteEditorScreen({ route }: StackScreenProps<'RouteEditor'>): ReactElement {
  const routeId = route.params?.routeId;
  const network = useNetwork();
  const { clock } = useServices();
  // Read once: the draft outlives a deletion of the route, and saving it restores the route.
  const [initialRoute] = useState(() =>
    routeId === undefined ? createRoute(network, clock.getNow()) : network.routes.get(routeId),
  );

  if (!initialRoute) {
    return (
      <Screen header={<ScreenHeader title="Edit route" leading="close" />}>
        <EmptyState
          icon={RouteOff}
          title="Route not found"
          message="If you deleted it, you can restore it from Recently deleted in Settings."
        />
      </Screen>
    );
  }
  return <RouteForm initialRoute={initialRoute} isNew={routeId === undefined} />;
}
