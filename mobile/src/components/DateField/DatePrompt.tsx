import type { ReactElement } from 'react';
import { toIsoDate, toLocalDate } from '../../domain/dates';
import type { IsoDate } from '../../domain/model';
import { DateTimePrompt } from '../DateTimePrompt/DateTimePrompt';

export interface DatePromptProps {
  value: IsoDate;
  minimumDate: IsoDate;
  onChange(value: IsoDate): void;
  onClose(): void;
}

/** The picker for the date whose service a screen shows. It is open while it is mounted. */
export function DatePrompt({
  value,
  minimumDate,
  onChange,
  onClose,
}: DatePromptProps): ReactElement {
  return (
    <DateTimePrompt
      title="Travel date"
      mode="date"
      initialValue={toLocalDate(value)}
      minimumDate={toLocalDate(minimumDate)}
      onConfirm={date => onChange(toIsoDate(date))}
      onClose={onClose}
    />
  );
}
