import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durations, radii, sizes, spacing, WHITE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Pressable } from '../Pressable/Pressable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

export interface SwitchProps {
  'aria-label': string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function Switch({ value, onChange, ...pressableProps }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.normal }) },
    ],
  }));
  return (
    <Pressable
      {...pressableProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.inactive }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: WHITE,
  },
});
