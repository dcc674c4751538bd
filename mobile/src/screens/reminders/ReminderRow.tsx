import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListRow } from '../../components/ListRow/ListRow';
import type { RowPosition } from '../../components/ListRow/rowPosition';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { formatDate, formatDirection, formatMinutes, joinDetails } from '../../domain/format';
import type { IsoDate } from '../../domain/model';
import { getStopName, type Network } from '../../domain/network';
import type { ReminderEntry } from '../../domain/reminders/reminderList';
import { formatRepeatDays } from '../../domain/reminders/reminderText';
import { describeServiceRanges } from '../../domain/serviceRanges';
import { useSettings } from '../../hooks/useSettings';

export interface ReminderRowProps {
  entry: ReminderEntry;
  stops: Network['stops'];
  today: IsoDate;
  position: RowPosition;
  onPress(): void;
  onDelete(): void;
}

export function ReminderRow({
  entry,
  stops,
  today,
  onDelete,
  ...rowProps
}: ReminderRowProps): ReactElement {
  const { use24h } = useSettings();
  const { reminder, route, departure } = entry;
  const clockTime = formatMinutes(reminder.minutes, use24h);
  const stopName = getStopName(stops, reminder.stopId);
  return (
    <ListRow
      {...rowProps}
      isNamedByContent
      title={joinDetails(clockTime, stopName)}
      description={joinDetails(
        route.name,
        formatDirection(stops, route, departure?.trip, departure?.stopIndex),
      )}
      subtitle={joinDetails(
        `${reminder.leadMin} min before`,
        reminder.repeat ? formatRepeatDays(reminder.dayType, reminder.daysOfWeek) : 'once',
        reminder.repeat && describeServiceRanges(route, today),
        !reminder.repeat && !departure && formatDate(reminder.serviceDate),
      )}
      leading={<RouteBadge route={route} />}
      accessibilityHint={departure ? 'Edits the reminder' : 'Needs attention. Chooses another bus'}
      action={
        <IconButton
          icon={Trash}
          variant="plain"
          aria-label={`Delete the ${clockTime} reminder at ${stopName}`}
          onPress={onDelete}
        />
      }
    />
  );
}
