import type { ReactElement } from 'react';
import { Text, type TextProps } from '../Text/Text';

/** The limit of the smaller `Title`, so that a header leaves its content most of the height. */
const MAX_FONT_SCALE = 1.5;

export interface SubtitleProps extends Pick<TextProps, 'numberOfLines'> {
  children: string | undefined;
}

/** The metadata under a `Title`. It renders nothing without text. */
export function Subtitle({ children, numberOfLines }: SubtitleProps): ReactElement | null {
  return children ? (
    <Text
      variant="meta"
      color="textMuted"
      numberOfLines={numberOfLines}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {children}
    </Text>
  ) : null;
}
