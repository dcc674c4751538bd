import type { ReactElement } from 'react';
import type { DateTimePicker, DateTimePickerViewProps } from '../../../src/services/dateTimePicker';
import { DatePicker } from './DatePicker';
import { TimePicker } from './TimePicker';

function PickerView(props: DateTimePickerViewProps): ReactElement {
  const style = { colorScheme: props.isDark ? 'dark' : 'light', '--accent': props.accentColor };
  return (
    <div className="picker" data-testid="date-time-picker" style={style}>
      {props.mode === 'date' ? <DatePicker {...props} /> : <TimePicker {...props} />}
    </div>
  );
}

export const dateTimePicker: DateTimePicker = { presentation: 'inline', View: PickerView };
