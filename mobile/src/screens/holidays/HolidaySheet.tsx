import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { DateField } from '../../components/DateField/DateField';
import { FieldError } from '../../components/FieldError/FieldError';
import { FieldRow } from '../../components/FieldRow/FieldRow';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { Sheet } from '../../components/Sheet/Sheet';
import { TextField } from '../../components/TextField/TextField';
import { countRangeDays, listDates, shiftDate } from '../../domain/dates';
import { findFieldError } from '../../domain/fields';
import { formatCount, joinDetails } from '../../domain/format';
import {
  countOverwrittenHolidays,
  findHolidayRangeError,
  listHolidays,
  type HolidayRange,
} from '../../domain/holidays';
import type { IsoDate } from '../../domain/model';
import { useAppStores } from '../../hooks/useAppStores';
import { useDialog } from '../../hooks/useDialog';
import { useNetwork } from '../../hooks/useNetwork';
import { useSaveAction } from '../../hooks/useSaveAction';

const LENGTH_SEGMENTS = [
  { value: false, label: 'One day' },
  { value: true, label: 'Several days' },
];

interface HolidaySheetProps {
  /** Absent for a new holiday, which starts on `today`. */
  editedRange?: HolidayRange;
  today: IsoDate;
  onClose(): void;
}

export function HolidaySheet({ editedRange, today, onClose }: HolidaySheetProps): ReactElement {
  const { actions } = useAppStores();
  const { holidays } = useNetwork();
  const dialog = useDialog();
  const runSaveAction = useSaveAction();
  const initialLabel = editedRange?.label ?? '';
  const [label, setLabel] = useState(initialLabel);
  const [startDate, setStartDate] = useState(editedRange?.startDate ?? today);
  const [endDate, setEndDate] = useState(editedRange?.endDate ?? today);
  const [isRange, setIsRange] = useState(startDate !== endDate);

  const range = { startDate, endDate: isRange ? endDate : startDate, label };
  const rangeError = findHolidayRangeError(range);
  const labelError = findFieldError('holidayLabel', label);
  const overwrittenCount = countOverwrittenHolidays(holidays.values(), range, editedRange);

  function changeStartDate(date: IsoDate): void {
    setStartDate(date);
    if (endDate < date) {
      setEndDate(shiftDate(date, Math.max(0, countRangeDays(range) - 1)));
    }
  }

  function changeIsRange(value: boolean): void {
    setIsRange(value);
    if (value && !isRange && (endDate <= startDate || !editedRange)) {
      setEndDate(shiftDate(startDate, 1));
    }
  }

  async function requestClose(): Promise<void> {
    const shouldClose =
      label === initialLabel ||
      (await dialog.confirm({
        title: 'Discard changes?',
        message: 'The label that you typed has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldClose) {
      onClose();
    }
  }

  function saveRange(): void {
    const replacedDates = editedRange && listDates(editedRange);
    void runSaveAction(() => actions.saveHolidays(listHolidays(range), replacedDates), onClose);
  }

  return (
    <Sheet
      title={editedRange ? 'Edit holiday' : 'Add holiday'}
      subtitle={joinDetails(!rangeError && formatCount(countRangeDays(range), 'day'), 'all routes')}
      onClose={requestClose}
      footer={
        <Button label="Save" isDisabled={Boolean(rangeError ?? labelError)} onPress={saveRange} />
      }
    >
      <SegmentedControl
        aria-label="Length"
        segments={LENGTH_SEGMENTS}
        value={isRange}
        onChange={changeIsRange}
      />
      <FieldRow>
        <DateField
          label={isRange ? 'First day' : 'Date'}
          value={startDate}
          onChange={changeStartDate}
        />
        {isRange && (
          <DateField
            label="Last day"
            value={endDate}
            minimumDate={startDate}
            isInvalid={Boolean(rangeError)}
            onChange={setEndDate}
          />
        )}
      </FieldRow>
      {rangeError && <FieldError message={rangeError} />}
      <LabelField initialValue={label} error={labelError} onChange={setLabel} />
      {!rangeError && overwrittenCount > 0 && (
        <Banner
          title={`${formatCount(overwrittenCount, 'day is', 'days are')} already marked`}
          message="Saving replaces the earlier label."
        />
      )}
    </Sheet>
  );
}

interface LabelFieldProps {
  initialValue: string;
  error?: string;
  onChange(text: string): void;
}

/** Holds its own text, because a sheet's children receive their props one commit late. */
function LabelField({ initialValue, error, onChange }: LabelFieldProps): ReactElement {
  const [text, setText] = useState(initialValue);
  return (
    <TextField
      label="Label (optional)"
      placeholder="Half term"
      returnKeyType="done"
      value={text}
      error={error}
      onChangeText={value => {
        setText(value);
        onChange(value);
      }}
    />
  );
}
