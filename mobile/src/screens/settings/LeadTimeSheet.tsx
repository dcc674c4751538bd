import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { LeadTimeField } from '../../components/LeadTimeField/LeadTimeField';
import { Sheet } from '../../components/Sheet/Sheet';

export interface LeadTimeSheetProps {
  initialMinutes: number;
  onSave(minutes: number): void;
  onClose(): void;
}

export function LeadTimeSheet({
  initialMinutes,
  onSave,
  onClose,
}: LeadTimeSheetProps): ReactElement {
  const [minutes, setMinutes] = useState(initialMinutes);
  const [isValid, setIsValid] = useState(true);
  return (
    <Sheet
      title="Default reminder"
      subtitle="how long before the bus leaves"
      footer={<Button label="Save" isDisabled={!isValid} onPress={() => onSave(minutes)} />}
      onClose={onClose}
    >
      <LeadTimeField
        initialValue={initialMinutes}
        onChange={setMinutes}
        onValidityChange={setIsValid}
      />
    </Sheet>
  );
}
