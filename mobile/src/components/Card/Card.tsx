import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface CardProps extends ViewProps {
  /**
   * `padded` pads and spaces its children. `flush` clips them to the corners, for rows and maps.
   * `inset` is a muted panel inside another card.
   */
  variant?: 'padded' | 'flush' | 'inset';
}

export function Card({ variant = 'padded', style, ...viewProps }: CardProps): ReactElement {
  const { colors, shadows } = useTheme();
  const surfaceStyle =
    variant === 'inset'
      ? { backgroundColor: colors.surfaceMuted }
      : { backgroundColor: colors.surface, boxShadow: shadows.card };
  return <View style={[styles[variant], surfaceStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  padded: { borderRadius: radii.card, padding: spacing.lg, gap: spacing.md },
  flush: { borderRadius: radii.card, overflow: 'hidden' },
  inset: { borderRadius: radii.md, padding: spacing.md, gap: spacing.sm },
});
