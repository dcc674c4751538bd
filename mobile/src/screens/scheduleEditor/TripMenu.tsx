import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { formatCount, formatServiceTime } from '../../domain/format';
import type { Trip } from '../../domain/model';
import { getStartMinutes, listTimes } from '../../domain/trips';
import { useDialog } from '../../hooks/useDialog';
import { useSettings } from '../../hooks/useSettings';

interface TripMenuProps {
  trip: Trip;
  tripName: string;
  onEdit(): void;
  onDuplicate(): void;
  /** Called once the user has confirmed. */
  onDelete(): void;
  onClose(): void;
}

export function TripMenu({
  trip,
  tripName,
  onEdit,
  onDuplicate,
  onDelete,
  onClose,
}: TripMenuProps): ReactElement {
  const dialog = useDialog();
  const startText = formatServiceTime(getStartMinutes(trip), useSettings().use24h);

  async function confirmDeletion(): Promise<void> {
    const timeCount = listTimes(trip.stopMinutes).length;
    const isConfirmed = await dialog.confirm({
      title: `Delete the ${startText} trip?`,
      message: `Its ${formatCount(timeCount, 'time')} will be lost when you save.`,
      confirmLabel: 'Delete trip',
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete();
    }
  }

  return (
    <OptionSheet<() => void>
      title={tripName}
      subtitle={`Starts ${startText}`}
      options={[
        { value: onEdit, label: 'Change start or days', icon: Clock },
        { value: onDuplicate, label: 'Duplicate trip', icon: Copy },
        { value: confirmDeletion, label: 'Delete trip', icon: Trash, isDestructive: true },
      ]}
      onSelect={runAction => runAction()}
      onClose={onClose}
    />
  );
}
