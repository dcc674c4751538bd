import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { durations, spacing } from '../../theme/tokens';

export interface EditorLayerProps {
  /** Spoken when the layer opens, since a screen reader detects no change of screen. */
  announcement: string;
  /** Called for Android's back and the screen reader's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/** Covers an editor with a full-screen task that works on its draft. */
export function EditorLayer({
  announcement,
  onRequestClose,
  children,
}: EditorLayerProps): ReactElement {
  const progress = useSharedValue(0);
  useAndroidBack(true, onRequestClose);
  useAnnouncement(announcement);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.normal }));
  }, [progress]);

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
