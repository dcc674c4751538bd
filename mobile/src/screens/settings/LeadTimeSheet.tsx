import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Chip } from '../../components/Chip/Chip';
import { ChipRow } from '../../components/ChipRow/ChipRow';
import { ListRow } from '../../components/ListRow/ListRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { Stepper } from '../../components/Stepper/Stepper';
import { MAX_LEAD_MINUTES } from '../../domain/limits';
import { spacing } from '../../theme/tokens';

const PRESET_MINUTES = [5, 10, 15, 20, 30, 60];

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
      <View>
        <ChipRow>
          {PRESET_MINUTES.map(preset => (
            <Chip
              key={preset}
              label={`${preset} min`}
              isSelected={preset === minutes}
              onPress={() => setMinutes(preset)}
            />
          ))}
        </ChipRow>
        <ListRow
          title="Minutes before"
          subtitle={`1 to ${MAX_LEAD_MINUTES}`}
          style={styles.row}
          control={
            <Stepper
              aria-label="Lead time in minutes"
              min={1}
              max={MAX_LEAD_MINUTES}
              value={minutes}
              onChange={setMinutes}
            />
          }
        />
      </View>
      <Button label="Save" onPress={() => onSave(minutes)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md },
});
