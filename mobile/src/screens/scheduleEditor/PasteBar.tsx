import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { FieldError } from '../../components/FieldError/FieldError';
import { formatCount } from '../../domain/format';
import { mergeTrips } from '../../domain/scheduleEdits';
import { useToast } from '../../hooks/useToast';
import { MergeModeControl } from './MergeModeControl';
import type { EditorProps } from './useScheduleEditor';

/** Moves the pasted trips into the list, where they can be edited and saved. */
export function PasteBar({ editor }: EditorProps): ReactElement {
  const toast = useToast();
  const { input, fit } = editor.paste;
  const pastedTrips = fit?.trips;
  const unmatchedCount = fit?.matches.filter(match => match === 'unmatched').length ?? 0;

  function applyPastedTrips(): void {
    const newTrips = pastedTrips ?? [];
    const { trips, duplicateCount } = mergeTrips(editor.trips, newTrips, editor.form.mergeMode);
    if (editor.applyEdit({ trips })) {
      input.setText('');
      if (duplicateCount > 0) {
        toast.show({ message: `Skipped ${formatCount(duplicateCount, 'duplicate')}` });
      }
    }
  }

  return (
    <>
      {pastedTrips && <MergeModeControl editor={editor} />}
      {unmatchedCount > 0 && (
        <FieldError message={`Match or leave out ${formatCount(unmatchedCount, 'name')}.`} />
      )}
      <Button
        label={pastedTrips ? `Use ${formatCount(pastedTrips.length, 'trip')}` : 'Use these trips'}
        isDisabled={!pastedTrips}
        isLoading={input.isParsing}
        onPress={applyPastedTrips}
      />
    </>
  );
}
