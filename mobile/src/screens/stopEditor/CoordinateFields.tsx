import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { FieldError } from '../../components/FieldError/FieldError';
import { FieldRow } from '../../components/FieldRow/FieldRow';
import { TextField, type TextFieldProps } from '../../components/TextField/TextField';
import { splitCoordinatePair, type Axis } from '../../domain/coordinateText';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme/tokens';

/** The numeric keypad of iOS has no minus sign. That of Android has one. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
/** Fits the longest value, such as -151.195200. */
const MIN_FIELD_WIDTH = 136;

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
  // Stacked fields show their own errors. Side by side, an error needs the full width.
  const isStacked = useIsCompact();
  const longitudeRef = useRef<TextInput>(null);

  function getFieldProps(axis: Axis): Omit<TextFieldProps, 'label'> {
    return {
      variant: 'mono',
      keyboardType: KEYBOARD_TYPE,
      autoCorrect: false,
      value: texts[axis],
      error: isStacked ? errors[axis] : undefined,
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
      <FieldRow minFieldWidth={MIN_FIELD_WIDTH}>
        <TextField
          {...getFieldProps('lat')}
          label="Latitude"
          autoFocus={autoFocus}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => longitudeRef.current?.focus()}
        />
        <TextField
          {...getFieldProps('lng')}
          ref={longitudeRef}
          label="Longitude"
          enterKeyHint="done"
        />
      </FieldRow>
      {!isStacked && errors.lat && <FieldError message={errors.lat} />}
      {!isStacked && errors.lng && <FieldError message={errors.lng} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
