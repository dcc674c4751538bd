import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconComponent } from '../Icon/Icon';
import { Pressable } from '../Pressable/Pressable';
import { MAX_FONT_SCALE } from '../Text/Text';
import { TextInput } from '../TextInput/TextInput';

const INPUT_WIDTH = 48;

export interface StepperProps {
  /** Labels the input. The buttons are "Decrease <label>" and "Increase <label>". */
  'aria-label': string;
  value: number;
  onChange(value: number): void;
  /**
   * Called when the text becomes empty or less than `min`. With it, that text stays after a blur,
   * for the owner to show an error; without it, a blur restores `value`.
   */
  onIncomplete?(): void;
  min?: number;
  max: number;
  step?: number;
  /** Shown before the number, such as "+" for an offset. */
  prefix?: string;
}

/** A non-negative integer that the user steps or types. `onChange` receives values in range. */
export function Stepper({
  'aria-label': ariaLabel,
  value,
  onChange,
  onIncomplete,
  min = 0,
  max,
  step = 1,
  prefix = '',
}: StepperProps): ReactElement {
  const { fontScale } = useWindowLayout();
  // Text that is not a value yet: empty, or the first digits of a number of at least `min`.
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  const clampValue = (nextValue: number): number => Math.min(max, Math.max(min, nextValue));

  function commitValue(nextValue: number): void {
    setIncompleteText(null);
    onChange(clampValue(nextValue));
  }

  /** A screen reader's focus is on the button, so it would not speak the input's new value. */
  function stepValue(difference: number): void {
    commitValue(value + difference);
    AccessibilityInfo.announceForAccessibility(String(clampValue(value + difference)));
  }

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    if (digits === '' || Number(digits) < min) {
      setIncompleteText(digits);
      onIncomplete?.();
    } else {
      commitValue(Number(digits));
    }
  }

  return (
    <View style={styles.stepper}>
      <StepButton
        icon={Minus}
        aria-label={`Decrease ${ariaLabel}`}
        isDisabled={value <= min}
        onPress={() => stepValue(-step)}
      />
      <TextInput
        aria-label={ariaLabel}
        variant="mono"
        inputMode="numeric"
        selectTextOnFocus
        value={incompleteText ?? `${prefix}${value}`}
        onChangeText={handleChangeText}
        onBlur={onIncomplete ? undefined : () => setIncompleteText(null)}
        style={[styles.input, { width: INPUT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }]}
      />
      <StepButton
        icon={Plus}
        aria-label={`Increase ${ariaLabel}`}
        isDisabled={value >= max}
        onPress={() => stepValue(step)}
      />
    </View>
  );
}

interface StepButtonProps {
  icon: IconComponent;
  'aria-label': string;
  isDisabled: boolean;
  onPress(): void;
}

function StepButton({ icon, ...pressableProps }: StepButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable {...pressableProps} feedback="fade" style={styles.target}>
      <View style={[styles.circle, { backgroundColor: colors.accentSurface }]}>
        <Icon icon={icon} color="accentText" size={18} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: { minWidth: INPUT_WIDTH, minHeight: sizes.touchTarget, padding: 0, textAlign: 'center' },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 4 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
