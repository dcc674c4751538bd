import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { DateTimePicker, DateTimePickerViewProps } from '../services/dateTimePicker';

function InlinePicker(props: DateTimePickerViewProps): ReactElement {
  // iOS ignores `is24Hour` and takes the hour format from the locale.
  const timeLocale = props.is24Hour ? 'en-GB' : 'en-US';
  return (
    <NativePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={props.mode === 'time' ? timeLocale : undefined}
      value={props.value}
      minimumDate={props.minimumDate}
      accentColor={props.accentColor}
      themeVariant={props.isDark ? 'dark' : 'light'}
      onValueChange={(_event, value) => props.onChange(value)}
    />
  );
}

/**
 * Uses the imperative API because the library's component reopens the dialog, and so discards the
 * user's selection, whenever a callback prop changes. The colours come from the Android theme.
 */
function DialogPicker(props: DateTimePickerViewProps): null {
  const { mode } = props;
  const handleChange = useLatestCallback((value: Date) => props.onChange(value));
  const handleDismiss = useLatestCallback(() => props.onDismiss());
  const getInitialOptions = useLatestCallback(() => ({
    value: props.value,
    minimumDate: props.minimumDate,
    is24Hour: props.is24Hour,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, value) => handleChange(value),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, getInitialOptions, handleChange, handleDismiss]);

  return null;
}

export function createDateTimePicker(): DateTimePicker {
  return Platform.OS === 'ios'
    ? { presentation: 'inline', View: InlinePicker }
    : { presentation: 'dialog', View: DialogPicker };
}
