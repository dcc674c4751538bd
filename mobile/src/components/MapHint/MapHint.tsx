import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text/Text';

export interface MapHintProps {
  label: string;
  /** A second, lighter line. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

/** A short note over a map. Touches pass through it. */
export function MapHint({ label, detail, style }: MapHintProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <View
      style={[styles.hint, { backgroundColor: colors.surface, boxShadow: shadows.control }, style]}
    >
      <Text variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    paddingVertical: 7,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    pointerEvents: 'none',
  },
});
