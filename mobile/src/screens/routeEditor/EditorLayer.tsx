import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations, spacing } from '../../theme/tokens';

export interface EditorLayerProps {
  /** Called for Android's back and the screen reader's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/** Covers the Route Editor with a full-screen task that works on its draft. */
export function EditorLayer({ onRequestClose, children }: EditorLayerProps): ReactElement {
  const isFocused = useIsFocused();
  const progress = useSharedValue(0);
  const requestClose = useEffectEvent(onRequestClose);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.normal }));
  }, [progress]);

  // The most recent listener runs first, so subscribing on each render would bypass an open dialog.
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);

  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.xxl }],
  }));

  return (
    <Animated.View
      onAccessibilityEscape={onRequestClose}
      style={[StyleSheet.absoluteFill, enterStyle]}
    >
      {children}
    </Animated.View>
  );
}
