import { useMemo, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow/ListRow';
import type { RowPosition } from '../../components/ListRow/rowPosition';
import { SearchableList } from '../../components/SearchableList/SearchableList';
import { Sheet } from '../../components/Sheet/Sheet';
import { StopPin } from '../../components/StopPin/StopPin';
import { formatNameList } from '../../domain/format';
import type { Stop } from '../../domain/model';
import { listOtherRouteNames, listReusableStops, type RouteDraft } from '../../domain/routeDraft';
import { useNetwork } from '../../hooks/useNetwork';

export interface ExistingStopSheetProps {
  draft: RouteDraft;
  color: string;
  onSelect(stop: Stop): void;
  onClose(): void;
}

export function ExistingStopSheet({
  draft,
  color,
  onSelect,
  onClose,
}: ExistingStopSheetProps): ReactElement {
  const network = useNetwork();
  const stops = useMemo(() => listReusableStops(network, draft), [network, draft]);

  function renderStop(stop: Stop, position: RowPosition): ReactElement {
    const isOnRoute = draft.route.stopIds.includes(stop.id);
    return (
      <ListRow
        title={stop.name}
        subtitle={
          isOnRoute
            ? 'On this route · makes a loop'
            : formatNameList(listOtherRouteNames(network, draft, stop.id), 1)
        }
        position={position}
        leading={<StopPin color={isOnRoute ? color : undefined} />}
        onPress={() => onSelect(stop)}
      />
    );
  }

  return (
    <Sheet title="Existing stops" layout="fixed" onClose={onClose}>
      <SearchableList
        items={stops}
        placeholder="Search stops"
        emptyTitle="No stops found"
        emptyMessage="Try another name."
        renderRow={renderStop}
      />
    </Sheet>
  );
}
