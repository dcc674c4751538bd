import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconComponent } from '../Icon/Icon';
import { Pressable } from '../Pressable/Pressable';
import { Text } from '../Text/Text';

export interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** `time` is monospaced; `floating` has a shadow, for use over a map. */
  variant?: 'text' | 'time' | 'floating';
  icon?: IconComponent;
  /** A small `RouteBadge`, in place of the icon. */
  leading?: ReactNode;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  variant = 'text',
  icon,
  leading,
  isDisabled,
  'aria-label': ariaLabel = label,
}: ChipProps): ReactElement {
  const { colors, shadows } = useTheme();
  const contentColor = isSelected ? 'accentText' : 'textSecondary';
  const timeVariant = isSelected ? 'timeStrong' : 'time';
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Pressable
      aria-label={ariaLabel}
      // ARIA allows a button `aria-pressed` but not `aria-selected`; phones read only `selected`.
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          surfaceStyle,
          Boolean(leading) && styles.withLeading,
          variant === 'floating' && { boxShadow: shadows.card },
        ]}
      >
        {leading}
        {icon && <Icon icon={icon} color={contentColor} size={sizes.smallIcon} />}
        <Text
          variant={variant === 'time' ? timeVariant : 'label'}
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingVertical: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  withLeading: { paddingLeft: spacing.sm },
  label: { flexShrink: 1 },
});
