import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton/BackButton';
import { FavoriteButton } from '../../components/FavoriteButton/FavoriteButton';
import { IconButton } from '../../components/IconButton/IconButton';
import type { Route } from '../../domain/model';
import { useSetFavorite } from '../../hooks/useSetFavorite';
import { spacing } from '../../theme/tokens';
import { RouteMenu } from './RouteMenu';

export interface RouteControlsProps {
  route: Route;
  isFavorite: boolean;
}

/** The buttons that float over the route's map. */
export function RouteControls({ route, isFavorite }: RouteControlsProps): ReactElement {
  const navigation = useNavigation();
  const setFavorite = useSetFavorite();

  return (
    <View style={styles.row}>
      <BackButton />
      <View style={styles.actions}>
        <FavoriteButton
          name={route.name}
          variant="surface"
          isFavorite={isFavorite}
          onChange={value => setFavorite(route.id, value)}
        />
        <IconButton
          icon={Pencil}
          aria-label="Edit route"
          onPress={() => navigation.navigate('RouteEditor', { routeId: route.id })}
        />
        <IconButton
          icon={Share}
          aria-label="Export route"
          onPress={() => navigation.navigate('Export', { routeIds: [route.id] })}
        />
        <RouteMenu route={route} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', pointerEvents: 'box-none' },
  actions: { flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
});
