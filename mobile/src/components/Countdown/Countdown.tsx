import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Countdown as CountdownValue } from '../../domain/format';
import { spacing } from '../../theme/tokens';
import { Text } from '../Text/Text';

const TEXT_VARIANTS = {
  row: { amount: 'sheetTitle', unit: 'captionStrong' },
  hero: { amount: 'countdown', unit: 'sheetTitle' },
} as const;

export interface CountdownProps {
  /** From `getCountdown`. Its `dayLabel` is for the caller to show. */
  value: CountdownValue;
  size?: 'row' | 'hero';
  color: string;
}

/** Returns the amount and its unit, if any: "6" and "min", or "7:12" and "AM". */
function splitCountdown(value: CountdownValue): string[] {
  switch (value.kind) {
    case 'now':
      return ['Now'];
    case 'minutes':
      return [String(value.minuteCount), 'min'];
    case 'clock':
      return value.clockTime.split(' ');
  }
}

/** "Now", "6 min" or a clock time. Give the enclosing element a label from `formatSpokenTime`. */
export function Countdown({ value, size = 'row', color }: CountdownProps): ReactElement {
  const [amount, unit] = splitCountdown(value);
  const variants = TEXT_VARIANTS[size];
  return (
    <View style={[styles.line, styles[size]]}>
      <Text variant={variants.amount} style={{ color }}>
        {amount}
      </Text>
      {unit !== undefined && (
        <Text variant={variants.unit} style={{ color }}>
          {unit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline' },
  row: { columnGap: 2 },
  hero: { flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.xs + 2 },
});
