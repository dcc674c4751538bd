import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip/Chip';
import { MapHint } from '../../components/MapHint/MapHint';
import { SearchField } from '../../components/SearchField/SearchField';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme/tokens';

export interface MapControlsProps {
  query: string;
  isFavoritesOnly: boolean;
  hasRoutes: boolean;
  hasMap: boolean;
  onChangeQuery(query: string): void;
  onToggleFavorites(): void;
}

export function MapControls({
  query,
  isFavoritesOnly,
  hasRoutes,
  hasMap,
  onChangeQuery,
  onToggleFavorites,
}: MapControlsProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {hasRoutes && (
        <SearchField
          placeholder="Find a stop or route"
          value={query}
          onChangeText={onChangeQuery}
        />
      )}
      {query.trim() === '' && (
        <View style={styles.stack}>
          {hasRoutes && (
            <Chip
              variant="floating"
              icon={Star}
              label="Favourites only"
              isSelected={isFavoritesOnly}
              onPress={onToggleFavorites}
            />
          )}
          {hasMap && !isOnline && (
            <MapHint
              label="Search needs a connection"
              detail="So do new map areas. You can still find your own stops and routes."
              style={styles.hint}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'flex-start', gap: spacing.xs, pointerEvents: 'box-none' },
  hint: { maxWidth: 260 },
});
