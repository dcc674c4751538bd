import { useState, type ReactElement } from 'react';
import type { NamedCell, TimetableProblem } from '../../domain/timetableCsv/timetable';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';
import { TextField } from '../TextField/TextField';

/** A cell to edit. It has no `message` when it is valid by itself. */
export interface EditedCell extends Partial<TimetableProblem> {
  cell: NamedCell;
}

interface CellFormProps {
  editedCell: EditedCell;
  onSubmit(text: string): void;
}

interface CellSheetProps extends CellFormProps {
  subtitle?: string;
  onClose(): void;
}

/** Corrects one cell of a pasted timetable. */
export function CellSheet({
  editedCell,
  subtitle,
  onSubmit,
  onClose,
}: CellSheetProps): ReactElement {
  return (
    <Sheet title={`Cell ${editedCell.cell.name}`} subtitle={subtitle} onClose={onClose}>
      <CellForm editedCell={editedCell} onSubmit={onSubmit} />
    </Sheet>
  );
}

function CellForm({ editedCell: { cell, message }, onSubmit }: CellFormProps): ReactElement {
  const [text, setText] = useState(cell.text);
  const isUnchanged = text === cell.text;
  return (
    <>
      <TextField
        label="Cell text"
        value={text}
        error={isUnchanged ? message : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={() => onSubmit(text)}
      />
      <Button label="Update" isDisabled={isUnchanged} onPress={() => onSubmit(text)} />
    </>
  );
}
