import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { DepartureRow } from '../../components/DepartureRow/DepartureRow';
import { IconButton } from '../../components/IconButton/IconButton';
import type { RowPosition } from '../../components/ListRow/rowPosition';
import { toIsoDate } from '../../domain/dates';
import type { Departure } from '../../domain/departures';
import { findRide } from '../../domain/directTrips';
import { formatClockTime, formatRelativeDate } from '../../domain/format';
import type { Network } from '../../domain/network';
import { getFireInstant } from '../../domain/reminders/leadTime';
import { findReminder } from '../../domain/reminders/reminder';
import { getDepartureHint } from '../../domain/stopBoard';
import { useReminders } from '../../hooks/useReminders';
import { useSettings } from '../../hooks/useSettings';
import { getTripParams } from '../../navigation/tripParams';

export interface BoardRowProps {
  network: Network;
  departure: Departure;
  now: Date;
  position: RowPosition;
  /** The stop whose arrival time the row shows. */
  destinationId?: string;
  onPressBell(): void;
}

/** A departure that opens its trip, with the bell for its reminder. */
export function BoardRow({
  network,
  destinationId,
  onPressBell,
  ...rowProps
}: BoardRowProps): ReactElement {
  const navigation = useNavigation();
  const { use24h } = useSettings();
  const { departure, now } = rowProps;
  const reminder = findReminder(useReminders(), departure);
  // The first or last bus of a line need not be the first or last to the destination.
  const hint = destinationId ? undefined : getDepartureHint(network, departure, now);
  const dayLabel = formatRelativeDate(toIsoDate(new Date(departure.departsAt)), now);
  const busName = `the ${formatClockTime(departure.departsAt, use24h)} ${departure.route.name}, ${dayLabel}`;
  return (
    <DepartureRow
      {...rowProps}
      stops={network.stops}
      ride={destinationId ? findRide(network.holidays, departure, destinationId) : undefined}
      detail={
        reminder
          ? `reminder ${formatClockTime(getFireInstant(departure, reminder.leadMin), use24h)}`
          : hint
      }
      showsDay={false}
      action={
        <IconButton
          icon={reminder ? BellRing : Bell}
          variant={reminder ? 'tonal' : 'plain'}
          aria-label={`${reminder ? 'Edit' : 'Set'} reminder for ${busName}`}
          onPress={onPressBell}
        />
      }
      onPress={() => navigation.navigate('RouteDetail', getTripParams(departure))}
    />
  );
}
