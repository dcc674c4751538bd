import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { getRowPosition } from '../../components/ListRow/rowPosition';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SearchField } from '../../components/SearchField/SearchField';
import { VirtualList } from '../../components/VirtualList/VirtualList';
import { formatCount, formatInteger } from '../../domain/format';
import { compareByName, filterByName } from '../../domain/text';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useNetwork } from '../../hooks/useNetwork';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { getDistinguishingDirections } from '../routes/routeItems';
import { ExportRouteRow } from './ExportRouteRow';
import { SharingStatus } from './SharingStatus';
import { useRouteSharing } from './useRouteSharing';

export function ExportScreen({ navigation, route }: StackScreenProps<'Export'>): ReactElement {
  const network = useNetwork();
  const contentStyle = useListContentStyle({ hasFooter: true });
  const { isLargeText } = useWindowLayout();
  const { state, shareRoutes } = useRouteSharing();
  const [query, setQuery] = useState('');
  const [initialIds] = useState(() => new Set(route.params?.routeIds ?? network.routes.keys()));
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(initialIds);

  // The routes that start selected come first, so that they are in view.
  const routes = useMemo(
    () =>
      [...network.routes.values()].sort(
        (a, b) =>
          Number(initialIds.has(b.id)) - Number(initialIds.has(a.id)) || compareByName(a, b),
      ),
    [initialIds, network.routes],
  );
  const directions = useMemo(
    () => getDistinguishingDirections(routes, network.stops),
    [routes, network.stops],
  );
  const matches = useMemo(() => filterByName(routes, query), [routes, query]);
  const selectedRoutes = routes.filter(({ id }) => selectedIds.has(id));
  const areMatchesSelected = matches.every(({ id }) => selectedIds.has(id));

  function setSelection(changedRoutes: readonly { id: string }[], isSelected: boolean): void {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      changedRoutes.forEach(({ id }) => (isSelected ? ids.add(id) : ids.delete(id)));
      return ids;
    });
  }

  if (routes.length === 0) {
    return (
      <Screen header={<ScreenHeader title="Export" leading="close" />}>
        <EmptyState
          icon={RouteIcon}
          title="Nothing to export yet"
          message="Once you have a route, you can send it to riders or keep it as a backup."
        >
          <Button
            label="Create route"
            icon={Plus}
            onPress={() => navigation.replace('RouteEditor')}
          />
        </EmptyState>
      </Screen>
    );
  }

  // At large text sizes, the full label would break the title.
  const selectAllLabel = isLargeText ? 'All' : 'Select all';
  const header = (
    <ScreenHeader
      title="Export"
      subtitle={`${formatInteger(selectedRoutes.length)} of ${formatInteger(routes.length)} selected`}
      leading="close"
      actions={
        matches.length > 0 && (
          <Button
            label={areMatchesSelected ? 'Clear' : selectAllLabel}
            aria-label={areMatchesSelected ? 'Clear selection' : 'Select all'}
            variant="outline"
            size="medium"
            onPress={() => setSelection(matches, !areMatchesSelected)}
          />
        )
      }
    />
  );
  const footer = (
    <>
      <SharingStatus state={state} />
      <Button
        label={
          selectedRoutes.length > 0
            ? `Share ${formatCount(selectedRoutes.length, 'route')}`
            : 'Select routes to share'
        }
        icon={Share}
        isDisabled={selectedRoutes.length === 0}
        isLoading={state.status === 'writing'}
        onPress={() => shareRoutes(network, selectedRoutes)}
      />
    </>
  );

  return (
    <Screen header={header} layout="fixed" footer={footer}>
      <SearchField
        placeholder="Search routes"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <VirtualList
        data={matches}
        extraData={selectedIds}
        keyExtractor={item => item.id}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No matching routes"
            message="Check the spelling, or search for part of the name."
          />
        }
        renderItem={({ item, index }) => (
          <ExportRouteRow
            route={item}
            direction={directions.get(item.id)}
            position={getRowPosition(index, matches.length)}
            isSelected={selectedIds.has(item.id)}
            onToggle={() => setSelection([item], !selectedIds.has(item.id))}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
});
