import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton/BackButton';
import { FavoriteButton } from '../../components/FavoriteButton/FavoriteButton';
import { IconButton } from '../../components/IconButton/IconButton';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet/OptionSheet';
import type { Route } from '../../domain/model';
import { useDeleteRoute } from '../../hooks/useDeleteRoute';
import { useSetFavorite } from '../../hooks/useSetFavorite';
import { spacing } from '../../theme/tokens';

export interface RouteControlsProps {
  route: Route;
  isFavorite: boolean;
}

/** The buttons that float over the route's map, and the menu behind the last one. */
export function RouteControls({ route, isFavorite }: RouteControlsProps): ReactElement {
  const navigation = useNavigation();
  const setFavorite = useSetFavorite();
  const deleteRoute = useDeleteRoute();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const menuOptions: SheetOption<() => void>[] = [
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      value: () => deleteRoute(route, navigation.goBack),
    },
  ];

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
        <IconButton icon={Ellipsis} aria-label="More actions" onPress={() => setIsMenuOpen(true)} />
      </View>
      {isMenuOpen && (
        <OptionSheet
          title={route.name}
          options={menuOptions}
          onSelect={runAction => runAction()}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', pointerEvents: 'box-none' },
  actions: { flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
});
