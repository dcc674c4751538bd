import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { formatDate } from '../../domain/format';
import type { DayType, IsoDate, Route } from '../../domain/model';
import type { NoServiceOnDate } from '../../domain/serviceStatus';
import { getSchedule } from '../../domain/trips';

export interface NoServiceDayProps {
  route: Route;
  dayType: DayType;
  noService: NoServiceOnDate;
  onSelectDate(date: IsoDate): void;
}

/** Leads to the next date with service, or else to the editor that can add one. */
export function NoServiceDay({
  route,
  dayType,
  noService: { title, nextService, nextDate },
  onSelectDate,
}: NoServiceDayProps): ReactElement {
  const navigation = useNavigation();
  const routeId = route.id;

  function renderButton(): ReactElement {
    if (nextDate) {
      return (
        <Button label={`Show ${formatDate(nextDate)}`} onPress={() => onSelectDate(nextDate)} />
      );
    }
    return route.serviceRanges && route.schedules.length > 0 ? (
      <Button
        label="Edit service dates"
        variant="tonal"
        onPress={() => navigation.navigate('ServiceDates', { routeId })}
      />
    ) : (
      <Button
        label={`${getSchedule(route, dayType) ? 'Edit' : 'Add'} ${dayType} schedule`}
        variant="tonal"
        onPress={() => navigation.navigate('ScheduleEditor', { routeId, dayType })}
      />
    );
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState icon={CalendarOff} tone="warning" title={title} message={nextService}>
        {renderButton()}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
