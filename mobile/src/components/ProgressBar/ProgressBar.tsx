import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface ProgressBarProps {
  'aria-label': string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ 'aria-label': ariaLabel, progress }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={ariaLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View
        style={[
          styles.bar,
          styles.fill,
          { width: `${percentage}%`, backgroundColor: colors.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radii.pill, overflow: 'hidden' },
  // At 0%, the track alone would be too faint to read as a progress bar.
  fill: { minWidth: spacing.lg },
});
