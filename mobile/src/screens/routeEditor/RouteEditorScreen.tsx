import { useState, type ReactElement } from 'react';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen/DeletedRecordScreen';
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
    return <DeletedRecordScreen kind="route" />;
  }
  return <RouteForm initialRoute={initialRoute} isNew={routeId === undefined} />;
}
