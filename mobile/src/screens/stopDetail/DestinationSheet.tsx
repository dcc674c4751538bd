import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ListRow } from '../../components/ListRow/ListRow';
import { getRowPosition } from '../../components/ListRow/rowPosition';
import { SearchField } from '../../components/SearchField/SearchField';
import { Sheet } from '../../components/Sheet/Sheet';
import { StopPin } from '../../components/StopPin/StopPin';
import { Text } from '../../components/Text/Text';
import { listDestinations, type Destination } from '../../domain/directTrips';
import { formatDuration, formatNameList } from '../../domain/format';
import type { Stop } from '../../domain/model';
import { filterByName } from '../../domain/text';
import { useNetwork } from '../../hooks/useNetwork';
import { spacing } from '../../theme/tokens';

interface DestinationListProps {
  origin: Stop;
  onSelect(stopId: string): void;
}

export interface DestinationSheetProps extends DestinationListProps {
  onClose(): void;
}

export function DestinationSheet({ onClose, ...listProps }: DestinationSheetProps): ReactElement {
  return (
    <Sheet
      title="Where to?"
      subtitle={`Direct from ${listProps.origin.name}`}
      layout="fixed"
      onClose={onClose}
    >
      <DestinationList {...listProps} />
    </Sheet>
  );
}

function DestinationList({ origin, onSelect }: DestinationListProps): ReactElement {
  const network = useNetwork();
  const [query, setQuery] = useState('');
  const destinations = useMemo(() => listDestinations(network, origin.id), [network, origin.id]);
  const matches = useMemo(() => filterByName(destinations, query), [destinations, query]);

  function renderItem({ item, index }: { item: Destination; index: number }): ReactElement {
    const routeText = formatNameList(item.routeNames, 1);
    const durationText = formatDuration(item.minDurationMinutes);
    return (
      <ListRow
        title={item.name}
        subtitle={routeText}
        aria-label={`${item.name}, ${durationText}, ${routeText}`}
        position={getRowPosition(index, matches.length)}
        leading={<StopPin />}
        trailing={<Text variant="time">{durationText}</Text>}
        onPress={() => onSelect(item.id)}
      />
    );
  }

  return (
    <>
      <SearchField
        variant="inset"
        placeholder="Search destinations"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No direct bus"
            message="No stop with that name can be reached from here without a change."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
