import { format, setHours, setMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import type { DateTimePickerViewProps } from '../../../src/services/dateTimePicker';
import { NumberSelect } from './NumberSelect';

export function TimePicker({ value, is24Hour, onChange }: DateTimePickerViewProps): ReactElement {
  return (
    <div className="picker-time">
      <NumberSelect
        label="Hour"
        value={value.getHours()}
        optionCount={24}
        formatOption={hour => format(new Date(2000, 0, 1, hour), is24Hour ? 'HH' : 'h a')}
        onChange={hour => onChange(setHours(value, hour))}
      />
      :
      <NumberSelect
        label="Minute"
        value={value.getMinutes()}
        optionCount={60}
        formatOption={minute => String(minute).padStart(2, '0')}
        onChange={minute => onChange(setMinutes(value, minute))}
      />
    </div>
  );
}
