import { useMemo, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow/ListRow';
import type { RowPosition } from '../../components/ListRow/rowPosition';
import { SearchableList } from '../../components/SearchableList/SearchableList';
import { Sheet } from '../../components/Sheet/Sheet';
import { StopPin } from '../../components/StopPin/StopPin';
import { Text } from '../../components/Text/Text';
import { listDestinations, type Destination } from '../../domain/directTrips';
import { formatDuration, formatNameList } from '../../domain/format';
import type { Stop } from '../../domain/model';
import { useNetwork } from '../../hooks/useNetwork';

export interface DestinationSheetProps {
  origin: Stop;
  onSelect(stopId: string): void;
  onClose(): void;
}

export function DestinationSheet({
  origin,
  onSelect,
  onClose,
}: DestinationSheetProps): ReactElement {
  const network = useNetwork();
  const destinations = useMemo(() => listDestinations(network, origin.id), [network, origin.id]);

  function renderRow(destination: Destination, position: RowPosition): ReactElement {
    return (
      <ListRow
        isNamedByContent
        title={destination.name}
        subtitle={formatNameList(destination.routeNames, 1)}
        position={position}
        leading={<StopPin />}
        trailing={<Text variant="time">{formatDuration(destination.minDurationMinutes)}</Text>}
        onPress={() => onSelect(destination.id)}
      />
    );
  }

  return (
    <Sheet
      title="Where to?"
      subtitle={`direct rides from ${origin.name}`}
      layout="fixed"
      onClose={onClose}
    >
      <SearchableList
        items={destinations}
        placeholder="Search stops"
        emptyTitle="No direct bus"
        emptyMessage="No stop with that name can be reached from here without a change."
        renderRow={renderRow}
      />
    </Sheet>
  );
}
