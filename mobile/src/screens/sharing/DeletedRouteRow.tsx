import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { ListRow } from '../../components/ListRow/ListRow';
import type { RowPosition } from '../../components/ListRow/rowPosition';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { toIsoDate } from '../../domain/dates';
import { formatClockTime, formatCount, formatRelativeDate } from '../../domain/format';
import { useSettings } from '../../hooks/useSettings';
import {
  countDaysLeft,
  type DeletedRoute,
  type DeletionReason,
} from '../../store/deletedRoutesStore';

const REASON_LABELS: Record<DeletionReason, string> = {
  deleted: 'deleted',
  replaced: 'replaced',
  conflict: 'overwritten by sync',
};

export interface DeletedRouteRowProps {
  entry: DeletedRoute;
  now: Date;
  position: RowPosition;
  onRestore(): void;
  onDelete(): void;
}

export function DeletedRouteRow({
  entry,
  now,
  position,
  onRestore,
  onDelete,
}: DeletedRouteRowProps): ReactElement {
  const { use24h } = useSettings();
  const deletedAt = new Date(entry.deletedAt);
  const date = formatRelativeDate(toIsoDate(deletedAt), now);
  const time = formatClockTime(deletedAt.getTime(), use24h);
  const daysLeft = formatCount(countDaysLeft(entry, now), 'day');
  return (
    <ListRow
      title={entry.name}
      subtitle={`${daysLeft} left · ${REASON_LABELS[entry.reason]} ${date}, ${time}`}
      position={position}
      leading={<RouteBadge route={entry} />}
    >
      <ButtonRow>
        <Button
          label="Delete"
          aria-label={`Delete ${entry.name} for good`}
          variant="outline"
          size="medium"
          onPress={onDelete}
        />
        <Button
          label="Restore"
          aria-label={`Restore ${entry.name}`}
          icon={RotateCcw}
          variant="tonal"
          size="medium"
          onPress={onRestore}
        />
      </ButtonRow>
    </ListRow>
  );
}
