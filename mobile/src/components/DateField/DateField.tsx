import type { ReactElement } from 'react';
import { toIsoDate, toLocalDate } from '../../domain/dates';
import { formatDateWithYear } from '../../domain/dateText';
import type { IsoDate } from '../../domain/model';
import { useServices } from '../../services/ServicesContext';
import type { FieldProps } from '../Field/Field';
import { PickerField } from '../PickerField/PickerField';

export interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  onChange(value: IsoDate): void;
  minimumDate?: IsoDate;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  placeholder = 'Choose',
  ...fieldProps
}: DateFieldProps): ReactElement {
  const today = toIsoDate(useServices().clock.getNow());
  return (
    <PickerField
      {...fieldProps}
      mode="date"
      valueText={value === null ? null : formatDateWithYear(value, today)}
      placeholder={placeholder}
      initialValue={toLocalDate(value ?? minimumDate ?? today)}
      minimumDate={minimumDate === undefined ? undefined : toLocalDate(minimumDate)}
      onConfirm={date => onChange(toIsoDate(date))}
    />
  );
}
