import { useNavigation } from '@react-navigation/native';
import { memo, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { StyleSheet } from 'react-native';
import { FavoriteButton } from '../../components/FavoriteButton/FavoriteButton';
import { ListRow } from '../../components/ListRow/ListRow';
import type { RowPosition } from '../../components/ListRow/rowPosition';
import { RouteBadge } from '../../components/RouteBadge/RouteBadge';
import type { Route } from '../../domain/model';
import { useDeleteRoute } from '../../hooks/useDeleteRoute';
import { useSetFavorite } from '../../hooks/useSetFavorite';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export interface RouteRowProps {
  route: Route;
  position: RowPosition;
  direction: string | undefined;
  details: string;
  isFavorite: boolean;
  isSwiped: boolean;
  setSwipedRouteId: Dispatch<SetStateAction<string | null>>;
}

/** Takes no network or clock, so that a search or a star renders only the rows that it changes. */
export const RouteRow = memo(function RouteRowView({
  route,
  position,
  direction,
  details,
  isFavorite,
  isSwiped,
  setSwipedRouteId,
}: RouteRowProps): ReactElement {
  const navigation = useNavigation();
  const setFavorite = useSetFavorite();
  const deleteRoute = useDeleteRoute();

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
        isNamedByContent
        title={route.name}
        description={direction}
        subtitle={details}
        position={position}
        leading={<RouteBadge route={route} size="large" />}
        action={
          <FavoriteButton
            name={route.name}
            isFavorite={isFavorite}
            onChange={value => setFavorite(route.id, value)}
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
});

const styles = StyleSheet.create({
  // The swipeable clips the corners, so that the row meets the Delete button with a straight edge.
  row: {
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
