import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, sizes, spacing, type Colors } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ButtonDensityContext } from '../ButtonRow/ButtonDensityContext';
import { Icon, type IconComponent } from '../Icon/Icon';
import { Pressable } from '../Pressable/Pressable';
import { Text } from '../Text/Text';

export type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'plain' | 'danger' | 'dangerTonal';

export interface ButtonColors {
  background: string;
  content: string;
  border?: string;
}

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'medium' | 'large';
  /** Omitted at large text sizes, to leave the label the whole width. */
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces the variant's colours, for a button on a route's colour. */
  customColors?: ButtonColors;
  /** Defaults to `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(variant: ButtonVariant, colors: Colors): ButtonColors {
  switch (variant) {
    case 'primary':
      return { background: colors.accent, content: colors.onAccent };
    case 'tonal':
      return { background: colors.accentSurface, content: colors.accentText };
    case 'outline':
      return { background: colors.surface, content: colors.text, border: colors.border };
    case 'plain':
      return { background: 'transparent', content: colors.accentText };
    case 'danger':
      return { background: colors.danger, content: colors.onDanger };
    case 'dangerTonal':
      return { background: colors.dangerSurface, content: colors.danger };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  customColors,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const density = useContext(ButtonDensityContext);
  const { isLargeText } = useWindowLayout();
  const showsIcon = !isLoading && !isLargeText && density !== 'textOnly';
  const { background, content, border } = customColors ?? getVariantColors(variant, colors);
  return (
    <Pressable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        density !== 'regular' && styles.compact,
        { backgroundColor: background },
        border !== undefined && [styles.bordered, { borderColor: border }],
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={content} />}
      {showsIcon && icon && <Icon icon={icon} customColor={content} size={18} />}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'label'}
        align="center"
        style={[styles.label, { color: content }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
  },
  medium: { minHeight: sizes.touchTarget },
  large: { minHeight: sizes.control },
  compact: { gap: 6, paddingHorizontal: spacing.sm },
  bordered: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
