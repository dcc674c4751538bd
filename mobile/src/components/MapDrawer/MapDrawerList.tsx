import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useContext, type ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { spacing } from '../../theme/tokens';
import { MapDrawerContext } from './MapDrawerContext';

/** In viewport heights. The default of 21 mounts every route or stop after the first frame. */
const WINDOW_SIZE = 3;
/** The default of 10 blocks JavaScript for several frames. */
const ROWS_PER_BATCH = 4;

export type MapDrawerListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'extraData'
  | 'initialNumToRender'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
>;

/** The scrolling content of a `MapDrawer`. It has no horizontal padding. */
export function MapDrawerList<Item>(props: MapDrawerListProps<Item>): ReactElement {
  const { isInBottomSheet, bottomInset } = useContext(MapDrawerContext);
  const listProps = {
    ...props,
    windowSize: WINDOW_SIZE,
    maxToRenderPerBatch: ROWS_PER_BATCH,
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: { paddingBottom: bottomInset + spacing.lg },
  };
  return isInBottomSheet ? <BottomSheetFlatList {...listProps} /> : <FlatList {...listProps} />;
}
