import type { ReactElement } from 'react';
import { TimetableInput } from '../../components/TimetableInput/TimetableInput';
import type { EditorProps } from './useScheduleEditor';

export function PasteFields({ editor }: EditorProps): ReactElement {
  const { input } = editor.paste;
  return <TimetableInput input={input} onPickFile={input.pickFile} />;
}
