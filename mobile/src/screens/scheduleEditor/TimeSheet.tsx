import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { isNextDay } from '../../domain/format';
import type { Trip } from '../../domain/model';
import { findTimeError, moveTripTime, setTripTime } from '../../domain/scheduleEdits';
import { getStartMinutes, listTimes } from '../../domain/trips';
import { SteppedTimeField } from './SteppedTimeField';
import { SwitchField } from './SwitchField';

interface TimeSheetProps {
  trip: Trip;
  tripName: string;
  stopIndex: number;
  stopName: string;
  onSubmit(trip: Trip): void;
  onClose(): void;
}

/** Changes or clears one time of a trip. */
export function TimeSheet({
  trip,
  tripName,
  stopIndex,
  stopName,
  onSubmit,
  onClose,
}: TimeSheetProps): ReactElement {
  const savedMinutes = trip.stopMinutes[stopIndex] ?? null;
  const [minutes, setMinutes] = useState(
    savedMinutes ?? listTimes(trip.stopMinutes.slice(0, stopIndex)).at(-1) ?? getStartMinutes(trip),
  );
  const [movesLaterStops, setMovesLaterStops] = useState(false);

  const editedTrip = (movesLaterStops ? moveTripTime : setTripTime)(trip, stopIndex, minutes);
  const error = findTimeError(editedTrip, stopIndex);
  const isServed = savedMinutes !== null;
  const hasLaterTimes = listTimes(trip.stopMinutes.slice(stopIndex + 1)).length > 0;
  const canSkip = isServed && listTimes(trip.stopMinutes).length > 1;

  return (
    <Sheet
      title={stopName}
      subtitle={isServed ? tripName : `${tripName} skips this stop`}
      onClose={onClose}
      footer={
        <ButtonRow>
          {canSkip && (
            <Button
              label="Skip this stop"
              variant="outline"
              onPress={() => onSubmit(setTripTime(trip, stopIndex, null))}
            />
          )}
          <Button
            label="Set time"
            isDisabled={Boolean(error)}
            onPress={() => onSubmit(editedTrip)}
          />
        </ButtonRow>
      }
    >
      <SteppedTimeField
        label="Time"
        value={minutes}
        error={error}
        hint={isNextDay(editedTrip.stopMinutes[stopIndex] ?? 0) ? 'On the next day' : undefined}
        onChange={setMinutes}
      />
      {isServed && hasLaterTimes && (
        <SwitchField
          label="Move later stops too"
          value={movesLaterStops}
          onChange={setMovesLaterStops}
        />
      )}
    </Sheet>
  );
}
