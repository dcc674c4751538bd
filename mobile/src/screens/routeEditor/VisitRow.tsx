import CircleMinus from 'lucide-react-native/icons/circle-minus';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListRow } from '../../components/ListRow/ListRow';
import { getRowPosition } from '../../components/ListRow/rowPosition';
import { Pressable } from '../../components/Pressable/Pressable';
import { StopPin } from '../../components/StopPin/StopPin';
import { formatCoordinate } from '../../domain/format';
import type { Stop } from '../../domain/model';
import { UNKNOWN_STOP_NAME } from '../../domain/network';
import { useIsCompact } from '../../hooks/useIsCompact';
import { radii, sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** Long enough for a scroll that starts on the handle to remain a scroll. */
const DRAG_DELAY_MS = 120;

export interface VisitHandlers {
  onEdit(stopIndex: number): void;
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(stopIndex: number): void;
}

export interface VisitRowProps extends VisitHandlers {
  /** `undefined` when the stop's record is missing. */
  stop: Stop | undefined;
  stopIndex: number;
  stopCount: number;
  color: string;
  isUntimed: boolean;
  isDragging: boolean;
  onDragStart(): void;
}

export function VisitRow({
  stop,
  stopIndex,
  stopCount,
  color,
  isUntimed,
  isDragging,
  onDragStart,
  onEdit,
  onMove,
  onRemove,
}: VisitRowProps): ReactElement {
  const { shadows } = useTheme();
  const isCompact = useIsCompact();
  const name = stop?.name ?? UNKNOWN_STOP_NAME;
  const coordinateText = stop && !isCompact ? formatCoordinate(stop) : undefined;
  const subtitle = isUntimed ? 'No times yet' : coordinateText;
  const stopNumber = stopIndex + 1;
  const moveActions = [
    { name: 'moveUp', label: 'Move up', toIndex: stopIndex - 1 },
    { name: 'moveDown', label: 'Move down', toIndex: stopIndex + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < stopCount);

  function runMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = moveActions.find(candidate => candidate.name === nativeEvent.actionName);
    if (action) {
      onMove(stopIndex, action.toIndex);
    }
  }

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      aria-label={[stopNumber, name, subtitle].filter(Boolean).join(', ')}
      accessibilityHint="Edits the stop"
      accessibilityActions={moveActions.map(action => ({ name: action.name, label: action.label }))}
      onAccessibilityAction={runMoveAction}
      position={getRowPosition(stopIndex, stopCount)}
      leading={<StopPin variant="numbered" color={color} number={stopNumber} />}
      onPress={() => onEdit(stopIndex)}
      action={
        <>
          <IconButton
            icon={CircleMinus}
            aria-label={`Remove ${name}`}
            variant="plain"
            onPress={() => onRemove(stopIndex)}
          />
          {/* Screen readers use the row's move actions instead. */}
          <Pressable
            aria-hidden
            aria-label={`Drag ${name}`}
            testID={`drag-handle-${stopIndex}`}
            feedback="fade"
            delayLongPress={DRAG_DELAY_MS}
            onLongPress={onDragStart}
            style={styles.handle}
          >
            <Icon icon={GripVertical} color="textSecondary" />
          </Pressable>
        </>
      }
      style={isDragging && [styles.dragging, { boxShadow: shadows.dragged }]}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The divider keeps its width: a change in height would shift the rows under the drag.
  dragging: { borderRadius: radii.card, borderColor: 'transparent', transform: [{ scale: 1.03 }] },
});
