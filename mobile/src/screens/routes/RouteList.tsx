import { useScrollToTop } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AdDock, AdSpacer } from '../../components/AdDock/AdDock';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { SearchField } from '../../components/SearchField/SearchField';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { VirtualList, type VirtualListRef } from '../../components/VirtualList/VirtualList';
import { formatCount, joinDetails } from '../../domain/format';
import type { Network } from '../../domain/network';
import { describeNextTrip } from '../../domain/routeSummary';
import { compareByName, filterByName } from '../../domain/text';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';
import { getDistinguishingDirections, listRouteItems, type RouteListItem } from './routeItems';
import { RouteRow } from './RouteRow';

export interface RouteListProps {
  network: Network;
  now: Date;
}

/** The search field and the routes that match it. */
export const RouteList = memo(function RouteListView({
  network,
  now,
}: RouteListProps): ReactElement {
  const listRef = useRef<VirtualListRef<RouteListItem>>(null);
  useScrollToTop(listRef);
  const contentStyle = useListContentStyle();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { use24h } = useSettings();
  const [query, setQuery] = useState('');
  const [swipedRouteId, setSwipedRouteId] = useState<string | null>(null);

  const { routes, stops, favorites } = network;
  const sortedRoutes = useMemo(() => [...routes.values()].sort(compareByName), [routes]);
  const directions = useMemo(
    () => getDistinguishingDirections(sortedRoutes, stops),
    [sortedRoutes, stops],
  );
  // A star changes at once. Its row moves to the other section in an interruptible render.
  const sectionFavorites = useDeferredValue(favorites);
  const items = useMemo(
    () => listRouteItems(filterByName(sortedRoutes, query), sectionFavorites),
    [sortedRoutes, query, sectionFavorites],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    setSwipedRouteId(null);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderItem({ item }: { item: RouteListItem }): ReactElement {
    if (item.kind === 'label') {
      return <SectionLabel placement="list">{item.key}</SectionLabel>;
    }
    const { route, position } = item;
    return (
      <RouteRow
        route={route}
        position={position}
        direction={directions.get(route.id)}
        details={joinDetails(
          formatCount(route.stopIds.length, 'stop'),
          describeNextTrip(network, route, now, use24h),
        )}
        isFavorite={favorites.has(route.id)}
        isSwiped={route.id === swipedRouteId}
        setSwipedRouteId={setSwipedRouteId}
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder="Search routes"
        value={query}
        onChangeText={changeQuery}
        style={styles.search}
      />
      <VirtualList
        ref={listRef}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        renderItem={renderItem}
        onScroll={() => setSwipedRouteId(null)}
        contentContainerStyle={contentStyle}
        ListFooterComponent={AdSpacer}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No routes found"
            message="No route has that name. Check the spelling, or try fewer words."
          >
            <Button label="Show all routes" variant="outline" onPress={() => changeQuery('')} />
          </EmptyState>
        }
      />
      {items.length > 0 && !isKeyboardVisible && <AdDock />}
    </>
  );
});

const styles = StyleSheet.create({
  search: { zIndex: 1, marginTop: spacing.xs, marginHorizontal: spacing.lg },
});
