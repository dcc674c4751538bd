import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CODE_LENGTH } from '../../api/auth';
import { Text } from '../../components/Text/Text';
import { TextInput } from '../../components/TextInput/TextInput';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  /** Receives digits only. */
  onChange(code: string): void;
}

/** Pasted text may have spaces in the code, or other numbers around it. */
function extractCode(text: string): string {
  const completeCode = text.match(new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`))?.[0];
  return completeCode ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** One box per digit, under a single input, so that paste, autofill and screen readers work. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (isFocused && index === value.length) {
      return isInvalid ? colors.danger : colors.accent;
    }
    return colors.border;
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              {
                backgroundColor: isInvalid ? colors.dangerSurface : colors.surfaceMuted,
                borderColor: getBorderColor(index),
              },
            ]}
          >
            <Text variant="timeLarge">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={value}
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        inputMode="numeric"
        onChangeText={text => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1.5,
  },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
});
