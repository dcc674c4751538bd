import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CollapsibleText } from '../../components/CollapsibleText/CollapsibleText';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen/DeletedRecordScreen';
import { getRowPosition } from '../../components/ListRow/rowPosition';
import { MapDrawer } from '../../components/MapDrawer/MapDrawer';
import { MapDrawerList } from '../../components/MapDrawer/MapDrawerList';
import { NoServiceNotice } from '../../components/NoServiceNotice/NoServiceNotice';
import { MIN_SCHEDULED_STOP_COUNT } from '../../domain/limits';
import type { Route } from '../../domain/model';
import { getStopName, type Network } from '../../domain/network';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { StackScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme/tokens';
import { LineStopRow } from './LineStopRow';
import { RouteActions } from './RouteActions';
import { RouteControls } from './RouteControls';
import { RouteDetailMap } from './RouteDetailMap';
import { RouteHeading } from './RouteHeading';
import { ServiceDatesLink } from './ServiceDatesLink';
import { TripPicker } from './TripPicker';
import { useTripSelection, type InitialTrip } from './useTripSelection';

/** The collapsed drawer fits the header and the first stops; the map takes the rest. */
const HEADER_HEIGHT = 232;
const MAX_PEEK_ROW_COUNT = 6;
const INITIAL_ROW_COUNT = 8;

export function RouteDetailScreen({
  route: { params },
}: StackScreenProps<'RouteDetail'>): ReactElement {
  const network = useFocusedValue(useNetwork());
  const now = useFocusedValue(useNow());
  const { routeId, tripId, serviceDate } = params;
  const route = network.routes.get(routeId);
  return route ? (
    <RouteDetail
      key={[routeId, tripId, serviceDate].join()}
      network={network}
      route={route}
      now={now}
      initialTrip={params}
    />
  ) : (
    <DeletedRecordScreen kind="route" />
  );
}

interface RouteDetailProps {
  network: Network;
  route: Route;
  now: Date;
  initialTrip: InitialTrip;
}

const RouteDetail = memo(function RouteDetailView({
  network,
  route,
  now,
  initialTrip,
}: RouteDetailProps): ReactElement {
  const { fontScale } = useWindowLayout();
  const selection = useTripSelection(network, route, now, initialTrip);
  const { option } = selection;
  const peekRowCount = Math.min(route.stopIds.length, MAX_PEEK_ROW_COUNT);

  const header = (
    <View style={styles.header}>
      <RouteHeading route={route} stops={network.stops} trip={option?.trip} />
      <ServiceDatesLink route={route} now={now} />
      {route.description ? <CollapsibleText text={route.description} /> : null}
      {route.stopIds.length < MIN_SCHEDULED_STOP_COUNT ? (
        <NoServiceNotice
          variant="inset"
          title="Not enough stops yet"
          message={`A route needs at least ${MIN_SCHEDULED_STOP_COUNT} stops before it can have a schedule.`}
        />
      ) : (
        <TripPicker network={network} route={route} now={now} selection={selection} />
      )}
    </View>
  );

  return (
    <MapDrawer
      renderMap={padding => (
        <RouteDetailMap route={route} stops={network.stops} padding={padding} />
      )}
      topControls={<RouteControls route={route} isFavorite={network.favorites.has(route.id)} />}
      peekHeight={(HEADER_HEIGHT + peekRowCount * sizes.touchTarget) * Math.max(1, fontScale)}
      footer={
        <RouteActions
          network={network}
          route={route}
          now={now}
          selection={selection}
          initialStopIndex={initialTrip.stopIndex}
        />
      }
    >
      <MapDrawerList
        data={route.stopIds}
        keyExtractor={(_, stopIndex) => String(stopIndex)}
        renderItem={({ item: stopId, index }) => (
          <LineStopRow
            stopId={stopId}
            name={getStopName(network.stops, stopId)}
            isFavorite={network.favorites.has(stopId)}
            routeColor={route.color}
            position={getRowPosition(index, route.stopIds.length)}
            minutes={option?.trip.stopMinutes[index]}
            isFromLastNight={option?.isFromLastNight ?? false}
          />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListHeaderComponent={header}
      />
    </MapDrawer>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.sm + 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
