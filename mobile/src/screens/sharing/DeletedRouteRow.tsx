import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import type { RowPosition } from '../../components/ListRow/rowPosition';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { toIsoDate } from '../../domain/dates';
import {
  formatClockTime,
  formatCoordinate,
  formatCount,
  formatRelativeDate,
  joinDetails,
} from '../../domain/format';
import { useSettings } from '../../hooks/useSettings';
import type { DeletedEntry, DeletionReason } from '../../store/archive';
import { countDaysLeft } from '../../store/deletedRoutesStore';

const REASON_LABELS: Record<DeletionReason, string> = {
  deleted: 'deleted',
  replaced: 'replaced',
  conflict: 'overwritten by sync',
};

export interface DeletedRouteRowProps {
  entry: DeletedEntry;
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
      description={
        entry.kind === 'stop'
          ? joinDetails('Stop', formatCoordinate(entry.stop), entry.stop.note)
          : undefined
      }
      subtitle={`${daysLeft} left · ${REASON_LABELS[entry.reason]} ${date}, ${time}`}
      position={position}
      leading={
        entry.kind === 'route' ? (
          <RouteBadge route={entry} />
        ) : (
          <IconTile icon={MapPin} tone="neutral" />
        )
      }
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
