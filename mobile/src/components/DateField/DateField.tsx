import type { ReactElement } from 'react';
import { toIsoDate, toLocalDate } from '../../domain/dates';
import { formatDate } from '../../domain/format';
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
  const { clock } = useServices();
  return (
    <PickerField
      {...fieldProps}
      mode="date"
      valueText={value === null ? null : formatDate(value)}
      placeholder={placeholder}
      initialValue={toLocalDate(value ?? minimumDate ?? toIsoDate(clock.getNow()))}
      minimumDate={minimumDate === undefined ? undefined : toLocalDate(minimumDate)}
      onConfirm={date => onChange(toIsoDate(date))}
    />
  );
}
