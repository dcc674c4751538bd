import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { MAX_FONT_SCALE } from '../Text/Text';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  'aria-label': string;
  variant?: 'text' | 'mono';
}

/** A themed input without a frame: the base of `TextField`, `SearchField` and `Stepper`. */
export function TextInput({
  variant = 'text',
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[
        variant === 'mono' ? typography.monoInput : typography.input,
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}
