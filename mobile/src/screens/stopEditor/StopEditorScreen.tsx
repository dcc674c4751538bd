import { useMemo, type ReactElement } from 'react';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen/DeletedRecordScreen';
import type { RoutePath } from '../../components/RouteMap/mapFeatures';
import type { Stop } from '../../domain/model';
import { getRoutesAtStop, getRouteStops } from '../../domain/network';
import { useAppStores } from '../../hooks/useAppStores';
import { useBaseNetwork } from '../../hooks/useBaseNetwork';
import { useNetwork } from '../../hooks/useNetwork';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { StackScreenProps } from '../../navigation/types';
import { StopForm } from './StopForm';
import { useStopForm, type StopFields } from './useStopForm';

export function StopEditorScreen({ route }: StackScreenProps<'StopEditor'>): ReactElement {
  const stop = useNetwork().stops.get(route.params.stopId);
  if (!stop) {
    return <DeletedRecordScreen kind="stop" />;
  }
  return <StoredStopEditor key={stop.id} stop={stop} />;
}

function StoredStopEditor({ stop }: { stop: Stop }): ReactElement {
  const network = useNetwork();
  const { actions } = useAppStores();
  const runSaveAction = useSaveAction();
  const baseNetwork = useBaseNetwork();
  const form = useStopForm(stop);
  const { leaveWithoutPrompt } = useUnsavedChangesGuard(form.hasChanges);

  const routes = useMemo(() => getRoutesAtStop(network, stop.id), [network, stop.id]);
  const paths = useMemo(
    () =>
      routes.map((route): RoutePath => ({
        id: route.id,
        color: route.color,
        coordinates: getRouteStops(network.stops, route),
        isDimmed: true,
      })),
    [network.stops, routes],
  );
  const searchOrigins = useMemo(() => [stop], [stop]);

  function saveStop(fields: StopFields): void {
    void runSaveAction(
      () => form.hasChanges && actions.saveStop({ ...stop, ...fields }, baseNetwork),
      () => leaveWithoutPrompt(),
    );
  }

  return (
    <StopForm
      title="Edit stop"
      form={form}
      paths={paths}
      searchOrigins={searchOrigins}
      routeNames={routes.map(route => route.name)}
      onSave={saveStop}
    />
  );
}
