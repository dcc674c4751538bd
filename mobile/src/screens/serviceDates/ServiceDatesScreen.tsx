import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen/DeletedRecordScreen';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { getRowPosition } from '../../components/ListRow/rowPosition';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { VirtualList } from '../../components/VirtualList/VirtualList';
import { toIsoDate } from '../../domain/dates';
import { formatCount } from '../../domain/format';
import type { DateRange, Route } from '../../domain/model';
import { ALL_YEAR_LABEL, formatShortRange, listServiceRanges } from '../../domain/serviceRanges';
import { useDialog } from '../../hooks/useDialog';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { useSaveServiceRanges } from '../../hooks/useSaveServiceRanges';
import type { StackScreenProps } from '../../navigation/types';
import { CopyDatesSheet } from './CopyDatesSheet';
import { PeriodRow } from './PeriodRow';
import { PeriodSheet } from './PeriodSheet';

type OpenSheet = { kind: 'period'; editedRange?: DateRange } | { kind: 'copy' };

export function ServiceDatesScreen({
  route: { params },
}: StackScreenProps<'ServiceDates'>): ReactElement {
  const { routes } = useNetwork();
  const route = routes.get(params.routeId);
  return route ? (
    <ServiceDates route={route} hasOtherRoutes={routes.size > 1} />
  ) : (
    <DeletedRecordScreen kind="route" />
  );
}

interface ServiceDatesProps {
  route: Route;
  hasOtherRoutes: boolean;
}

function ServiceDates({ route, hasOtherRoutes }: ServiceDatesProps): ReactElement {
  const today = toIsoDate(useNow());
  const dialog = useDialog();
  const saveServiceRanges = useSaveServiceRanges();
  const contentStyle = useListContentStyle({ hasFooter: true });
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = (): void => setSheet(undefined);
  const ranges = listServiceRanges(route);
  const isEmpty = ranges.length === 0;

  async function deleteRange(range: DateRange): Promise<void> {
    const otherRanges = ranges.filter(item => item !== range);
    const isConfirmed = await dialog.confirm({
      title: `Delete ${formatShortRange(range, today)}?`,
      message:
        otherRanges.length > 0
          ? `${route.name} will not run on these dates.`
          : `This is the only period, so ${route.name} will run all year.`,
      confirmLabel: 'Delete period',
      isDestructive: true,
    });
    if (isConfirmed) {
      saveServiceRanges([route.id], otherRanges);
    }
  }

  const addButton = (
    <Button label="Add period" icon={Plus} onPress={() => setSheet({ kind: 'period' })} />
  );
  const footer = (
    <>
      {hasOtherRoutes && (
        <Button
          label="Copy to other routes"
          icon={Copy}
          variant="tonal"
          onPress={() => setSheet({ kind: 'copy' })}
        />
      )}
      {addButton}
    </>
  );
  const listHeader = (
    <>
      {ranges.every(range => range.endDate < today) ? (
        <Banner
          variant="warning"
          title="Every period has ended"
          message="The route has no service until you add another."
        />
      ) : (
        <Banner
          title="Runs only in these periods"
          message="Departures, reminders and widgets skip all other dates."
        />
      )}
      <SectionLabel placement="list">{formatCount(ranges.length, 'period')}</SectionLabel>
    </>
  );

  return (
    <>
      <Screen
        header={<ScreenHeader title="Service dates" subtitle={route.name} leading="back" />}
        layout={isEmpty ? 'scroll' : 'fixed'}
        footer={!isEmpty && footer}
      >
        {isEmpty ? (
          <EmptyState
            icon={CalendarCheck}
            title={ALL_YEAR_LABEL}
            message="Add periods if this route runs only in school terms, for a season or during an event."
          >
            {addButton}
          </EmptyState>
        ) : (
          <VirtualList
            data={ranges}
            keyExtractor={range => range.startDate}
            renderItem={({ item, index }) => (
              <PeriodRow
                range={item}
                today={today}
                position={getRowPosition(index, ranges.length)}
                onPress={() => setSheet({ kind: 'period', editedRange: item })}
                onDelete={() => deleteRange(item)}
              />
            )}
            ListHeaderComponent={listHeader}
            contentContainerStyle={contentStyle}
          />
        )}
      </Screen>
      {sheet?.kind === 'period' && (
        <PeriodSheet
          route={route}
          editedRange={sheet.editedRange}
          today={today}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'copy' && (
        <CopyDatesSheet source={route} today={today} onClose={closeSheet} />
      )}
    </>
  );
}
