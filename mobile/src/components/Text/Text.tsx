import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, type ColorName, type TextVariant } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export const MAX_FONT_SCALE = 2;

/** Text that is already large grows less, as the system's own headings do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  countdown: 1.2,
  screenTitle: 1.35,
  sheetTitle: 1.5,
  timeLarge: 1.5,
  badge: 1.4,
  badgeLarge: 1.2,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A theme colour. For any other colour, set `style.color`. */
  color?: ColorName;
  /** The default also keeps a name in a right-to-left script beside its badge and subtitle. */
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
