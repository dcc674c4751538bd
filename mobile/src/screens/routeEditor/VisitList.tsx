import {
  createContext,
  memo,
  useCallback,
  useContext,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { DraftVisit, RouteDraft } from '../../domain/routeDraft';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { VisitRow, type VisitHandlers } from './VisitRow';

/**
 * The library's pan gesture covers the whole list, and cancels the native touches under it. Limited
 * to the column of handles, it leaves the map and the text fields their own gestures.
 */
const DRAG_HIT_SLOP = { right: 0, width: 68 };
/** Above the scroll threshold of both platforms, so that the list scrolls unless a row is held. */
const DRAG_ACTIVATION_DISTANCE = 12;
/** Reanimated 4 ignores the library's rest thresholds, and a drop commits when this spring ends. */
const DROP_SPRING = { mass: 0.2, stiffness: 240, damping: 14, energyThreshold: 1e-4 };
/** The header fills most of the first screen. */
const INITIAL_ROW_COUNT = 4;

export interface VisitListProps extends VisitHandlers {
  draft: RouteDraft;
  color: string;
  untimedIndexes: readonly number[];
  header: ReactElement;
  EmptyContent: ComponentType;
}

/** As a prop of the list, the header would render every row's cell on each keystroke in its fields. */
const HeaderContext = createContext<ReactElement | null>(null);

function ListHeader(): ReactElement | null {
  return useContext(HeaderContext);
}

function getVisitKey(visit: DraftVisit): string {
  // The library joins the keys to detect a reorder, so each needs a delimiter.
  return `visit-${visit.key}`;
}

/** The editor's scrolling content. No other file imports react-native-draggable-flatlist. */
export function VisitList({ header, ...listProps }: VisitListProps): ReactElement {
  return (
    <HeaderContext value={header}>
      <DraggableVisits {...listProps} />
    </HeaderContext>
  );
}

const DraggableVisits = memo(function DraggableVisitsView({
  draft: { visits, stops },
  color,
  untimedIndexes,
  EmptyContent,
  onEdit,
  onMove,
  onRemove,
}: Omit<VisitListProps, 'header'>): ReactElement {
  const contentStyle = useListContentStyle({ hasFooter: true });
  const [isRowHeld, setIsRowHeld] = useState(false);
  // For gesture-handler's FlatList. Once active, its scroll gesture would cancel the library's pan.
  const scrollGestureProps = { enabled: !isRowHeld };
  const renderVisit = useCallback(
    ({ item, drag, isActive }: RenderItemParams<DraftVisit>) => {
      const stopIndex = visits.indexOf(item);
      return (
        <VisitRow
          stop={stops.get(item.stopId)}
          stopIndex={stopIndex}
          stopCount={visits.length}
          color={color}
          isUntimed={untimedIndexes.includes(stopIndex)}
          isDragging={isActive}
          onDragStart={drag}
          onEdit={onEdit}
          onMove={onMove}
          onRemove={onRemove}
        />
      );
    },
    [visits, stops, color, untimedIndexes, onEdit, onMove, onRemove],
  );

  return (
    <DraggableFlatList
      {...scrollGestureProps}
      data={visits as DraftVisit[]}
      keyExtractor={getVisitKey}
      renderItem={renderVisit}
      onDragBegin={() => setIsRowHeld(true)}
      onRelease={() => setIsRowHeld(false)}
      onDragEnd={({ from, to }) => from !== to && onMove(from, to)}
      dragHitSlop={DRAG_HIT_SLOP}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      animationConfig={DROP_SPRING}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={ListHeader}
      ListEmptyComponent={EmptyContent}
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={contentStyle}
    />
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
