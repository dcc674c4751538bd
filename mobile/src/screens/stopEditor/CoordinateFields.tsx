import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { FieldError } from '../../components/FieldError/FieldError';
import { FieldRow } from '../../components/FieldRow/FieldRow';
import { TextField, type TextFieldProps } from '../../components/TextField/TextField';
import { splitCoordinatePair, type Axis } from '../../domain/coordinateText';
import { spacing } from '../../theme/tokens';

/** The numeric keypad of iOS has no minus sign. That of Android has one. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface CoordinateFieldsProps {
  texts: Record<Axis, string>;
  errors: Record<Axis, string | undefined>;
  autoFocus: boolean;
  onChange(changes: Partial<Record<Axis, string>>): void;
}

/** Latitude and longitude. A pair in either field fills both. */
export function CoordinateFields({
  texts,
  errors,
  autoFocus,
  onChange,
}: CoordinateFieldsProps): ReactElement {
  const longitudeRef = useRef<TextInput>(null);

  function getFieldProps(axis: Axis): Omit<TextFieldProps, 'label'> {
    return {
      variant: 'mono',
      keyboardType: KEYBOARD_TYPE,
      autoCorrect: false,
      value: texts[axis],
      isInvalid: errors[axis] !== undefined,
      onChangeText(text) {
        // A typed pair is split on blur, because its longitude is incomplete until then.
        const isKeystroke = text.slice(0, -1) === texts[axis];
        const pair = isKeystroke ? undefined : splitCoordinatePair(text);
        onChange(pair ?? { [axis]: text });
      },
      onBlur() {
        const pair = splitCoordinatePair(texts[axis]);
        if (pair) {
          onChange(pair);
        }
      },
    };
  }

  return (
    <View style={styles.fields}>
      <FieldRow>
        <TextField
          {...getFieldProps('lat')}
          label="Latitude"
          autoFocus={autoFocus}
          enterKeyHint="next"
          onSubmitEditing={() => longitudeRef.current?.focus()}
        />
        <TextField
          {...getFieldProps('lng')}
          ref={longitudeRef}
          label="Longitude"
          enterKeyHint="done"
        />
      </FieldRow>
      {errors.lat && <FieldError message={errors.lat} />}
      {errors.lng && <FieldError message={errors.lng} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
