import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text/Text';

export interface TagProps {
  label: string;
  tone?: Tone;
}

/** A short status that cannot be pressed. */
export function Tag({ label, tone = 'accent' }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <Text variant="captionStrong" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md, borderRadius: radii.pill },
});
