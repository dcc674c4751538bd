import Trash from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '../../components/Icon/Icon';
import { rowCornerStyles, type RowPosition } from '../../components/ListRow/rowPosition';
import { Pressable } from '../../components/Pressable/Pressable';
import { Text } from '../../components/Text/Text';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useTheme } from '../../theme/useTheme';

const ACTION_WIDTH = 88;
const LARGE_TEXT_ACTION_WIDTH = 112;

export interface SwipeToDeleteProps {
  /** Changes when the list recycles the row for another item. */
  itemId: string;
  /** The item's name, for screen readers. */
  name: string;
  position: RowPosition;
  /** A swipe reports its result through `onOpen` or `onClose`. A change to false closes the row. */
  isOpen: boolean;
  onOpen(): void;
  onClose(): void;
  onDelete(): void;
  children: ReactNode;
}

/** A row that reveals a Delete button when it is swiped left. The first swipe mounts the button. */
export function SwipeToDelete({
  itemId,
  position,
  onOpen,
  onClose,
  children,
  ...actionProps
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { isLargeText } = useWindowLayout();
  const [hasBeenDragged, setHasBeenDragged] = useState(false);
  const { isOpen } = actionProps;
  const previous = useRef({ itemId, isOpen });

  useLayoutEffect(() => {
    if (previous.current.itemId !== itemId) {
      swipeableRef.current?.reset();
    }
    if (previous.current.isOpen && !isOpen) {
      swipeableRef.current?.close();
    }
    previous.current = { itemId, isOpen };
  }, [itemId, isOpen]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={rowCornerStyles[position]}
      onSwipeableOpenStartDrag={() => setHasBeenDragged(true)}
      onSwipeableWillOpen={onOpen}
      onSwipeableWillClose={onClose}
      renderRightActions={progress => (
        // The swipeable measures this view as the drag starts, before the button has mounted.
        <View
          collapsable={false}
          style={{ width: isLargeText ? LARGE_TEXT_ACTION_WIDTH : ACTION_WIDTH }}
        >
          {(hasBeenDragged || isOpen) && <DeleteAction {...actionProps} progress={progress} />}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

interface DeleteActionProps extends Pick<SwipeToDeleteProps, 'name' | 'isOpen' | 'onDelete'> {
  progress: SharedValue<number>;
}

function DeleteAction({ name, isOpen, onDelete, progress }: DeleteActionProps): ReactElement {
  const { colors } = useTheme();
  // Under a closed row, the fill would show along the antialiased corners.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0.01 ? 1 : 0 }));
  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[styles.fill, { backgroundColor: colors.danger }, visibilityStyle]}
    >
      <Pressable
        aria-label={`Delete ${name}`}
        feedback="fade"
        onPress={() => onDelete()}
        style={styles.button}
      >
        <Icon icon={Trash} color="onDanger" />
        <Text variant="captionStrong" color="onDanger">
          Delete
        </Text>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
