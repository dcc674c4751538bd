import type { ReactElement } from 'react';
import { FieldError } from '../../components/FieldError/FieldError';
import { FieldRow } from '../../components/FieldRow/FieldRow';
import { TextField } from '../../components/TextField/TextField';
import { TimeField } from '../../components/TimeField/TimeField';
import { DaysOfWeekField } from './DaysOfWeekField';
import { SwitchField } from './SwitchField';
import type { EditorProps } from './useScheduleEditor';

export function RepeatFields({ editor }: EditorProps): ReactElement {
  const { form, dayType, updateForm } = editor;
  const error = editor.generatorResult?.error;
  return (
    <>
      <FieldRow>
        <TimeField label="First" value={form.first} onChange={first => updateForm({ first })} />
        <TimeField
          label="Last"
          value={form.last}
          isInvalid={error?.field === 'last'}
          onChange={last => updateForm({ last })}
        />
        <TextField
          label="Every (min)"
          aria-label="Every (min), interval in minutes"
          variant="mono"
          inputMode="numeric"
          selectTextOnFocus
          value={form.intervalText}
          isInvalid={error?.field === 'intervalMin'}
          onChangeText={intervalText => updateForm({ intervalText })}
        />
      </FieldRow>
      {error && error.field !== 'offsets' && <FieldError message={error.message} />}
      <SwitchField
        label="Ends next day"
        value={form.endsNextDay}
        onChange={endsNextDay => updateForm({ endsNextDay })}
      />
      <DaysOfWeekField
        dayType={dayType}
        value={form.daysOfWeek}
        onChange={daysOfWeek => updateForm({ daysOfWeek })}
      />
    </>
  );
}
