import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip/Chip';
import type { FieldProps } from '../../components/Field/Field';
import { TimeField } from '../../components/TimeField/TimeField';
import { formatCount, formatMinutes } from '../../domain/format';
import { MINUTES_PER_DAY } from '../../domain/limits';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';

const STEP_MINUTES = [-5, -1, 1, 5];

interface SteppedTimeFieldProps extends FieldProps {
  value: number;
  /** Receives 0–1439. */
  onChange(minutes: number): void;
}

/** A time field with buttons for small corrections, which are quicker than the picker. */
export function SteppedTimeField(props: SteppedTimeFieldProps): ReactElement {
  const { value, onChange } = props;
  const { use24h } = useSettings();

  function stepTime(step: number): void {
    const minutes = (value + step + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    onChange(minutes);
    AccessibilityInfo.announceForAccessibility(formatMinutes(minutes, use24h));
  }

  return (
    <View style={styles.field}>
      <TimeField {...props} />
      <View style={styles.steps}>
        {STEP_MINUTES.map(step => (
          <View key={step} style={styles.step}>
            <Chip
              variant="time"
              label={step < 0 ? `−${-step}` : `+${step}`}
              aria-label={`${formatCount(Math.abs(step), 'minute')} ${step < 0 ? 'earlier' : 'later'}`}
              onPress={() => stepTime(step)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  steps: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  step: { flexGrow: 1 },
});
