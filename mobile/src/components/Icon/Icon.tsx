import type Bus from 'lucide-react-native/icons/bus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes, type ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** The default export of any `lucide-react-native/icons/<name>` module. */
export type IconComponent = typeof Bus;

export interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  /** Replaces `color` with one that is not in the theme, such as a route's. */
  customColor?: string;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon: screen readers skip it. */
export function Icon({
  icon: Glyph,
  color = 'text',
  customColor,
  size = sizes.icon,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const strokeColor = customColor ?? colors[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={strokeColor} fill={isFilled ? strokeColor : 'none'} />
    </View>
  );
}
