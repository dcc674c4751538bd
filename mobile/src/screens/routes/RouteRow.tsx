import { useNavigation } from '@react-navigation/native';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { StyleSheet } from 'react-native';
import { FavoriteButton } from '../../components/FavoriteButton/FavoriteButton';
import { ListRow } from '../../components/ListRow/ListRow';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import { formatCount, formatDirection, joinDetails } from '../../domain/format';
import type { Network } from '../../domain/network';
import { describeNextTrip } from '../../domain/routeSummary';
import { useDeleteRoute } from '../../hooks/useDeleteRoute';
import { useSetFavorite } from '../../hooks/useSetFavorite';
import { useSettings } from '../../hooks/useSettings';
import type { RouteItem } from './routeItems';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export interface RouteRowProps {
  item: RouteItem;
  network: Network;
  now: Date;
  isSwiped: boolean;
  setSwipedRouteId: Dispatch<SetStateAction<string | null>>;
}

export function RouteRow({
  item: { route, position, hasDuplicateName },
  network,
  now,
  isSwiped,
  setSwipedRouteId,
}: RouteRowProps): ReactElement {
  const navigation = useNavigation();
  const { use24h } = useSettings();
  const setFavorite = useSetFavorite();
  const deleteRoute = useDeleteRoute();

  const details = joinDetails(
    formatCount(route.stopIds.length, 'stop'),
    describeNextTrip(network, route, now, use24h),
  );
  const showsDirection = hasDuplicateName && route.stopIds.length > 0;

  function closeRow(): void {
    // A row that closes because another has opened must not close that one too.
    setSwipedRouteId(routeId => (routeId === route.id ? null : routeId));
  }

  function requestDeletion(): void {
    closeRow();
    void deleteRoute(route);
  }

  return (
    <SwipeToDelete
      itemId={route.id}
      name={route.name}
      position={position}
      isOpen={isSwiped}
      onOpen={() => setSwipedRouteId(route.id)}
      onClose={closeRow}
      onDelete={requestDeletion}
    >
      <ListRow
        title={route.name}
        description={showsDirection ? formatDirection(network.stops, route) : undefined}
        subtitle={details}
        position={position}
        leading={<RouteBadge route={route} size="large" />}
        action={
          <FavoriteButton
            name={route.name}
            isFavorite={network.favorites.has(route.id)}
            onChange={isFavorite => setFavorite(route.id, isFavorite)}
          />
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') {
            requestDeletion();
          }
        }}
        onPress={() => {
          setSwipedRouteId(null);
          navigation.navigate('RouteDetail', { routeId: route.id });
        }}
        style={styles.row}
      />
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  // The swipeable clips the corners, so that the row meets the Delete button with a straight edge.
  row: {
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
