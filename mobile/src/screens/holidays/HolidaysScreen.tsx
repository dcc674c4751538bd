import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AdDock, AdSpacer } from '../../components/AdDock/AdDock';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconButton } from '../../components/IconButton/IconButton';
import { getRowPosition, type RowPosition } from '../../components/ListRow/rowPosition';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { Text } from '../../components/Text/Text';
import { VirtualList } from '../../components/VirtualList/VirtualList';
import { listDates, toIsoDate } from '../../domain/dates';
import { formatDateRange } from '../../domain/dateText';
import { formatCount, joinDetails } from '../../domain/format';
import { groupHolidays, type HolidayRange } from '../../domain/holidays';
import { useAppStores } from '../../hooks/useAppStores';
import { useDialog } from '../../hooks/useDialog';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { useSaveAction } from '../../hooks/useSaveAction';
import { spacing } from '../../theme/tokens';
import { HolidayRow } from './HolidayRow';
import { HolidaySheet } from './HolidaySheet';

const EXPLANATION =
  'On a holiday, each route runs its Holiday schedule. A route without one has no service that day.';

/** A section's title, or one of its rows. */
type ListItem = string | { range: HolidayRange; position: RowPosition };

function buildSection(title: string, ranges: readonly HolidayRange[]): ListItem[] {
  const rows = ranges.map((range, index) => ({
    range,
    position: getRowPosition(index, ranges.length),
  }));
  return rows.length > 0 ? [title, ...rows] : [];
}

export function HolidaysScreen(): ReactElement {
  const { actions } = useAppStores();
  const { holidays } = useNetwork();
  const today = toIsoDate(useNow());
  const dialog = useDialog();
  const runSaveAction = useSaveAction();
  const contentStyle = useListContentStyle();
  const [sheet, setSheet] = useState<{ editedRange?: HolidayRange } | null>(null);

  const items = useMemo(() => {
    const ranges = groupHolidays(holidays.values());
    const upcomingRanges = ranges.filter(range => range.endDate >= today);
    const pastRanges = ranges.filter(range => range.endDate < today).reverse();
    return [...buildSection('Upcoming', upcomingRanges), ...buildSection('Past', pastRanges)];
  }, [holidays, today]);

  async function deleteRange(range: HolidayRange): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: range.label ? `Delete “${range.label}”?` : 'Delete this holiday?',
      message: `Routes will run their usual schedules on ${formatDateRange(range, today)}.`,
      confirmLabel: 'Delete holiday',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runSaveAction(() => actions.saveHolidays([], listDates(range)));
    }
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return typeof item === 'string' ? (
      <SectionLabel placement="list">{item}</SectionLabel>
    ) : (
      <HolidayRow
        {...item}
        today={today}
        onEdit={() => setSheet({ editedRange: item.range })}
        onDelete={() => deleteRange(item.range)}
      />
    );
  }

  const openNewHoliday = (): void => setSheet({});
  return (
    <>
      {items.length === 0 ? (
        <Screen header={<ScreenHeader title="Holidays" leading="back" />}>
          <EmptyState icon={CalendarDays} title="No holidays yet" message={EXPLANATION}>
            <Button label="Add holiday" icon={Plus} onPress={openNewHoliday} />
          </EmptyState>
        </Screen>
      ) : (
        <Screen
          layout="fixed"
          header={
            <ScreenHeader
              title="Holidays"
              subtitle={joinDetails(formatCount(holidays.size, 'day'), 'all routes')}
              leading="back"
              actions={
                <IconButton
                  icon={Plus}
                  aria-label="Add holiday"
                  variant="primary"
                  onPress={openNewHoliday}
                />
              }
            />
          }
        >
          <VirtualList
            data={items}
            renderItem={renderItem}
            keyExtractor={item => (typeof item === 'string' ? item : item.range.startDate)}
            getItemType={item => typeof item}
            contentContainerStyle={contentStyle}
            ListFooterComponent={ListFooter}
          />
          <AdDock />
        </Screen>
      )}
      {sheet && <HolidaySheet {...sheet} today={today} onClose={() => setSheet(null)} />}
    </>
  );
}

function ListFooter(): ReactElement {
  return (
    <>
      <Text variant="caption" color="textSecondary" style={styles.explanation}>
        {EXPLANATION}
      </Text>
      <AdSpacer />
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingTop: spacing.md, paddingHorizontal: 6 },
});
