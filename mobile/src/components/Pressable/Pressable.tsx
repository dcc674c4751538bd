import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';

export interface PressableProps extends Omit<
  NativePressableProps,
  'children' | 'style' | 'disabled'
> {
  /**
   * What a screen reader says in place of the children. It must contain their text, in order, for
   * voice control. With `undefined`, the children are read.
   */
  'aria-label': string | undefined;
  /** `scale` suits buttons and cards; `fade` suits rows and bare icons. */
  feedback?: 'scale' | 'fade';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped. */
export function Pressable({
  role = 'button',
  feedback = 'scale',
  isDisabled = false,
  style,
  onPress,
  ...pressableProps
}: PressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const acceptPress = useDoubleTapGuard(pressableProps['aria-label']);
  const pressedStyle = feedback === 'scale' && !isMotionReduced ? styles.scaled : styles.faded;
  // A busy control ignores presses, but its label must stay readable.
  const isDimmed = isDisabled && !pressableProps['aria-busy'];
  return (
    <NativePressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && pressedStyle, isDimmed && styles.disabled]}
      onPress={onPress && (event => acceptPress(event) && onPress(event))}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  faded: { opacity: 0.55 },
  disabled: { opacity: 0.45 },
});
