import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { Sheet } from '../../components/Sheet/Sheet';
import { formatDuration, formatServiceTime, isNextDay } from '../../domain/format';
import { MINUTES_PER_DAY } from '../../domain/limits';
import type { Trip } from '../../domain/model';
import {
  continuePastMidnight,
  findTripConflict,
  findTripError,
  shiftTrip,
} from '../../domain/scheduleEdits';
import { getDurationMinutes, getStartMinutes } from '../../domain/trips';
import { useSettings } from '../../hooks/useSettings';
import { DaysOfWeekField } from './DaysOfWeekField';
import { SteppedTimeField } from './SteppedTimeField';
import { SwitchField } from './SwitchField';
import type { EditorProps } from './useScheduleEditor';

interface TripSheetProps extends EditorProps {
  title: string;
  submitLabel: string;
  /** An existing trip or a new one. All of its times move with its start. */
  trip: Trip;
  onSubmit(trip: Trip): void;
  onClose(): void;
}

/** Sets the start and the days of a trip. */
export function TripSheet({
  editor,
  title,
  submitLabel,
  trip,
  onSubmit,
  onClose,
}: TripSheetProps): ReactElement {
  const { use24h } = useSettings();
  const initialStart = getStartMinutes(trip);
  const [start, setStart] = useState(initialStart);
  const [daysOfWeek, setDaysOfWeek] = useState(trip.daysOfWeek);

  const editedTrip = { ...shiftTrip(trip, start - initialStart), daysOfWeek };
  const error = findTripError(editedTrip)?.message ?? findTripConflict(editor.trips, editedTrip);
  const duration = getDurationMinutes(trip);

  return (
    <Sheet
      title={title}
      subtitle={`${formatDuration(duration)} · ends ${formatServiceTime(start + duration, use24h)}`}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          isDisabled={Boolean(error)}
          onPress={() => onSubmit(editedTrip)}
        />
      }
    >
      <SteppedTimeField
        label="Start"
        value={start}
        error={error}
        onChange={minutes => setStart(continuePastMidnight(minutes, start))}
      />
      <SwitchField
        label="Starts next day"
        value={isNextDay(start)}
        onChange={value => setStart((start % MINUTES_PER_DAY) + (value ? MINUTES_PER_DAY : 0))}
      />
      <DaysOfWeekField dayType={editor.dayType} value={daysOfWeek} onChange={setDaysOfWeek} />
    </Sheet>
  );
}
