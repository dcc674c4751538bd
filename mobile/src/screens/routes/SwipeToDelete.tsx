import Trash from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '../../components/Icon/Icon';
import { rowCornerStyles, type RowPosition } from '../../components/ListRow/rowPosition';
import { Pressable } from '../../components/Pressable/Pressable';
import { Text } from '../../components/Text/Text';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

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

/** A row that reveals a Delete button when it is swiped left. */
export function SwipeToDelete({
  itemId,
  position,
  onOpen,
  onClose,
  children,
  ...actionProps
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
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
      onSwipeableWillOpen={onOpen}
      onSwipeableWillClose={onClose}
      renderRightActions={progress => <DeleteAction {...actionProps} progress={progress} />}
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
      style={[{ backgroundColor: colors.danger }, visibilityStyle]}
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
  button: {
    flex: 1,
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
  },
});
