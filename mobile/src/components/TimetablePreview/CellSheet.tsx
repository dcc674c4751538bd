import { useState, type ReactElement } from 'react';
import type { TimetableProblem } from '../../domain/timetableCsv/timetable';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';
import { TextField } from '../TextField/TextField';

export interface CellProblem extends TimetableProblem {
  cell: NonNullable<TimetableProblem['cell']>;
}

interface CellFormProps {
  problem: CellProblem;
  onSubmit(text: string): void;
}

interface CellSheetProps extends CellFormProps {
  subtitle?: string;
  onClose(): void;
}

/** Corrects one cell of a pasted timetable. */
export function CellSheet({ problem, subtitle, onSubmit, onClose }: CellSheetProps): ReactElement {
  return (
    <Sheet title={`Cell ${problem.cell.name}`} subtitle={subtitle} onClose={onClose}>
      <CellForm problem={problem} onSubmit={onSubmit} />
    </Sheet>
  );
}

function CellForm({ problem: { cell, message }, onSubmit }: CellFormProps): ReactElement {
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
