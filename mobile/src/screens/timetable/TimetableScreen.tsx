import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen/DeletedRecordScreen';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { Text } from '../../components/Text/Text';
import { toIsoDate } from '../../domain/dates';
import {
  DAY_TYPE_LABELS,
  formatCount,
  formatDirection,
  formatMinutes,
  joinDetails,
} from '../../domain/format';
import { describeServiceRanges } from '../../domain/serviceRanges';
import { buildTimetableDay, getCurrentServiceDate } from '../../domain/timetableDay';
import { getStartMinutes } from '../../domain/trips';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { useSettings } from '../../hooks/useSettings';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { DateStepper } from './DateStepper';
import { DayGrid } from './DayGrid';
import { NoServiceDay } from './NoServiceDay';
import { TimetableMenu } from './TimetableMenu';

/** Leaves the grid most of the height at large text sizes. */
const MAX_SUMMARY_FONT_SCALE = 1.3;

export function TimetableScreen({
  route: { params },
}: StackScreenProps<'Timetable'>): ReactElement {
  const network = useFocusedValue(useNetwork());
  const now = useFocusedValue(useNow());
  const { use24h } = useSettings();
  const contentStyle = useListContentStyle();
  const [chosenDate, setChosenDate] = useState(params.date);
  const route = network.routes.get(params.routeId);
  if (!route) {
    return <DeletedRecordScreen kind="route" />;
  }

  const today = toIsoDate(now);
  const currentDate = getCurrentServiceDate(network, route, now);
  const date = chosenDate && chosenDate > currentDate ? chosenDate : currentDate;
  const timetable = buildTimetableDay(network, route, date, now);
  const { day, trips, nextTrip, noService } = timetable;
  const summary = joinDetails(
    network.holidays.get(date)?.label ?? DAY_TYPE_LABELS[day.dayType],
    trips.length > 0 && formatCount(trips.length, 'trip'),
    nextTrip && `next ${formatMinutes(getStartMinutes(nextTrip), use24h)}`,
  );
  const datesText = describeServiceRanges(route, today);

  const header = (
    <ScreenHeader
      title="Timetable"
      subtitle={route.name}
      leading="back"
      actions={<TimetableMenu route={route} dayType={day.dayType} />}
    />
  );
  return (
    <Screen layout="fixed" header={header}>
      <View style={[styles.content, contentStyle]}>
        <DateStepper
          value={date}
          minimumDate={currentDate}
          today={today}
          onChange={setChosenDate}
        />
        <View accessible aria-live="polite" style={styles.summary}>
          <RouteBadge route={route} />
          <View style={styles.texts}>
            <Text
              variant="rowTitle"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}
            >
              {formatDirection(network.stops, route)}
            </Text>
            <Text variant="meta" color="textMuted" maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}>
              {[summary, datesText].filter(Boolean).join('\n')}
            </Text>
          </View>
        </View>
        {noService ? (
          <NoServiceDay
            route={route}
            dayType={day.dayType}
            noService={noService}
            onSelectDate={setChosenDate}
          />
        ) : (
          <DayGrid route={route} stops={network.stops} timetable={timetable} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 6 },
  texts: { flex: 1 },
});
