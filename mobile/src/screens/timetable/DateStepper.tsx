import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { DatePrompt } from '../../components/DateField/DatePrompt';
import { IconButton } from '../../components/IconButton/IconButton';
import { shiftDate } from '../../domain/dates';
import { formatDateWithYear } from '../../domain/dateText';
import { joinDetails } from '../../domain/format';
import type { IsoDate } from '../../domain/model';
import { spacing } from '../../theme/tokens';

export interface DateStepperProps {
  value: IsoDate;
  minimumDate: IsoDate;
  today: IsoDate;
  onChange(value: IsoDate): void;
}

/** The date, which opens the picker, between the buttons for the previous and the next day. */
export function DateStepper({ today, ...promptProps }: DateStepperProps): ReactElement {
  const { value, minimumDate, onChange } = promptProps;
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const label = joinDetails(value === today && 'Today', formatDateWithYear(value, today));
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        aria-label="Previous day"
        isDisabled={value <= minimumDate}
        onPress={() => onChange(shiftDate(value, -1))}
      />
      <Button
        label={label}
        aria-label={`Date, ${label}`}
        icon={CalendarDays}
        variant="outline"
        size="medium"
        onPress={() => setIsPromptOpen(true)}
        style={styles.date}
      />
      <IconButton
        icon={ChevronRight}
        aria-label="Next day"
        onPress={() => onChange(shiftDate(value, 1))}
      />
      {isPromptOpen && <DatePrompt {...promptProps} onClose={() => setIsPromptOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 2 },
  date: { flex: 1, paddingHorizontal: spacing.sm },
});
