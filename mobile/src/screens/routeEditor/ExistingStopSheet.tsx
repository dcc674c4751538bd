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
import { formatNameList } from '../../domain/format';
import type { Stop } from '../../domain/model';
import { listOtherRouteNames, listReusableStops, type RouteDraft } from '../../domain/routeDraft';
import { filterByName } from '../../domain/text';
import { useNetwork } from '../../hooks/useNetwork';
import { spacing } from '../../theme/tokens';

interface StopPickerProps {
  draft: RouteDraft;
  color: string;
  onSelect(stop: Stop): void;
}

export interface ExistingStopSheetProps extends StopPickerProps {
  onClose(): void;
}

export function ExistingStopSheet({
  onClose,
  ...pickerProps
}: ExistingStopSheetProps): ReactElement {
  return (
    <Sheet title="Existing stops" layout="fixed" onClose={onClose}>
      <StopPicker {...pickerProps} />
    </Sheet>
  );
}

function StopPicker({ draft, color, onSelect }: StopPickerProps): ReactElement {
  const network = useNetwork();
  const [query, setQuery] = useState('');
  const stops = useMemo(() => listReusableStops(network, draft), [network, draft]);
  const matchingStops = useMemo(() => filterByName(stops, query), [stops, query]);

  function renderStop({ item: stop, index }: { item: Stop; index: number }): ReactElement {
    const isOnRoute = draft.route.stopIds.includes(stop.id);
    return (
      <ListRow
        title={stop.name}
        subtitle={
          isOnRoute
            ? 'On this route · makes a loop'
            : formatNameList(listOtherRouteNames(network, draft, stop.id), 1)
        }
        position={getRowPosition(index, matchingStops.length)}
        leading={<StopPin color={isOnRoute ? color : undefined} />}
        onPress={() => onSelect(stop)}
      />
    );
  }

  return (
    <>
      <SearchField
        variant="inset"
        placeholder="Search stops"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlashList
        data={matchingStops}
        keyExtractor={stop => stop.id}
        renderItem={renderStop}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No stops found" message="Try another name." />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
