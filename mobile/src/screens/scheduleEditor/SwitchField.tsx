import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from '../../components/Switch/Switch';
import { Text } from '../../components/Text/Text';
import { spacing } from '../../theme/tokens';

interface SwitchFieldProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A labelled switch that lines up with the fields of a form. */
export function SwitchField({ label, ...switchProps }: SwitchFieldProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <Switch aria-label={label} {...switchProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
    marginRight: -spacing.md,
  },
  label: { flex: 1 },
});
