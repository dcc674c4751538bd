import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';

export interface DateTimePromptProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  /** Called after `onClose`, unless the user cancels. */
  onConfirm(value: Date): void;
  onClose(): void;
}

/** Shows the platform's picker while it is mounted: as its own dialog, or inside a sheet. */
export function DateTimePrompt({
  title,
  mode,
  initialValue,
  minimumDate,
  onConfirm,
  onClose,
}: DateTimePromptProps): ReactElement {
  const { presentation, View: PickerView } = useServices().dateTimePicker;
  const { use24h } = useSettings();
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(initialValue);

  function confirmValue(confirmedValue: Date): void {
    onClose();
    onConfirm(confirmedValue);
  }

  const picker = (
    <PickerView
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      is24Hour={use24h}
      isDark={isDark}
      accentColor={colors.accent}
      onChange={presentation === 'dialog' ? confirmValue : setValue}
      onDismiss={onClose}
    />
  );
  if (presentation === 'dialog') {
    return picker;
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => confirmValue(value)} />}
    >
      <View style={styles.picker}>{picker}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
