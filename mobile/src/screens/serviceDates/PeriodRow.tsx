import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton/IconButton';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow, type ListRowProps } from '../../components/ListRow/ListRow';
import { countRangeDays } from '../../domain/dates';
import { formatCount, joinDetails } from '../../domain/format';
import type { DateRange, IsoDate } from '../../domain/model';
import { formatShortRange } from '../../domain/serviceRanges';

export interface PeriodRowProps extends Pick<ListRowProps, 'position' | 'onPress'> {
  range: DateRange;
  today: IsoDate;
  onDelete(): void;
}

export function PeriodRow({ range, today, onDelete, ...rowProps }: PeriodRowProps): ReactElement {
  const title = formatShortRange(range, today);
  const isPast = range.endDate < today;
  return (
    <ListRow
      {...rowProps}
      title={title}
      titleColor={isPast ? 'textSecondary' : 'text'}
      subtitle={joinDetails(
        formatCount(countRangeDays(range), 'day'),
        isPast ? 'ended' : range.startDate <= today && 'now',
      )}
      leading={<IconTile icon={CalendarRange} tone={isPast ? 'neutral' : 'accent'} />}
      action={
        <IconButton
          icon={Trash}
          variant="plain"
          aria-label={`Delete ${title}`}
          onPress={onDelete}
        />
      }
    />
  );
}
