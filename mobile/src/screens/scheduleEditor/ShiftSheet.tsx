import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { Sheet } from '../../components/Sheet/Sheet';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { TextField } from '../../components/TextField/TextField';
import { formatCount, formatServiceTime } from '../../domain/format';
import type { Trip } from '../../domain/model';
import { findShiftError, shiftTrip } from '../../domain/scheduleEdits';
import { getStartMinutes } from '../../domain/trips';
import { useSettings } from '../../hooks/useSettings';

const DIRECTIONS = [
  { value: -1, label: 'Earlier' },
  { value: 1, label: 'Later' },
];

interface ShiftFormProps {
  trips: readonly Trip[];
  onSubmit(trips: Trip[]): void;
}

interface ShiftSheetProps extends ShiftFormProps {
  onClose(): void;
}

export function ShiftSheet({ onClose, ...formProps }: ShiftSheetProps): ReactElement {
  return (
    <Sheet title="Shift all trips" onClose={onClose}>
      <ShiftForm {...formProps} />
    </Sheet>
  );
}

function ShiftForm({ trips, onSubmit }: ShiftFormProps): ReactElement {
  const { use24h } = useSettings();
  const [direction, setDirection] = useState(1);
  const [minutesText, setMinutesText] = useState('5');
  const minuteCount = direction * Number(minutesText);
  const error = findShiftError(trips, minuteCount);
  const firstStart = Math.min(...trips.map(getStartMinutes));
  return (
    <>
      <SegmentedControl
        aria-label="Direction"
        segments={DIRECTIONS}
        value={direction}
        onChange={setDirection}
      />
      <TextField
        label="Minutes"
        variant="mono"
        inputMode="numeric"
        selectTextOnFocus
        value={minutesText}
        error={error}
        hint={`The first trip will start at ${formatServiceTime(firstStart + minuteCount, use24h)}.`}
        onChangeText={setMinutesText}
      />
      <Button
        label={`Shift ${formatCount(trips.length, 'trip')}`}
        isDisabled={Boolean(error)}
        onPress={() => onSubmit(trips.map(trip => shiftTrip(trip, minuteCount)))}
      />
    </>
  );
}
