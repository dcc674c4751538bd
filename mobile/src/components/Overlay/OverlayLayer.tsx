import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { durations, radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { OverlayEntry } from './overlayStore';

const EASE_OUT = Easing.out(Easing.cubic);
const DOCKED_TRAVEL = 160;
const CENTERED_TRAVEL = 12;

export interface OverlayLayerProps {
  entry: OverlayEntry;
  isTopmost: boolean;
  onExited(id: string): void;
}

/** The scrim and the animated panel of one overlay. */
export function OverlayLayer({ entry, isTopmost, onExited }: OverlayLayerProps): ReactElement {
  const { id, content, placement, onRequestClose, isClosing, isHidden } = entry;
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowLayout();
  const acceptPress = useDoubleTapGuard();
  const isDocked = placement === 'bottom' && !isTablet;
  const travel = isDocked ? DOCKED_TRAVEL : CENTERED_TRAVEL;
  const progress = useSharedValue(0);

  useEffect(() => {
    const duration = isClosing ? durations.fast : durations.slow;
    progress.set(withTiming(isClosing ? 0 : 1, { duration, easing: EASE_OUT }));
    const timer = isClosing ? setTimeout(() => onExited(id), duration) : undefined;
    return () => clearTimeout(timer);
  }, [id, isClosing, onExited, progress]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * travel }],
  }));

  return (
    <Animated.View
      aria-hidden={!isTopmost}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim },
        isClosing && styles.inert,
        isHidden && styles.hidden,
        fadeStyle,
      ]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={event => acceptPress(event) && onRequestClose()}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.area}
      >
        <View
          style={[
            styles.area,
            isDocked ? styles.dockedArea : [styles.centeredArea, { marginBottom: insets.bottom }],
            { marginTop: insets.top },
          ]}
        >
          <Animated.View
            onAccessibilityEscape={onRequestClose}
            style={[
              styles.panel,
              isDocked ? [styles.docked, { paddingBottom: insets.bottom }] : styles.centered,
              placement === 'center' && styles.narrow,
              { backgroundColor: colors.surface, boxShadow: shadows.dragged },
              slideStyle,
            ]}
          >
            {content}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  inert: { pointerEvents: 'none' },
  area: { flex: 1, pointerEvents: 'box-none' },
  dockedArea: { justifyContent: 'flex-end', paddingTop: spacing.xl },
  centeredArea: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  panel: { flexShrink: 1, width: '100%', overflow: 'hidden' },
  docked: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  centered: { maxWidth: 480, borderRadius: radii.sheet },
  narrow: { maxWidth: 360 },
});
