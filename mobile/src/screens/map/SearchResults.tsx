import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { Text } from '../../components/Text/Text';
import { VirtualList, type VirtualListRef } from '../../components/VirtualList/VirtualList';
import { formatInteger } from '../../domain/format';
import { searchNetwork } from '../../domain/mapContent';
import type { Network } from '../../domain/network';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { MapActions } from './mapActions';
import { RouteRow, StopRow } from './MapRows';
import { listSearchItems, type SearchItem } from './searchItems';

const EMPTY_TITLE = 'Nothing found';

export interface SearchResultsProps {
  network: Network;
  query: string;
  actions: MapActions;
}

/** Covers the map under the search field on phones, and the side panel on tablets. */
export function SearchResults({ network, query, actions }: SearchResultsProps): ReactElement {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowLayout();
  const contentStyle = useListContentStyle();
  const result = useMemo(() => searchNetwork(network, query), [network, query]);
  const items = listSearchItems(result);
  useAnnouncement(items.length === 0 ? EMPTY_TITLE : undefined);

  const listRef = useRef<VirtualListRef<SearchItem>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function renderItem({ item }: { item: SearchItem }): ReactElement {
    switch (item.kind) {
      case 'label':
        return <SectionLabel placement="list">{item.key}</SectionLabel>;
      case 'route':
        return (
          <RouteRow
            network={network}
            route={item.route}
            position={item.position}
            actions={actions}
          />
        );
      case 'stop':
        return (
          <StopRow network={network} stop={item.stop} position={item.position} actions={actions} />
        );
    }
  }

  const frameStyle = isTablet
    ? [styles.panel, { paddingTop: insets.top }]
    : [
        styles.sheet,
        { top: insets.top + 2 * spacing.md + sizes.control, boxShadow: shadows.dragged },
      ];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[frameStyle, { backgroundColor: colors.background }]}
    >
      <VirtualList
        ref={listRef}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        renderItem={renderItem}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={EMPTY_TITLE}
            message="None of your stops or routes has that name. Try fewer letters."
          />
        }
        ListFooterComponent={
          result.omittedCount > 0 ? (
            <Text variant="caption" color="textSecondary" align="center" style={styles.footer}>
              {`${formatInteger(result.omittedCount)} more. Keep typing to narrow the search.`}
            </Text>
          ) : null
        }
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  panel: { position: 'absolute', top: 0, left: 0, bottom: 0, width: sizes.mapPanel },
  footer: { marginTop: spacing.md },
});
