import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { FieldError } from '../FieldError/FieldError';
import { Text } from '../Text/Text';

/** The props that all labelled fields share. */
export interface FieldProps {
  /** Written in sentence case, and shown in lower case. */
  label: string;
  error?: string;
  /** Marks the field as invalid when its error is shown elsewhere. */
  isInvalid?: boolean;
  /** Help under the field. An error replaces it. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  isFocused: boolean;
  children: ReactNode;
}

/** The label, box and message around an input. The input carries its own accessible label. */
export function Field({
  label,
  error,
  isInvalid = false,
  hint,
  style,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = error || isInvalid ? colors.danger : validBorderColor;
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="meta" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.box, { backgroundColor: colors.surfaceMuted, borderColor }]}>
        {children}
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The size and padding of an input inside the box. */
export const fieldInputStyle = {
  minHeight: 46,
  paddingVertical: spacing.sm,
  paddingHorizontal: 14,
} as const;

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { textTransform: 'lowercase' },
  box: { borderWidth: 1, borderRadius: radii.md },
});
