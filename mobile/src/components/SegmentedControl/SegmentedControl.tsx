import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Pressable } from '../Pressable/Pressable';
import { Text } from '../Text/Text';

/** The share of the track that `fill` divides equally. The rest is for labels that need more. */
const EQUAL_SHARE_PERCENT = 90;

export interface Segment<Value> {
  value: Value;
  label: string;
}

export interface SegmentedControlProps<Value> {
  'aria-label': string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** `fill` divides the parent's width equally; `compact` is as wide as its labels. */
  size?: 'fill' | 'compact';
}

/** A segment is never narrower than its label: one that does not fit moves to a second row. */
export function SegmentedControl<Value>({
  'aria-label': ariaLabel,
  segments,
  value,
  onChange,
  size = 'fill',
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, shadows, isDark } = useTheme();
  const equalShareStyle = { minWidth: `${EQUAL_SHARE_PERCENT / segments.length}%` as const };
  const selectedStyle = { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card };
  const selectedColor = isDark ? 'text' : 'accentText';
  return (
    <View
      role="radiogroup"
      aria-label={ariaLabel}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.label}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            feedback="fade"
            onPress={() => onChange(segment.value)}
            style={[styles.target, size === 'fill' && equalShareStyle]}
          >
            <View style={[styles.segment, styles[size], isSelected && selectedStyle]}>
              <Text
                variant="label"
                color={isSelected ? selectedColor : 'textSecondary'}
                align="center"
              >
                {segment.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.card },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.card - spacing.xs,
  },
  fill: { paddingHorizontal: spacing.xs },
  compact: { paddingHorizontal: spacing.md },
});
