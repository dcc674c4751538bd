import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_LEAD_MINUTES } from '../../domain/limits';
import { spacing } from '../../theme/tokens';
import { Chip } from '../Chip/Chip';
import { ChipRow } from '../ChipRow/ChipRow';
import { FieldError } from '../FieldError/FieldError';
import { ListRow } from '../ListRow/ListRow';
import { Stepper } from '../Stepper/Stepper';

const PRESET_MINUTES = [5, 10, 15, 20, 30, 60];

export interface LeadTimeFieldProps {
  initialValue: number;
  onChange(leadMin: number): void;
  /** While the typed text is invalid, the last value of `onChange` must not be saved. */
  onValidityChange(isValid: boolean): void;
}

/**
 * A reminder's lead time, as presets and a stepper. It holds its own value, because the children of
 * a `Sheet` receive their props one commit late.
 */
export function LeadTimeField({
  initialValue,
  onChange,
  onValidityChange,
}: LeadTimeFieldProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  const [isValid, setIsValid] = useState(true);
  const [stepperKey, setStepperKey] = useState(0);

  function changeValidity(isNowValid: boolean): void {
    setIsValid(isNowValid);
    onValidityChange(isNowValid);
  }

  function changeValue(leadMin: number): void {
    setValue(leadMin);
    onChange(leadMin);
    changeValidity(true);
  }

  function selectPreset(leadMin: number): void {
    if (!isValid) {
      // Remounting the stepper discards its invalid text.
      setStepperKey(stepperKey + 1);
    }
    changeValue(leadMin);
  }

  return (
    <View>
      <ChipRow>
        {PRESET_MINUTES.map(preset => (
          <Chip
            key={preset}
            label={`${preset} min`}
            isSelected={isValid && preset === value}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </ChipRow>
      <ListRow
        title="Minutes before"
        subtitle={`1 to ${MAX_LEAD_MINUTES}`}
        style={styles.row}
        control={
          <Stepper
            key={stepperKey}
            aria-label="Lead time in minutes"
            min={1}
            max={MAX_LEAD_MINUTES}
            value={value}
            onChange={changeValue}
            onIncomplete={() => changeValidity(false)}
          />
        }
      >
        {!isValid && <FieldError message={`Enter 1 to ${MAX_LEAD_MINUTES} minutes.`} />}
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md },
});
