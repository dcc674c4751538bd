import type { ReactElement } from 'react';
import { Text, type TextProps } from '../Text/Text';

const FINAL_PUNCTUATION = /[.?!…]$/;

export interface TitleProps extends Pick<TextProps, 'align' | 'numberOfLines' | 'style'> {
  children: string;
  variant?: 'screenTitle' | 'sheetTitle';
}

/** A heading that ends in the accent full stop, unless it has final punctuation of its own. */
export function Title({
  children,
  variant = 'screenTitle',
  ...textProps
}: TitleProps): ReactElement {
  return (
    <Text role="heading" aria-label={children} variant={variant} {...textProps}>
      {children}
      {!FINAL_PUNCTUATION.test(children) && (
        <Text variant={variant} color="accent">
          .
        </Text>
      )}
    </Text>
  );
}
