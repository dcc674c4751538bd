import type { ComponentType } from 'react';

export interface DateTimePickerViewProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  is24Hour: boolean;
  isDark: boolean;
  accentColor: string;
  /** An inline picker calls this on every change; a dialog calls it once, on confirmation. */
  onChange(value: Date): void;
  /** A dialog calls this when the user cancels. */
  onDismiss(): void;
}

export interface DateTimePicker {
  /** A `dialog` opens by itself when mounted; an `inline` picker needs a container. */
  presentation: 'inline' | 'dialog';
  View: ComponentType<DateTimePickerViewProps>;
}
