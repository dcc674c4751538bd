import { useNavigation } from '@react-navigation/native';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import { NoServiceNotice } from '../../components/NoServiceNotice/NoServiceNotice';
import type { Route } from '../../domain/model';
import type { Network } from '../../domain/network';
import { describeNoService, NO_SERVICE_LABELS } from '../../domain/serviceStatus';
import { getStartTimeIndex } from '../../domain/timeIndex';
import { spacing } from '../../theme/tokens';
import { DayTypeControl } from '../scheduleEditor/DayTypeControl';
import { TripChips } from './TripChips';
import type { TripSelection } from './useTripSelection';

export interface TripPickerProps {
  network: Network;
  route: Route;
  now: Date;
  selection: TripSelection;
}

/** The day type control, with that day type's trips or the reason that there are none. */
export function TripPicker(props: TripPickerProps): ReactElement {
  const navigation = useNavigation();
  const { route, selection } = props;
  const { dayType, day, option, selectDayType, selectTrip } = selection;
  return (
    <>
      <DayTypeControl value={dayType} onChange={selectDayType} />
      <DayNotice {...props} />
      {option && (
        <View style={styles.trips}>
          <TripChips
            key={dayType}
            dayType={dayType}
            day={day}
            selectedKey={option.key}
            onSelect={selectTrip}
          />
          <IconButton
            icon={CalendarCog}
            variant="tonal"
            aria-label={`Edit ${dayType} schedule`}
            onPress={() => navigation.navigate('ScheduleEditor', { routeId: route.id, dayType })}
          />
        </View>
      )}
    </>
  );
}

function DayNotice({ network, route, now, selection }: TripPickerProps): ReactElement | null {
  const { dayType, day } = selection;
  const addScheduleHint = `Add a ${dayType} schedule to see times here.`;
  if (day.isOutOfService) {
    const { title, nextService } = describeNoService(network, [getStartTimeIndex(route)], now);
    return (
      <NoServiceNotice
        variant="inset"
        title={nextService ? title : NO_SERVICE_LABELS.noServiceToday}
        message={nextService ?? addScheduleHint}
      />
    );
  }
  return day.options.length === 0 ? (
    <NoServiceNotice variant="inset" title={`No ${dayType} service`} message={addScheduleHint} />
  ) : null;
}

const styles = StyleSheet.create({
  trips: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
