import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import RouteIcon from 'lucide-react-native/icons/route';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { TimetableGrid } from '../../components/TimetableGrid/TimetableGrid';
import { formatDaysOfWeek } from '../../domain/daysOfWeek';
import { formatDate, formatServiceTime, joinDetails } from '../../domain/format';
import type { Route, Trip } from '../../domain/model';
import { getStopName, type Network } from '../../domain/network';
import type { TimetableDay } from '../../domain/timetableDay';
import { useSettings } from '../../hooks/useSettings';

interface Cell {
  trip: Trip;
  stopIndex: number;
}

export interface DayGridProps {
  route: Route;
  stops: Network['stops'];
  timetable: TimetableDay;
}

/** The grid, in the remaining height. A header opens its stop or trip, and a time its menu. */
export function DayGrid({ route, stops, timetable }: DayGridProps): ReactElement {
  const navigation = useNavigation();
  const { use24h } = useSettings();
  const [maxHeight, setMaxHeight] = useState<number>();
  const [menuCell, setMenuCell] = useState<Cell>();
  const { day, trips, nextTrip } = timetable;
  const stopNames = useMemo(
    () => route.stopIds.map(id => getStopName(stops, id)),
    [route.stopIds, stops],
  );

  function openTrip(trip: Trip, stopIndex?: number): void {
    const params = { routeId: route.id, tripId: trip.id, serviceDate: day.date, stopIndex };
    navigation.navigate('RouteDetail', params);
  }

  function openStop(stopIndex: number): void {
    navigation.navigate('StopDetail', { stopId: route.stopIds[stopIndex] ?? '', date: day.date });
  }

  function renderMenu({ trip, stopIndex }: Cell): ReactElement {
    const minutes = trip.stopMinutes[stopIndex] ?? null;
    return (
      <OptionSheet<() => void>
        title={getStopName(stops, route.stopIds[stopIndex])}
        subtitle={joinDetails(
          formatDate(day.date),
          minutes === null ? 'this trip does not stop' : formatServiceTime(minutes, use24h),
        )}
        options={[
          {
            label: 'Show this trip',
            description: 'Map, reminder, live countdown',
            icon: RouteIcon,
            value: () => openTrip(trip, stopIndex),
          },
          {
            label: 'Show this stop',
            description: 'Departures on every route',
            icon: MapPin,
            value: () => openStop(stopIndex),
          },
        ]}
        onSelect={runAction => runAction()}
        onClose={() => setMenuCell(undefined)}
      />
    );
  }

  return (
    <View
      style={styles.fill}
      // A covered screen can report a height of 0.
      onLayout={event => setMaxHeight(event.nativeEvent.layout.height || undefined)}
    >
      <TimetableGrid
        key={day.date}
        stopNames={stopNames}
        trips={trips}
        highlightedTripId={nextTrip?.id}
        maxHeight={maxHeight}
        getCaption={trip => formatDaysOfWeek(trip.daysOfWeek, day.dayType)}
        onPressStop={openStop}
        onPressTrip={openTrip}
        onPressCell={(trip, stopIndex) => setMenuCell({ trip, stopIndex })}
      />
      {menuCell && renderMenu(menuCell)}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
