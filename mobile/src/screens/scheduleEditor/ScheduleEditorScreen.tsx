import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen/DeletedRecordScreen';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { MIN_SCHEDULED_STOP_COUNT } from '../../domain/limits';
import { useNetwork } from '../../hooks/useNetwork';
import type { StackScreenProps } from '../../navigation/types';
import { ScheduleEditor } from './ScheduleEditor';

export function ScheduleEditorScreen({
  navigation,
  route: { params },
}: StackScreenProps<'ScheduleEditor'>): ReactElement {
  const route = useNetwork().routes.get(params.routeId);
  const hasEnoughStops = route !== undefined && route.stopIds.length >= MIN_SCHEDULED_STOP_COUNT;
  // A draft's times are aligned with the stops that it started from, which a sync can change.
  const stopsKey = hasEnoughStops ? route.stopIds.join() : undefined;
  const [draftStopsKey, setDraftStopsKey] = useState(stopsKey);
  if (draftStopsKey === undefined && stopsKey !== undefined) {
    setDraftStopsKey(stopsKey);
  }

  if (!route) {
    return <DeletedRecordScreen kind="route" />;
  }
  if (hasEnoughStops && stopsKey === draftStopsKey) {
    return <ScheduleEditor route={route} initialDayType={params.dayType} />;
  }
  return (
    <Screen header={<ScreenHeader title="Schedule" subtitle={route.name} leading="close" />}>
      {!hasEnoughStops && (
        <EmptyState
          icon={MapPinPlus}
          title="Add stops first"
          message={`A route needs at least ${MIN_SCHEDULED_STOP_COUNT} stops before it can have a schedule.`}
        >
          <Button
            label="Edit route"
            onPress={() => navigation.replace('RouteEditor', { routeId: route.id })}
          />
        </EmptyState>
      )}
      {hasEnoughStops && (
        <EmptyState
          icon={RefreshCw}
          tone="warning"
          title="The stops have changed"
          message="This route’s stops changed while you were editing, so unsaved times no longer fit."
        >
          <Button label="Start again" onPress={() => setDraftStopsKey(stopsKey)} />
        </EmptyState>
      )}
    </Screen>
  );
}
