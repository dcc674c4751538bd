import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet/OptionSheet';
import type { Departure } from '../../domain/departures';
import { formatMinutes } from '../../domain/format';
import { getStopName } from '../../domain/network';
import type { Reminder } from '../../domain/reminders/reminder';
import { listReplacements } from '../../domain/reminders/reminderList';
import { formatDayAndTime } from '../../domain/reminders/reminderText';
import { useSettings } from '../../hooks/useSettings';
import type { NoticeProps } from './ReminderNotices';

export interface ReplacementSheetProps extends NoticeProps {
  reminder: Reminder;
  onSelect(departure: Departure): void;
  onDelete(): void;
  onClose(): void;
}

/** Offers the nearest buses to a reminder whose own bus no longer runs. */
export function ReplacementSheet({
  network,
  now,
  reminder,
  onSelect,
  onDelete,
  onClose,
}: ReplacementSheetProps): ReactElement {
  const navigation = useNavigation();
  const { use24h } = useSettings();
  const stopName = getStopName(network.stops, reminder.stopId);
  const options: SheetOption<() => void>[] = [
    ...listReplacements(network, reminder, now).map(departure => ({
      label: `Move to ${formatMinutes(departure.minutes, use24h)}`,
      description: `next: ${formatDayAndTime(departure.departsAt, now, use24h)}`,
      icon: Bus,
      value: () => onSelect(departure),
    })),
    {
      label: 'See all buses at this stop',
      icon: Clock,
      value: () => navigation.navigate('StopDetail', { stopId: reminder.stopId }),
    },
    { label: 'Delete reminder', icon: Trash, isDestructive: true, value: onDelete },
  ];
  return (
    <OptionSheet
      title="Needs attention"
      subtitle={`no ${formatMinutes(reminder.minutes, use24h)} bus at ${stopName}`}
      options={options}
      onSelect={runAction => runAction()}
      onClose={onClose}
    />
  );
}
