import type { ReactElement } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { formatCount } from '../../domain/format';
import type { GeneratorForm } from '../../domain/generatorForm';
import type { EditorProps } from './useScheduleEditor';

/** Chooses whether new trips replace the listed ones. Hidden while there are none. */
export function MergeModeControl({ editor }: EditorProps): ReactElement | null {
  const { trips, form } = editor;
  if (trips.length === 0) {
    return null;
  }
  return (
    <SegmentedControl<GeneratorForm['mergeMode']>
      aria-label="Existing trips"
      segments={[
        { value: 'replace', label: `Replace ${formatCount(trips.length, 'trip')}` },
        { value: 'append', label: trips.length === 1 ? 'Add to it' : 'Add to them' },
      ]}
      value={form.mergeMode}
      onChange={mergeMode => editor.updateForm({ mergeMode })}
    />
  );
}
