import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DateTimePrompt, type DateTimePromptProps } from '../DateTimePrompt/DateTimePrompt';
import { Field, fieldInputStyle, type FieldProps } from '../Field/Field';
import { Pressable } from '../Pressable/Pressable';
import { Text } from '../Text/Text';

export interface PickerFieldProps
  extends FieldProps, Omit<DateTimePromptProps, 'title' | 'onClose'> {
  /** The formatted value, or `null` to show `placeholder`. */
  valueText: string | null;
  placeholder: string;
}

/** The base of `DateField` and `TimeField`: a field that opens the platform's picker. */
export function PickerField({
  valueText,
  placeholder,
  mode,
  initialValue,
  minimumDate,
  onConfirm,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...fieldProps} isFocused={isOpen}>
      <Pressable
        aria-label={`${fieldProps.label}, ${valueText ?? placeholder}`}
        feedback="fade"
        onPress={() => setIsOpen(true)}
        style={[fieldInputStyle, styles.input]}
      >
        <Text variant="monoInput" color={valueText === null ? 'textMuted' : 'text'}>
          {valueText ?? placeholder}
        </Text>
      </Pressable>
      {isOpen && (
        <DateTimePrompt
          title={fieldProps.label}
          mode={mode}
          initialValue={initialValue}
          minimumDate={minimumDate}
          onConfirm={onConfirm}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { justifyContent: 'center', paddingRight: 6 },
});
