import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, type ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconComponent } from '../Icon/Icon';
import { Pressable } from '../Pressable/Pressable';

export type IconButtonVariant = 'surface' | 'primary' | 'tonal' | 'muted' | 'plain';

const VARIANT_COLORS: Record<IconButtonVariant, { background?: ColorName; icon: ColorName }> = {
  surface: { background: 'surface', icon: 'text' },
  primary: { background: 'accent', icon: 'onAccent' },
  tonal: { background: 'accentSurface', icon: 'accentText' },
  muted: { background: 'surfaceMuted', icon: 'text' },
  plain: { icon: 'textMuted' },
};

export interface IconButtonProps {
  icon: IconComponent;
  'aria-label': string;
  onPress(): void;
  /** `surface` sits on the background or a map; `muted` and `plain` sit on a card or a sheet. */
  variant?: IconButtonVariant;
  /** Replaces the variant's icon colour. */
  iconColor?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  onPress,
  variant = 'surface',
  iconColor,
  isFilled,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors, shadows } = useTheme();
  const { background, icon: variantIconColor } = VARIANT_COLORS[variant];
  return (
    <Pressable
      {...pressableProps}
      feedback="fade"
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        variant === 'surface' && { boxShadow: shadows.control },
      ]}
    >
      <Icon icon={icon} color={iconColor ?? variantIconColor} isFilled={isFilled} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
