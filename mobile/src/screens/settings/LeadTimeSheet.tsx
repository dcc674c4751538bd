import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { LeadTimeField } from '../../components/LeadTimeField/LeadTimeField';
import { Sheet } from '../../components/Sheet/Sheet';

interface LeadTimeFormProps {
  initialMinutes: number;
  onSave(minutes: number): void;
}

export interface LeadTimeSheetProps extends LeadTimeFormProps {
  onClose(): void;
}

export function LeadTimeSheet({ onClose, ...formProps }: LeadTimeSheetProps): ReactElement {
  return (
    <Sheet title="Default reminder" subtitle="how long before the bus leaves" onClose={onClose}>
      <LeadTimeForm {...formProps} />
    </Sheet>
  );
}

function LeadTimeForm({ initialMinutes, onSave }: LeadTimeFormProps): ReactElement {
  const [minutes, setMinutes] = useState(initialMinutes);
  return (
    <>
      <LeadTimeField value={minutes} onChange={setMinutes} />
      <Button label="Save" onPress={() => onSave(minutes)} />
    </>
  );
}
