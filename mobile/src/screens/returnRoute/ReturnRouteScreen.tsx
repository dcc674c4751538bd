import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen/DeletedRecordScreen';
import { ListRow } from '../../components/ListRow/ListRow';
import { getRowPosition } from '../../components/ListRow/rowPosition';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { StopPin } from '../../components/StopPin/StopPin';
import { Text } from '../../components/Text/Text';
import { TimeField } from '../../components/TimeField/TimeField';
import { VirtualList } from '../../components/VirtualList/VirtualList';
import { formatCount, formatServiceTime } from '../../domain/format';
import type { Route } from '../../domain/model';
import { getStopName } from '../../domain/network';
import { useAppStores } from '../../hooks/useAppStores';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useNetwork } from '../../hooks/useNetwork';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSettings } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { RouteDetailsCard } from '../routeEditor/RouteDetailsCard';
import { DayTypeControl } from '../scheduleEditor/DayTypeControl';
import { useReturnRoute, type ReturnRouteDraft } from './useReturnRoute';

type ScreenProps = StackScreenProps<'ReturnRoute'>;

export function ReturnRouteScreen({ route: { params } }: ScreenProps): ReactElement {
  const { routes } = useNetwork();
  // The draft's offsets are aligned with the stops that it started from, which a sync can change.
  const [outwardRoute] = useState(routes.get(params.routeId));
  return outwardRoute ? (
    <ReturnRouteForm outwardRoute={outwardRoute} />
  ) : (
    <DeletedRecordScreen kind="route" />
  );
}

/** "15:42" once the start is set, and "+12 min" until then. */
function formatStopTime(
  { offsets, startMinutes }: ReturnRouteDraft,
  stopIndex: number,
  use24h: boolean,
): string | undefined {
  const offset = offsets?.[stopIndex];
  if (typeof offset !== 'number') {
    return offsets && 'no stop';
  }
  return startMinutes === null
    ? `+${offset} min`
    : formatServiceTime(startMinutes + offset, use24h);
}

function ReturnRouteForm({ outwardRoute }: { outwardRoute: Route }): ReactElement {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { actions } = useAppStores();
  const { stops } = useNetwork();
  const { use24h } = useSettings();
  const toast = useToast();
  const runSaveAction = useSaveAction();
  const contentStyle = useListContentStyle({ hasFooter: true });
  const draft = useReturnRoute(outwardRoute);
  const { leaveWithoutPrompt } = useUnsavedChangesGuard(draft.hasChanges);
  const { route, offsets } = draft;

  function saveRoute(): void {
    void runSaveAction(
      () => actions.saveRoute(route),
      () => {
        toast.show({ message: 'Return route created' });
        leaveWithoutPrompt(() => navigation.replace('RouteDetail', { routeId: route.id }));
      },
    );
  }

  function renderStop({ item: stopId, index }: { item: string; index: number }): ReactElement {
    const name = getStopName(stops, stopId);
    const timeText = formatStopTime(draft, index, use24h);
    return (
      <ListRow
        title={name}
        aria-label={[name, timeText].filter(Boolean).join(', ')}
        position={getRowPosition(index, route.stopIds.length)}
        leading={<StopPin variant="numbered" number={index + 1} color={route.color} />}
        trailing={timeText !== undefined && <Text variant="time">{timeText}</Text>}
      />
    );
  }

  const listHeader = (
    <>
      <View style={styles.cards}>
        {offsets && (
          <Card>
            <DayTypeControl value={draft.dayType} onChange={draft.setDayType} />
            <TimeField
              label="First departure"
              placeholder="Choose a time"
              value={draft.startMinutes}
              error={draft.tripError}
              onChange={draft.setStartMinutes}
            />
            <Text variant="caption" color="textMuted">
              Travel times mirror the outward route. Add more trips in the schedule afterwards.
            </Text>
          </Card>
        )}
        <RouteDetailsCard details={draft.details} showsErrors onChange={draft.updateDetails} />
      </View>
      <SectionLabel placement="list">
        {`${formatCount(route.stopIds.length, 'shared stop')}, reversed`}
      </SectionLabel>
    </>
  );

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title="Return route" subtitle={outwardRoute.name} leading="close" />}
      footer={<Button label="Create route" isDisabled={!draft.isValid} onPress={saveRoute} />}
    >
      <VirtualList
        data={route.stopIds}
        keyExtractor={(_, index) => String(index)}
        renderItem={renderStop}
        ListHeaderComponent={listHeader}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
