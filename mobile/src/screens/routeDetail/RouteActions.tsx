import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { MIN_SCHEDULED_STOP_COUNT } from '../../domain/limits';
import type { Route } from '../../domain/model';
import { getTrips } from '../../domain/trips';
import type { TripSelection } from './useTripSelection';

export interface RouteActionsProps {
  route: Route;
  selection: TripSelection;
}

/** The buttons of the bottom bar. They act on the selected day type and trip. */
export function RouteActions({ route, selection: { dayType } }: RouteActionsProps): ReactElement {
  const navigation = useNavigation();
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

  const hasTrips = getTrips(route, dayType).length > 0;
  return (
    <ButtonRow>
      <Button
        label={`${hasTrips ? 'Edit' : 'Add'} ${dayType} schedule`}
        icon={hasTrips ? CalendarClock : CalendarPlus}
        variant={hasTrips ? 'tonal' : 'primary'}
        onPress={() => navigation.navigate('ScheduleEditor', { routeId, dayType })}
      />
    </ButtonRow>
  );
}
