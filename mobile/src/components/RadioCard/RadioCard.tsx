import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../Pressable/Pressable';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface RadioCardProps {
  'aria-label': string;
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect(): void;
  children: ReactNode;
}

/** One option of a `radiogroup`, as a card with a radio mark before `children`. */
export function RadioCard({
  isSelected,
  onSelect,
  children,
  ...pressableProps
}: RadioCardProps): ReactElement {
  const { colors, shadows } = useTheme();
  const cardStyle = {
    backgroundColor: colors.surface,
    borderColor: isSelected ? colors.accent : colors.surface,
    boxShadow: shadows.card,
  };
  return (
    <Pressable
      {...pressableProps}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.card, cardStyle]}
    >
      <View
        style={[
          styles.mark,
          isSelected && styles.selectedMark,
          { borderColor: isSelected ? colors.accent : colors.inactive },
        ]}
      />
      <View style={styles.content}>{children}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg - 2,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  mark: { width: 22, height: 22, borderWidth: 2, borderRadius: radii.pill },
  selectedMark: { borderWidth: 7 },
  content: { flex: 1, gap: 2 },
});
