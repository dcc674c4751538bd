import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_LEAD_MINUTES } from '../../domain/limits';
import { spacing } from '../../theme/tokens';
import { Chip } from '../Chip/Chip';
import { ChipRow } from '../ChipRow/ChipRow';
import { ListRow } from '../ListRow/ListRow';
import { Stepper } from '../Stepper/Stepper';

const PRESET_MINUTES = [5, 10, 15, 20, 30, 60];

export interface LeadTimeFieldProps {
  initialValue: number;
  onChange(leadMin: number): void;
}

/**
 * A reminder's lead time, as presets and a stepper. It holds its own value, because the children of
 * a `Sheet` receive their props one commit late.
 */
export function LeadTimeField({ initialValue, onChange }: LeadTimeFieldProps): ReactElement {
  const [value, setValue] = useState(initialValue);

  function changeValue(leadMin: number): void {
    setValue(leadMin);
    onChange(leadMin);
  }

  return (
    <View>
      <ChipRow>
        {PRESET_MINUTES.map(preset => (
          <Chip
            key={preset}
            label={`${preset} min`}
            isSelected={preset === value}
            onPress={() => changeValue(preset)}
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
            value={value}
            onChange={changeValue}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md },
});
