import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { Text } from '../../components/Text/Text';
import { MIN_SCHEDULED_STOP_COUNT } from '../../domain/limits';
import type { Route } from '../../domain/model';
import type { Network } from '../../domain/network';
import { resolveToday } from '../../domain/serviceDays';
import { listRemainingDepartures } from '../../domain/tripRuns';
import { TimetableButton } from './TimetableButton';
import { TripActions } from './TripActions';
import type { TripSelection } from './useTripSelection';

export interface RouteActionsProps {
  network: Network;
  route: Route;
  now: Date;
  selection: TripSelection;
  initialStopIndex?: number;
}

/** The buttons of the bottom bar. They act on the selected day type and trip. */
export function RouteActions({
  network,
  route,
  now,
  selection,
  initialStopIndex,
}: RouteActionsProps): ReactElement {
  const navigation = useNavigation();
  const { dayType, option, serviceDate } = selection;
  const routeId = route.id;

  if (route.stopIds.length < MIN_SCHEDULED_STOP_COUNT) {
    return (
      <Button
        label="Add stops"
        icon={MapPinPlus}
        onPress={() => navigation.navigate('RouteEditor', { routeId })}
      />
    );
  }

  if (!option) {
    const hasTimetable = route.schedules.length > 0;
    return (
      <ButtonRow isCompact>
        {hasTimetable && <TimetableButton routeId={routeId} />}
        <Button
          label={`Add ${dayType} schedule`}
          icon={CalendarPlus}
          size={hasTimetable ? 'medium' : 'large'}
          onPress={() => navigation.navigate('ScheduleEditor', { routeId, dayType })}
        />
      </ButtonRow>
    );
  }

  const fromDate = serviceDate ?? option.serviceDay?.date;
  const departures = listRemainingDepartures(
    network.holidays,
    { route, trip: option.trip },
    now,
    fromDate,
  );
  const isToday = !serviceDate && dayType === resolveToday(now, network.holidays).dayType;
  return departures.length > 0 ? (
    <TripActions
      network={network}
      departures={departures}
      initialStopIndex={initialStopIndex}
      timetableDate={isToday ? undefined : departures[0]?.serviceDate}
    />
  ) : (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {dayType === 'holiday'
          ? 'No holiday is coming up for this trip. Add dates in Settings.'
          : 'This trip has no dates coming up.'}
      </Text>
      <TimetableButton routeId={routeId} />
    </>
  );
}
