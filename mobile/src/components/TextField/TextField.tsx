import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fonts, spacing } from '../../theme/tokens';
import { Field, fieldInputStyle, type FieldProps } from '../Field/Field';
import { TextInput, type TextInputProps } from '../TextInput/TextInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'aria-label'> {
  value: string;
  onChangeText(text: string): void;
  /** Defaults to `label`. */
  'aria-label'?: string;
}

export function TextField({
  label,
  error,
  isInvalid,
  hint,
  style,
  'aria-label': ariaLabel = label,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      error={error}
      isInvalid={isInvalid}
      hint={hint}
      isFocused={isFocused}
      style={style}
    >
      <TextInput
        {...inputProps}
        aria-label={ariaLabel}
        accessibilityHint={error}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldInputStyle,
          inputProps.multiline && styles.multiline,
          inputProps.value === '' &&
            (inputProps.variant === 'mono' ? styles.emptyMono : styles.empty),
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // A lighter weight tells the placeholder from typed text.
  empty: { fontFamily: fonts.regular },
  emptyMono: { fontFamily: fonts.mono },
  multiline: { minHeight: 76, maxHeight: 200, paddingTop: spacing.md, textAlignVertical: 'top' },
});
