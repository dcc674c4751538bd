import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTabBarOffset } from '../../hooks/useBottomInset';
import { durations, radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Pressable } from '../Pressable/Pressable';
import { Text } from '../Text/Text';
import type { ToastOptions } from './ToastContext';

export interface ToastProps extends ToastOptions {
  /** From `reserveBottomInset`, or 0. */
  reservedInset: number;
  onClose(): void;
}

/** The view behind `useToast`. It floats above the tab bar, or a footer with one row. */
export function Toast({ message, action, reservedInset, onClose }: ToastProps): ReactElement {
  const { colors, shadows } = useTheme();
  const bottom = Math.max(
    useTabBarOffset() + sizes.tabBar + spacing.xl,
    reservedInset + spacing.sm,
  );
  const progress = useSharedValue(0);
  useAnnouncement(message);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.normal }));
  }, [progress]);

  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.md }],
  }));

  return (
    <Animated.View style={[styles.area, { bottom }, enterStyle]}>
      <View
        role="status"
        style={[
          styles.toast,
          !action && styles.inert,
          { backgroundColor: colors.inverseSurface, boxShadow: shadows.dragged },
        ]}
      >
        <Text color="onInverse" numberOfLines={4} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable
            aria-label={action.label}
            feedback="fade"
            onPress={() => {
              onClose();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="bodyStrong" color="inverseAccent">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  toast: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    maxWidth: 480,
    paddingHorizontal: spacing.lg + spacing.xs,
    borderRadius: radii.card + 2,
  },
  // A margin, because a browser draws the lines past `numberOfLines` into the padding.
  message: { flexShrink: 1, marginVertical: 14 },
  action: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
