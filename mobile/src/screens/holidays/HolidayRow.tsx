import { format } from 'date-fns/format';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListRow } from '../../components/ListRow/ListRow';
import type { RowPosition } from '../../components/ListRow/rowPosition';
import { Tag } from '../../components/Tag/Tag';
import { Text } from '../../components/Text/Text';
import { countRangeDays, toLocalDate } from '../../domain/dates';
import { formatDateRange } from '../../domain/dateText';
import { formatCount } from '../../domain/format';
import type { HolidayRange } from '../../domain/holidays';
import type { IsoDate } from '../../domain/model';
import { radii, spacing } from '../../theme/tokens';
import { TONE_COLORS } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';

interface HolidayRowProps {
  range: HolidayRange;
  today: IsoDate;
  position: RowPosition;
  onEdit(): void;
  onDelete(): void;
}

export function HolidayRow({
  range,
  today,
  position,
  onEdit,
  onDelete,
}: HolidayRowProps): ReactElement {
  const { colors } = useTheme();
  const isPast = range.endDate < today;
  const { background, content } = TONE_COLORS[isPast ? 'neutral' : 'accent'];
  const startDate = toLocalDate(range.startDate);
  const dateText = formatDateRange(range, today);
  const dayCount = countRangeDays(range);
  // No-break spaces keep the count and its unit on one line.
  const lengthText = formatCount(dayCount, 'day').replace(' ', '\u00a0');
  const labelledSubtitle = dayCount > 1 ? `${dateText} · ${lengthText}` : dateText;
  return (
    <ListRow
      isNamedByContent
      title={range.label ?? dateText}
      subtitle={range.label ? labelledSubtitle : lengthText}
      position={position}
      leading={
        <View aria-hidden style={[styles.dateTile, { backgroundColor: colors[background] }]}>
          <Text variant="badgeLarge" color={content}>
            {format(startDate, 'd')}
          </Text>
          <Text variant="meta" color={content} maxFontSizeMultiplier={1.2}>
            {format(startDate, 'MMM')}
          </Text>
        </View>
      }
      trailing={!isPast && range.startDate <= today && <Tag label="Today" />}
      action={
        <IconButton
          icon={Trash}
          variant="plain"
          aria-label={`Delete ${range.label ?? dateText}`}
          onPress={onDelete}
        />
      }
      onPress={onEdit}
    />
  );
}

const styles = StyleSheet.create({
  dateTile: {
    width: 46,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
