import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { filterByName } from '../../domain/text';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../EmptyState/EmptyState';
import { getRowPosition, type RowPosition } from '../ListRow/rowPosition';
import { SearchField } from '../SearchField/SearchField';
import { VirtualList } from '../VirtualList/VirtualList';

export interface SearchableListProps<Item> {
  items: readonly Item[];
  placeholder: string;
  emptyTitle: string;
  emptyMessage: string;
  renderRow(item: Item, position: RowPosition): ReactElement;
}

/** A search field above the items whose names match it, for a `Sheet` with `layout="fixed"`. */
export function SearchableList<Item extends { id: string; name: string }>({
  items,
  placeholder,
  emptyTitle,
  emptyMessage,
  renderRow,
}: SearchableListProps<Item>): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterByName(items, query), [items, query]);
  return (
    <>
      <SearchField
        variant="inset"
        placeholder={placeholder}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <VirtualList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderRow(item, getRowPosition(index, matches.length))}
        ListEmptyComponent={<EmptyState icon={SearchX} title={emptyTitle} message={emptyMessage} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
