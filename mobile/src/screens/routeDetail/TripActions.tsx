import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { LiveButton } from '../../components/LiveButton/LiveButton';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { getDepartureStopId, type Departure } from '../../domain/departures';
import { formatClockTime, joinDetails } from '../../domain/format';
import type { IsoDate } from '../../domain/model';
import { getStopName, type Network } from '../../domain/network';
import { findReminder } from '../../domain/reminders/reminder';
import { suggestBoardingDeparture } from '../../domain/tripRuns';
import { useReminders } from '../../hooks/useReminders';
import { useSettings } from '../../hooks/useSettings';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { TimetableButton } from './TimetableButton';

/** An open sheet keeps its trip while the selection follows the clock. */
interface OpenSheet {
  kind: 'reminder' | 'stops';
  departure: Departure;
  departures: readonly Departure[];
}

export interface TripActionsProps {
  network: Network;
  /** The remaining times of the selected trip's next run. */
  departures: readonly Departure[];
  /** The stop that the user came from. */
  initialStopIndex?: number;
  /** Absent for today's timetable. */
  timetableDate?: IsoDate;
}

/**
 * "Timetable", then "Remind" and "Live" for the stop that the user chose, has a reminder at, or
 * likely boards at.
 */
export function TripActions({
  network,
  departures,
  initialStopIndex,
  timetableDate,
}: TripActionsProps): ReactElement | null {
  const { use24h } = useSettings();
  const reminders = useReminders();
  const [chosenStopIndex, setChosenStopIndex] = useState(initialStopIndex);
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = (): void => setSheet(undefined);
  const departure =
    departures.find(({ stopIndex }) => stopIndex === chosenStopIndex) ??
    departures.find(candidate => findReminder(reminders, candidate)) ??
    suggestBoardingDeparture(network.favorites, departures);
  if (!departure) {
    return null;
  }

  const hasReminder = findReminder(reminders, departure) !== undefined;
  return (
    <>
      <ButtonRow isCompact>
        <TimetableButton routeId={departure.route.id} date={timetableDate} />
        <Button
          label={hasReminder ? 'Reminder' : 'Remind'}
          aria-label={hasReminder ? 'Edit reminder' : undefined}
          icon={hasReminder ? BellRing : Bell}
          variant="tonal"
          size="medium"
          onPress={() => setSheet({ kind: 'reminder', departure, departures })}
        />
        <LiveButton departure={departure} variant="bar" />
      </ButtonRow>
      {sheet?.kind === 'reminder' && (
        <ReminderSheet
          departure={sheet.departure}
          onChangeStop={() => setSheet({ ...sheet, kind: 'stops' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'stops' && (
        <OptionSheet
          title="Your stop"
          options={sheet.departures.map(value => ({
            value,
            label: getStopName(network.stops, getDepartureStopId(value)),
            description: joinDetails(
              value.isArrival && 'Arrives',
              formatClockTime(value.departsAt, use24h),
            ),
          }))}
          selectedValue={sheet.departure}
          onSelect={chosen => {
            setChosenStopIndex(chosen.stopIndex);
            setSheet({ ...sheet, kind: 'reminder', departure: chosen });
          }}
          onClose={() => setSheet({ ...sheet, kind: 'reminder' })}
        />
      )}
    </>
  );
}
