import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { useLaunch } from '../../hooks/useLaunch';
import { useServices } from '../../services/ServicesContext';
import { SharingStatus } from '../sharing/SharingStatus';
import { useRouteSharing } from '../sharing/useRouteSharing';

/** Offers an export of every route after a crash. It opens the stores anew, from the storage. */
export function RescueExport(): ReactElement | null {
  const launchState = useLaunch(useServices()).state;
  const { state, shareRoutes } = useRouteSharing();
  const network =
    launchState.status === 'ready' ? launchState.stores.networkStore.getState().network : null;
  if (!network || network.routes.size === 0) {
    return null;
  }
  return (
    <>
      <Button
        label="Export my routes"
        icon={Share}
        variant="outline"
        isLoading={state.status === 'writing'}
        onPress={() => shareRoutes(network, [...network.routes.values()])}
      />
      <SharingStatus state={state} />
    </>
  );
}
