import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DepartureRow } from '../../components/DepartureRow/DepartureRow';
import { FavoriteButton } from '../../components/FavoriteButton/FavoriteButton';
import { ListRow } from '../../components/ListRow/ListRow';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { SectionLabel } from '../../components/SectionLabel/SectionLabel';
import { getDepartureStopId } from '../../domain/departures';
import type { Stop } from '../../domain/model';
import { getStopName, type Network } from '../../domain/network';
import { describeNoService } from '../../domain/serviceStatus';
import { getStartTimeIndex, getStopTimeIndex } from '../../domain/timeIndex';
import { useSetFavorite } from '../../hooks/useSetFavorite';
import { useToast } from '../../hooks/useToast';
import { getTripParams } from '../../navigation/tripParams';
import { spacing } from '../../theme/tokens';
import type { HomeItem } from './homeItems';

export interface HomeRowProps {
  item: HomeItem;
  network: Network;
  now: Date;
}

export function HomeRow({ item, network, now }: HomeRowProps): ReactElement {
  const navigation = useNavigation();
  const { stops } = network;
  const openRoute = (routeId: string): void => navigation.navigate('RouteDetail', { routeId });
  const openStop = (stopId: string): void => navigation.navigate('StopDetail', { stopId });

  switch (item.kind) {
    case 'label':
      return <SectionLabel placement="list">{item.label}</SectionLabel>;
    case 'stop':
      return (
        <StopHeading
          stop={item.stop}
          isFirst={item.isFirst}
          onPress={() => openStop(item.stop.id)}
        />
      );
    case 'stopDeparture':
      return (
        <DepartureRow
          departure={item.departure}
          stops={stops}
          now={now}
          position={item.position}
          onPress={() => openStop(getDepartureStopId(item.departure))}
        />
      );
    case 'stopWithoutDeparture': {
      const text = describeNoService(network, [getStopTimeIndex(network, item.stop.id)], now);
      return (
        <ListRow
          title={text.title}
          titleColor="textSecondary"
          subtitle={text.nextService}
          position="last"
        />
      );
    }
    case 'routeDeparture':
      return (
        <DepartureRow
          departure={item.departure}
          stops={stops}
          now={now}
          title={item.departure.route.name}
          detail={`from ${getStopName(stops, getDepartureStopId(item.departure))}`}
          position={item.position}
          onPress={() => navigation.navigate('RouteDetail', getTripParams(item.departure))}
        />
      );
    case 'routeWithoutDeparture': {
      const text = describeNoService(network, [getStartTimeIndex(item.route)], now);
      return (
        <ListRow
          isNamedByContent
          title={item.route.name}
          subtitle={text.nextService ?? text.title}
          leading={<RouteBadge route={item.route} />}
          position={item.position}
          hasChevron
          onPress={() => openRoute(item.route.id)}
        />
      );
    }
  }
}

interface StopHeadingProps {
  stop: Stop;
  isFirst: boolean;
  onPress(): void;
}

function StopHeading({ stop, isFirst, onPress }: StopHeadingProps): ReactElement {
  const setFavorite = useSetFavorite();
  const toast = useToast();

  // The stop leaves Home with its star, so the toast is the only quick way to get it back.
  function removeFavorite(): void {
    setFavorite(stop.id, false, () =>
      toast.show({
        message: `${stop.name} removed from favourites`,
        action: { label: 'Undo', onPress: () => setFavorite(stop.id, true) },
      }),
    );
  }

  return (
    <ListRow
      title={stop.name}
      titleVariant="cardTitle"
      position="first"
      action={<FavoriteButton name={stop.name} isFavorite onChange={removeFavorite} />}
      onPress={onPress}
      style={!isFirst && styles.spaced}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: spacing.md },
});
