import type { ReactElement } from 'react';
import { formatMinutes } from '../../domain/format';
import { useSettings } from '../../hooks/useSettings';
import type { FieldProps } from '../Field/Field';
import { PickerField } from '../PickerField/PickerField';
import { toMinutesOfDay, toPickerTime } from './pickerTime';

export interface TimeFieldProps extends FieldProps {
  /** Minutes after midnight. */
  value: number | null;
  /** Receives 0–1439. A time on the next day needs a control of its own. */
  onChange(minutes: number): void;
  /** Where the picker starts while `value` is `null`. */
  defaultMinutes?: number;
  placeholder?: string;
}

export function TimeField({
  value,
  onChange,
  defaultMinutes = 8 * 60,
  placeholder = 'Choose',
  ...fieldProps
}: TimeFieldProps): ReactElement {
  const { use24h } = useSettings();
  return (
    <PickerField
      {...fieldProps}
      mode="time"
      valueText={value === null ? null : formatMinutes(value, use24h)}
      placeholder={placeholder}
      initialValue={toPickerTime(value ?? defaultMinutes)}
      onConfirm={time => onChange(toMinutesOfDay(time))}
    />
  );
}
